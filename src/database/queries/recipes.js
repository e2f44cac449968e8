import {groupByKey, indexById} from '../../domain/objects';
import {listMaterialIds} from '../../domain/recipeMaterials';
import {selectMaterialsOfRecipes} from './materials';
import {selectItemsOfRecipes} from './recipeItems';
import {selectRecords} from './records';

/**
 * Returns a `{recipe, items, materials}` detail for each matching recipe. An
 * item from another revision of its recipe is left out, so a half-synced
 * recipe reads as incomplete instead of mixing two edits.
 */
async function selectRecipeDetails(database, condition) {
  const [recipes, allItems, materials] = await Promise.all([
    selectRecords(
      database,
      `SELECT * FROM recipes WHERE ${condition.sql} ORDER BY sortKey, id`,
      condition.params,
    ),
    selectItemsOfRecipes(database, condition),
    selectMaterialsOfRecipes(database, condition),
  ]);
  const itemsByRevision = groupByKey(allItems, item => item.revisionId);
  const materialsById = indexById(materials);
  return recipes.map(recipe => {
    const items = itemsByRevision.get(recipe.revisionId) ?? [];
    const materialIds = listMaterialIds({recipe, items});
    return {
      recipe,
      items,
      materials: materialIds.flatMap(id => materialsById.get(id) ?? []),
    };
  });
}

export function selectLiveRecipeDetails(database) {
  return selectRecipeDetails(database, {sql: 'deleted = 0', params: []});
}

export async function selectRecipeDetail(database, id) {
  const [detail] = await selectRecipeDetails(database, {
    sql: 'deleted = 0 AND id = ?',
    params: [id],
  });
  return detail ?? null;
}

export async function selectRecipesUsingMaterial(database, materialId) {
  const details = await selectRecipeDetails(database, {
    sql: `deleted = 0 AND (waxMaterialId = ? OR fragranceMaterialId = ?
      OR id IN (SELECT recipeId FROM recipeItems WHERE materialId = ? AND deleted = 0))`,
    params: [materialId, materialId, materialId],
  });
  return details.filter(detail => listMaterialIds(detail).includes(materialId));
}
