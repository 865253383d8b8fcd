import type { AxiosInstance } from 'axios';

import type { Account, ConfirmSubscriptionRequest } from './generated';

export async function confirmSubscription(
  client: AxiosInstance,
  body: ConfirmSubscriptionRequest,
): Promise<Account> {
  return (await client.post<Account>('/subscription/confirm', body)).data;
}
