import {object} from 'yup';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {
  CATEGORIES,
  PACKAGE_UNITS,
  WEIGHT_ONLY_CATEGORIES,
} from '../../constants/materials';
import {
  createNumberSchemas,
  createTextSchema,
  NAME_SCHEMA,
  parseNumberFields,
} from './formFields';

const NUMBER_FIELDS = ['packagePrice', 'packageQty'];
const IMPERIAL_UNITS = {kg: 'lb', g: 'oz', piece: 'piece'};

export function listUnitsForCategory(category) {
  return WEIGHT_ONLY_CATEGORIES.includes(category)
    ? PACKAGE_UNITS.filter(unit => unit !== 'piece')
    : PACKAGE_UNITS;
}

export function getDefaultUnit(category, {weightUnit}) {
  const {defaultUnit} = CATEGORIES[category];
  return weightUnit === 'oz' ? IMPERIAL_UNITS[defaultUnit] : defaultUnit;
}

export function getNewMaterialValues({name = '', category = 'wax'}, formatter) {
  return {
    name,
    category,
    packagePrice: '',
    packageQty: '',
    unit: getDefaultUnit(category, formatter),
    supplier: '',
  };
}

export function getMaterialValues(material, {formatInput}) {
  return {
    name: material.name,
    category: material.category,
    packagePrice: formatInput(material.packagePrice, 2),
    packageQty: formatInput(material.packageQty),
    unit: material.unit,
    supplier: material.supplier ?? '',
  };
}

export function createMaterialSchema(formatter) {
  return object({
    name: NAME_SCHEMA,
    ...createNumberSchemas(NUMBER_FIELDS, formatter),
    supplier: createTextSchema(
      MAX_NAME_LENGTH,
      `Keep the supplier to ${MAX_NAME_LENGTH} characters`,
    ),
  });
}

export function parseMaterialValues(values, formatter) {
  return {
    name: values.name.trim(),
    category: values.category,
    ...parseNumberFields(values, NUMBER_FIELDS, formatter),
    unit: values.unit,
    supplier: values.supplier.trim() || null,
  };
}
