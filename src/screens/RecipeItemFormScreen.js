import {FormScreen} from '../components/forms/FormScreen';
import {NumberField} from '../components/forms/textFields';
import {TextButton} from '../components/layout/buttons';
import {MaterialField} from '../components/recipes/MaterialField';
import {describeCostPerUnit} from '../domain/descriptions';
import {
  applyRecipeItemValues,
  createRecipeItemSchema,
  getRecipeItemValues,
} from '../domain/forms/recipeItemForm';
import {isMaterialUsable} from '../domain/recipeMaterials';
import {getBaseUnit} from '../domain/units';
import {useForm} from '../hooks/useForm';
import {useFormFormatter} from '../hooks/useFormatter';
import {useCloseWithResult} from '../navigation/screenResults';
import {useGetMaterialsQuery} from '../store/recordsApi';

/** Edits one row of the recipe form. Nothing is stored until that form is saved. */
export function RecipeItemFormScreen({route}) {
  const {item, isNew} = route.params;
  const formatter = useFormFormatter();
  const closeWithResult = useCloseWithResult();
  const {data: materials = []} = useGetMaterialsQuery();
  const form = useForm({
    initialValues: getRecipeItemValues(item, formatter),
    schema: createRecipeItemSchema(formatter),
    fieldOrder: ['qtyPerCandle'],
    formatter,
    onSave: values => applyRecipeItemValues(item, values, formatter),
    onSaved: closeWithResult,
  });
  const {materialId, baseUnit} = form.values;
  const material = materials.find(entry => entry.id === materialId);
  const costDescription =
    isMaterialUsable(material, baseUnit) &&
    describeCostPerUnit(material, formatter);

  /** A quantity in pieces means nothing as a weight, so a change of base unit clears it. */
  function changeMaterial(chosenMaterial) {
    const chosenBaseUnit = getBaseUnit(chosenMaterial.unit);
    form.setValues(values => ({
      materialId: chosenMaterial.id,
      baseUnit: chosenBaseUnit,
      qtyPerCandle:
        chosenBaseUnit === values.baseUnit ? values.qtyPerCandle : '',
    }));
  }

  return (
    <FormScreen
      form={form}
      title={isNew ? 'Add item' : 'Edit item'}
      saveLabel="Done">
      <MaterialField
        name="materialId"
        label="Material"
        role="item"
        material={material}
        baseUnit={baseUnit}
        onChange={changeMaterial}
      />
      <NumberField
        name="qtyPerCandle"
        label="Quantity per candle"
        suffix={baseUnit === 'g' ? formatter.weightUnit : 'pieces'}
        hint={
          costDescription &&
          `${costDescription.cost} ${costDescription.unitLabel}`
        }
        autoFocus={isNew}
      />
      {!isNew && (
        <TextButton
          label="Remove from recipe"
          icon="trash-can-outline"
          color="redText"
          onPress={() => form.leaveForm(() => closeWithResult(null))}
        />
      )}
    </FormScreen>
  );
}
