import {Decimal} from './decimal';
import {
  countPlacesForTwoDigits,
  roundCostPerUnit,
  roundDecimalHalfUp,
  roundToPlaceRange,
} from './rounding';
import {MAX_FRACTION_DIGITS} from './decimalInput';
import {convertFromGrams} from './units';

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const INDIAN_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;
const AFFIXED_DIGITS = /^(\P{Nd}*)(.*\p{Nd})(\P{Nd}*)$/u;
const WEIGHT_PLACES = {g: 1, oz: 2};

/**
 * Intl takes a double, so it formats only a sample amount, from which the
 * symbol position and grouping style are read. Digits come from decimal.js.
 */
function getCurrencyLayout(languageTag, currency) {
  const sample = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    numberingSystem: 'latn',
  }).format(1000000);
  const [, prefix, digits, suffix] = AFFIXED_DIGITS.exec(sample);
  return {
    prefix,
    suffix,
    groupBoundary: /^10\D00\D000/.test(digits)
      ? INDIAN_BOUNDARY
      : THOUSANDS_BOUNDARY,
  };
}

/** Returns display functions for decimal strings in one locale, currency and weight unit. */
export function createNumberFormat({locale, currency, weightUnit}) {
  const {decimalSeparator, groupingSeparator} = locale;
  const {prefix, suffix, groupBoundary} = getCurrencyLayout(
    locale.languageTag,
    currency,
  );

  function localizeDigits(roundedText, before = '', after = '') {
    const sign = roundedText.startsWith('-') ? '−' : '';
    const [integerText, fractionText] = roundedText.replace('-', '').split('.');
    const grouped = integerText.replace(groupBoundary, groupingSeparator);
    const fraction = fractionText ? decimalSeparator + fractionText : '';
    return sign + before + grouped + fraction + after;
  }

  const localizeMoney = roundedText =>
    localizeDigits(roundedText, prefix, suffix);

  function formatNumber(value, maxPlaces = MAX_FRACTION_DIGITS, minPlaces = 0) {
    return localizeDigits(roundToPlaceRange(value, minPlaces, maxPlaces));
  }

  /** A nonzero weight that would round to 0 shows two significant digits. */
  function roundWeight(grams) {
    const weight = convertFromGrams(grams, weightUnit);
    const rounded = roundDecimalHalfUp(weight, WEIGHT_PLACES[weightUnit]);
    return Number(rounded) === 0 && weight.gt(0)
      ? roundToPlaceRange(weight, 0, countPlacesForTwoDigits(weight))
      : rounded;
  }

  /** Keeps a weight that was typed in this unit exact, and rounds a converted one. */
  function roundEnteredWeight(grams) {
    const weight = convertFromGrams(grams, weightUnit);
    const isExact = weight.decimalPlaces() <= MAX_FRACTION_DIGITS;
    return (isExact ? weight : new Decimal(roundWeight(grams))).toFixed();
  }

  function formatInput(value, minPlaces = 0) {
    return value === null
      ? ''
      : roundToPlaceRange(value, minPlaces, MAX_FRACTION_DIGITS).replace(
          '.',
          decimalSeparator,
        );
  }

  const formatWeight = grams =>
    `${localizeDigits(roundWeight(grams))} ${weightUnit}`;

  return {
    weightUnit,
    decimalSeparator,
    currencyAffixes: {prefix: prefix.trim(), suffix: suffix.trim()},
    formatNumber,
    formatWeight,
    roundWeight,
    formatInput,
    formatWeightInput: grams => formatInput(grams && roundEnteredWeight(grams)),
    formatEnteredWeight: grams =>
      `${localizeDigits(roundEnteredWeight(grams))} ${weightUnit}`,
    formatMoney: value => localizeMoney(roundDecimalHalfUp(value, 2)),
    formatExactMoney: value =>
      localizeMoney(roundToPlaceRange(value, 2, MAX_FRACTION_DIGITS)),
    formatCostPerUnit: value => localizeMoney(roundCostPerUnit(value)),
    formatPercent: (value, minPlaces = 0) =>
      value === null ? '–' : `${formatNumber(value, 1, minPlaces)}%`,
    formatExactPercent: value => `${formatNumber(value)}%`,
    formatQuantity: (quantity, baseUnit) =>
      baseUnit === 'g' ? formatWeight(quantity) : formatNumber(quantity),
    formatExactQuantity: (quantity, baseUnit) =>
      baseUnit === 'g'
        ? `${formatNumber(convertFromGrams(quantity, weightUnit))} ${weightUnit}`
        : formatNumber(quantity),
  };
}
