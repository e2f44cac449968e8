import {string} from 'yup';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../constants/limits';
import {parseNumberField} from '../numberRules';
import {countCharacters} from '../text';
import {convertToBaseUnit} from '../units';

// Form values hold text as typed. Each form module converts a record to values,
// validates values with a Yup schema, and parses values back to record fields.

export function createTextSchema(maxLength, message) {
  return string().test(
    'length',
    message,
    (text = '') => countCharacters(text.trim()) <= maxLength,
  );
}

export const NAME_SCHEMA = createTextSchema(
  MAX_NAME_LENGTH,
  `Keep the name to ${MAX_NAME_LENGTH} characters`,
)
  .trim()
  .required('Enter a name');

export const NOTES_SCHEMA = createTextSchema(
  MAX_NOTES_LENGTH,
  'Keep notes to 10,000 characters',
);

export function createNumberSchemas(fieldNames, {decimalSeparator}) {
  return Object.fromEntries(
    fieldNames.map(name => [
      name,
      string().test('number', (text = '', context) => {
        const {message} = parseNumberField(text, name, decimalSeparator);
        return message ? context.createError({message}) : true;
      }),
    ]),
  );
}

/** Parses the named fields of `values`. An invalid field is undefined. */
export function parseNumberFields(values, fieldNames, {decimalSeparator}) {
  return Object.fromEntries(
    fieldNames.map(name => [
      name,
      parseNumberField(values[name] ?? '', name, decimalSeparator).value,
    ]),
  );
}

/** Converts a parsed weight from the display unit to exact grams. */
export function convertEnteredWeight(weight, {weightUnit}) {
  return weight && convertToBaseUnit(weight, weightUnit).toFixed();
}

/**
 * Keeps the parsed `fields` whose form value changed, so that a save rewrites
 * neither a weight shown rounded nor a value that sync has since replaced.
 */
export function pickEditedFields(fields, values, initialValues) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name]) =>
        JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
    ),
  );
}

export function getCopyName(name) {
  const suffix = ' copy';
  return (
    Array.from(name)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('') + suffix
  );
}
