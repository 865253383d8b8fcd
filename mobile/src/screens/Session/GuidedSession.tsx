import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeforePhotoOffer } from '../../components/photos/BeforePhotoOffer';
import { InterruptionSheet } from '../../components/session/InterruptionSheet';
import { KeepAwake } from '../../components/session/KeepAwake';
import { SessionControls } from '../../components/session/SessionControls';
import { SessionHouse } from '../../components/session/SessionHouse';
import { SessionProgressBar } from '../../components/session/SessionProgressBar';
import { TaskView } from '../../components/session/TaskView';
import { getAudioModeOptions } from '../../components/sound/audioModeOptions';
import { SceneStage } from '../../components/sound/SceneStage';
import { IconButton, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { getCurrentTask } from '../../domain/currentTask';
import { countMilestones, getSessionHouseState } from '../../domain/houseState';
import { countCompletedSteps } from '../../domain/session';
import { translate } from '../../locales';
import { spacing, useIsLargeText } from '../../theme';
import { SessionCompanion } from './SessionCompanion';
import { useSessionActions } from './useSessionActions';
import { useSessionSound } from './useSessionSound';

type GuidedSessionProps = { session: Session; onLeave: () => void };

export function GuidedSession({ session, onLeave }: GuidedSessionProps): ReactElement {
  const actions = useSessionActions(session, onLeave);
  const isLargeText = useIsLargeText();
  const sound = useSessionSound(session);
  const { state, outcomes, initialHouseState } = session;
  const task = getCurrentTask(session);
  const isActive = state === 'active';
  const stepCount = session.steps.length;
  const completedStepCount = countCompletedSteps(session);
  const position = translate('session.position', { stepNumber: task.stepIndex + 1, stepCount });
  // Deferred, so that the next step paints before the house and its sparkles render.
  const houseState = useDeferredValue(
    state === 'completed'
      ? 1
      : getSessionHouseState(initialHouseState, completedStepCount, stepCount),
  );
  const milestoneCount = useDeferredValue(countMilestones(completedStepCount, stepCount));

  // With large text this scrolls with the body, which leaves the step more height.
  const soundControl = (
    <SegmentedControl
      label={translate('sound.modeLabel')}
      options={getAudioModeOptions()}
      value={sound.mode}
      onChange={sound.selectMode}
    />
  );

  return (
    <Screen
      hasGradient
      header={
        <>
          <ScreenHeader
            title={position}
            onClose={() => actions.setInterruption('quit')}
            closeLabel={translate('session.stop')}
            trailing={
              <IconButton
                icon="pause"
                label={translate('session.pause')}
                isDisabled={state === 'paused'}
                onPress={actions.pauseSession}
              />
            }
          />
          <SessionProgressBar outcomes={outcomes} stepCount={stepCount} />
        </>
      }
      footer={
        <>
          {!isLargeText && soundControl}
          <SessionControls
            task={task}
            state={state}
            isExpanding={actions.isExpanding}
            onEvent={actions.applyEvent}
            onExpand={() => void actions.expandCurrentStep()}
          />
        </>
      }
      contentStyle={styles.content}
    >
      {isActive && <KeepAwake />}
      <View style={styles.stage}>
        <SceneStage mode={sound.mode} isActive={sound.isActive} playback={sound.playback}>
          <SessionHouse
            roomId={session.roomId}
            state={houseState}
            milestoneCount={milestoneCount}
          />
        </SceneStage>
        <TaskView task={task} position={position} isRunning={isActive} />
        {outcomes.length === 0 && task.type === 'step' && (
          <BeforePhotoOffer sessionId={session.id} />
        )}
      </View>
      <SessionCompanion
        session={session}
        isExpanding={actions.isExpanding}
        onExpand={actions.expandCurrentStep}
      />
      {isLargeText && <View style={styles.soundControl}>{soundControl}</View>}
      <InterruptionSheet
        interruption={actions.interruption}
        completedStepCount={completedStepCount}
        onClose={() => actions.setInterruption(null)}
        onEvent={actions.applyEvent}
        onLeave={actions.applyAndLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  soundControl: { paddingTop: spacing.sm },
  stage: { flexGrow: 1 },
});
