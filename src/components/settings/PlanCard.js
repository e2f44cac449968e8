import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {FREE_RECORD_LIMITS} from '../../constants/limits';
import {PLANS} from '../../constants/products';
import {useOpenPaywall} from '../../hooks/useTier';
import {selectEntitlement} from '../../store/sessionSlice';
import {AppIcon} from '../layout/AppIcon';
import {AppText} from '../layout/AppText';
import {Button} from '../layout/buttons';
import {Card} from '../layout/Card';
import {SpacedRow} from '../layout/Columns';
import {SummaryCaption} from '../layout/SummaryCard';

export function PlanCard() {
  const {active, productId} = useSelector(selectEntitlement);
  const openPaywall = useOpenPaywall();
  return (
    <Card color="summary" style={styles.card}>
      <SpacedRow style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="figure" color="onSummary">
            {active ? 'Pourbook Pro' : 'Free plan'}
          </AppText>
          <SummaryCaption>
            {active
              ? PLANS[productId].accessLabel
              : `${FREE_RECORD_LIMITS.material} materials and ${FREE_RECORD_LIMITS.recipe} recipes`}
          </SummaryCaption>
        </View>
        {active ? (
          <AppIcon name="check-decagram" color="action" size={30} />
        ) : (
          <Button label="Get Pro" onPress={() => openPaywall('upgrade')} />
        )}
      </SpacedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 18, borderRadius: 20},
  row: {rowGap: 12},
  text: {maxWidth: '100%'},
});
