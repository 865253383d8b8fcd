import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressTrack, Text } from '../../components/ui';
import { useQuota } from '../../hooks/account';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { formatDate, joinFacts } from '../../locales/format';
import { spacing } from '../../theme';

export function QuotaMeter(): ReactElement {
  const { usedCount, limit, resetsOn } = useQuota();
  const today = useToday();
  const title = translate('settings.quotaTitle');
  const usage = translate('settings.quotaValue', { usedCount, limit });
  // Offline, the cached date can be in the past.
  const reset =
    today < resetsOn ? translate('settings.quotaReset', { date: formatDate(resetsOn) }) : null;

  return (
    <View accessible aria-label={joinFacts(title, usage, reset)} style={styles.meter}>
      <View style={styles.row}>
        <Text style={styles.title}>{title}</Text>
        <Text variant="rowStrong">{usage}</Text>
      </View>
      <ProgressTrack fraction={usedCount / limit} />
      {reset !== null && <Text variant="secondary">{reset}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
