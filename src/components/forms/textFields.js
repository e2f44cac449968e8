import {Keyboard} from 'react-native';
import {NUMBER_RULES} from '../../domain/numberRules';
import {useField, useFormContext} from '../../hooks/useForm';
import {TextBox} from './TextBox';

/** The return key moves to the next field. iOS shows it above a number pad, which has none. */
export function TextField({name, ...props}) {
  const {fieldOrder, fieldFocus, setFieldTouched} = useFormContext();
  const field = useField(name);
  const nextField = fieldOrder[fieldOrder.indexOf(name) + 1];
  const returnKeyProps = {
    returnKeyType: nextField ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: () =>
      nextField ? fieldFocus.focusField(nextField) : Keyboard.dismiss(),
  };
  return (
    <TextBox
      {...field}
      {...(!props.multiline && returnKeyProps)}
      ref={fieldFocus.createInputRef(name)}
      onFocus={() => fieldFocus.scrollToField(name)}
      // Passing through an empty field is not an error until the form is saved.
      onBlur={() => field.value !== '' && setFieldTouched(name)}
      {...props}
    />
  );
}

export function NumberField({name, ...props}) {
  const {isInteger, emptyValue} = NUMBER_RULES[name];
  return (
    <TextField
      name={name}
      keyboardType={isInteger ? 'number-pad' : 'decimal-pad'}
      placeholder={emptyValue ?? undefined}
      {...props}
    />
  );
}

export function MoneyField(props) {
  const {formatter} = useFormContext();
  return <NumberField {...formatter.currencyAffixes} {...props} />;
}

export function NotesField(props) {
  return <TextField name="notes" label="Notes" multiline {...props} />;
}
