import { createStore } from 'zustand/vanilla';

import { throwStorageError } from './records/recordStorage';

const ACCOUNT_KEY = 'account';

/**
 * Holds `session` (`{token, userId, displayName}` or null). The token is kept
 * in the keychain and the rest in `storage`.
 */
export function createSessionStore({ storage, keychain, apiClient }) {
  const stateStore = createStore(() => ({ isRestored: false, session: null }));

  async function readSession() {
    const accountJson = await storage.getItem(ACCOUNT_KEY);
    if (accountJson === null) {
      // On iOS the keychain outlives an uninstall, and storage does not.
      await keychain.clearToken();
      return null;
    }
    const token = await keychain.readToken();
    return token && { ...JSON.parse(accountJson), token };
  }

  /** Reads the stored session. An unreadable one leads to sign-in, which keeps the rider's data. */
  async function restoreSession() {
    const session = await readSession().catch(() => null);
    stateStore.setState({ isRestored: true, session });
  }

  async function signIn({ credential, displayName }) {
    const { token, userId } = await apiClient.post('/auth/session', {
      body: credential,
    });
    // With the account removed first, an interrupted sign-in cannot pair this token with another user's id.
    await storage.removeItem(ACCOUNT_KEY);
    await keychain.saveToken(token);
    await storage
      .setItem(ACCOUNT_KEY, JSON.stringify({ userId, displayName }))
      .catch(throwStorageError);
    stateStore.setState({ session: { token, userId, displayName } });
  }

  /** Forgets the session and leaves the rider's records on the phone. */
  async function endSession() {
    stateStore.setState({ session: null });
    await Promise.all([storage.removeItem(ACCOUNT_KEY), keychain.clearToken()]);
  }

  /** Ends the session that `token` belongs to. A late 401 leaves a newer session alone. */
  async function expireToken(token) {
    if (stateStore.getState().session?.token === token) {
      await endSession();
    }
  }

  return { ...stateStore, restoreSession, signIn, endSession, expireToken };
}
