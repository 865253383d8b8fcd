import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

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
