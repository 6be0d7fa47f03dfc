import { NOT_BLOCKED_OR_REPORTED } from './listings.js';

const SCAN_ROW_COUNT = 500;
// The divisor in the definition of listings_search_index.
const ORDINALS_PER_BUCKET = 1000;
const NEAREST_BUCKET_COUNT = 10;

const MATCHES_SEARCH = `
  search_terms @@ $2::tsquery AND bike_id IS DISTINCT FROM $3 AND ${NOT_BLOCKED_OR_REPORTED}`;

const SCAN_QUERY = `
  SELECT bike_id AS "bikeId", ordinal
  FROM (
    SELECT * FROM listings WHERE is_visible AND ordinal < $4
    ORDER BY ordinal DESC LIMIT ${SCAN_ROW_COUNT}
  ) AS listings
  WHERE ${MATCHES_SEARCH}
  ORDER BY ordinal DESC LIMIT $5`;

// MATERIALIZED hides the cursor and the LIMIT from the planner. With them it
// scans by ordinal, through every listing when frequent terms never co-occur.
function buildLookupQuery(condition) {
  return `
    WITH matches AS MATERIALIZED (
      SELECT bike_id, ordinal FROM listings WHERE is_visible AND ${condition}
    )
    SELECT bike_id AS "bikeId", ordinal FROM matches WHERE ordinal < $4
    ORDER BY ordinal DESC LIMIT $5`;
}

const BUCKET_LOOKUP_QUERY = buildLookupQuery(
  `${MATCHES_SEARCH} AND ARRAY[ordinal / ${ORDINALS_PER_BUCKET}] && $6::bigint[]`,
);
const FULL_LOOKUP_QUERY = buildLookupQuery(MATCHES_SEARCH);

function listNearestBuckets(beforeOrdinal) {
  const lastBucket = Math.floor(beforeOrdinal / ORDINALS_PER_BUCKET);
  return Array.from(
    { length: NEAREST_BUCKET_COUNT },
    (value, index) => lastBucket - index,
  );
}

/** Returns an ordinal just above that of the newest visible listing. */
export async function getEndOrdinal(database) {
  const { rows } = await database.query(
    'SELECT coalesce(max(ordinal), 0) + 1 AS ordinal FROM listings WHERE is_visible',
  );
  return Number(rows[0].ordinal);
}

/**
 * Returns `{bikeId, ordinal}` of the newest listings below `beforeOrdinal` that
 * match `tsquery`. It searches the next 500 listings, then about 10,000, then
 * all. Only rarer matches reach a wider step, so each step reads few rows.
 */
export async function listMatches(
  database,
  { viewerId, tsquery, excludedBikeId, beforeOrdinal, limit },
) {
  const values = [viewerId, tsquery, excludedBikeId, beforeOrdinal, limit];

  const scan = await database.query(SCAN_QUERY, values);
  if (scan.rowCount === limit || beforeOrdinal <= SCAN_ROW_COUNT) {
    return scan.rows;
  }

  const buckets = listNearestBuckets(beforeOrdinal);
  const bucketLookup = await database.query(BUCKET_LOOKUP_QUERY, [
    ...values,
    buckets,
  ]);
  if (bucketLookup.rowCount === limit || buckets.includes(0)) {
    return bucketLookup.rows;
  }

  const fullLookup = await database.query(FULL_LOOKUP_QUERY, values);
  return fullLookup.rows;
}
