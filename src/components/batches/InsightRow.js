import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ROUTES} from '../../constants/routes';
import {describeYield} from '../../domain/descriptions';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {Caption} from '../layout/AppText';
import {Badge} from '../layout/Badge';
import {ListRow} from '../layout/ListRow';
import {Touchable} from '../layout/Touchable';

const toBarLength = percentage =>
  `${Math.min(100, Math.max(0, Number(percentage)))}%`;

function MarginBar({marginPct, targetPct, color}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.track, {backgroundColor: colors.divider}]}>
      <View
        style={[
          styles.fill,
          {width: toBarLength(marginPct), backgroundColor: colors[color]},
        ]}
      />
      <View
        style={[
          styles.target,
          {left: toBarLength(targetPct), backgroundColor: colors.text},
        ]}
      />
    </View>
  );
}

function TargetStatus({batch, formatter}) {
  const {isBelowTarget, shortfallPoints, marginPct} = batch.actuals;
  if (batch.actualYield === 0) {
    return <Badge tone="red" label="No candles came out" />;
  }
  if (isBelowTarget) {
    return (
      <Badge
        tone="red"
        label={`${formatter.formatNumber(shortfallPoints, 1, 1)} points below target`}
      />
    );
  }
  const statusLabel =
    Number(shortfallPoints) < 0 ? 'Above target' : 'On target';
  return (
    <Caption>
      {marginPct === null
        ? 'No price, so no margin'
        : `${statusLabel} · ${formatter.formatExactPercent(batch.targetMarginPct)}`}
    </Caption>
  );
}

export const InsightRow = memo(function InsightRow({batch}) {
  const navigation = useNavigation();
  const formatter = useFormatter(batch.currency);
  const {unitCost, marginPct, isBelowTarget} = batch.actuals;
  const color = isBelowTarget ? 'redText' : 'greenText';
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate(ROUTES.batchDetail, {batchId: batch.id})
      }>
      <ListRow
        title={batch.recipeName}
        subtitle={`${formatter.formatShortDate(batch.pourDate)} · ${describeYield(batch, formatter)}`}
        value={formatter.formatPercent(marginPct, 1)}
        valueColor={color}
        valueCaption={unitCost && `${formatter.formatMoney(unitCost)} each`}
      />
      <View style={styles.details}>
        <MarginBar
          marginPct={marginPct}
          targetPct={batch.targetMarginPct}
          color={color}
        />
        <TargetStatus batch={batch} formatter={formatter} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {paddingTop: 3, paddingBottom: 14},
  details: {gap: 8, paddingHorizontal: SPACING.edge},
  track: {height: 8, borderRadius: 4},
  fill: {height: 8, borderRadius: 4},
  target: {position: 'absolute', top: -4, width: 2, height: 16},
});
