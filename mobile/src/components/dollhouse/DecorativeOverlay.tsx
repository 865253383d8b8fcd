import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type DecorativeOverlayProps = { children: ReactNode; isClipped?: boolean };

/** Fills its parent without receiving touches or screen reader focus. */
export function DecorativeOverlay({ children, isClipped }: DecorativeOverlayProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay, isClipped && styles.clipped]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  clipped: { overflow: 'hidden' },
});
