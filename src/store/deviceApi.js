import {createApi} from '@reduxjs/toolkit/query/react';
import {createEndpointFactories, runOperation} from './endpointBuilders';

/**
 * Everything that is not a record. It is separate from recordsApi because RTK
 * Query delays invalidation while any request of the same API is pending, and
 * these can wait indefinitely for the store, the network or the maker.
 */
export const deviceApi = createApi({
  reducerPath: 'device',
  baseQuery: runOperation,
  keepUnusedDataFor: 0,
  endpoints(build) {
    const {defineQuery, defineMutation} = createEndpointFactories(build);
    return {
      loadStoredData: defineQuery([], app => app.loadStoredData()),
      acceptSafetyNotice: defineMutation(app =>
        app.settings.updateDeviceSettings({safetyAccepted: true}),
      ),
      chooseSetting: defineMutation((app, choice) =>
        app.settings.chooseSetting(choice),
      ),
      setSyncEnabled: defineMutation((app, isEnabled) =>
        app.sync.setSyncEnabled(isEnabled),
      ),
      requestSync: defineMutation(app => app.sync.requestSync()),

      getProducts: defineQuery([], app => app.entitlement.listProducts()),
      purchaseProduct: defineMutation((app, productId) =>
        app.entitlement.purchaseProduct(productId),
      ),
      restorePurchases: defineMutation(app =>
        app.entitlement.restorePurchases(),
      ),

      requestNotificationPermission: defineMutation(app =>
        app.reminders.requestPermission(),
      ),
      openSystemSettings: defineMutation(app =>
        app.notifications.openSettings(),
      ),
      addPhoto: defineMutation((app, source) => app.photos.addPhoto(source)),
      recoverPhoto: defineMutation((app, photoUri) =>
        app.photos.recoverPhoto(photoUri),
      ),
      createExportFile: defineMutation((app, request) =>
        app.exporter.createExportFile(request),
      ),
      shareFile: defineMutation((app, file) => app.shareSheet.shareFile(file)),
    };
  },
});

export const {useLoadStoredDataQuery, useGetProductsQuery} = deviceApi;
