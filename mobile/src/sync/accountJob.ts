import type { AccountScope } from '../accountScope';
import { refreshAccount } from '../actions/refreshAccount';
import { patchAccount } from '../api/account';
import { getApiErrorCode } from '../api/apiError';
import { saveServerAccount } from '../db/accountCache';
import type { BackgroundJob } from './scheduler';

async function pushPendingSettings(scope: AccountScope): Promise<void> {
  const { pendingPatch } = scope.accountCache.get();
  if (Object.keys(pendingPatch).length === 0) return;
  const serverAccount = await patchAccount(scope.api, pendingPatch);
  await scope.accountCache.update((cache) => ({
    serverAccount,
    // A setting changed during the request stays pending.
    pendingPatch: cache.pendingPatch === pendingPatch ? {} : cache.pendingPatch,
  }));
}

async function pushTimeZone(scope: AccountScope): Promise<void> {
  const timezone = scope.services.clock.getTimeZone();
  if (timezone === scope.accountCache.get().serverAccount.timezone) return;
  try {
    const serverAccount = await patchAccount(scope.api, { timezone });
    await saveServerAccount(scope.accountCache, serverAccount);
  } catch (error) {
    // The device can know a zone that the server's time zone database lacks.
    if (getApiErrorCode(error) !== 'validation_error') throw error;
  }
}

export const accountJob: BackgroundJob = {
  requiresServer: true,
  async run(scope) {
    await pushPendingSettings(scope);
    await refreshAccount(scope);
    await pushTimeZone(scope);
  },
  subscribe: ({ accountCache }, trigger) =>
    accountCache.subscribe(() => {
      if (Object.keys(accountCache.get().pendingPatch).length > 0) trigger();
    }),
};
