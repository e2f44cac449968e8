import {selectRecords} from './records';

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

export function selectItemsOfRecipe(database, recipeId) {
  return selectRecords(
    database,
    'SELECT * FROM recipeItems WHERE recipeId = ?',
    [recipeId],
  );
}
