-- Up Migration

CREATE TABLE gas_import_flows (
  gas_day date NOT NULL,
  point_id text NOT NULL,
  from_area text NOT NULL,
  to_area text NOT NULL,
  gwh_per_day double precision NOT NULL,
  revised_at timestamptz,
  PRIMARY KEY (gas_day, point_id, from_area, to_area)
);

CREATE INDEX gas_import_flows_by_point ON gas_import_flows (point_id, gas_day);

CREATE TABLE lng_days (
  area text NOT NULL,
  gas_day date NOT NULL,
  inventory_twh double precision,
  capacity_twh double precision,
  send_out_twh double precision,
  send_out_capacity_twh double precision,
  is_estimated boolean NOT NULL,
  revised_at timestamptz,
  PRIMARY KEY (area, gas_day)
);

CREATE TABLE lng_terminal_levels (
  id text PRIMARY KEY,
  gas_day date NOT NULL,
  inventory_twh double precision,
  capacity_twh double precision,
  send_out_twh double precision,
  is_estimated boolean NOT NULL,
  revised_at timestamptz
);
