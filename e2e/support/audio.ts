import type { Page } from '@playwright/test';

type RecordingWindow = typeof window & { audioElements?: Set<HTMLAudioElement> };

type PlayingAudio = { kind: 'loop' | 'clip'; volume: number };

/** Call before the page loads. expo-audio's elements are not in the document. */
export async function recordAudioElements(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const audioElements = new Set<HTMLAudioElement>();
    (window as RecordingWindow).audioElements = audioElements;
    window.Audio = new Proxy(Audio, {
      construct(OriginalAudio, [source]: [string?]) {
        const element = new OriginalAudio(source);
        audioElements.add(element);
        return element;
      },
    });
  });
}

/** Lists the elements that have decoded their source and advanced through it. */
export function listPlayingAudio(page: Page): Promise<PlayingAudio[]> {
  return page.evaluate(() =>
    [...((window as RecordingWindow).audioElements ?? [])]
      .filter(({ paused, currentTime }) => !paused && currentTime > 0)
      .map(({ loop, volume }): PlayingAudio => ({ kind: loop ? 'loop' : 'clip', volume })),
  );
}
