import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {ROUTES} from '../../constants/routes';
import {calculateFragranceSharePct} from '../../domain/costing';
import {getCopyName, pickEditedFields} from '../../domain/forms/formFields';
import {
  createRecipeSchema,
  getNewRecipeFields,
  getRecipeValues,
  NEW_RECIPE_VALUES,
  parseRecipeDraft,
  parseRecipeValues,
} from '../../domain/forms/recipeForm';
import {indexById} from '../../domain/objects';
import {applyTier, PAID_RECIPE_FIELDS} from '../../domain/tiers';
import {useEndpoint} from '../../hooks/useEndpoint';
import {useForm} from '../../hooks/useForm';
import {useFormFormatter} from '../../hooks/useFormatter';
import {useLibraryMenu} from '../../hooks/useLibraryMenu';
import {useIsPaidTier, useRecordLimit} from '../../hooks/useTier';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import {FormScreen} from '../forms/FormScreen';
import {NumberField, TextField} from '../forms/textFields';
import {Columns} from '../layout/Columns';
import {ReadOnlyNotice} from '../tier/FreeTierNotices';
import {MaterialField} from './MaterialField';
import {PricingFields} from './PricingFields';
import {RecipeCostSummary} from './RecipeCostSummary';
import {RecipeItemList} from './RecipeItemList';

const FREE_FIELD_ORDER = [
  'name',
  'waxMaterialId',
  'fragranceMaterialId',
  'fillWeightG',
  'fragranceLoadPct',
  'wastePct',
  'retailMarginPct',
];

function describeLoad(fragranceLoadPct, {formatExactPercent, formatPercent}) {
  if (!fragranceLoadPct) {
    return 'A percentage of the wax weight.';
  }
  const share = formatPercent(calculateFragranceSharePct(fragranceLoadPct));
  return `${formatExactPercent(fragranceLoadPct)} of the wax is ${share} of the candle.`;
}

/** Edits the `source` recipe detail, copies it if `isCopy`, or without it adds a recipe. */
export function RecipeForm({source, isCopy, materials}) {
  const navigation = useNavigation();
  const formatter = useFormFormatter();
  const isPaidTier = useIsPaidTier();
  const createRecipe = useEndpoint('createRecipe');
  const updateRecipe = useEndpoint('updateRecipe');
  const deleteRecipe = useUndoableDelete('deleteRecipe', 'restoreRecipe');
  const {isReadOnly} = useRecordLimit('recipe');
  const storedRecipe = isCopy ? undefined : source?.recipe;
  const [initialValues] = useState(() => {
    const values = source
      ? getRecipeValues(source.recipe, formatter)
      : NEW_RECIPE_VALUES;
    return isCopy ? {...values, name: getCopyName(values.name)} : values;
  });
  const materialsById = useMemo(() => {
    // A material of `source` that is not in the live list has been deleted.
    const deletedMaterials =
      source?.materials.map(material => ({...material, deleted: true})) ?? [];
    return indexById([...deletedMaterials, ...materials]);
  }, [source, materials]);

  function saveRecipe(values) {
    if (!storedRecipe) {
      return createRecipe(
        getNewRecipeFields(parseRecipeDraft(values, source, formatter)),
      );
    }
    const changes = pickEditedFields(
      parseRecipeValues(values, formatter),
      values,
      initialValues,
    );
    return updateRecipe({
      id: storedRecipe.id,
      changes,
    });
  }

  function closeForm(recipe) {
    if (storedRecipe) {
      navigation.goBack();
    } else {
      navigation.popToTop();
      navigation.navigate(ROUTES.scaleAndPrice, {recipeId: recipe.id});
    }
  }

  const form = useForm({
    initialValues,
    schema: useMemo(
      () => createRecipeSchema(formatter, isPaidTier),
      [formatter, isPaidTier],
    ),
    fieldOrder: isPaidTier
      ? [...FREE_FIELD_ORDER, ...PAID_RECIPE_FIELDS]
      : FREE_FIELD_ORDER,
    formatter,
    isReadOnly: Boolean(storedRecipe) && isReadOnly(storedRecipe.id),
    onSave: saveRecipe,
    onSaved: closeForm,
  });
  const menuItems = useLibraryMenu({
    type: 'recipe',
    form,
    onDelete: () => deleteRecipe(storedRecipe),
  });
  const recipe = applyTier(
    parseRecipeDraft(form.values, source, formatter),
    isPaidTier,
  );

  return (
    <FormScreen
      form={form}
      title={storedRecipe ? 'Edit recipe' : 'New recipe'}
      saveLabel="Save recipe"
      menuItems={storedRecipe && menuItems}
      summary={
        <RecipeCostSummary
          recipe={recipe}
          materialsById={materialsById}
          formatter={formatter}
        />
      }>
      {form.isReadOnly && <ReadOnlyNotice type="recipe" />}
      <TextField name="name" label="Name" />
      <MaterialField
        name="waxMaterialId"
        label="Wax"
        role="wax"
        material={materialsById.get(recipe.waxMaterialId)}
      />
      <MaterialField
        name="fragranceMaterialId"
        label="Fragrance"
        role="fragrance"
        material={materialsById.get(recipe.fragranceMaterialId)}
      />
      <Columns>
        <NumberField
          name="fillWeightG"
          label="Fill weight"
          suffix={formatter.weightUnit}
          hint="Wax and fragrance in one candle."
        />
        <NumberField
          name="fragranceLoadPct"
          label="Fragrance load"
          suffix="% of wax"
          hint={describeLoad(recipe.fragranceLoadPct, formatter)}
        />
      </Columns>
      <RecipeItemList materialsById={materialsById} />
      <PricingFields recipe={recipe} />
    </FormScreen>
  );
}
