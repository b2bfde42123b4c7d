import { buildReport } from './gieFixtures';

export const ZEEBRUGGE_EIC = '21W0000000001245';

export function buildLngRow(code: string, overrides: object = {}) {
  return {
    name: code,
    code,
    gasDayStart: '2026-03-17',
    updatedAt: '2026-03-18 18:00:00',
    inventory: { lng: '150', gwh: '1000.5' },
    dtmi: { lng: '600', gwh: '4000' },
    sendOut: '300.1',
    dtrs: '500',
    status: 'C',
    ...overrides,
  };
}

/** A made-up tree of root, country, operator and terminals, from third-party descriptions. */
export function buildLngTree(...terminals: object[]) {
  const operator = buildLngRow('21X000000001006T', { children: terminals });
  const country = buildLngRow('BE', { children: [operator] });
  return buildReport([buildLngRow('eu', { children: [country] })]);
}
