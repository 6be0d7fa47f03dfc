-- Up Migration

-- A rider's AI requests on the last UTC day on which they made one.
CREATE TABLE ai_usage (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  usage_date date NOT NULL,
  request_count integer NOT NULL
);

-- Down Migration

DROP TABLE ai_usage;
