import {selectItemsOfRecipe} from '../database/queries/recipeItems';
import {
  selectLiveRecipeDetails,
  selectRecipeDetail,
} from '../database/queries/recipes';
import {AppError} from '../domain/AppError';
import {isMarginAchievable} from '../domain/pricing';
import {createRecipeEntries} from '../domain/recipeEntries';
import {createRecord, createVersion} from '../domain/recordVersions';
import {applyTier, omitLockedFields} from '../domain/tiers';

export function createRecipeService({
  database,
  clock,
  writer,
  guards,
  entitlement,
}) {
  function assertAchievableMargin(recipe) {
    const {retailMarginPct, feePct} = applyTier(
      recipe,
      entitlement.isPaidTier(),
    );
    if (!isMarginAchievable(retailMarginPct, feePct)) {
      throw new AppError(
        'marginTooHigh',
        'retailMarginPct + feePct must be below 100',
      );
    }
  }

  /** Saves `recipe` with `items`, by default those of its last save. Returns the stored recipe. */
  async function saveRecipe(recipe, items = recipe.itemCopies) {
    const storedItems = await selectItemsOfRecipe(database, recipe);
    const version = createVersion(clock.now(), [recipe, ...storedItems]);
    const entries = createRecipeEntries({recipe, items, storedItems, version});
    await writer.saveRecords(entries);
    return entries[0].record;
  }

  function createRecipe({items, ...fields}) {
    return writer.runExclusive(async () => {
      await guards.assertCanCreate('recipe', fields);
      assertAchievableMargin(fields);
      return saveRecipe(
        createRecord({...fields, itemIds: []}, createVersion(clock.now())),
        items,
      );
    });
  }

  function updateRecipe({id, changes: {items, ...changes}}) {
    return writer.runExclusive(async () => {
      const recipe = await writer.requireRecord('recipe', id);
      await guards.assertCanUpdate('recipe', recipe, changes);
      const editedRecipe = {
        ...recipe,
        ...omitLockedFields(changes, entitlement.isPaidTier()),
      };
      assertAchievableMargin(editedRecipe);
      return saveRecipe(editedRecipe, items);
    });
  }

  function restoreRecipe(id) {
    return writer.runExclusive(async () =>
      saveRecipe(await writer.requireRecord('recipe', id)),
    );
  }

  return {
    createRecipe,
    updateRecipe,
    restoreRecipe,
    listRecipes: () => selectLiveRecipeDetails(database),
    getRecipe: id => selectRecipeDetail(database, id),
    deleteRecipe: id => writer.setDeleted('recipe', id, true),
  };
}
