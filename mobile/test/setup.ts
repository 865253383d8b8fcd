import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import './failOnConsole';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: async (_algorithm: string, text: string) =>
    jest.requireActual('node:crypto').hash('sha256', text),
}));

setUpTests();

// React Native's mock reports a fontScale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
