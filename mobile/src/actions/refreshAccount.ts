import type { AccountScope } from '../accountScope';
import { fetchAccount } from '../api/account';
import { saveServerAccount } from '../db/accountCache';

/** Replaces the cached account with the server's. */
export async function refreshAccount(scope: AccountScope): Promise<void> {
  const { proExpiresAt } = scope.accountCache.get().serverAccount;
  const serverAccount = await fetchAccount(scope.api);
  // The reply may predate a purchase that was confirmed during the request.
  if (scope.accountCache.get().serverAccount.proExpiresAt !== proExpiresAt) {
    return refreshAccount(scope);
  }
  await saveServerAccount(scope.accountCache, serverAccount);
}
