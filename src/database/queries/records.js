import {decodeRow, encodeRow, getTableName, isErased} from '../recordTables';

// Queries that are the same for every record table. Table and column names come
// from recordTables.js; values are always bound.

export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

export async function selectRecords(database, sql, params) {
  const rows = await database.executeQuery(sql, params);
  return rows.map(decodeRow);
}

/** Returns the record, even if it is deleted, or null if it is absent or erased. */
export async function selectRecord(database, type, id) {
  const [record] = await selectRecords(
    database,
    `SELECT * FROM ${getTableName(type)} WHERE id = ?`,
    [id],
  );
  return record && !isErased(record) ? record : null;
}

export async function selectLiveRecord(database, type, id) {
  const record = await selectRecord(database, type, id);
  return record?.deleted ? null : record;
}

export function buildSaveStatement({type, record, isPending = true}) {
  const row = {...encodeRow(type, record), isPending: Number(isPending)};
  const columns = Object.keys(row);
  return {
    sql: `INSERT OR REPLACE INTO ${getTableName(type)} (${columns.join(', ')})
      VALUES (${createPlaceholders(columns)})`,
    params: Object.values(row),
  };
}

export function buildDeleteAllStatement(type) {
  return {sql: `DELETE FROM ${getTableName(type)}`, params: []};
}

export async function selectOldestLiveIds(database, type, limit) {
  const rows = await database.executeQuery(
    `SELECT id FROM ${getTableName(type)} WHERE deleted = 0 ORDER BY createdAt, id LIMIT ?`,
    [limit],
  );
  return rows.map(row => row.id);
}

export async function hasLiveName(database, type, nameKey) {
  const rows = await database.executeQuery(
    `SELECT id FROM ${getTableName(type)} WHERE nameKey = ? AND deleted = 0 LIMIT 1`,
    [nameKey],
  );
  return rows.length > 0;
}
