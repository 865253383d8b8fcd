import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { IconTone } from './tone';

type RowIconProps = { name: IconName; tone?: IconTone };

export function RowIcon({ name, tone = 'accent' }: RowIconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { backgroundColor: colors.surface }]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
