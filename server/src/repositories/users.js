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

/**
 * Deletes the user and, through cascading foreign keys, every row that refers
 * to them. Only a hash of `userId` remains.
 */
export async function deleteUser(database, userId) {
  await database.query(
    `WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING id)
     INSERT INTO deleted_accounts (user_id_hash) SELECT sha256(uuid_send(id)) FROM deleted_user`,
    [userId],
  );
}

/** False for an existing user, and for an id that this database has never held. */
export async function isUserDeleted(database, userId) {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_accounts WHERE user_id_hash = sha256(uuid_send($1))',
    [userId],
  );
  return rowCount > 0;
}
