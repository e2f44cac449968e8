import {calculateMaterialsPerCandle} from './costing';
import {calculateChangePct} from './pricing';
import {roundDecimalHalfUp} from './rounding';

/**
 * Returns a recipe's material cost per candle as stored and with `editedMaterial`.
 * A cost is null if the recipe cannot be costed; `direction` is -1, 0 or 1.
 */
export function calculatePriceImpact(recipeDetail, editedMaterial) {
  const materials = recipeDetail.materials.map(material =>
    material.id === editedMaterial.id ? editedMaterial : material,
  );
  const previousCost = calculateMaterialsPerCandle(recipeDetail);
  const cost = calculateMaterialsPerCandle({...recipeDetail, materials});
  if (previousCost === null || cost === null) {
    return {
      previousCost,
      cost,
      isChanged: false,
      changePct: null,
      direction: 0,
    };
  }
  const changePct = calculateChangePct(previousCost, cost);
  return {
    previousCost,
    cost,
    isChanged:
      roundDecimalHalfUp(previousCost, 6) !== roundDecimalHalfUp(cost, 6),
    changePct,
    direction: Math.sign(roundDecimalHalfUp(changePct ?? cost, 1)),
  };
}
