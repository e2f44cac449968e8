import {Decimal} from './decimal';
import {roundToPlaceRange} from './rounding';

const BASE_UNITS_PER_UNIT = {
  g: '1',
  kg: '1000',
  oz: '28.3495',
  lb: '453.592',
  piece: '1',
};

const MILLILITERS_PER_UNIT = {ml: '1', flOz: '29.5735'};

export function getBaseUnit(unit) {
  return unit === 'piece' ? 'piece' : 'g';
}

export function convertToBaseUnit(quantity, unit) {
  return new Decimal(quantity).times(BASE_UNITS_PER_UNIT[unit]);
}

export function convertFromGrams(grams, unit) {
  return new Decimal(grams).div(BASE_UNITS_PER_UNIT[unit]);
}

export function convertVolumeToGrams({volume, volumeUnit, density}) {
  const grams = new Decimal(volume)
    .times(MILLILITERS_PER_UNIT[volumeUnit])
    .times(density);
  return roundToPlaceRange(grams, 0, 2);
}

/** Returns the cost of one `unit` of the material, by default its base unit. */
export function calculateCostPerUnit(
  material,
  unit = getBaseUnit(material.unit),
) {
  return convertToBaseUnit(1, unit)
    .times(material.packagePrice)
    .div(convertToBaseUnit(material.packageQty, material.unit));
}
