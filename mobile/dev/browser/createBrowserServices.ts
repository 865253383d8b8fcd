import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import { createReminderService } from '../../src/services/reminders';
import type { Services } from '../../src/services/types';
import type { DevSettings } from '../devSettings';
import { createBrowserNotificationDriver } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { BrowserTimePicker } from './BrowserTimePicker';
import { fakeAppleSignIn } from './fakeAppleSignIn';
import { getBrowserFileDirectory } from './fileDirectory';

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices(
  { lifecycle, timePicker }: Services,
  settings: DevSettings,
): Partial<Services> {
  return {
    appleSignIn: fakeAppleSignIn,
    setNativeColorScheme: () => {},
    reminders: createReminderService(createBrowserNotificationDriver(settings), lifecycle),
    sharing: browserSharing,
    systemSettings: { open: () => Promise.resolve(alert('A phone opens its settings here.')) },
    timePicker: { ...timePicker, Picker: BrowserTimePicker },
    deleteTemporaryFile: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
    getFileDirectory: getBrowserFileDirectory,
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
