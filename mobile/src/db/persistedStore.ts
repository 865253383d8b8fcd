import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { createObservable, type Observable } from '../services/observable';
import type { KeyValueStorage } from '../services/storage';

export interface PersistedStore<Value> extends Observable<Value> {
  /** Stores the result of `getNextValue`, then publishes it. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
  /** Removes the stored value, and ignores later updates. */
  erase: () => Promise<void>;
}

/** Starts from `defaultValue` when `key` is missing or its value does not match `schema`. */
export async function loadPersistedStore<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: Value,
): Promise<PersistedStore<Value>> {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await storage.getItem(key));
  const { get, set, subscribe } = createObservable(stored.success ? stored.output : defaultValue);
  const mutex = new Mutex();
  let isErased = false;

  return {
    get,
    subscribe,
    update: (getNextValue) =>
      mutex.runExclusive(async () => {
        const value = getNextValue(get());
        if (isErased || value === get()) return;
        await storage.setItem(key, JSON.stringify(value));
        set(value);
      }),
    erase: () =>
      mutex.runExclusive(async () => {
        isErased = true;
        await storage.removeItem(key);
      }),
  };
}
