import fc from 'fast-check';
import {Decimal} from '../../src/domain/decimal';

/** A decimal string with `decimalPlaces` places, from `min` to `max` units of its last place. */
export function createDecimalArbitrary(min, max, decimalPlaces = 2) {
  return fc
    .integer({min, max})
    .map(units => new Decimal(units).div(10 ** decimalPlaces).toFixed());
}

function createMaterialArbitrary(id, category, units) {
  return fc.record({
    id: fc.constant(id),
    name: fc.constant(id),
    category: fc.constant(category),
    packagePrice: createDecimalArbitrary(1, 100000000),
    packageQty: createDecimalArbitrary(1, 1000000),
    unit: fc.constantFrom(...units),
  });
}

const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'];

/** A valid argument of calculateBatchCost. */
export const COSTING_ARBITRARY = fc.record({
  materials: fc.tuple(
    createMaterialArbitrary('wax', 'wax', WEIGHT_UNITS),
    createMaterialArbitrary('oil', 'fragrance', WEIGHT_UNITS),
    createMaterialArbitrary('jar', 'vessel', ['piece']),
  ),
  items: fc.array(
    fc.record({
      materialId: fc.constant('jar'),
      qtyPerCandle: createDecimalArbitrary(1, 500),
    }),
    {maxLength: 3},
  ),
  recipe: fc.record({
    waxMaterialId: fc.constant('wax'),
    fragranceMaterialId: fc.constant('oil'),
    fillWeightG: createDecimalArbitrary(1, 500000),
    fragranceLoadPct: createDecimalArbitrary(0, 5000),
    wastePct: createDecimalArbitrary(0, 10000),
    laborMinutes: createDecimalArbitrary(0, 600, 0),
    laborRatePerHour: createDecimalArbitrary(0, 10000),
    overheadPerBatch: createDecimalArbitrary(0, 10000),
    feePct: createDecimalArbitrary(0, 1999),
    feeFixed: createDecimalArbitrary(0, 200),
    retailMarginPct: createDecimalArbitrary(0, 8000),
    wholesaleMarginPct: createDecimalArbitrary(0, 9999),
  }),
  candleCount: fc.integer({min: 1, max: 10000}),
  isPaidTier: fc.boolean(),
});
