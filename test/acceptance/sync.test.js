import {
  advanceTime,
  expectText,
  fillFields,
  getInput,
  launchApp,
  openTab,
  press,
  pressText,
  returnToForeground,
  runExternally,
} from '../helpers/appDriver';
import {
  createPeerDevice,
  getCloudContainer,
  syncDevice,
  syncInOrder,
} from '../helpers/syncHelpers';
import {
  addLibrary,
  addMaterial,
  createFixture,
  createTestDevice,
} from '../helpers/testDevice';

function listCloudNames(device, type) {
  return Object.values(getCloudContainer(device).records)
    .filter(record => record.type === type)
    .map(record => record.fields.name);
}

async function launchSettings(syncTransport) {
  const fixture = await createFixture({state: {syncTransport}});
  await launchApp(fixture);
  await openTab('Settings');
  return fixture;
}

test('check 10: a recipe saved in airplane mode is pending, then uploads when back online', async () => {
  const device = await createTestDevice();
  await addLibrary(device);
  await launchApp(device);
  await runExternally(() => device.services.connectivity.setAirplaneMode(true));
  await openTab('Recipes');
  await press('Add recipe');
  await fillFields({
    Name: 'Unscented tin',
    'Fill weight': '95',
    'Fragrance load': '0',
  });
  await press('Wax: Choose');
  await pressText('Soy container wax');
  await press('Save recipe');
  await press('Back');
  await openTab('Settings');
  expectText('Pending · 1 change waiting');
  expect(listCloudNames(device, 'recipe')).toEqual([]);

  await runExternally(() =>
    device.services.connectivity.setAirplaneMode(false),
  );
  expectText(/^Last synced today/);
  expect(listCloudNames(device, 'recipe')).toEqual(['Unscented tin']);
});

test.each([
  [{accountId: null}, 'Off – no cloud account'],
  [{mode: 'unauthorized'}, 'Off – no cloud account'],
  [{mode: 'serverError'}, 'Pending · 8 changes waiting'],
  [{delayMs: 60000}, 'Syncing…'],
])('a transport in state %j shows %p', async (transportState, statusText) => {
  await launchSettings(transportState);
  expectText(statusText);
});

test('Retry now syncs at once', async () => {
  const {services} = await launchSettings({mode: 'serverError'});
  services.syncTransport.state.mode = 'normal';
  await press('Retry now');
  expectText(/^Last synced/);
});

test('a failed run is retried by itself', async () => {
  const {services} = await launchSettings({mode: 'serverError'});
  services.syncTransport.state.mode = 'normal';
  await advanceTime(10000);
  expectText(/^Last synced/);
});

test('nothing is uploaded while the switch is off', async () => {
  const fixture = await launchSettings();
  await press('Sync with your private cloud', 'switch');
  await addMaterial(fixture, {name: 'Beeswax'});
  await returnToForeground();
  expectText('Off');
  expect(listCloudNames(fixture, 'material')).not.toContain('Beeswax');
});

test('a list shows what arrives from another device', async () => {
  const fixture = await createFixture();
  await launchApp(fixture);
  const peer = await createPeerDevice(fixture);
  await addMaterial(peer, {name: 'Beeswax'});
  await syncDevice(peer);
  await returnToForeground();
  expectText('Beeswax');
});

test('an open form keeps its input, and its save keeps a field that arrived meanwhile', async () => {
  const fixture = await createFixture();
  const peer = await createPeerDevice(fixture);
  await syncInOrder(fixture, peer);
  await launchApp(fixture);
  await pressText('Soy container wax');
  await fillFields({Name: 'Soy 464'});
  await peer.app.materials.updateMaterial({
    id: fixture.library.wax.id,
    changes: {packagePrice: '50'},
  });
  await syncDevice(peer);
  await returnToForeground();
  expect(getInput('Name')).toHaveDisplayValue('Soy 464');
  await press('Save material');
  expectText('Soy 464', 'Wax · $50.00 for 10 kg');
});
