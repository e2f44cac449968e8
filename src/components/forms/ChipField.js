import {StyleSheet, View} from 'react-native';
import {useField} from '../../hooks/useForm';
import {AppText} from '../layout/AppText';
import {ChipGroup} from '../layout/Chips';
import {FieldMessage} from './FieldFrame';

export function ChipField({name, label, ...groupProps}) {
  const {value, error, containerRef, onChange} = useField(name);
  return (
    <View ref={containerRef} collapsable={false}>
      <AppText
        variant="label"
        color={error ? 'redText' : 'secondaryText'}
        style={styles.label}>
        {label}
      </AppText>
      <ChipGroup
        label={label}
        value={value}
        onChange={onChange}
        {...groupProps}
      />
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {marginTop: 4, marginBottom: 6, paddingHorizontal: 4},
});
