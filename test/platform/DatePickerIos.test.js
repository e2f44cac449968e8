import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {DatePicker} from '../../src/platform/DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const VALUE = new Date(2027, 2, 15);
const LATER_DATE = new Date(2027, 2, 20);
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function renderPicker(props) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <DatePicker
        mode="date"
        value={VALUE}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
        {...props}
      />
    </SafeAreaInsetsContext>,
  );
}

function getNativePicker() {
  return screen.UNSAFE_getByType('DateTimePicker');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['date', 'inline', 'Choose a date'],
  ['time', 'spinner', 'Choose a time'],
])('the %s mode shows the %s control', (mode, display, title) => {
  renderPicker({mode});

  expect(screen.getByRole('header', {name: title})).toBeOnTheScreen();
  expect(getNativePicker().props).toMatchObject({mode, display, value: VALUE});
});

test('Done confirms the selected date', () => {
  renderPicker();

  fireEvent(getNativePicker(), 'valueChange', {nativeEvent: {}}, LATER_DATE);
  pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
});

test('Done confirms the minimum date when the value precedes it', () => {
  renderPicker({minimumDate: LATER_DATE});

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('Cancel discards the selection', () => {
  renderPicker();

  fireEvent(getNativePicker(), 'valueChange', {nativeEvent: {}}, LATER_DATE);
  pressButton('Cancel');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('a tap on the backdrop dismisses', () => {
  renderPicker();

  fireEvent.press(screen.getByTestId('picker-sheet-backdrop'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
