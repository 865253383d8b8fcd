import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text, useAnnouncement } from '../../components/ui';
import { CODE_LENGTH } from '../../domain/signIn';
import { translate } from '../../locales';
import { radii, sizes, spacing, useTheme } from '../../theme';

type CodeFieldProps = {
  code: string;
  hint: string;
  error: string | null;
  onChangeText: (text: string) => void;
};

/** Draws a box for each digit. One invisible input covers them, so paste and autofill work. */
export function CodeField({ code, hint, error, onChangeText }: CodeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function getBorderColor(index: number): string {
    if (error !== null) return colors.error;
    return isFocused && index === code.length ? colors.accent : colors.surface;
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="buttonSmall" tone="secondary">
        {translate('auth.codeLabel')}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
        <TextInput
          aria-label={translate('auth.codeLabel')}
          accessibilityHint={error ?? hint}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      <Text
        role={error === null ? undefined : 'alert'}
        variant="secondary"
        tone={error === null ? 'secondary' : 'error'}
      >
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.field,
  },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS delivers no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    // A tap then always lands after the last digit.
    fontSize: 1,
  },
});
