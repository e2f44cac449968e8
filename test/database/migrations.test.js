import {
  migrateDatabase,
  MIGRATIONS,
} from '../../src/database/migrations/migrateDatabase';
import {selectSyncState} from '../../src/database/queries/syncState';
import {readAllRows, syncDevice} from '../helpers/syncHelpers';
import {addBatch, createFixture} from '../helpers/testDevice';

const ADD_TABLE = 'CREATE TABLE suppliers (id TEXT)';

async function readSchema(database) {
  return {
    tables: await database.executeQuery('SELECT sql FROM sqlite_master'),
    versions: await database.executeQuery('SELECT version FROM schemaVersion'),
  };
}

test('a later migration keeps every record', async () => {
  const fixture = await createFixture();
  await addBatch(fixture);
  const rows = await readAllRows(fixture);
  await migrateDatabase(fixture.services.database, [
    ...MIGRATIONS,
    [ADD_TABLE],
  ]);
  expect(await readAllRows(fixture)).toEqual(rows);
});

test('a failed migration changes neither the schema nor its version', async () => {
  const {database} = (await createFixture()).services;
  const schema = await readSchema(database);
  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE, 'NOT SQL']]),
  ).rejects.toThrow();
  expect(await readSchema(database)).toEqual(schema);
});

test('a migration resets the sync cursor', async () => {
  const fixture = await createFixture();
  const {database} = fixture.services;
  await syncDevice(fixture);
  expect((await selectSyncState(database)).cursor).not.toBeNull();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_TABLE]]);
  expect((await selectSyncState(database)).cursor).toBeNull();
});

test('a newer schema is refused', async () => {
  const {database} = (await createFixture()).services;
  await expect(migrateDatabase(database, [])).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
});
