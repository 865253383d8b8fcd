import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import { createReminderService } from '../../src/services/reminders';
import type { Services } from '../../src/services/types';
import { browserNotificationDriver } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { BrowserTimePicker } from './BrowserTimePicker';
import { BrowserVideoLoop } from './BrowserVideoLoop';
import { fakeAppleSignIn } from './fakeAppleSignIn';
import { getBrowserFileDirectory } from './fileDirectory';

/** Stand-ins for the native modules that the browser preview lacks. */
export function createBrowserServices({ lifecycle, timePicker }: Services): Partial<Services> {
  return {
    appleSignIn: fakeAppleSignIn,
    setNativeColorScheme: () => {},
    reminders: createReminderService(browserNotificationDriver, lifecycle),
    sharing: browserSharing,
    systemSettings: { open: () => Promise.resolve(alert('A phone opens its settings here.')) },
    timePicker: { ...timePicker, Picker: BrowserTimePicker },
    getFileDirectory: getBrowserFileDirectory,
    VideoLoop: BrowserVideoLoop,
    secureStorage: AsyncStorage,
    SheetTextInput: TextInput,
  };
}
