import {calculateActuals} from '../../domain/batchActuals';
import {describeYield} from '../../domain/descriptions';
import {pluralize} from '../../domain/text';
import {FieldMessage} from '../forms/FieldFrame';
import {Stack} from '../layout/Columns';
import {
  SummaryCaption,
  SummaryCard,
  SummaryFigure,
} from '../layout/SummaryCard';
import {PriceCards} from '../pricing/PriceCards';
import {BatchTimeline} from './BatchTimeline';

function describeActuals(batch, {formatMoney, formatNumber, formatPercent}) {
  const {actualYield} = batch;
  if (actualYield === null) {
    return 'Record your yield to see what each candle really cost.';
  }
  if (actualYield === 0) {
    return `No candles came out, so the whole ${formatMoney(batch.totalCost)} was lost.`;
  }
  const {unitCost, marginPct} = calculateActuals(batch);
  const candles = `${formatNumber(actualYield)} ${pluralize(actualYield, 'candle')}`;
  return `With ${candles}, each one cost ${formatMoney(unitCost)}. Actual retail margin: ${formatPercent(marginPct)}.`;
}

/** The timeline and the frozen headline figures, beside the actual ones once there is a yield. */
export function BatchSummary({batch, today, formatter}) {
  const {costing} = batch.snapshot;
  const hasYield = batch.actualYield !== null;
  return (
    <>
      <Stack>
        <BatchTimeline batch={batch} today={today} formatter={formatter} />
        <SummaryCard
          label={
            hasYield ? 'Planned cost per candle' : 'Cost per candle, as saved'
          }
          value={formatter.formatMoney(costing.unitCost)}
          aside={
            <SummaryFigure
              label="Yield"
              value={describeYield(batch, formatter)}
            />
          }>
          <SummaryCaption>{describeActuals(batch, formatter)}</SummaryCaption>
        </SummaryCard>
        <PriceCards
          costing={costing}
          formatter={formatter}
          labelPrefix={hasYield ? 'Planned' : ''}
        />
      </Stack>
      {!costing.isPaidTier && (
        <FieldMessage hint="Saved on the free plan, without labor, overhead and fees." />
      )}
    </>
  );
}
