import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useIsLargeText, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** When defined, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const tone = isSelected ? 'onAccent' : 'primary';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        icon && styles.withIcon,
        { backgroundColor: isSelected ? colors.accent : colors.surface },
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} tone={tone} />}
      <Text
        variant="buttonSmall"
        tone={tone}
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sheet,
  },
  withIcon: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
