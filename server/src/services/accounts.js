import { deleteUser, isUserDeleted } from '../repositories/users.js';
import { revokeAppleGrant } from './appleGrants.js';
import { disconnectAndDeleteJobs } from './strava/connection.js';

/** Revokes the user's grants or queues their revocation, then deletes their data. */
export async function deleteAccount(context, userId) {
  await Promise.all([
    revokeAppleGrant(context, userId),
    disconnectAndDeleteJobs(context, userId),
  ]);
  await deleteUser(context.pool, userId);
}

export async function getAccountStatus({ pool }, userId) {
  return { isDeleted: await isUserDeleted(pool, userId) };
}
