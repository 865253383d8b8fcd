import type { AccountScope } from '../../accountScope';
import { findOpenSession, saveSession } from '../../db/sessions';
import type { AudioMode } from '../../domain/account';

/** Has no effect on a session that has ended. */
export function setSessionAudioMode(
  scope: AccountScope,
  sessionId: string,
  audioMode: AudioMode,
): Promise<void> {
  return scope.database.write(async (executor) => {
    const session = await findOpenSession(executor);
    if (session?.id !== sessionId) return;
    await saveSession(executor, { ...session, audioMode }, scope.services.clock.now());
  });
}
