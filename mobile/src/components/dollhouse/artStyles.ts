import type { ImageTransition } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Bounds } from '../../domain/dollhouseLayout';

type BoundsStyle = {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
};

export const ROOM_ASPECT_RATIO = 4 / 3;

/** `scale` is in points per viewBox unit. */
export function getBoundsStyle({ x, y, width, height }: Bounds, scale: number): BoundsStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

/** Bundled art shows at once on mount, and cross-fades only when its source changes. */
export function getCrossFade(duration: number): ImageTransition {
  return { duration, skipOnCacheHit: 'all' };
}

export const artStyles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
