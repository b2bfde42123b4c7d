-- Up Migration

-- Mean demand in MW, as reported and by hour, Central European day and month.
CREATE TABLE load_means (
  country text NOT NULL,
  provider text NOT NULL,
  step text NOT NULL CHECK (step IN ('interval', 'hour', 'day', 'month')),
  minutes integer NOT NULL CHECK (minutes > 0),
  start_at timestamptz NOT NULL,
  mw double precision NOT NULL,
  PRIMARY KEY (country, provider, step, start_at)
);

-- Each country's newest forecast of renewable generation, in % of load.
CREATE TABLE renewable_forecasts (
  country text PRIMARY KEY,
  issued_at timestamptz NOT NULL,
  -- [{"startMs": 1798412400000, "minutes": 15, "value": 111.6}]
  points jsonb NOT NULL
);

ALTER TABLE generation_mixes
  DROP CONSTRAINT generation_mixes_step_check,
  ADD CONSTRAINT generation_mixes_step_check CHECK (step IN ('interval', 'hour', 'day', 'month'));

-- Null for a day of which only the daily mean and the baseline are kept.
ALTER TABLE generation_reports ALTER COLUMN report DROP NOT NULL;

-- Judging a day again builds its month's mean.
UPDATE generation_reports SET baseline = NULL WHERE baseline IS NOT NULL;

-- These responses also hold load.
UPDATE feed_tasks SET covered_ranges = '[]'
WHERE provider = 'energy-charts' AND dataset = 'generation';
