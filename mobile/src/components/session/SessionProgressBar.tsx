import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepOutcome } from '../../domain/session';
import { translate } from '../../locales';
import { radii, spacing, useTheme } from '../../theme';

type SessionProgressBarProps = { outcomes: StepOutcome[]; stepCount: number };

const SEGMENT_HEIGHT = 6;

export function SessionProgressBar({ outcomes, stepCount }: SessionProgressBarProps): ReactElement {
  const { colors } = useTheme();

  function getSegmentColor(stepIndex: number): string {
    if (stepIndex < outcomes.length) return colors.accent;
    return stepIndex === outcomes.length ? colors.accentContainer : colors.surface;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('session.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={outcomes.length}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[
            styles.segment,
            outcomes[stepIndex] === 'skipped' && styles.skipped,
            { backgroundColor: getSegmentColor(stepIndex) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, height: SEGMENT_HEIGHT },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: radii.full },
  skipped: { height: SEGMENT_HEIGHT / 3 },
});
