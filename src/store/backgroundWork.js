import {AppState} from 'react-native';
import {toCalendarDate} from '../domain/dates';
import {sessionSlice} from './sessionSlice';

// Photo maintenance reads every photo row, so it waits until the first screen is drawn.
const PHOTO_MAINTENANCE_DELAY_MS = 10000;

/** A thunk that starts launch and foreground work, and returns the function that stops it. */
export function startBackgroundWork(dispatch, getState, application) {
  const {clock, entitlement, reminders, photos, sync, reportError} =
    application;
  let maintenanceTimer = null;

  function updateToday() {
    dispatch(sessionSlice.actions.todayChanged(toCalendarDate(clock.now())));
  }

  function refreshDeviceState() {
    updateToday();
    entitlement.verifyEntitlement();
    reminders.reconcileReminders();
    clearTimeout(maintenanceTimer);
    maintenanceTimer = setTimeout(() => {
      photos.maintainPhotos().catch(error => reportError(error, 'photos'));
    }, PHOTO_MAINTENANCE_DELAY_MS);
  }

  const stopSync = sync.startSync();
  const unsubscribeFromClock = clock.subscribe(updateToday);
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      refreshDeviceState();
      sync.requestSync();
    }
  });
  refreshDeviceState();

  return () => {
    stopSync();
    unsubscribeFromClock();
    appStateSubscription.remove();
    clearTimeout(maintenanceTimer);
  };
}
