import {useState} from 'react';
import {useApplication} from '../../hooks/useApplication';
import {PickerField} from './PickerField';

/** Opens the injected DatePicker. `mode` is 'date' or 'time'; `date` and `onChange` use Dates. */
export function DateTimeField({
  mode = 'date',
  date,
  minimumDate,
  onChange,
  ...pickerProps
}) {
  const {DatePicker} = useApplication();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
        {...pickerProps}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={date}
          minimumDate={minimumDate}
          onDismiss={() => setIsOpen(false)}
          onConfirm={chosenDate => {
            setIsOpen(false);
            onChange(chosenDate);
          }}
        />
      )}
    </>
  );
}
