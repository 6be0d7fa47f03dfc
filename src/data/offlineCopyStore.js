import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

const KEY_PREFIX = 'offlineCopy:';

export function openRiderStorage(services, userId) {
  return services.createStorage(`rider-${userId}`);
}

async function listUserIds(storage) {
  const keys = await storage.getAllKeys();
  return keys
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

/**
 * Tracks whose records and photos this phone holds. A copy outlives a 401, so
 * that its edits sync after the next sign-in, but not its account's deletion.
 */
export function createOfflineCopyStore({
  services,
  storage,
  apiClient,
  sessionStore,
}) {
  const stateStore = createStore(() => ({ hasDeletionNotice: false }));

  function registerCopy(userId) {
    // A full disk must not stop the app. The next launch registers again.
    return storage.setItem(`${KEY_PREFIX}${userId}`, 'true').catch(noop);
  }

  function unregisterCopy(userId) {
    return storage.removeItem(`${KEY_PREFIX}${userId}`);
  }

  async function isAccountDeleted(userId) {
    const { isDeleted } = await apiClient.get('/accounts/{id}/status', {
      params: { path: { id: userId } },
    });
    return isDeleted;
  }

  /** An open copy is never erased. If its account is deleted, a 401 closes it first. */
  function isCopyClosed(userId) {
    const { isRestored, session } = sessionStore.getState();
    return isRestored && session?.userId !== userId;
  }

  async function eraseIfDeleted(userId) {
    if (isCopyClosed(userId) && (await isAccountDeleted(userId))) {
      await openRiderStorage(services, userId).clear();
      await services.photoFiles.deleteDirectory(userId);
      await unregisterCopy(userId);
      stateStore.setState({
        hasDeletionNotice: !sessionStore.getState().session,
      });
    }
  }

  /** It never rejects: a copy that fails stays registered for the next call. */
  function eraseDeletedAccounts() {
    return listUserIds(storage)
      .then(userIds => Promise.all(userIds.map(eraseIfDeleted)))
      .catch(noop);
  }

  return {
    ...stateStore,
    registerCopy,
    unregisterCopy,
    isAccountDeleted,
    eraseDeletedAccounts,
    clearDeletionNotice: () =>
      stateStore.setState({ hasDeletionNotice: false }),
  };
}
