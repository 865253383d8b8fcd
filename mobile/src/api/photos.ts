import type { AxiosInstance } from 'axios';

import type { PhotoAddress, PhotoSize } from '../domain/photo';
import { ApiError } from './apiError';
import type { DeletePhotoData, PhotoUploadRequest, StoredPhoto } from './generated';

const TRANSFER_TIMEOUT_MS = 90_000;

function getPhotoPath({ sessionId, slot }: PhotoAddress): string {
  return `/sessions/${sessionId}/photos/${slot}`;
}

/** Returns the server's key for the photo. */
export async function uploadPhoto(
  client: AxiosInstance,
  address: PhotoAddress,
  { file, roomId, key, updatedAt }: Required<PhotoUploadRequest>,
): Promise<string> {
  const body = new FormData();
  body.append('roomId', roomId);
  body.append('key', key);
  body.append('updatedAt', String(updatedAt));
  body.append('file', file);
  const response = await client.postForm<StoredPhoto>(getPhotoPath(address), body, {
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data.key;
}

/** Returns null if the server has no photo in the slot. */
export async function downloadPhoto(
  client: AxiosInstance,
  address: PhotoAddress,
  size: PhotoSize,
): Promise<ArrayBuffer | null> {
  try {
    const response = await client.get<ArrayBuffer>(getPhotoPath(address), {
      params: { size },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return response.data;
  } catch (error) {
    // The error body is binary as well, so only the status identifies it.
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

export async function deleteRemotePhoto(
  client: AxiosInstance,
  address: PhotoAddress,
  params: Required<DeletePhotoData['query']>,
): Promise<void> {
  await client.delete(getPhotoPath(address), { params });
}
