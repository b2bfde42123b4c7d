import {
  getRenewableShare,
  RENEWABLE_SOURCES,
  sumSources,
  type GenerationMix,
} from '../generation/generation';
import type { BiddingZone, Country } from '../places/Country';
import { COUNTRIES, EU_COUNTRIES } from '../places/countries';
import type { Preferences } from '../preferences/Preferences';
import { resolveZone } from '../preferences/userCountry';
import type {
  OverviewFigure,
  PartialOverviewRow,
  RANKING_METRICS,
  UnrankedReason,
} from './OverviewRow';
import { findRankingPeriod } from './rankingPeriod';
import { removeBinaryError } from '../shared/precision';

export type RankingMetric = (typeof RANKING_METRICS)[number];

/** The value that comes first. */
type RankingOrder = 'highest' | 'lowest' | 'cheapest';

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

const RANKING_ORDERS: Record<RankingMetric, RankingOrder> = {
  gasFill: 'highest',
  daysOfSupply: 'highest',
  renewableShare: 'highest',
  renewableShareYesterday: 'highest',
  carbon: 'lowest',
  carbonYesterday: 'lowest',
  price: 'cheapest',
  petrol: 'cheapest',
  diesel: 'cheapest',
};

export function getRankingOrder(metric: RankingMetric): RankingOrder {
  return RANKING_ORDERS[metric];
}

export function createMissingFigure(reason: UnrankedReason): OverviewFigure {
  return { value: null, period: null, estimate: false, reason };
}

/** What the figures that come from one mean mix share. */
export type MixDetails = Pick<OverviewFigure, 'period' | 'reason' | 'sources' | 'incompleteReason'>;

/** The renewable share of a mean mix. */
export function createShareFigure(mix: GenerationMix, details: MixDetails): OverviewFigure {
  const value = getRenewableShare(mix);
  if (value === null) return createMissingFigure('no-data');
  const dividend = removeBinaryError(sumSources(mix, RENEWABLE_SOURCES)!);
  const divisor = removeBinaryError(sumSources(mix)!);
  return { value, ...details, estimate: false, dividend, divisor };
}

/** The figure of a country that has no overview row. */
function createAbsentFigure(country: Country, metric: RankingMetric): OverviewFigure {
  const needsStorage = metric === 'gasFill' || metric === 'daysOfSupply';
  return createMissingFigure(needsStorage && !country.hasStorage ? 'no-storage' : 'no-data');
}

function getZonePrice(
  row: PartialOverviewRow,
  country: Country,
  zone: BiddingZone,
): OverviewFigure {
  if (zone.code === country.biddingZone) return row.price;
  return (
    row.zonePrices?.find((price) => price.zone === zone.code) ?? createMissingFigure('no-data')
  );
}

/** A country's figure, without a rank. A price is that of the chosen zone, or else the default. */
export function createEntry(
  rows: readonly PartialOverviewRow[],
  country: Country,
  metric: RankingMetric,
  chosenZones: Preferences['zones'],
): RankingEntry {
  const row = rows.find((candidate) => candidate.country === country.code);
  const zone = metric === 'price' ? resolveZone(country, chosenZones).zone : null;
  const figure = row && zone ? getZonePrice(row, country, zone) : row?.[metric];
  return { ...(figure ?? createAbsentFigure(country, metric)), country, zone, rank: null };
}

export function isRankable(entry: RankingEntry): entry is RankingEntry & { value: number } {
  return entry.value !== null && entry.reason === null;
}

export interface RankingOptions {
  chosenZones?: Preferences['zones'];
  /** Every member state, in the order that ties and unranked states keep. */
  memberStates?: readonly Country[];
}

/** Ranks the member states on unrounded values. */
export function rankCountries(
  rows: readonly PartialOverviewRow[],
  metric: RankingMetric,
  { chosenZones = {}, memberStates = EU_COUNTRIES }: RankingOptions = {},
): Ranking {
  const entries = memberStates.map((country) => createEntry(rows, country, metric, chosenZones));

  const direction = getRankingOrder(metric) === 'highest' ? -1 : 1;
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

/** Appends the supported countries outside the EU, which have figures and no rank. */
export function addNonMembers(
  ranking: Ranking,
  rows: readonly PartialOverviewRow[],
  chosenZones: Preferences['zones'],
): Ranking {
  const entries = COUNTRIES.filter(({ isEU }) => !isEU).map((country) =>
    createEntry(rows, country, ranking.metric, chosenZones),
  );
  return { ...ranking, entries: [...ranking.entries, ...entries] };
}

export function findEntry(ranking: Ranking, countryCode: string): RankingEntry | undefined {
  return ranking.entries.find((entry) => entry.country.code === countryCode);
}
