import {CATEGORIES} from '../constants/materials';
import {groupByKey} from './objects';
import {compareText, filterByQuery, getSearchKey} from './text';
import {calculateCostPerUnit, getBaseUnit} from './units';

const MAX_SUPPLIER_SUGGESTIONS = 3;

/** Costs per gram and per piece are not comparable, so weighed materials come first. */
function sortByCost(materials) {
  return materials
    .map(material => ({
      material,
      baseUnit: getBaseUnit(material.unit),
      cost: calculateCostPerUnit(material),
    }))
    .sort(
      (left, right) =>
        compareText(left.baseUnit, right.baseUnit) || left.cost.cmp(right.cost),
    )
    .map(({material}) => material);
}

/** `materials` is in name order, which also breaks ties in the other orders. */
export function sortMaterials(materials, sortOrder) {
  switch (sortOrder) {
    case 'cost':
      return sortByCost(materials);
    case 'updated':
      return [...materials].sort((left, right) =>
        compareText(right.updatedAt, left.updatedAt),
      );
    default:
      return materials;
  }
}

/** Returns the non-empty `{title, records}` groups of `categories`, in that order. */
export function groupMaterials(
  materials,
  categories = Object.keys(CATEGORIES),
) {
  const groups = groupByKey(materials, material => material.category);
  return categories
    .filter(category => groups.has(category))
    .map(category => ({
      title: CATEGORIES[category].groupLabel,
      records: groups.get(category),
    }));
}

/** Returns each distinct supplier once, the most used first. */
export function listSuppliers(materials) {
  const suppliers = materials
    .map(material => material.supplier)
    .filter(Boolean);
  return [...groupByKey(suppliers, getSearchKey)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([searchKey, [name]]) => ({name, searchKey}));
}

export function suggestSuppliers(suppliers, typedText) {
  return filterByQuery(suppliers, typedText)
    .map(supplier => supplier.name)
    .filter(name => name !== typedText.trim())
    .slice(0, MAX_SUPPLIER_SUGGESTIONS);
}
