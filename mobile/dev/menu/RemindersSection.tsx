import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, SectionHeader, Text } from '../../src/components/ui';
import { useServices } from '../../src/context/ServicesContext';
import { useObservable } from '../../src/context/useObservable';
import { simulateReminderTap } from '../simulatedReminderTaps';

const VISIBLE_REMINDER_COUNT = 3;

type RemindersSectionProps = { onTap: () => void };

export function RemindersSection({ onTap }: RemindersSectionProps): ReactElement {
  const reminders = useObservable(useServices().reminders.schedule) ?? [];

  function handlePress(): void {
    onTap();
    simulateReminderTap();
  }

  return (
    <View>
      <SectionHeader title="Reminders" />
      <Text tone="secondary">
        {reminders.length === 0
          ? 'None scheduled. Set a time in Settings.'
          : `${reminders.length} scheduled. Press one to simulate a tap.`}
      </Text>
      {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ fireAt, title, body }) => (
        <ListRow
          key={fireAt}
          title={title}
          subtitle={body}
          value={format(fireAt, 'MMM d, HH:mm')}
          onPress={handlePress}
        />
      ))}
    </View>
  );
}
