import {
  advanceHours,
  createPeerDevice,
  getCloudContainer,
  readAllRows,
  runBeforeNextCall,
  syncDevice,
  syncInOrder,
} from '../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  addMaterial,
  addPhoto,
  createStudio,
  listMaterialNames,
  listScheduled,
  startApplication,
} from '../helpers/testDevice';

async function createFullStudio() {
  const studio = await createStudio({
    state: {notifications: {permission: 'granted'}},
  });
  const batch = await addBatch(studio, {
    photoUri: await addPhoto(studio),
    hasCureReminder: true,
  });
  await addBurnTest(studio, batch);
  await studio.app.exporter.createExportFile({
    kind: 'batchPdf',
    batchId: batch.id,
  });
  await studio.app.settings.chooseSetting({name: 'currency', value: 'EUR'});
  await syncDevice(studio);
  return studio;
}

function listCloudContents(device, accountId) {
  const {records, assets} = getCloudContainer(device, accountId);
  const recordsWithContents = Object.values(records).filter(
    ({type, fields}) => type !== 'settings' && fields !== null,
  );
  return [
    ...recordsWithContents.map(({type, fields}) => fields.name ?? type),
    ...Object.keys(assets),
  ];
}

describe.each([true, false])('with includeCloud %p', includeCloud => {
  test('removes photos, exported files and reminders', async () => {
    const studio = await createFullStudio();
    expect([
      Object.keys(studio.services.fileSystem.state).length,
      listScheduled(studio).length,
    ]).toEqual([2, 1]);
    await studio.app.deleteAllData({includeCloud});
    expect([studio.services.fileSystem.state, listScheduled(studio)]).toEqual([
      {},
      [],
    ]);
  });

  test('keeps the purchase and the settings', async () => {
    const studio = await createFullStudio();
    await studio.app.deleteAllData({includeCloud});
    const app = await startApplication(studio.services);
    expect([
      app.entitlement.isPaidTier(),
      app.settings.getSettings().currency,
    ]).toEqual([true, 'EUR']);
  });
});

describe('on this device only', () => {
  test('leaves no row, not even a tombstone', async () => {
    const studio = await createFullStudio();
    await studio.app.deleteAllData({includeCloud: false});
    expect(await readAllRows(studio)).toEqual({});
  });

  test('a later sync brings back what the cloud holds', async () => {
    const studio = await createFullStudio();
    await syncDevice(studio);
    await studio.app.deleteAllData({includeCloud: false});
    await syncDevice(studio);
    expect(await listMaterialNames(studio)).toHaveLength(4);
  });
});

describe('with the cloud', () => {
  const deleteEverywhere = ({app}) => app.deleteAllData({includeCloud: true});

  test('local tombstones have no contents', async () => {
    const studio = await createFullStudio();
    await deleteEverywhere(studio);
    const storedColumns = Object.values(await readAllRows(studio)).flatMap(
      row => Object.keys(row).filter(column => row[column] !== null),
    );
    expect([...new Set(storedColumns)]).toEqual([
      'id',
      'updatedAt',
      'writeId',
      'deleted',
      'isPending',
    ]);
  });

  test('erases unpulled records and photos, even from a device whose clock is ahead', async () => {
    const studio = await createFullStudio();
    const peer = await createPeerDevice(studio);
    advanceHours(peer, 500);
    await syncDevice(peer);
    await addBatch({...studio, ...peer}, {photoUri: await addPhoto(peer)});
    await syncDevice(peer);
    advanceHours(studio, 1);
    await deleteEverywhere(studio);
    await syncInOrder(studio, peer);
    expect(listCloudContents(studio)).toEqual([]);
    expect(
      (await peer.app.batches.listBatchPage({status: 'all'})).batches,
    ).toEqual([]);
  });

  test('an offline request survives a restart, and spares what was saved after it', async () => {
    const studio = await createFullStudio();
    const peer = await createPeerDevice(studio);
    await addMaterial(peer, {name: 'Before'});
    await syncDevice(peer);
    advanceHours(studio, 1);
    await deleteEverywhere(studio);
    advanceHours(studio, 1);
    await addMaterial(peer, {name: 'After'});
    await syncDevice(peer);
    await syncDevice({app: await startApplication(studio.services)});
    expect(listCloudContents(studio)).toEqual(['After']);
  });

  test('a retry after the clock went back spares a record saved since', async () => {
    const studio = await createFullStudio();
    advanceHours(studio, 1);
    await deleteEverywhere(studio);
    await addMaterial(studio, {name: 'Fresh start'});
    jest
      .spyOn(studio.services.syncTransport, 'listAssets')
      .mockRejectedValueOnce(new Error('timeout'));
    await syncDevice(studio);
    advanceHours(studio, -5);
    await syncDevice(studio);
    expect(listCloudContents(studio)).toEqual(['Fresh start']);
  });

  test('a pull in progress does not bring records back', async () => {
    const studio = await createFullStudio();
    const peer = await createPeerDevice(studio);
    runBeforeNextCall(peer, 'pull', () => {
      advanceHours(studio, 1);
      return deleteEverywhere(peer);
    });
    await syncDevice(peer);
    expect(await listMaterialNames(peer)).toEqual([]);
  });

  test('the request does not erase a different account', async () => {
    const studio = await createFullStudio();
    const stranger = await createPeerDevice(studio, {
      state: {syncTransport: {accountId: 'account-2'}},
    });
    await addMaterial(stranger, {name: 'Theirs'});
    await syncDevice(stranger);
    advanceHours(studio, 1);
    await deleteEverywhere(studio);
    studio.services.syncTransport.state.accountId = 'account-2';
    await syncDevice(studio);
    expect(listCloudContents(studio, 'account-2')).toEqual(['Theirs']);
  });
});
