import { HttpError } from '../HttpError.js';
import { listRecordsByIds } from '../repositories/records.js';

/** Returns the user's live record with this type and id, or null. */
export async function findOwnRecord(database, { userId, type, id }) {
  const [row] = await listRecordsByIds(database, [id]);
  const isMatch = row?.userId === userId && row.type === type;
  return isMatch && !row.record.deletedAt ? row.record : null;
}

/** Returns the user's live bike. Another user's bike is reported as missing. */
export async function requireOwnBike(database, userId, bikeId) {
  const bike = await findOwnRecord(database, {
    userId,
    type: 'bike',
    id: bikeId,
  });
  if (bike === null) {
    throw new HttpError(
      404,
      'BIKE_NOT_FOUND',
      `The user has no bike ${bikeId}.`,
    );
  }
  return bike;
}
