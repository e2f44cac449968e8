import {addCalendarDays} from '../../src/domain/dates';
import {getBaseUnit} from '../../src/domain/units';

// Complete arguments for the services' create functions, with defaults to override.

export function createMaterialFields(overrides) {
  return {
    name: 'Soy container wax',
    category: 'wax',
    packagePrice: '45',
    packageQty: '10',
    unit: 'kg',
    supplier: null,
    ...overrides,
  };
}

export function createItemFields(material, qtyPerCandle = '1') {
  return {
    materialId: material.id,
    baseUnit: getBaseUnit(material.unit),
    qtyPerCandle,
  };
}

export function createRecipeFields(overrides) {
  return {
    name: 'Cedar amber jar',
    fragranceMaterialId: null,
    fillWeightG: '200',
    fragranceLoadPct: '8',
    wastePct: '5',
    laborMinutes: '60',
    laborRatePerHour: '18',
    overheadPerBatch: '6',
    feePct: '3',
    feeFixed: '0.3',
    retailMarginPct: '60',
    wholesaleMarginPct: '40',
    items: [],
    ...overrides,
  };
}

export function createBatchFields({pourDate, ...overrides}) {
  const cureDate = overrides.cureDate ?? addCalendarDays(pourDate, 14);
  return {
    plannedCount: 12,
    actualYield: null,
    wasteG: null,
    notes: '',
    pourDate,
    cureDate,
    firstTestDate: cureDate,
    photoUri: null,
    hasCureReminder: false,
    hasTestReminder: false,
    ...overrides,
  };
}

export function createBurnTestFields(overrides) {
  return {
    elapsedMin: 240,
    meltPool: 'full',
    meltPoolDepthMm: null,
    flame: 'steady',
    hotThrow: 4,
    soot: 'none',
    notes: '',
    photoUri: null,
    ...overrides,
  };
}
