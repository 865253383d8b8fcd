import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import type { SessionTotals } from '../../db/progress';
import { translate } from '../../locales';
import { radii, spacing, useTheme } from '../../theme';

type TotalsProps = SessionTotals & { bestStreak: number };

export function Totals({ bestStreak, sessionCount, minuteCount }: TotalsProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.totals, { backgroundColor: colors.surface }]}>
      <Total
        label={translate('progress.bestStreak')}
        value={translate('home.weeks', { count: bestStreak })}
      />
      <Total label={translate('progress.chores')} value={sessionCount.toLocaleString()} />
      <Total label={translate('progress.minutes')} value={minuteCount.toLocaleString()} />
    </View>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.total}>
      <Text variant="letterTitle">{value}</Text>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Wraps for long numbers and large type.
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  total: { flexGrow: 1, alignItems: 'center' },
});
