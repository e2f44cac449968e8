import {FREE_RECORD_LIMITS} from '../constants/limits';
import {hasLiveName, selectOldestLiveIds} from '../database/queries/records';
import {AppError} from '../domain/AppError';
import {getNameKey} from '../domain/text';

/** The tier and name checks for a `type` of 'material' or 'recipe'. */
export function createLibraryGuards({database, entitlement}) {
  /** The oldest live records, which the free tier may edit. */
  function getFreeTierIds(type) {
    return selectOldestLiveIds(database, type, FREE_RECORD_LIMITS[type]);
  }

  /** Passes if `id` is in one of the free tier's slots, or a slot is unused. */
  async function assertWithinTier(type, id, errorCode) {
    if (entitlement.isPaidTier()) {
      return;
    }
    const freeTierIds = await getFreeTierIds(type);
    if (
      freeTierIds.length === FREE_RECORD_LIMITS[type] &&
      !freeTierIds.includes(id)
    ) {
      throw new AppError(
        errorCode,
        `The free tier allows ${freeTierIds.length} of type ${type}`,
        {type},
      );
    }
  }

  async function assertUniqueName(type, name) {
    if (await hasLiveName(database, type, getNameKey(name))) {
      throw new AppError('duplicateName', `A live ${type} has the same name`, {
        type,
      });
    }
  }

  async function assertCanCreate(type, {name}) {
    await assertWithinTier(type, null, 'limitReached');
    await assertUniqueName(type, name);
  }

  /** An unchanged name is not checked, since Undo and sync may create duplicates. */
  async function assertCanUpdate(type, record, {name = record.name}) {
    await assertWithinTier(type, record.id, 'readOnly');
    if (getNameKey(name) !== getNameKey(record.name)) {
      await assertUniqueName(type, name);
    }
  }

  return {getFreeTierIds, assertCanCreate, assertCanUpdate};
}
