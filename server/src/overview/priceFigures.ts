import type { Country } from '../../../src/domain/places/Country';
import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { getRequiredMinutes } from '../../../src/domain/time/dayCoverage';
import { createMissingFigure } from '../../../src/domain/ranking/ranking';
import { getMarketDate, getMarketDaySpan } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import { readNewestHouseholdPrices } from '../datasets/household-prices/householdPriceStore';
import { readNormallyOpenSources } from '../datasets/prices/zoneLicences';
import type { FigureGroup } from './figures';

interface DailyMeanRecord {
  zone: string;
  includesRestricted: boolean;
  minutes: number;
  eurPerMWh: number;
  providers: ProviderId[];
}

export async function readPriceFigures(
  database: Queryable,
  countries: readonly Country[],
  nowMs: number,
  includeRestricted: boolean,
): Promise<FigureGroup<'price' | 'zonePrices'>> {
  const zoneCodes = [...new Set(countries.flatMap(({ zones }) => zones.map(({ code }) => code)))];
  const today = getMarketDate(nowMs);
  const span = getMarketDaySpan(today);
  const { rows: means } = await database.query<DailyMeanRecord>(
    `SELECT zone, includes_restricted AS "includesRestricted", minutes,
            eur_per_mwh AS "eurPerMWh", providers
     FROM price_days
     WHERE zone = ANY($1) AND start_at = $2`,
    [zoneCodes, new Date(span.startMs)],
  );
  const openSources = await readNormallyOpenSources(database, zoneCodes, span);
  const servedMeans = means.filter((mean) => mean.includesRestricted === includeRestricted);
  const requiredMinutes = getRequiredMinutes(today);

  function getPriceFigure(biddingZone: string | null): OverviewFigure {
    if (biddingZone === null) return createMissingFigure('no-market');
    const mean = servedMeans.find(({ zone }) => zone === biddingZone);
    if (!mean) {
      const isWithheld =
        means.some(({ zone }) => zone === biddingZone) &&
        !openSources.some(({ zone }) => zone === biddingZone);
      return createMissingFigure(isWithheld ? 'withheld' : 'no-data');
    }
    const reason = mean.minutes < requiredMinutes ? 'partial' : null;
    const { eurPerMWh: value, providers: sources, minutes } = mean;
    return { value, period: today, estimate: false, reason, sources, minutes };
  }

  return {
    sources: servedMeans.flatMap((mean) => mean.providers),
    getFigures: ({ biddingZone, zones }) => ({
      price: getPriceFigure(biddingZone),
      zonePrices: zones.map(({ code }) => ({ zone: code, ...getPriceFigure(code) })),
    }),
  };
}

export async function readHouseholdPriceFigures(
  database: Queryable,
  countryCodes: readonly string[],
): Promise<FigureGroup<'householdPrice'>> {
  const prices = await readNewestHouseholdPrices(database, countryCodes);
  return {
    sources: prices.length > 0 ? ['eurostat'] : [],
    getFigures({ code }) {
      const price = prices.find(({ country }) => country === code);
      if (!price) return { householdPrice: createMissingFigure('no-data') };
      const { eurPerKWh: value, period, estimated: estimate } = price;
      return { householdPrice: { value, period, estimate, reason: null } };
    },
  };
}
