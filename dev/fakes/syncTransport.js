import {AppError} from '../../src/domain/AppError';

export const DEFAULT_ACCOUNT_ID = 'account-1';

const MODE_ERROR_CODES = {
  unreachable: 'cloudUnavailable',
  serverError: 'cloudUnavailable',
  unauthorized: 'unauthorized',
};

/**
 * One device's connection to `cloud`. `state.accountId` is null without an account,
 * `state.delayMs` slows each call, and `state.mode` is normal, unreachable,
 * serverError (5xx), unauthorized (401/403) or loseResponse.
 */
export function createFakeSyncTransport(cloud, state = {}) {
  Object.assign(state, {
    accountId: DEFAULT_ACCOUNT_ID,
    mode: 'normal',
    delayMs: 0,
    ...state,
  });
  let reportedAccountId = null;

  async function sendRequest(handleRequest, {isWrite = false} = {}) {
    if (state.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, state.delayMs));
    }
    if (state.accountId === null || state.accountId !== reportedAccountId) {
      throw new AppError(
        'noAccount',
        'The cloud account is missing or has changed',
      );
    }
    if (state.mode in MODE_ERROR_CODES) {
      throw new AppError(
        MODE_ERROR_CODES[state.mode],
        `The fake cloud is in mode ${state.mode}`,
      );
    }
    const result = handleRequest(cloud.getContainer(state.accountId));
    if (isWrite && state.mode === 'loseResponse') {
      throw new AppError(
        'cloudUnavailable',
        'The fake cloud accepted the write and lost its response',
      );
    }
    return result;
  }

  const sendWrite = handleRequest =>
    sendRequest(handleRequest, {isWrite: true});

  return {
    state,
    async getAccountId() {
      reportedAccountId = state.accountId;
      return reportedAccountId;
    },
    pull: cursor => sendRequest(() => cloud.readPage(state.accountId, cursor)),
    push: records =>
      sendWrite(() => cloud.storeRecords(state.accountId, records)),
    getAsset: id => sendRequest(({assets}) => assets[id]?.base64 ?? null),
    listAssets: () =>
      sendRequest(({assets}) =>
        Object.entries(assets).map(([id, {storedAt}]) => ({id, storedAt})),
      ),
    putAsset: (id, base64) =>
      sendWrite(({assets}) => {
        assets[id] = {base64, storedAt: cloud.createTimestamp()};
      }),
    deleteAsset: id =>
      sendWrite(({assets}) => {
        delete assets[id];
      }),
  };
}
