import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 30000;

function subscribe(listener) {
  const intervalId = setInterval(() => listener(), TICK_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

export function createClock() {
  return {now: () => new Date(), subscribe};
}
