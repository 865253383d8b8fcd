import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '../../components/companion';
import { Text } from '../../components/ui';
import type { LocalDate } from '../../domain/localDate';
import { formatIsoWeek, type Streak } from '../../domain/streak';
import { translate } from '../../locales';
import { spacing, useIsLargeText } from '../../theme';

type StreakHeadingProps = { streak: Streak; today: LocalDate };

const COMPANION_SIZE = 104;

function describeStreak({ streak, today }: StreakHeadingProps): [title: string, message: string] {
  if (streak.best === 0) return [translate('progress.newTitle'), translate('progress.newMessage')];
  if (!streak.isActive) {
    return [translate('progress.returnTitle'), translate('progress.returnMessage')];
  }
  const isWeekCounted = streak.lastCountedWeek === formatIsoWeek(today);
  return [
    translate('celebration.streak', { count: streak.current }),
    translate(isWeekCounted ? 'progress.countedMessage' : 'progress.openMessage'),
  ];
}

export function StreakHeading(props: StreakHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [title, message] = describeStreak(props);

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text tone="secondary">{message}</Text>
      </View>
      {!isLargeText && (
        <Companion pose={props.streak.isActive ? 'celebrating' : 'wave'} size={COMPANION_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
