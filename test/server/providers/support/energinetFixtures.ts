export function buildPriceRecord(overrides: object = {}) {
  return {
    TimeUTC: '2026-11-10T10:00:00',
    TimeDK: '2026-11-10T11:00:00',
    PriceArea: 'SE3',
    DayAheadPriceEUR: 61.169998,
    DayAheadPriceDKK: 456.939885,
    ...overrides,
  };
}

export function buildEnerginetResponse(records: unknown[], limit = 0) {
  return { total: records.length, limit, dataset: 'DayAheadPrices', records };
}
