import { t } from '@lingui/core/macro';
import { convertPrice, PRICE_DECIMALS } from '../../../domain/prices/priceUnit';
import type { ComparedCountry } from '../../../domain/ranking/comparison';
import type { PriceSpread, SpreadPoint } from '../../../domain/ranking/priceSpread';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { getMonth } from '../../../domain/time/calendar';
import { isMonthRunning } from '../../../domain/time/months';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { explainCalculation } from '../Common/calculation';
import { appendCoveredTime } from '../Common/coveredTime';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { getLineName } from './overlayFigures';
import { METRIC_DEFINITIONS } from './rankingMetrics';

export interface CountrySpread extends PriceSpread {
  firstCountry: ComparedCountry;
  secondCountry: ComparedCountry;
}

export function getSpreadTitle(): string {
  return t({ message: `Price spread`, comment: "The difference between two countries' prices" });
}

/** "Germany minus France". */
export function formatSpreadName({ firstCountry, secondCountry }: CountrySpread): string {
  const firstArea = getLineName(firstCountry);
  const secondArea = getLineName(secondCountry);
  return t`${firstArea} minus ${secondArea}`;
}

/** "+1.68", without its unit. */
export function formatSpread(eurPerMWh: number | null, formatter: Formatter): string {
  return formatter.formatSigned(convertPrice(eurPerMWh, formatter.priceUnit), PRICE_DECIMALS);
}

export function formatSpreadPeriod(spread: PriceSpread, formatter: Formatter): string {
  return appendCoveredTime(formatter.formatDateRange(spread.dates), spread, formatter);
}

export function listSpreadQualifiers({ coveredMinutes, totalMinutes }: PriceSpread): Qualifier[] {
  return coveredMinutes < totalMinutes ? ['partial'] : [];
}

export function isSpreadPointRunning(point: SpreadPoint, { step }: PriceSpread): boolean {
  return step === 'month' && isMonthRunning(point);
}

function explainSpread({ mean }: PriceSpread, formatter: Formatter): string {
  const toUserUnit = (eurPerMWh: number): number => convertPrice(eurPerMWh, formatter.priceUnit)!;
  return explainCalculation(
    {
      operands: [toUserUnit(mean.first), toUserUnit(mean.second)],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (first, second) => `${first} − ${mean.second < 0 ? `(${second})` : second}`,
      compute: (first, second) => first - second,
      result: toUserUnit(mean.spread),
      formatResult: (value) =>
        appendUnit(formatter.formatSigned(value, PRICE_DECIMALS), formatter.getPriceUnitLabel()),
    },
    formatter,
  );
}

export function describeSpread(spread: CountrySpread, formatter: Formatter): Figure {
  const { firstCountry, secondCountry, mean } = spread;
  const areas = formatSpreadName(spread);
  const difference = appendUnit(
    formatSpread(mean.spread, formatter),
    formatter.getPriceUnitLabel(),
  );
  const period = formatSpreadPeriod(spread, formatter);
  return {
    title: getSpreadTitle(),
    areaName: areas,
    headline: difference,
    period,
    get meaning() {
      return t`The first country's mean day-ahead price minus the second's, so a positive spread means that the first was dearer. Only days or months that both have priced in full are counted. For a country with several zones it is the named zone alone.`;
    },
    get arithmetic() {
      return [
        `${getLineName(firstCountry)}: ${formatter.formatPriceWithUnit(mean.first)}`,
        `${getLineName(secondCountry)}: ${formatter.formatPriceWithUnit(mean.second)}`,
        explainSpread(spread, formatter),
      ];
    },
    statement: t({
      message: `${areas}: the day-ahead price spread averaged ${difference} wholesale, ${period}`,
      comment: 'areas is "Germany minus France"',
    }),
    qualifiers: listSpreadQualifiers(spread),
    priceZones: [firstCountry.zone!.code, secondCountry.zone!.code],
  };
}

export function tabulateSpread(spread: CountrySpread, formatter: Formatter): DataTable {
  const { priceUnit } = formatter;
  const { firstCountry, secondCountry, step, points } = spread;
  const toCell = (eurPerMWh: number | null = null): number | null =>
    METRIC_DEFINITIONS.price.toCsvValue(eurPerMWh, priceUnit);
  const priceColumns =
    priceUnit === 'ct'
      ? ['firstCtPerKWh', 'secondCtPerKWh', 'spreadCtPerKWh']
      : ['firstEurPerMWh', 'secondEurPerMWh', 'spreadEurPerMWh'];
  return {
    title: getSpreadTitle(),
    areaName: formatSpreadName(spread),
    period: formatSpreadPeriod(spread, formatter),
    columns: [step, 'firstZone', 'secondZone', ...priceColumns, 'qualifier'],
    rows: points.map((point) => [
      step === 'month' ? getMonth(point.date) : point.date,
      firstCountry.zone!.code,
      secondCountry.zone!.code,
      toCell(point.difference?.first),
      toCell(point.difference?.second),
      toCell(point.difference?.spread),
      formatCsvQualifiers(isSpreadPointRunning(point, spread) ? ['running'] : []),
    ]),
    qualifiers: [],
    priceZones: [firstCountry.zone!.code, secondCountry.zone!.code],
  };
}
