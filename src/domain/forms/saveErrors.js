import {RETAIL_MARGIN_MESSAGE} from '../../constants/messages';
import {joinNames} from '../descriptions';
import {pluralize} from '../text';

function describeUsageConflict({field, recipeNames}) {
  const users = `${joinNames(recipeNames)} ${pluralize(recipeNames.length, 'uses', 'use')} this material`;
  return field === 'unit'
    ? `${users}, so it can’t switch between weight and pieces.`
    : `${users} as its wax or fragrance, so the category can’t change.`;
}

/** Returns the `message` for a failed save, with the `field` that caused it, if any. */
export function describeSaveError({code, details}) {
  switch (code) {
    case 'duplicateName':
      return {
        field: 'name',
        message: `You already have a ${details.type} with this name`,
      };
    case 'materialInUse':
      return {field: details.field, message: describeUsageConflict(details)};
    case 'marginTooHigh':
      return {field: 'retailMarginPct', message: RETAIL_MARGIN_MESSAGE};
    case 'invalidRecipe':
      return {
        message:
          'This recipe has changed and can’t be priced. Fix the recipe, then save the batch.',
      };
    case 'notFound':
      return {
        message: 'Couldn’t save, because this was deleted on another device.',
      };
    default:
      return {
        message: 'Couldn’t save. What you entered is still here, so try again.',
      };
  }
}
