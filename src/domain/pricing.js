import {Decimal, isZero, toFraction} from './decimal';

/** Returns the share of the price that is left to cover cost. */
function calculateCostShare(marginPct, feePct) {
  return toFraction(new Decimal(100).minus(marginPct).minus(feePct));
}

export function isMarginAchievable(marginPct, feePct) {
  return calculateCostShare(marginPct, feePct).gt(0);
}

/** Returns the price as a multiple of cost, before any fixed fee. */
export function calculatePriceMultiple(marginPct, feePct) {
  return new Decimal(1).div(calculateCostShare(marginPct, feePct)).toFixed();
}

/** Returns the profit and the margin at `price`. The margin is null when the price is 0. */
export function calculateProfit({price, unitCost, fees}) {
  const profit = new Decimal(price).minus(unitCost).minus(fees);
  return {
    profit: profit.toFixed(),
    marginPct: isZero(price) ? null : profit.div(price).times(100).toFixed(),
  };
}

/** Returns the price that yields `marginPct` after fees, or a named error in its place. */
export function calculatePrice({
  unitCost,
  marginPct,
  feePct = '0',
  feeFixed = '0',
}) {
  if (!isMarginAchievable(marginPct, feePct)) {
    return {
      error: 'marginTooHigh',
      price: null,
      fees: null,
      profit: null,
      marginPct: null,
    };
  }
  const price = new Decimal(unitCost)
    .plus(feeFixed)
    .div(calculateCostShare(marginPct, feePct));
  const fees = price.times(toFraction(feePct)).plus(feeFixed);
  return {
    error: null,
    price: price.toFixed(),
    fees: fees.toFixed(),
    ...calculateProfit({price, unitCost, fees}),
  };
}

/** Returns the change from `previousValue` in percent, or null when that is 0. */
export function calculateChangePct(previousValue, value) {
  return isZero(previousValue)
    ? null
    : new Decimal(value)
        .minus(previousValue)
        .div(previousValue)
        .times(100)
        .toFixed();
}
