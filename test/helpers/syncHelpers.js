import {DEFAULT_ACCOUNT_ID} from '../../dev/fakes/syncTransport';
import {getTableName, RECORD_TYPES} from '../../src/database/recordTables';
import {createTestDevice} from './testDevice';

/** Runs sync until it settles, then stops it, so that later writes stay pending. */
export async function syncDevice({app}) {
  const stopSync = app.sync.startSync();
  await app.sync.requestSync();
  stopSync();
  return app.lastEvents.syncStatusChanged;
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await syncDevice(device);
  }
}

/** Returns a new install on the same cloud account as `device`, an hour later by its clock. */
export async function createPeerDevice(device, options) {
  const peer = await createTestDevice({
    cloud: device.services.cloud,
    ...options,
  });
  advanceHours(peer, 1);
  return peer;
}

export function advanceHours({services}, hourCount) {
  services.clock.advanceDays(hourCount / 24);
}

export function getCloudContainer({services}, accountId = DEFAULT_ACCOUNT_ID) {
  return services.cloud.getContainer(accountId);
}

/** Returns every stored row of the record tables, keyed by 'type/id'. */
export async function readAllRows({services}) {
  const rows = {};
  for (const type of RECORD_TYPES) {
    for (const row of await services.database.executeQuery(
      `SELECT * FROM ${getTableName(type)}`,
    )) {
      rows[`${type}/${row.id}`] = row;
    }
  }
  return rows;
}

/** Runs `action` once, just before the transport's next call of `methodName` reaches the cloud. */
export function runBeforeNextCall(
  {services: {syncTransport}},
  methodName,
  action,
) {
  const callTransport = syncTransport[methodName];
  syncTransport[methodName] = async (...args) => {
    syncTransport[methodName] = callTransport;
    await action();
    return callTransport(...args);
  };
}
