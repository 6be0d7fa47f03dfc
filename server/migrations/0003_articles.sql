-- Up Migration

-- Editors write to this table directly, so its constraints guarantee the
-- Article schema of openapi/articles.yaml.
CREATE TABLE articles (
  id text PRIMARY KEY CHECK (id ~ '^[a-z0-9]+(-[a-z0-9]+)*$'),
  kind text NOT NULL CHECK (kind IN ('tip', 'glossary', 'problem', 'manual')),
  title text NOT NULL CHECK (btrim(title) <> ''),
  summary text NOT NULL CHECK (btrim(summary) <> ''),
  body text NOT NULL CHECK (btrim(body) <> ''),
  related_params text[] NOT NULL DEFAULT '{}' CHECK (array_position(related_params, NULL) IS NULL),
  illustration text CHECK (illustration IN ('sag', 'rebound', 'compression', 'tire')),
  tools text[] NOT NULL DEFAULT '{}' CHECK (array_position(tools, NULL) IS NULL),
  duration_minutes integer CHECK (duration_minutes > 0),
  sort_order integer NOT NULL DEFAULT 0
);

-- Down Migration

DROP TABLE articles;
