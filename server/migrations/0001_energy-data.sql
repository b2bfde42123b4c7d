-- Up Migration

CREATE TABLE fuel_prices (
  country text NOT NULL,
  week_date date NOT NULL,
  petrol_eur_per_l double precision,
  diesel_eur_per_l double precision,
  PRIMARY KEY (country, week_date)
);
