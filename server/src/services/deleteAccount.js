import { deleteUser } from '../repositories/users.js';
import { revokeAppleGrant } from './appleGrants.js';
import { disconnectAndDeleteJobs } from './strava/connection.js';

/** Revokes the user's grants, then deletes their data. A failed revocation is only logged. */
export async function deleteAccount(context, userId) {
  const logFailure = error =>
    context.logger.error({ stack: error.stack }, 'Grant was not revoked');
  await Promise.all([
    revokeAppleGrant(context, userId).catch(logFailure),
    disconnectAndDeleteJobs(context, userId).catch(logFailure),
  ]);
  await deleteUser(context.pool, userId);
}
