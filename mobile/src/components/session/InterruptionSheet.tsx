import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionEvent } from '../../domain/session';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { CompanionMessage } from '../companion';
import { Button, Sheet } from '../ui';

export type Interruption = 'pause' | 'quit';

type InterruptionSheetProps = {
  /** Null closes the sheet. */
  interruption: Interruption | null;
  completedStepCount: number;
  onClose: () => void;
  onEvent: (event: SessionEvent) => Promise<void>;
  /** Applies `event` and leaves the screen. */
  onLeave: (event: SessionEvent) => Promise<void>;
};

function getQuitMessage(completedStepCount: number): string {
  return completedStepCount === 0
    ? translate('session.quitMessage')
    : translate('session.quitWithProgressMessage', { count: completedStepCount });
}

export function InterruptionSheet({
  interruption,
  completedStepCount,
  onClose,
  onEvent,
  onLeave,
}: InterruptionSheetProps): ReactElement {
  const isQuitting = interruption === 'quit';

  async function applyAndClose(event: SessionEvent): Promise<void> {
    await onEvent(event);
    onClose();
  }

  return (
    <Sheet
      isOpen={interruption !== null}
      onClose={onClose}
      title={translate(isQuitting ? 'session.quitTitle' : 'session.pausedTitle')}
      footer={
        <>
          <Button
            label={translate('session.keepGoing')}
            onPress={() => applyAndClose({ type: 'resume' })}
          />
          {completedStepCount > 0 && (
            <Button
              variant="secondary"
              label={translate('session.skipRemaining')}
              onPress={() => applyAndClose({ type: 'skipRemaining' })}
            />
          )}
          <View style={styles.row}>
            <Button
              variant="text"
              label={translate('session.finishLater')}
              onPress={() => onLeave({ type: 'pause' })}
              style={styles.action}
            />
            {isQuitting && (
              <Button
                variant="text"
                label={translate('session.quit')}
                onPress={() => onLeave({ type: 'quit' })}
                style={styles.action}
              />
            )}
          </View>
        </>
      }
    >
      <CompanionMessage
        pose={isQuitting ? 'idle' : 'resting'}
        message={
          isQuitting ? getQuitMessage(completedStepCount) : translate('session.pausedMessage')
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  action: { flex: 1 },
});
