-- Up Migration

-- Tells a deleted account from one that a restored backup lacks, so that phones
-- erase their offline copy only for the first. A row is the SHA-256 hash of the
-- random user id, and never expires: a phone can stay offline for years.
CREATE TABLE deleted_accounts (
  user_id_hash bytea PRIMARY KEY
);

-- Down Migration

DROP TABLE deleted_accounts;
