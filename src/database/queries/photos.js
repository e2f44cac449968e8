// The photos table is this device's index of photo files. `state` is one of:
//   local    the file is here and the cloud may lack it
//   synced   the file is here and in the cloud
//   missing  the file is not here; sync downloads it
//   expired  the file is deleted; sync deletes its cloud asset

// A deleted batch hides its burn tests. A batch that has not arrived yet does not.
const IS_REFERENCED = `(
  EXISTS (SELECT 1 FROM batches WHERE batches.photoUri = photos.photoUri AND batches.deleted = 0)
  OR EXISTS (SELECT 1 FROM burnTests LEFT JOIN batches ON batches.id = burnTests.batchId
    WHERE burnTests.photoUri = photos.photoUri AND burnTests.deleted = 0 AND batches.deleted IS NOT 1))`;

export const DELETE_ALL_PHOTOS = {sql: 'DELETE FROM photos', params: []};

export const MARK_ALL_PHOTOS_LOCAL = {
  sql: "UPDATE photos SET state = 'local' WHERE state = 'synced'",
  params: [],
};

export function selectPhotos(database) {
  return database.executeQuery(
    `SELECT *, ${IS_REFERENCED} AS isReferenced FROM photos`,
  );
}

export async function selectPhotoUris(database, {state, isReferenced}) {
  const rows = await database.executeQuery(
    `SELECT photoUri FROM photos WHERE state = ? AND ${isReferenced ? '' : 'NOT'} ${IS_REFERENCED}`,
    [state],
  );
  return rows.map(row => row.photoUri);
}

export function buildAddPhotoStatement(photoUri, state) {
  return {
    sql: 'INSERT OR IGNORE INTO photos (photoUri, state) VALUES (?, ?)',
    params: [photoUri, state],
  };
}

export function buildPhotoStateStatement(photoUri, state) {
  return {
    sql: 'UPDATE photos SET state = ? WHERE photoUri = ?',
    params: [state, photoUri],
  };
}

export function buildUnreferencedSinceStatement(photoUri, timestamp) {
  return {
    sql: 'UPDATE photos SET unreferencedSince = ? WHERE photoUri = ?',
    params: [timestamp, photoUri],
  };
}

export function buildDeletePhotoStatement(photoUri) {
  return {sql: 'DELETE FROM photos WHERE photoUri = ?', params: [photoUri]};
}

/** Queues for upload the photos of a batch and its burn tests, or of one burn test. */
export function buildReuploadStatement(recordId) {
  return {
    sql: `UPDATE photos SET state = 'local' WHERE state = 'synced' AND photoUri IN (
      SELECT photoUri FROM batches WHERE id = ?
      UNION SELECT photoUri FROM burnTests WHERE id = ? OR batchId = ?)`,
    params: [recordId, recordId, recordId],
  };
}
