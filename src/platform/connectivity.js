import NetInfo from '@react-native-community/netinfo';

function subscribe(listener) {
  let wasConnected = null;
  // NetInfo also emits when only details such as the signal strength change.
  return NetInfo.addEventListener(state => {
    // null means unknown, which must not stop a sync attempt.
    const isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

export function createConnectivity() {
  // By default NetInfo polls a third-party URL to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe};
}
