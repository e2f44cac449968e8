import {createSlice} from '@reduxjs/toolkit';

/** The latest value of each piece of state that the services own. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    settings: null,
    entitlement: null,
    syncStatus: {state: 'checking', pendingCount: 0, hasAccount: false},
    notificationPermission: 'undetermined',
    photoDownloadCount: 0,
    today: null,
    locale: null,
  },
  reducers: {
    settingsChanged(state, {payload}) {
      state.settings = payload;
    },
    entitlementChanged(state, {payload}) {
      state.entitlement = payload;
    },
    syncStatusChanged(state, {payload}) {
      state.syncStatus = payload;
    },
    permissionChanged(state, {payload}) {
      state.notificationPermission = payload;
    },
    photoDownloaded(state) {
      state.photoDownloadCount += 1;
    },
    todayChanged(state, {payload}) {
      state.today = payload;
    },
    localeChanged(state, {payload}) {
      state.locale = payload;
    },
  },
  selectors: {
    selectCurrency: state => state.settings.currency,
    selectWeightUnit: state => state.settings.weightUnit,
    selectSettings: state => state.settings,
    selectIsSafetyAccepted: state => state.settings.safetyAccepted,
    selectEntitlement: state => state.entitlement,
    selectIsPaidTier: state => state.entitlement.active,
    selectSyncStatus: state => state.syncStatus,
    selectNotificationPermission: state => state.notificationPermission,
    selectPhotoDownloadCount: state => state.photoDownloadCount,
    selectToday: state => state.today,
    selectLocale: state => state.locale,
  },
});

export const {
  selectCurrency,
  selectWeightUnit,
  selectSettings,
  selectIsSafetyAccepted,
  selectEntitlement,
  selectIsPaidTier,
  selectSyncStatus,
  selectNotificationPermission,
  selectPhotoDownloadCount,
  selectToday,
  selectLocale,
} = sessionSlice.selectors;
