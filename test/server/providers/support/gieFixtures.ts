/** In the bundled table: a single site, and a pool. */
export const LOENHOUT_EIC = '21Z000000000102A';
export const SPANISH_POOL_EIC = '21W000000000032A';

export function buildRow(code: string, overrides: object = {}) {
  return {
    name: code,
    code,
    url: code,
    gasDayStart: '2026-09-14',
    status: 'C',
    gasInStorage: '8.42',
    workingGasVolume: '10',
    full: '84.2',
    injection: '1100.7',
    withdrawal: '0',
    consumption: '150.5',
    ...overrides,
  };
}

export function buildFacilityRow(eic: string, overrides: object = {}) {
  return buildRow(eic, {
    name: 'UGS Example',
    url: `${eic}/BE/21X000000000000A`,
    latitude: '51.5',
    longitude: '4.5',
    ...overrides,
  });
}

export function buildReport(rows: object[], overrides: object = {}) {
  return { last_page: 1, total: rows.length, gas_day: '2026-12-01', data: rows, ...overrides };
}

/** A made-up tree of root, country, operator and facilities, from third-party descriptions. */
export function buildTree(...facilities: object[]) {
  const operator = buildRow('21X000000000000A', {
    name: 'Example Storage',
    url: '21X000000000000A/BE',
    children: facilities,
  });
  const country = buildRow('BE', { children: [operator] });
  return buildReport([buildRow('eu', { children: [country] }), buildRow('ne')]);
}
