import {StyleSheet} from 'react-native';
import {RETAIL_MARGIN_MESSAGE} from '../../constants/messages';
import {hasWholesalePrice} from '../../domain/costing';
import {isZero} from '../../domain/decimal';
import {AppIcon} from '../layout/AppIcon';
import {AppText, Caption} from '../layout/AppText';
import {Card} from '../layout/Card';
import {Columns, SpacedRow} from '../layout/Columns';
import {FigureText} from '../layout/SummaryCard';
import {Touchable} from '../layout/Touchable';

const MAX_HALF_WIDTH_LENGTH = 8;

function PriceCard({label, price, profit, marginPct, formatter}) {
  return (
    <Card accessible style={styles.card}>
      <Caption>{label}</Caption>
      <FigureText fullSizeLength={16}>
        {formatter.formatMoney(price)}
      </FigureText>
      <AppText
        variant="label"
        color={isZero(profit) ? 'secondaryText' : 'greenText'}>
        {formatter.formatMoney(profit)} profit ·{' '}
        {formatter.formatPercent(marginPct)}
      </AppText>
    </Card>
  );
}

/** Stands in for a price that cannot be quoted, and leads to what would provide it. */
function PromptCard({label, icon, message, color = 'accentText', onPress}) {
  return (
    <Touchable style={styles.fill} onPress={onPress}>
      <Card style={styles.card}>
        <SpacedRow>
          <Caption>{label}</Caption>
          <AppIcon name={icon} color={color} size={18} />
        </SpacedRow>
        <AppText variant="strong" color={color} style={styles.prompt}>
          {message}
        </AppText>
      </Card>
    </Touchable>
  );
}

/** Retail beside wholesale. Without `onEditRecipe` the costing is frozen, and only its prices show. */
export function PriceCards({
  costing,
  formatter,
  labelPrefix = '',
  onEditRecipe,
  onUnlock,
}) {
  const hasLongPrice = [costing.retailPrice, costing.wholesalePrice].some(
    price =>
      price && formatter.formatMoney(price).length > MAX_HALF_WIDTH_LENGTH,
  );
  const getLabel = scenario =>
    labelPrefix ? `${labelPrefix} ${scenario.toLowerCase()}` : scenario;

  function renderWholesale() {
    if (hasWholesalePrice(costing)) {
      return (
        <PriceCard
          label={getLabel('Wholesale')}
          price={costing.wholesalePrice}
          profit={costing.wholesaleProfit}
          marginPct={costing.wholesaleMarginPct}
          formatter={formatter}
        />
      );
    }
    if (!onEditRecipe) {
      return null;
    }
    if (!costing.isPaidTier) {
      return (
        <PromptCard
          label="Wholesale"
          icon="lock-outline"
          message="Unlock with Pro"
          onPress={onUnlock}
        />
      );
    }
    return (
      <PromptCard
        label="Wholesale"
        icon="pencil-outline"
        message="Set a wholesale margin"
        onPress={onEditRecipe}
      />
    );
  }

  return (
    <Columns isStacked={hasLongPrice}>
      {costing.retailError ? (
        <PromptCard
          label="Retail"
          message={RETAIL_MARGIN_MESSAGE}
          icon="alert-circle-outline"
          color="redText"
          onPress={onEditRecipe}
        />
      ) : (
        <PriceCard
          label={getLabel('Retail')}
          price={costing.retailPrice}
          profit={costing.retailProfit}
          marginPct={costing.retailMarginPct}
          formatter={formatter}
        />
      )}
      {renderWholesale()}
    </Columns>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
  card: {flexGrow: 1, paddingVertical: 12},
  prompt: {marginTop: 4},
});
