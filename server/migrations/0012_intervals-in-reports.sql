-- Up Migration

-- Intervals are stored only in their day's report. A row for each was half of a filled database.

-- A retained day keeps its intervals at any age. Every day that is already stored is one.
ALTER TABLE generation_reports ADD is_retained boolean NOT NULL DEFAULT true;
ALTER TABLE generation_reports ALTER is_retained SET DEFAULT false;

CREATE TABLE load_reports (
  country text NOT NULL,
  provider text NOT NULL,
  market_date date NOT NULL,
  -- [{"startMs": 1798412400000, "minutes": 15, "mw": 61250}]
  report jsonb NOT NULL,
  is_retained boolean NOT NULL DEFAULT false,
  PRIMARY KEY (country, provider, market_date)
);

INSERT INTO load_reports
SELECT country, provider, (start_at AT TIME ZONE 'Europe/Brussels')::date, jsonb_agg(
  jsonb_build_object('startMs', date_part('epoch', start_at) * 1000, 'minutes', minutes, 'mw', mw)
  ORDER BY start_at
)
FROM load_means
WHERE step = 'interval'
GROUP BY 1, 2, 3;

-- The two tables are filled again, because DELETE would not return the space. An interval of an
-- hour becomes that hour's mean.
CREATE TEMPORARY TABLE kept_mixes ON COMMIT DROP AS
SELECT * FROM generation_mixes WHERE step <> 'interval' OR minutes = 60;
UPDATE kept_mixes SET step = 'hour' WHERE step = 'interval';
TRUNCATE generation_mixes;
ALTER TABLE generation_mixes
  DROP CONSTRAINT generation_mixes_step_check,
  ADD CONSTRAINT generation_mixes_step_check CHECK (step IN ('hour', 'day', 'month'));
INSERT INTO generation_mixes SELECT * FROM kept_mixes ORDER BY country, provider, step, start_at;

CREATE TEMPORARY TABLE kept_means ON COMMIT DROP AS
SELECT * FROM load_means WHERE step <> 'interval' OR minutes = 60;
UPDATE kept_means SET step = 'hour' WHERE step = 'interval';
TRUNCATE load_means;
ALTER TABLE load_means
  DROP CONSTRAINT load_means_step_check,
  ADD CONSTRAINT load_means_step_check CHECK (step IN ('hour', 'day', 'month'));
INSERT INTO load_means SELECT * FROM kept_means ORDER BY country, provider, step, start_at;
