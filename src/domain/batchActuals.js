import {Decimal} from './decimal';
import {calculateProfit} from './pricing';
import {roundDecimalHalfUp} from './rounding';

const ZERO_YIELD_ACTUALS = {
  unitCost: null,
  marginPct: null,
  shortfallPoints: null,
  isBelowTarget: true,
};

/**
 * Returns a batch's unit cost and retail margin at its frozen price, using the
 * actual yield, or the planned count while no yield is recorded.
 */
export function calculateActuals(batch) {
  const candleCount = batch.actualYield ?? batch.plannedCount;
  if (candleCount === 0) {
    return ZERO_YIELD_ACTUALS;
  }
  // Extra candles need their own vessel and wick, but no more wax or labor.
  const extraCandleCount = Math.max(0, candleCount - batch.plannedCount);
  const itemsCostPerCandle = new Decimal(batch.itemsCost).div(
    batch.plannedCount,
  );
  const unitCost = itemsCostPerCandle
    .times(extraCandleCount)
    .plus(batch.totalCost)
    .div(candleCount);
  const {marginPct} = calculateProfit({
    price: batch.retailPrice,
    unitCost,
    fees: batch.retailFees,
  });
  const shortfall = new Decimal(
    roundDecimalHalfUp(batch.targetMarginPct, 1),
  ).minus(roundDecimalHalfUp(marginPct ?? batch.targetMarginPct, 1));
  return {
    extraCandleCount,
    itemsCostPerCandle: itemsCostPerCandle.toFixed(),
    unitCost: unitCost.toFixed(),
    marginPct,
    shortfallPoints: shortfall.toFixed(),
    isBelowTarget: shortfall.gt(0),
  };
}
