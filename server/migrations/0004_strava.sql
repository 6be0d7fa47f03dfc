-- Up Migration

-- The latest connection attempt of each user.
CREATE TABLE strava_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Null once the OAuth state has been used.
  state_hash bytea UNIQUE,
  expires_at timestamptz NOT NULL,
  -- The consent that Strava reported, held until the app confirms it. The hash
  -- is null once the confirmation has been used.
  confirmation_hash bytea,
  encrypted_code text,
  scopes text[],
  outcome text,
  -- Outlives the connection, so the app can say why the rides are gone.
  is_revoked boolean NOT NULL DEFAULT false
);

CREATE TABLE strava_connections (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  athlete_id text NOT NULL CONSTRAINT strava_connections_athlete_key UNIQUE,
  scopes text[] NOT NULL,
  encrypted_access_token text NOT NULL,
  encrypted_refresh_token text NOT NULL,
  token_expires_at timestamptz NOT NULL
);

-- The work that a user's next import job does. It is apart from the tokens so
-- that a webhook event never waits for the row lock of a token refresh.
CREATE TABLE strava_imports (
  user_id uuid PRIMARY KEY REFERENCES strava_connections ON DELETE CASCADE,
  -- Only rides that start after this instant are stored.
  history_start timestamptz NOT NULL DEFAULT now(),
  pending_since timestamptz,
  pending_activity_ids text[] NOT NULL DEFAULT '{}',
  -- Replaced by each request, and null when nothing is pending. A job clears
  -- the pending work only if no request arrived while it ran.
  request_id uuid,
  has_failed boolean NOT NULL DEFAULT false,
  completed_at timestamptz,
  refresh_window_start timestamptz,
  refresh_count integer NOT NULL DEFAULT 0
);

-- One row: Strava's rate limit covers every user and server instance.
CREATE TABLE strava_rate_limit (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  resumes_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX records_strava_activity_index
  ON records (user_id, (data ->> 'stravaActivityId'))
  WHERE type = 'ride' AND data ->> 'source' = 'strava';

CREATE INDEX records_task_index ON records (user_id) WHERE type = 'maintenanceTask';

-- Down Migration

DROP INDEX records_task_index, records_strava_activity_index;
DROP TABLE strava_rate_limit, strava_imports, strava_connections, strava_authorizations;
