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
  createFixture,
  listMaterialNames,
  listScheduled,
  startApplication,
} from '../helpers/testDevice';

async function createFullFixture() {
  const fixture = await createFixture({
    state: {notifications: {permission: 'granted'}},
  });
  const batch = await addBatch(fixture, {
    photoUri: await addPhoto(fixture),
    hasCureReminder: true,
  });
  await addBurnTest(fixture, batch);
  await fixture.app.exporter.createExportFile({
    kind: 'batchPdf',
    batchId: batch.id,
  });
  await fixture.app.settings.chooseSetting({name: 'currency', value: 'EUR'});
  await syncDevice(fixture);
  return fixture;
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
    const fixture = await createFullFixture();
    expect([
      Object.keys(fixture.services.fileSystem.state).length,
      listScheduled(fixture).length,
    ]).toEqual([2, 1]);
    await fixture.app.deleteAllData({includeCloud});
    expect([fixture.services.fileSystem.state, listScheduled(fixture)]).toEqual(
      [{}, []],
    );
  });

  test('keeps the purchase and the settings', async () => {
    const fixture = await createFullFixture();
    await fixture.app.deleteAllData({includeCloud});
    const app = await startApplication(fixture.services);
    expect([
      app.entitlement.isPaidTier(),
      app.settings.getSettings().currency,
    ]).toEqual([true, 'EUR']);
  });
});

describe('on this device only', () => {
  test('leaves no row, not even a tombstone', async () => {
    const fixture = await createFullFixture();
    await fixture.app.deleteAllData({includeCloud: false});
    expect(await readAllRows(fixture)).toEqual({});
  });

  test('a later sync brings back what the cloud holds', async () => {
    const fixture = await createFullFixture();
    await syncDevice(fixture);
    await fixture.app.deleteAllData({includeCloud: false});
    await syncDevice(fixture);
    expect(await listMaterialNames(fixture)).toHaveLength(4);
  });
});

describe('with the cloud', () => {
  const deleteEverywhere = ({app}) => app.deleteAllData({includeCloud: true});

  test('local tombstones have no contents', async () => {
    const fixture = await createFullFixture();
    await deleteEverywhere(fixture);
    const storedColumns = Object.values(await readAllRows(fixture)).flatMap(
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
    const fixture = await createFullFixture();
    const peer = await createPeerDevice(fixture);
    advanceHours(peer, 500);
    await syncDevice(peer);
    await addBatch({...fixture, ...peer}, {photoUri: await addPhoto(peer)});
    await syncDevice(peer);
    advanceHours(fixture, 1);
    await deleteEverywhere(fixture);
    await syncInOrder(fixture, peer);
    expect(listCloudContents(fixture)).toEqual([]);
    expect(
      (await peer.app.batches.listBatchPage({status: 'all'})).batches,
    ).toEqual([]);
  });

  test('an offline request survives a restart, and spares what was saved after it', async () => {
    const fixture = await createFullFixture();
    const peer = await createPeerDevice(fixture);
    await addMaterial(peer, {name: 'Before'});
    await syncDevice(peer);
    advanceHours(fixture, 1);
    await deleteEverywhere(fixture);
    advanceHours(fixture, 1);
    await addMaterial(peer, {name: 'After'});
    await syncDevice(peer);
    await syncDevice({app: await startApplication(fixture.services)});
    expect(listCloudContents(fixture)).toEqual(['After']);
  });

  test('a retry after the clock went back spares a record saved since', async () => {
    const fixture = await createFullFixture();
    advanceHours(fixture, 1);
    await deleteEverywhere(fixture);
    await addMaterial(fixture, {name: 'Fresh start'});
    jest
      .spyOn(fixture.services.syncTransport, 'listAssets')
      .mockRejectedValueOnce(new Error('timeout'));
    await syncDevice(fixture);
    advanceHours(fixture, -5);
    await syncDevice(fixture);
    expect(listCloudContents(fixture)).toEqual(['Fresh start']);
  });

  test('a pull in progress does not bring records back', async () => {
    const fixture = await createFullFixture();
    const peer = await createPeerDevice(fixture);
    runBeforeNextCall(peer, 'pull', () => {
      advanceHours(fixture, 1);
      return deleteEverywhere(peer);
    });
    await syncDevice(peer);
    expect(await listMaterialNames(peer)).toEqual([]);
  });

  test('the request does not erase a different account', async () => {
    const fixture = await createFullFixture();
    const otherAccountDevice = await createPeerDevice(fixture, {
      state: {syncTransport: {accountId: 'account-2'}},
    });
    await addMaterial(otherAccountDevice, {name: 'Theirs'});
    await syncDevice(otherAccountDevice);
    advanceHours(fixture, 1);
    await deleteEverywhere(fixture);
    fixture.services.syncTransport.state.accountId = 'account-2';
    await syncDevice(fixture);
    expect(listCloudContents(fixture, 'account-2')).toEqual(['Theirs']);
  });
});
