import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUndoEvent, type CurrentTask } from '../../domain/currentTask';
import type { SessionEvent, SessionState } from '../../domain/session';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { translate } from '../../locales';
import { motion, spacing, useIsLargeText } from '../../theme';
import { Button } from '../ui';

type SessionControlsProps = {
  task: CurrentTask;
  state: SessionState;
  isExpanding: boolean;
  onEvent: (event: SessionEvent) => Promise<void>;
  onExpand: () => void;
};

export function SessionControls({
  task,
  state,
  isExpanding,
  onEvent,
  onExpand,
}: SessionControlsProps): ReactElement {
  const { type, stepIndex, substepIndex, isLast } = task;
  const isLargeText = useIsLargeText();
  const minorSize = isLargeText ? 'small' : 'regular';
  const isPaused = state === 'paused';
  const undoEvent = getUndoEvent(task);
  // The second tap of a double tap lands on the next task, so the controls ignore it.
  const taskKey = [state, type, stepIndex, substepIndex].join();
  const isReady = useHasElapsed(taskKey, motion.doubleTapIntervalMs);

  return (
    <View testID="session-controls" pointerEvents={isReady ? 'auto' : 'none'} style={styles.column}>
      <Button
        size="large"
        label={translate(isPaused ? 'session.resume' : isLast ? 'session.finish' : 'session.done')}
        onPress={() =>
          onEvent(isPaused ? { type: 'resume' } : { type: 'done', stepIndex, substepIndex })
        }
      />
      <View style={[styles.row, !isLargeText && styles.inset]}>
        <Button
          variant="text"
          size={minorSize}
          label={translate('session.undo')}
          isDisabled={undoEvent === null}
          onPress={() => undoEvent && onEvent(undoEvent)}
        />
        <Button
          variant="text"
          size={minorSize}
          label={translate(type === 'step' ? 'session.expand' : 'session.collapse')}
          isDisabled={isPaused || isExpanding}
          onPress={type === 'step' ? onExpand : () => onEvent({ type: 'collapse', stepIndex })}
          style={styles.expand}
        />
        <Button
          variant="text"
          size={minorSize}
          label={translate('session.skip')}
          isDisabled={isPaused}
          onPress={() => onEvent({ type: 'skip', stepIndex, substepIndex })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With the footer's own gap, Done has `spacing.md` of clear space above and below.
  column: { gap: spacing.md, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inset: { paddingHorizontal: spacing.sm },
  expand: { flexShrink: 1 },
});
