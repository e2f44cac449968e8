import {createFakeBilling} from './billing';
import {createFakeClock} from './clock';
import {createFakeCloud} from './cloud';
import {createFakeConnectivity} from './connectivity';
import {createFakeCrashReporter} from './crashReporter';
import {createSqlJsDatabase} from './database';
import {FakeDatePicker} from './DatePicker';
import {createFakeFileSystem} from './fileSystem';
import {createFakeImagePicker, createFakeImageResizer} from './images';
import {createFakeKeyValueStore} from './keyValueStore';
import {createFakeLocale} from './locale';
import {createFakeNotifications} from './notifications';
import {createFakePdfRenderer, createFakeShareSheet} from './sharing';
import {createFakeSyncTransport} from './syncTransport';

/**
 * Returns every service as a fake, plus the `cloud` behind the transport. Each
 * keeps its data in its own member of `state`, a plain object that can be stored.
 */
export function createFakeServices({
  SQL,
  state = {},
  cloud: sharedCloud,
  chooseImage,
  encodeJpeg,
  onShare,
}) {
  const getState = name => (state[name] ??= {});
  const clock = createFakeClock(getState('clock'));
  const cloud =
    sharedCloud ?? createFakeCloud({clock, state: getState('cloud')});
  const fileSystem = createFakeFileSystem(getState('fileSystem'));
  return {
    clock,
    cloud,
    fileSystem,
    database: createSqlJsDatabase(SQL, getState('database')),
    keyValueStore: createFakeKeyValueStore(getState('keyValueStore')),
    notifications: createFakeNotifications({
      clock,
      state: getState('notifications'),
    }),
    imagePicker: createFakeImagePicker({
      chooseImage,
      state: getState('imagePicker'),
    }),
    imageResizer: createFakeImageResizer({fileSystem, encodeJpeg}),
    pdfRenderer: createFakePdfRenderer({fileSystem}),
    shareSheet: createFakeShareSheet({fileSystem, onShare}),
    connectivity: createFakeConnectivity(getState('connectivity')),
    locale: createFakeLocale(getState('locale')),
    billing: createFakeBilling({clock, state: getState('billing')}),
    syncTransport: createFakeSyncTransport(cloud, getState('syncTransport')),
    crashReporter: createFakeCrashReporter(),
    DatePicker: FakeDatePicker,
  };
}
