import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { PhotoTarget } from '../../domain/photo';
import { useRemovePhoto } from '../../hooks/photos';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { ActionSheet, ConfirmSheet, type ActionSheetItem } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { usePhotoCapture } from './usePhotoCapture';

type PhotoMenuProps = {
  target: PhotoTarget;
  hasPhoto: boolean;
  /** Renders the control that opens the menu. */
  children: (openMenu: () => void, isSaving: boolean) => ReactElement;
};

/** The sheets that add, replace or remove the photo at `target`. */
export function PhotoMenu({ target, hasPhoto, children }: PhotoMenuProps): ReactElement {
  const capture = usePhotoCapture(target);
  const removePhoto = useRemovePhoto();
  const runWithErrorToast = useErrorToast();
  const menu = useSheetState();
  const removalSheet = useSheetState();

  const actions: ActionSheetItem[] = [
    {
      icon: 'camera-outline',
      label: translate('photos.camera'),
      onPress: () => capture.capturePhoto('camera'),
    },
    {
      icon: 'images-outline',
      label: translate('photos.library'),
      onPress: () => capture.capturePhoto('library'),
    },
  ];
  const removeAction: ActionSheetItem = {
    icon: 'trash-outline',
    label: translate('photos.remove'),
    isDestructive: true,
    onPress: removalSheet.open,
  };

  function openMenu(): void {
    Keyboard.dismiss();
    menu.open();
  }

  async function confirmRemoval(): Promise<void> {
    await removePhoto(target);
    removalSheet.close();
  }

  return (
    <>
      {children(openMenu, capture.pendingSource !== null)}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={translate(`photos.slot.${'slot' in target ? target.slot : 'before'}`)}
        actions={hasPhoto ? [...actions, removeAction] : actions}
      />
      <ConfirmSheet
        isOpen={removalSheet.isOpen}
        onClose={removalSheet.close}
        title={translate('photos.removeTitle')}
        message={translate('photos.removeMessage')}
        confirmLabel={translate('photos.confirmRemove')}
        onConfirm={() => runWithErrorToast(confirmRemoval)}
        isDestructive
      />
      <ConfirmSheet
        isOpen={capture.deniedSource !== null}
        onClose={capture.dismissDenial}
        title={translate('photos.deniedTitle')}
        message={translate(`photos.denied.${capture.deniedSource ?? 'camera'}`)}
        confirmLabel={translate('photos.openSettings')}
        onConfirm={capture.openSystemSettings}
        cancelLabel={translate('photos.skip')}
      />
    </>
  );
}
