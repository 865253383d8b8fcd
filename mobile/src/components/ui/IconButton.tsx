import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { motion, radii, sizes, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { IconTone } from './tone';
import { type PressHandler, Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'filled' | 'plain';
  tone?: IconTone;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: motion.disabledOpacity },
});
