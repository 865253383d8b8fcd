import { minutesToMilliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences, useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';
import { sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { TimerRing } from './TimerRing';

type StepEstimateProps = { minutes: number; isRunning: boolean };

/** Pressing the estimate turns the step timer on or off, for later sessions too. */
export function StepEstimate({ minutes, isRunning }: StepEstimateProps): ReactElement {
  const { isStepTimerEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const runWithErrorToast = useErrorToast();
  const estimate = translate('session.estimate', { count: minutes });

  return (
    <Touchable
      role="switch"
      aria-checked={isStepTimerEnabled}
      aria-label={joinFacts(estimate, translate('session.timerLabel'))}
      onPress={() =>
        runWithErrorToast(() => updatePreferences({ isStepTimerEnabled: !isStepTimerEnabled }))
      }
      style={styles.row}
    >
      {isStepTimerEnabled ? (
        <TimerRing durationMs={minutesToMilliseconds(minutes)} isRunning={isRunning} />
      ) : (
        <Icon name="timer-outline" size={sizes.iconSmall} tone="secondary" />
      )}
      <Text tone="secondary">{estimate}</Text>
    </Touchable>
  );
}

export function OneMinuteTimer({ isRunning }: Pick<StepEstimateProps, 'isRunning'>): ReactElement {
  return (
    <View style={styles.row}>
      <TimerRing durationMs={minutesToMilliseconds(1)} isRunning={isRunning} />
      <Text tone="secondary">{translate('session.oneMinuteTimer')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
  },
});
