import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {toCalendarDate} from '../domain/dates';
import {createApplication} from '../services/createApplication';
import {deviceApi} from './deviceApi';
import {recordsApi} from './recordsApi';
import {sessionSlice} from './sessionSlice';

const EVENT_ACTIONS = {
  ...sessionSlice.actions,
  recordsChanged: recordsApi.util.invalidateTags,
};

/** Returns the Redux `store` and the `application` that its endpoints call. */
export function createStore(services) {
  const application = createApplication(services, (event, payload) => {
    store.dispatch(EVENT_ACTIONS[event](payload));
  });
  const store = configureStore({
    reducer: combineSlices(sessionSlice, recordsApi, deviceApi),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: application},
        // Both checks walk every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordsApi.middleware, deviceApi.middleware),
    // The default waits for an animation frame, which delays every query result.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
  store.dispatch(
    sessionSlice.actions.localeChanged(services.locale.getLocale()),
  );
  store.dispatch(
    sessionSlice.actions.todayChanged(toCalendarDate(services.clock.now())),
  );
  return {store, application};
}
