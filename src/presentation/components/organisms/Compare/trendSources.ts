import type { Query } from '../../../../application/queries/Query';
import { createRecentGasQuery } from '../../../../application/queries/gas';
import { createGenerationQuery } from '../../../../application/queries/generation';
import { createPriceQuery } from '../../../../application/queries/prices';
import type { GasStorageDay } from '../../../../domain/gas/GasStorageDay';
import type { GenerationSample } from '../../../../domain/generation/GenerationSample';
import type { PricePoint } from '../../../../domain/prices/PricePoint';
import type { UnrankedReason } from '../../../../domain/ranking/OverviewRow';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import {
  listDailyFills,
  listDailyPrices,
  listDailyShares,
  type DailyValue,
  type TrendMetric,
} from '../../../../domain/ranking/trendOverlay';

/** Where the chart gets one metric's daily values. */
interface TrendSource<Row = unknown> {
  /** Null for a country that has no such data. */
  createQuery(country: ComparedCountry): Query<Row> | null;
  /** Why `createQuery` returns null. */
  absentReason: UnrankedReason;
  listDays(rows: readonly Row[], today: string): DailyValue[];
}

export const TREND_SOURCES: Record<TrendMetric, TrendSource> = {
  price: {
    createQuery: ({ country, zone }) => createPriceQuery(country.code, zone, '30d'),
    absentReason: 'no-market',
    listDays: listDailyPrices,
  } satisfies TrendSource<PricePoint>,
  renewableShareYesterday: {
    createQuery: ({ country }) => createGenerationQuery(country.code, '30d'),
    absentReason: 'no-data',
    listDays: listDailyShares,
  } satisfies TrendSource<GenerationSample>,
  gasFill: {
    createQuery: ({ country }) => createRecentGasQuery(country.code),
    absentReason: 'no-storage',
    listDays: listDailyFills,
  } satisfies TrendSource<GasStorageDay>,
};
