import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import fireplace from '../../assets/ambient/fireplace.m4a';
import keys from '../../assets/ambient/keys.m4a';
import rain from '../../assets/ambient/rain.m4a';
import type { AmbientScene, AudioFocus } from '../domain/sound';
import { translate } from '../locales';
import type { AudioService, Playback, PlaybackListener } from './audio';
import { prepareAudioSession, suspendAudioSession } from './audioSession';

const LOOP_SOURCES: Record<AmbientScene, number> = { rain, fireplace, keys };

const END_TOLERANCE_SECONDS = 0.1;

/** A clip often follows within this time, and the monitor then needs no player. */
const MONITOR_START_DELAY_MS = 100;

/** Otherwise iOS deactivates the session after one clip while the next is still loading. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export const expoAudio: AudioService = {
  playLoop(scene, focus, listener) {
    const player = createLoopPlayer(scene);
    return startPlayback(player, focus, listener, () => {
      if (focus !== 'exclusive') return;
      const metadata = {
        title: translate(`sound.scenes.${scene}`),
        artist: translate('auth.appName'),
      };
      player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    });
  },
  playClip: (uri, focus, listener) =>
    startPlayback(createAudioPlayer({ uri }, PLAYER_OPTIONS), focus, listener),
  // expo-audio reports an interruption only by pausing a player, so a muted one has to be playing.
  monitorInterruptions(onInterruption) {
    let playback: Playback | undefined;
    const timer = setTimeout(() => {
      const player = createLoopPlayer('rain');
      player.muted = true;
      playback = startPlayback(
        player,
        'mix',
        (event) => event === 'interrupted' && onInterruption(),
      );
    }, MONITOR_START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      playback?.stop();
    };
  },
};

function createLoopPlayer(scene: AmbientScene): AudioPlayer {
  const player = createAudioPlayer(LOOP_SOURCES[scene], PLAYER_OPTIONS);
  player.loop = true;
  return player;
}

function startPlayback(
  player: AudioPlayer,
  focus: AudioFocus,
  listener: PlaybackListener,
  onSessionReady?: () => void,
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
      // The caller keeps an exclusive player loaded, and iOS would resume it after a call.
      if (focus === 'exclusive') suspendAudioSession();
      listener('interrupted');
    }
  }

  async function play(): Promise<void> {
    await prepareAudioSession(focus);
    if (state === 'stopped') return;
    onSessionReady?.();
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  play().catch(() => state !== 'stopped' && listener('interrupted'));

  return {
    setVolume(volume) {
      player.volume = volume;
    },
    stop() {
      state = 'stopped';
      subscription.remove();
      // Android releases the native player asynchronously, so it could overlap the next clip.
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
