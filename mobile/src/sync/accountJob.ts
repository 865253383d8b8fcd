import type { AccountScope } from '../accountScope';
import { fetchAccount, patchAccount } from '../api/account';
import { getApiErrorCode } from '../api/apiError';
import type { BackgroundJob } from './scheduler';

/** Replaces the cached account with the server's. Pending settings still override it. */
export async function refreshAccount(scope: AccountScope): Promise<void> {
  const { proExpiresAt } = scope.accountCache.get().serverAccount;
  const serverAccount = await fetchAccount(scope.api);
  // The reply may predate a purchase that was confirmed during the request.
  if (scope.accountCache.get().serverAccount.proExpiresAt !== proExpiresAt) {
    return refreshAccount(scope);
  }
  await scope.accountCache.update((cache) => ({ ...cache, serverAccount }));
}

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
    await scope.accountCache.update((cache) => ({ ...cache, serverAccount }));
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
