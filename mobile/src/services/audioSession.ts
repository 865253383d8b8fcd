import { setAudioModeAsync, setIsAudioActiveAsync, type InterruptionMode } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioFocus } from '../domain/sound';

const INTERRUPTION_MODES: Record<AudioFocus, InterruptionMode> = {
  mix: 'mixWithOthers',
  duck: 'duckOthers',
  exclusive: 'doNotMix',
};

/**
 * iOS starts ducking when a session activates and ends it when the session deactivates, which
 * expo-audio does 100 ms after the release of its last player.
 */
const FOCUS_CHANGE_DELAY_MS = 200;

let currentFocus: AudioFocus = 'mix';
let focusChange = Promise.resolve();
let isSuspended = false;

function applyAudioFocus(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: INTERRUPTION_MODES[currentFocus],
    playsInSilentMode: true,
    // The caller stops playback in the background. With `false`, expo-audio on iOS resumes
    // on foreground even a player that disconnected headphones had paused.
    shouldPlayInBackground: true,
  });
}

/** Rejects if the system refuses the session, as it does during a call. */
export async function prepareAudioSession(focus: AudioFocus): Promise<void> {
  if (focus !== currentFocus) {
    currentFocus = focus;
    focusChange = new Promise((resolve) => setTimeout(resolve, FOCUS_CHANGE_DELAY_MS));
  }
  await focusChange;
  await applyAudioFocus();
  if (!isSuspended) return;
  await setIsAudioActiveAsync(true);
  isSuspended = false;
}

/** Applies the latest focus again, after another library has overwritten the session's options. */
export function restoreAudioFocus(): void {
  applyAudioFocus().catch(console.warn);
}

/**
 * Keeps expo-audio on iOS from resuming its players when a call ends, until the next
 * `prepareAudioSession`. The lock screen's Play control still works there, but would not on Android.
 */
export function suspendAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  isSuspended = true;
  setIsAudioActiveAsync(false).catch(console.warn);
}
