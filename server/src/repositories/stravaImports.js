export async function insertImportState(database, userId) {
  await database.query('INSERT INTO strava_imports (user_id) VALUES ($1)', [
    userId,
  ]);
}

export async function findImportState(database, userId) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", athlete_id AS "athleteId", history_start AS "historyStart",
            pending_since AS "pendingSince", pending_activity_ids AS "pendingActivityIds",
            request_id AS "requestId", has_failed AS "hasFailed", completed_at AS "completedAt"
     FROM strava_imports JOIN strava_connections USING (user_id)
     WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/** Returns `{userId, historyStart}` of every connection, the least recently imported first. */
export async function listImportStates(database) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", history_start AS "historyStart"
     FROM strava_imports ORDER BY completed_at NULLS FIRST`,
  );
  return rows;
}

/** Merges a request into the pending work. Returns false if the user is not connected. */
export async function addPendingWork(
  database,
  userId,
  { since = null, activityIds = [] },
) {
  const { rowCount } = await database.query(
    `UPDATE strava_imports
     SET history_start = least(history_start, $2),
         pending_since = least(pending_since, $2),
         pending_activity_ids = ARRAY(SELECT DISTINCT unnest(pending_activity_ids || $3::text[])),
         request_id = gen_random_uuid(),
         has_failed = false
     WHERE user_id = $1`,
    [userId, since, activityIds],
  );
  return rowCount === 1;
}

export async function markImportCompleted(database, { userId, requestId }) {
  await database.query(
    `UPDATE strava_imports
     SET pending_since = NULL, pending_activity_ids = '{}', request_id = NULL,
         has_failed = false, completed_at = now()
     WHERE user_id = $1 AND request_id = $2`,
    [userId, requestId],
  );
}

export async function markImportFailed(database, { userId, requestId }) {
  await database.query(
    'UPDATE strava_imports SET has_failed = true WHERE user_id = $1 AND request_id = $2',
    [userId, requestId],
  );
}

/** Returns the user's manual refreshes in the current window, or null if the user is not connected. */
export async function incrementRefreshCount(database, userId, windowMinutes) {
  const { rows } = await database.query(
    `UPDATE strava_imports
     SET refresh_count = CASE WHEN refresh_window_start = window_start THEN refresh_count + 1 ELSE 1 END,
         refresh_window_start = window_start
     FROM date_bin(make_interval(mins => $2), now(), 'epoch') AS window_start
     WHERE user_id = $1
     RETURNING refresh_count AS "refreshCount"`,
    [userId, windowMinutes],
  );
  return rows[0]?.refreshCount ?? null;
}

/** Returns the earliest lastDoneAt before history_start of the tasks that count rides, or null. */
export async function findUncoveredTaskStart(database, userId) {
  const { rows } = await database.query(
    `SELECT min((data ->> 'lastDoneAt')::timestamptz) AS "lastDoneAt"
     FROM strava_imports JOIN records USING (user_id)
     WHERE user_id = $1 AND type = 'maintenanceTask' AND data ->> 'intervalKind' IS NOT NULL
       AND (data ->> 'lastDoneAt')::timestamptz < history_start`,
    [userId],
  );
  return rows[0].lastDoneAt;
}
