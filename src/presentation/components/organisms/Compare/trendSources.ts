import {
  createGenerationQuery,
  createPriceQuery,
  createRecentGasQuery,
} from '../../../../application/queries/energyQueries';
import type { Query } from '../../../../application/queries/Query';
import type { Country } from '../../../../domain/places/Country';
import type { GasStorageDay } from '../../../../domain/gas/GasStorageDay';
import type { GenerationSample } from '../../../../domain/generation/GenerationSample';
import type { UnrankedReason } from '../../../../domain/ranking/OverviewRow';
import type { PricePoint } from '../../../../domain/prices/PricePoint';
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
  listDays(rows: readonly Row[], today: string, country: Country): DailyValue[];
}

export const TREND_SOURCES: Record<TrendMetric, TrendSource> = {
  price: {
    createQuery: ({ country, zone }) => zone && createPriceQuery(country.code, zone.code, '30d'),
    absentReason: 'no-market',
    listDays: listDailyPrices,
  } satisfies TrendSource<PricePoint>,
  renewableShareYesterday: {
    createQuery: ({ country }) =>
      country.hasGeneration ? createGenerationQuery(country.code, '30d') : null,
    absentReason: 'no-data',
    listDays: listDailyShares,
  } satisfies TrendSource<GenerationSample>,
  gasFill: {
    createQuery: ({ country }) => (country.hasStorage ? createRecentGasQuery(country.code) : null),
    absentReason: 'no-storage',
    listDays: listDailyFills,
  } satisfies TrendSource<GasStorageDay>,
};
