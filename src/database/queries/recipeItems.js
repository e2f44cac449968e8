import {createPlaceholders, selectRecords} from './records';

/** Returns the live items of the recipes that match `condition`. */
export function selectItemsOfRecipes(database, {sql, params}) {
  return selectRecords(
    database,
    `SELECT * FROM recipeItems
      WHERE deleted = 0 AND recipeId IN (SELECT id FROM recipes WHERE ${sql})
      ORDER BY position`,
    params,
  );
}

/** Includes tombstones. An erased item has no recipeId, so it is found by its listed id. */
export function selectItemsOfRecipe(database, {id, itemIds}) {
  return selectRecords(
    database,
    `SELECT * FROM recipeItems WHERE recipeId = ? OR id IN (${createPlaceholders(itemIds)})`,
    [id, ...itemIds],
  );
}
