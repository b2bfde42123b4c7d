-- Up Migration

-- A null measure is missing, never zero. `market_date` is a Central European day, and `minutes` is
-- the time that a row covers.

-- Day-ahead prices from every provider, merged so that a zone's intervals never overlap.
CREATE TABLE prices (
  zone text NOT NULL,
  start_at timestamptz NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  eur_per_mwh double precision NOT NULL,
  provider text NOT NULL,
  licence text NOT NULL,
  is_open boolean NOT NULL,
  PRIMARY KEY (zone, start_at)
);

-- Each day's mean, once over all prices and once over the open ones alone.
CREATE TABLE price_days (
  zone text NOT NULL,
  includes_restricted boolean NOT NULL,
  start_at timestamptz NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  eur_per_mwh double precision NOT NULL,
  providers jsonb NOT NULL,
  PRIMARY KEY (zone, start_at, includes_restricted)
);

-- A day's complete intervals in the provider's own series. The next reply is merged into these and
-- judged against them. No route reads this table.
CREATE TABLE generation_reports (
  country text NOT NULL,
  provider text NOT NULL,
  market_date date NOT NULL,
  report jsonb NOT NULL,
  PRIMARY KEY (country, provider, market_date)
);

-- Mean MW by energy source, derived from generation_reports.
CREATE TABLE generation_mixes (
  country text NOT NULL,
  provider text NOT NULL,
  step text NOT NULL CHECK (step IN ('interval', 'hour', 'day')),
  start_at timestamptz NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  solar double precision,
  wind_onshore double precision,
  wind_offshore double precision,
  hydro double precision,
  biomass double precision,
  nuclear double precision,
  gas double precision,
  coal double precision,
  lignite double precision,
  oil double precision,
  other double precision,
  PRIMARY KEY (country, provider, step, start_at)
);

CREATE TABLE power_flow_days (
  market_date date NOT NULL,
  provider text NOT NULL,
  from_area text NOT NULL,
  to_area text NOT NULL,
  mean_mw double precision NOT NULL,
  minutes integer NOT NULL CHECK (minutes > 0),
  reported_until timestamptz NOT NULL,
  PRIMARY KEY (market_date, provider, from_area, to_area)
);

CREATE TABLE gas_flow_days (
  gas_day date NOT NULL,
  point_id text NOT NULL,
  from_area text NOT NULL,
  to_area text NOT NULL,
  gwh_per_day double precision NOT NULL,
  PRIMARY KEY (gas_day, point_id, from_area, to_area)
);

CREATE TABLE gas_storage_days (
  area text NOT NULL,
  gas_day date NOT NULL,
  gas_in_storage_twh double precision,
  working_gas_volume_twh double precision,
  full_pct double precision,
  injection_twh double precision,
  withdrawal_twh double precision,
  yearly_use_twh double precision,
  is_estimated boolean NOT NULL,
  PRIMARY KEY (area, gas_day)
);

CREATE TABLE gas_storage_facilities (
  id text PRIMARY KEY,
  name text NOT NULL,
  operator text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  capacity double precision,
  capacity_unit text NOT NULL,
  level double precision,
  level_date date,
  is_pooled boolean NOT NULL,
  is_estimated boolean NOT NULL,
  is_closed boolean NOT NULL
);

-- In the next three tables, `period` is a month, YYYY-MM.
CREATE TABLE gas_consumption_months (
  area text NOT NULL,
  period text NOT NULL,
  consumption_twh double precision NOT NULL,
  PRIMARY KEY (area, period)
);

-- As reported: a stock of 0 is interpreted when it is read, beside the deliveries. Here and in
-- oil_months, each measure has its own estimate flag, which is null while the measure is null.
CREATE TABLE coal_months (
  country text NOT NULL,
  period text NOT NULL,
  fuel text NOT NULL CHECK (fuel IN ('hard', 'brown')),
  stock_thousand_tonnes double precision,
  deliveries_thousand_tonnes double precision,
  is_stock_estimated boolean,
  are_deliveries_estimated boolean,
  PRIMARY KEY (country, period, fuel)
);

CREATE TABLE oil_months (
  country text NOT NULL,
  period text NOT NULL,
  thousand_tonnes double precision,
  emergency_days double precision,
  is_stock_estimated boolean,
  is_cover_estimated boolean,
  PRIMARY KEY (country, period)
);

-- `period` is a half-year, YYYY-S1 or YYYY-S2.
CREATE TABLE household_prices (
  country text NOT NULL,
  period text NOT NULL,
  eur_per_kwh double precision NOT NULL,
  is_estimated boolean NOT NULL,
  PRIMARY KEY (country, period)
);

CREATE TABLE fuel_prices (
  country text NOT NULL,
  week_date date NOT NULL,
  petrol_eur_per_l double precision,
  diesel_eur_per_l double precision,
  PRIMARY KEY (country, week_date)
);
