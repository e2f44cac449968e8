import {DEFAULT_ACCOUNT_ID} from '../../../dev/fakes/syncTransport';
import {calculateMaterialsPerCandle} from '../../../src/domain/costing';
import {
  advanceHours,
  createPeerDevice,
  getCloudContainer,
  readAllRows,
  runBeforeNextCall,
  syncDevice,
  syncInOrder,
} from '../../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  addMaterial,
  addPhoto,
  createFixture,
  createTestDevice,
  listMaterialNames,
  listScheduled,
  PHOTO_BASE64,
} from '../../helpers/testDevice';

const renameWax = ({app}, {wax}, name) =>
  app.materials.updateMaterial({id: wax.id, changes: {name}});

async function createSyncedPair(peerOptions) {
  const fixture = await createFixture();
  const peer = await createPeerDevice(fixture, peerOptions);
  await syncInOrder(fixture, peer);
  return [fixture, peer];
}

/** Stores a newer version of a cloud record, as another client would. */
function storeRevision(device, key, changes) {
  const record = getCloudContainer(device).records[key];
  device.services.cloud.storeRecords(DEFAULT_ACCOUNT_ID, [
    {
      ...record,
      updatedAt: '2027-06-01T00:00:00.000Z',
      ...changes,
      fields: {...record.fields, ...changes.fields},
    },
  ]);
}

describe('a new device', () => {
  async function createNewDevice() {
    const fixture = await createFixture();
    const photoUri = await addPhoto(fixture);
    await addBurnTest(
      fixture,
      await addBatch(fixture, {hasCureReminder: true}),
      {
        photoUri,
      },
    );
    await fixture.app.settings.chooseSetting({name: 'weightUnit', value: 'oz'});
    await syncDevice(fixture);
    const cloudBefore = JSON.stringify(getCloudContainer(fixture));
    const peer = await createPeerDevice(fixture, {
      isPaidTier: false,
      state: {
        locale: {languageTag: 'de-DE'},
        notifications: {permission: 'granted'},
      },
    });
    await syncDevice(peer);
    return {fixture, peer, photoUri, cloudBefore};
  }

  test('receives every record', async () => {
    const {fixture, peer} = await createNewDevice();
    expect(await readAllRows(peer)).toEqual(await readAllRows(fixture));
  });

  test('receives photos', async () => {
    const {peer, photoUri} = await createNewDevice();
    expect(await peer.app.photoFiles.readBase64(photoUri)).toBe(PHOTO_BASE64);
  });

  test('receives the currency and the weight unit', async () => {
    const {peer} = await createNewDevice();
    expect(peer.app.settings.getSettings()).toMatchObject({
      currency: 'USD',
      weightUnit: 'oz',
    });
  });

  test('schedules the reminders that arrive', async () => {
    expect(listScheduled((await createNewDevice()).peer)).toHaveLength(1);
  });

  test('overwrites nothing', async () => {
    const {fixture, cloudBefore} = await createNewDevice();
    expect(JSON.stringify(getCloudContainer(fixture))).toBe(cloudBefore);
  });

  test('does not impose its default currency after being used offline', async () => {
    const fixture = await createFixture();
    const peer = await createPeerDevice(fixture, {
      state: {locale: {languageTag: 'de-DE'}},
    });
    await addMaterial(peer, {name: 'Beeswax'});
    await peer.app.settings.chooseSetting({name: 'weightUnit', value: 'oz'});
    await syncInOrder(fixture, peer, fixture);
    expect(
      [fixture, peer].map(({app}) => app.settings.getSettings().currency),
    ).toEqual(['USD', 'USD']);
  });
});

