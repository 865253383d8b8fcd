import { deleteAccount } from '../api/account';
import { useAccountScope } from '../context/AccountProvider';
import { useAuthController } from '../context/AuthProvider';

/** Erases the device's data only after the server has confirmed the deletion. */
export function useDeleteAccount(): () => Promise<void> {
  const { api, accountId } = useAccountScope();
  const { eraseAccount } = useAuthController();

  return async () => {
    await deleteAccount(api);
    await eraseAccount(accountId);
  };
}
