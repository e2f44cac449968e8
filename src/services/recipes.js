import {selectItemsOfRecipe} from '../database/queries/recipeItems';
import {
  selectLiveRecipeDetails,
  selectRecipeDetail,
} from '../database/queries/recipes';
import {AppError} from '../domain/AppError';
import {indexById} from '../domain/objects';
import {isMarginAchievable} from '../domain/pricing';
import {createRecord, createVersion} from '../domain/recordVersions';
import {applyTier, omitLockedFields} from '../domain/tiers';

/**
 * Returns the entries of one save: the recipe and its `items` under one version
 * and revision, and a tombstone for each of `storedItems` that is no longer listed.
 */
function createRecipeEntries({recipe, items, storedItems, version}) {
  const revisionId = version.writeId;
  const storedItemsById = indexById(storedItems);
  const itemRecords = items.map(
    ({id, materialId, qtyPerCandle, baseUnit}, position) => {
      const fields = {
        recipeId: recipe.id,
        materialId,
        qtyPerCandle,
        baseUnit,
        position,
        revisionId,
      };
      const storedItem = storedItemsById.get(id);
      return storedItem
        ? {...storedItem, ...fields, ...version, deleted: false}
        : createRecord(fields, version);
    },
  );
  const itemIds = itemRecords.map(item => item.id);
  const tombstones = storedItems
    .filter(item => !item.deleted && !itemIds.includes(item.id))
    .map(item => ({...item, ...version, deleted: true}));
  return toEntries(
    {...recipe, ...version, itemIds, revisionId, deleted: false},
    [...itemRecords, ...tombstones],
  );
}

function toEntries(recipe, items) {
  return [
    {type: 'recipe', record: recipe},
    ...items.map(record => ({type: 'recipeItem', record})),
  ];
}

function listCurrentItems(recipe, storedItems) {
  return storedItems
    .filter(item => !item.deleted && item.revisionId === recipe.revisionId)
    .sort((left, right) => left.position - right.position);
}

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

  function createRecipe({items, ...fields}) {
    return writer.runExclusive(async () => {
      await guards.assertCanCreate('recipe', fields);
      assertAchievableMargin(fields);
      const version = createVersion(clock.now());
      const recipe = createRecord(fields, version);
      const entries = createRecipeEntries({
        recipe,
        items,
        storedItems: [],
        version,
      });
      await writer.saveRecords(entries);
      return entries[0].record;
    });
  }

  /** Saves the entries that `getEntries` derives from the stored recipe and its items. */
  function rewriteRecipe(id, getEntries) {
    return writer.runExclusive(async () => {
      const recipe = await writer.requireRecord('recipe', id);
      const storedItems = await selectItemsOfRecipe(database, id);
      const version = createVersion(clock.now(), [recipe, ...storedItems]);
      const entries = await getEntries({recipe, storedItems, version});
      await writer.saveRecords(entries);
      return entries[0].record;
    });
  }

  /** An incomplete recipe is saved only with an explicit `items` list, never silently shortened. */
  function updateRecipe({id, changes: {items, ...changes}}) {
    return rewriteRecipe(id, async ({recipe, storedItems, version}) => {
      await guards.assertCanUpdate('recipe', recipe, changes);
      const currentItems = listCurrentItems(recipe, storedItems);
      if (!items && currentItems.length !== recipe.itemIds.length) {
        throw new AppError(
          'incompleteRecipe',
          `Recipe ${id} lacks some of its itemIds`,
        );
      }
      const editedRecipe = {
        ...recipe,
        ...omitLockedFields(changes, entitlement.isPaidTier()),
      };
      assertAchievableMargin(editedRecipe);
      return createRecipeEntries({
        recipe: editedRecipe,
        items: items ?? currentItems,
        storedItems,
        version,
      });
    });
  }

  /** Rewrites the items too, so that they win over an edit that the restored recipe wins over. */
  function restoreRecipe(id) {
    return rewriteRecipe(id, ({recipe, storedItems, version}) =>
      toEntries(
        {...recipe, ...version, deleted: false},
        listCurrentItems(recipe, storedItems).map(item => ({
          ...item,
          ...version,
        })),
      ),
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
