import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Interruption } from '../../components/session/InterruptionSheet';
import { useAndroidBack } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Session } from '../../db/sessions';
import type { SessionEvent } from '../../domain/session';
import { useApplySessionEvent, useExpandStep } from '../../hooks/sessions';

/** Each action shows its own failure, and leaves the session as it was. */
interface SessionActions {
  interruption: Interruption | null;
  setInterruption: (interruption: Interruption | null) => void;
  isExpanding: boolean;
  applyEvent: (event: SessionEvent) => Promise<void>;
  applyAndLeave: (event: SessionEvent) => Promise<void>;
  pauseSession: () => Promise<void>;
  expandCurrentStep: () => Promise<void>;
}

export function useSessionActions(session: Session, onLeave: () => void): SessionActions {
  const applySessionEvent = useApplySessionEvent();
  const expandStep = useExpandStep();
  const runWithErrorToast = useErrorToast();
  const [interruption, setInterruption] = useState<Interruption | null>(null);
  const [expandingStepIndex, setExpandingStepIndex] = useState<number | null>(null);
  const isFocused = useIsFocused();
  const stepIndex = session.outcomes.length;
  const isOpen = session.endedAt === null;

  // Android's back button asks, as the close button does.
  useAndroidBack(() => setInterruption('quit'), isOpen && isFocused);

  function applyEvent(event: SessionEvent, onSuccess?: () => void): Promise<void> {
    return runWithErrorToast(async () => {
      await applySessionEvent(session.id, event);
      onSuccess?.();
    });
  }

  async function expandCurrentStep(): Promise<void> {
    setExpandingStepIndex(stepIndex);
    await runWithErrorToast(() => expandStep(session));
    setExpandingStepIndex((index) => (index === stepIndex ? null : index));
  }

  return {
    interruption: isOpen ? interruption : null,
    setInterruption,
    isExpanding: expandingStepIndex === stepIndex,
    applyEvent,
    applyAndLeave: (event) => applyEvent(event, onLeave),
    pauseSession: () => applyEvent({ type: 'pause' }, () => setInterruption('pause')),
    expandCurrentStep,
  };
}
