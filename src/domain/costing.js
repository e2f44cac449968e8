import {Decimal, sumDecimals, toFraction} from './decimal';
import {pickFields} from './objects';
import {calculatePrice} from './pricing';
import {findRecipeError, listMaterialSlots} from './recipeMaterials';
import {applyTier, PAID_RECIPE_FIELDS} from './tiers';
import {convertToBaseUnit, getBaseUnit} from './units';

export const COSTING_INPUT_FIELDS = [
  'fillWeightG',
  'fragranceLoadPct',
  'wastePct',
  'retailMarginPct',
  ...PAID_RECIPE_FIELDS,
];

function calculateWeights({fillWeightG, fragranceLoadPct}, candleCount) {
  const fillG = new Decimal(fillWeightG).times(candleCount);
  const waxG = fillG.div(toFraction(fragranceLoadPct).plus(1));
  return {wax: waxG, fragrance: fillG.minus(waxG)};
}

function calculateLine({role, material, qtyPerCandle}, weights, candleCount) {
  const quantity =
    role === 'item'
      ? new Decimal(qtyPerCandle).times(candleCount)
      : weights[role];
  const packageBaseQty = convertToBaseUnit(material.packageQty, material.unit);
  return {
    role,
    name: material.name,
    category: material.category,
    baseUnit: getBaseUnit(material.unit),
    packagePrice: material.packagePrice,
    packageBaseQty: packageBaseQty.toFixed(),
    qtyPerCandle: qtyPerCandle ?? null,
    quantity: quantity.toFixed(),
    cost: quantity.times(material.packagePrice).div(packageBaseQty).toFixed(),
  };
}

function calculateCosts(lines, inputs, candleCount) {
  const sumRole = role =>
    sumDecimals(
      lines.filter(line => line.role === role).map(line => line.cost),
    );
  const waxCost = sumRole('wax');
  const fragranceCost = sumRole('fragrance');
  const itemsCost = sumRole('item');
  const materialsSubtotal = waxCost.plus(fragranceCost).plus(itemsCost);
  const wasteCost = materialsSubtotal.times(toFraction(inputs.wastePct));
  const materialsCost = materialsSubtotal.plus(wasteCost);
  const laborCost = new Decimal(inputs.laborMinutes)
    .times(inputs.laborRatePerHour)
    .div(60);
  const totalCost = materialsCost.plus(laborCost).plus(inputs.overheadPerBatch);
  return {
    waxCost: waxCost.toFixed(),
    fragranceCost: fragranceCost.toFixed(),
    itemsCost: itemsCost.toFixed(),
    materialsSubtotal: materialsSubtotal.toFixed(),
    wasteCost: wasteCost.toFixed(),
    materialsCost: materialsCost.toFixed(),
    laborCost: laborCost.toFixed(),
    overheadCost: inputs.overheadPerBatch,
    totalCost: totalCost.toFixed(),
    unitCost: totalCost.div(candleCount).toFixed(),
  };
}

function calculateRetail(unitCost, {retailMarginPct, feePct, feeFixed}) {
  const retail = calculatePrice({
    unitCost,
    marginPct: retailMarginPct,
    feePct,
    feeFixed,
  });
  return {
    retailError: retail.error,
    retailPrice: retail.price,
    retailFees: retail.fees,
    retailProfit: retail.profit,
    retailMarginPct: retail.marginPct,
  };
}

function calculateWholesale(unitCost, {wholesaleMarginPct}) {
  const wholesale = calculatePrice({unitCost, marginPct: wholesaleMarginPct});
  return {
    wholesaleError: wholesale.error,
    wholesalePrice: wholesale.price,
    wholesaleProfit: wholesale.profit,
    wholesaleMarginPct: wholesale.marginPct,
  };
}

/**
 * Costs and prices `candleCount` candles. The result is JSON-serializable, its
 * figures are unrounded decimal strings, and it holds every input that the
 * formulas show. A recipe that cannot be costed returns only `{error}`.
 */
export function calculateBatchCost({
  recipe,
  items,
  materials,
  candleCount,
  isPaidTier,
}) {
  const slots = listMaterialSlots({recipe, items, materials});
  const error = findRecipeError({recipe, items}, slots);
  if (error) {
    return {error};
  }
  const inputs = pickFields(
    applyTier(recipe, isPaidTier),
    COSTING_INPUT_FIELDS,
  );
  const weights = calculateWeights(inputs, candleCount);
  const lines = slots.map(slot => calculateLine(slot, weights, candleCount));
  const costs = calculateCosts(lines, inputs, candleCount);
  return {
    error: null,
    candleCount,
    isPaidTier,
    inputs,
    lines,
    waxG: weights.wax.toFixed(),
    fragranceG: weights.fragrance.toFixed(),
    ...costs,
    ...calculateRetail(costs.unitCost, inputs),
    ...(isPaidTier && calculateWholesale(costs.unitCost, inputs)),
  };
}

/** Returns one candle's material cost with waste, or null if the recipe cannot be costed. */
export function calculateMaterialsPerCandle(recipeDetail) {
  const costing = calculateBatchCost({
    ...recipeDetail,
    candleCount: 1,
    isPaidTier: false,
  });
  return costing.error ? null : costing.materialsCost;
}

/** Converts a load (percent of the wax) to a percentage of the whole candle. */
export function calculateFragranceSharePct(fragranceLoadPct) {
  return new Decimal(fragranceLoadPct)
    .div(toFraction(fragranceLoadPct).plus(1))
    .toFixed();
}

/** A wholesale margin of 0 means not set, so its price is not quoted. */
export function hasWholesalePrice(costing) {
  return (
    Boolean(costing.wholesalePrice) &&
    new Decimal(costing.inputs.wholesaleMarginPct).gt(0)
  );
}
