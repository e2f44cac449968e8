import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

// A calendar date is a local 'YYYY-MM-DD' string. It never passes through UTC,
// and string order is date order.

export function toCalendarDate(date) {
  return formatISO(date, {representation: 'date'});
}

/** Returns the start of `calendarDate` in the device's time zone. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
}

export function isCalendarDate(value) {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    isValid(parseCalendarDate(value))
  );
}

/** Accepts only the `toISOString` form, in which string order is time order. */
export function isTimestamp(value) {
  return (
    typeof value === 'string' &&
    /^[0-8]\d{3}-/.test(value) &&
    new Date(value).toJSON() === value
  );
}

/** Returns the local day of `date` at the local hour and minute of `time`. */
export function combineDateAndTime(date, time) {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}
