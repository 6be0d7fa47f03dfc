export async function upsertReport(
  database,
  { userId, bikeId, reason, comment },
) {
  await database.query(
    `INSERT INTO listing_reports (user_id, bike_id, reason, comment) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, bike_id) DO UPDATE
       SET reason = excluded.reason, comment = excluded.comment`,
    [userId, bikeId, reason, comment],
  );
}
