import type { ReactElement } from 'react';

import { toDateTime, toLocalTime } from '../../src/domain/localTime';
import type { TimePickerProps } from '../../src/services/timePicker';
import { radii, spacing, typography, useTheme } from '../../src/theme';

export function BrowserTimePicker({
  value,
  onValueChange,
  themeVariant,
}: TimePickerProps): ReactElement {
  const { colors } = useTheme();

  return (
    <input
      type="time"
      required
      aria-label="Reminder time"
      defaultValue={toLocalTime(value)}
      onChange={(event) => {
        // The value is empty while a field is incomplete.
        if (event.target.value !== '') onValueChange(event, toDateTime(event.target.value));
      }}
      style={{
        boxSizing: 'border-box',
        margin: `${spacing.sm}px 0`,
        padding: `${spacing.lg}px ${spacing.xl}px`,
        border: 'none',
        borderRadius: radii.card,
        outlineColor: colors.accent,
        backgroundColor: colors.surface,
        color: colors.onSurface,
        colorScheme: themeVariant,
        fontFamily: typography.display.fontFamily,
        fontSize: typography.display.fontSize,
      }}
    />
  );
}
