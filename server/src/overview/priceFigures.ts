import type { Country } from '../../../src/domain/places/Country';
import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import { isPartialDay } from '../../../src/domain/time/dayCoverage';
import { createMissingFigure } from '../../../src/domain/ranking/ranking';
import { getMarketDate, getMarketDaySpan } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import { readNewestHouseholdPrices } from '../datasets/household-prices/householdPriceStore';
import { readNormallyOpenSources } from '../datasets/prices/zoneLicences';
import { addChange } from './change';
import type { FigureGroup } from './figures';
import type { PriceAccess } from '../../../src/domain/prices/priceMerge';
import { subtractDecimal } from '../../../src/domain/shared/decimal';
import { addDays } from '../../../src/domain/time/calendar';
import { readPriceRollups, readZonesWithPrices } from '../datasets/prices/priceRollups';

export async function readPriceFigures(
  database: Queryable,
  countries: readonly Country[],
  nowMs: number,
  priceAccess: PriceAccess,
): Promise<FigureGroup<'price' | 'zonePrices'>> {
  const zoneCodes = [...new Set(countries.flatMap(({ zones }) => zones.map(({ code }) => code)))];
  const today = getMarketDate(nowMs);
  const yesterday = addDays(today, -1);
  const span = getMarketDaySpan(today);
  const days = await readPriceRollups(database, {
    zones: zoneCodes,
    span: { ...span, startMs: getMarketDaySpan(yesterday).startMs },
    step: 'day',
    priceAccess,
  });
  const means = days.filter(({ startMs }) => startMs === span.startMs);
  const wholeMeansYesterday = days.filter(
    ({ startMs, minutes }) => startMs < span.startMs && !isPartialDay(yesterday, minutes),
  );
  const zonesWithPrices = await readZonesWithPrices(database, zoneCodes, span);
  const { withheldProviders } = priceAccess;
  const openSources = await readNormallyOpenSources(database, zoneCodes, span, withheldProviders);

  function getPriceFigure(biddingZone: string | null): OverviewFigure {
    if (biddingZone === null) return createMissingFigure('no-market');
    const mean = means.find(({ zone }) => zone === biddingZone);
    if (!mean) {
      const isWithheld =
        zonesWithPrices.includes(biddingZone) &&
        !openSources.some(({ zone }) => zone === biddingZone);
      return createMissingFigure(isWithheld ? 'withheld' : 'no-data');
    }
    const { eurPerMWh: value, providers: sources, minutes } = mean;
    const figure = { value, period: today, estimate: false, reason: null, sources, minutes };
    if (isPartialDay(today, minutes)) return { ...figure, reason: 'partial' };
    const previous = wholeMeansYesterday.find(({ zone }) => zone === biddingZone);
    const change = subtractDecimal(value, previous?.eurPerMWh ?? null);
    return change === null ? figure : { ...figure, change, previousPeriod: yesterday };
  }

  return {
    sources: means.flatMap((mean) => mean.providers),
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
  const prices = await readNewestHouseholdPrices(database, countryCodes, 2);
  return {
    sources: prices.length > 0 ? ['eurostat'] : [],
    getFigures({ code }) {
      const [price, previous] = prices.filter(({ country }) => country === code);
      if (!price) return { householdPrice: createMissingFigure('no-data') };
      const { eurPerKWh: value, period, estimated: estimate } = price;
      const previousFigure = previous && { value: previous.eurPerKWh, period: previous.period };
      return {
        householdPrice: addChange({ value, period, estimate, reason: null }, previousFigure),
      };
    },
  };
}
