import {
  migrateDatabase,
  MIGRATIONS,
} from '../../src/database/migrations/migrateDatabase';
import {selectSyncState} from '../../src/database/queries/syncState';
import {readAllRows, syncDevice} from '../helpers/syncHelpers';
import {addBatch, createStudio} from '../helpers/testDevice';

const ADD_TABLE = 'CREATE TABLE suppliers (id TEXT)';

async function readSchema(database) {
  return {
    tables: await database.executeQuery('SELECT sql FROM sqlite_master'),
    versions: await database.executeQuery('SELECT version FROM schemaVersion'),
  };
}

test('a later migration keeps every record', async () => {
  const studio = await createStudio();
  await addBatch(studio);
  const rows = await readAllRows(studio);
  await migrateDatabase(studio.services.database, [...MIGRATIONS, [ADD_TABLE]]);
  expect(await readAllRows(studio)).toEqual(rows);
});

test('a failed migration changes neither the schema nor its version', async () => {
  const {database} = (await createStudio()).services;
  const schema = await readSchema(database);
  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE, 'NOT SQL']]),
  ).rejects.toThrow();
  expect(await readSchema(database)).toEqual(schema);
});

test('a migration resets the sync cursor', async () => {
  const studio = await createStudio();
  const {database} = studio.services;
  await syncDevice(studio);
  expect((await selectSyncState(database)).cursor).not.toBeNull();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE]]);
  expect((await selectSyncState(database)).cursor).toBeNull();
});

test('a newer schema is refused', async () => {
  const {database} = (await createStudio()).services;
  await expect(migrateDatabase(database, [])).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
});
