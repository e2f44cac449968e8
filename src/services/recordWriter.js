import pLimit from 'p-limit';
import {buildSaveStatement, selectRecord} from '../database/queries/records';
import {AppError} from '../domain/AppError';
import {findInvalidField, RECORD_FIELDS} from '../domain/recordFields';
import {reviseRecord} from '../domain/recordVersions';

function assertValidRecord({type, record}) {
  const invalidField = findInvalidField(RECORD_FIELDS[type], record);
  if (invalidField) {
    throw new Error(`Invalid ${type}.${invalidField} in record ${record.id}`);
  }
}

/**
 * The path of every local write. The phone's database has no transaction that
 * spans an await, so each read-check-write sequence runs inside `runExclusive`.
 */
export function createRecordWriter({database, clock, onWrite}) {
  const runExclusive = pLimit(1);

  /** Saves `{type, record}` entries atomically. */
  async function saveRecords(entries) {
    entries.forEach(assertValidRecord);
    await database.executeBatch(entries.map(buildSaveStatement));
    onWrite([...new Set(entries.map(entry => entry.type))]);
  }

  async function requireRecord(type, id) {
    const record = await selectRecord(database, type, id);
    if (!record) {
      throw new AppError('notFound', `No ${type} has id ${id}`);
    }
    return record;
  }

  /**
   * Applies `getChanges(storedRecord)` as a new version. Unless the changes set
   * `deleted`, an edit restores a record that sync deleted while its form was open.
   */
  function updateRecord(type, id, getChanges) {
    return runExclusive(async () => {
      const storedRecord = await requireRecord(type, id);
      const changes = {deleted: false, ...(await getChanges(storedRecord))};
      const record = reviseRecord(storedRecord, changes, clock.now());
      await saveRecords([{type, record}]);
      return record;
    });
  }

  return {
    runExclusive,
    saveRecords,
    requireRecord,
    updateRecord,
    setDeleted: (type, id, deleted) =>
      updateRecord(type, id, () => ({deleted})),
  };
}
