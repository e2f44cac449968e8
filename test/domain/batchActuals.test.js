import fc from 'fast-check';
import {calculateActuals} from '../../src/domain/batchActuals';
import {createSnapshot, summarizeSnapshot} from '../../src/domain/snapshot';
import {COSTING_ARBITRARY} from '../helpers/arbitraries';

const BATCH = {
  plannedCount: 10,
  totalCost: '60',
  itemsCost: '20',
  retailPrice: '15',
  retailFees: '0',
  targetMarginPct: '60',
};

test('a batch that yields its plan is never flagged', () => {
  fc.assert(
    fc.property(
      COSTING_ARBITRARY,
      ({candleCount, isPaidTier, ...recipeDetail}) => {
        const summary = summarizeSnapshot(
          createSnapshot({
            recipeDetail,
            candleCount,
            isPaidTier,
            currency: 'USD',
          }),
        );
        expect(
          calculateActuals({
            ...summary,
            plannedCount: candleCount,
            actualYield: candleCount,
          }).isBelowTarget,
        ).toBe(false);
      },
    ),
    {numRuns: 1000},
  );
});

test('a short yield spreads the total over fewer candles', () => {
  expect(calculateActuals({...BATCH, actualYield: 8})).toMatchObject({
    unitCost: '7.5',
    marginPct: '50',
    isBelowTarget: true,
  });
});

test('candles above the plan add only their items', () => {
  expect(calculateActuals({...BATCH, actualYield: 16}).unitCost).toBe('4.5');
});

test('without a yield, the frozen unit cost is used', () => {
  expect(calculateActuals({...BATCH, actualYield: null}).unitCost).toBe('6');
});

test('a yield of 0 is flagged and has no unit cost', () => {
  expect(calculateActuals({...BATCH, actualYield: 0})).toMatchObject({
    unitCost: null,
    isBelowTarget: true,
  });
});

test('a shortfall that vanishes at one decimal place is not flagged', () => {
  const batch = {
    ...BATCH,
    plannedCount: 10000,
    totalCost: '60000',
    actualYield: 9999,
  };
  expect(calculateActuals(batch).isBelowTarget).toBe(false);
});
