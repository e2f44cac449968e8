// The stored status is poured, curing or complete. `testing` is derived when a
// batch is read, so neither a passing day nor a burn test writes the batch.
// database/queries/batches.js has the same rule as SQL for the status filter.

export function getInitialStatus(cureDate, today) {
  return cureDate > today ? 'curing' : 'poured';
}

/** Returns the status fields to store when the cure date changes to `cureDate`. */
export function getStatusChangesForCureDate(batch, cureDate, today) {
  if (cureDate <= today) {
    return {};
  }
  return batch.status === 'complete'
    ? {statusBeforeComplete: 'curing'}
    : {status: 'curing'};
}

export function getStatusChangesForCompletion(batch, isComplete) {
  const openStatus = batch.statusBeforeComplete ?? batch.status;
  return isComplete
    ? {status: 'complete', statusBeforeComplete: openStatus}
    : {status: openStatus, statusBeforeComplete: null};
}

export function getDisplayStatus({status, cureDate, burnTestCount}, today) {
  if (status === 'complete') {
    return status;
  }
  const hasCured = status === 'curing' && cureDate <= today;
  return hasCured || burnTestCount > 0 ? 'testing' : status;
}
