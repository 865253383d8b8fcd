import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { useObservable } from '../../context/useObservable';
import type { AmbientScene } from '../../domain/sound';
import { usePreferences } from '../../hooks/account';
import { radii, useTheme } from '../../theme';
import { SCENE_MEDIA } from './scenes';

type SceneBackdropProps = { scene: AmbientScene; isPlaying: boolean };

/** Tints the scene toward the screen's background, so that the house stands out. */
const TINT_OPACITY = { light: 0.1, dark: 0.3 };

export const SceneBackdrop = memo(function SceneBackdrop({
  scene,
  isPlaying,
}: SceneBackdropProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { VideoLoop, lifecycle } = useServices();
  const isForeground = useObservable(lifecycle.isForeground);
  const isMotionReduced = useReducedMotion();
  // On iOS any expo-video player makes the audio session mixable, which hides lock-screen controls.
  const isVideoBlocked = usePreferences().shouldPlayWhenLocked && Platform.OS === 'ios';
  const hasVideo = isPlaying && isForeground && !isMotionReduced && !isVideoBlocked;
  const { video, still } = SCENE_MEDIA[scene];
  const opacity = isDark ? TINT_OPACITY.dark : TINT_OPACITY.light;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Image
        source={still}
        contentFit="cover"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {hasVideo && <VideoLoop key={scene} source={video} />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.gradientTint, opacity }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { borderRadius: radii.sheet, overflow: 'hidden', pointerEvents: 'none' },
});
