/** By default the German report of the flow from Belgium, which is the one that counts. */
export function buildFlowRow(overrides: object = {}) {
  return {
    indicator: 'Physical Flow',
    periodType: 'day',
    periodFrom: '2026-09-14T06:00:00+02:00',
    periodTo: '2026-09-15T06:00:00+02:00',
    operatorKey: 'DE-TSO-0009',
    pointKey: 'ITP-00614',
    directionKey: 'entry',
    unit: 'kWh/d',
    value: 123_456_789.1,
    flowStatus: 'Provisional',
    lastUpdateDateTime: '2026-09-15T10:00:00+02:00',
    ...overrides,
  };
}

export function buildFlowResponse(...rows: object[]) {
  return { meta: { limit: -1 }, operationaldatas: rows };
}
