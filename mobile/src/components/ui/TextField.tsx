import { type ReactElement, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, spacing, typography, useTheme } from '../../theme';
import { IsInSheetContext } from './sheetContext';
import { SheetInput } from './SheetInput';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Both sizes stop growing at 34 points. */
const MAX_FONT_SCALES = { regular: 2, large: 1.7 };

type TextFieldProps = TextInputProps & {
  label: string;
  /** For a field that the title above it already names; screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  counter?: string;
  isLarge?: boolean;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  counter,
  isLarge = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = use(IsInSheetContext) ? SheetInput : TextInput;
  const helperText = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="buttonSmall" tone="secondary">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        accessibilityHint={helperText}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALES[isLarge ? 'large' : 'regular']}
        style={[
          styles.input,
          isLarge && styles.large,
          inputProps.multiline && (isLarge ? styles.largeMultiline : styles.multiline),
          {
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.surface,
          },
          style,
        ]}
        {...inputProps}
      />
      {helperText || counter ? (
        <View style={styles.helperRow}>
          <Text
            role={error ? 'alert' : undefined}
            variant="secondary"
            tone={error ? 'error' : 'secondary'}
            style={styles.helperText}
          >
            {helperText}
          </Text>
          {counter ? <Text variant="secondary">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.field,
    fontSize: typography.row.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontSize: typography.lead.fontSize },
  multiline: { minHeight: 76, maxHeight: 160, textAlignVertical: 'top' },
  largeMultiline: { minHeight: 116, maxHeight: 200, textAlignVertical: 'top' },
  helperRow: { flexDirection: 'row', gap: spacing.sm },
  helperText: { flex: 1 },
});
