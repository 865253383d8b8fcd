import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Icon, Text } from '../../components/ui';
import type { CalendarWeek } from '../../domain/weekCalendar';
import { translate } from '../../locales';
import { formatDate, joinFacts } from '../../locales/format';
import { motion, radii, sizes, spacing, useTheme } from '../../theme';

type WeekCellProps = { week: CalendarWeek; index: number };

const MAX_FONT_SCALE = 1.1;
const STAGGER_MS = 50;
const SPARKLE_ENTRANCE: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.3 }] },
    '60%': { opacity: 1, transform: [{ scale: 1.25 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: motion.durationMs.slow,
  animationFillMode: 'backwards',
};

function getWeekLabel({ startDate, weekOffset, isCleaned }: CalendarWeek): string {
  const isCurrent = weekOffset === 0;
  const uncleanedStatus = isCurrent ? 'open' : 'quiet';
  return joinFacts(
    translate(isCurrent ? 'progress.currentWeek' : 'progress.week', {
      date: formatDate(startDate),
    }),
    translate(`progress.weekStatus.${isCleaned ? 'cleaned' : uncleanedStatus}`),
  );
}

export function WeekCell({ week, index }: WeekCellProps): ReactElement {
  const isCurrent = week.weekOffset === 0;
  const isFuture = week.weekOffset > 0;

  return (
    <View
      accessible={!isFuture}
      aria-hidden={isFuture}
      aria-label={getWeekLabel(week)}
      style={styles.cell}
    >
      <WeekMarker week={week} index={index} />
      <Text
        variant="caption"
        tone={isCurrent ? 'accent' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isCurrent && styles.currentLabel}
      >
        {isCurrent ? translate('progress.now') : formatDate(week.startDate)}
      </Text>
    </View>
  );
}

/** Each status has its own shape, so none depends on colour. */
function WeekMarker({ week: { isCleaned, weekOffset }, index }: WeekCellProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();

  if (isCleaned) {
    // The dark theme's accent is too light to carry a gold sparkle.
    const backgroundColor = isDark ? colors.accentContainer : colors.accent;
    const entrance = { ...SPARKLE_ENTRANCE, animationDelay: index * STAGGER_MS };
    return (
      <View style={[styles.marker, { backgroundColor }]}>
        <Animated.View style={!isMotionReduced && entrance}>
          <Icon name="sparkles" tone="highlight" />
        </Animated.View>
      </View>
    );
  }
  if (weekOffset === 0) {
    return (
      <View style={[styles.marker, styles.ring, { borderColor: colors.accent }]}>
        <Icon name="sparkles-outline" tone="accent" />
      </View>
    );
  }
  if (weekOffset > 0) {
    return <View style={[styles.marker, styles.ring, { borderColor: colors.separator }]} />;
  }
  return (
    <View style={[styles.marker, { backgroundColor: colors.surface }]}>
      <View style={[styles.dot, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Just under a sixth, so that rounding never wraps the sixth cell.
  cell: { width: '16.6%', alignItems: 'center', gap: spacing.xxs },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  ring: { borderWidth: 2 },
  dot: { width: spacing.xxs, height: spacing.xxs, borderRadius: radii.full },
  currentLabel: { fontWeight: '600' },
});
