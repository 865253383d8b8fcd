import { Mutex } from 'async-mutex';

import { memoizeByScope } from '../memoizeByScope';

/** Closing the store's sheet starts the foreground job while its purchase is still being saved. */
export const getBillingMutex = memoizeByScope(() => new Mutex());
