import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  describeCostFigures,
  describeLineSteps,
  describePriceFigures,
} from '../../domain/formulas';
import {CATEGORY_STYLES, SPACING} from '../../theme/tokens';
import {FieldMessage} from '../forms/FieldFrame';
import {AppText, Caption} from '../layout/AppText';
import {Card, RowCard} from '../layout/Card';
import {IconTile, ListRow} from '../layout/ListRow';
import {SectionHeader} from '../layout/SectionHeader';

function FormulaRow({steps, ...rowProps}) {
  return (
    <View>
      <ListRow {...rowProps} />
      {steps && (
        <Card color="background" style={styles.formula}>
          {steps.map(({formula, working}) => (
            <View key={formula} accessible>
              <Caption>{formula}</Caption>
              <AppText variant="label" isTabular>
                {working}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

/** Every line and figure of a costing, live or frozen. `extraFigures` follow the prices. */
export function CostingDetails({
  costing,
  formatter,
  linesTitle,
  linesCaption,
  extraFigures = [],
}) {
  const [isFormulaVisible, setIsFormulaVisible] = useState(false);
  const toggleAction = {
    label: isFormulaVisible ? 'Hide formula' : 'Show formula',
    onPress: () => setIsFormulaVisible(!isFormulaVisible),
  };
  const figures = [
    ...describeCostFigures(costing, formatter),
    ...describePriceFigures(costing, formatter),
    ...extraFigures,
  ];
  return (
    <View>
      <SectionHeader title={linesTitle} action={toggleAction} />
      <RowCard>
        {costing.lines.map((line, index) => (
          <FormulaRow
            key={index}
            leading={<IconTile {...CATEGORY_STYLES[line.category]} />}
            title={line.name}
            subtitle={formatter.formatMoney(line.cost)}
            value={formatter.formatQuantity(line.quantity, line.baseUnit)}
            steps={
              isFormulaVisible && describeLineSteps(line, costing, formatter)
            }
          />
        ))}
      </RowCard>
      <FieldMessage hint={linesCaption} />
      <SectionHeader title="Costs and prices" />
      <RowCard>
        {figures.map(({label, value, steps}) => (
          <FormulaRow
            key={label}
            title={label}
            value={value}
            steps={isFormulaVisible && steps}
          />
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  formula: {
    gap: 8,
    marginHorizontal: SPACING.edge,
    marginBottom: 14,
    padding: 10,
    borderRadius: 10,
  },
});
