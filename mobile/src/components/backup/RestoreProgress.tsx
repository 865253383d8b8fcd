import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';
import { radii, spacing, useTheme } from '../../theme';
import { ProgressTrack, Text } from '../ui';

type RestoreProgressProps = { progress: number };

/** Shows a started bar before the first page arrives. */
const MIN_VISIBLE_FRACTION = 0.04;

export function RestoreProgress({ progress }: RestoreProgressProps): ReactElement {
  const { colors } = useTheme();
  const title = translate('backup.restoring');
  const hint = translate(useIsOnline() ? 'backup.restoreHint' : 'backup.restoreOfflineHint');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={joinFacts(title, hint)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <Text variant="rowStrong">{title}</Text>
      <ProgressTrack fraction={Math.max(progress, MIN_VISIBLE_FRACTION)} />
      <Text variant="secondary">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
});
