import type { BiddingZone, Country } from '../places/Country';
import { getCountry } from '../places/countries';
import type { Preferences } from '../preferences/Preferences';
import { resolveZone } from '../preferences/userCountry';
import type { PartialOverviewRow } from './OverviewRow';
import {
  createEntry,
  findEntry,
  rankCountries,
  type Ranking,
  type RankingEntry,
  type RankingMetric,
} from './ranking';

/** The columns that Compare shows together. */
export const METRIC_GROUPS = {
  daily: ['price', 'renewableShareYesterday', 'carbonYesterday', 'gasFill'],
  hourly: ['renewableShare', 'carbon'],
  fuels: ['daysOfSupply', 'petrol', 'diesel'],
} as const satisfies Record<string, readonly RankingMetric[]>;

export type MetricGroup = keyof typeof METRIC_GROUPS;

const PINNED_METRICS: readonly RankingMetric[] = ['price', 'renewableShareYesterday', 'gasFill'];

export interface ComparedCountry {
  country: Country;
  /** The zone that the user chose, or else the default. */
  zone: BiddingZone | null;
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

/** The headline figures of some countries. Those outside the EU have no rank. */
export function compareCountries(
  rows: readonly PartialOverviewRow[],
  countries: readonly Country[],
  chosenZones: Preferences['zones'],
): MetricComparison[] {
  return Object.values(METRIC_GROUPS)
    .flat()
    .map((metric) => {
      const ranking = rankCountries(rows, metric, { chosenZones });
      const entries = countries.map(
        (country) =>
          findEntry(ranking, country.code) ?? createEntry(rows, country, metric, chosenZones),
      );
      return { ranking, entries };
    });
}

export function selectMetricGroup(
  comparisons: readonly MetricComparison[],
  group: MetricGroup,
): MetricComparison[] {
  const metrics: readonly RankingMetric[] = METRIC_GROUPS[group];
  return comparisons.filter(({ ranking }) => metrics.includes(ranking.metric));
}

/** The Dashboard's figures. `rows` hold `countries` alone, so each period is the one they share. */
export function comparePinnedCountries(
  rows: readonly PartialOverviewRow[],
  countries: readonly Country[],
  chosenZones: Preferences['zones'],
): MetricComparison[] {
  return PINNED_METRICS.map((metric) => ({
    ranking: rankCountries(rows, metric, { chosenZones, memberStates: countries }),
    entries: countries.map((country) => createEntry(rows, country, metric, chosenZones)),
  }));
}
