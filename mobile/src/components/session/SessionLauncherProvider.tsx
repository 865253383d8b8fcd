import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import type { SessionSource, StartOptions } from '../../actions/startSession';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { Session } from '../../db/sessions';
import { useApplySessionEvent, useStartSession } from '../../hooks/sessions';
import { translate } from '../../locales';
import { useShowSession } from '../../navigation/useShowSession';
import { Button, Sheet, Text } from '../ui';
import { useErrorToast } from '../useErrorToast';

/** Both functions open the session screen, and show their own failures. */
interface SessionLauncher {
  /** Asks first if another session is open. */
  launchSession: (source: SessionSource) => Promise<void>;
  resumeSession: (sessionId: string) => Promise<void>;
}

interface Conflict {
  source: SessionSource;
  openSession: Session;
}

const SessionLauncherContext = createContext<SessionLauncher | null>(null);

type SessionLauncherProviderProps = { children: ReactNode };

export function SessionLauncherProvider({ children }: SessionLauncherProviderProps): ReactElement {
  const startSession = useStartSession();
  const applySessionEvent = useApplySessionEvent();
  const showSession = useShowSession();
  const runWithErrorToast = useErrorToast();
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function launchSession(source: SessionSource, options?: StartOptions): Promise<void> {
    return runWithErrorToast(async () => {
      const result = await startSession(source, options);
      setIsSheetOpen(result.status === 'conflict');
      if (result.status === 'conflict') setConflict({ source, openSession: result.openSession });
      else showSession(result.sessionId);
    });
  }

  function resumeSession(sessionId: string): Promise<void> {
    return runWithErrorToast(async () => {
      await applySessionEvent(sessionId, { type: 'resume' });
      setIsSheetOpen(false);
      showSession(sessionId);
    });
  }

  return (
    <SessionLauncherContext value={{ launchSession, resumeSession }}>
      {children}
      {conflict && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={translate('sessionStart.conflictTitle')}
          footer={
            <>
              <Button
                label={translate('sessionStart.resume')}
                onPress={() => resumeSession(conflict.openSession.id)}
              />
              <Button
                variant="secondary"
                label={translate('sessionStart.replace')}
                onPress={() => launchSession(conflict.source, { quitOpenSession: true })}
              />
            </>
          }
        >
          <Text tone="secondary">
            {translate('sessionStart.conflictMessage', {
              title: conflict.openSession.planTitle,
              stepNumber: conflict.openSession.outcomes.length + 1,
              stepCount: conflict.openSession.steps.length,
            })}
          </Text>
        </Sheet>
      )}
    </SessionLauncherContext>
  );
}

export function useSessionLauncher(): SessionLauncher {
  return useRequiredContext(SessionLauncherContext, 'SessionLauncherProvider');
}
