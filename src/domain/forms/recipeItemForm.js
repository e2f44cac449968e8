import {object} from 'yup';
import {
  convertEnteredWeight,
  createNumberSchemas,
  parseNumberFields,
} from './formFields';

const NUMBER_FIELDS = ['qtyPerCandle'];

export function getRecipeItemValues(
  {materialId, baseUnit, qtyPerCandle},
  {formatInput, formatWeightInput},
) {
  return {
    materialId,
    baseUnit,
    qtyPerCandle:
      baseUnit === 'g'
        ? formatWeightInput(qtyPerCandle)
        : formatInput(qtyPerCandle),
  };
}

export function createRecipeItemSchema(formatter) {
  return object(createNumberSchemas(NUMBER_FIELDS, formatter));
}

/** Returns `item` with the form's edits. A quantity that was not edited keeps its exact value. */
export function applyRecipeItemValues(item, values, formatter) {
  const {materialId, baseUnit} = values;
  const initialValues = getRecipeItemValues(item, formatter);
  if (
    baseUnit === item.baseUnit &&
    values.qtyPerCandle === initialValues.qtyPerCandle
  ) {
    return {...item, materialId};
  }
  const {qtyPerCandle} = parseNumberFields(values, NUMBER_FIELDS, formatter);
  return {
    ...item,
    materialId,
    baseUnit,
    qtyPerCandle:
      baseUnit === 'g'
        ? convertEnteredWeight(qtyPerCandle, formatter)
        : qtyPerCandle,
  };
}
