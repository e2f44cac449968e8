import {FLAME_LABELS} from '../constants/batches';
import {pluralize} from './text';
import {calculateCostPerUnit} from './units';

// User-facing phrases that more than one screen or export shows.

const MAX_LISTED_NAMES = 5;
const MISSING_ROLE_LABELS = {
  wax: 'a wax',
  fragrance: 'a fragrance',
  item: 'an item',
};
const MELT_POOL_PHRASES = {
  none: 'No melt pool',
  partial: 'Partial melt pool',
  full: 'Full melt pool',
  tunneling: 'Tunneling',
};
const SOOT_PHRASES = {
  none: 'No soot',
  light: 'Light soot',
  heavy: 'Heavy soot',
};

export function joinNames(names) {
  const hiddenCount = names.length - MAX_LISTED_NAMES;
  const parts =
    hiddenCount > 0
      ? [...names.slice(0, MAX_LISTED_NAMES), `${hiddenCount} more`]
      : names;
  return parts.length === 1
    ? parts[0]
    : `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`;
}

/** Returns the unit that a material's cost is shown in. */
export function getDisplayUnit(material, {weightUnit}) {
  return material.unit === 'piece' ? 'piece' : weightUnit;
}

export function describeCostPerUnit(material, formatter) {
  const unit = getDisplayUnit(material, formatter);
  return {
    cost: formatter.formatCostPerUnit(calculateCostPerUnit(material, unit)),
    unitLabel: `per ${unit}`,
  };
}

export function describePackage({packagePrice, packageQty, unit}, formatter) {
  const unitSuffix = unit === 'piece' ? '' : ` ${unit}`;
  return `${formatter.formatExactMoney(packagePrice)} for ${formatter.formatNumber(packageQty)}${unitSuffix}`;
}

export function describeRecipe({fillWeightG, fragranceLoadPct}, formatter) {
  return `${formatter.formatEnteredWeight(fillWeightG)} fill · ${formatter.formatExactPercent(fragranceLoadPct)} fragrance`;
}

/** Returns a short `label` and a full `message` for the `error` of a costing. */
export function describeRecipeError(error) {
  if (error.code === 'incompleteRecipe') {
    return {
      label: 'Still syncing',
      message:
        'Some of this recipe’s items haven’t arrived from your other device yet. Its price shows once they have, or once you save it here.',
    };
  }
  const {missingMaterials} = error;
  const names = missingMaterials.map(
    ({role, name}) => name ?? MISSING_ROLE_LABELS[role],
  );
  const count = missingMaterials.length;
  return {
    label:
      count === 1
        ? `Needs ${MISSING_ROLE_LABELS[missingMaterials[0].role]}`
        : `Needs ${count} materials`,
    message: `This recipe can’t be priced without ${joinNames(names)}. Replace or remove ${pluralize(count, 'it', 'them')} in the recipe.`,
  };
}

export function describeYield({actualYield, plannedCount}, {formatNumber}) {
  return actualYield === null
    ? `${formatNumber(plannedCount)} planned`
    : `${formatNumber(actualYield)} of ${formatNumber(plannedCount)}`;
}

export function describeObservations(
  {meltPool, meltPoolDepthMm, flame, soot},
  {formatNumber},
) {
  return {
    meltPool: MELT_POOL_PHRASES[meltPool],
    depth:
      meltPoolDepthMm === null
        ? null
        : `${formatNumber(meltPoolDepthMm)} mm deep`,
    flame: flame === 'steady' ? 'Steady flame' : FLAME_LABELS[flame],
    soot: SOOT_PHRASES[soot],
  };
}
