import {MARK_ALL_PHOTOS_LOCAL} from '../../database/queries/photos';
import {
  buildSyncStateUpdate,
  selectSyncState,
} from '../../database/queries/syncState';
import {
  buildMarkAllPendingStatements,
  countPendingRecords,
} from '../../database/queries/versions';
import {AppError} from '../../domain/AppError';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';
import {eraseAssets, listPendingUploads, syncPhotos} from './syncPhotos';

/**
 * Returns the context of one run. Its local writes go through `commit`, which
 * excludes the maker's writes and throws once the run is cancelled.
 */
export function createSyncRun(dependencies) {
  let isCancelled = false;
  return {
    ...dependencies,
    transport: dependencies.syncTransport,
    cancel() {
      isCancelled = true;
    },
    commit: write =>
      dependencies.writer.runExclusive(() => {
        if (isCancelled) {
          throw new AppError('syncCancelled', 'The sync run was cancelled');
        }
        return write();
      }),
  };
}

/** A different account has none of this device's records, so everything is uploaded again. */
export function adoptAccount(run, accountId) {
  return run.commit(async () => {
    const syncState = await selectSyncState(run.database);
    if (syncState.accountId !== accountId) {
      await run.settings.markChoicesPending();
      await run.database.executeBatch([
        ...buildMarkAllPendingStatements(),
        MARK_ALL_PHOTOS_LOCAL,
        buildSyncStateUpdate({accountId, cursor: null}),
      ]);
    }
  });
}

/** An erasure applies only to the account that it was requested for. */
function getErasureRequestedAt({
  accountId,
  erasureAccountId,
  erasureRequestedAt,
}) {
  return erasureAccountId === accountId ? erasureRequestedAt : null;
}

export async function exchangeChanges(run) {
  const syncState = await selectSyncState(run.database);
  const erasureRequestedAt = getErasureRequestedAt(syncState);
  const erasureCutoff = await pullRecords(run, {
    ...syncState,
    erasureRequestedAt,
  }).finally(run.onPullEnd);
  await pushRecords(run);
  if (erasureCutoff) {
    await eraseAssets(run, erasureCutoff);
    const clearRequest = buildSyncStateUpdate({
      erasureAccountId: null,
      erasureRequestedAt: null,
      erasureCutoff: null,
    });
    await run.commit(() => run.database.executeBatch([clearRequest]));
  }
  await syncPhotos(run);
}

export async function countPendingChanges({database, settings}) {
  const [recordCount, photoUris, syncState] = await Promise.all([
    countPendingRecords(database),
    listPendingUploads(database),
    selectSyncState(database),
  ]);
  const erasureCount = getErasureRequestedAt(syncState) ? 1 : 0;
  return (
    recordCount +
    photoUris.length +
    settings.listPendingChoices().length +
    erasureCount
  );
}
