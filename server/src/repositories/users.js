/** Returns the id of the user with this provider subject, inserting the user if needed. */
export async function upsertUser(database, { provider, subject }) {
  const { rows } = await database.query(
    `INSERT INTO users (provider, subject) VALUES ($1, $2)
     ON CONFLICT (provider, subject) DO UPDATE SET subject = excluded.subject
     RETURNING id`,
    [provider, subject],
  );
  return rows[0].id;
}

/** Locks the user's row until the transaction ends. Returns null for a deleted user. */
export async function lockUser(client, userId) {
  const { rows } = await client.query(
    `SELECT id, record_count AS "recordCount" FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return rows[0] ?? null;
}

/** Deletes the user and, through cascading foreign keys, every row that refers to them. */
export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
