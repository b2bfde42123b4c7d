import { plural, t } from '@lingui/core/macro';
import { hasPriceOrigin } from '../../../domain/sources/Provider';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { MISSING } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import {
  formatExtreme,
  formatMeasure,
  formatPriceExtreme,
  getMeasureName,
  getMeasureZoneName,
  listMeasureQualifiers,
  type DayMeasure,
  type DayMeasureId,
  type DayReport,
} from './dayMeasures';

const CSV_UNITS: Record<DayMeasureId, string> = {
  price: 'EUR/MWh',
  windAndSolar: 'MW',
  demand: 'MW',
  gasAndCoal: 'MW',
};

export function getDayReportTitle(): string {
  return t({ message: 'This day against the 30 before', comment: 'The 30 days before it' });
}

/** "Highest price since 20 Jan 2025", or null where no such claim holds. */
export function formatDayHeadline({ measures }: DayReport, formatter: Formatter): string | null {
  const extreme = measures.find(({ id }) => id === 'price')?.extreme;
  return extreme ? formatPriceExtreme(extreme, formatter) : null;
}

/** "Demand: 58.2 GW against 56.0 · Highest since 20 Jan 2025". */
function quoteMeasure(measure: DayMeasure, report: DayReport, formatter: Formatter): string {
  const { unit, value, usual } = formatMeasure(measure, report, formatter);
  const zoneName = getMeasureZoneName(measure, report);
  const name = getMeasureName(measure.id) + (zoneName ? ` (${zoneName})` : '');
  return joinParts(
    usual === MISSING
      ? `${name}: ${value} ${unit}`
      : t({
          message: `${name}: ${value} ${unit} against ${usual}`,
          comment: 'Like "Demand: 58.2 GW against 56.0"',
        }),
    measure.extreme && formatExtreme(measure.extreme, formatter),
  );
}

function explainMeasure(measure: DayMeasure, report: DayReport, formatter: Formatter): string {
  const { unit, value, usual } = formatMeasure(measure, report, formatter);
  const name = getMeasureName(measure.id);
  const dayCount = measure.comparison!.referenceDayCount;
  return usual === MISSING
    ? t`${name}: ${value} ${unit}. With ${plural(dayCount, { one: '# whole day', other: '# whole days' })} before it, there is no usual value`
    : t`${name}: ${value} ${unit}, against a mean of ${usual} over ${plural(dayCount, { one: '# whole day', other: '# whole days' })}`;
}

/** The price's origin is credited only if it belongs to the price's own source. */
function listCreditedZones({ measures, zone }: DayReport): string[] {
  const sourceIds = measures.find(({ id }) => id === 'price')?.sourceIds ?? [];
  return zone && sourceIds.some(hasPriceOrigin) ? [zone.code] : [];
}

/** At least one of the report's measures has a value. */
export function describeDayReport(report: DayReport, formatter: Formatter): Figure {
  const measures = report.measures.filter(({ comparison }) => comparison);
  const { value, unit } = formatMeasure(measures[0]!, report, formatter);
  const area = getAreaName(report.country.code);
  const period = formatter.formatFullDate(report.date);
  const figures = measures.map((measure) => quoteMeasure(measure, report, formatter)).join('; ');
  return {
    title: getDayReportTitle(),
    priceZones: listCreditedZones(report),
    areaName: area,
    headline: `${getMeasureName(measures[0]!.id)}: ${value} ${unit}`,
    period,
    meaning: t`Means over a Central European day. "Usual" is the mean of the whole days among the 30 before, and needs 20 of them. "Highest since" names the last day with a higher mean, if that is at least 30 days back. The price is wholesale, and coal includes lignite. The figures stand side by side, and do not prove a cause.`,
    arithmetic: measures.map((measure) => explainMeasure(measure, report, formatter)),
    statement: t({
      message: `${area}: wholesale electricity on ${period}, as daily means against the 30 days before. ${figures}`,
      comment: '{figures} is a list: "Demand: 58.2 GW against 56.0; …"',
    }),
    qualifiers: [...new Set(measures.flatMap(listMeasureQualifiers))],
  };
}

export function tabulateDayReport(report: DayReport, formatter: Formatter): DataTable {
  const { country, zone, date, measures } = report;
  return {
    title: getDayReportTitle(),
    areaName: getAreaName(country.code),
    period: formatter.formatFullDate(date),
    columns: [
      'country',
      'zone',
      'marketDay',
      'measure',
      'unit',
      'value',
      'minutes',
      'usualValue',
      'usualDays',
      'extreme',
      'extremeSince',
      'dataBegins',
      'qualifier',
    ],
    rows: measures.map((measure) => {
      const { id, comparison, extreme } = measure;
      return [
        country.code,
        id === 'price' ? zone!.code : null,
        date,
        id,
        CSV_UNITS[id],
        toCsvNumber(comparison?.day.value),
        comparison && comparison.day.minutes,
        toCsvNumber(comparison?.usualValue),
        comparison && comparison.referenceDayCount,
        extreme && extreme.direction,
        extreme && !extreme.isStartOfData ? extreme.sinceDate : null,
        extreme?.isStartOfData ? extreme.sinceDate : null,
        formatCsvQualifiers(listMeasureQualifiers(measure)),
      ];
    }),
    rowSourceIds: measures.map(({ sourceIds }) => sourceIds),
    rowPriceZones: measures.map(({ id }) => (id === 'price' ? zone!.code : undefined)),
    qualifiers: [],
  };
}
