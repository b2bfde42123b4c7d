import type { Query } from '../../../../application/queries/Query';
import { createGasHistoryQuery, createRecentGasQuery } from '../../../../application/queries/gas';
import { createGenerationQuery } from '../../../../application/queries/generation';
import { createPriceQuery } from '../../../../application/queries/prices';
import type { GasStorageDay } from '../../../../domain/gas/GasStorageDay';
import type { GenerationSample } from '../../../../domain/generation/GenerationSample';
import type { PricePoint } from '../../../../domain/prices/PricePoint';
import type { UnrankedReason } from '../../../../domain/ranking/OverviewRow';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import type { TrendMetric } from '../../../../domain/ranking/trendOverlay';
import {
  getRequestRange,
  listCarbonPoints,
  listFillPoints,
  listPricePoints,
  listSharePoints,
  type TrendPeriod,
  type TrendPoint,
  type TrendRange,
} from '../../../../domain/ranking/trendPoints';

/** Where the chart gets one metric's values. */
export interface TrendSource<Row = unknown> {
  /** Null for a country that has no such data. */
  createQuery(country: ComparedCountry, range: TrendRange): Query<Row> | null;
  /** Why `createQuery` returns null. */
  absentReason: UnrankedReason;
  listPoints(rows: readonly Row[], period: TrendPeriod): TrendPoint[];
}

export const PRICE_SOURCE: TrendSource<PricePoint> = {
  createQuery: ({ country, zone }, range) =>
    createPriceQuery(country.code, zone, getRequestRange(range)),
  absentReason: 'no-market',
  listPoints: listPricePoints,
};

const RENEWABLE_SHARE_SOURCE: TrendSource<GenerationSample> = {
  createQuery: ({ country }, range) => createGenerationQuery(country.code, getRequestRange(range)),
  absentReason: 'no-data',
  listPoints: listSharePoints,
};

export const TREND_SOURCES: Record<TrendMetric, TrendSource> = {
  price: PRICE_SOURCE,
  renewableShareYesterday: RENEWABLE_SHARE_SOURCE,
  carbonYesterday: { ...RENEWABLE_SHARE_SOURCE, listPoints: listCarbonPoints },
  gasFill: {
    createQuery: ({ country }, range) =>
      getRequestRange(range) === '30d'
        ? createRecentGasQuery(country.code)
        : createGasHistoryQuery(country.code),
    absentReason: 'no-storage',
    listPoints: listFillPoints,
  } satisfies TrendSource<GasStorageDay>,
};
