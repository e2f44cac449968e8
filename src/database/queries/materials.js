import {createPlaceholders, selectRecords} from './records';

const COLUMNS =
  'id, name, category, packagePrice, packageQty, unit, supplier, updatedAt, deleted, searchKey';

export function selectLiveMaterials(database) {
  return selectRecords(
    database,
    `SELECT ${COLUMNS} FROM materials WHERE deleted = 0 ORDER BY sortKey, id`,
  );
}

/** Includes deleted materials, but not erased ones. */
export function selectMaterialsByIds(database, ids) {
  return selectRecords(
    database,
    `SELECT ${COLUMNS} FROM materials WHERE id IN (${createPlaceholders(ids)}) AND name IS NOT NULL`,
    ids,
  );
}

/** Returns the materials, deleted or not, of the recipes that match `condition`. */
export function selectMaterialsOfRecipes(database, {sql, params}) {
  return selectRecords(
    database,
    `SELECT ${COLUMNS} FROM materials WHERE name IS NOT NULL AND id IN (
      SELECT waxMaterialId FROM recipes WHERE ${sql}
      UNION SELECT fragranceMaterialId FROM recipes WHERE ${sql}
      UNION SELECT materialId FROM recipeItems
        WHERE recipeId IN (SELECT id FROM recipes WHERE ${sql}))`,
    [...params, ...params, ...params],
  );
}
