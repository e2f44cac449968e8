import {calculateActuals} from './batchActuals';
import {hasWholesalePrice} from './costing';
import {isZero} from './decimal';

// A figure is {label, value, steps}. A step is {formula, working}: the rule in
// words, and the same rule with this batch's numbers. Screens and the PDF share them.

function describeQuantityStep(line, costing, formatter) {
  const {formatExactQuantity, formatExactPercent, formatNumber} = formatter;
  const count = formatNumber(costing.candleCount);
  const fill = formatExactQuantity(costing.inputs.fillWeightG, 'g');
  const result = formatExactQuantity(line.quantity, line.baseUnit);
  switch (line.role) {
    case 'wax':
      return {
        formula: 'Fill weight × candles ÷ (1 + load)',
        working: `${fill} × ${count} ÷ (1 + ${formatExactPercent(costing.inputs.fragranceLoadPct)}) = ${result}`,
      };
    case 'fragrance':
      return {
        formula: 'Fill weight × candles − wax',
        working: `${fill} × ${count} − ${formatExactQuantity(costing.waxG, 'g')} = ${result}`,
      };
    default:
      return {
        formula: 'Per candle × candles',
        working: `${formatExactQuantity(line.qtyPerCandle, line.baseUnit)} × ${count} = ${result}`,
      };
  }
}

export function describeLineSteps(line, costing, formatter) {
  const {formatExactQuantity, formatExactMoney} = formatter;
  const quantity = formatExactQuantity(line.quantity, line.baseUnit);
  const packageQty = formatExactQuantity(line.packageBaseQty, line.baseUnit);
  return [
    describeQuantityStep(line, costing, formatter),
    {
      formula: 'Quantity × package price ÷ package quantity',
      working: `${quantity} × ${formatExactMoney(line.packagePrice)} ÷ ${packageQty} = ${formatExactMoney(line.cost)}`,
    },
  ];
}

function createFigure(label, value, formula, working) {
  return {label, value, steps: [{formula, working}]};
}

export function describeCostFigures(costing, formatter) {
  const {formatMoney, formatExactMoney, formatExactPercent, formatNumber} =
    formatter;
  const {inputs, isPaidTier} = costing;
  const formatSum = values =>
    values.map(value => formatExactMoney(value)).join(' + ');
  const subtotal = formatExactMoney(costing.materialsSubtotal);
  const waste = formatExactPercent(inputs.wastePct);
  const paidFigures = [
    createFigure(
      'Labor',
      formatMoney(costing.laborCost),
      'Minutes × hourly rate ÷ 60',
      `${formatNumber(inputs.laborMinutes)} × ${formatExactMoney(inputs.laborRatePerHour)} ÷ 60`,
    ),
    createFigure(
      'Overhead',
      formatMoney(costing.overheadCost),
      'As entered, once per batch',
      formatExactMoney(costing.overheadCost),
    ),
  ];
  return [
    createFigure(
      'Wax, fragrance and items',
      formatMoney(costing.materialsSubtotal),
      'Wax + fragrance + items',
      formatSum([costing.waxCost, costing.fragranceCost, costing.itemsCost]),
    ),
    createFigure(
      'Waste',
      formatMoney(costing.wasteCost),
      'Wax, fragrance and items × waste',
      `${subtotal} × ${waste}`,
    ),
    createFigure(
      'Materials with waste',
      formatMoney(costing.materialsCost),
      'Wax, fragrance and items × (1 + waste)',
      `${subtotal} × (1 + ${waste})`,
    ),
    ...(isPaidTier ? paidFigures : []),
    createFigure(
      'Batch total',
      formatMoney(costing.totalCost),
      'Materials + labor + overhead',
      formatSum([
        costing.materialsCost,
        costing.laborCost,
        costing.overheadCost,
      ]),
    ),
    createFigure(
      'Cost per candle',
      formatMoney(costing.unitCost),
      'Batch total ÷ candles',
      `${formatExactMoney(costing.totalCost)} ÷ ${formatNumber(costing.candleCount)}`,
    ),
  ];
}

