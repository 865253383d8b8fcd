import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SectionHeader, Text } from '../../components/ui';
import type { LocalDate } from '../../domain/localDate';
import { getWeekCalendar } from '../../domain/weekCalendar';
import { translate } from '../../locales';
import { formatMonth } from '../../locales/format';
import { spacing } from '../../theme';
import { WeekCell } from './WeekCell';

type WeekCalendarProps = { cleanedDates: LocalDate[]; today: LocalDate };

export function WeekCalendar({ cleanedDates, today }: WeekCalendarProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(0);
  const { weeks, hasEarlierPage, cleanedWeekCount } = getWeekCalendar(
    cleanedDates,
    today,
    pageIndex,
  );
  const title =
    cleanedWeekCount === 0
      ? translate('progress.weeksTitle')
      : translate('progress.cleanedWeeks', { count: cleanedWeekCount });
  const months = weeks.map(({ startDate }) => formatMonth(startDate));

  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {weeks.map((week, index) => (
          <WeekCell key={week.startDate} week={week} index={index} />
        ))}
      </View>
      {(hasEarlierPage || pageIndex > 0) && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={translate('progress.earlierWeeks')}
            isDisabled={!hasEarlierPage}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="secondary" align="center" aria-live="polite" style={styles.range}>
            {translate('progress.monthRange', { first: months[0], last: months.at(-1) })}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={translate('progress.laterWeeks')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xxs,
    paddingTop: spacing.xs,
  },
  pager: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xxs },
  range: { flex: 1 },
});
