import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { loadPhotoUri } from '../actions/photos/downloads';
import {
  moveStagedPhoto,
  pickPhoto,
  removePhoto,
  retryFailedUploads,
} from '../actions/photos/edits';
import { useAccountScope } from '../context/AccountProvider';
import { findSessionPhotos, type Photo, type SessionPhotos } from '../db/photos';
import { findStagedPhoto, type StagedPhoto } from '../db/stagedPhotos';
import type { PhotoSize, PhotoTarget } from '../domain/photo';
import type { PhotoSource, PickerResult } from '../services/photoPicker';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSessionPhotos(sessionId: string): UseQueryResult<SessionPhotos> {
  return useDatabaseQuery(['sessionPhotos', sessionId], (executor) =>
    findSessionPhotos(executor, sessionId),
  );
}

/** Ignores placeholder data, which in a recycled list row belongs to another session. */
export function useRowPhotos(sessionId: string): SessionPhotos {
  const { data, isPlaceholderData } = useSessionPhotos(sessionId);
  return (isPlaceholderData ? undefined : data) ?? {};
}

export function useStagedPhoto(roomId: string): UseQueryResult<StagedPhoto | null> {
  return useDatabaseQuery(['stagedPhoto', roomId], (executor) => findStagedPhoto(executor, roomId));
}

/** Resolves to a local URI, after a download if needed. Null if no copy exists anywhere. */
export function usePhotoUri(
  photo: Photo | StagedPhoto,
  size: PhotoSize,
): UseQueryResult<string | null> {
  const scope = useAccountScope();
  const query = useQuery({
    queryKey: ['photoUri', photo.fileId, size],
    queryFn: () => loadPhotoUri(scope, photo, size),
    // A recycled list row must not show the previous row's photo.
    placeholderData: undefined,
  });
  const { isError, refetch } = query;

  useEffect(
    () => (isError ? scope.services.network.isOnline.subscribe(() => void refetch()) : undefined),
    [scope, isError, refetch],
  );
  return query;
}

export function usePickPhoto(): (
  target: PhotoTarget,
  source: PhotoSource,
) => Promise<PickerResult['status']> {
  return useAction(pickPhoto);
}

export function useRemovePhoto(): (target: PhotoTarget) => Promise<void> {
  return useAction(removePhoto);
}

export function useMoveStagedPhoto(): (sourceId: string, targetId: string) => Promise<void> {
  return useAction(moveStagedPhoto);
}

export function useRetryFailedUploads(): () => Promise<void> {
  return useAction(retryFailedUploads);
}
