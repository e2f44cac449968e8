import {
  buildAddPhotoStatement,
  buildReuploadStatement,
} from '../../database/queries/photos';
import {buildSaveStatement} from '../../database/queries/records';
import {buildSyncStateUpdate} from '../../database/queries/syncState';
import {selectVersions} from '../../database/queries/versions';
import {groupByKey, indexById} from '../../domain/objects';
import {isNewerVersion} from '../../domain/recordVersions';
import {
  createErasedRecord,
  decodeRecord,
  findMalformedField,
  hasValidEnvelope,
  SETTINGS_TYPE,
} from './syncRecords';

/** Reports a malformed record by type and field name, never by its contents. */
function checkWellFormed({reportError}, syncRecord) {
  const field = findMalformedField(syncRecord);
  if (field) {
    reportError(
      new Error(`Skipped a pulled ${syncRecord.type} with an invalid ${field}`),
      'syncMalformedRecord',
    );
  }
  return !field;
}

function mergeRecord(syncRecord, localVersion) {
  const {type} = syncRecord;
  const record = decodeRecord(syncRecord);
  if (!localVersion || isNewerVersion(record, localVersion)) {
    return [
      buildSaveStatement({type, record, isPending: false}),
      ...(record.photoUri
        ? [buildAddPhotoStatement(record.photoUri, 'missing')]
        : []),
    ];
  }
  // The losing version may have dropped photos from the cloud that the local one still shows.
  const isConflict = isNewerVersion(localVersion, record);
  return isConflict && ['batch', 'burnTest'].includes(type)
    ? [buildReuploadStatement(record.id)]
    : [];
}

function eraseRecord(syncRecord, localVersion, now) {
  const versions = localVersion ? [syncRecord, localVersion] : [syncRecord];
  const record = createErasedRecord(syncRecord.id, now, versions);
  return [buildSaveStatement({type: syncRecord.type, record})];
}

async function buildTypeStatements(run, type, syncRecords, erasureCutoff) {
  const ids = syncRecords.map(syncRecord => syncRecord.id);
  const localVersions = indexById(
    await selectVersions(run.database, type, ids),
  );
  return syncRecords.flatMap(syncRecord => {
    const localVersion = localVersions.get(syncRecord.id);
    if (
      erasureCutoff &&
      syncRecord.storedAt < erasureCutoff &&
      syncRecord.fields !== null
    ) {
      return eraseRecord(syncRecord, localVersion, run.clock.now());
    }
    return checkWellFormed(run, syncRecord)
      ? mergeRecord(syncRecord, localVersion)
      : [];
  });
}

/** Stores a page's settings, then commits its records together with its cursor. */
async function applyPage(run, page, erasureCutoff) {
  const syncRecords = page.records.filter(hasValidEnvelope);
  if (syncRecords.length < page.records.length) {
    run.reportError(
      new Error('Skipped a pulled record with an invalid envelope'),
      'syncMalformedRecord',
    );
  }
  const statements = [];
  const changedTypes = [];
  for (const [type, group] of groupByKey(
    syncRecords,
    syncRecord => syncRecord.type,
  )) {
    if (type === SETTINGS_TYPE) {
      for (const choice of group.filter(syncRecord =>
        checkWellFormed(run, syncRecord),
      )) {
        await run.settings.applyPulledChoice(decodeRecord(choice));
      }
    } else {
      const typeStatements = await buildTypeStatements(
        run,
        type,
        group,
        erasureCutoff,
      );
      statements.push(...typeStatements);
      changedTypes.push(...(typeStatements.length > 0 ? [type] : []));
    }
  }
  await run.database.executeBatch([
    ...statements,
    buildSyncStateUpdate({
      cursor: page.cursor,
      ...(erasureCutoff && {erasureCutoff}),
    }),
  ]);
  if (changedTypes.length > 0) {
    run.onRecordsPulled(changedTypes);
  }
}

/** Converts the request's device time to the cloud's clock, which stamped `storedAt`. */
function getErasureCutoff(requestedAt, serverTime, now) {
  const elapsedMs = Math.max(0, now - new Date(requestedAt));
  return new Date(Date.parse(serverTime) - elapsedMs).toISOString();
}

/**
 * Pulls every page after `cursor`. With `erasureRequestedAt`, records that the
 * cloud held at that time become tombstones, and that time on the cloud's clock
 * is returned. It is computed once and stored, so that a retry never erases more.
 */
export async function pullRecords(run, syncState) {
  const {cursor, erasureRequestedAt} = syncState;
  let page = {cursor, hasMore: true};
  let erasureCutoff = erasureRequestedAt && syncState.erasureCutoff;
  while (page.hasMore) {
    page = await run.transport.pull(page.cursor);
    if (erasureRequestedAt && !erasureCutoff) {
      erasureCutoff = getErasureCutoff(
        erasureRequestedAt,
        page.serverTime,
        run.clock.now(),
      );
    }
    await run.commit(() => applyPage(run, page, erasureCutoff));
  }
  return erasureCutoff;
}
