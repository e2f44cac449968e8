import {AppError} from './AppError';
import {
  calculateBatchCost,
  COSTING_INPUT_FIELDS,
  hasWholesalePrice,
} from './costing';
import {pickFields} from './objects';

export const SNAPSHOT_FORMAT_VERSION = 1;

const RECIPE_FIELDS = [
  'id',
  'name',
  'waxMaterialId',
  'fragranceMaterialId',
  ...COSTING_INPUT_FIELDS,
];
const ITEM_FIELDS = [
  'id',
  'materialId',
  'qtyPerCandle',
  'baseUnit',
  'position',
];
const MATERIAL_FIELDS = [
  'id',
  'name',
  'category',
  'packagePrice',
  'packageQty',
  'unit',
  'supplier',
];

export function isCostingSavable(costing) {
  return !costing.error && !costing.retailError && !costing.wholesaleError;
}

/** Freezes a recipe, its materials and every computed figure for one batch. */
export function createSnapshot({
  recipeDetail,
  candleCount,
  isPaidTier,
  currency,
}) {
  const {recipe, items, materials} = recipeDetail;
  const costing = calculateBatchCost({
    ...recipeDetail,
    candleCount,
    isPaidTier,
  });
  if (!isCostingSavable(costing)) {
    throw new AppError(
      'invalidRecipe',
      `Recipe ${recipe.id} has no valid price`,
    );
  }
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    currency,
    recipe: pickFields(recipe, RECIPE_FIELDS),
    items: items.map(item => pickFields(item, ITEM_FIELDS)),
    materials: materials.map(material => pickFields(material, MATERIAL_FIELDS)),
    costing,
  };
}

export const SUMMARY_FIGURE_FIELDS = [
  'waxG',
  'fragranceG',
  'itemsCost',
  'materialsCost',
  'laborCost',
  'overheadCost',
  'totalCost',
  'unitCost',
  'retailPrice',
  'retailFees',
];

/** Returns the figures that a batch row repeats, so that lists parse no snapshot. */
export function summarizeSnapshot({recipe, currency, costing}) {
  return {
    recipeName: recipe.name,
    currency,
    ...pickFields(costing, SUMMARY_FIGURE_FIELDS),
    targetMarginPct: costing.inputs.retailMarginPct,
    wholesalePrice: hasWholesalePrice(costing) ? costing.wholesalePrice : null,
  };
}

/**
 * Costs the snapshot's quantities at the current `materials` prices. Returns
 * null when a material is gone or changed base unit, or `currency` differs.
 */
export function repriceSnapshot(snapshot, materials, currency) {
  if (snapshot.currency !== currency) {
    return null;
  }
  const {recipe, items} = snapshot;
  const {candleCount, isPaidTier} = snapshot.costing;
  const costing = calculateBatchCost({
    recipe,
    items,
    materials,
    candleCount,
    isPaidTier,
  });
  return costing.error ? null : costing;
}
