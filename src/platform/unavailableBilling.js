import {AppError} from '../domain/AppError';

async function rejectAsUnavailable() {
  throw new AppError('storeUnavailable', 'This build has no billing adapter.');
}

/** The Billing of a build that is not connected to a store. */
export function createUnavailableBilling() {
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    currentEntitlements: rejectAsUnavailable,
  };
}
