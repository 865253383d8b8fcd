import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { ROOM_ASPECT_RATIO } from '../dollhouse/artStyles';

type PhotoFrameProps = { children: ReactNode };

/** Has the comparison slider's size, so nothing moves when a photo arrives. */
export function PhotoFrame({ children }: PhotoFrameProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.frame, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: ROOM_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
