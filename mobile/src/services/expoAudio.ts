import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
  type InterruptionMode,
} from 'expo-audio';

import fireplace from '../../assets/ambient/fireplace.m4a';
import keys from '../../assets/ambient/keys.m4a';
import rain from '../../assets/ambient/rain.m4a';
import type { AmbientScene, AudioFocus } from '../domain/sound';
import { translate } from '../locales';
import type { AudioService, Playback, PlaybackListener } from './audio';

const LOOP_SOURCES: Record<AmbientScene, number> = { rain, fireplace, keys };

const INTERRUPTION_MODES: Record<AudioFocus, InterruptionMode> = {
  mix: 'mixWithOthers',
  duck: 'duckOthers',
  exclusive: 'doNotMix',
};

const END_TOLERANCE_SECONDS = 0.1;

export const expoAudio: AudioService = {
  playLoop(scene, focus, listener) {
    const player = createAudioPlayer(LOOP_SOURCES[scene]);
    player.loop = true;
    return startPlayback(player, focus, listener, () => {
      if (focus !== 'exclusive') return;
      const metadata = {
        title: translate(`sound.scenes.${scene}`),
        artist: translate('auth.appName'),
      };
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    });
  },
  playClip: (uri, focus, listener) => startPlayback(createAudioPlayer({ uri }), focus, listener),
};

function startPlayback(
  player: AudioPlayer,
  focus: AudioFocus,
  listener: PlaybackListener,
  onModeSet?: () => void,
): Playback {
  let state: 'starting' | 'playing' | 'interrupted' | 'stopped' = 'starting';

  function handleStatus(status: AudioStatus): void {
    if (status.error) return listener('failed');
    if (status.didJustFinish && !player.loop) return listener('finished');
    if (status.playing) {
      const wasInterrupted = state === 'interrupted';
      state = 'playing';
      if (wasInterrupted) listener('resumed');
    } else if (state === 'playing' && isPausedBySystem(player, status)) {
      state = 'interrupted';
      // On Android, this cancels the automatic resumption when audio focus returns.
      player.pause();
      listener('interrupted');
    }
  }

  async function play(): Promise<void> {
    // Set for every player, because expo-video overwrites the session's options on iOS.
    await setAudioModeAsync({
      interruptionMode: INTERRUPTION_MODES[focus],
      playsInSilentMode: true,
      // The caller stops playback in the background. With `false`, expo-audio on iOS resumes
      // on foreground even a player that disconnected headphones had paused.
      shouldPlayInBackground: true,
    });
    if (state === 'stopped') return;
    onModeSet?.();
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  play().catch(() => state !== 'stopped' && listener('failed'));

  return {
    setVolume(volume) {
      player.volume = volume;
    },
    stop() {
      state = 'stopped';
      subscription.remove();
      // `pause` returns audio focus to other apps; `release` alone does not on iOS.
      player.pause();
      player.release();
    },
  };
}

/** expo-audio has no interruption event. iOS can report a pause just before `didJustFinish`. */
function isPausedBySystem(player: AudioPlayer, status: AudioStatus): boolean {
  const isAtEnd = !player.loop && status.duration - status.currentTime < END_TOLERANCE_SECONDS;
  return player.paused && !status.isBuffering && !isAtEnd;
}
