import {AppError} from '../domain/AppError';

async function rejectWithoutAccount() {
  throw new AppError('noAccount', 'This build has no cloud adapter.');
}

/** The SyncTransport of a build that is not connected to a cloud container. */
export function createUnavailableSyncTransport() {
  return {
    getAccountId: async () => null,
    push: rejectWithoutAccount,
    pull: rejectWithoutAccount,
    putAsset: rejectWithoutAccount,
    getAsset: rejectWithoutAccount,
    deleteAsset: rejectWithoutAccount,
    listAssets: rejectWithoutAccount,
  };
}
