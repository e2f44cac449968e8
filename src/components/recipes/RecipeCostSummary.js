import {calculateMaterialsPerCandle} from '../../domain/costing';
import {listMaterialIds} from '../../domain/recipeMaterials';
import {AppText} from '../layout/AppText';
import {SpacedRow} from '../layout/Columns';

/** The live material cost of a parsed form, or a dash while it cannot be costed. */
export function RecipeCostSummary({recipe, materialsById, formatter}) {
  const {items, fillWeightG, fragranceLoadPct, wastePct} = recipe;
  const materials = listMaterialIds({recipe, items}).flatMap(
    id => materialsById.get(id) ?? [],
  );
  const cost =
    fillWeightG && fragranceLoadPct && wastePct
      ? calculateMaterialsPerCandle({
          recipe: {...recipe, retailMarginPct: '0'},
          items,
          materials,
        })
      : null;
  return (
    <SpacedRow accessible>
      <AppText color="secondaryText">Materials per candle</AppText>
      <AppText variant="strong" isTabular>
        {cost === null ? '–' : formatter.formatMoney(cost)}
      </AppText>
    </SpacedRow>
  );
}
