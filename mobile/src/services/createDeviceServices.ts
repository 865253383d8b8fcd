import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { nativeAppleSignIn } from './appleSignIn';
import { systemClock } from './clock';
import { setNativeColorScheme } from './colorScheme';
import { createAppLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { expoSqliteDriver } from './sqlite';
import { secureStorage } from './storage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    appVersion: appConfig.expo.version,
    appleSignIn: Platform.OS === 'ios' ? nativeAppleSignIn : null,
    openBrowser: openBrowserAsync,
    setNativeColorScheme,
    clock: systemClock,
    lifecycle: createAppLifecycle(),
    network: createNetworkMonitor(),
    secureStorage,
    settingsStorage: AsyncStorage,
    sqlite: expoSqliteDriver,
    SheetTextInput: BottomSheetTextInput,
  };
}
