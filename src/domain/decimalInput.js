import {Decimal} from './decimal';

export const MAX_INTEGER_DIGITS = 9;
export const MAX_FRACTION_DIGITS = 6;

// The cent sign is excluded: ignoring it would read 50¢ as 50.00.
const CURRENCY_SIGN = '[A-Z]{0,3}[$£¤¥֏৳฿៛﷼＄￡￥₠-⃀]';
const CURRENCY_ABBREVIATION =
  '(?:kr|zł|Kč|Ft|lei|лв|CHF|Fr|RM|Rp|Rs|USD|EUR|GBP|CAD|AUD|NZD)\\.?|R|円|元';
const CURRENCY = `(?:${CURRENCY_SIGN}|${CURRENCY_ABBREVIATION})`;
const CURRENCY_PREFIX = new RegExp(`^([-−–]?)\\s*${CURRENCY}\\s*`);
const UNIT_SUFFIX = new RegExp(`\\s*(?:${CURRENCY}|%)$`);
const MINUS_PREFIX = /^[-−–]\s*/;

// Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16.
const NON_LATIN_DIGIT = /[٠-٩۰-۹０-９]/g;
const DIRECTION_MARK = /[\u200e\u200f\u061c]/g;

const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([., '])(?:\d{2}\1)+\d{3}$/;
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeNumberText(text, decimalSeparator) {
  return text
    .replace(DIRECTION_MARK, '')
    .replace(NON_LATIN_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace('٫', decimalSeparator)
    .replace(/[’‘٬]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '$1')
    .replace(UNIT_SUFFIX, '');
}

/** Splits at the last separator, unless that separator repeats and so groups digits. */
function splitAtDecimalSeparator(text) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const isDecimal = index >= 0 && text.indexOf(text[index]) === index;
  return isDecimal ? [text.slice(0, index), text.slice(index + 1)] : [text, ''];
}

function parseUnsignedText(text) {
  const [integerText, fractionText] = splitAtDecimalSeparator(text);
  const isIntegerWellFormed =
    /^\d*$/.test(integerText) ||
    THOUSANDS_GROUPING.test(integerText) ||
    INDIAN_GROUPING.test(integerText);
  if (!isIntegerWellFormed || !/^\d*$/.test(fractionText) || !/\d/.test(text)) {
    return null;
  }
  return new Decimal(`0${integerText.replace(/\D/g, '')}.${fractionText}0`);
}

/**
 * Parses a typed number into `{value}`, a plain decimal string, or `{error}`:
 * empty, negative, invalid, ambiguous or tooManyDigits. Comma and period are
 * both decimal separators; `decimalSeparator` decides only text like '1,250'.
 */
export function parseDecimalInput(text, decimalSeparator) {
  if (text.trim() === '') {
    return {error: 'empty'};
  }
  const signedText = normalizeNumberText(text, decimalSeparator);
  const unsignedText = signedText.replace(MINUS_PREFIX, '');
  const number = parseUnsignedText(unsignedText);
  if (number === null) {
    return {error: 'invalid'};
  }
  if (signedText !== unsignedText) {
    return {error: 'negative'};
  }
  const uncertainSeparator = DECIMAL_OR_THOUSANDS.exec(unsignedText)?.[1];
  if (uncertainSeparator && uncertainSeparator !== decimalSeparator) {
    return {error: 'ambiguous'};
  }
  if (
    number.gte(10 ** MAX_INTEGER_DIGITS) ||
    number.decimalPlaces() > MAX_FRACTION_DIGITS
  ) {
    return {error: 'tooManyDigits'};
  }
  return {value: number.toFixed()};
}

/** Returns unambiguous text for each reading of an `ambiguous` input. */
export function getAmbiguousReadings(text, decimalSeparator) {
  const [integerText, fractionText] = splitAtDecimalSeparator(
    normalizeNumberText(text, decimalSeparator),
  );
  return {
    thousandsText: integerText + fractionText,
    decimalText: parseUnsignedText(`${integerText}.${fractionText}`)
      .toFixed()
      .replace('.', decimalSeparator),
  };
}
