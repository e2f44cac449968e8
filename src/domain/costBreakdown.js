import {Decimal, isZero} from './decimal';

const COST_PARTS = [
  {key: 'wax', label: 'Wax', field: 'waxCost'},
  {key: 'fragrance', label: 'Fragrance', field: 'fragranceCost'},
  {key: 'items', label: 'Items', field: 'itemsCost'},
  {key: 'waste', label: 'Waste', field: 'wasteCost'},
  {key: 'labor', label: 'Labor', field: 'laborCost'},
  {key: 'overhead', label: 'Overhead', field: 'overheadCost'},
];

/** Returns each nonzero part of the batch total with its share in percent. */
export function calculateCostBreakdown(costing) {
  return COST_PARTS.filter(({field}) => !isZero(costing[field])).map(
    ({key, label, field}) => ({
      key,
      label,
      sharePct: new Decimal(costing[field])
        .div(costing.totalCost)
        .times(100)
        .toFixed(),
    }),
  );
}
