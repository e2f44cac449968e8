import {useMemo, useState} from 'react';
import {CATEGORIES} from '../../constants/materials';
import {getCopyName, pickEditedFields} from '../../domain/forms/formFields';
import {
  createMaterialSchema,
  getMaterialValues,
  getNewMaterialValues,
  parseMaterialValues,
} from '../../domain/forms/materialForm';
import {useDeleteMaterial} from '../../hooks/useDeleteMaterial';
import {useEndpoint} from '../../hooks/useEndpoint';
import {useForm} from '../../hooks/useForm';
import {useFormFormatter} from '../../hooks/useFormatter';
import {useLibraryMenu} from '../../hooks/useLibraryMenu';
import {useRecordLimit} from '../../hooks/useTier';
import {useCloseWithResult} from '../../navigation/screenResults';
import {FormScreen} from '../forms/FormScreen';
import {TextField} from '../forms/textFields';
import {ReadOnlyNotice} from '../tier/FreeTierNotices';
import {MaterialCostCard, MaterialCostFooter} from './MaterialCostCard';
import {PackageFields} from './PackageFields';
import {PriceImpactList} from './PriceImpactList';
import {SupplierField} from './SupplierField';

const FIELD_ORDER = ['name', 'packagePrice', 'packageQty', 'supplier'];

/** Edits `source`, copies it if `isCopy`, or without it adds a material starting from `defaults`. */
export function MaterialForm({
  source,
  isCopy,
  defaults,
  isCategoryFixed,
  materials,
}) {
  const formatter = useFormFormatter();
  const createMaterial = useEndpoint('createMaterial');
  const updateMaterial = useEndpoint('updateMaterial');
  const deleteMaterial = useDeleteMaterial();
  const closeWithResult = useCloseWithResult();
  const {isReadOnly} = useRecordLimit('material');
  const storedMaterial = isCopy ? undefined : source;
  const [initialValues] = useState(() =>
    source
      ? getMaterialValues(
          isCopy ? {...source, name: getCopyName(source.name)} : source,
          formatter,
        )
      : getNewMaterialValues(defaults, formatter),
  );

  function saveMaterial(values) {
    const fields = parseMaterialValues(values, formatter);
    return storedMaterial
      ? updateMaterial({
          id: storedMaterial.id,
          changes: pickEditedFields(fields, values, initialValues),
        })
      : createMaterial(fields);
  }

  const form = useForm({
    initialValues,
    schema: useMemo(() => createMaterialSchema(formatter), [formatter]),
    fieldOrder: FIELD_ORDER,
    formatter,
    isReadOnly: Boolean(storedMaterial) && isReadOnly(storedMaterial.id),
    onSave: saveMaterial,
    onSaved: closeWithResult,
  });
  const menuItems = useLibraryMenu({
    type: 'material',
    form,
    onDelete: () => deleteMaterial(storedMaterial),
  });
  const material = {
    ...storedMaterial,
    ...parseMaterialValues(form.values, formatter),
  };
  const isCostable = Boolean(material.packagePrice && material.packageQty);

  return (
    <FormScreen
      form={form}
      title={storedMaterial ? 'Edit material' : 'New material'}
      saveLabel="Save material"
      summary={
        <MaterialCostFooter
          material={material}
          isCostable={isCostable}
          formatter={formatter}
        />
      }
      menuItems={storedMaterial && menuItems}>
      {form.isReadOnly && <ReadOnlyNotice type="material" />}
      <TextField name="name" label="Name" />
      <PackageFields
        categories={
          isCategoryFixed ? [initialValues.category] : Object.keys(CATEGORIES)
        }
      />
      <MaterialCostCard
        material={material}
        storedMaterial={storedMaterial}
        isCostable={isCostable}
        formatter={formatter}
      />
      <SupplierField materials={materials} />
      {storedMaterial && (
        <PriceImpactList
          editedMaterial={isCostable ? material : storedMaterial}
          formatter={formatter}
        />
      )}
    </FormScreen>
  );
}
