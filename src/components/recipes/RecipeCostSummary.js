import {calculateMaterialsPerCandle} from '../../domain/costing';
import {listMaterialIds} from '../../domain/recipeMaterials';
import {FooterFigure} from '../forms/FooterFigure';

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
    <FooterFigure
      label="Materials per candle"
      value={cost && formatter.formatMoney(cost)}
    />
  );
}
