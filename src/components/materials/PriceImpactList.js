import {useState} from 'react';
import {View} from 'react-native';
import {calculatePriceImpact} from '../../domain/priceImpact';
import {pluralize} from '../../domain/text';
import {useGetMaterialUsageQuery} from '../../store/recordsApi';
import {FieldMessage} from '../forms/FieldFrame';
import {RowCard} from '../layout/Card';
import {ListRow} from '../layout/ListRow';
import {SectionHeader} from '../layout/SectionHeader';

// Every visible row is recalculated on each keystroke, so long lists open in steps.
const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 25;

function ImpactRow({recipeDetail, editedMaterial, formatter}) {
  const {formatMoney, formatPercent} = formatter;
  const {previousCost, cost, isChanged, changePct, direction} =
    calculatePriceImpact(recipeDetail, editedMaterial);
  const title = recipeDetail.recipe.name;
  if (!isChanged) {
    return cost === null ? (
      <ListRow title={title} subtitle="Can’t be priced yet" />
    ) : (
      <ListRow title={title} value={formatMoney(cost)} />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={`was ${formatMoney(previousCost)}`}
      value={formatMoney(cost)}
      valueCaption={
        changePct && `${direction > 0 ? '+' : ''}${formatPercent(changePct)}`
      }
      valueCaptionColor={
        ['greenText', 'secondaryText', 'redText'][direction + 1]
      }
    />
  );
}

/** The recipes that use a material, with their cost before and after the unsaved edit. */
export function PriceImpactList({editedMaterial, formatter}) {
  const {data: recipeDetails = []} = useGetMaterialUsageQuery(
    editedMaterial.id,
  );
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const recipeCount = recipeDetails.length;
  if (recipeCount === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={`Used in ${recipeCount} ${pluralize(recipeCount, 'recipe')} · materials per candle`}
      />
      <RowCard>
        {recipeDetails.slice(0, rowCount).map(detail => (
          <ImpactRow
            key={detail.recipe.id}
            recipeDetail={detail}
            editedMaterial={editedMaterial}
            formatter={formatter}
          />
        ))}
        {recipeCount > rowCount && (
          <ListRow
            title={`Show ${Math.min(recipeCount - rowCount, ROW_COUNT_STEP)} more`}
            titleColor="accentText"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </RowCard>
      <FieldMessage hint="Batches you’ve already saved keep their cost." />
    </View>
  );
}
