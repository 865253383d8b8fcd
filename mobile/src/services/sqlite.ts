import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteStatement,
} from 'expo-sqlite';

/** Statements with a variable number of parameters would otherwise accumulate. */
const MAX_CACHED_STATEMENT_COUNT = 200;

/** Calls must not overlap. */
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
    // Preparing and finalizing are each a round trip to native code.
    const statements = new Map<string, SQLiteStatement>();

    async function clearStatements(): Promise<void> {
      const finalizations = [...statements.values()].map((statement) => statement.finalizeAsync());
      statements.clear();
      // Finalizing a statement that has failed reports its error again.
      await Promise.allSettled(finalizations);
    }

    return {
      execute: (sql) => database.execAsync(sql),
      async query(sql, params) {
        if (statements.size >= MAX_CACHED_STATEMENT_COUNT) await clearStatements();
        const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
        statements.set(sql, statement);
        try {
          const result = await statement.executeForRawResultAsync(params);
          return await result.getAllAsync();
        } catch (error) {
          await clearStatements();
          throw error;
        }
      },
      async close() {
        await clearStatements();
        await database.closeAsync();
      },
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
