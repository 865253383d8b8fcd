import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { getBoundsStyle } from '../dollhouse/artStyles';
import { useLoopPlayState } from '../loopPlayState';
import { POSE_LAYERS } from './generated/art';
import { POSE_ANIMATIONS } from './poseAnimations';
import type { CompanionLayer, CompanionPose, PoseAnimations } from './poseAnimations';

type CompanionProps = { pose: CompanionPose; size: number };

const VIEW_BOX_SIZE = 160;

function getPivotStyle(
  [x, y]: readonly [number, number],
  scale: number,
): Pick<ViewStyle, 'transformOrigin'> {
  return { transformOrigin: [x * scale, y * scale, 0] };
}

/** Decorative: the text beside it carries the meaning. */
export const Companion = memo(function Companion({ pose, size }: CompanionProps): ReactElement {
  const animations: PoseAnimations = useReducedMotion() ? {} : POSE_ANIMATIONS[pose];
  const animationPlayState = useLoopPlayState();
  const { background, figure, foreground, pivot } = POSE_LAYERS[pose];
  const scale = size / VIEW_BOX_SIZE;

  function getAnimation(id: keyof PoseAnimations): CSSAnimationProperties | undefined {
    return animations[id] && { ...animations[id], animationPlayState };
  }

  function renderLayer(layer: CompanionLayer): ReactElement {
    return (
      <Animated.View
        key={layer.id}
        style={[StyleSheet.absoluteFill, getPivotStyle(layer.pivot, scale), getAnimation(layer.id)]}
      >
        <Image
          source={layer.source}
          contentFit="fill"
          accessibilityLabel=""
          style={getBoundsStyle(layer.bounds, scale)}
        />
      </Animated.View>
    );
  }

  // The key restarts all layers together, which keeps their loops in phase after a pose change.
  return (
    <View key={pose} aria-hidden style={[styles.container, { width: size, height: size }]}>
      {background.map(renderLayer)}
      <Animated.View
        style={[StyleSheet.absoluteFill, getPivotStyle(pivot, scale), getAnimation('figure')]}
      >
        {figure.map(renderLayer)}
      </Animated.View>
      {foreground.map(renderLayer)}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
