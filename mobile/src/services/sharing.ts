import { shareAsync } from 'expo-sharing';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export type CapturableView = ComponentRef<typeof View>;

export interface SharingService {
  /** Offers an image of `view` in the system share sheet. Dismissing the sheet is not an error. */
  shareView: (view: CapturableView) => Promise<void>;
}

export const expoSharing: SharingService = {
  async shareView(view) {
    // The file is not released, because the receiving app may read it after the sheet closes.
    const uri = await captureRef(view, { format: 'jpg', quality: 0.92 });
    await shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
