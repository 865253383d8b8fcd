import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import type { Services } from '../../src/services/types';
import { fakeAppleSignIn } from './fakeAppleSignIn';

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    appleSignIn: fakeAppleSignIn,
    setNativeColorScheme: () => {},
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
