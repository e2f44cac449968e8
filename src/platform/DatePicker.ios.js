import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';

import {useAppTheme} from '../theme/useAppTheme';
import {PickerSheet} from './PickerSheet';

const TITLES = {date: 'Choose a date', time: 'Choose a time'};
const DISPLAYS = {date: 'inline', time: 'spinner'};

export function DatePicker({mode, value, minimumDate, onConfirm, onDismiss}) {
  const {dark, colors} = useAppTheme();
  // UIDatePicker shows minimumDate for an earlier value without a change event.
  const [selectedDate, setSelectedDate] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );

  return (
    <PickerSheet
      title={TITLES[mode]}
      onCancel={onDismiss}
      onDone={() => onConfirm(selectedDate)}>
      <DateTimePicker
        mode={mode}
        display={DISPLAYS[mode]}
        value={selectedDate}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.accentText}
        themeVariant={dark ? 'dark' : 'light'}
      />
    </PickerSheet>
  );
}
