import {Decimal} from '../../src/domain/decimal';
import {roundCostPerUnit, roundDecimalHalfUp} from '../../src/domain/rounding';

test.each([
  ['6.445', 2, '6.45'],
  ['1.005', 2, '1.01'],
  ['6.4449999', 2, '6.44'],
  ['2', 2, '2.00'],
  ['-2.345', 2, '-2.35'],
  ['-0.001', 2, '0.00'],
  ['2.5', 0, '3'],
  ['123456789012345678901234.565', 2, '123456789012345678901234.57'],
])('rounds %s to %i places as %s', (value, decimalPlaces, expected) => {
  expect(roundDecimalHalfUp(value, decimalPlaces)).toBe(expected);
});

test('an exact half cent rounds up after a repeating division', () => {
  expect(
    roundDecimalHalfUp(new Decimal(1).div(3).times('0.165').toFixed(), 2),
  ).toBe('0.06');
});

test.each([
  ['0.0045', '0.0045'],
  ['0.062', '0.062'],
  ['1.8', '1.80'],
  ['0.06283', '0.0628'],
  ['0.00045678', '0.00046'],
  ['0.0000000123', '0.000000012'],
  ['0.0009999', '0.0010'],
  ['0', '0.00'],
])('shows a cost per unit of %s as %s', (value, expected) => {
  expect(roundCostPerUnit(value)).toBe(expected);
});
