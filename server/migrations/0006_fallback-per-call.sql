-- Up Migration

-- Each call now decides by itself whether it needs the fallback requests.
ALTER TABLE feed_tasks DROP COLUMN uses_fallback;
