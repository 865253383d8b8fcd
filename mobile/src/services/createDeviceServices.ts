import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { nativeAppleSignIn } from './appleSignIn';
import { systemClock } from './clock';
import { setNativeColorScheme } from './colorScheme';
import { expoAudio } from './expoAudio';
import { expoNotificationDriver } from './expoNotifications';
import { getExpoFileDirectory } from './fileDirectory';
import { createAppLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { expoPhotoPicker } from './photoPicker';
import { createReminderService } from './reminders';
import { resizeImage } from './resizeImage';
import { expoSharing } from './sharing';
import { openWebSocket } from './socket';
import { expoSqliteDriver } from './sqlite';
import { secureStorage } from './storage';
import { expoSystemSettings } from './systemSettings';
import { deleteTemporaryFile } from './temporaryFile';
import { nativeTimePicker } from './timePicker';
import type { Services } from './types';
import { ExpoVideoLoop } from './videoLoop';

export function createDeviceServices(apiUrl: string): Services {
  const lifecycle = createAppLifecycle();
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    openSocket: openWebSocket,
    appVersion: appConfig.expo.version,
    appleSignIn: Platform.OS === 'ios' ? nativeAppleSignIn : null,
    billing: null,
    openBrowser: openBrowserAsync,
    setNativeColorScheme,
    audio: expoAudio,
    VideoLoop: ExpoVideoLoop,
    clock: systemClock,
    lifecycle,
    network: createNetworkMonitor(),
    photoPicker: expoPhotoPicker,
    resizeImage,
    deleteTemporaryFile,
    getFileDirectory: getExpoFileDirectory,
    reminders: createReminderService(expoNotificationDriver, lifecycle),
    sharing: expoSharing,
    systemSettings: expoSystemSettings,
    timePicker: nativeTimePicker,
    secureStorage,
    settingsStorage: AsyncStorage,
    sqlite: expoSqliteDriver,
    SheetTextInput: BottomSheetTextInput,
  };
}
