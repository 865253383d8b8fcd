import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CompanionMessage } from '../../components/companion';
import type { Session } from '../../db/sessions';
import { getCurrentTask } from '../../domain/currentTask';
import { selectEncouragement } from '../../domain/encouragement';
import { getTextLength } from '../../domain/text';
import { translate } from '../../locales';
import { getTaskText } from '../../locales/composeNarration';

type SessionCompanionProps = { session: Session; isExpanding: boolean };

/** Below this height, a task of this length leaves no space for the encouragement. */
const SHORT_WINDOW_HEIGHT = 700;
const LONG_TASK_LENGTH = 140;

export function SessionCompanion({
  session,
  isExpanding,
}: SessionCompanionProps): ReactElement | null {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (session.state === 'paused') {
    return <CompanionMessage pose="idle" message={translate('session.pausedMessage')} />;
  }
  if (isExpanding) {
    return <CompanionMessage pose="thinking" message={translate('session.loadingSubsteps')} />;
  }
  const isLongTask = getTextLength(getTaskText(getCurrentTask(session))) > LONG_TASK_LENGTH;
  if (isShortWindow && isLongTask) return null;
  const message = translate(`encouragement.${selectEncouragement(session)}`);
  return <CompanionMessage pose="sweeping" message={message} />;
}
