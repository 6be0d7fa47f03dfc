-- Up Migration

-- Editors also change these tables in the database console, so the rules of
-- src/services/catalog/ are repeated here as constraints.

CREATE DOMAIN factory_text AS text CHECK (length(VALUE) <= 60 AND VALUE ~ '^\S+( \S+)*$');
CREATE DOMAIN factory_year AS integer CHECK (VALUE BETWEEN 1990 AND 2100);
CREATE DOMAIN factory_travel_mm AS integer CHECK (VALUE BETWEEN 20 AND 250);
CREATE DOMAIN factory_weight AS numeric CHECK (VALUE BETWEEN 0 AND 500);
CREATE DOMAIN factory_psi AS numeric CHECK (VALUE BETWEEN 20 AND 400);
CREATE DOMAIN factory_sag_percent AS numeric CHECK (VALUE BETWEEN 5 AND 50);
CREATE DOMAIN factory_click_total AS integer CHECK (VALUE BETWEEN 1 AND 30);
CREATE DOMAIN factory_rebound_clicks AS integer CHECK (VALUE BETWEEN 0 AND 30);
CREATE DOMAIN factory_compression_clicks AS integer CHECK (VALUE BETWEEN -15 AND 30);
CREATE DOMAIN factory_spacer_count AS integer CHECK (VALUE BETWEEN 0 AND 12);

CREATE TABLE factory_charts (
  id text COLLATE "C" PRIMARY KEY CHECK (length(id) <= 120 AND id ~ '^[a-z0-9][a-z0-9._-]*$'),
  kind text NOT NULL CHECK (kind IN ('fork', 'shock')),
  brand factory_text NOT NULL,
  model factory_text NOT NULL,
  variant factory_text,
  damper factory_text,
  year_from factory_year,
  year_to factory_year,
  travel_from_mm factory_travel_mm,
  travel_to_mm factory_travel_mm,
  max_psi factory_psi,
  ebike_offset_psi numeric CHECK (ebike_offset_psi BETWEEN 0 AND 50),
  weight_basis text NOT NULL DEFAULT 'geared' CHECK (weight_basis IN ('geared', 'body')),
  psi_per_lb numeric CHECK (psi_per_lb BETWEEN 0.1 AND 5),
  secondary_chamber factory_text,
  compression_origin text CHECK (compression_origin IN ('open', 'middle', 'closed')),
  max_rebound factory_click_total,
  max_hsr factory_click_total,
  max_lsc factory_click_total,
  max_hsc factory_click_total,
  sag_from_percent factory_sag_percent,
  sag_to_percent factory_sag_percent,
  source_count integer CHECK (source_count BETWEEN 0 AND 99),
  source_url text CHECK (length(source_url) <= 1000 AND source_url ~* '^https?://\S+$'),
  CONSTRAINT name_length CHECK (length(concat_ws(' ', brand, model, variant, damper)) <= 120),
  CONSTRAINT secondary_chamber_on_fork CHECK (kind = 'fork' OR secondary_chamber IS NULL),
  CONSTRAINT year_range CHECK (year_from <= year_to),
  CONSTRAINT travel_range CHECK (travel_from_mm <= travel_to_mm),
  CONSTRAINT sag_range CHECK (sag_from_percent <= sag_to_percent)
);

CREATE FUNCTION is_factory_range(low numeric, high numeric) RETURNS boolean
LANGUAGE sql IMMUTABLE AS 'SELECT high IS NULL OR (low IS NOT NULL AND low <= high)';

CREATE TABLE factory_settings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  chart_id text COLLATE "C" NOT NULL REFERENCES factory_charts ON DELETE CASCADE,
  weight_from factory_weight,
  weight_to factory_weight,
  weight_unit text NOT NULL CHECK (weight_unit IN ('kg', 'lb')),
  psi factory_psi NOT NULL,
  psi_to factory_psi,
  secondary_psi factory_psi,
  secondary_psi_to factory_psi,
  rebound factory_rebound_clicks,
  rebound_to factory_rebound_clicks,
  hsr factory_rebound_clicks,
  hsr_to factory_rebound_clicks,
  lsc factory_compression_clicks,
  lsc_to factory_compression_clicks,
  hsc factory_compression_clicks,
  hsc_to factory_compression_clicks,
  CONSTRAINT weight_present CHECK (num_nonnulls(weight_from, weight_to) > 0),
  CONSTRAINT weight_range CHECK (weight_from <= weight_to),
  CONSTRAINT psi_range CHECK (is_factory_range(psi, psi_to)),
  CONSTRAINT secondary_psi_range CHECK (is_factory_range(secondary_psi, secondary_psi_to)),
  CONSTRAINT rebound_range CHECK (is_factory_range(rebound, rebound_to)),
  CONSTRAINT hsr_range CHECK (is_factory_range(hsr, hsr_to)),
  CONSTRAINT lsc_range CHECK (is_factory_range(lsc, lsc_to)),
  CONSTRAINT hsc_range CHECK (is_factory_range(hsc, hsc_to))
);

