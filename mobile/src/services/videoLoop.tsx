import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type VideoLoopProps = { source: number };

/** Fills its parent with a muted loop that never requests audio focus. */
export function ExpoVideoLoop({ source }: VideoLoopProps): ReactElement {
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.keepScreenOnWhilePlaying = false;
    newPlayer.loop = true;
    newPlayer.play();
  });

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores the parent's rounded corners.
      surfaceType="textureView"
      useExoShutter={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
