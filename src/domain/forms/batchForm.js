import {object, string} from 'yup';
import {DEFAULT_CURE_DAYS} from '../../constants/limits';
import {addCalendarDays, countDaysBetween} from '../dates';
import {pickFields} from '../objects';
import {
  convertEnteredWeight,
  createNumberSchemas,
  NOTES_SCHEMA,
  parseNumberFields,
} from './formFields';

const NUMBER_FIELDS = ['plannedCount', 'actualYield', 'wasteG'];
const DATE_FIELDS = ['pourDate', 'cureDate', 'firstTestDate'];

export function getNewBatchValues(plannedCount, today) {
  const cureDate = addCalendarDays(today, DEFAULT_CURE_DAYS);
  return {
    plannedCount: String(plannedCount),
    actualYield: '',
    wasteG: '',
    pourDate: today,
    cureDate,
    firstTestDate: cureDate,
    hasCureReminder: false,
    hasTestReminder: false,
    notes: '',
    photoUri: null,
  };
}

export function getBatchValues(batch, {formatInput, formatWeightInput}) {
  return {
    plannedCount: String(batch.plannedCount),
    actualYield: formatInput(batch.actualYield),
    wasteG: formatWeightInput(batch.wasteG),
    ...pickFields(batch, [...DATE_FIELDS, 'notes', 'photoUri']),
    hasCureReminder: batch.cureReminderId !== null,
    hasTestReminder: batch.testReminderId !== null,
  };
}

/** Sets one date of a new batch. Later dates that still have their default follow it. */
export function changeNewBatchDate(values, fieldName, date) {
  const changed = {...values, [fieldName]: date};
  const hasDefaultCure =
    countDaysBetween(values.pourDate, values.cureDate) === DEFAULT_CURE_DAYS;
  if (fieldName === 'pourDate' && hasDefaultCure) {
    changed.cureDate = addCalendarDays(date, DEFAULT_CURE_DAYS);
  }
  if (
    fieldName !== 'firstTestDate' &&
    values.firstTestDate === values.cureDate
  ) {
    changed.firstTestDate = changed.cureDate;
  }
  return changed;
}

function createLaterDateSchema(message) {
  return string().test(
    'order',
    message,
    (date, context) => date >= context.parent.pourDate,
  );
}

export function createBatchSchema(formatter) {
  return object({
    ...createNumberSchemas(NUMBER_FIELDS, formatter),
    cureDate: createLaterDateSchema(
      'The cure date can’t be before the pour date',
    ),
    firstTestDate: createLaterDateSchema(
      'The first test can’t be before the pour date',
    ),
    notes: NOTES_SCHEMA,
  });
}

export function parseBatchValues(values, formatter) {
  const numbers = parseNumberFields(values, NUMBER_FIELDS, formatter);
  return {
    ...numbers,
    wasteG: convertEnteredWeight(numbers.wasteG, formatter),
    ...pickFields(values, [
      ...DATE_FIELDS,
      'hasCureReminder',
      'hasTestReminder',
      'photoUri',
    ]),
    notes: values.notes.trim(),
  };
}