CREATE INDEX factory_settings_chart_index ON factory_settings (chart_id);

CREATE TABLE factory_spacers (
  chart_id text COLLATE "C" NOT NULL REFERENCES factory_charts ON DELETE CASCADE,
  travel_mm factory_travel_mm NOT NULL,
  stock_count factory_spacer_count NOT NULL,
  max_count factory_spacer_count NOT NULL,
  PRIMARY KEY (chart_id, travel_mm),
  CONSTRAINT spacer_range CHECK (stock_count <= max_count)
);

-- The rules that span rows. The argument names the column with the chart's id.
CREATE FUNCTION check_factory_chart() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  checked_chart_id text := to_jsonb(NEW) ->> TG_ARGV[0];
  violation record;
BEGIN
  SELECT * INTO violation FROM (
    SELECT weight_from, weight_to, weight_unit, CASE
      WHEN weight_unit <> lag(weight_unit) OVER bands
        THEN 'weight_unit differs from the previous band'
      WHEN row_number() OVER bands > 1 AND (
        weight_from >= lag(weight_to) OVER bands
        AND weight_from IS DISTINCT FROM lag(weight_from) OVER bands
      ) IS NOT TRUE
        THEN 'the band overlaps the previous band'
      WHEN psi < lag(psi) OVER bands OR coalesce(psi_to, psi) < lag(coalesce(psi_to, psi)) OVER bands
        THEN 'psi falls as weight rises'
      WHEN coalesce(psi_to, psi) > max_psi
        THEN 'psi exceeds max_psi'
      WHEN max_psi IS NULL AND coalesce(psi_to, psi) + ebike_offset_psi > 400
        THEN 'psi plus ebike_offset_psi exceeds 400'
      WHEN coalesce(rebound_to, rebound) > max_rebound
        THEN 'rebound exceeds max_rebound'
      WHEN coalesce(hsr_to, hsr) > max_hsr
        THEN 'hsr exceeds max_hsr'
      WHEN greatest(abs(lsc), abs(lsc_to)) > max_lsc
        THEN 'lsc exceeds max_lsc'
      WHEN greatest(abs(hsc), abs(hsc_to)) > max_hsc
        THEN 'hsc exceeds max_hsc'
      WHEN compression_origin IS NULL AND num_nonnulls(lsc, hsc) > 0
        THEN 'compression clicks require compression_origin'
      WHEN (compression_origin = 'middle' AND greatest(lsc, lsc_to, hsc, hsc_to) > 15)
        OR (compression_origin <> 'middle' AND least(lsc, hsc) < 0)
        THEN 'compression clicks are outside the range of compression_origin'
      WHEN secondary_chamber IS NULL AND secondary_psi IS NOT NULL
        THEN 'secondary_psi requires secondary_chamber'
    END AS message
    FROM factory_settings JOIN factory_charts ON factory_charts.id = chart_id
    WHERE chart_id = checked_chart_id
    WINDOW bands AS (ORDER BY weight_from NULLS FIRST)
  ) AS checked_bands
  WHERE message IS NOT NULL;

  IF FOUND THEN
    RAISE check_violation USING MESSAGE = format(
      'Chart %s, band %s-%s %s: %s', checked_chart_id,
      violation.weight_from, violation.weight_to, violation.weight_unit, violation.message
    );
  END IF;
  RETURN NULL;
END $$;

-- Deferred, so that one transaction can change a chart and its bands in any order.
CREATE CONSTRAINT TRIGGER check_chart AFTER UPDATE ON factory_charts
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_factory_chart('id');
CREATE CONSTRAINT TRIGGER check_chart AFTER INSERT OR UPDATE ON factory_settings
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_factory_chart('chart_id');

-- One row, replaced on every write. A server instance compares it with the
-- revision of its cached catalog. It is random, not a counter, so that a
-- restored backup cannot reach a cached revision with other contents.
CREATE TABLE factory_revision (revision uuid PRIMARY KEY);
INSERT INTO factory_revision VALUES (gen_random_uuid());

CREATE FUNCTION renew_factory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE factory_revision SET revision = gen_random_uuid();
  RETURN NULL;
END $$;

-- BEFORE, so that the revision's row lock also serializes writers.
CREATE TRIGGER renew_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON factory_charts
  EXECUTE FUNCTION renew_factory_revision();
CREATE TRIGGER renew_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON factory_settings
  EXECUTE FUNCTION renew_factory_revision();
CREATE TRIGGER renew_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON factory_spacers
  EXECUTE FUNCTION renew_factory_revision();

-- Down Migration

DROP TABLE factory_revision, factory_spacers, factory_settings, factory_charts;
DROP FUNCTION renew_factory_revision, check_factory_chart, is_factory_range;
DROP DOMAIN factory_text, factory_year, factory_travel_mm, factory_weight, factory_psi,
  factory_sag_percent, factory_click_total, factory_rebound_clicks,
  factory_compression_clicks, factory_spacer_count;