describe('uploading', () => {
  test('one edit uploads only its record', async () => {
    const [fixture] = await createSyncedPair();
    const push = jest.spyOn(fixture.services.syncTransport, 'push');
    await renameWax(fixture, fixture.library, 'Soy 464');
    await syncDevice(fixture);
    expect(push.mock.calls).toMatchObject([
      [[{type: 'material', id: fixture.library.wax.id}]],
    ]);
  });

  test('an edit made during its record’s upload is uploaded too', async () => {
    const fixture = await createFixture();
    runBeforeNextCall(fixture, 'push', () =>
      renameWax(fixture, fixture.library, 'Edited in flight'),
    );
    await syncDevice(fixture);
    expect(
      getCloudContainer(fixture).records[`material/${fixture.library.wax.id}`]
        .fields.name,
    ).toBe('Edited in flight');
  });

  test('a lost response leaves the records pending', async () => {
    const fixture = await createFixture({
      state: {syncTransport: {mode: 'loseResponse'}},
    });
    await syncDevice(fixture);
    const rows = Object.values(await readAllRows(fixture));
    expect(rows.map(row => row.isPending)).toEqual(Array(7).fill(1));
  });

  test('a new account receives every record and photo', async () => {
    const fixture = await createFixture();
    await addBatch(fixture, {photoUri: await addPhoto(fixture)});
    await syncDevice(fixture);
    fixture.services.syncTransport.state.accountId = 'account-2';
    await syncDevice(fixture);
    const listKeys = ({records, assets}) =>
      Object.keys({...records, ...assets}).sort();
    expect(listKeys(getCloudContainer(fixture, 'account-2'))).toEqual(
      listKeys(getCloudContainer(fixture)),
    );
  });
});

describe('conflicts', () => {
  test('the later edit wins, whichever uploads first', async () => {
    const [fixture, peer] = await createSyncedPair();
    await renameWax(fixture, fixture.library, 'Earlier');
    await renameWax(peer, fixture.library, 'Later');
    await syncInOrder(peer, fixture);
    expect(await listMaterialNames(fixture)).toContain('Later');
  });

  test('edits with equal timestamps resolve the same way on both devices', async () => {
    const devices = await createSyncedPair();
    for (const [index, device] of devices.entries()) {
      advanceHours(device, -48);
      await renameWax(device, devices[0].library, `Name ${index}`);
    }
    await syncInOrder(...devices, ...devices);
    expect(await readAllRows(devices[0])).toEqual(
      await readAllRows(devices[1]),
    );
  });

  test('a later edit restores a deleted recipe with its items', async () => {
    const [fixture, peer] = await createSyncedPair();
    await fixture.app.recipes.deleteRecipe(fixture.recipe.id);
    await peer.app.recipes.updateRecipe({
      id: fixture.recipe.id,
      changes: {name: 'Kept'},
    });
    await syncInOrder(fixture, peer, fixture);
    expect(
      (await fixture.app.recipes.getRecipe(fixture.recipe.id)).items,
    ).toHaveLength(2);
  });

  test('Undo restores a recipe whose items an earlier edit overwrote meanwhile', async () => {
    const [fixture, peer] = await createSyncedPair();
    const {id} = fixture.recipe;
    await fixture.app.recipes.updateRecipe({id, changes: {items: []}});
    await peer.app.recipes.deleteRecipe(id);
    await syncInOrder(fixture, peer);
    await peer.app.recipes.restoreRecipe(id);
    await syncInOrder(peer, fixture);
    expect((await fixture.app.recipes.getRecipe(id)).items).toHaveLength(2);
  });

  test('a later edit restores a deleted batch with a photo that had expired', async () => {
    const [fixture, peer] = await createSyncedPair();
    const photoUri = await addPhoto(fixture);
    const {id} = await addBatch(fixture, {photoUri});
    await syncInOrder(fixture, peer);
    await fixture.app.batches.deleteBatch(id);
    await fixture.app.photos.maintainPhotos();
    fixture.services.clock.advanceDays(31);
    await fixture.app.photos.maintainPhotos();
    await peer.app.batches.updateBatch({id, changes: {notes: 'Keep this one'}});
    await syncInOrder(fixture, peer, fixture);
    expect(await fixture.app.photoFiles.hasFile(photoUri)).toBe(true);
  });

  test('records with a duplicate name or above the free limit are all kept', async () => {
    const [fixture, peer] = await createSyncedPair({isPaidTier: false});
    await addMaterial(fixture, {name: 'Beeswax'});
    await addMaterial(peer, {name: 'Beeswax'});
    await syncInOrder(fixture, peer);
    expect(await listMaterialNames(peer)).toHaveLength(6);
  });
});

