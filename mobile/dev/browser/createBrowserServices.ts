import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import type { Services } from '../../src/services/types';

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
