import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {listSuppliers, suggestSuppliers} from '../../domain/materialList';
import {useFormContext} from '../../hooks/useForm';
import {TextField} from '../forms/textFields';
import {Chip, ChipWrap} from '../layout/Chips';

export function SupplierField({materials}) {
  const {values, isReadOnly, setFieldValue, fieldFocus} = useFormContext();
  const suppliers = useMemo(() => listSuppliers(materials), [materials]);
  const suggestions = isReadOnly
    ? []
    : suggestSuppliers(suppliers, values.supplier);
  return (
    // The container includes the suggestions, so that they stay above the keyboard.
    <View ref={fieldFocus.createContainerRef('supplier')} collapsable={false}>
      <TextField
        name="supplier"
        label="Supplier (optional)"
        autoCapitalize="words"
        containerRef={undefined}
      />
      {suggestions.length > 0 && (
        <ChipWrap style={styles.suggestions}>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() => setFieldValue('supplier', name)}
            />
          ))}
        </ChipWrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {marginTop: 6},
});
