import type { AccountScope } from '../accountScope';
import type { Preferences } from '../db/preferences';
import type { AccountPatch } from '../domain/account';

/** Applies `patch` at once. A background job sends it to the server. */
export function updateAccountSettings(scope: AccountScope, patch: AccountPatch): Promise<void> {
  return scope.accountCache.update((cache) => ({
    ...cache,
    pendingPatch: { ...cache.pendingPatch, ...patch },
  }));
}

export function updatePreferences(scope: AccountScope, patch: Partial<Preferences>): Promise<void> {
  return scope.preferences.update((preferences) => ({ ...preferences, ...patch }));
}
