import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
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
  const navigation = useNavigation();
  const text = formatStreak(streak);

  return (
    <Touchable
      aria-label={translate('home.streakLabel', { streak: text })}
      accessibilityHint={translate('progress.openHint')}
      onPress={() => navigation.navigate('Progress')}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <Icon name="sparkles" size={sizes.iconSmall} tone="highlight" />
      <Text variant="buttonSmall" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
