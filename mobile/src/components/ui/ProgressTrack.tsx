import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';

type ProgressTrackProps = { fraction: number };

/** For use on a surface. The enclosing element carries the accessible value. */
export function ProgressTrack({ fraction }: ProgressTrackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, { flex: fraction, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.xs, flexDirection: 'row', borderRadius: radii.full },
  fill: { borderRadius: radii.full },
});
