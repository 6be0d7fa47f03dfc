-- Up Migration

-- The search index of shared bikes. What riders see is read from `records`.
-- A row stays when sharing stops, so sharing again keeps is_hidden, the
-- reports and the ordinal.
CREATE TABLE listings (
  bike_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ordinal bigint GENERATED ALWAYS AS IDENTITY,
  is_shared boolean NOT NULL,
  -- Only editors write this column.
  is_hidden boolean NOT NULL DEFAULT false,
  is_visible boolean GENERATED ALWAYS AS (is_shared AND NOT is_hidden) STORED,
  search_terms tsvector NOT NULL
);

CREATE INDEX listings_user_index ON listings (user_id);
CREATE INDEX listings_ordinal_index ON listings (ordinal) WHERE is_visible;
-- The second key lets a search read only some buckets of 1,000 ordinals. With
-- fastupdate, every search would also scan the index's pending list.
CREATE INDEX listings_search_index ON listings USING gin (search_terms, (ARRAY[ordinal / 1000]))
  WITH (fastupdate = off) WHERE is_visible;

CREATE TABLE listing_reports (
  bike_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  comment text NOT NULL,
  -- Editors set this column once they have dealt with the report.
  is_reviewed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, bike_id)
);

CREATE INDEX listing_reports_bike_index ON listing_reports (bike_id);

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A copy, because the blocked rider's later names may never be public.
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, blocked_user_id)
);

CREATE INDEX blocks_blocked_user_index ON blocks (blocked_user_id);

-- Down Migration

DROP TABLE blocks, listing_reports, listings;