function describeMarginFigure(label, {marginPct, profit, price}, formatter) {
  const {formatPercent, formatExactMoney} = formatter;
  return createFigure(
    label,
    formatPercent(marginPct),
    'Profit ÷ price',
    `${formatExactMoney(profit)} ÷ ${formatExactMoney(price)}`,
  );
}

function describeRetailFigures(costing, formatter) {
  const {formatMoney, formatExactMoney, formatExactPercent} = formatter;
  const {inputs, retailPrice, retailProfit, retailFees} = costing;
  const unitCost = formatExactMoney(costing.unitCost);
  const price = formatExactMoney(retailPrice);
  const feeFixed = formatExactMoney(inputs.feeFixed);
  const feePct = formatExactPercent(inputs.feePct);
  const feeFigure = createFigure(
    'Payment fees',
    formatMoney(retailFees),
    'Price × fee + fixed fee',
    `${price} × ${feePct} + ${feeFixed}`,
  );
  return [
    createFigure(
      'Retail price',
      formatMoney(retailPrice),
      '(Cost + fixed fee) ÷ (1 − fee − margin)',
      `(${unitCost} + ${feeFixed}) ÷ (1 − ${feePct} − ${formatExactPercent(inputs.retailMarginPct)})`,
    ),
    ...(isZero(retailFees) ? [] : [feeFigure]),
    createFigure(
      'Retail profit',
      formatMoney(retailProfit),
      'Price − cost − fees',
      `${price} − ${unitCost} − ${formatExactMoney(retailFees)}`,
    ),
    describeMarginFigure(
      'Retail margin',
      {
        marginPct: costing.retailMarginPct,
        profit: retailProfit,
        price: retailPrice,
      },
      formatter,
    ),
  ];
}

function describeWholesaleFigures(costing, formatter) {
  const {formatMoney, formatExactMoney, formatExactPercent} = formatter;
  const {wholesalePrice, wholesaleProfit} = costing;
  const unitCost = formatExactMoney(costing.unitCost);
  return [
    createFigure(
      'Wholesale price',
      formatMoney(wholesalePrice),
      'Cost ÷ (1 − margin)',
      `${unitCost} ÷ (1 − ${formatExactPercent(costing.inputs.wholesaleMarginPct)})`,
    ),
    createFigure(
      'Wholesale profit',
      formatMoney(wholesaleProfit),
      'Price − cost',
      `${formatExactMoney(wholesalePrice)} − ${unitCost}`,
    ),
    describeMarginFigure(
      'Wholesale margin',
      {
        marginPct: costing.wholesaleMarginPct,
        profit: wholesaleProfit,
        price: wholesalePrice,
      },
      formatter,
    ),
  ];
}

export function describePriceFigures(costing, formatter) {
  return [
    ...(costing.retailError ? [] : describeRetailFigures(costing, formatter)),
    ...(hasWholesalePrice(costing)
      ? describeWholesaleFigures(costing, formatter)
      : []),
  ];
}

/** Returns no figure unless the batch has a yield above 0. */
export function describeActualFigures(batch, formatter) {
  if (!batch.actualYield) {
    return [];
  }
  const actuals = calculateActuals(batch);
  const {formatMoney, formatExactMoney, formatNumber, formatPercent} =
    formatter;
  const total = formatExactMoney(batch.totalCost);
  const actualYield = formatNumber(batch.actualYield);
  const price = formatExactMoney(batch.retailPrice);
  const [formula, working] =
    actuals.extraCandleCount > 0
      ? [
          '(Batch total + extra candles × items per candle) ÷ yield',
          `(${total} + ${formatNumber(actuals.extraCandleCount)} × ${formatExactMoney(actuals.itemsCostPerCandle)}) ÷ ${actualYield}`,
        ]
      : ['Batch total ÷ yield', `${total} ÷ ${actualYield}`];
  return [
    createFigure(
      'Actual cost per candle',
      formatMoney(actuals.unitCost),
      formula,
      working,
    ),
    createFigure(
      'Actual retail margin',
      formatPercent(actuals.marginPct),
      '(Price − actual cost − fees) ÷ price',
      `(${price} − ${formatExactMoney(actuals.unitCost)} − ${formatExactMoney(batch.retailFees)}) ÷ ${price}`,
    ),
  ];
}
