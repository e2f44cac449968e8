import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {PRODUCT_IDS} from '../../src/constants/products';
import {createApplication} from '../../src/services/createApplication';
import {createFakeServices} from '../fakes/createFakeServices';
import {addSampleLibrary, EXTREME_SAMPLE} from '../sampleData/sampleLibrary';
import samplePhotoUrl from '../sampleData/samplePhoto.svg';
import {chooseImage, encodeJpeg, shareInBrowser} from './browserFiles';

const STORAGE_KEY = 'pourbookPreview';

// The calls after which the device's state is stored, so that it survives a reload.
const WRITE_METHODS = {
  database: ['executeBatch'],
  keyValueStore: ['setItem'],
  fileSystem: ['moveFile', 'deletePath'],
  notifications: [
    'requestPermission',
    'scheduleNotification',
    'cancelNotification',
    'cancelAllNotifications',
  ],
};

function saveAfterWrites(services, saveState) {
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = services[serviceName][methodName];
      services[serviceName][methodName] = async (...args) => {
        const result = await write(...args);
        await saveState();
        return result;
      };
    }
  }
}

/** Returns the state of a new install that already holds the sample records. */
async function createSampleState(SQL, {isExtreme, languageTag, weightUnit}) {
  const state = {locale: {languageTag}};
  const services = createFakeServices({
    SQL,
    state,
    encodeJpeg,
    chooseImage: async () => samplePhotoUrl,
  });
  const application = createApplication(services, () => {});
  await application.loadStoredData();
  await application.settings.updateDeviceSettings({safetyAccepted: true});
  if (weightUnit) {
    await application.settings.chooseSetting({
      name: 'weightUnit',
      value: weightUnit,
    });
  }
  await application.entitlement.purchaseProduct(PRODUCT_IDS.lifetime);
  await application.reminders.requestPermission();
  const {photoUri} = await application.photos.addPhoto('library');
  await addSampleLibrary(application, {
    photoUri,
    ...(isExtreme && EXTREME_SAMPLE),
  });
  state.database.bytes = services.database.exportBytes();
  return state;
}

/** The fake phone: its `services`, and the actions that the control panel offers. */
export async function createPreviewDevice() {
  const SQL = await initSqlJs({locateFile: () => sqlWasmUrl});
  const state = (await get(STORAGE_KEY)) ?? {};
  const services = createFakeServices({
    SQL,
    state,
    chooseImage,
    encodeJpeg,
    onShare: shareInBrowser,
  });
  let isRestarting = false;

  async function saveState() {
    if (!isRestarting) {
      state.database.bytes = services.database.exportBytes();
      await set(STORAGE_KEY, state);
    }
  }

  async function restartWithState(nextState) {
    isRestarting = true;
    await set(STORAGE_KEY, nextState);
    window.location.reload();
  }

  /** react-native-web reports this event as the app returning to the foreground. */
  function bringToForeground() {
    document.dispatchEvent(new Event('visibilitychange'));
  }

  saveAfterWrites(services, saveState);

  return {
    services,
    saveState,
    bringToForeground,
    restartApp: () => saveState().then(() => restartWithState(state)),
    resetDevice: () => restartWithState({}),
    loadSampleData: async (options = {}) =>
      restartWithState(
        await createSampleState(SQL, {...state.locale, ...options}),
      ),
    /** Keeps what lives outside the app: the store account, the cloud and the clock. */
    reinstallApp() {
      services.billing.simulateReinstall();
      const {billing, cloud, syncTransport, clock, locale} = state;
      return restartWithState({billing, cloud, syncTransport, clock, locale});
    },
    setPaidTier(isPaidTier) {
      services.billing.state.mode = 'succeed';
      services.billing.expirePurchases();
      if (isPaidTier) {
        services.billing.grantPurchase(PRODUCT_IDS.lifetime);
      }
      bringToForeground();
    },
  };
}
