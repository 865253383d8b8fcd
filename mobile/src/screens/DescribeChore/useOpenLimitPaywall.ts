import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

export function useOpenLimitPaywall(): (roomId: string | undefined) => void {
  const navigation = useNavigation();
  return (roomId) => {
    Keyboard.dismiss();
    navigation.navigate('Paywall', { reason: 'planLimit', roomId });
  };
}
