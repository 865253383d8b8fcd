import type { SqliteConnection } from '../services/sqlite';
import generated from './migrations/migrations';
import { runInTransaction } from './transaction';

/** SQL scripts in order. `PRAGMA user_version` counts those that a database has applied. */
export const MIGRATIONS: string[] = Object.values<string>(generated.migrations);

export async function applyMigrations(
  connection: SqliteConnection,
  migrations: string[],
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than app version ${migrations.length}`);
  }

  // A migration that rebuilds a table would otherwise cascade into its children.
  await connection.execute('PRAGMA foreign_keys = OFF');
  for (const [index, script] of migrations.slice(version).entries()) {
    await runInTransaction(connection, async () => {
      await connection.execute(script);
      await connection.execute(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
  await connection.execute('PRAGMA foreign_keys = ON');
}
