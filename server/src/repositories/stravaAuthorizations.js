/** Starts an attempt, which replaces the user's previous one. */
export async function upsertAuthorization(
  database,
  { userId, stateHash, lifetimeMinutes },
) {
  await database.query(
    `INSERT INTO strava_authorizations (user_id, state_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (user_id) DO UPDATE
       SET state_hash = excluded.state_hash, expires_at = excluded.expires_at, outcome = NULL,
           confirmation_hash = NULL, encrypted_code = NULL, scopes = NULL`,
    [userId, stateHash, lifetimeMinutes],
  );
}

/** Returns `{userId, isExpired}` once per state, and null from then on. */
export async function consumeAuthorizationState(database, stateHash) {
  const { rows } = await database.query(
    `UPDATE strava_authorizations SET state_hash = NULL WHERE state_hash = $1
     RETURNING user_id AS "userId", expires_at <= now() AS "isExpired"`,
    [stateHash],
  );
  return rows[0] ?? null;
}

export async function saveConsent(
  database,
  userId,
  { confirmationHash, encryptedCode, scopes },
) {
  await database.query(
    `UPDATE strava_authorizations
     SET confirmation_hash = $2, encrypted_code = $3, scopes = $4 WHERE user_id = $1`,
    [userId, confirmationHash, encryptedCode, scopes],
  );
}

/** Returns `{encryptedCode, scopes, isExpired}` once per confirmation of the user's own attempt, and otherwise null. */
export async function consumeConfirmation(database, userId, confirmationHash) {
  const { rows } = await database.query(
    `UPDATE strava_authorizations SET confirmation_hash = NULL
     WHERE user_id = $1 AND confirmation_hash = $2
     RETURNING encrypted_code AS "encryptedCode", scopes, expires_at <= now() AS "isExpired"`,
    [userId, confirmationHash],
  );
  return rows[0] ?? null;
}

export async function findAuthorization(database, userId) {
  const { rows } = await database.query(
    'SELECT outcome, is_revoked AS "isRevoked" FROM strava_authorizations WHERE user_id = $1',
    [userId],
  );
  return rows[0] ?? null;
}

export async function setAuthorizationOutcome(database, userId, outcome) {
  await database.query(
    'UPDATE strava_authorizations SET outcome = $2 WHERE user_id = $1',
    [userId, outcome],
  );
}

/** Records the end of the connection that the attempt created. */
export async function endAuthorization(database, userId, { isRevoked }) {
  await database.query(
    'UPDATE strava_authorizations SET outcome = NULL, is_revoked = $2 WHERE user_id = $1',
    [userId, isRevoked],
  );
}
