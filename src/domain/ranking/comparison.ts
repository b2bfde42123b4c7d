import type { BiddingZone, Country } from '../places/Country';
import type { GenerationSample } from '../generation/GenerationSample';
import type { OverviewFigure, OverviewRow } from './OverviewRow';
import type { Preferences } from '../preferences/Preferences';
import type { PricePoint } from '../prices/PricePoint';
import { getCountry } from '../places/countries';
import { addDays } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { groupIntervals } from '../generation/generation';
import { getDailyGeneration } from '../generation/generationHistory';
import { toPriceIntervals } from '../prices/prices';
import { listDayAheadMeans } from '../prices/priceSeries';
import {
  createAbsentFigure,
  createMissingFigure,
  createShareFigure,
  findEntry,
  rankCountries,
  type Ranking,
  type RankingEntry,
  type RankingMetric,
} from './ranking';
import { resolveZone } from '../preferences/userCountry';

const COMPARED_METRICS: readonly RankingMetric[] = [
  'price',
  'renewableShare',
  'renewableShareYesterday',
  'gasFill',
  'daysOfSupply',
  'petrol',
  'diesel',
];

export interface ComparedCountry {
  country: Country;
  /** The zone that the user chose, or else the default. */
  zone: BiddingZone | null;
}

/** A country's own rows, for the figures that the overview lacks. They are empty otherwise. */
export interface CountryReadings extends ComparedCountry {
  prices: readonly PricePoint[];
  priceSourceIds: readonly string[];
  isPriceWithheld: boolean;
  /** The hourly means of the `7d` range. */
  generation: readonly GenerationSample[];
  generationSourceIds: readonly string[];
}

export interface MetricComparison {
  ranking: Ranking;
  /** One for each compared country, in the given order. */
  entries: RankingEntry[];
}

/** Drops repeated codes and keeps the order. */
export function listComparedCountries(
  codes: readonly string[],
  chosenZones: Preferences['zones'],
): ComparedCountry[] {
  return [...new Set(codes)]
    .map(getCountry)
    .map((country) => ({ country, zone: resolveZone(country, chosenZones).zone }));
}

/** The overview holds only the member states, each in its default zone. */
export function needsOwnPrices({ country, zone }: ComparedCountry): boolean {
  return zone !== null && (!country.isEU || zone.code !== country.biddingZone);
}

function getDayPrice(readings: CountryReadings, date: string): OverviewFigure {
  if (readings.isPriceWithheld) return createMissingFigure('withheld');
  const [{ price }] = listDayAheadMeans(toPriceIntervals(readings.prices), date);
  if (!price) return createMissingFigure('no-data');
  return {
    value: price.eurPerMWh,
    period: date,
    estimate: false,
    reason: price.isPartial ? 'partial' : null,
    sources: [...readings.priceSourceIds],
    minutes: price.coveredMinutes,
  };
}

/** The share in the hour that starts at `period`, or else in the newest whole hour. */
function getHourShare(readings: CountryReadings, period: string | null): OverviewFigure {
  const wholeHours = groupIntervals(readings.generation)
    .filter(({ minutes }) => minutes === null || minutes * MINUTE_MS === HOUR_MS)
    .map(({ startMs, mix }) => ({ start: new Date(startMs).toISOString(), mix }));
  const hour = wholeHours.find(({ start }) => start === period) ?? wholeHours.at(-1);
  if (!hour) return createMissingFigure('no-data');
  const sources = [...readings.generationSourceIds];
  return createShareFigure(hour.mix, { period: hour.start, reason: null, sources });
}

function getDayShare(readings: CountryReadings, date: string, today: string): OverviewFigure {
  const days = getDailyGeneration(readings.generation, '7d', today)?.slots;
  const day = days?.find((each) => each.date === date);
  if (!day?.mean) return createMissingFigure('no-data');
  return createShareFigure(day.mean.mix, {
    period: date,
    reason: day.qualifier === 'partial' ? 'partial' : null,
    sources: [...readings.generationSourceIds],
  });
}

function getOwnFigure(readings: CountryReadings, ranking: Ranking, today: string): OverviewFigure {
  switch (ranking.metric) {
    case 'price':
      return getDayPrice(readings, ranking.period ?? today);
    case 'renewableShare':
      return getHourShare(readings, ranking.period);
    case 'renewableShareYesterday':
      return getDayShare(readings, ranking.period ?? addDays(today, -1), today);
    default:
      return createAbsentFigure(readings.country, ranking.metric);
  }
}

function getEntry(readings: CountryReadings, ranking: Ranking, today: string): RankingEntry {
  const { country, zone } = readings;
  const isPrice = ranking.metric === 'price';
  const rankingEntry = findEntry(ranking, country.code);
  if (rankingEntry && !(isPrice && needsOwnPrices(readings))) return rankingEntry;
  const figure = getOwnFigure(readings, ranking, today);
  return { ...figure, country, zone: isPrice ? zone : null, rank: null };
}

/** The headline figures of some countries, each for the period of its ranking. */
export function compareCountries(
  rows: readonly OverviewRow[],
  countries: readonly CountryReadings[],
  today: string,
): MetricComparison[] {
  return COMPARED_METRICS.map((metric) => {
    const ranking = rankCountries(rows, metric);
    return { ranking, entries: countries.map((readings) => getEntry(readings, ranking, today)) };
  });
}