describe('pulling', () => {
  test('a recipe whose edit arrives before its items has no price', async () => {
    const [fixture] = await createSyncedPair();
    storeRevision(fixture, `recipe/${fixture.recipe.id}`, {
      fields: {revisionId: 'next-revision'},
    });
    await syncDevice(fixture);
    expect(
      calculateMaterialsPerCandle(
        await fixture.app.recipes.getRecipe(fixture.recipe.id),
      ),
    ).toBeNull();
  });

  test.each([
    ['a bad number', {fields: {packageQty: 'secret'}}],
    ['a bad timestamp', {updatedAt: 'secret'}],
    ['an unknown type', {type: 'secret'}],
  ])(
    'a record with %s is skipped, reported without contents, and stalls nothing',
    async (_, changes) => {
      const [fixture, peer] = await createSyncedPair();
      storeRevision(fixture, `material/${fixture.library.wax.id}`, changes);
      await addMaterial(fixture, {name: 'Beeswax'});
      await syncInOrder(fixture, peer);
      expect(await listMaterialNames(peer)).toEqual(
        expect.arrayContaining(['Beeswax', 'Soy container wax']),
      );
      expect(
        peer.services.crashReporter.reports.map(({error}) => error.message),
      ).toEqual([expect.not.stringMatching(/secret|Soy/)]);
    },
  );

  test('a photo name that leaves the photo directory is malformed', async () => {
    const [fixture, peer] = await createSyncedPair();
    const {id} = await addBatch(fixture);
    await syncDevice(fixture);
    storeRevision(fixture, `batch/${id}`, {
      fields: {photoUri: '../Library/pourbook.db'},
    });
    await syncDevice(peer);
    expect(await peer.app.batches.getBatchDetail(id)).toBeNull();
  });

  test('a page whose settings cannot be stored is pulled again', async () => {
    const [fixture, peer] = await createSyncedPair();
    await fixture.app.settings.chooseSetting({name: 'currency', value: 'GBP'});
    await syncDevice(fixture);
    const setItem = jest
      .spyOn(peer.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await syncDevice(peer);
    setItem.mockRestore();
    await syncDevice(peer);
    expect(peer.app.settings.getSettings().currency).toBe('GBP');
  });
});

describe('scheduling', () => {
  afterEach(() => jest.useRealTimers());

  test('retries back off from 2 seconds to 5 minutes', async () => {
    const {app, services} = await createTestDevice({
      state: {syncTransport: {mode: 'serverError'}},
    });
    jest.useFakeTimers();
    const attemptTimes = [];
    const {pull} = services.syncTransport;
    services.syncTransport.pull = cursor => {
      attemptTimes.push(Date.now());
      return pull(cursor);
    };
    const stopSync = app.sync.startSync();
    await jest.advanceTimersByTimeAsync(20 * 60 * 1000);
    stopSync();
    const delaysInSeconds = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('requests during a run are merged into one later run', async () => {
    const {app, services} = await createTestDevice();
    const getAccountId = jest.spyOn(services.syncTransport, 'getAccountId');
    const stopSync = app.sync.startSync();
    await Promise.all([
      app.sync.requestSync(),
      app.sync.requestSync(),
      app.sync.requestSync(),
    ]);
    stopSync();
    expect(getAccountId).toHaveBeenCalledTimes(2);
  });
});
