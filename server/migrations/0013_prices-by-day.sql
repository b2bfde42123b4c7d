-- Up Migration

-- One provider's prices of one Central European day, which starts at `start_at`. The arrays run
-- parallel. A row for each interval took seven times the space.
CREATE TABLE price_reports (
  zone text NOT NULL,
  start_at timestamptz NOT NULL,
  provider text NOT NULL,
  is_open boolean NOT NULL,
  offset_minutes smallint[] NOT NULL,
  minutes smallint[] NOT NULL,
  eur_per_mwh double precision[] NOT NULL,
  PRIMARY KEY (zone, start_at, provider, is_open)
);

INSERT INTO price_reports
SELECT zone, day_start_at, provider, is_open,
       array_agg(date_part('epoch', start_at - day_start_at) / 60 ORDER BY start_at),
       array_agg(minutes ORDER BY start_at), array_agg(eur_per_mwh ORDER BY start_at)
FROM prices, date_trunc('day', start_at, 'Europe/Brussels') AS day_start_at
GROUP BY 1, 2, 3, 4;

DROP TABLE prices;

CREATE VIEW prices AS
SELECT zone, report.start_at + make_interval(mins => price.offset_minutes) AS start_at,
       price.minutes, price.eur_per_mwh, provider, is_open, report.start_at AS day_start_at
FROM price_reports AS report,
     unnest(report.offset_minutes, report.minutes, report.eur_per_mwh)
       AS price (offset_minutes, minutes, eur_per_mwh);
