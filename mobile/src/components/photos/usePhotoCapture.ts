import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PhotoTarget } from '../../domain/photo';
import { usePickPhoto } from '../../hooks/photos';
import type { PhotoSource } from '../../services/photoPicker';
import { useErrorToast } from '../useErrorToast';

interface PhotoCapture {
  /** The source whose picker is open or whose photo is being saved. */
  pendingSource: PhotoSource | null;
  deniedSource: PhotoSource | null;
  capturePhoto: (source: PhotoSource) => Promise<void>;
  dismissDenial: () => void;
  openSystemSettings: () => Promise<void>;
}

export function usePhotoCapture(target: PhotoTarget, onSaved?: () => void): PhotoCapture {
  const { systemSettings } = useServices();
  const pickPhoto = usePickPhoto();
  const runWithPickErrorToast = useErrorToast('photos.pickFailed');
  const runWithErrorToast = useErrorToast();
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const dismissDenial = (): void => setDeniedSource(null);

  async function capturePhoto(source: PhotoSource): Promise<void> {
    dismissDenial();
    setPendingSource(source);
    await runWithPickErrorToast(async () => {
      const status = await pickPhoto(target, source);
      if (status === 'denied') setDeniedSource(source);
      if (status === 'picked') onSaved?.();
    });
    setPendingSource(null);
  }

  function openSystemSettings(): Promise<void> {
    dismissDenial();
    return runWithErrorToast(systemSettings.open);
  }

  return { pendingSource, deniedSource, capturePhoto, dismissDenial, openSystemSettings };
}
