const SCAN_WINDOW_ROW_COUNT = 2000;

// Each query that uses this condition passes the viewer's user id as $1.
const NOT_BLOCKED_OR_REPORTED = `
  listings.user_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
  AND listings.bike_id NOT IN (SELECT bike_id FROM listing_reports WHERE user_id = $1)`;

const MATCHES_SEARCH = `
  search_terms @@ $2::tsquery AND bike_id IS DISTINCT FROM $3 AND ${NOT_BLOCKED_OR_REPORTED}`;

const WINDOW_SCAN_QUERY = `
  SELECT bike_id AS "bikeId", ordinal
  FROM (
    SELECT * FROM listings WHERE is_visible AND ordinal < $4
    ORDER BY ordinal DESC LIMIT ${SCAN_WINDOW_ROW_COUNT}
  ) AS listings
  WHERE ${MATCHES_SEARCH}
  ORDER BY ordinal DESC LIMIT $5`;

// MATERIALIZED hides the LIMIT from the planner, which would otherwise scan
// every listing by ordinal when two frequent terms never occur together.
const INDEX_LOOKUP_QUERY = `
  WITH matches AS MATERIALIZED (
    SELECT bike_id, ordinal FROM listings
    WHERE is_visible AND ordinal < $4 AND ${MATCHES_SEARCH}
  )
  SELECT bike_id AS "bikeId", ordinal FROM matches
  ORDER BY ordinal DESC LIMIT $5`;

/**
 * Returns `{bikeId, ordinal}` of the newest listings that match `tsquery`.
 * Frequent matches fill `limit` within a bounded scan, and rare ones are few
 * enough to sort, so neither case reads the whole table.
 */
export async function listMatches(
  database,
  { viewerId, tsquery, excludedBikeId, beforeOrdinal, limit },
) {
  const values = [viewerId, tsquery, excludedBikeId, beforeOrdinal, limit];
  const scanResult = await database.query(WINDOW_SCAN_QUERY, values);
  if (scanResult.rowCount === limit) {
    return scanResult.rows;
  }
  const lookupResult = await database.query(INDEX_LOOKUP_QUERY, values);
  return lookupResult.rows;
}

/**
 * Returns `{bike, setup, ownerDisplayName, isOwn, photoIds}` of the bikes that
 * the viewer may see, in the order of `bikeIds`. The records are unfiltered.
 */
export async function listVisibleListings(database, viewerId, bikeIds) {
  const { rows } = await database.query(
    `SELECT bike.data AS bike,
            (SELECT data FROM records
             WHERE id = (bike.data ->> 'activeSetupId')::uuid
               AND type = 'setup' AND bike_id = bike.id) AS setup,
            (SELECT data ->> 'displayName' FROM records WHERE id = bike.user_id) AS "ownerDisplayName",
            bike.user_id = $1 AS "isOwn",
            ARRAY(
              SELECT id FROM photos WHERE bike_id = bike.id
              ORDER BY id = (bike.data ->> 'coverPhotoId')::uuid DESC, ordinal
            ) AS "photoIds"
     FROM listings JOIN records AS bike ON bike.id = listings.bike_id
     WHERE listings.bike_id = ANY($2::uuid[]) AND is_visible AND ${NOT_BLOCKED_OR_REPORTED}
     ORDER BY array_position($2::uuid[], bike.id)`,
    [viewerId, bikeIds],
  );
  return rows;
}

/** Returns `{userId, displayName}` of a visible listing's owner, or null. */
export async function findListingOwner(database, bikeId) {
  const { rows } = await database.query(
    `SELECT profile.id AS "userId", profile.data ->> 'displayName' AS "displayName"
     FROM listings JOIN records AS profile ON profile.id = listings.user_id
     WHERE listings.bike_id = $1 AND is_visible`,
    [bikeId],
  );
  return rows[0] ?? null;
}

export async function upsertListing(
  database,
  { bikeId, userId, isShared, searchTerms },
) {
  await database.query(
    `INSERT INTO listings (bike_id, user_id, is_shared, search_terms)
     VALUES ($1, $2, $3, array_to_tsvector($4))
     ON CONFLICT (bike_id) DO UPDATE
       SET is_shared = excluded.is_shared, search_terms = excluded.search_terms`,
    [bikeId, userId, isShared, searchTerms],
  );
}

export async function deleteListings(database, bikeIds) {
  await database.query('DELETE FROM listings WHERE bike_id = ANY($1::uuid[])', [
    bikeIds,
  ]);
}
