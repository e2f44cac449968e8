/** Returns the single row: the account, the pull cursor and any erasure request. */
export async function selectSyncState(database) {
  const [syncState] = await database.executeQuery('SELECT * FROM syncState');
  return syncState;
}

export function buildSyncStateUpdate(changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return {
    sql: `UPDATE syncState SET ${assignments.join(', ')}`,
    params: Object.values(changes),
  };
}
