import {
  FLAME_LABELS,
  HOT_THROW_SCORES,
  MELT_POOL_LABELS,
  SOOT_LABELS,
} from '../constants/batches';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RECIPE_ITEMS,
} from '../constants/limits';
import {CATEGORIES, PACKAGE_UNITS, WEIGHT_UNITS} from '../constants/materials';
import {COSTING_INPUT_FIELDS} from './costing';
import {isCalendarDate, isTimestamp} from './dates';
import {isInRange, NUMBER_RULES} from './numberRules';
import {SNAPSHOT_FORMAT_VERSION, SUMMARY_FIGURE_FIELDS} from './snapshot';
import {countCharacters} from './text';

// The stored fields of each record type, each with the predicate that a local
// write and a pulled record must both satisfy.

const matchPattern = pattern => value =>
  typeof value === 'string' && pattern.test(value);
const matchOneOf = values => value => values.includes(value);
const matchNullable = isValid => value => value === null || isValid(value);
const matchArray = isValid => value =>
  Array.isArray(value) && value.every(isValid);
const matchText = maxLength => value =>
  typeof value === 'string' && countCharacters(value) <= maxLength;
const matchShape = validators => value =>
  findInvalidField(validators, value) === undefined;

export const isId = matchPattern(/^[\w:-]{1,80}$/);
const isPhotoFileName = matchPattern(/^photos\/[\w-]{1,80}\.jpg$/);
const isDecimal = matchPattern(/^-?\d+(\.\d+)?$/);
const isCurrencyCode = matchPattern(/^[A-Z]{3}$/);
const isName = value =>
  matchText(MAX_NAME_LENGTH)(value) && value.trim() !== '';
const isCategory = matchOneOf(Object.keys(CATEGORIES));
const isBaseUnit = matchOneOf(['g', 'piece']);

function createNumberValidators(...fieldNames) {
  return Object.fromEntries(
    fieldNames.map(name => {
      const rule = NUMBER_RULES[name];
      const hasType = rule.isInteger ? Number.isInteger : isDecimal;
      const isValid = value => hasType(value) && isInRange(value, rule);
      return [
        name,
        rule.emptyValue === null ? matchNullable(isValid) : isValid,
      ];
    }),
  );
}

function createDecimalValidators(...fieldNames) {
  return Object.fromEntries(fieldNames.map(name => [name, isDecimal]));
}

const COSTING_INPUTS = createNumberValidators(...COSTING_INPUT_FIELDS);

const ITEM_CONTENTS = {
  materialId: isId,
  ...createNumberValidators('qtyPerCandle'),
  baseUnit: isBaseUnit,
};

const isCosting = matchShape({
  candleCount: Number.isInteger,
  inputs: matchShape(COSTING_INPUTS),
  lines: matchArray(
    matchShape({
      name: isName,
      category: isCategory,
      baseUnit: isBaseUnit,
      qtyPerCandle: matchNullable(isDecimal),
      ...createDecimalValidators(
        'packagePrice',
        'packageBaseQty',
        'quantity',
        'cost',
      ),
    }),
  ),
  ...createDecimalValidators(
    ...SUMMARY_FIGURE_FIELDS,
    'waxCost',
    'fragranceCost',
    'materialsSubtotal',
    'wasteCost',
    'retailProfit',
  ),
  retailMarginPct: matchNullable(isDecimal),
  wholesalePrice: value => value === undefined || isDecimal(value),
});

const isSnapshot = matchShape({
  formatVersion: matchOneOf([SNAPSHOT_FORMAT_VERSION]),
  currency: isCurrencyCode,
  recipe: matchShape({name: isName, ...COSTING_INPUTS}),
  items: matchArray(
    matchShape({materialId: isId, ...createDecimalValidators('qtyPerCandle')}),
  ),
  materials: matchArray(matchShape({id: isId})),
  costing: isCosting,
});

export const RECORD_FIELDS = {
  material: {
    createdAt: isTimestamp,
    name: isName,
    category: isCategory,
    ...createNumberValidators('packagePrice', 'packageQty'),
    unit: matchOneOf(PACKAGE_UNITS),
    supplier: matchNullable(matchText(MAX_NAME_LENGTH)),
  },
  recipe: {
    createdAt: isTimestamp,
    name: isName,
    waxMaterialId: isId,
    fragranceMaterialId: matchNullable(isId),
    ...COSTING_INPUTS,
    itemIds: ids => matchArray(isId)(ids) && ids.length <= MAX_RECIPE_ITEMS,
    itemCopies: matchArray(matchShape({id: isId, ...ITEM_CONTENTS})),
    revisionId: isId,
  },
  recipeItem: {
    createdAt: isTimestamp,
    recipeId: isId,
    ...ITEM_CONTENTS,
    position: Number.isInteger,
    revisionId: isId,
  },
  batch: {
    createdAt: isTimestamp,
    recipeId: isId,
    snapshot: isSnapshot,
    ...createNumberValidators('plannedCount', 'actualYield', 'wasteG'),
    notes: matchText(MAX_NOTES_LENGTH),
    pourDate: isCalendarDate,
    cureDate: isCalendarDate,
    firstTestDate: isCalendarDate,
    photoUri: matchNullable(isPhotoFileName),
    status: matchOneOf(['poured', 'curing', 'complete']),
    statusBeforeComplete: matchOneOf([null, 'poured', 'curing']),
    cureReminderId: matchNullable(isId),
    testReminderId: matchNullable(isId),
  },
  burnTest: {
    createdAt: isTimestamp,
    batchId: isId,
    testedAt: isTimestamp,
    ...createNumberValidators('elapsedMin', 'meltPoolDepthMm'),
    meltPool: matchOneOf(Object.keys(MELT_POOL_LABELS)),
    flame: matchOneOf(Object.keys(FLAME_LABELS)),
    hotThrow: matchOneOf(HOT_THROW_SCORES),
    soot: matchOneOf(Object.keys(SOOT_LABELS)),
    notes: matchText(MAX_NOTES_LENGTH),
    photoUri: matchNullable(isPhotoFileName),
  },
};

export const SYNCED_SETTINGS = {
  currency: isCurrencyCode,
  weightUnit: matchOneOf(WEIGHT_UNITS),
};

/** Returns the name of the first field of `record` that fails its validator. */
export function findInvalidField(validators, record) {
  return Object.keys(validators).find(
    name => !validators[name](record?.[name]),
  );
}
