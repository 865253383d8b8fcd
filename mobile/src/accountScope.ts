import type { AxiosInstance } from 'axios';

import type { AccountCache } from './db/accountCache';
import type { Credentials } from './db/credentials';
import type { Database } from './db/database';
import type { PersistedStore } from './db/persistedStore';
import type { Preferences } from './db/preferences';
import type { Purchase } from './domain/subscription';
import type { WritableObservable } from './services/observable';
import type { Services } from './services/types';

/** The resources of one signed-in account. Every action and background job receives it. */
export interface AccountScope {
  accountId: string;
  services: Services;
  database: Database;
  /** Authenticated as this account. Rejects with `ApiError`. */
  api: AxiosInstance;
  accountCache: PersistedStore<AccountCache>;
  credentials: PersistedStore<Credentials | null>;
  preferences: PersistedStore<Preferences>;
  purchase: PersistedStore<Purchase | null>;
  /** A counter whose every change starts a push and a pull. */
  syncRequests: WritableObservable<number>;
  /** Aborts at sign-out. */
  signal: AbortSignal;
}
