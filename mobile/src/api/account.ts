import type { AxiosInstance } from 'axios';

import type { Account, PatchedAccountRequest } from './generated';

export async function fetchAccount(client: AxiosInstance): Promise<Account> {
  return (await client.get<Account>('/account')).data;
}

export async function patchAccount(
  client: AxiosInstance,
  patch: PatchedAccountRequest,
): Promise<Account> {
  return (await client.patch<Account>('/account', patch)).data;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
