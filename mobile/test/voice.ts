import type { TestDevice } from './TestDevice';

export const CLIP_ROUTE = 'POST /voice/clips';

export const PRO_VOICE_ACCOUNT = {
  isPro: true,
  proExpiresAt: '2027-02-13T10:00:00Z',
  audioDefault: 'voice',
} as const;

/** Makes the server answer with a clip whose content is its text. */
export function serveClips({ server }: TestDevice, contentType = 'audio/wav') {
  server.setHandler(CLIP_ROUTE, ({ body }) => ({
    status: 200,
    data: new Uint8Array(Buffer.from(body.text)).buffer,
    headers: { 'content-type': contentType },
  }));
}

/** Returns the text of the clip that is playing. */
export function findSpokenText({ audio, files }: TestDevice) {
  return files.findContent(audio.findPlayer('clip')?.source ?? '');
}
