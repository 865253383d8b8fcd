import DateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ComponentType } from 'react';

/** The props of @react-native-community/datetimepicker that the app uses. */
export type TimePickerProps = {
  mode: 'time';
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
  onDismiss?: () => void;
  display?: 'spinner';
  is24Hour?: boolean;
  themeVariant?: 'light' | 'dark';
};

export interface TimePickerService {
  Picker: ComponentType<TimePickerProps>;
  uses24HourClock: () => boolean;
}

export const nativeTimePicker: TimePickerService = {
  Picker: DateTimePicker,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
