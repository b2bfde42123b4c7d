-- Up Migration

-- An interval of an hour is its own hourly mean, so that mean needs no row.
DELETE FROM generation_mixes AS mean
USING generation_mixes AS reported
WHERE mean.step = 'hour' AND reported.step = 'interval' AND reported.minutes = 60
  AND (mean.country, mean.provider, mean.start_at)
    = (reported.country, reported.provider, reported.start_at);

DELETE FROM load_means AS mean
USING load_means AS reported
WHERE mean.step = 'hour' AND reported.step = 'interval' AND reported.minutes = 60
  AND (mean.country, mean.provider, mean.start_at)
    = (reported.country, reported.provider, reported.start_at);
