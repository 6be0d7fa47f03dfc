import noop from 'lodash/noop';

/** Ending the session also cancels the rider's notifications. It ends even when a deletion fails. */
async function clearDevice({ photoStore, dataStore, sessionStore }) {
  try {
    await Promise.all([photoStore.erase(), dataStore.erase()]);
  } finally {
    await sessionStore.endSession();
  }
}

/** Removes the rider's data and token from this phone, and revokes the token if the server is reachable. */
export function signOut({ apiClient, ...stores }) {
  apiClient.delete('/auth/session').catch(noop);
  return clearDevice(stores);
}

/** Deletes the account, then its data on this phone. A failed request changes nothing here. */
export async function deleteAccount({ apiClient, ...stores }) {
  await apiClient.delete('/account');
  await clearDevice(stores);
}
