import {StyleSheet, View} from 'react-native';
import {describeCostPerUnit, getDisplayUnit} from '../../domain/descriptions';
import {
  calculateCostPerUnit,
  convertToBaseUnit,
  getBaseUnit,
} from '../../domain/units';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {FooterFigure} from '../forms/FooterFigure';
import {SummaryCaption, SummaryCard} from '../layout/SummaryCard';

const UNIT_NAMES = {g: 'gram', oz: 'ounce', piece: 'piece'};
const EQUIVALENT_UNITS = ['kg', 'lb'];

function getCostLabel(material, formatter) {
  return `Cost per ${UNIT_NAMES[getDisplayUnit(material, formatter)]}`;
}

function describeWorking(material, cost, storedMaterial, formatter) {
  const baseUnit = getBaseUnit(material.unit);
  const quantity = formatter.formatExactQuantity(
    convertToBaseUnit(material.packageQty, material.unit),
    baseUnit,
  );
  const working = `${formatter.formatExactMoney(material.packagePrice)} ÷ ${quantity}`;
  if (!storedMaterial || getBaseUnit(storedMaterial.unit) !== baseUnit) {
    return working;
  }
  const {cost: previousCost} = describeCostPerUnit(storedMaterial, formatter);
  return previousCost === cost ? working : `${working} · was ${previousCost}`;
}

/** The live cost of `material`, whose price and quantity are undefined while invalid. */
export function MaterialCostCard({
  material,
  storedMaterial,
  isCostable,
  formatter,
}) {
  const label = getCostLabel(material, formatter);
  if (!isCostable) {
    return (
      <SummaryCard label={label} value="–">
        <SummaryCaption>Enter the package price and quantity.</SummaryCaption>
      </SummaryCard>
    );
  }
  const {cost} = describeCostPerUnit(material, formatter);
  const equivalents = material.unit !== 'piece' && (
    <View style={styles.equivalents}>
      {EQUIVALENT_UNITS.map(unit => (
        <SummaryCaption key={unit}>
          {formatter.formatMoney(calculateCostPerUnit(material, unit))} per{' '}
          {unit}
        </SummaryCaption>
      ))}
    </View>
  );
  return (
    <SummaryCard label={label} value={cost} aside={equivalents}>
      <SummaryCaption>
        {describeWorking(material, cost, storedMaterial, formatter)}
      </SummaryCaption>
    </SummaryCard>
  );
}

/** Repeats the cost above the keyboard, which covers the card while the maker types. */
export function MaterialCostFooter({material, isCostable, formatter}) {
  if (!useIsKeyboardVisible() || !isCostable) {
    return null;
  }
  return (
    <FooterFigure
      label={getCostLabel(material, formatter)}
      value={describeCostPerUnit(material, formatter).cost}
    />
  );
}

const styles = StyleSheet.create({
  equivalents: {alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: 4},
});
