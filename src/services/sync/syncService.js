import {
  adoptAccount,
  countPendingChanges,
  createSyncRun,
  exchangeChanges,
} from './syncRun';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
const ACCOUNT_ERROR_CODES = ['noAccount', 'unauthorized'];

/**
 * Decides when sync runs, one run at a time, and publishes
 * `{state, pendingCount, hasAccount}`. `state` is checking, off, noAccount,
 * pending, syncing or synced.
 */
export function createSyncService(dependencies) {
  const {
    syncTransport,
    connectivity,
    settings,
    clock,
    reportError,
    onStatusChange,
  } = dependencies;
  let status = {state: 'checking', pendingCount: 0, hasAccount: false};
  let isStarted = false;
  let isConnected = false;
  let isRunRequested = false;
  let currentRun = null;
  let runLoop = null;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function publishStatus(changes) {
    status = {...status, ...changes};
    onStatusChange(status);
  }

  async function performRun(run) {
    const accountId = await syncTransport.getAccountId();
    if (accountId === null) {
      return {state: 'noAccount', hasAccount: false};
    }
    if (!settings.getSettings().syncEnabled) {
      return {state: 'off', hasAccount: true};
    }
    await adoptAccount(run, accountId);
    publishStatus({
      state: isConnected ? 'syncing' : 'pending',
      pendingCount: await countPendingChanges(run),
      hasAccount: true,
    });
    if (!isConnected) {
      return {};
    }
    await exchangeChanges(run);
    await run.commit(() =>
      settings.updateDeviceSettings({lastSyncAt: clock.now().toISOString()}),
    );
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    return {state: 'synced', pendingCount: 0};
  }

  async function handleRunError(run, error) {
    reportError(error, 'sync');
    if (ACCOUNT_ERROR_CODES.includes(error.code)) {
      return {state: 'noAccount', hasAccount: false};
    }
    if (isStarted) {
      retryTimer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    const pendingCount = await countPendingChanges(run).catch(
      () => status.pendingCount,
    );
    return {
      state: settings.getSettings().syncEnabled ? 'pending' : 'off',
      pendingCount,
    };
  }

  async function processRequests() {
    while (isRunRequested && isStarted) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      const run = createSyncRun(dependencies);
      currentRun = run;
      publishStatus(
        await performRun(run).catch(error => handleRunError(run, error)),
      );
    }
    runLoop = null;
  }

  /** Never rejects. Resolves after a run that started after this call has ended. */
  function requestSync() {
    if (!isStarted) {
      return Promise.resolve();
    }
    isRunRequested = true;
    runLoop ??= processRequests();
    return runLoop;
  }

  function cancelRun() {
    currentRun?.cancel();
  }

  /** Syncs now and whenever connectivity returns. Returns the function that stops it. */
  function startSync() {
    isStarted = true;
    const unsubscribe = connectivity.subscribe(isNowConnected => {
      isConnected = isNowConnected;
      requestSync();
    });
    return () => {
      isStarted = false;
      unsubscribe();
      cancelRun();
      clearTimeout(retryTimer);
    };
  }

  async function setSyncEnabled(syncEnabled) {
    await settings.updateDeviceSettings({syncEnabled});
    cancelRun();
    publishStatus({state: syncEnabled ? 'checking' : 'off'});
    requestSync();
  }

  return {startSync, requestSync, cancelRun, setSyncEnabled};
}
