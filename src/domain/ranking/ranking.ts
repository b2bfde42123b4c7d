import {
  getRenewableShare,
  RENEWABLE_SOURCES,
  sumSources,
  type GenerationMix,
} from '../generation/generation';
import type { BiddingZone, Country } from '../places/Country';
import { EU_COUNTRIES } from '../places/countries';
import type { Preferences } from '../preferences/Preferences';
import { resolveZone } from '../preferences/userCountry';
import type { OverviewFigure, OverviewRow, UnrankedReason } from './OverviewRow';
import { findRankingPeriod } from './rankingPeriod';
import { removeBinaryError } from '../shared/precision';

export type RankingMetric = keyof Pick<
  OverviewRow,
  | 'gasFill'
  | 'daysOfSupply'
  | 'renewableShare'
  | 'renewableShareYesterday'
  | 'price'
  | 'petrol'
  | 'diesel'
>;

export interface RankingEntry extends OverviewFigure {
  country: Country;
  /** The zone of a price. Null for the other metrics. */
  zone: BiddingZone | null;
  /** Equal values share a rank. Null if the entry is not ranked. */
  rank: number | null;
}

export interface Ranking {
  metric: RankingMetric;
  /** The period that most entries share, or null if none has a value. */
  period: string | null;
  /** Every member state: the ranked ones in order, then the others. */
  entries: RankingEntry[];
  rankedCount: number;
}

export function isRankedCheapestFirst(metric: RankingMetric): boolean {
  return metric === 'price' || metric === 'petrol' || metric === 'diesel';
}

export function createMissingFigure(reason: UnrankedReason): OverviewFigure {
  return { value: null, period: null, estimate: false, reason };
}

/** The renewable share of a mean mix. */
export function createShareFigure(
  mix: GenerationMix,
  { period, reason, sources }: Pick<OverviewFigure, 'period' | 'reason' | 'sources'>,
): OverviewFigure {
  const value = getRenewableShare(mix);
  if (value === null) return createMissingFigure('no-data');
  const dividend = removeBinaryError(sumSources(mix, RENEWABLE_SOURCES)!);
  const divisor = removeBinaryError(sumSources(mix)!);
  return { value, period, estimate: false, reason, sources, dividend, divisor };
}

/** The figure of a country that has no overview row. */
function createAbsentFigure(country: Country, metric: RankingMetric): OverviewFigure {
  const needsStorage = metric === 'gasFill' || metric === 'daysOfSupply';
  return createMissingFigure(needsStorage && !country.hasStorage ? 'no-storage' : 'no-data');
}

function getZonePrice(row: OverviewRow, country: Country, zone: BiddingZone): OverviewFigure {
  if (zone.code === country.biddingZone) return row.price;
  return (
    row.zonePrices?.find((price) => price.zone === zone.code) ?? createMissingFigure('no-data')
  );
}

/** A country's figure, without a rank. A price is that of the chosen zone, or else the default. */
export function createEntry(
  rows: readonly OverviewRow[],
  country: Country,
  metric: RankingMetric,
  chosenZones: Preferences['zones'],
): RankingEntry {
  const row = rows.find((candidate) => candidate.country === country.code);
  const zone = metric === 'price' ? resolveZone(country, chosenZones).zone : null;
  const figure = row && zone ? getZonePrice(row, country, zone) : row?.[metric];
  return { ...(figure ?? createAbsentFigure(country, metric)), country, zone, rank: null };
}

function isRankable(entry: RankingEntry): entry is RankingEntry & { value: number } {
  return entry.value !== null && entry.reason === null;
}

export interface RankingOptions {
  chosenZones?: Preferences['zones'];
  /** Every member state, in the order that ties and unranked states keep. */
  memberStates?: readonly Country[];
}

/** Ranks the member states on unrounded values. */
export function rankCountries(
  rows: readonly OverviewRow[],
  metric: RankingMetric,
  { chosenZones = {}, memberStates = EU_COUNTRIES }: RankingOptions = {},
): Ranking {
  const entries = memberStates.map((country) => createEntry(rows, country, metric, chosenZones));

  const direction = isRankedCheapestFirst(metric) ? 1 : -1;
  const sortedEntries = entries.filter(isRankable).sort((a, b) => direction * (a.value - b.value));
  const rankedEntries = sortedEntries.map((entry) => ({
    ...entry,
    rank: sortedEntries.findIndex(({ value }) => value === entry.value) + 1,
  }));
  const observations = entries.flatMap(({ country, period, reason }) =>
    period === null || reason === 'other-period' ? [] : { country: country.code, period },
  );
  return {
    metric,
    period: findRankingPeriod(observations),
    entries: [
      ...rankedEntries,
      ...entries.filter(({ value, reason }) => value !== null && reason !== null),
      ...entries.filter(({ value }) => value === null),
    ],
    rankedCount: rankedEntries.length,
  };
}

export function findEntry(ranking: Ranking, countryCode: string): RankingEntry | undefined {
  return ranking.entries.find((entry) => entry.country.code === countryCode);
}
