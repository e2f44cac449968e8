// uuid needs crypto.getRandomValues, which Hermes does not provide.
import 'react-native-get-random-values';

import {createClock} from './clock';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createDatabase} from './database';
import {DatePicker} from './DatePicker';
import {createFileSystem} from './fileSystem';
import {createImagePicker} from './imagePicker';
import {createImageResizer} from './imageResizer';
import {createKeyValueStore} from './keyValueStore';
import {createLocale} from './locale';
import {createNotifications} from './notifications';
import {createPdfRenderer} from './pdfRenderer';
import {createShareSheet} from './shareSheet';
import {createUnavailableBilling} from './unavailableBilling';
import {createUnavailableSyncTransport} from './unavailableSyncTransport';

/** Builds the services that docs/services.md describes. Call it once. */
export function createDeviceServices() {
  const crashReporter = createCrashReporter();
  const fileSystem = createFileSystem();
  return {
    database: createDatabase(),
    keyValueStore: createKeyValueStore(),
    notifications: createNotifications({crashReporter}),
    imagePicker: createImagePicker(),
    imageResizer: createImageResizer({fileSystem}),
    fileSystem,
    pdfRenderer: createPdfRenderer(),
    shareSheet: createShareSheet(),
    connectivity: createConnectivity(),
    locale: createLocale(),
    clock: createClock(),
    crashReporter,
    DatePicker,
    billing: createUnavailableBilling(),
    syncTransport: createUnavailableSyncTransport(),
  };
}
