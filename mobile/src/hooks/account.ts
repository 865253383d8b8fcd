import { updateAccountSettings, updatePreferences } from '../actions/settings';
import { deleteAccount } from '../api/account';
import { useAccountScope } from '../context/AccountProvider';
import { useAuthController } from '../context/AuthProvider';
import { useObservable } from '../context/useObservable';
import { getCachedAccount } from '../db/accountCache';
import type { Preferences } from '../db/preferences';
import { getQuota, type Account, type AccountPatch, type Quota } from '../domain/account';
import { useIsPro } from './subscription';
import { useAction } from './useAction';
import { useToday } from './useToday';

export function useAccount(): Account {
  return getCachedAccount(useObservable(useAccountScope().accountCache));
}

export function useQuota(): Quota {
  return getQuota(useAccount(), useToday(), useIsPro());
}

/** True after the server has refused this device's token. Local features keep working. */
export function useIsSignInRequired(): boolean {
  return useObservable(useAccountScope().credentials) === null;
}

export function usePreferences(): Preferences {
  return useObservable(useAccountScope().preferences);
}

export function useUpdatePreferences(): (patch: Partial<Preferences>) => Promise<void> {
  return useAction(updatePreferences);
}

export function useUpdateAccountSettings(): (patch: AccountPatch) => Promise<void> {
  return useAction(updateAccountSettings);
}

/** Erases the device's data only after the server has confirmed the deletion. */
export function useDeleteAccount(): () => Promise<void> {
  const { api, accountId } = useAccountScope();
  const { eraseAccount } = useAuthController();

  return async () => {
    await deleteAccount(api);
    await eraseAccount(accountId);
  };
}
