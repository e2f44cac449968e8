import {object, string} from 'yup';
import {RETAIL_MARGIN_MESSAGE} from '../../constants/messages';
import {COSTING_INPUT_FIELDS} from '../costing';
import {isZero} from '../decimal';
import {isMarginAchievable} from '../pricing';
import {applyTier, PAID_RECIPE_FIELDS} from '../tiers';
import {
  convertEnteredWeight,
  createNumberSchemas,
  NAME_SCHEMA,
  parseNumberFields,
} from './formFields';

const MONEY_FIELDS = ['laborRatePerHour', 'overheadPerBatch', 'feeFixed'];

export const NEW_RECIPE_VALUES = {
  name: '',
  waxMaterialId: null,
  fragranceMaterialId: null,
  items: [],
  ...Object.fromEntries(COSTING_INPUT_FIELDS.map(name => [name, ''])),
};

export function getRecipeValues(recipe, {formatInput, formatWeightInput}) {
  const formatOptionalInput = name =>
    isZero(recipe[name])
      ? ''
      : formatInput(recipe[name], MONEY_FIELDS.includes(name) ? 2 : 0);
  return {
    name: recipe.name,
    waxMaterialId: recipe.waxMaterialId,
    fragranceMaterialId: recipe.fragranceMaterialId,
    items: recipe.itemCopies,
    ...Object.fromEntries(
      COSTING_INPUT_FIELDS.map(name => [name, formatOptionalInput(name)]),
    ),
    fillWeightG: formatWeightInput(recipe.fillWeightG),
    fragranceLoadPct: formatInput(recipe.fragranceLoadPct),
  };
}

export function parseRecipeValues(values, formatter) {
  const numbers = parseNumberFields(values, COSTING_INPUT_FIELDS, formatter);
  return {
    name: values.name?.trim(),
    waxMaterialId: values.waxMaterialId,
    fragranceMaterialId: values.fragranceMaterialId,
    items: values.items,
    ...numbers,
    fillWeightG: convertEnteredWeight(numbers.fillWeightG, formatter),
  };
}

/** Parses the form. A fill weight that still shows `source`'s keeps its exact grams. */
export function parseRecipeDraft(values, source, formatter) {
  const fields = parseRecipeValues(values, formatter);
  const storedWeightG = source?.recipe.fillWeightG;
  const isWeightUnedited =
    storedWeightG &&
    values.fillWeightG === formatter.formatWeightInput(storedWeightG);
  return isWeightUnedited ? {...fields, fillWeightG: storedWeightG} : fields;
}

/** A paid field is not validated while it is locked, so one that does not parse is stored as 0. */
export function getNewRecipeFields(draft) {
  return {
    ...draft,
    ...Object.fromEntries(
      PAID_RECIPE_FIELDS.map(name => [name, draft[name] ?? '0']),
    ),
  };
}

export function createRecipeSchema(formatter, isPaidTier) {
  const numberSchemas = createNumberSchemas(
    COSTING_INPUT_FIELDS.filter(
      name => isPaidTier || !PAID_RECIPE_FIELDS.includes(name),
    ),
    formatter,
  );
  const parseSiblings = context =>
    applyTier(parseRecipeValues(context.parent, formatter), isPaidTier);
  return object({
    name: NAME_SCHEMA,
    waxMaterialId: string().required('Choose a wax'),
    fragranceMaterialId: string()
      .nullable()
      .test(
        'required',
        'Choose a fragrance, or set the load to 0',
        (materialId, context) => {
          const {fragranceLoadPct = '0'} = parseSiblings(context);
          return Boolean(materialId) || isZero(fragranceLoadPct);
        },
      ),
    ...numberSchemas,
    retailMarginPct: numberSchemas.retailMarginPct.test(
      'total',
      RETAIL_MARGIN_MESSAGE,
      (_, context) => {
        const {retailMarginPct = '0', feePct = '0'} = parseSiblings(context);
        return isMarginAchievable(retailMarginPct, feePct);
      },
    ),
  });
}
