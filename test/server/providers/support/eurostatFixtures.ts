type CodesByDimension = Record<string, string[]>;

const GERMANY_IN_MAY = { geo: ['DE'], time: ['2026-05'] };

export const GAS_DIMENSIONS = {
  freq: ['M'],
  nrg_bal: ['IC_OBS'],
  siec: ['G3000'],
  unit: ['TJ_GCV'],
  ...GERMANY_IN_MAY,
};

export const COAL_DIMENSIONS = {
  nrg_bal: ['STKCL_NAT', 'GID_CAL'],
  siec: ['C0100', 'C0200'],
  unit: ['THS_T'],
  ...GERMANY_IN_MAY,
};

export const OIL_STOCK_DIMENSIONS = {
  stk_flow: ['STKCL_NAT'],
  siec: ['O4100_TOT', 'O4600'],
  unit: ['THS_T'],
  ...GERMANY_IN_MAY,
};

export const EMERGENCY_OIL_DIMENSIONS = {
  stk_flow: ['STK_EUE_DIR'],
  unit: ['NR'],
  ...GERMANY_IN_MAY,
};

export const HOUSEHOLD_DIMENSIONS = {
  nrg_cons: ['KWH2500-4999'],
  unit: ['KWH'],
  tax: ['I_TAX'],
  currency: ['EUR'],
  geo: ['DE'],
  time: ['2026-S1'],
};

/** `value` is keyed by flat index, with the last dimension running fastest. */
export function buildDataset(
  dimensions: CodesByDimension,
  value: Record<number, number>,
  overrides: object = {},
) {
  const buildIndex = (codes: string[]) =>
    Object.fromEntries(codes.map((code, position) => [code, position]).reverse());
  return {
    version: '2.0',
    class: 'dataset',
    id: Object.keys(dimensions),
    size: Object.values(dimensions).map((codes) => codes.length),
    dimension: Object.fromEntries(
      Object.entries(dimensions).map(([name, codes]) => [
        name,
        { category: { index: buildIndex(codes) } },
      ]),
    ),
    value,
    ...overrides,
  };
}
