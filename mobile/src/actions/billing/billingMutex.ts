import { Mutex } from 'async-mutex';

import type { AccountScope } from '../../accountScope';

const mutexes = new WeakMap<AccountScope, Mutex>();

/** Closing the store's sheet starts the foreground job while its purchase is still being saved. */
export function getBillingMutex(scope: AccountScope): Mutex {
  const mutex = mutexes.get(scope) ?? new Mutex();
  mutexes.set(scope, mutex);
  return mutex;
}
