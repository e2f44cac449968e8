import {useRef} from 'react';
import {View} from 'react-native';
import {CATEGORIES} from '../../constants/materials';
import {
  getDefaultUnit,
  listUnitsForCategory,
} from '../../domain/forms/materialForm';
import {useFormContext} from '../../hooks/useForm';
import {useIsCompact} from '../../hooks/useIsCompact';
import {DropdownField} from '../forms/DropdownField';
import {FieldMessage} from '../forms/FieldFrame';
import {MoneyField, NumberField} from '../forms/textFields';
import {Columns} from '../layout/Columns';
import {VolumeConverter} from './VolumeConverter';

const PRICE_HINT = 'Include shipping and tax in the price.';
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
  // Narrow columns cannot hold a message, so the fields of one line share the space under it.
  const hasPriceOwnLine = useIsCompact(THREE_COLUMN_WIDTH);
  const sharedLineFields = [
    ...(hasPriceOwnLine ? [] : ['packagePrice']),
    'packageQty',
    'unit',
  ];
  const errors = [
    ...new Set(sharedLineFields.map(getFieldError).filter(Boolean)),
  ];

  /** The unit follows the category until the maker has chosen one or typed a quantity in it. */
  function changeCategory(category) {
    const isUnitFixed = isUnitChosenRef.current || values.packageQty !== '';
    const canKeepUnit =
      isUnitFixed && listUnitsForCategory(category).includes(values.unit);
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
        <Columns isStacked={hasPriceOwnLine} weights={[1, 1.75]}>
          <MoneyField
            name="packagePrice"
            label="Package price"
            hint={PRICE_HINT}
            hasMessage={hasPriceOwnLine}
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
        {errors.length === 0 && !hasPriceOwnLine && (
          <FieldMessage hint={PRICE_HINT} />
        )}
        {values.unit !== 'piece' && !isReadOnly && <VolumeConverter />}
      </View>
    </>
  );
}
