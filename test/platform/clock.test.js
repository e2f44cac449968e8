import {AppState} from 'react-native';

import {createClock} from '../../src/platform/clock';

const MINUTE_MS = 60000;
const clock = createClock();
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-03-01T09:00:00Z')});
});

afterEach(() => {
  jest.useRealTimers();
});

test('now returns the system time', () => {
  expect(clock.now()).toEqual(new Date('2027-03-01T09:00:00Z'));
});

test('calls the listener within a minute', () => {
  clock.subscribe(listener);

  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener).toHaveBeenCalled();
});

test('calls the listener when the app returns to the foreground', () => {
  clock.subscribe(listener);
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('background');
  handleAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops after unsubscribing', () => {
  const unsubscribe = clock.subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(listener).not.toHaveBeenCalled();
});
