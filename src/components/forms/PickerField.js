import {Keyboard, View} from 'react-native';
import {useField} from '../../hooks/useForm';
import {Touchable} from '../layout/Touchable';
import {SelectionBox, FieldMessage} from './FieldFrame';

/** A field that opens a picker. `error` replaces the form's own error for `name`. */
export function PickerField({
  name,
  label,
  text,
  placeholder,
  icon,
  error,
  onPress,
}) {
  const field = useField(name);
  const shownError = error ?? field.error;
  return (
    <View ref={field.containerRef} collapsable={false}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        disabled={field.isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <SelectionBox
          label={label}
          text={text}
          placeholder={placeholder}
          icon={icon}
          hasError={Boolean(shownError)}
          isDisabled={field.isDisabled}
        />
      </Touchable>
      <FieldMessage error={shownError} />
    </View>
  );
}
