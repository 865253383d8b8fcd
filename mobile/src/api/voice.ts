import type { AxiosInstance } from 'axios';

import { ApiError } from './apiError';

/** The server allows 25 seconds for synthesis. */
const CLIP_TIMEOUT_MS = 30_000;

const FILE_EXTENSIONS: Record<string, string> = {
  'audio/wav': 'wav',
  'audio/mpeg': 'mp3',
  'audio/aac': 'aac',
  'audio/flac': 'flac',
};

export interface VoiceClip {
  content: ArrayBuffer;
  /** iOS selects the decoder of a local file by its extension. */
  extension: string;
}

export async function downloadVoiceClip(client: AxiosInstance, text: string): Promise<VoiceClip> {
  const { data, headers, status } = await client.post<ArrayBuffer>(
    '/voice/clips',
    { text },
    { responseType: 'arraybuffer', timeout: CLIP_TIMEOUT_MS },
  );
  const contentType = String(headers['content-type']);
  const extension = FILE_EXTENSIONS[contentType];
  if (extension === undefined) {
    throw new ApiError('server_error', `Content-Type must be audio, got ${contentType}`, status);
  }
  return { content: data, extension };
}

/** The error body is binary as well, so only the status identifies `pro_required`. */
export function isProRequiredError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 402;
}
