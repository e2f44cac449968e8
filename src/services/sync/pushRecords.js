import {
  buildMarkUploadedStatement,
  selectPendingRecords,
} from '../../database/queries/versions';
import {RECORD_TYPES} from '../../database/recordTables';
import {encodeChoice, encodeRecord, SETTINGS_TYPE} from './syncRecords';

const PUSH_PAGE_SIZE = 200;

async function readPendingPage({database, settings}) {
  const syncRecords = settings.listPendingChoices().map(encodeChoice);
  for (const type of RECORD_TYPES) {
    const records = await selectPendingRecords(
      database,
      type,
      PUSH_PAGE_SIZE - syncRecords.length,
    );
    syncRecords.push(...records.map(record => encodeRecord(type, record)));
  }
  return syncRecords;
}

async function markUploaded({database, settings}, syncRecords) {
  for (const choice of syncRecords.filter(({type}) => type === SETTINGS_TYPE)) {
    await settings.markChoiceUploaded(choice);
  }
  const records = syncRecords.filter(({type}) => type !== SETTINGS_TYPE);
  if (records.length > 0) {
    await database.executeBatch(records.map(buildMarkUploadedStatement));
  }
}

/** Uploads pending records, a page at a time, until none is left. */
export async function pushRecords(run) {
  let syncRecords = await run.commit(() => readPendingPage(run));
  while (syncRecords.length > 0) {
    await run.transport.push(syncRecords);
    syncRecords = await run.commit(async () => {
      await markUploaded(run, syncRecords);
      return readPendingPage(run);
    });
  }
}
