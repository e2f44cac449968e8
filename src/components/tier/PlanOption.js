import {StyleSheet, View} from 'react-native';
import {PLANS} from '../../constants/products';
import {RADIUS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {ListRow} from '../layout/ListRow';

export function PlanOption({product, isSelected, isDisabled, onSelect}) {
  const {colors} = useAppTheme();
  const {label, billingLabel} = PLANS[product.id];
  const optionColors = isSelected
    ? {backgroundColor: colors.accentTint, borderColor: colors.accentText}
    : {backgroundColor: colors.surface, borderColor: colors.divider};
  return (
    <View style={[styles.option, optionColors]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        leading={
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accentText' : 'secondaryText'}
          />
        }
        title={label}
        subtitle={billingLabel}
        value={product.displayPrice}
        onPress={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {borderWidth: 2, borderRadius: RADIUS.card},
});
