import {isZero} from './decimal';
import {getBaseUnit} from './units';

/** Lists what a recipe consumes: its wax, its fragrance unless the load is 0, and its items. */
export function listMaterialSlots({recipe, items, materials}) {
  const createSlot = (role, materialId, baseUnit, qtyPerCandle) => ({
    role,
    baseUnit,
    qtyPerCandle,
    material: materials.find(material => material.id === materialId),
  });
  return [
    createSlot('wax', recipe.waxMaterialId, 'g'),
    ...(isZero(recipe.fragranceLoadPct)
      ? []
      : [createSlot('fragrance', recipe.fragranceMaterialId, 'g')]),
    ...items.map(item =>
      createSlot('item', item.materialId, item.baseUnit, item.qtyPerCandle),
    ),
  ];
}

/**
 * A material that changed between weight and piece on another device is
 * unusable, because the slot's quantity is in the previous `baseUnit`.
 */
export function isMaterialUsable(material, baseUnit) {
  if (!material || material.deleted) {
    return false;
  }
  return !baseUnit || baseUnit === getBaseUnit(material.unit);
}

export function hasAllItems({recipe, items}) {
  return (recipe.itemIds ?? []).every(id => items.some(item => item.id === id));
}

/** Returns the reason that a recipe cannot be costed, or null. */
export function findRecipeError(
  recipeDetail,
  slots = listMaterialSlots(recipeDetail),
) {
  if (!hasAllItems(recipeDetail)) {
    return {code: 'incompleteRecipe'};
  }
  const missingMaterials = slots
    .filter(slot => !isMaterialUsable(slot.material, slot.baseUnit))
    .map(slot => ({role: slot.role, name: slot.material?.name ?? null}));
  return missingMaterials.length > 0
    ? {code: 'missingMaterials', missingMaterials}
    : null;
}

export function listMaterialIds({recipe, items}) {
  const ids = [
    recipe.waxMaterialId,
    recipe.fragranceMaterialId,
    ...items.map(item => item.materialId),
  ];
  return [...new Set(ids.filter(Boolean))];
}

/**
 * Returns the field whose change the recipes that use `material` cannot
 * accept, with the names of those recipes, or null.
 */
export function findUsageConflict(material, editedMaterial, recipeDetails) {
  const recipes = recipeDetails.map(detail => detail.recipe);
  const slotRecipes = recipes.filter(
    recipe =>
      (recipe.waxMaterialId === material.id &&
        editedMaterial.category !== 'wax') ||
      (recipe.fragranceMaterialId === material.id &&
        editedMaterial.category !== 'fragrance'),
  );
  if (material.category !== editedMaterial.category && slotRecipes.length > 0) {
    return {
      field: 'category',
      recipeNames: slotRecipes.map(recipe => recipe.name),
    };
  }
  if (
    getBaseUnit(material.unit) !== getBaseUnit(editedMaterial.unit) &&
    recipes.length > 0
  ) {
    return {field: 'unit', recipeNames: recipes.map(recipe => recipe.name)};
  }
  return null;
}
