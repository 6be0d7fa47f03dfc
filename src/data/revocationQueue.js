import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import union from 'lodash/union';
import without from 'lodash/without';

import { buildAuthorizationHeaders } from '../api/apiClient';

/** Keeps the tokens of ended sessions in the keychain until the server has revoked them. */
export function createRevocationQueue({ keychain, apiClient }) {
  const writeMutex = new Mutex();

  function writeTokens(buildTokens) {
    return writeMutex.runExclusive(async () => {
      const tokens = await keychain.readTokensToRevoke();
      await keychain.saveTokensToRevoke(buildTokens(tokens));
    });
  }

  /** Moves the keychain's session token, if it holds one, into the queue. */
  async function enqueueSessionToken() {
    const token = await keychain.readToken();
    if (token) {
      await writeTokens(tokens => union(tokens, [token]));
      await keychain.clearToken();
    }
  }

  async function revokeToken(token) {
    try {
      await apiClient.delete('/auth/session', {
        headers: buildAuthorizationHeaders(token),
      });
    } catch (error) {
      // A 401 means that the token is already invalid.
      if (error.status !== 401) {
        throw error;
      }
    }
    await writeTokens(tokens => without(tokens, token));
  }

  /** Revokes the queued tokens. It never rejects: a token that fails stays queued for the next call. */
  function flush() {
    return keychain
      .readTokensToRevoke()
      .then(tokens => Promise.all(tokens.map(revokeToken)))
      .catch(noop);
  }

  return { enqueueSessionToken, flush };
}
