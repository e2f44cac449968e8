import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import {DatePicker} from '../../src/platform/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

const SELECTED_DATE = new Date(2027, 2, 20);
const props = {
  mode: 'date',
  value: new Date(2027, 2, 15),
  minimumDate: new Date(2027, 2, 1),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePicker {...props} />);
});

test("opens the dialog with the value, the minimum and the device's clock format", () => {
  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: props.value,
    minimumDate: props.minimumDate,
    is24Hour: true,
  });
});

test('confirms the selected date', () => {
  getDialogOptions().onValueChange({nativeEvent: {}}, SELECTED_DATE);

  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test.each(['onDismiss', 'onError'])("the dialog's %s dismisses", callback => {
  getDialogOptions()[callback]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('a new callback is used without reopening the dialog', () => {
  const onConfirm = jest.fn();

  screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);
  getDialogOptions().onValueChange({nativeEvent: {}}, SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
