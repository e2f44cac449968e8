import {AppError} from '../../domain/AppError';
import {buildSyncStateUpdate} from '../queries/syncState';
import {CREATE_TABLES} from './001-createTables';

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
export const MIGRATIONS = [CREATE_TABLES];

async function selectSchemaVersion(database) {
  const tables = await database.executeQuery(
    "SELECT name FROM sqlite_master WHERE name = 'schemaVersion'",
  );
  if (tables.length === 0) {
    return 0;
  }
  const [{version}] = await database.executeQuery(
    'SELECT version FROM schemaVersion',
  );
  return version;
}

export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const storedVersion = await selectSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Schema version ${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.executeBatch([
      ...migrations[index].map(sql => ({sql, params: []})),
      // Sync pulls again whatever the previous schema had to skip.
      buildSyncStateUpdate({cursor: null}),
      {sql: 'UPDATE schemaVersion SET version = ?', params: [index + 1]},
    ]);
  }
}
