import { createStore } from 'zustand/vanilla';

import { throwStorageError } from './records/recordStorage';
import { createRevocationQueue } from './revocationQueue';

const ACCOUNT_KEY = 'account';

/**
 * Holds `session` (`{token, userId, displayName}` or null). The token is kept
 * in the keychain and the rest in `storage`.
 */
export function createSessionStore({ storage, keychain, apiClient }) {
  const stateStore = createStore(() => ({ isRestored: false, session: null }));
  const revocationQueue = createRevocationQueue({ keychain, apiClient });
  let pendingDisplayName = null;

  async function readSession() {
    const accountJson = await storage.getItem(ACCOUNT_KEY);
    if (accountJson === null) {
      // A token without an account is left by an interrupted sign-in or
      // sign-out, or on iOS by an uninstall, which the keychain outlives.
      await revocationQueue.enqueueSessionToken();
      return null;
    }
    const token = await keychain.readToken();
    return token && { ...JSON.parse(accountJson), token };
  }

  /** Reads the stored session. An unreadable one leads to sign-in, which keeps the rider's data. */
  async function restoreSession() {
    const session = await readSession().catch(() => null);
    stateStore.setState({ isRestored: true, session });
    revocationQueue.flush();
  }

  async function saveSession({ token, ...account }) {
    // With the account removed first, an interrupted sign-in cannot pair this token with another user's id.
    await storage.removeItem(ACCOUNT_KEY);
    await keychain.saveToken(token);
    await storage
      .setItem(ACCOUNT_KEY, JSON.stringify(account))
      .catch(throwStorageError);
  }

  async function signIn({ credential, displayName }) {
    // Apple sends the name with the first credential only, even if that sign-in fails.
    pendingDisplayName = displayName ?? pendingDisplayName;
    const { token, userId } = await apiClient.post('/auth/session', {
      body: credential,
    });
    const session = { token, userId, displayName: pendingDisplayName };
    await saveSession(session);
    pendingDisplayName = null;
    stateStore.setState({ session });
  }

  /** Ends the session without waiting for the server, and leaves the rider's records on the phone. */
  async function endSession() {
    stateStore.setState({ session: null });
    // With the account removed first, no launch can restore a queued token.
    await storage
      .removeItem(ACCOUNT_KEY)
      .finally(revocationQueue.enqueueSessionToken);
    revocationQueue.flush();
  }

  /** Ends the session that `token` belongs to. A late 401 leaves a newer session alone. */
  async function expireToken(token) {
    if (stateStore.getState().session?.token === token) {
      await endSession();
    }
  }

  return {
    ...stateStore,
    restoreSession,
    signIn,
    endSession,
    expireToken,
    revokeEndedSessions: revocationQueue.flush,
  };
}
