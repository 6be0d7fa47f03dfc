import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import { createDataStore } from '../../src/data/dataStore';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createFaultyNetwork } from './faultyNetwork';

const MAX_NETWORK_STEP_COUNT = 200;

/** Starts one phone: the app's real store and API client over its own storage, network, token and clock. */
export async function startDevice(account, getTimeMs = Date.now) {
  const storage = createMemoryStorage();
  const network = createFaultyNetwork();
  let session = null;
  let dataStore;

  async function launchApp() {
    session ??= await account.createSession();
    const apiClient = account.createClient({
      fetch: network.fetch,
      token: session.token,
      onUnauthorized() {
        session = null;
      },
    });
    dataStore = createDataStore({ storage, apiClient, getTimeMs });
    await dataStore.open();
    await waitUntilIdle();
  }

  async function stop() {
    const closePromise = dataStore.close();
    network.injectFault('lost');
    await closePromise;
  }

  async function restart() {
    await stop();
    await launchApp();
  }

  /** Waits until the store needs the network or has nothing left to do. */
  async function waitUntilIdle() {
    do {
      await setImmediate();
    } while (dataStore.getState().isSyncing && !network.hasRequest());

    if (!session) {
      await restart();
    } else if (dataStore.getState().syncFailure && !network.hasRequest()) {
      // The backoff timer would fire at a time that the seed does not control.
      await startSync();
    }
  }

  async function startSync() {
    dataStore.sync();
    await waitUntilIdle();
  }

  async function advanceNetwork() {
    await network.advance();
    await waitUntilIdle();
  }

  /** Delivers every request and response until the store stops sending. */
  async function drainNetwork() {
    for (let stepCount = 0; network.hasRequest(); stepCount += 1) {
      assert(stepCount < MAX_NETWORK_STEP_COUNT, 'Sync does not terminate');
      await advanceNetwork();
    }
  }

  await launchApp();
  return {
    storage,
    network,
    get dataStore() {
      return dataStore;
    },
    async saveChanges(changes) {
      await dataStore.saveChanges(changes);
      await waitUntilIdle();
    },
    async injectFault(faultName) {
      network.injectFault(faultName);
      await waitUntilIdle();
    },
    async completeSync() {
      storage.isFull = false;
      await startSync();
      await drainNetwork();
    },
    async revokeToken() {
      if (!session.isRevoked) {
        session.isRevoked = true;
        await account
          .createClient({ token: session.token })
          .delete('/auth/session');
      }
    },
    startSync,
    advanceNetwork,
    restart,
    stop,
  };
}
