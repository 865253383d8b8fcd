import { useNavigation, type NavigationState } from '@react-navigation/native';

/** The returned function reads the stack when it is called, which can be ahead of the render. */
export function useGetTopRoute(): () => NavigationState['routes'][number] | undefined {
  const navigation = useNavigation();
  return () => navigation.getState()?.routes.at(-1);
}
