import Papa from 'papaparse';
import {STATUS_LABELS} from '../../constants/batches';
import {calculateActuals} from '../../domain/batchActuals';
import {getDisplayStatus} from '../../domain/batchStatus';
import {roundDecimalHalfUp, roundToPlaceRange} from '../../domain/rounding';

const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

// Papa's escapeFormulae would also turn a negative margin into text.
function escapeFormula(text) {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** Returns one CSV row, keyed by column heading. */
export function createCsvRow(batch, {formatter, today}) {
  const {decimalSeparator, weightUnit, roundWeight} = formatter;
  const formatCell = (value, round) =>
    value === null
      ? ''
      : round(value).replace('.', decimalSeparator === ',' ? ',' : '.');
  const formatMoney = value =>
    formatCell(value, amount => roundDecimalHalfUp(amount, 2));
  const formatWeight = value => formatCell(value, roundWeight);
  const actuals =
    batch.actualYield === null
      ? {unitCost: null, marginPct: null}
      : calculateActuals(batch);
  return {
    Recipe: escapeFormula(batch.recipeName),
    Status: STATUS_LABELS[getDisplayStatus(batch, today)],
    'Pour date': batch.pourDate,
    'Cure date': batch.cureDate,
    'First test date': batch.firstTestDate,
    'Planned candles': batch.plannedCount,
    [`Wax (${weightUnit})`]: formatWeight(batch.waxG),
    [`Fragrance (${weightUnit})`]: formatWeight(batch.fragranceG),
    Currency: batch.currency,
    'Materials cost': formatMoney(batch.materialsCost),
    'Labor cost': formatMoney(batch.laborCost),
    Overhead: formatMoney(batch.overheadCost),
    'Batch total': formatMoney(batch.totalCost),
    'Planned cost per candle': formatMoney(batch.unitCost),
    'Retail price': formatMoney(batch.retailPrice),
    'Wholesale price': formatMoney(batch.wholesalePrice),
    'Target margin (%)': formatCell(batch.targetMarginPct, value =>
      roundToPlaceRange(value, 1, 6),
    ),
    'Actual yield': batch.actualYield,
    [`Waste (${weightUnit})`]: formatWeight(batch.wasteG),
    'Actual cost per candle': formatMoney(actuals.unitCost),
    'Actual margin (%)': formatCell(actuals.marginPct, value =>
      roundDecimalHalfUp(value, 1),
    ),
    'Burn tests': batch.burnTestCount,
    Notes: escapeFormula(batch.notes),
    'Batch ID': escapeFormula(batch.id),
  };
}

/** Excel expects semicolons where the decimal separator is a comma. */
export function serializeCsv(rows, {decimalSeparator}) {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, {delimiter, newline: '\r\n'});
}
