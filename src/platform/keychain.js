import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SESSION_SERVICE = 'app.stanchion.session';
const REVOCATION_QUEUE_SERVICE = 'app.stanchion.revocation-queue';
const ACCOUNT = 'session';

async function readSecret(service) {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function saveSecret(service, secret) {
  const result = await setGenericPassword(ACCOUNT, secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain did not store the entry ${service}.`);
  }
}

/** Holds the session token and, in a separate entry, the tokens that the server has yet to revoke. */
export const keychain = {
  readToken: () => readSecret(SESSION_SERVICE),
  saveToken: token => saveSecret(SESSION_SERVICE, token),
  clearToken: () => resetGenericPassword({ service: SESSION_SERVICE }),
  readTokensToRevoke: async () =>
    JSON.parse(await readSecret(REVOCATION_QUEUE_SERVICE)) ?? [],
  saveTokensToRevoke: tokens =>
    saveSecret(REVOCATION_QUEUE_SERVICE, JSON.stringify(tokens)),
};
