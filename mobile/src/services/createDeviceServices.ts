import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';

import { systemClock } from './clock';
import { createAppLifecycle } from './lifecycle';
import { createNetworkMonitor } from './network';
import { expoSqliteDriver } from './sqlite';
import { secureStorage } from './storage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    clock: systemClock,
    lifecycle: createAppLifecycle(),
    network: createNetworkMonitor(),
    secureStorage,
    settingsStorage: AsyncStorage,
    sqlite: expoSqliteDriver,
    SheetTextInput: BottomSheetTextInput,
  };
}
