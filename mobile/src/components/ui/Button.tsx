import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { motion, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'surface', tone: 'accent' },
  destructive: { fill: 'error', tone: 'onError' },
  text: { fill: null, tone: 'accent' },
} as const;

const TEXT_VARIANTS = { small: 'buttonSmall', regular: 'button', large: 'buttonLarge' } as const;

/** Keeps a label on one line, and a pinned footer short. */
const MAX_FONT_SCALE = 1.4;

type ButtonProps = {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof TEXT_VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, as in "Start Clear the sink". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tone } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.content, fill && [styles[size], { backgroundColor: colors[fill] }]]}>
        {isLoading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
        <Text
          variant={TEXT_VARIANTS[size]}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  small: { minHeight: sizes.buttonSmall, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
  disabled: { opacity: motion.disabledOpacity },
});
