import {isNewerVersion} from '../../src/domain/recordVersions';

const copyJson = value => JSON.parse(JSON.stringify(value));

/** The private containers of every cloud account, shared by the devices' transports. */
export function createFakeCloud({clock, pageSize = 200, state = {}}) {
  Object.assign(state, {containers: {}, lastTime: 0, ...state});

  /** Strictly increasing, so a time also serves as a cursor. */
  function createTimestamp() {
    state.lastTime = Math.max(state.lastTime + 1, clock.now().getTime());
    return new Date(state.lastTime).toISOString();
  }

  function getContainer(accountId) {
    state.containers[accountId] ??= {records: {}, changeLog: [], assets: {}};
    return state.containers[accountId];
  }

  function storeRecords(accountId, records) {
    const container = getContainer(accountId);
    for (const record of copyJson(records)) {
      const key = `${record.type}/${record.id}`;
      if (
        !container.records[key] ||
        isNewerVersion(record, container.records[key])
      ) {
        const storedAt = createTimestamp();
        container.records[key] = {...record, storedAt};
        container.changeLog.push({key, storedAt});
      }
    }
  }

  function readPage(accountId, cursor) {
    const {records, changeLog} = getContainer(accountId);
    let startIndex = changeLog.length;
    while (
      startIndex > 0 &&
      changeLog[startIndex - 1].storedAt > (cursor ?? '')
    ) {
      startIndex--;
    }
    const changes = changeLog.slice(startIndex, startIndex + pageSize);
    const currentChanges = changes.filter(
      ({key, storedAt}) => records[key].storedAt === storedAt,
    );
    return {
      records: copyJson(currentChanges.map(({key}) => records[key])),
      cursor: changes[changes.length - 1]?.storedAt ?? cursor,
      hasMore: startIndex + pageSize < changeLog.length,
      serverTime: createTimestamp(),
    };
  }

  return {state, getContainer, createTimestamp, storeRecords, readPage};
}
