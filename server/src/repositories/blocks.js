const BLOCK_COLUMNS =
  'id, display_name AS "displayName", created_at AS "createdAt"';

export async function upsertBlock(
  database,
  { userId, blockedUserId, displayName },
) {
  const { rows } = await database.query(
    `INSERT INTO blocks (user_id, blocked_user_id, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, blocked_user_id) DO UPDATE SET display_name = excluded.display_name
     RETURNING ${BLOCK_COLUMNS}`,
    [userId, blockedUserId, displayName],
  );
  return rows[0];
}

export async function listUserBlocks(database, userId) {
  const { rows } = await database.query(
    `SELECT ${BLOCK_COLUMNS} FROM blocks WHERE user_id = $1 ORDER BY created_at DESC`,
    [userId],
  );
  return rows;
}

export async function deleteBlock(database, userId, blockId) {
  await database.query('DELETE FROM blocks WHERE user_id = $1 AND id = $2', [
    userId,
    blockId,
  ]);
}
