import { Mutex } from 'async-mutex';

import type { AccountScope } from '../accountScope';
import { eraseAccountData, openAccount, type AccountHandle } from '../actions/accountLifecycle';
import { findInterruptedSessionId } from '../actions/sessionEvents';
import { revokeRefreshToken } from '../api/auth';
import { createApiClient } from '../api/client';
import type { SignInResult } from '../api/generated';
import { saveServerAccount } from '../db/accountCache';
import { loadSignedInAccount } from '../db/credentials';
import { beginRestore } from '../db/syncState';
import type { Account } from '../domain/account';
import { createObservable, type Observable } from '../services/observable';
import type { Services } from '../services/types';
import { scheduleJob } from '../sync/scheduler';
import { BACKGROUND_JOBS } from './backgroundJobs';

export type AuthState =
  | { status: 'loading' | 'failed' | 'signedOut' }
  /** `interruptedSessionId` is the session that was active when the app last stopped. */
  | { status: 'signedIn'; scope: AccountScope; interruptedSessionId: string | null };

export interface AuthController {
  state: Observable<AuthState>;
  /** Opens the account that was signed in at the last launch, without any request. */
  restore: () => Promise<void>;
  signIn: (result: SignInResult) => Promise<void>;
  /** Keeps the account's data on the device for its next sign-in. */
  signOut: () => Promise<void>;
  /** Signs out of an account that the server has deleted, and erases its data. */
  eraseAccount: (accountId: string) => Promise<void>;
  dispose: () => Promise<void>;
}

export function createAuthController(services: Services): AuthController {
  const state = createObservable<AuthState>({ status: 'loading' });
  const mutex = new Mutex();
  let handle: AccountHandle | null = null;

  async function storeSignedInAccount(account: Account | null): Promise<void> {
    const store = await loadSignedInAccount(services.settingsStorage);
    await store.update(() => account);
  }

  async function openScope(account: Account): Promise<AccountScope> {
    handle ??= await openAccount(services, account, () => {
      eraseAccount(account.id).catch(console.error);
    });
    return handle.scope;
  }

  async function closeScope(): Promise<void> {
    const closingHandle = handle;
    handle = null;
    await closingHandle?.close();
  }

  /** `dispose` only closes the scope, because reminders must outlive the running app. */
  async function closeScopeAndCancelReminders(): Promise<void> {
    await closeScope();
    await services.reminders.replaceSchedule([]).catch(console.error);
  }

  async function enterAccount(scope: AccountScope): Promise<void> {
    const interruptedSessionId = await findInterruptedSessionId(scope);
    state.set({ status: 'signedIn', scope, interruptedSessionId });
    BACKGROUND_JOBS.forEach((job) => scheduleJob(scope, job));
  }

  async function leaveAccount(scope: AccountScope): Promise<void> {
    await storeSignedInAccount(null);
    state.set({ status: 'signedOut' });
    await closeScopeAndCancelReminders();
    const credentials = scope.credentials.get();
    await scope.credentials.erase();
    if (credentials !== null) {
      // Offline, the token is gone from the device and its server row expires unused.
      revokeRefreshToken(createApiClient(services), credentials.refreshToken).catch(() => {});
    }
  }

  function restore(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const account = (await loadSignedInAccount(services.settingsStorage)).get();
        if (account === null) state.set({ status: 'signedOut' });
        else await enterAccount(await openScope(account));
      } catch (error) {
        console.error(error);
        state.set({ status: 'failed' });
      }
    });
  }

  function signIn({ account, accessToken, refreshToken, hasBackup }: SignInResult): Promise<void> {
    return mutex.runExclusive(async () => {
      if (handle !== null && handle.scope.accountId !== account.id) {
        await leaveAccount(handle.scope);
      }
      const scope = await openScope(account);
      await scope.credentials.update(() => ({ accessToken, refreshToken }));
      await saveServerAccount(scope.accountCache, account);
      if (hasBackup) await scope.database.write(beginRestore);
      await storeSignedInAccount(account);
      if (state.get().status !== 'signedIn') await enterAccount(scope);
    });
  }

  function signOut(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (handle !== null) await leaveAccount(handle.scope);
    });
  }

  function eraseAccount(accountId: string): Promise<void> {
    return mutex.runExclusive(async () => {
      if (handle?.scope.accountId !== accountId) return;
      const { scope } = handle;
      state.set({ status: 'signedOut' });
      await closeScopeAndCancelReminders();
      // The sign-in is removed last: after an interruption, the next launch repeats the erasure.
      await eraseAccountData(scope);
      await storeSignedInAccount(null);
      await scope.credentials.erase();
    });
  }

  return {
    state,
    restore,
    signIn,
    signOut,
    eraseAccount,
    dispose: () => mutex.runExclusive(closeScope),
  };
}
