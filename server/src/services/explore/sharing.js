import { HttpError } from '../../HttpError.js';
import { upsertListing } from '../../repositories/listings.js';
import { upsertRecords } from '../../repositories/records.js';
import { findOwnRecord, requireOwnBike } from '../ownRecords.js';
import { runUserTransaction } from '../userTransaction.js';
import { listSearchTerms } from './searchTerms.js';

/** Writes the bike's `isPublic` and search terms to its listing. */
export function indexBike(client, userId, bike) {
  return upsertListing(client, {
    bikeId: bike.id,
    userId,
    isShared: bike.isPublic,
    searchTerms: listSearchTerms(bike),
  });
}

async function assertShareableProfile(client, userId) {
  const profile = await findOwnRecord(client, {
    userId,
    type: 'profile',
    id: userId,
  });
  if (!profile?.hasAcceptedCommunityRules) {
    throw new HttpError(
      409,
      'COMMUNITY_RULES_NOT_ACCEPTED',
      'Sharing needs a pushed profile with hasAcceptedCommunityRules set to true.',
    );
  }
  if (profile.displayName.trim() === '') {
    throw new HttpError(
      409,
      'DISPLAY_NAME_REQUIRED',
      'Sharing needs a pushed profile whose displayName is not blank.',
    );
  }
}

/**
 * Sets the bike's `isPublic` and returns its record. `updatedAt` is kept, so an
 * edit that a phone has not pushed yet still wins.
 */
export function setSharing({ pool }, userId, { bikeId, isPublic }) {
  return runUserTransaction(pool, userId, async client => {
    const storedBike = await requireOwnBike(client, userId, bikeId);
    if (storedBike.isPublic === isPublic) {
      return storedBike;
    }
    if (isPublic) {
      await assertShareableProfile(client, userId);
    }
    const bike = { ...storedBike, isPublic };
    await upsertRecords(client, userId, [{ type: 'bike', record: bike }]);
    await indexBike(client, userId, bike);
    return bike;
  });
}
