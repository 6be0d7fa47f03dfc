import { runTransaction } from '../database/pool.js';
import { HttpError } from '../HttpError.js';
import { lockUser } from '../repositories/users.js';

/**
 * Runs `operation(client, user)` in a transaction that holds the user's row
 * lock. Every write to a user's records goes through here.
 */
export function runUserTransaction(pool, userId, operation) {
  return runTransaction(pool, async client => {
    const user = await lockUser(client, userId);
    if (user === null) {
      throw new HttpError(401, 'UNAUTHORIZED', 'The account has been deleted.');
    }
    return operation(client, user);
  });
}
