import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../ui';

type StepNumberProps = { index: number };

const MAX_FONT_SCALE = 1.3;

export function StepNumber({ index }: StepNumberProps): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: useTheme().colors.accentContainer }]}>
      <Text variant="buttonSmall" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
