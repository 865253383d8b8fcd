import type { ReactElement } from 'react';

import { CompanionMessage } from '../../components/companion';
import type { Session } from '../../db/sessions';
import { getCurrentTask } from '../../domain/currentTask';
import { selectEncouragement } from '../../domain/encouragement';
import { getTextLength } from '../../domain/text';
import { usePreferences } from '../../hooks/account';
import { useIsPro } from '../../hooks/subscription';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translate } from '../../locales';
import { getTaskText } from '../../locales/composeNarration';
import { useIsShortWindow } from '../../theme';
import { SubstepConsentOffer } from './SubstepConsentOffer';

type SessionCompanionProps = {
  session: Session;
  isExpanding: boolean;
  onExpand: () => Promise<void>;
};

/** In a short window, a task of this length leaves no space for the encouragement. */
const LONG_TASK_LENGTH = 140;

export function SessionCompanion({
  session,
  isExpanding,
  onExpand,
}: SessionCompanionProps): ReactElement | null {
  const isShortWindow = useIsShortWindow();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const { hasAiConsent } = usePreferences();
  const task = getCurrentTask(session);

  if (session.state === 'paused') {
    return <CompanionMessage pose="resting" message={translate('session.pausedMessage')} />;
  }
  if (isExpanding) {
    return <CompanionMessage pose="thinking" message={translate('session.loadingSubsteps')} />;
  }
  if (task.type === 'oneMinute' && isPro && isOnline && !hasAiConsent) {
    return <SubstepConsentOffer onConsent={onExpand} />;
  }
  const parentText = task.type === 'step' ? '' : task.step.text;
  const isLongTask = getTextLength(getTaskText(task) + parentText) > LONG_TASK_LENGTH;
  if (isShortWindow && isLongTask) return null;
  const message = translate(`encouragement.${selectEncouragement(session)}`);
  return <CompanionMessage pose="sweeping" message={message} />;
}
