import type { SqliteConnection } from '../services/sqlite';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and that failure would hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
