import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { FUEL_DECIMALS, FUELS, type FuelId } from '../../../domain/fuel/fuel';
import { YEAR_DAYS } from '../../../domain/gas/daysOfSupply';
import { convertPrice } from '../../../domain/prices/priceUnit';
import type { OverviewFigure } from '../../../domain/ranking/OverviewRow';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import { POWER_PROVIDERS } from '../../../domain/sources/providerPreference';
import { createFormatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import { explainFuelPrice, formatFuelStatement } from '../Fuel/fuelFigures';
import { FUEL_MESSAGES, FUEL_UNIT } from '../Fuel/fuelLabels';
import { explainFill, formatFillStatement } from '../Gas/gasFigures';
import { formatDaysOfSupply, formatFill } from '../Gas/gasLabels';
import { explainDaysOfSupply, formatSupplyStatement } from '../Gas/supplyFigures';
import {
  explainRenewableShare,
  formatRenewableShare,
  formatShareStatement,
} from '../Generation/mixFigures';
import { getQuotedAreaName } from '../Prices/priceFigures';
import { explainMeanPrice, explainPriceConversion } from '../Prices/priceSteps';
import type { MetricDefinition } from './MetricDefinition';
import {
  createMarketDayPeriod,
  GAS_DAY_PERIOD,
  HOUR_PERIOD,
  WEEK_PERIOD,
  type PeriodKind,
} from './rankingPeriods';
import { translate } from '../../i18n/translate';
import { defineCarbonIntensity } from './carbonMetric';

function defineRenewableShare(
  periodKind: PeriodKind,
  meaning: MessageDescriptor,
): MetricDefinition {
  return {
    getTitle: () => t`Renewable share`,
    getMeaning: () => translate(meaning),
    periodKind,
    sourceIds: POWER_PROVIDERS,
    getCsvName: () => 'renewableSharePct',
    toCsvValue: toCsvNumber,
    formatValue: formatRenewableShare,
    getBarMaximum: () => 100,
    formatStatement: ({ country, value, period, reason }, formatter) =>
      formatShareStatement(
        {
          area: getAreaName(country.code),
          share: formatRenewableShare(value, formatter),
          period: periodKind.formatFull(period, formatter),
        },
        reason === 'incomplete',
      ),
    listSteps({ value, dividend, divisor }, formatter) {
      if (dividend === undefined || !divisor) return [];
      const calculation = explainRenewableShare(dividend, divisor, value, formatter);
      return [t({ message: `On average, ${calculation}`, comment: 'Introduces an equation' })];
    },
  };
}

function defineFuelPrice(fuelId: FuelId, meaning: MessageDescriptor): MetricDefinition {
  return {
    getTitle: () => translate(FUEL_MESSAGES[fuelId].title),
    basis: msg`with taxes`,
    getMeaning: () => translate(meaning),
    periodKind: WEEK_PERIOD,
    sourceIds: ['oil-bulletin'],
    getCsvName: () => FUELS.find(({ id }) => id === fuelId)!.field,
    toCsvValue: (eurPerL) => eurPerL,
    formatValue: (eurPerL, formatter) => formatter.formatNumber(eurPerL, FUEL_DECIMALS),
    getUnit: () => FUEL_UNIT,
    formatStatement: ({ country, value, period }, formatter) =>
      formatFuelStatement(fuelId, { weekDate: period, eurPerL: value }, country.code, formatter),
    listSteps: ({ value }, formatter) => [explainFuelPrice(value, formatter)],
  };
}

export const METRIC_DEFINITIONS: Record<RankingMetric, MetricDefinition> = {
  gasFill: {
    getTitle: () => t`Gas storage fill`,
    getMeaning: () =>
      t`The gas in underground storage over its capacity, at the end of the gas day. Capacities differ widely, so a fuller store is not always a larger reserve.`,
    periodKind: GAS_DAY_PERIOD,
    sourceIds: ['gie'],
    getCsvName: () => 'fullPct',
    toCsvValue: toCsvNumber,
    formatValue: formatFill,
    getBarMaximum: () => 100,
    formatStatement: ({ country, value, period }, formatter) =>
      formatFillStatement(
        { area: country.code, gasDay: period, fullPct: value, pointsVsYearAgo: null },
        formatter,
      ),
    listSteps: ({ value, dividend = null, divisor = null }, formatter) => [
      explainFill({ level: dividend, capacity: divisor, fullPct: value }, formatter),
    ],
  },
  daysOfSupply: {
    getTitle: () => t`Days of gas supply`,
    basis: msg`from storage alone`,
    getMeaning: () =>
      t`The gas in underground storage over the mean daily use of the last 30 days, with no imports, production or LNG tanks. It is an estimate until that use has been measured.`,
    periodKind: GAS_DAY_PERIOD,
    sourceIds: ['gie', 'eurostat'],
    getCsvName: () => 'daysOfSupply',
    toCsvValue: toCsvNumber,
    formatValue: formatDaysOfSupply,
    getBarMaximum: (largestValue) => Math.min(largestValue, YEAR_DAYS),
    formatStatement: ({ country, value, period }, formatter) =>
      formatSupplyStatement({ gasDay: period, days: value }, country.code, formatter),
    listSteps: ({ value, dividend, divisor }, formatter) =>
      dividend !== undefined && divisor
        ? [explainDaysOfSupply(dividend, divisor, value, formatter)]
        : [],
  },
  renewableShare: defineRenewableShare(
    HOUR_PERIOD,
    msg`Energy from solar, wind, hydro and biomass over all the electricity generated in the country in one whole hour. Imports do not count.`,
  ),
  renewableShareYesterday: {
    ...defineRenewableShare(
      createMarketDayPeriod(-1),
      msg`Energy from solar, wind, hydro and biomass over all the electricity generated in the country in one Central European day. Imports do not count.`,
    ),
    getTitle: () => t`Daily renewable share`,
    getCsvName: () => 'dailyRenewableSharePct',
  },
  carbon: defineCarbonIntensity(HOUR_PERIOD, 'carbonGPerKWh'),
  carbonYesterday: {
    ...defineCarbonIntensity(createMarketDayPeriod(-1), 'dailyCarbonGPerKWh'),
    getTitle: () => t`Daily carbon intensity`,
  },
  price: {
    getTitle: () => t`Electricity price`,
    basis: msg`wholesale mean, before taxes`,
    getMeaning: () =>
      t`The mean exchange price over one Central European day, set by auction the day before. For a country with several zones it is the named zone alone. A bill adds grid fees, levies and VAT.`,
    periodKind: createMarketDayPeriod(0),
    sourceIds: POWER_PROVIDERS,
    getCsvName: (priceUnit) => (priceUnit === 'ct' ? 'ctPerKWh' : 'eurPerMWh'),
    toCsvValue: (eurPerMWh, priceUnit) => convertPrice(toCsvNumber(eurPerMWh), priceUnit),
    formatValue: (eurPerMWh, formatter) => formatter.formatPrice(eurPerMWh),
    getUnit: (formatter) => formatter.getPriceUnitLabel(),
    formatStatement({ country, zone, value, period }, formatter) {
      const area = zone ? getQuotedAreaName({ country, zone }) : getAreaName(country.code);
      const price = formatter.formatPriceWithUnit(value);
      const date = formatter.formatFullDate(period);
      return t`${area}: day-ahead electricity averaged ${price} wholesale, before taxes, on ${date}`;
    },
    listSteps({ value: eurPerMWh, minutes: coveredMinutes }, formatter) {
      const conversion = explainPriceConversion(eurPerMWh, formatter);
      if (!coveredMinutes) return [conversion];
      const exchangeUnitFormatter = createFormatter({ ...formatter, priceUnit: 'eur_mwh' });
      return [explainMeanPrice({ eurPerMWh, coveredMinutes }, exchangeUnitFormatter), conversion];
    },
  },
  petrol: defineFuelPrice(
    'petrol',
    msg`The average pump price of Euro-super 95 petrol on the Monday of that week, with all duties and taxes.`,
  ),
  diesel: defineFuelPrice(
    'diesel',
    msg`The average pump price of diesel on the Monday of that week, with all duties and taxes.`,
  ),
};

/** A figure that names no provider can be from any of its metric's. */
export function getFigureSources(figure: OverviewFigure, metric: RankingMetric): readonly string[] {
  return figure.value === null ? [] : (figure.sources ?? METRIC_DEFINITIONS[metric].sourceIds);
}

/** The providers of `figures`, among all that their response names. */
export function listMetricSources(
  metric: RankingMetric,
  figures: readonly OverviewFigure[],
  responseSourceIds: readonly string[],
): string[] {
  const sourceIds = new Set(figures.flatMap((figure) => getFigureSources(figure, metric)));
  return [...sourceIds].filter((id) => responseSourceIds.includes(id));
}
