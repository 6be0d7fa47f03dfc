const COLUMNS = `athlete_id AS "athleteId", scopes,
  encrypted_access_token AS "encryptedAccessToken",
  encrypted_refresh_token AS "encryptedRefreshToken",
  token_expires_at AS "tokenExpiresAt"`;

function listColumnValues(connection) {
  return [
    connection.athleteId,
    connection.scopes,
    connection.encryptedAccessToken,
    connection.encryptedRefreshToken,
    connection.tokenExpiresAt,
  ];
}

export async function insertConnection(database, userId, connection) {
  await database.query(
    `INSERT INTO strava_connections
       (athlete_id, scopes, encrypted_access_token, encrypted_refresh_token, token_expires_at, user_id)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [...listColumnValues(connection), userId],
  );
}

/** Returns whether `insertConnection` failed because another user has the athlete. */
export function isAthleteConflict(error) {
  return error.constraint === 'strava_connections_athlete_key';
}

/** Replaces the scopes and tokens of the connection that has `connection.athleteId`. */
export async function updateConnection(database, connection) {
  await database.query(
    `UPDATE strava_connections
     SET scopes = $2, encrypted_access_token = $3, encrypted_refresh_token = $4, token_expires_at = $5
     WHERE athlete_id = $1`,
    listColumnValues(connection),
  );
}

export async function findConnection(database, userId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM strava_connections WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function findUserIdByAthlete(database, athleteId) {
  const { rows } = await database.query(
    'SELECT user_id AS "userId" FROM strava_connections WHERE athlete_id = $1',
    [athleteId],
  );
  return rows[0]?.userId ?? null;
}

/** Locks the athlete's connection until the transaction ends. Returns null if there is none. */
export async function lockConnection(client, athleteId) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM strava_connections WHERE athlete_id = $1 FOR NO KEY UPDATE`,
    [athleteId],
  );
  return rows[0] ?? null;
}

/** Deletes the connection with its import state and returns it, or null if there is none. */
export async function deleteConnection(database, userId) {
  const { rows } = await database.query(
    `DELETE FROM strava_connections WHERE user_id = $1 RETURNING ${COLUMNS}`,
    [userId],
  );
  return rows[0] ?? null;
}
