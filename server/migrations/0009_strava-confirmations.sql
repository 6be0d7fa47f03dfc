-- Up Migration

-- The consent that Strava reported, held for the app to confirm.
ALTER TABLE strava_authorizations
  -- Null once the confirmation has been used.
  ADD COLUMN confirmation_hash bytea,
  ADD COLUMN encrypted_code text,
  ADD COLUMN scopes text[];

-- Down Migration

ALTER TABLE strava_authorizations
  DROP COLUMN confirmation_hash,
  DROP COLUMN encrypted_code,
  DROP COLUMN scopes;
