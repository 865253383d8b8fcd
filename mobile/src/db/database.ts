import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue } from 'expo-sqlite';

import { createObservable, type Unsubscribe } from '../services/observable';
import type { SqliteConnection } from '../services/sqlite';
import { applyMigrations, MIGRATIONS } from './migrate';
import { runInTransaction } from './transaction';

const THROTTLE_INTERVAL_MS = 500;

export type Executor = SqliteRemoteDatabase;

type Operation<Result> = (executor: Executor) => Promise<Result>;

/** Operations run one at a time, so calling `read` or `write` inside one deadlocks. */
export interface Database {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction. `isMinor` marks a result that only screens need. */
  write: <Result>(
    operation: Operation<Result>,
    isMinor?: (result: Result) => boolean,
  ) => Promise<Result>;
  /** A minor write. A series of these calls listeners at most every 500 ms. */
  writeThrottled: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Calls `listener` after each minor write, and after any other that changed a row. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** Ignores minor writes, so that no background job competes with a session or a restore. */
  subscribeToMajorWrites: (listener: () => void) => Unsubscribe;
  close: () => Promise<void>;
}

/** Migrates `connection` and takes ownership of it. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    // Below FULL, a flat battery could undo a step that the screen has shown as saved.
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    // With the default 2 MB cache and temporary files, a bulk write spills to storage.
    await connection.execute('PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const totalChanges = createObservable(await getTotalChanges(connection));
  const notificationCount = createObservable(0);
  const executor = drizzle(async (sql, params: SQLiteBindValue[], method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelThrottleTimer(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
  }

  function notifyListeners(): void {
    cancelThrottleTimer();
    notificationCount.set(notificationCount.get() + 1);
  }

  async function publishMajorWrite(): Promise<void> {
    const changeCount = await getTotalChanges(connection);
    if (changeCount !== totalChanges.get()) notifyListeners();
    totalChanges.set(changeCount);
  }

  return {
    read: (operation) => mutex.runExclusive(() => operation(executor)),
    write: (operation, isMinor) =>
      mutex.runExclusive(async () => {
        const result = await runInTransaction(connection, () => operation(executor));
        // Asking SQLite whether a row has changed would add three round trips to each Done tap.
        if (isMinor?.(result)) notifyListeners();
        else await publishMajorWrite();
        return result;
      }),
    writeThrottled: (operation) =>
      mutex.runExclusive(async () => {
        const result = await runInTransaction(connection, () => operation(executor));
        throttleTimer ??= setTimeout(notifyListeners, THROTTLE_INTERVAL_MS);
        return result;
      }),
    subscribe: notificationCount.subscribe,
    subscribeToMajorWrites: totalChanges.subscribe,
    close: () =>
      mutex.runExclusive(() => {
        cancelThrottleTimer();
        return connection.close();
      }),
  };
}

async function getTotalChanges(connection: SqliteConnection): Promise<number> {
  const rows = await connection.query('SELECT total_changes()', []);
  return Number(rows[0]?.[0]);
}
