/** Returns `{type, record, version}` rows after `version`, oldest first. */
export async function listChangesSince(database, { userId, version, limit }) {
  const { rows } = await database.query(
    `SELECT type, data AS record, version FROM records
     WHERE user_id = $1 AND version > $2
     ORDER BY version LIMIT $3`,
    [userId, version, limit],
  );
  return rows;
}

/** Returns `{userId, type, record}` rows of any user, tombstones included. */
export async function listRecordsByIds(database, ids) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", type, data AS record FROM records WHERE id = ANY($1::uuid[])`,
    [ids],
  );
  return rows;
}

/** Returns `{id, type}` of the live records that are deleted with these bikes. */
export async function listBikeChildren(database, userId, bikeIds) {
  const { rows } = await database.query(
    `SELECT id, type FROM records
     WHERE user_id = $1 AND bike_id = ANY($2::uuid[])
       AND NOT (type = 'ride' AND data ->> 'source' = 'strava')`,
    [userId, bikeIds],
  );
  return rows;
}

/**
 * Upserts `{type, record}` changes with distinct ids under the user's next
 * versions. The caller holds the user's row lock.
 */
export async function upsertRecords(client, userId, changes) {
  if (changes.length === 0) {
    return;
  }
  const { rows } = await client.query(
    `WITH upserted AS (
       INSERT INTO records (id, user_id, type, version, data)
       SELECT (change -> 'record' ->> 'id')::uuid, users.id, change ->> 'type',
              users.sync_version + ordinal, change -> 'record'
       FROM users, jsonb_array_elements($2) WITH ORDINALITY AS changes (change, ordinal)
       WHERE users.id = $1
       ON CONFLICT (id) DO UPDATE SET version = excluded.version, data = excluded.data
         WHERE records.user_id = excluded.user_id
       RETURNING xmax = 0 AS is_inserted
     )
     UPDATE users
     SET sync_version = sync_version + $3,
         record_count = record_count + (SELECT count(*) FROM upserted WHERE is_inserted)
     WHERE id = $1
     RETURNING (SELECT count(*) FROM upserted)::integer AS "upsertedCount"`,
    [userId, JSON.stringify(changes), changes.length],
  );
  // Another user can insert the same id after the caller has checked ownership.
  if (rows[0].upsertedCount !== changes.length) {
    throw new Error('A record id in `changes` belongs to another user.');
  }
}
