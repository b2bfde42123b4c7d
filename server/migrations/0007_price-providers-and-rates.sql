-- Up Migration

-- Each licence that a provider has stated for a zone, and the prices that it came with. It replaces
-- the text in every row of `prices`, which was half of that table. No route reads this table.
CREATE TABLE price_licences (
  zone text NOT NULL,
  provider text NOT NULL,
  licence text NOT NULL,
  first_start_at timestamptz NOT NULL,
  last_start_at timestamptz NOT NULL,
  PRIMARY KEY (zone, provider, licence)
);

INSERT INTO price_licences
SELECT zone, provider, licence, min(start_at), max(start_at)
FROM prices
GROUP BY zone, provider, licence;

-- Every provider's open prices are kept, so that the next can be served when one is withheld.
ALTER TABLE prices
  DROP COLUMN licence,
  DROP CONSTRAINT prices_pkey,
  ADD PRIMARY KEY (zone, start_at, provider);

-- A row holds a day as it is served without `withheld_providers`.
ALTER TABLE price_days
  ADD COLUMN withheld_providers jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN min_eur_per_mwh double precision,
  ADD COLUMN max_eur_per_mwh double precision,
  ADD COLUMN negative_minutes integer,
  DROP CONSTRAINT price_days_pkey,
  ADD PRIMARY KEY (zone, start_at, includes_restricted, withheld_providers);

UPDATE price_days AS day
SET (min_eur_per_mwh, max_eur_per_mwh, negative_minutes) = (
  SELECT min(price.eur_per_mwh), max(price.eur_per_mwh),
         coalesce(sum(price.minutes) FILTER (WHERE price.eur_per_mwh < 0), 0)
  FROM prices AS price
  WHERE price.zone = day.zone
    AND price.start_at >= day.start_at
    AND price.start_at < (day.start_at AT TIME ZONE 'Europe/Brussels' + interval '1 day')
                         AT TIME ZONE 'Europe/Brussels'
    AND (price.is_open OR day.includes_restricted)
);

ALTER TABLE price_days
  ALTER COLUMN min_eur_per_mwh SET NOT NULL,
  ALTER COLUMN max_eur_per_mwh SET NOT NULL,
  ALTER COLUMN negative_minutes SET NOT NULL;

CREATE TABLE exchange_rates (
  rate_date date NOT NULL,
  currency text NOT NULL,
  per_euro double precision NOT NULL CHECK (per_euro > 0),
  PRIMARY KEY (rate_date, currency)
);
