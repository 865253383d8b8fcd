import { useEffect, type ReactElement } from 'react';

import { SessionEnding } from '../../components/session/SessionEnding';
import { SessionLoader } from '../../components/session/SessionLoader';
import type { Session } from '../../db/sessions';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { StackScreenProps } from '../../navigation/routes';
import { GuidedSession } from './GuidedSession';

/** Shows the house's last change, and absorbs the second tap of a double tap on Finish. */
const ENDING_DELAY_MS = 800;

export function SessionScreen({ route, navigation }: StackScreenProps<'Session'>): ReactElement {
  const showHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <SessionLoader sessionId={route.params.sessionId} onLeave={showHome}>
      {(session) => (
        <LoadedSession session={session} navigation={navigation} onShowHome={showHome} />
      )}
    </SessionLoader>
  );
}

type LoadedSessionProps = Pick<StackScreenProps<'Session'>, 'navigation'> & {
  session: Session;
  onShowHome: () => void;
};

function LoadedSession({ session, navigation, onShowHome }: LoadedSessionProps): ReactElement {
  const { id: sessionId, state, outcomes, steps } = session;
  const hasDelayElapsed = useHasElapsed(state, ENDING_DELAY_MS);
  const shouldCelebrate = state === 'completed' && hasDelayElapsed;

  useEffect(() => {
    if (shouldCelebrate) navigation.replace('AfterPhoto', { sessionId });
  }, [shouldCelebrate, navigation, sessionId]);

  if (state === 'abandoned' && hasDelayElapsed) {
    const reason = outcomes.length === steps.length ? 'skipped' : 'expired';
    return <SessionEnding reason={reason} onLeave={onShowHome} />;
  }
  return <GuidedSession session={session} onLeave={() => navigation.popToTop()} />;
}
