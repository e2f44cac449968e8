import {getTableName, RECORD_TYPES} from '../recordTables';
import {createPlaceholders, selectRecords} from './records';

// Record versions and pending-upload markers, across all record tables.

export function selectVersions(database, type, ids) {
  return database.executeQuery(
    `SELECT id, updatedAt, writeId FROM ${getTableName(type)} WHERE id IN (${createPlaceholders(ids)})`,
    ids,
  );
}

export function selectUnerasedVersions(database, type) {
  return database.executeQuery(
    `SELECT id, updatedAt FROM ${getTableName(type)} WHERE createdAt IS NOT NULL`,
  );
}

/** Without the ORDER BY, SQLite 3.9 scans the table instead of the pending index. */
export function selectPendingRecords(database, type, limit) {
  return selectRecords(
    database,
    `SELECT * FROM ${getTableName(type)} WHERE isPending = 1 ORDER BY id LIMIT ?`,
    [limit],
  );
}

export async function countPendingRecords(database) {
  const counts = RECORD_TYPES.map(
    type => `(SELECT COUNT(*) FROM ${getTableName(type)} WHERE isPending = 1)`,
  );
  const [{pendingCount}] = await database.executeQuery(
    `SELECT ${counts.join(' + ')} AS pendingCount`,
  );
  return pendingCount;
}

/** Matches `writeId`, so a record that was edited during its upload stays pending. */
export function buildMarkUploadedStatement({type, id, writeId}) {
  return {
    sql: `UPDATE ${getTableName(type)} SET isPending = 0 WHERE id = ? AND writeId = ?`,
    params: [id, writeId],
  };
}

export function buildMarkAllPendingStatements() {
  return RECORD_TYPES.map(type => ({
    sql: `UPDATE ${getTableName(type)} SET isPending = 1`,
    params: [],
  }));
}
