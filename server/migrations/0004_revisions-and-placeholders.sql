-- Up Migration

-- When the provider last changed a row, or one of its measures. Null if it did not say.
ALTER TABLE gas_flow_days ADD revised_at timestamptz;
ALTER TABLE gas_storage_days ADD revised_at timestamptz;
ALTER TABLE gas_storage_facilities ADD revised_at timestamptz;
ALTER TABLE gas_consumption_months ADD revised_at timestamptz;
ALTER TABLE household_prices ADD revised_at timestamptz;
ALTER TABLE coal_months ADD stock_revised_at timestamptz, ADD deliveries_revised_at timestamptz;
ALTER TABLE oil_months ADD stock_revised_at timestamptz, ADD cover_revised_at timestamptz;

-- The mean up to each whole hour: [{"meanMw": 1500, "minutes": 60}]. Empty for a finished day.
ALTER TABLE power_flow_days ADD running_means jsonb NOT NULL DEFAULT '[]';

-- Nothing measured lies in the future.
DELETE FROM power_flow_days WHERE reported_until > now();
DELETE FROM gas_storage_days WHERE gas_day >= current_date;
DELETE FROM fuel_prices WHERE week_date > current_date;
DELETE FROM gas_consumption_months WHERE period >= to_char(current_date, 'YYYY-MM');
DELETE FROM coal_months WHERE period >= to_char(current_date, 'YYYY-MM');
DELETE FROM oil_months WHERE period >= to_char(current_date, 'YYYY-MM');
DELETE FROM household_prices
WHERE replace(replace(period, 'S1', '06'), 'S2', '12') >= to_char(current_date, 'YYYY-MM');
UPDATE gas_storage_facilities SET level = NULL, level_date = NULL WHERE level_date >= current_date;
UPDATE feed_tasks SET newest_at = NULL WHERE newest_at > now() AND dataset <> 'prices';

-- Sites without data were stored as closed. The next listing closes those that really are.
UPDATE gas_storage_facilities SET is_closed = false WHERE is_closed;

-- Moffat's values include Northern Ireland's gas, whose amount was not stored.
DELETE FROM gas_flow_days WHERE point_id = 'ITP-00495';

-- Energy-Charts gives an unreported border as 0 all day. These borders cannot be idle.
DELETE FROM power_flow_days AS flow
USING power_flow_days AS opposite
WHERE flow.provider = 'energy-charts' AND flow.mean_mw = 0 AND opposite.mean_mw = 0
  AND (opposite.market_date, opposite.provider, opposite.from_area, opposite.to_area)
    = (flow.market_date, flow.provider, flow.to_area, flow.from_area)
  AND least(flow.from_area, flow.to_area) || '-' || greatest(flow.from_area, flow.to_area) IN (
    'AT-CH', 'AT-CZ', 'AT-DE', 'AT-HU', 'AT-IT', 'AT-SI', 'BE-FR', 'BE-LU', 'BE-NL', 'BG-GR',
    'BG-RO', 'CH-DE', 'CH-FR', 'CH-IT', 'CZ-DE', 'CZ-PL', 'CZ-SK', 'DE-DK', 'DE-FR', 'DE-LU',
    'DE-NL', 'DE-PL', 'EE-LV', 'ES-FR', 'ES-PT', 'FI-SE', 'FR-IT', 'HR-HU', 'HR-SI', 'HU-RO',
    'HU-SI', 'HU-SK', 'IT-SI', 'LT-LV', 'NO-SE', 'PL-SK'
  );
