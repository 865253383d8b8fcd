import * as v from 'valibot';

import { accountSchema, type Account } from '../domain/account';
import type { KeyValueStorage } from '../services/storage';
import { loadPersistedStore, type PersistedStore } from './persistedStore';

const credentialsSchema = v.object({ accessToken: v.string(), refreshToken: v.string() });

export type Credentials = v.InferOutput<typeof credentialsSchema>;

/** The value is null after the server refuses the refresh token. */
export function loadCredentials(
  secureStorage: KeyValueStorage,
  accountId: string,
): Promise<PersistedStore<Credentials | null>> {
  const key = `credentials.${accountId}`;
  return loadPersistedStore(secureStorage, key, v.nullable(credentialsSchema), null);
}

/** The value is the account as it was at sign-in, or null while signed out. */
export function loadSignedInAccount(
  settingsStorage: KeyValueStorage,
): Promise<PersistedStore<Account | null>> {
  return loadPersistedStore(settingsStorage, 'signedInAccount', v.nullable(accountSchema), null);
}
