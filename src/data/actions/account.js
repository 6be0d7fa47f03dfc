import noop from 'lodash/noop';

/** Ending the session also cancels the rider's notifications. It ends even when a deletion fails. */
async function clearDevice({ dataStore, photoFiles, sessionStore, userId }) {
  try {
    await Promise.all([dataStore.erase(), photoFiles.deleteDirectory(userId)]);
  } finally {
    await sessionStore.endSession();
  }
}

/** Removes the rider's data and token from this phone, and revokes the token if the server is reachable. */
export function signOut({ apiClient, ...device }) {
  apiClient.delete('/auth/session').catch(noop);
  return clearDevice(device);
}

/** Deletes the account, then its data on this phone. A failed request changes nothing here. */
export async function deleteAccount({ apiClient, ...device }) {
  await apiClient.delete('/account');
  await clearDevice(device);
}
