import BaseDecimal from 'decimal.js';

/** The constructor for all money and quantity arithmetic. See rounding.js. */
export const Decimal = BaseDecimal.clone({
  precision: 40,
  rounding: BaseDecimal.ROUND_HALF_UP,
});

export function toFraction(percentage) {
  return new Decimal(percentage).div(100);
}

export function sumDecimals(values) {
  return Decimal.sum(0, ...values);
}

export function isZero(value) {
  return new Decimal(value).isZero();
}
