import type { Country } from '../../../domain/places/Country';
import type { OverviewFigure } from '../../../domain/ranking/OverviewRow';
import type { ProviderId } from '../../../domain/sources/Provider';
import { formatNumber } from '../../../domain/format/numbers';
import { formatPrice, PRICE_UNIT_LABELS } from '../../../domain/format/prices';
import { convertPrice, type PriceUnit } from '../../../domain/prices/priceUnit';
import { formatDaysOfSupply, YEAR_DAYS } from '../../../domain/gas/daysOfSupply';
import { FUEL_DECIMALS } from '../../../domain/fuel/fuel';
import { formatFill } from '../../../domain/gas/gasFill';
import { POWER_PROVIDERS } from '../../../domain/sources/providerPreference';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import { toCsvNumber } from '../Common/csvNumber';
import { explainFuelPrice } from '../Fuel/fuelFigures';
import { explainDaysOfSupply, explainFill, formatFillStatement } from '../Gas/gasFigures';
import {
  explainRenewableShare,
  formatRenewableShare,
  formatShareStatement,
} from '../Generation/mixFigures';
import { explainMeanPrice, explainPriceConversion } from '../Prices/priceSteps';
import {
  createMarketDayPeriod,
  GAS_DAY_PERIOD,
  HOUR_PERIOD,
  WEEK_PERIOD,
  type PeriodKind,
} from './rankingPeriods';

interface StatementParts {
  country: Country;
  /** The country, or the zone of a price. */
  areaPhrase: string;
  amount: string;
  period: string;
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
  /** The arithmetic that gives `value`, as far as `figure` holds its inputs. */
  listSteps(value: number, figure: OverviewFigure): string[];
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
    formatStatement: ({ country, amount, period }) => formatShareStatement(country, amount, period),
    listSteps: (sharePct, { dividend, divisor }) =>
      dividend !== undefined && divisor
        ? [`On average, ${explainRenewableShare(dividend, divisor, sharePct)}`]
        : [],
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
    formatStatement: ({ areaPhrase, amount, period }) =>
      `${fuelName} in ${areaPhrase} cost ${amount}, with taxes, in the ${period}`,
    listSteps: (eurPerL) => [explainFuelPrice(eurPerL)],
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
    formatStatement: ({ country, amount, period }) =>
      formatFillStatement(country.code, amount, period),
    listSteps: (fullPct, { dividend = null, divisor = null }) => [
      explainFill(dividend, divisor, fullPct),
    ],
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
    formatStatement: ({ areaPhrase, amount, period }) =>
      `On ${period}, stored gas alone in ${areaPhrase} equalled ${amount} of supply`,
    listSteps: (days, { dividend, divisor }) =>
      dividend !== undefined && divisor ? [explainDaysOfSupply(dividend, divisor, days)] : [],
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
    formatStatement: ({ areaPhrase, amount, period }) =>
      `Day-ahead electricity in ${areaPhrase} averaged ${amount} wholesale, before taxes, on ${period}`,
    listSteps: (eurPerMWh, { minutes }) => [
      ...(minutes ? [explainMeanPrice({ eurPerMWh, coveredMinutes: minutes }, 'eur_mwh')] : []),
      explainPriceConversion(eurPerMWh),
    ],
  },
  petrol: defineFuelPrice('Petrol', 'Euro-super 95 petrol'),
  diesel: defineFuelPrice('Diesel', 'diesel'),
};

/** A figure that names no provider can be from any of its metric's. */
export function getFigureSources(figure: OverviewFigure, metric: RankingMetric): readonly string[] {
  return figure.value === null ? [] : (figure.sources ?? METRIC_DEFINITIONS[metric].sourceIds);
}

/** The providers of `figures`, among all that their reply names. */
export function listMetricSources(
  metric: RankingMetric,
  figures: readonly OverviewFigure[],
  replySourceIds: readonly string[],
): string[] {
  const sourceIds = new Set(figures.flatMap((figure) => getFigureSources(figure, metric)));
  return [...sourceIds].filter((id) => replySourceIds.includes(id));
}
