import {migrateDatabase} from '../database/migrations/migrateDatabase';
import {AppError} from '../domain/AppError';
import {createBatchService} from './batches';
import {createBurnTestService} from './burnTests';
import {deleteAllData} from './deleteAllData';
import {createEntitlementService} from './entitlement';
import {createExportService} from './export/exportService';
import {createLibraryGuards} from './libraryGuards';
import {createMaterialService} from './materials';
import {createPhotoFiles} from './photoFiles';
import {createPhotoService} from './photos';
import {createRecipeService} from './recipes';
import {createRecordWriter} from './recordWriter';
import {createReminderService} from './reminders';
import {createSettingsService} from './settings';
import {createSyncService} from './sync/syncService';

/**
 * Builds the app's logic over the injected `services`. `notify(event, payload)`
 * receives recordsChanged, settingsChanged, entitlementChanged,
 * syncStatusChanged, permissionChanged and photoDownloaded.
 */
export function createApplication(services, notify) {
  // Each factory takes what it needs from the members that precede it.
  const app = {...services, photoFiles: createPhotoFiles(services.fileSystem)};
  const requestSync = () => app.sync.requestSync();

  function onWrite(recordTypes) {
    notify('recordsChanged', recordTypes);
    requestSync();
  }

  app.reportError = (error, context) => {
    if (!(error instanceof AppError)) {
      services.crashReporter.reportError(error, context);
    }
  };
  app.writer = createRecordWriter({...app, onWrite});
  app.settings = createSettingsService({
    ...app,
    onChange: settings => notify('settingsChanged', settings),
    onChoice: requestSync,
  });
  app.entitlement = createEntitlementService({
    ...app,
    onChange: entitlement => notify('entitlementChanged', entitlement),
  });
  app.reminders = createReminderService({
    ...app,
    onPermissionChange: permission => notify('permissionChanged', permission),
  });
  app.guards = createLibraryGuards(app);
  app.materials = createMaterialService(app);
  app.recipes = createRecipeService(app);
  app.batches = createBatchService(app);
  app.burnTests = createBurnTestService(app);
  app.photos = createPhotoService({...app, onSyncNeeded: requestSync});
  app.exporter = createExportService(app);
  app.sync = createSyncService({
    ...app,
    onStatusChange: status => notify('syncStatusChanged', status),
    onRecordsPulled: recordTypes => notify('recordsChanged', recordTypes),
    onPhotoDownloaded: () => notify('photoDownloaded'),
    onPullEnd: app.reminders.reconcileReminders,
  });
  app.deleteAllData = options => deleteAllData({...app, onWrite}, options);

  /** Reads only local storage, so launch never waits for the store or the network. */
  app.loadStoredData = async () => {
    await Promise.all([
      migrateDatabase(services.database),
      app.settings.loadSettings(),
      app.entitlement.loadEntitlement(),
    ]);
  };

  return app;
}
