/** Returns when reads from Strava may resume, or null if they are not paused. */
export async function findResumeTime(database) {
  const { rows } = await database.query(
    'SELECT resumes_at AS "resumesAt" FROM strava_rate_limit WHERE resumes_at > now()',
  );
  return rows[0]?.resumesAt ?? null;
}

/** Pauses the reads of every instance. A longer pause is never shortened. */
export async function pauseReadsUntil(database, resumesAt) {
  await database.query(
    `INSERT INTO strava_rate_limit (resumes_at) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE
       SET resumes_at = greatest(strava_rate_limit.resumes_at, excluded.resumes_at)`,
    [resumesAt],
  );
}
