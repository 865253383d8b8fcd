import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowIcon, Text, Touchable } from '../../components/ui';
import type { DeliveredLetter } from '../../db/letters';
import type { LocalDate } from '../../domain/localDate';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';
import { spacing, useIsLargeText } from '../../theme';

type LetterRowProps = { letter: DeliveredLetter; today: LocalDate; onPress: () => void };

export function LetterRow({ letter, today, onPress }: LetterRowProps): ReactElement {
  const { title, body, isRead, deliveredOn } = letter;
  const isLargeText = useIsLargeText();
  const [preview = ''] = body.split('\n');
  const day = formatPastDay(deliveredOn, today);

  return (
    <Touchable
      aria-label={joinFacts(isRead ? null : translate('letters.unread'), title, day, preview)}
      onPress={onPress}
      style={styles.row}
    >
      <RowIcon
        name={isRead ? 'mail-open-outline' : 'mail'}
        tone={isRead ? 'secondary' : 'accent'}
      />
      <View style={styles.labels}>
        <View style={!isLargeText && styles.heading}>
          <Text variant={isRead ? 'row' : 'rowStrong'} style={!isLargeText && styles.title}>
            {title}
          </Text>
          <Text variant="caption" tone={isRead ? 'secondary' : 'accent'}>
            {day}
          </Text>
        </View>
        <Text variant="secondary" numberOfLines={2}>
          {preview}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  title: { flex: 1 },
});
