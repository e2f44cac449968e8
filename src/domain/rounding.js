import {Decimal} from './decimal';

// A repeating quotient leaves an error in the last of the 40 working digits, so
// an exact half cent can arrive as 0.00499...9. Rounding to 30 significant
// digits first restores the exact value.
const RELIABLE_DIGITS = 30;

function roundToDecimal(value, decimalPlaces) {
  return new Decimal(value)
    .toSignificantDigits(RELIABLE_DIGITS)
    .toDecimalPlaces(decimalPlaces);
}

/** Returns `value` with exactly `decimalPlaces` places, such as '6.45'. */
export function roundDecimalHalfUp(value, decimalPlaces) {
  return roundToDecimal(value, decimalPlaces).toFixed(decimalPlaces);
}

/** Rounds to `maxPlaces`, then drops trailing zeros down to `minPlaces`. */
export function roundToPlaceRange(value, minPlaces, maxPlaces) {
  const rounded = roundToDecimal(value, maxPlaces);
  return rounded.toFixed(Math.max(minPlaces, rounded.decimalPlaces()));
}

/** Returns the decimal places that show two significant digits of `value`. */
export function countPlacesForTwoDigits(value) {
  return Math.max(0, 1 - new Decimal(value).toSignificantDigits(2).e);
}

/** Rounds a cost per unit so that a nonzero cost never reads as zero. */
export function roundCostPerUnit(value) {
  const cost = new Decimal(value);
  return cost.gt(0) && cost.lt('0.001')
    ? roundDecimalHalfUp(cost, countPlacesForTwoDigits(cost))
    : roundToPlaceRange(cost, 2, 4);
}
