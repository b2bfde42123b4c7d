-- Up Migration

-- The months of price_days, as they are served while no provider is withheld.
CREATE TABLE price_months (
  zone text NOT NULL,
  start_at timestamptz NOT NULL,
  minutes integer NOT NULL,
  eur_per_mwh double precision NOT NULL,
  min_eur_per_mwh double precision NOT NULL,
  max_eur_per_mwh double precision NOT NULL,
  negative_minutes integer NOT NULL,
  providers jsonb NOT NULL,
  includes_restricted boolean NOT NULL,
  PRIMARY KEY (zone, includes_restricted, start_at)
);

INSERT INTO price_months
SELECT zone, date_trunc('month', start_at, 'Europe/Brussels'), sum(minutes),
       trunc(sum(round(eur_per_mwh::numeric * minutes, 2)) / sum(minutes), 6),
       min(min_eur_per_mwh), max(max_eur_per_mwh), sum(negative_minutes),
       jsonb_path_query_array(jsonb_agg(DISTINCT providers), '$[*][*]'), includes_restricted
FROM price_days
WHERE withheld_providers = '[]'
GROUP BY 1, 2, includes_restricted;
