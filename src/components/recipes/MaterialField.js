import {ROUTES} from '../../constants/routes';
import {isMaterialUsable} from '../../domain/recipeMaterials';
import {useFormContext} from '../../hooks/useForm';
import {useOpenForResult} from '../../navigation/screenResults';
import {PickerField} from '../forms/PickerField';

/** Opens the material picker for `role`. `baseUnit` is the unit that the chosen material must have. */
export function MaterialField({
  name,
  label,
  role,
  material,
  baseUnit = 'g',
  onChange,
}) {
  const {values, setFieldValue} = useFormContext();
  const openForResult = useOpenForResult();
  const selectedId = values[name];
  const isMissing =
    selectedId !== null && !isMaterialUsable(material, baseUnit);
  const setMaterialId = chosenMaterial =>
    setFieldValue(name, chosenMaterial?.id ?? null);
  return (
    <PickerField
      name={name}
      label={label}
      text={material?.name}
      placeholder="Choose"
      error={
        isMissing
          ? 'This material was deleted or changed. Choose another.'
          : undefined
      }
      onPress={() =>
        openForResult(
          ROUTES.materialPicker,
          {role, selectedId},
          onChange ?? setMaterialId,
        )
      }
    />
  );
}
