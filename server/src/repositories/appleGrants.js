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

/** Returns `{encryptedRefreshToken}`, or null for a user without a grant. */
export async function findAppleGrant(database, userId) {
  const { rows } = await database.query(
    `SELECT encrypted_refresh_token AS "encryptedRefreshToken" FROM apple_grants WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}
