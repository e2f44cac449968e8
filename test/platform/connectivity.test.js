import NetInfo from '@react-native-community/netinfo';

import {createConnectivity} from '../../src/platform/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function collectReportedStates(netInfoStates) {
  const reportedStates = [];
  createConnectivity().subscribe(state => reportedStates.push(state));
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  netInfoStates.forEach(isConnected => handleState({isConnected}));
  return reportedStates;
}

test('disables the reachability request', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports the first state and each change, without repeats', () => {
  expect(collectReportedStates([false, false, true, true, false])).toEqual([
    false,
    true,
    false,
  ]);
});

test('reports an unknown state as connected', () => {
  expect(collectReportedStates([null])).toEqual([true]);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);

  const unsubscribe = createConnectivity().subscribe(() => {});
  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
