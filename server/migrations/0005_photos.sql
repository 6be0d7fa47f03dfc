-- Up Migration

-- The bytes of each live `photo` record, under the record's id.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  bike_id uuid NOT NULL,
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  full_image bytea NOT NULL,
  thumbnail bytea NOT NULL
);

CREATE INDEX photos_user_index ON photos (user_id);
CREATE INDEX photos_bike_index ON photos (bike_id);

-- Down Migration

DROP TABLE photos;
