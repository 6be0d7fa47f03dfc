export async function insertSession(
  database,
  { tokenHash, userId, lifetimeDays },
) {
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [tokenHash, userId, lifetimeDays],
  );
}

export async function findSession(database, tokenHash) {
  // Every request runs this query, so it is a named (prepared) statement.
  const { rows } = await database.query({
    name: 'findSession',
    text: `SELECT user_id AS "userId", sync_version AS "syncVersion"
           FROM sessions JOIN users ON users.id = user_id
           WHERE token_hash = $1 AND expires_at > now()`,
    values: [tokenHash],
  });
  return rows.length === 0 ? null : { tokenHash, ...rows[0] };
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function deleteExpiredSessions(database, userId) {
  await database.query(
    'DELETE FROM sessions WHERE user_id = $1 AND expires_at <= now()',
    [userId],
  );
}
