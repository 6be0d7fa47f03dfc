/** Counts one request for the current UTC day. Returns false, counting nothing, at `dailyQuota`. */
export async function consumeAiQuota(database, userId, dailyQuota) {
  const { rowCount } = await database.query(
    `INSERT INTO ai_usage (user_id, usage_date, request_count)
     VALUES ($1, (now() AT TIME ZONE 'UTC')::date, 1)
     ON CONFLICT (user_id) DO UPDATE
     SET usage_date = excluded.usage_date,
         request_count = CASE WHEN ai_usage.usage_date = excluded.usage_date
                              THEN ai_usage.request_count + 1 ELSE 1 END
     WHERE ai_usage.usage_date <> excluded.usage_date OR ai_usage.request_count < $2`,
    [userId, dailyQuota],
  );
  return rowCount === 1;
}
