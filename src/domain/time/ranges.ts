/** The length of each range that a chart offers. */
export const RANGE_DAY_COUNTS = { '24h': 1, '7d': 7, '30d': 30, '1y': 365 } as const;
