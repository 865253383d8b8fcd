import { createMemorySqliteDriver } from '../../test/fakes/sqlite';
import { applyMigrations } from './migrate';

const CREATE_NOTES = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('kept')";

function openConnection() {
  return createMemorySqliteDriver().openDatabase('test.db');
}

it('applies only the migrations that a database lacks', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [CREATE_NOTES]);

  await applyMigrations(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD rank integer']);

  expect(await connection.query('SELECT body, rank FROM notes', [])).toEqual([['kept', null]]);
});

it('rolls back a migration that fails halfway', async () => {
  const connection = await openConnection();

  const migration = applyMigrations(connection, [CREATE_NOTES, 'DELETE FROM notes; NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.query('SELECT body FROM notes', [])).toEqual([['kept']]);
  expect(await connection.query('PRAGMA user_version', [])).toEqual([[1]]);
});

it('refuses a database from a newer app', async () => {
  const connection = await openConnection();
  await applyMigrations(connection, [CREATE_NOTES]);

  await expect(applyMigrations(connection, [])).rejects.toThrow('Database version 1 is newer');
});
