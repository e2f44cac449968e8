import {selectRecords} from './records';

/** Returns a batch's live burn tests, newest first. */
export function selectBurnTests(database, batchId) {
  return selectRecords(
    database,
    `SELECT * FROM burnTests WHERE batchId = ? AND deleted = 0
      ORDER BY testedAt DESC, createdAt DESC`,
    [batchId],
  );
}
