import { CommonActions, useNavigation } from '@react-navigation/native';

/** Opens a session directly above the tabs, so leaving it never returns to a finished form. */
export function useShowSession(): (sessionId: string) => void {
  const navigation = useNavigation();
  return (sessionId) =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { key: `Session-${sessionId}`, name: 'Session', params: { sessionId } },
        ],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
}
