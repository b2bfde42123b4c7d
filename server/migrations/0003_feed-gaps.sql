-- Up Migration

ALTER TABLE feed_tasks
  -- Days delivered whole while the provider could still revise them, shaped like covered_ranges.
  ADD COLUMN provisional_ranges jsonb NOT NULL DEFAULT '[]',
  -- Days that backfill requested and did not get, with the attempts so far.
  ADD COLUMN gaps jsonb NOT NULL DEFAULT '[]';

-- Release 1.0.0 covered every requested day, delivered or not, so all history is read again.
UPDATE feed_tasks SET covered_ranges = '[]', due_at = least(due_at, succeeded_at);

-- A row dated in the future would keep its target from ever being overdue.
UPDATE feed_tasks SET newest_at = NULL WHERE newest_at > succeeded_at + interval '3 days';
