// The condition of records_strava_activity_index. A tombstone has no source.
const USER_RIDES = `records WHERE user_id = $1 AND type = 'ride' AND data ->> 'source' = 'strava'`;

export async function countImportedRides(database, userId) {
  const { rows } = await database.query(
    `SELECT count(*)::integer AS "rideCount" FROM ${USER_RIDES}`,
    [userId],
  );
  return rows[0].rideCount;
}

export async function listImportedRideIds(database, userId) {
  const { rows } = await database.query(`SELECT id FROM ${USER_RIDES}`, [
    userId,
  ]);
  return rows.map(row => row.id);
}

export async function listRidesByActivityIds(database, userId, activityIds) {
  const { rows } = await database.query(
    `SELECT data FROM ${USER_RIDES} AND data ->> 'stravaActivityId' = ANY($2)`,
    [userId, activityIds],
  );
  return rows.map(row => row.data);
}

/** Returns the activity ids of the stored rides that start after `since`. */
export async function listActivityIdsSince(database, userId, since) {
  const { rows } = await database.query(
    `SELECT data ->> 'stravaActivityId' AS "activityId"
     FROM ${USER_RIDES} AND (data ->> 'startDate')::timestamptz > $2`,
    [userId, since],
  );
  return rows.map(row => row.activityId);
}

/** Returns a `[gearId, name]` pair for each named gear of the stored rides. */
export async function listGearNames(database, userId) {
  const { rows } = await database.query({
    text: `SELECT DISTINCT data ->> 'stravaGearId', data ->> 'stravaGearName'
           FROM ${USER_RIDES} AND data ->> 'stravaGearName' IS NOT NULL`,
    values: [userId],
    rowMode: 'array',
  });
  return rows;
}
