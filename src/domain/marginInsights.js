import {groupByKey} from './objects';
import {compareText} from './text';

// Sort keys are doubles: they order rows and are never shown. A batch with a
// yield of 0 lost everything, so it ranks as the lowest margin and highest cost.
function getMarginSortKey({actualYield, actuals}) {
  return actualYield === 0
    ? -Number.MAX_VALUE
    : Number(actuals.marginPct ?? Number.MAX_VALUE);
}

function getCostSortKey({actuals}) {
  return -Number(actuals.unitCost ?? Number.MAX_VALUE);
}

function sortByKey(batches, getKey) {
  return batches
    .map(batch => ({batch, key: getKey(batch)}))
    .sort((left, right) => left.key - right.key)
    .map(({batch}) => batch);
}

/**
 * Orders `batches` (newest first, each with `actuals`) into `{currency, batches}`
 * groups. Only the cost order has more than one: amounts in different
 * currencies are never ranked together.
 */
export function sortMarginInsights(batches, sortOrder) {
  if (sortOrder === 'cost') {
    return [...groupByKey(batches, batch => batch.currency)]
      .sort(([left], [right]) => compareText(left, right))
      .map(([currency, group]) => ({
        currency,
        batches: sortByKey(group, getCostSortKey),
      }));
  }
  return [
    {
      currency: null,
      batches:
        sortOrder === 'margin' ? sortByKey(batches, getMarginSortKey) : batches,
    },
  ];
}
