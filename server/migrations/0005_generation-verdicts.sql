-- Up Migration

-- What the next day's verdicts depend on. The worker judges a day without it in the background.
ALTER TABLE generation_reports ADD COLUMN baseline jsonb;

ALTER TABLE generation_mixes
  -- Null for a complete interval, and for a mean with at most 10% of incomplete time.
  ADD COLUMN incomplete_reason text,
  ADD COLUMN incomplete_minutes integer NOT NULL DEFAULT 0;

-- Down Migration

ALTER TABLE generation_mixes DROP COLUMN incomplete_reason, DROP COLUMN incomplete_minutes;
ALTER TABLE generation_reports DROP COLUMN baseline;
