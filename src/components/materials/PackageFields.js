import {useRef} from 'react';
import {View} from 'react-native';
import {CATEGORIES} from '../../constants/materials';
import {
  getDefaultUnit,
  listUnitsForCategory,
} from '../../domain/forms/materialForm';
import {useFormContext} from '../../hooks/useForm';
import {DropdownField} from '../forms/DropdownField';
import {FieldMessage} from '../forms/FieldFrame';
import {MoneyField, NumberField} from '../forms/textFields';
import {Columns} from '../layout/Columns';
import {VolumeConverter} from './VolumeConverter';

const PACKAGE_FIELDS = ['packagePrice', 'packageQty', 'unit'];
const THREE_COLUMN_WIDTH = 360;

/** Category, price, quantity and unit. `categories` lists the categories on offer. */
export function PackageFields({categories}) {
  const {
    values,
    formatter,
    isReadOnly,
    setValues,
    setFieldValue,
    getFieldError,
  } = useFormContext();
  const isUnitChosenRef = useRef(false);
  const errors = [
    ...new Set(PACKAGE_FIELDS.map(getFieldError).filter(Boolean)),
  ];

  /** The unit follows the category until the maker has chosen one or typed a quantity in it. */
  function changeCategory(category) {
    const isUnitSettled = isUnitChosenRef.current || values.packageQty !== '';
    const canKeepUnit =
      isUnitSettled && listUnitsForCategory(category).includes(values.unit);
    setValues({
      ...values,
      category,
      unit: canKeepUnit ? values.unit : getDefaultUnit(category, formatter),
    });
  }

  function changeUnit(unit) {
    isUnitChosenRef.current = true;
    setFieldValue('unit', unit);
  }

  return (
    <>
      <DropdownField
        name="category"
        label="Category"
        options={categories.map(value => ({
          value,
          label: CATEGORIES[value].label,
        }))}
        onChange={changeCategory}
      />
      <View>
        <Columns minWidth={THREE_COLUMN_WIDTH} weights={[1, 1.75]}>
          <MoneyField
            name="packagePrice"
            label="Package price"
            hasMessage={false}
          />
          <Columns>
            <NumberField
              name="packageQty"
              label="Quantity"
              hasMessage={false}
            />
            <DropdownField
              name="unit"
              label="Unit"
              hasMessage={false}
              options={listUnitsForCategory(values.category).map(unit => ({
                value: unit,
                label: unit,
              }))}
              onChange={changeUnit}
            />
          </Columns>
        </Columns>
        {errors.map(error => (
          <FieldMessage key={error} error={error} />
        ))}
        {errors.length === 0 && (
          <FieldMessage hint="Include shipping and tax in the price." />
        )}
        {values.unit !== 'piece' && !isReadOnly && <VolumeConverter />}
      </View>
    </>
  );
}
