import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { hasErrorCode } from './errorCode';

export type PhotoSource = 'camera' | 'library';

/** `uri` is a copy in the app's cache directory, never the library's own file. */
export type PickerResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PickerResult>;
  /** Returns, once, the photo that was picked while Android had killed the app. */
  takePendingUri: () => Promise<string | null>;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker runs in its own process and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
    } catch (error) {
      // Below Android 10, launching the camera also asks for WRITE_EXTERNAL_STORAGE.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  async takePendingUri() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
