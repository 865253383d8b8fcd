import { View } from 'react-native';

import type { AudioFocus } from '../../src/domain/sound';
import type { AudioService, PlaybackEvent, PlaybackListener } from '../../src/services/audio';

interface FakePlayer {
  kind: 'loop' | 'clip';
  /** A scene or a URI. */
  source: string;
  focus: AudioFocus;
  volume: number;
  isStopped: boolean;
  emit: (event: PlaybackEvent) => void;
}

/** Records every player. A clip plays until the test emits `finished`. */
export class FakeAudio implements AudioService {
  readonly players: FakePlayer[] = [];
  readonly monitors = new Set<() => void>();

  playLoop(scene: string, focus: AudioFocus, listener: PlaybackListener) {
    return this.createPlayback('loop', scene, focus, listener);
  }

  playClip(uri: string, focus: AudioFocus, listener: PlaybackListener) {
    return this.createPlayback('clip', uri, focus, listener);
  }

  monitorInterruptions(onInterruption: () => void) {
    this.monitors.add(onInterruption);
    return () => void this.monitors.delete(onInterruption);
  }

  /** Throws if two players of `kind` overlap. */
  findPlayer(kind: FakePlayer['kind']) {
    const players = this.players.filter((player) => player.kind === kind && !player.isStopped);
    if (players.length > 1) throw new Error(`${players.length} ${kind} players overlap`);
    return players[0];
  }

  private createPlayback(
    kind: FakePlayer['kind'],
    source: string,
    focus: AudioFocus,
    emit: PlaybackListener,
  ) {
    const player = { kind, source, focus, volume: 1, isStopped: false, emit };
    this.players.push(player);
    return {
      setVolume: (volume: number) => void (player.volume = volume),
      stop: () => void (player.isStopped = true),
    };
  }
}

export function FakeVideoLoop() {
  return <View testID="video-loop" />;
}
