import * as v from 'valibot';

import type { AccountScope } from '../accountScope';
import { requestSync } from '../actions/backup';
import { refreshAccount } from '../actions/refreshAccount';
import { ApiError } from '../api/apiError';
import { combineSubscriptions } from '../services/observable';
import type { BackgroundJob } from './scheduler';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
/** The delay is random, so that a server restart does not reconnect every device at once. */
const MAX_RECONNECT_DELAY_MS = 3_000;

const messageSchema = v.pipe(v.string(), v.parseJson(), v.object({ type: v.string() }));

type ConnectionEnd = 'stopped' | 'unauthenticated' | 'dropped' | 'failed';

function handleMessage(scope: AccountScope, text: string): void {
  const message = v.safeParse(messageSchema, text);
  if (!message.success) return;
  if (message.output.type === 'revision') requestSync(scope);
  if (message.output.type === 'accountChanged') {
    // The next connection announces the change again.
    refreshAccount(scope).catch(() => undefined);
  }
}

function listenUntilClosed(scope: AccountScope, accessToken: string): Promise<ConnectionEnd> {
  const { apiUrl, openSocket, lifecycle, network } = scope.services;
  return new Promise((resolve) => {
    let hasReceivedMessage = false;
    const socket = openSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/updates`, {
      onOpen: () => socket.send(accessToken),
      onMessage(text) {
        hasReceivedMessage = true;
        handleMessage(scope, text);
      },
      onClose(code) {
        if (code === UNAUTHENTICATED_CLOSE_CODE) finish('unauthenticated');
        else finish(hasReceivedMessage ? 'dropped' : 'failed');
      },
    });
    const unsubscribe = combineSubscriptions(
      [lifecycle.isForeground, network.isOnline].map((condition) =>
        condition.subscribe(() => condition.get() || stop()),
      ),
    );
    scope.signal.addEventListener('abort', stop);

    function stop(): void {
      finish('stopped');
      socket.close();
    }

    function finish(end: ConnectionEnd): void {
      unsubscribe();
      scope.signal.removeEventListener('abort', stop);
      resolve(end);
    }
  });
}

/** Each run is one connection, so the scheduler supplies reconnection and backoff. */
export const liveUpdateJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    const credentials = scope.credentials.get();
    if (credentials === null || !scope.services.lifecycle.isForeground.get()) return;

    const end = await listenUntilClosed(scope, credentials.accessToken);
    if (end === 'dropped') return Math.random() * MAX_RECONNECT_DELAY_MS;
    // A request renews an expired token, or detects a revoked device or a deleted account.
    if (end === 'unauthenticated') await refreshAccount(scope);
    if (end === 'stopped' || scope.credentials.get() !== credentials) return;
    throw new ApiError('network_error', `The update socket ended as "${end}"`);
  },
};
