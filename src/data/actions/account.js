/**
 * Removes the rider's data from this phone and ends `session`, even when the
 * removal fails. That cancels their notifications and revokes the token.
 */
export async function signOut({
  session,
  photoStore,
  dataStore,
  offlineCopyStore,
  sessionStore,
}) {
  try {
    await Promise.all([photoStore.erase(), dataStore.erase()]);
    await offlineCopyStore.unregisterCopy(session.userId);
  } finally {
    await sessionStore.expireToken(session.token);
  }
}

/** Deletes the account, then its data on this phone. Nothing is removed here unless the server confirms the deletion. */
export async function deleteAccount(dependencies) {
  const { apiClient, offlineCopyStore, session } = dependencies;
  try {
    await apiClient.delete('/account');
  } catch (error) {
    // The response to this request or an earlier one may have been lost.
    if (!(await offlineCopyStore.isAccountDeleted(session.userId))) {
      throw error;
    }
  }
  await signOut(dependencies);
}
