import type { ProviderId } from '../entities/Provider';
import { formatNumber } from '../format/numbers';
import { convertPrice, formatPrice, PRICE_UNIT_LABELS, type PriceUnit } from '../format/prices';
import { formatDaysOfSupply, YEAR_DAYS } from '../rules/daysOfSupply';
import { FUEL_DECIMALS } from '../rules/fuel';
import { formatFill } from '../rules/gasFill';
import { POWER_PROVIDERS } from '../rules/providerPreference';
import type { RankingMetric } from '../rules/ranking';
import { toCsvNumber } from './csvNumber';
import { formatRenewableShare } from './mixFigures';
import {
  createMarketDayPeriod,
  GAS_DAY_PERIOD,
  HOUR_PERIOD,
  WEEK_PERIOD,
  type PeriodKind,
} from './rankingPeriods';

interface StatementParts {
  place: string;
  amount: string;
  period: string;
  generationNoun: string;
}

/** How one overview figure is named, formatted, credited and quoted. */
export interface MetricDefinition {
  title: string;
  /** What the number includes or leaves out, in a few words. */
  basis?: string;
  meaning: string;
  periodKind: PeriodKind;
  sourceIds: readonly ProviderId[];
  /** The measure's name in a CSV file, with its unit. */
  getCsvName(priceUnit: PriceUnit): string;
  toCsvValue(value: number | null, priceUnit: PriceUnit): number | null;
  formatValue(value: number | null, priceUnit: PriceUnit): string;
  /** The unit, where `formatValue` leaves it out. */
  getUnit?(priceUnit: PriceUnit): string;
  /** The value of a full bar. Defaults to the largest value. */
  getBarMaximum?(largestValue: number): number;
  formatStatement(parts: StatementParts): string;
}

function defineRenewableShare(periodKind: PeriodKind, spanName: string): MetricDefinition {
  return {
    title: 'Renewable share',
    meaning: `Energy from solar, wind, hydro and biomass over all the electricity generated in the country in ${spanName}. Imports do not count.`,
    periodKind,
    sourceIds: POWER_PROVIDERS,
    getCsvName: () => 'renewableSharePct',
    toCsvValue: toCsvNumber,
    formatValue: formatRenewableShare,
    getBarMaximum: () => 100,
    formatStatement: ({ place, amount, period, generationNoun }) =>
      `Renewables made up ${amount} of ${generationNoun} in ${place} on ${period}`,
  };
}

function defineFuelPrice(fuelName: string, productName: string): MetricDefinition {
  return {
    title: `${fuelName} price`,
    basis: 'with taxes',
    meaning: `The average pump price of ${productName} on the Monday of that week, with all duties and taxes.`,
    periodKind: WEEK_PERIOD,
    sourceIds: ['oil-bulletin'],
    getCsvName: () => `${fuelName.toLowerCase()}EurPerL`,
    toCsvValue: (eurPerL) => eurPerL,
    formatValue: (eurPerL) => formatNumber(eurPerL, FUEL_DECIMALS),
    getUnit: () => 'EUR/L',
    formatStatement: ({ place, amount, period }) =>
      `${fuelName} in ${place} cost ${amount}, with taxes, in the ${period}`,
  };
}

export const METRIC_DEFINITIONS: Record<RankingMetric, MetricDefinition> = {
  gasFill: {
    title: 'Gas storage fill',
    meaning:
      'The gas in underground storage over its capacity, at the end of the gas day. Capacities differ widely, so a fuller store is not always a larger reserve.',
    periodKind: GAS_DAY_PERIOD,
    sourceIds: ['gie'],
    getCsvName: () => 'fullPct',
    toCsvValue: toCsvNumber,
    formatValue: formatFill,
    getBarMaximum: () => 100,
    formatStatement: ({ place, amount, period }) =>
      `Gas storage in ${place} was ${amount} full on ${period}`,
  },
  daysOfSupply: {
    title: 'Days of gas supply',
    basis: 'from storage alone',
    meaning:
      'The gas in underground storage over the mean daily use of the last 30 days, with no imports, production or LNG tanks. It is an estimate until that use has been measured.',
    periodKind: GAS_DAY_PERIOD,
    sourceIds: ['gie', 'eurostat'],
    getCsvName: () => 'daysOfSupply',
    toCsvValue: toCsvNumber,
    formatValue: formatDaysOfSupply,
    getBarMaximum: (largestValue) => Math.min(largestValue, YEAR_DAYS),
    formatStatement: ({ place, amount, period }) =>
      `On ${period}, stored gas alone in ${place} equalled ${amount} of supply`,
  },
  renewableShare: defineRenewableShare(HOUR_PERIOD, 'one whole hour'),
  renewableShareYesterday: {
    ...defineRenewableShare(createMarketDayPeriod(-1), 'one Central European day'),
    title: 'Daily renewable share',
    getCsvName: () => 'dailyRenewableSharePct',
  },
  price: {
    title: 'Electricity price',
    basis: 'wholesale mean, before taxes',
    meaning:
      'The mean exchange price over one Central European day, set by auction the day before. For a country with several zones it is the named zone alone. A bill adds grid fees, levies and VAT.',
    periodKind: createMarketDayPeriod(0),
    sourceIds: POWER_PROVIDERS,
    getCsvName: (priceUnit) => (priceUnit === 'ct' ? 'ctPerKWh' : 'eurPerMWh'),
    toCsvValue: (eurPerMWh, priceUnit) => convertPrice(toCsvNumber(eurPerMWh), priceUnit),
    formatValue: formatPrice,
    getUnit: (priceUnit) => PRICE_UNIT_LABELS[priceUnit],
    formatStatement: ({ place, amount, period }) =>
      `Day-ahead electricity in ${place} averaged ${amount} wholesale, before taxes, on ${period}`,
  },
  petrol: defineFuelPrice('Petrol', 'Euro-super 95 petrol'),
  diesel: defineFuelPrice('Diesel', 'diesel'),
};

/** The metric's providers among those that a reply names. */
export function listMetricSources(metric: RankingMetric, sourceIds: readonly string[]): string[] {
  return METRIC_DEFINITIONS[metric].sourceIds.filter((id) => sourceIds.includes(id));
}
