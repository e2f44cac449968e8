import {LOCALES} from '../../dev/fakes/locale';
import {createNumberFormat} from '../../src/domain/numberFormat';

function createFormat(
  languageTag,
  {currency = LOCALES[languageTag].currency, weightUnit = 'g'} = {},
) {
  return createNumberFormat({
    locale: {...LOCALES['en-US'], languageTag, ...LOCALES[languageTag]},
    currency,
    weightUnit,
  });
}

test.each([
  ['en-US', '$1,234,567.90'],
  ['de-DE', '1.234.567,90\u00a0€'],
  ['en-IN', '₹12,34,567.90'],
])('formats money for %s', (languageTag, expected) => {
  expect(createFormat(languageTag).formatMoney('1234567.895')).toBe(expected);
});

test('keeps digits that a double would lose', () => {
  expect(createFormat('en-US').formatMoney('90071992547409931.01')).toBe(
    '$90,071,992,547,409,931.01',
  );
});

test('uses Latin digits in a locale that has its own', () => {
  expect(createFormat('ar-EG', {currency: 'EGP'}).formatMoney('5')).toContain(
    '5.00',
  );
});

test('puts the minus sign before the symbol', () => {
  expect(createFormat('en-US').formatMoney('-1.5')).toBe('−$1.50');
});

test('shows a dash for a missing margin', () => {
  expect(createFormat('en-US').formatPercent(null)).toBe('–');
});

test('never shows a nonzero weight as zero', () => {
  expect(createFormat('en-US', {weightUnit: 'oz'}).formatWeight('0.1')).toBe(
    '0.0035 oz',
  );
});

test('shows a weight typed in ounces as it was typed', () => {
  expect(
    createFormat('en-US', {weightUnit: 'oz'}).formatWeightInput('201.9901875'),
  ).toBe('7.125');
});
