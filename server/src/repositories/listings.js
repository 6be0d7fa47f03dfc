/** An SQL condition on `listings`. Its query passes the viewer's user id as $1. */
export const NOT_BLOCKED_OR_REPORTED = `
  listings.user_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
  AND listings.bike_id NOT IN (SELECT bike_id FROM listing_reports WHERE user_id = $1)`;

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

/** The caller holds the user's row lock. */
export async function upsertListing(
  client,
  { bikeId, userId, isShared, searchTerms },
) {
  // ON CONFLICT would consume an ordinal on every update, and searches are
  // fastest when ordinals are dense.
  await client.query(
    `WITH updated AS (
       UPDATE listings SET is_shared = $3, search_terms = array_to_tsvector($4)
       WHERE bike_id = $1 RETURNING bike_id
     )
     INSERT INTO listings (bike_id, user_id, is_shared, search_terms)
     SELECT $1, $2, $3, array_to_tsvector($4) WHERE NOT EXISTS (SELECT FROM updated)`,
    [bikeId, userId, isShared, searchTerms],
  );
}

export async function deleteListings(database, bikeIds) {
  await database.query('DELETE FROM listings WHERE bike_id = ANY($1::uuid[])', [
    bikeIds,
  ]);
}
