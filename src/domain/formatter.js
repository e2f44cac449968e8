import {createDateFormat} from './dateFormat';
import {createNumberFormat} from './numberFormat';

/** Returns every display function that screens and exports use. */
export function createFormatter({locale, currency, weightUnit, today}) {
  return {
    ...createNumberFormat({locale, currency, weightUnit}),
    ...createDateFormat({today, uses24HourClock: locale.uses24HourClock}),
  };
}
