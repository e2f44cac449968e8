import {StyleSheet, View} from 'react-native';
import {FREE_RECORD_LIMITS} from '../../constants/limits';
import {AppIcon} from '../layout/AppIcon';
import {AppText} from '../layout/AppText';
import {Logo} from '../layout/Logo';

const REASON_TEXTS = {
  materialLimit: `You’ve used all ${FREE_RECORD_LIMITS.material} free materials.`,
  recipeLimit: `You’ve used your ${FREE_RECORD_LIMITS.recipe} free recipes.`,
  costControls: 'Labor, overhead and fees come with Pro.',
  wholesale: 'Wholesale pricing comes with Pro.',
  insights: 'Margin insights come with Pro.',
  export: 'Exports come with Pro.',
  readOnly: 'Edit all your records again.',
  upgrade: 'Price with every cost counted.',
};

const BENEFITS = [
  'Unlimited materials and recipes',
  'Labor, overhead and payment fees',
  'Wholesale prices beside retail',
  'Margin insights for every batch',
  'CSV and PDF export',
];

export function ProBenefits({reason}) {
  return (
    <View style={styles.benefits}>
      <View style={styles.heading}>
        <Logo size={84} />
        <View style={styles.headingText}>
          <AppText role="heading" variant="title">
            Pourbook Pro
          </AppText>
          <AppText color="secondaryText">{REASON_TEXTS[reason]}</AppText>
        </View>
      </View>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <AppIcon name="check-circle" color="greenText" />
          <AppText style={styles.benefitText}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: {gap: 12, marginBottom: 10},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16,
    marginBottom: 10,
  },
  headingText: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  benefitText: {flex: 1},
});
