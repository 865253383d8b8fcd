import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens this app's page in the phone's settings, where a refused permission can be granted. */
  open: () => Promise<void>;
}

export const expoSystemSettings: SystemSettings = { open: openSettings };
