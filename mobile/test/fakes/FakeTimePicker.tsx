import { TextInput } from 'react-native';

import { toDateTime, toLocalTime } from '../../src/domain/localTime';
import type { TimePickerProps } from '../../src/services/timePicker';

/** A field labelled "Time picker" that takes `HH:mm`. */
export function FakeTimePicker({ value, onValueChange }: TimePickerProps) {
  return (
    <TextInput
      aria-label="Time picker"
      value={toLocalTime(value)}
      onChangeText={(time) => onValueChange({}, toDateTime(time))}
    />
  );
}
