import {SUMMARY_FIGURE_FIELDS} from '../../domain/snapshot';

const LIVE_BURN_TESTS =
  'FROM burnTests WHERE batchId = batches.id AND burnTests.deleted = 0';
const HAS_BURN_TEST = `EXISTS (SELECT 1 ${LIVE_BURN_TESTS})`;

const SUMMARY_COLUMNS = `id, createdAt, recipeName, currency, plannedCount, actualYield,
  wasteG, pourDate, cureDate, firstTestDate, photoUri, status, targetMarginPct,
  wholesalePrice, ${SUMMARY_FIGURE_FIELDS.join(', ')},
  (SELECT COUNT(*) ${LIVE_BURN_TESTS}) AS burnTestCount`;

/** The SQL form of getDisplayStatus. */
function getStatusCondition(status, today) {
  switch (status) {
    case 'poured':
      return {sql: `status = 'poured' AND NOT ${HAS_BURN_TEST}`, params: []};
    case 'curing':
      // Few batches have a future cure date, so that index is the selective one.
      return {
        sql: `id IN (SELECT id FROM batches WHERE cureDate > ?)
          AND +status = 'curing' AND NOT ${HAS_BURN_TEST}`,
        params: [today],
      };
    case 'testing':
      return {
        sql: `status <> 'complete' AND ((status = 'curing' AND cureDate <= ?) OR ${HAS_BURN_TEST})`,
        params: [today],
      };
    case 'complete':
      return {sql: "status = 'complete'", params: []};
    default:
      return {sql: '1', params: []};
  }
}

function getCursorCondition(cursor) {
  if (!cursor) {
    return {sql: '1', params: []};
  }
  const {pourDate, createdAt, id} = cursor;
  return {
    sql: 'pourDate <= ? AND (pourDate < ? OR createdAt < ? OR (createdAt = ? AND id < ?))',
    params: [pourDate, pourDate, createdAt, createdAt, id],
  };
}

/**
 * Returns `{batches, nextCursor}`, newest first, without snapshots. `status` is
 * a display status or 'all'; `nextCursor` is null on the last page.
 */
export async function selectBatchPage(
  database,
  {status, today, cursor, limit, includeNotes = false},
) {
  const statusCondition = getStatusCondition(status, today);
  const cursorCondition = getCursorCondition(cursor);
  const rows = await database.executeQuery(
    `SELECT ${SUMMARY_COLUMNS} ${includeNotes ? ', notes' : ''} FROM batches
      WHERE deleted = 0 AND ${statusCondition.sql} AND ${cursorCondition.sql}
      ORDER BY pourDate DESC, createdAt DESC, id DESC LIMIT ?`,
    [...statusCondition.params, ...cursorCondition.params, limit + 1],
  );
  const batches = rows.slice(0, limit);
  if (rows.length <= limit) {
    return {batches, nextCursor: null};
  }
  const {pourDate, createdAt, id} = batches[limit - 1];
  return {batches, nextCursor: {pourDate, createdAt, id}};
}

const SCAN_PAGE_SIZE = 200;

/** Maps every matching batch, a page at a time, so that the UI can draw between pages. */
export async function mapBatches(database, filter, mapBatch) {
  const results = [];
  let cursor = null;
  do {
    const page = await selectBatchPage(database, {
      ...filter,
      cursor,
      limit: SCAN_PAGE_SIZE,
    });
    results.push(...page.batches.map(mapBatch));
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

export async function selectLastPlannedCount(database, recipeId) {
  const [row] = await database.executeQuery(
    `SELECT plannedCount FROM batches WHERE recipeId = ? AND deleted = 0
      ORDER BY pourDate DESC, createdAt DESC LIMIT 1`,
    [recipeId],
  );
  return row?.plannedCount ?? null;
}

/** Returns the first `limit` reminders of each type that fall on or after `earliestDate`. */
export async function selectReminderRequests(database, earliestDate, limit) {
  const selectType = (reminderType, idColumn, dateColumn) =>
    database.executeQuery(
      `SELECT id AS batchId, recipeName, '${reminderType}' AS reminderType, ${dateColumn} AS date
        FROM batches
        WHERE ${dateColumn} >= ? AND ${idColumn} IS NOT NULL AND deleted = 0 AND status <> 'complete'
        ORDER BY ${dateColumn}, id LIMIT ?`,
      [earliestDate, limit],
    );
  const requests = await Promise.all([
    selectType('cure', 'cureReminderId', 'cureDate'),
    selectType('test', 'testReminderId', 'firstTestDate'),
  ]);
  return requests.flat();
}
