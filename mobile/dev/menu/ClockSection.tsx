import { format } from 'date-fns';
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SectionHeader, Text } from '../../src/components/ui';
import { useServices } from '../../src/context/ServicesContext';
import { useObservable } from '../../src/context/useObservable';
import { spacing } from '../../src/theme';
import type { DevSettings } from '../devSettings';

const CLOCK_INCREMENTS = [
  { label: '+13 hours', durationMs: 13 * millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+1 week', durationMs: millisecondsInWeek },
];

type ClockSectionProps = { settings: DevSettings };

export function ClockSection({ settings }: ClockSectionProps): ReactElement {
  const { clock } = useServices();
  const { clockOffsetMs } = useObservable(settings);

  function setClockOffset(offsetMs: number): Promise<void> {
    return settings.update((current) => ({ ...current, clockOffsetMs: offsetMs }));
  }

  return (
    <View>
      <SectionHeader title="Clock" />
      <Text tone="secondary">{format(clock.now(), 'EEEE, MMMM d, yyyy, HH:mm')}</Text>
      <View style={styles.buttons}>
        {CLOCK_INCREMENTS.map(({ label, durationMs }) => (
          <Button
            key={label}
            variant="secondary"
            size="small"
            label={label}
            onPress={() => setClockOffset(clockOffsetMs + durationMs)}
          />
        ))}
        <Button variant="text" size="small" label="Reset clock" onPress={() => setClockOffset(0)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
