import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CurrentTask } from '../../domain/currentTask';
import { getTextLength } from '../../domain/text';
import { translate } from '../../locales';
import { getTaskText } from '../../locales/composeNarration';
import { joinFacts, preventOrphan } from '../../locales/format';
import { spacing, useIsShortWindow } from '../../theme';
import { Text, useAnnouncement } from '../ui';
import { OneMinuteTimer, StepEstimate } from './StepEstimate';

type TaskViewProps = { task: CurrentTask; position: string; isRunning: boolean };

/** Longer text would not fit a 375 x 667 screen in a large variant. */
const MAX_LARGE_TEXT_LENGTH = 80;

export function TaskView({ task, position, isRunning }: TaskViewProps): ReactElement {
  const largeVariant = useIsShortWindow() ? 'letterTitle' : 'step';
  const text = getTaskText(task);
  const substepPosition =
    task.type === 'substep'
      ? translate('session.substepPosition', {
          substepNumber: task.substepIndex + 1,
          substepCount: task.substepCount,
        })
      : null;
  useAnnouncement(
    translate('session.announcement', { position: joinFacts(position, substepPosition), text }),
  );

  return (
    <View style={styles.container}>
      {substepPosition !== null && (
        <Text variant="buttonSmall" tone="accent" align="center">
          {substepPosition}
        </Text>
      )}
      <Text
        variant={getTextLength(text) > MAX_LARGE_TEXT_LENGTH ? 'section' : largeVariant}
        role="heading"
        align="center"
      >
        {preventOrphan(text)}
      </Text>
      {task.type !== 'step' && (
        <Text tone="secondary" align="center">
          {preventOrphan(task.step.text)}
        </Text>
      )}
      {task.type === 'oneMinute' ? (
        <OneMinuteTimer isRunning={isRunning} />
      ) : (
        <StepEstimate key={task.stepIndex} minutes={task.step.estMinutes} isRunning={isRunning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingTop: spacing.sm },
});
