import fc from 'fast-check';
import {LOCALES} from '../../dev/fakes/locale';
import {parseDecimalInput} from '../../src/domain/decimalInput';
import {createNumberFormat} from '../../src/domain/numberFormat';
import referenceCases from '../fixtures/decimal_input.json';
import {createDecimalArbitrary} from '../helpers/arbitraries';

test.each(referenceCases)(
  'parses $text with separator $decimalSeparator',
  ({text, decimalSeparator, expected}) => {
    expect(parseDecimalInput(text, decimalSeparator)).toEqual(expected);
  },
);

test.each([
  ['R$ 12,50', '12.5'],
  ['₹1,23,456.78', '123456.78'],
  ['199 kr', '199'],
  ['CHF 1’250.50', '1250.5'],
  ['8 %', '8'],
  ['1250,500', '1250.5'],
  ['1 250,500', '1250.5'],
  ['1,250,000', '1250000'],
  ['٤٥٫٥', '45.5'],
  ['１２', '12'],
  ['999999999.999999', '999999999.999999'],
  ['0.000001', '0.000001'],
])('reads %p as %s', (text, value) => {
  expect(parseDecimalInput(text, '.')).toEqual({value});
});

test.each([
  ['50¢', 'invalid'],
  ['10 kg', 'invalid'],
  ['1 2', 'invalid'],
  ['12,34.5', 'invalid'],
  ['1,250.5.0', 'invalid'],
  ['1,000 000', 'invalid'],
  ['½', 'invalid'],
  ['5²', 'invalid'],
  ['$', 'invalid'],
  ['0x10', 'invalid'],
  ['Infinity', 'invalid'],
  ['-$3', 'negative'],
  ['$-3', 'negative'],
  ['−3', 'negative'],
  ['$1,250', 'ambiguous'],
])('refuses %p as %s', (text, error) => {
  expect(parseDecimalInput(text, '.')).toEqual({error});
});

test.each(Object.keys(LOCALES))(
  'reads back what a form shows in %s',
  languageTag => {
    const locale = {languageTag, ...LOCALES[languageTag]};
    const {formatInput} = createNumberFormat({
      locale,
      currency: locale.currency,
      weightUnit: 'g',
    });
    fc.assert(
      fc.property(createDecimalArbitrary(0, 99999999, 3), value => {
        expect(
          parseDecimalInput(formatInput(value), locale.decimalSeparator),
        ).toEqual({value});
      }),
    );
  },
);

test('any text gives a value or an error, never an exception', () => {
  const text = fc.string({unit: fc.constantFrom(..."0123456789.,' -$%e")});
  fc.assert(
    fc.property(text, input => {
      expect(Object.keys(parseDecimalInput(input, ','))).toHaveLength(1);
    }),
    {numRuns: 2000},
  );
});
