-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  -- The highest records.version of this user. It is raised under this row's
  -- lock, so versions commit in order and a pull cannot skip one.
  sync_version integer NOT NULL DEFAULT 0,
  record_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (provider, subject)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_index ON sessions (user_id);

-- Every synced record. `data` is the record as the API returns it: a value of
-- the OpenAPI schema that `type` names, or a tombstone.
CREATE TABLE records (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (
    type IN ('profile', 'bike', 'setup', 'feedback', 'maintenanceTask', 'ride', 'historyEntry', 'photo')
  ),
  version integer NOT NULL,
  data jsonb NOT NULL,
  bike_id uuid GENERATED ALWAYS AS ((data ->> 'bikeId')::uuid) STORED
);

CREATE INDEX records_pull_index ON records (user_id, version);
CREATE INDEX records_bike_index ON records (bike_id, type) WHERE bike_id IS NOT NULL;

-- Down Migration

DROP TABLE records, sessions, users;
