import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import type { Streak } from '../../domain/streak';
import { translate } from '../../locales';
import { radii, sizes, spacing, useTheme } from '../../theme';

type StreakChipProps = { streak: Streak };

const MAX_FONT_SCALE = 1.3;

function formatStreak({ isActive, current, best }: Streak): string {
  if (isActive || best === 0) return translate('home.weeks', { count: current });
  return translate('home.bestStreak', { weeks: translate('home.weeks', { count: best }) });
}

export function StreakChip({ streak }: StreakChipProps): ReactElement {
  const { colors } = useTheme();
  const text = formatStreak(streak);

  return (
    <View
      accessible
      aria-label={translate('home.streakLabel', { streak: text })}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <Icon name="sparkles" size={sizes.iconSmall} tone="highlight" />
      <Text variant="buttonSmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.buttonSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
