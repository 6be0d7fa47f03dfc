import { HttpError } from '../../HttpError.js';
import { listVisibleListings } from '../../repositories/listings.js';
import {
  getEndOrdinal,
  listMatches,
} from '../../repositories/listingSearch.js';
import { findOwnRecord } from '../ownRecords.js';
import { buildPublicListing } from './publicListing.js';
import { buildTierQueries } from './searchQueries.js';

const PAGE_SIZE = 20;

function formatCursor({ tierIndex, ordinal }) {
  return `${tierIndex}-${ordinal}`;
}

function parseCursor(cursor) {
  const [tierIndex, ordinal] = cursor.split('-').map(Number);
  return { tierIndex, ordinal };
}

/** Reads tier after tier from `cursor`, until it has one match more than a page holds. */
async function collectMatches(
  pool,
  { viewerId, excludedBikeId, tierQueries, cursor },
) {
  const matches = [];
  const endOrdinal = await getEndOrdinal(pool);
  let { tierIndex, ordinal: beforeOrdinal } = cursor
    ? parseCursor(cursor)
    : { tierIndex: 0, ordinal: endOrdinal };

  while (tierIndex < tierQueries.length && matches.length <= PAGE_SIZE) {
    const rows = await listMatches(pool, {
      viewerId,
      excludedBikeId,
      tsquery: tierQueries[tierIndex],
      beforeOrdinal,
      limit: PAGE_SIZE + 1 - matches.length,
    });
    matches.push(...rows.map(row => ({ ...row, tierIndex })));
    tierIndex += 1;
    beforeOrdinal = endOrdinal;
  }
  return matches;
}

/** Returns one page of the listings that match the parameters of `GET /explore`. */
export async function searchListings(
  { pool },
  viewerId,
  { likeBikeId, cursor, ...filters },
) {
  const referenceBike = likeBikeId
    ? await findOwnRecord(pool, {
        userId: viewerId,
        type: 'bike',
        id: likeBikeId,
      })
    : null;
  const matches = await collectMatches(pool, {
    viewerId,
    excludedBikeId: referenceBike?.id,
    tierQueries: buildTierQueries(filters, referenceBike),
    cursor,
  });
  const pageMatches = matches.slice(0, PAGE_SIZE);
  const rows = await listVisibleListings(
    pool,
    viewerId,
    pageMatches.map(match => match.bikeId),
  );
  return {
    listings: rows.map(buildPublicListing),
    nextCursor:
      matches.length > PAGE_SIZE ? formatCursor(pageMatches.at(-1)) : null,
  };
}

export function createListingNotFoundError(bikeId) {
  return new HttpError(
    404,
    'LISTING_NOT_FOUND',
    `Bike ${bikeId} has no visible listing.`,
  );
}

export async function getListing({ pool }, viewerId, bikeId) {
  const [row] = await listVisibleListings(pool, viewerId, [bikeId]);
  if (!row) {
    throw createListingNotFoundError(bikeId);
  }
  return buildPublicListing(row);
}
