export const START_MS = Date.parse('2026-06-09T22:00Z');

const OPEN_LICENCE = 'CC BY 4.0 from the regulator';

type SeriesByName = Record<string, (number | null)[]>;

export function toUnixSeconds(minuteOffsets: number[]) {
  return minuteOffsets.map((minutes) => START_MS / 1000 + minutes * 60);
}

function listQuarterHours(values: unknown[] = []) {
  return toUnixSeconds(values.map((_, index) => index * 15));
}

export function buildV1Prices(prices: (number | null)[], overrides: object = {}) {
  return {
    license_info: OPEN_LICENCE,
    unix_seconds: listQuarterHours(prices),
    price: prices,
    unit: 'EUR / MWh',
    deprecated: false,
    ...overrides,
  };
}

export function buildV1Chart(listName: 'production_types' | 'countries', series: SeriesByName) {
  return {
    unix_seconds: listQuarterHours(Object.values(series)[0]),
    [listName]: Object.entries(series).map(([name, data]) => ({ name, data })),
  };
}

export function buildV1Signal(shares: (number | null)[], overrides: object = {}) {
  return {
    unix_seconds: listQuarterHours(shares),
    share: shares,
    signal: shares.map(() => 2),
    substitute: false,
    ...overrides,
  };
}

function buildV2Chart(series: SeriesByName, envelope: object) {
  const getId = (name: string) => name.toLowerCase().replace(/\W+/g, '_');
  return {
    schema_version: '2.0',
    country: 'de',
    bidding_zone: null,
    resolution: 'PT15M',
    interval_minutes: 15,
    generated_at: '2026-06-10T03:00:00+02:00',
    license: OPEN_LICENCE,
    series: Object.keys(series).map((name) => ({ id: getId(name), name })),
    data: listQuarterHours(Object.values(series)[0]).map((seconds, index) => ({
      timestamp: new Date((seconds + 7200) * 1000).toISOString().replace('.000Z', '+02:00'),
      values: Object.fromEntries(
        Object.entries(series).map(([name, values]) => [getId(name), values[index]]),
      ),
    })),
    ...envelope,
  };
}

export function buildV2Prices(prices: (number | null)[], overrides: object = {}) {
  const envelope = { endpoint: 'price', bidding_zone: 'DE-LU', unit: 'EUR / MWh', ...overrides };
  return buildV2Chart({ day_ahead_price: prices }, envelope);
}

export function buildV2Generation(series: SeriesByName, overrides: object = {}) {
  return buildV2Chart(series, { endpoint: 'public_power', unit: 'MW', ...overrides });
}

export function buildV2Flows(series: SeriesByName, overrides: object = {}) {
  return buildV2Chart(series, { endpoint: 'cbpf', unit: 'GW', ...overrides });
}
