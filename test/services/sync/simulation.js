import fc from 'fast-check';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeCloud} from '../../../dev/fakes/cloud';
import {AppError} from '../../../src/domain/AppError';
import {hasAllItems} from '../../../src/domain/recipeMaterials';
import {
  advanceHours,
  createPeerDevice,
  readAllRows,
  syncDevice,
  syncInOrder,
} from '../../helpers/syncHelpers';
import {
  addBatch,
  createFixture,
  startApplication,
} from '../../helpers/testDevice';
import {EDITS} from './simulationEdits';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const TRANSPORT_METHODS = [
  'getAccountId',
  'pull',
  'push',
  'putAsset',
  'getAsset',
  'deleteAsset',
];
const FAULTS = [
  'failBefore',
  'failAfter',
  'failCommit',
  'editDuring',
  'peerSyncDuring',
];

const STEP_ARBITRARY = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  kind: fc.constantFrom(
    ...Array(5).fill('edit'),
    ...Array(4).fill('sync'),
    'skewClock',
    'toggleNetwork',
    'restart',
  ),
  editName: fc.constantFrom(...Object.keys(EDITS)),
  choice: fc.nat(999),
  // One outcome for each transport call of a sync step; later calls succeed.
  outcomes: fc.array(fc.constantFrom(...Array(8).fill('succeed'), ...FAULTS), {
    maxLength: 12,
    size: 'max',
  }),
});

function removePendingMarker({isPending, ...row}) {
  return row;
}

/** Records every version that a maker wrote, as the oracle for the final state. */
async function applyEdit(simulation, device, {editName, choice}) {
  const rowsBefore = await readAllRows(device);
  await EDITS[editName](device, choice, simulation.library).catch(error => {
    // A refusal, such as a duplicate name, is a valid outcome.
    if (!(error instanceof AppError)) {
      throw error;
    }
  });
  for (const [key, row] of Object.entries(await readAllRows(device))) {
    if (row.writeId !== rowsBefore[key]?.writeId) {
      expect(row.updatedAt > (rowsBefore[key]?.updatedAt ?? '')).toBe(true);
      (simulation.writes[key] ??= []).push(removePendingMarker(row));
    }
  }
}

function failNextCommit({services: {database}}) {
  const {executeBatch} = database;
  database.executeBatch = statements => {
    database.executeBatch = executeBatch;
    return executeBatch([...statements, {sql: 'NOT SQL'}]);
  };
}

async function syncWithFaults(simulation, device, step) {
  const {syncTransport, database} = device.services;
  const [originalTransport, originalDatabase] = [
    {...syncTransport},
    {...database},
  ];
  const outcomes = [...step.outcomes];
  const failure = new AppError(
    'cloudUnavailable',
    'Simulated transport failure',
  );
  let editError = null;

  async function callWithFault(methodName, args) {
    Object.assign(database, originalDatabase);
    const outcome = outcomes.shift();
    if (outcome === 'failBefore') {
      throw failure;
    }
    const result = await originalTransport[methodName](...args);
    if (outcome === 'failAfter') {
      throw failure;
    } else if (outcome === 'failCommit') {
      failNextCommit(device);
    } else if (outcome === 'editDuring') {
      await applyEdit(simulation, device, step).catch(
        error => (editError = error),
      );
    } else if (outcome === 'peerSyncDuring') {
      await syncDevice(
        simulation.devices[(step.deviceIndex + 1) % DEVICE_COUNT],
      );
    }
    return result;
  }

  for (const methodName of TRANSPORT_METHODS) {
    syncTransport[methodName] = (...args) => callWithFault(methodName, args);
  }
  await syncDevice(device);
  Object.assign(syncTransport, originalTransport);
  Object.assign(database, originalDatabase);
  expect(editError).toBeNull();
}

const STEPS = {
  edit: applyEdit,
  sync: syncWithFaults,
  skewClock: (simulation, device, {choice}) =>
    advanceHours(device, (choice % 97) - 48),
  toggleNetwork: (simulation, {services: {connectivity}}) =>
    connectivity.setAirplaneMode(!connectivity.state.isAirplaneMode),
  restart: async (simulation, device) =>
    Object.assign(device, {app: await startApplication(device.services)}),
};

/** A recipe that has a price has exactly the items that the same save wrote. */
async function assertRecipesAreWhole({writes}, {app}) {
  const describeItem = ({id, materialId, qtyPerCandle}) => ({
    id,
    materialId,
    qtyPerCandle,
  });
  for (const {recipe, items} of (await app.recipes.listRecipes()).filter(
    hasAllItems,
  )) {
    const savedItems = recipe.itemIds.map(id =>
      writes[`recipeItem/${id}`].find(row => row.writeId === recipe.revisionId),
    );
    expect(items.map(describeItem)).toEqual(savedItems.map(describeItem));
  }
}

async function createSimulation() {
  // Tiny pages split a recipe from its items.
  const cloud = createFakeCloud({clock: createFakeClock(), pageSize: 3});
  const fixture = await createFixture({cloud});
  await addBatch(fixture);
  const devices = [
    fixture,
    await createPeerDevice(fixture),
    await createPeerDevice(fixture),
  ];
  const rows = Object.entries(await readAllRows(fixture));
  return {
    devices,
    library: fixture.library,
    writes: Object.fromEntries(
      rows.map(([key, row]) => [key, [removePendingMarker(row)]]),
    ),
  };
}

function findLastWrite(versions) {
  const getOrder = row => row.updatedAt + row.writeId;
  return versions.reduce((last, row) =>
    getOrder(row) > getOrder(last) ? row : last,
  );
}

/** Plays the steps of `seed`, then syncs without faults. Returns the devices and the rows they must hold. */
export async function runSimulation(seed) {
  const simulation = await createSimulation();
  for (const step of fc.sample(STEP_ARBITRARY, {
    seed,
    numRuns: STEP_COUNT,
    unbiased: true,
  })) {
    const device = simulation.devices[step.deviceIndex];
    await STEPS[step.kind](simulation, device, step);
    await assertRecipesAreWhole(simulation, device);
  }
  simulation.devices.forEach(({services}) =>
    services.connectivity.setAirplaneMode(false),
  );
  await syncInOrder(
    ...simulation.devices,
    ...simulation.devices,
    ...simulation.devices,
  );
  const lastWrites = Object.entries(simulation.writes).map(
    ([key, versions]) => [key, {...findLastWrite(versions), isPending: 0}],
  );
  return {
    devices: simulation.devices,
    expectedRows: Object.fromEntries(lastWrites),
  };
}
