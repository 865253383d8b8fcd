import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import type { SqliteDriver } from '../../src/services/sqlite';

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export function createMemorySqliteDriver(disk = { isFull: false }) {
  const databases = new Map<string, DatabaseSync>();

  const driver: SqliteDriver = {
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new DatabaseSync(':memory:');
      databases.set(fileName, database);
      let isClosed = false;
      let changeCountAtBegin: unknown;
      const getChangeCount = () => database.prepare('SELECT total_changes() AS count').get()?.count;
      const getDatabase = () => {
        if (isClosed) throw new Error(`Connection to ${fileName} is closed`);
        return database;
      };
      return {
        async execute(sql) {
          if (sql === 'BEGIN') changeCountAtBegin = getChangeCount();
          if (sql === 'COMMIT' && disk.isFull && getChangeCount() !== changeCountAtBegin) {
            // SQLite rolls the transaction back by itself on SQLITE_FULL.
            getDatabase().exec('ROLLBACK');
            throw new Error('database or disk is full');
          }
          getDatabase().exec(sql);
        },
        async query(sql, params) {
          const statement = getDatabase().prepare(sql);
          statement.setReturnArrays(true);
          return statement.all(...(params as SQLInputValue[])) as unknown as unknown[][];
        },
        async close() {
          isClosed = true;
        },
      };
    },
    async deleteDatabase(fileName) {
      databases.delete(fileName);
    },
  };

  return { ...driver, databases };
}
