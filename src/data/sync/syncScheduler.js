import { Mutex } from 'async-mutex';
import random from 'lodash/random';

import { isTransientError } from '../../api/errors';
import { StorageError } from '../records/recordStorage';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return random(delayMs / 2, delayMs);
}

function classifyFailure(error) {
  if (error instanceof StorageError) {
    return 'storage';
  }
  // A 401 ends the session, and the changes sync after the next sign-in.
  return isTransientError(error) || error.status === 401
    ? 'connection'
    : 'unexpected';
}

/** Runs `exchangeChanges` one run at a time, and retries a failed run with backoff and jitter. */
export function createSyncScheduler({ exchangeChanges, stateStore }) {
  const runMutex = new Mutex();
  let queuedRun = null;
  let retryTimer;
  let failureCount = 0;
  let isStopped = false;

  async function runSync() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (isStopped) {
      return false;
    }
    stateStore.setState({ isSyncing: true });
    try {
      await exchangeChanges();
      failureCount = 0;
      stateStore.setState({ isSyncing: false, syncFailure: null });
      return true;
    } catch (error) {
      const syncFailure = classifyFailure(error);
      if (syncFailure === 'unexpected') {
        console.error('Sync failed', error);
      }
      failureCount += 1;
      stateStore.setState({ isSyncing: false, syncFailure });
      retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
      return false;
    }
  }

  /** Resolves to whether a run that starts after this call succeeded. Waiting calls share one run. */
  function requestSync() {
    queuedRun ??= runMutex.runExclusive(runSync);
    return queuedRun;
  }

  /** Resolves once the current run has ended. No run starts afterward. */
  async function stop() {
    isStopped = true;
    await runMutex.waitForUnlock();
    clearTimeout(retryTimer);
  }

  return {
    requestSync,
    runBetweenSyncs: operation => runMutex.runExclusive(operation),
    isStopped: () => isStopped,
    stop,
  };
}
