import { HttpError } from '../../HttpError.js';
import {
  deleteBlock,
  listUserBlocks,
  upsertBlock,
} from '../../repositories/blocks.js';
import { upsertReport } from '../../repositories/listingReports.js';
import { findListingOwner } from '../../repositories/listings.js';
import { createListingNotFoundError } from './listings.js';

/** Returns the owner of a visible listing that is not the user's own. */
async function requireOtherOwner(pool, userId, bikeId) {
  const owner = await findListingOwner(pool, bikeId);
  if (owner === null) {
    throw createListingNotFoundError(bikeId);
  }
  if (owner.userId === userId) {
    throw new HttpError(
      409,
      'OWN_LISTING',
      `Bike ${bikeId} belongs to the requesting user.`,
    );
  }
  return owner;
}

export async function reportListing(
  { pool },
  userId,
  { bikeId, reason, comment = '' },
) {
  await requireOtherOwner(pool, userId, bikeId);
  await upsertReport(pool, { userId, bikeId, reason, comment });
}

/** Blocks the owner of a listed bike and returns the block, which holds no user id. */
export async function blockOwner({ pool }, userId, bikeId) {
  const owner = await requireOtherOwner(pool, userId, bikeId);
  return upsertBlock(pool, {
    userId,
    blockedUserId: owner.userId,
    displayName: owner.displayName,
  });
}

export function listBlocks({ pool }, userId) {
  return listUserBlocks(pool, userId);
}

export function removeBlock({ pool }, userId, blockId) {
  return deleteBlock(pool, userId, blockId);
}
