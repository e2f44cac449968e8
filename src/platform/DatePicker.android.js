import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {uses24HourClock} from 'react-native-localize';

/**
 * Shows the system dialog while mounted. The library's own component reopens
 * the dialog, and so resets the selection, whenever a callback prop changes.
 */
export function DatePicker({mode, value, minimumDate, onConfirm, onDismiss}) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
