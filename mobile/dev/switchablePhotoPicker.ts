import type { PhotoPicker } from '../src/services/photoPicker';
import type { Services } from '../src/services/types';
import type { DevSettings } from './devSettings';

/** In the preview both sources open a file chooser, which a browser never denies. */
export function createSwitchablePhotoPicker(
  { photoPicker }: Services,
  settings: DevSettings,
): PhotoPicker {
  return {
    ...photoPicker,
    pickPhoto: async (source) =>
      settings.get().isPhotoAccessDenied ? { status: 'denied' } : photoPicker.pickPhoto(source),
  };
}
