-- Up Migration

-- Apple requires that deleting an account revokes its grant, which takes a refresh token.
CREATE TABLE apple_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  encrypted_refresh_token text NOT NULL
);

-- Down Migration

DROP TABLE apple_grants;
