import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { restoreAudioFocus } from './audioSession';

export type VideoLoopProps = { source: number };

/** On iOS, expo-video overwrites the audio session's options up to 70 ms after `playingChange`. */
const FOCUS_RESTORE_DELAY_MS = 100;

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
  player.loop = true;
  player.addListener('statusChange', ({ status }) => status === 'readyToPlay' && player.play());
  player.addListener('playingChange', () => setTimeout(restoreAudioFocus, FOCUS_RESTORE_DELAY_MS));
}

/** Fills its parent with a muted loop that never requests audio focus. */
export function ExpoVideoLoop({ source }: VideoLoopProps): ReactElement {
  const player = useVideoPlayer(source, configurePlayer);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores the parent's rounded corners.
      surfaceType="textureView"
      useExoShutter={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
