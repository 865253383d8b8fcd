import type { ReactElement } from 'react';

import type { Session } from '../../db/sessions';
import { useSession } from '../../hooks/sessions';
import { QueryFallback } from '../QueryFallback';
import { Screen, ScreenHeader } from '../ui';
import { SessionEnding } from './SessionEnding';

type SessionLoaderProps = {
  sessionId: string;
  onLeave: () => void;
  children: (session: Session) => ReactElement;
};

/** Renders `children` with the session, or its loading, error or deleted screen. */
export function SessionLoader({ sessionId, onLeave, children }: SessionLoaderProps): ReactElement {
  const query = useSession(sessionId);
  const { data: session, isError } = query;

  if (session) return children(session);
  if (session === null) return <SessionEnding reason="deleted" onLeave={onLeave} />;
  return (
    <Screen hasGradient header={isError && <ScreenHeader onClose={onLeave} />}>
      <QueryFallback queries={[query]} />
    </Screen>
  );
}
