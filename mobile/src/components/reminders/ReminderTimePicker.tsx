import { useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { toDateTime, toLocalTime, type LocalTime } from '../../domain/localTime';
import { translate } from '../../locales';
import { useTheme } from '../../theme';
import { Button, Sheet, Text } from '../ui';

export type ReminderTimePickerProps = {
  isOpen: boolean;
  initialTime: LocalTime;
  onSelect: (time: LocalTime) => unknown;
  onClose: () => void;
};

/** Android's picker is a dialog with its own buttons. Other platforms get a spinner in a sheet. */
export function ReminderTimePicker(props: ReminderTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeSheet {...props} />;
}

function TimeDialog(props: ReminderTimePickerProps): ReactElement | null {
  const { isOpen, initialTime, onSelect, onClose } = props;
  const { Picker, uses24HourClock } = useServices().timePicker;
  // A new callback makes the library reopen the dialog, which resets the time chosen so far.
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onSelect(toLocalTime(date)),
    [onSelect],
  );

  if (!isOpen) return null;
  return (
    <Picker
      mode="time"
      value={toDateTime(initialTime)}
      is24Hour={uses24HourClock()}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}

function TimeSheet(props: ReminderTimePickerProps): ReactElement {
  const { isOpen, initialTime, onSelect, onClose } = props;
  const { Picker, uses24HourClock } = useServices().timePicker;
  const { isDark } = useTheme();
  const [draftTime, setDraftTime] = useState<LocalTime | null>(null);
  const time = draftTime ?? initialTime;

  function discardDraft(): void {
    setDraftTime(null);
    onClose();
  }

  function confirmDraft(): unknown {
    setDraftTime(null);
    return onSelect(time);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={discardDraft}
      canDragContent={false}
      title={translate('reminders.pickerTitle')}
      footer={<Button label={translate('reminders.pickerConfirm')} onPress={confirmDraft} />}
    >
      <Text tone="secondary">{translate('reminders.pickerMessage')}</Text>
      <View style={styles.picker}>
        <Picker
          mode="time"
          display="spinner"
          value={toDateTime(time)}
          is24Hour={uses24HourClock()}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDraftTime(toLocalTime(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
