import {StyleSheet, View} from 'react-native';
import {calculateCostBreakdown} from '../../domain/costBreakdown';
import {BREAKDOWN_COLORS} from '../../theme/tokens';
import {
  SummaryCaption,
  SummaryCard,
  SummaryFigure,
} from '../layout/SummaryCard';

const LABEL = 'Cost per candle';

export function BreakdownBar({costing, formatter}) {
  const parts = calculateCostBreakdown(costing);
  if (parts.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.bar}>
        {parts.map(({key, sharePct}) => (
          <View
            key={key}
            style={[
              styles.segment,
              {
                flexGrow: Number(sharePct),
                backgroundColor: BREAKDOWN_COLORS[key],
              },
            ]}
          />
        ))}
      </View>
      <View accessible style={styles.legend}>
        {parts.map(({key, label, sharePct}) => (
          <View key={key} style={styles.legendEntry}>
            <View
              style={[styles.dot, {backgroundColor: BREAKDOWN_COLORS[key]}]}
            />
            <SummaryCaption>
              {label} {formatter.formatNumber(sharePct, 0)}%
            </SummaryCaption>
          </View>
        ))}
      </View>
    </>
  );
}

/** Without a `costing`, shows a dash. */
export function CostSummaryCard({costing, formatter, children}) {
  if (!costing) {
    return <SummaryCard label={LABEL} value="–" />;
  }
  return (
    <SummaryCard
      label={LABEL}
      value={formatter.formatMoney(costing.unitCost)}
      aside={
        <SummaryFigure
          label="Batch total"
          value={formatter.formatMoney(costing.totalCost)}
        />
      }>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    marginVertical: 4,
    borderRadius: 4,
    overflow: 'hidden',
  },
  segment: {flexBasis: 2},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2},
  legendEntry: {flexDirection: 'row', alignItems: 'center', gap: 5},
  dot: {width: 8, height: 8, borderRadius: 4},
});
