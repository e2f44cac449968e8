import initSqlJs from 'sql.js';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createBatchFields,
  createBurnTestFields,
  createItemFields,
  createMaterialFields,
  createRecipeFields,
} from '../../dev/sampleData/fields';
import {PRODUCT_IDS} from '../../src/constants/products';
import {createApplication} from '../../src/services/createApplication';

export const TODAY = '2027-01-11';
export const PHOTO_BASE64 = 'cGhvdG8=';

const sqlModule = initSqlJs();

/** Starts the app's logic, without screens, on the storage that `services` already has. */
export async function startApplication(services) {
  const lastEvents = {};
  const app = createApplication(services, (event, payload) => {
    lastEvents[event] = payload;
  });
  await app.loadStoredData();
  return Object.assign(app, {lastEvents});
}

/** Returns the fake services of a new install, at noon on TODAY. */
export async function createTestServices({cloud, state} = {}) {
  const sharedFiles = [];
  const services = createFakeServices({
    SQL: await sqlModule,
    cloud,
    state,
    chooseImage: async () => 'file:///picked.heic',
    encodeJpeg: async () => PHOTO_BASE64,
    onShare: file => sharedFiles.push(file),
  });
  services.clock.setTime(new Date(`${TODAY}T12:00:00`));
  return {...services, sharedFiles};
}

/** Returns `{services, app}` for a device whose maker has accepted the safety notice. */
export async function createTestDevice({isPaidTier = true, ...options} = {}) {
  const services = await createTestServices(options);
  const app = await startApplication(services);
  await app.settings.updateDeviceSettings({safetyAccepted: true});
  if (isPaidTier) {
    await app.entitlement.purchaseProduct(PRODUCT_IDS.monthly);
  }
  return {services, app};
}

export async function expireSubscription({services, app}) {
  services.billing.expirePurchases();
  await app.entitlement.verifyEntitlement();
}

export function addMaterial({app}, overrides) {
  return app.materials.createMaterial(createMaterialFields(overrides));
}

export async function addMaterials(device, count) {
  const materials = [];
  for (let index = 1; index <= count; index++) {
    materials.push(await addMaterial(device, {name: `Material ${index}`}));
  }
  return materials;
}

export async function addLibrary(device) {
  const addPieces = (name, category, packagePrice, packageQty) =>
    addMaterial(device, {
      name,
      category,
      packagePrice,
      packageQty,
      unit: 'piece',
    });
  return {
    wax: await addMaterial(device, {supplier: 'Northfield Wax Co.'}),
    fragrance: await addMaterial(device, {
      name: 'Cedar & smoke',
      category: 'fragrance',
      packagePrice: '28.5',
      packageQty: '16',
      unit: 'oz',
    }),
    jar: await addPieces('Amber jar', 'vessel', '21.6', '12'),
    wick: await addPieces('Cotton wick', 'wick', '12', '100'),
  };
}

/**
 * Adds "Cedar amber jar". On the paid tier, 12 candles total 70.42: 5.87 each,
 * 16.67 retail and 9.78 wholesale. Materials alone are 3.87 a candle.
 */
export function addRecipe({app}, {wax, fragrance, jar, wick}, overrides) {
  return app.recipes.createRecipe(
    createRecipeFields({
      waxMaterialId: wax.id,
      fragranceMaterialId: fragrance.id,
      items: [createItemFields(jar), createItemFields(wick)],
      ...overrides,
    }),
  );
}

/** Returns a test device with the four materials of addLibrary and the recipe of addRecipe. */
export async function createFixture({
  recipe: recipeOverrides,
  ...options
} = {}) {
  const device = await createTestDevice(options);
  const library = await addLibrary(device);
  return {
    ...device,
    library,
    recipe: await addRecipe(device, library, recipeOverrides),
  };
}

export function addBatch({app, recipe}, overrides) {
  return app.batches.createBatch(
    createBatchFields({recipeId: recipe.id, pourDate: TODAY, ...overrides}),
  );
}

export function addBurnTest({app}, batch, overrides) {
  const testedAt = app.clock.now().toISOString();
  return app.burnTests.createBurnTest(
    createBurnTestFields({batchId: batch.id, testedAt, ...overrides}),
  );
}

export async function addPhoto({app}) {
  return (await app.photos.addPhoto('library')).photoUri;
}

export async function getBatch({app}, {id}) {
  return (await app.batches.getBatchDetail(id))?.batch;
}

export async function listMaterialNames({app}) {
  return (await app.materials.listMaterials()).map(material => material.name);
}

export function listScheduled({services}) {
  return Object.values(services.notifications.state.scheduled);
}
