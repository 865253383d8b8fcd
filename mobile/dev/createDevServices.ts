import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/types';
import { createAdjustableClock } from './adjustableClock';
import { FakeBillingService } from './billing/FakeBillingService';
import { createBrowserServices } from './browser/createBrowserServices';
import type { DevSettings } from './devSettings';
import { addSimulatedTaps } from './simulatedReminderTaps';
import { createSwitchableNetwork } from './switchableNetwork';
import { createSwitchablePhotoPicker } from './switchablePhotoPicker';

const DEV_API_PORT = 8000;

/** Defaults to the computer that serves the bundle, which a phone on its network can reach. */
function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl !== undefined) return apiUrl;
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  if (host === undefined) throw new Error('EXPO_PUBLIC_API_URL must be set outside Expo Go');
  return `http://${host}:${DEV_API_PORT}`;
}

export function createDevServices(settings: DevSettings): Services {
  const deviceServices = createDeviceServices(getApiUrl());
  const services = {
    ...deviceServices,
    ...createAdjustableClock(deviceServices, settings),
    ...createSwitchableNetwork(deviceServices, settings),
    photoPicker: createSwitchablePhotoPicker(deviceServices, settings),
    ...(Platform.OS === 'web' ? createBrowserServices(deviceServices, settings) : {}),
  };
  const hasStore = settings.get().storeState !== 'missing';
  return {
    ...services,
    billing: hasStore ? new FakeBillingService(settings, services.clock) : null,
    reminders: addSimulatedTaps(services.reminders),
  };
}
