import {DELETE_ALL_PHOTOS} from '../database/queries/photos';
import {
  buildDeleteAllStatement,
  buildSaveStatement,
} from '../database/queries/records';
import {
  buildSyncStateUpdate,
  selectSyncState,
} from '../database/queries/syncState';
import {selectUnerasedVersions} from '../database/queries/versions';
import {RECORD_TYPES} from '../database/recordTables';
import {createErasedRecord} from './sync/syncRecords';

/** Erases every local record, and asks the next sync run to erase what only the cloud holds. */
async function buildErasureStatements(database, now) {
  const {accountId} = await selectSyncState(database);
  const statements = [
    buildSyncStateUpdate({
      erasureAccountId: accountId,
      erasureRequestedAt: now.toISOString(),
      erasureCutoff: null,
    }),
  ];
  for (const type of RECORD_TYPES) {
    for (const version of await selectUnerasedVersions(database, type)) {
      statements.push(
        buildSaveStatement({
          type,
          record: createErasedRecord(version.id, now, [version]),
        }),
      );
    }
  }
  return statements;
}

/** Removes records, photos, exports and reminders. Settings and the purchase stay. */
export async function deleteAllData(dependencies, {includeCloud}) {
  const {
    database,
    clock,
    writer,
    sync,
    photoFiles,
    exporter,
    reminders,
    onWrite,
  } = dependencies;
  await writer.runExclusive(async () => {
    const recordStatements = includeCloud
      ? await buildErasureStatements(database, clock.now())
      : RECORD_TYPES.map(buildDeleteAllStatement);
    await database.executeBatch([
      ...recordStatements,
      DELETE_ALL_PHOTOS,
      buildSyncStateUpdate({cursor: null}),
    ]);
    // A run in progress holds a cursor and pages from before the deletion.
    sync.cancelRun();
    onWrite(RECORD_TYPES);
    await photoFiles.deleteAllFiles();
  });
  await exporter.deleteExports();
  await reminders.clearReminders();
}
