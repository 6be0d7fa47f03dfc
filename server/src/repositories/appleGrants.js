export async function upsertAppleGrant(
  database,
  userId,
  encryptedRefreshToken,
) {
  await database.query(
    `INSERT INTO apple_grants (user_id, encrypted_refresh_token) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET encrypted_refresh_token = excluded.encrypted_refresh_token`,
    [userId, encryptedRefreshToken],
  );
}

/** Returns `{subject, encryptedRefreshToken}`, or null for a user without a grant. */
export async function findAppleGrant(database, userId) {
  const { rows } = await database.query(
    `SELECT subject, encrypted_refresh_token AS "encryptedRefreshToken"
     FROM apple_grants JOIN users ON users.id = user_id WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/** Whether `subject` has a stored grant other than `encryptedRefreshToken`. */
export async function hasOtherAppleGrant(
  database,
  { subject, encryptedRefreshToken },
) {
  const { rowCount } = await database.query(
    `SELECT FROM apple_grants JOIN users ON users.id = user_id
     WHERE provider = 'apple' AND subject = $1 AND encrypted_refresh_token <> $2`,
    [subject, encryptedRefreshToken],
  );
  return rowCount > 0;
}
