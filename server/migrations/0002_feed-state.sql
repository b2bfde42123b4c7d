-- Up Migration

-- One row per provider limit. A worker locks the row to claim the next call.
CREATE TABLE rate_buckets (
  id text PRIMARY KEY,
  next_slot_at timestamptz NOT NULL,
  calls_since_history integer NOT NULL DEFAULT 0
);

-- One row per target of a feed and kind of read. A task without a row has never been claimed.
CREATE TABLE feed_tasks (
  provider text NOT NULL,
  dataset text NOT NULL,
  target text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('current', 'history')),
  due_at timestamptz NOT NULL,
  -- Set while a call runs. It expires, so a killed worker blocks the task only briefly.
  leased_until timestamptz,
  succeeded_at timestamptz,
  -- The time of the newest row that the task has stored.
  newest_at timestamptz,
  -- Consecutive failures, and consecutive replies without data.
  failure_count integer NOT NULL,
  empty_count integer NOT NULL,
  problem text,
  -- Whether the next call sends the endpoint's fallback request. An empty reply switches it.
  uses_fallback boolean NOT NULL,
  -- Days that backfill can skip: [{"from": "YYYY-MM-DD", "to": "YYYY-MM-DD"}], ends included.
  covered_ranges jsonb NOT NULL,
  PRIMARY KEY (provider, dataset, target, kind)
);

-- Down Migration

DROP TABLE feed_tasks;
DROP TABLE rate_buckets;
