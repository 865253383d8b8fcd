import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query: (sql: string, params: SQLiteBindValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface SqliteDriver {
  openDatabase: (fileName: string) => Promise<SqliteConnection>;
  deleteDatabase: (fileName: string) => Promise<void>;
}

export const expoSqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (sql) => database.execAsync(sql),
      async query(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
