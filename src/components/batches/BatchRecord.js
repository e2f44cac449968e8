import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {describeRecipe} from '../../domain/descriptions';
import {describeActualFigures} from '../../domain/formulas';
import {repriceSnapshot} from '../../domain/snapshot';
import {selectCurrency} from '../../store/sessionSlice';
import {SPACING} from '../../theme/tokens';
import {AppIcon} from '../layout/AppIcon';
import {AppText} from '../layout/AppText';
import {Card, RowCard} from '../layout/Card';
import {Stack} from '../layout/Columns';
import {ListRow} from '../layout/ListRow';
import {SectionHeader} from '../layout/SectionHeader';
import {PhotoPreview} from '../photos/PhotoPreview';
import {CostingDetails} from '../pricing/CostingDetails';
import {BatchExportButtons} from './BatchExportButtons';

function PourNotes({batch, formatter}) {
  const {notes, photoUri, wasteG} = batch;
  if (notes === '' && photoUri === null && wasteG === null) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Pour notes" />
      <Stack>
        {photoUri && <PhotoPreview photoUri={photoUri} label="Pour photo" />}
        {notes !== '' && (
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        )}
        {wasteG !== null && (
          <RowCard>
            <ListRow
              title="Waste recorded"
              value={formatter.formatEnteredWeight(wasteG)}
            />
          </RowCard>
        )}
      </Stack>
    </View>
  );
}

function TodaysCost({batch, currentMaterials, hasRecipe, formatter}) {
  const navigation = useNavigation();
  const costing = repriceSnapshot(
    batch.snapshot,
    currentMaterials,
    useSelector(selectCurrency),
  );
  if (!costing && !hasRecipe) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="The same batch today" />
      <RowCard>
        {costing && (
          <ListRow
            title="At today’s prices"
            subtitle={`${formatter.formatMoney(costing.totalCost)} for the batch`}
            value={formatter.formatMoney(costing.unitCost)}
            valueCaption={`was ${formatter.formatMoney(batch.unitCost)}`}
          />
        )}
        {hasRecipe && (
          <ListRow
            leading={<AppIcon name="repeat" color="accentText" />}
            title="Pour again"
            titleColor="accentText"
            onPress={() =>
              navigation.navigate(ROUTES.scaleAndPrice, {
                recipeId: batch.recipeId,
                candleCount: batch.plannedCount,
              })
            }
          />
        )}
      </RowCard>
    </View>
  );
}

/** Everything on Batch detail below the burn tests. */
export function BatchRecord({detail, formatter}) {
  const {batch} = detail;
  const {recipe, costing} = batch.snapshot;
  return (
    <View style={styles.record}>
      <BatchExportButtons batchId={batch.id} />
      <PourNotes batch={batch} formatter={formatter} />
      <TodaysCost {...detail} formatter={formatter} />
      <CostingDetails
        costing={costing}
        formatter={formatter}
        linesTitle="Recipe as poured"
        linesCaption={describeRecipe(recipe, formatter)}
        extraFigures={describeActualFigures(batch, formatter)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  record: {marginTop: SPACING.gap},
});
