import { msg, t } from '@lingui/core/macro';
import type { DayComparison, Extreme } from '../../../domain/history/dayComparison';
import type { BiddingZone, Country } from '../../../domain/places/Country';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { isPartialDay } from '../../../domain/time/dayCoverage';
import { countMinutes, getMarketDaySpan } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { getZoneName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { formatPartialNote } from '../Common/coveredTime';
import { getQualifierLabel } from '../Common/qualifiers';
import { getDemandName } from '../Generation/demandFigures';
import { choosePowerUnit, formatPower, type PowerUnit } from '../Generation/powerUnit';
import type { SideBySide } from './SideBySide';

export type DayMeasureId = 'price' | 'windAndSolar' | 'demand' | 'gasAndCoal';

export interface DayMeasure {
  id: DayMeasureId;
  comparison: DayComparison | null;
  extreme: Extreme | null;
  sourceIds: readonly string[];
}

/** A day's measures, each against the 30 days before. */
export interface DayReport {
  date: string;
  country: Country;
  zone: BiddingZone | null;
  measures: DayMeasure[];
}

const MEASURE_NAMES = {
  price: msg`Price`,
  windAndSolar: msg`Wind and solar`,
  gasAndCoal: msg({ message: 'Gas and coal', comment: 'Their electricity generation' }),
};

export function getMeasureName(id: DayMeasureId): string {
  return id === 'demand' ? getDemandName() : translate(MEASURE_NAMES[id]);
}

function getReportPowerUnit({ measures }: DayReport): PowerUnit {
  const values = measures.map(({ id, comparison }) =>
    id === 'price' ? 0 : (comparison?.day.value ?? 0),
  );
  return choosePowerUnit(Math.max(...values));
}

/** The measure's unit, and its two numbers without it. */
export function formatMeasure(
  { id, comparison }: DayMeasure,
  report: DayReport,
  formatter: Formatter,
): Record<'unit' | 'value' | 'usual', string> {
  const powerUnit = getReportPowerUnit(report);
  const formatValue = (value: number | null = null): string =>
    id === 'price' ? formatter.formatPrice(value) : formatPower(value, powerUnit, formatter);
  return {
    unit: id === 'price' ? formatter.getPriceUnitLabel() : powerUnit,
    value: formatValue(comparison?.day.value),
    usual: formatValue(comparison?.usualValue),
  };
}

/** "Highest price since 20 Jan 2025". */
export function formatPriceExtreme(extreme: Extreme, { formatDate }: Formatter): string {
  const date = formatDate(extreme.sinceDate, 'shortDate');
  if (extreme.direction === 'highest') {
    return extreme.isStartOfData
      ? t`Highest price in our data, which begins on ${date}`
      : t`Highest price since ${date}`;
  }
  return extreme.isStartOfData
    ? t`Lowest price in our data, which begins on ${date}`
    : t`Lowest price since ${date}`;
}

/** "Lowest since 20 Jan 2025", after the name of a measure. */
export function formatExtreme(extreme: Extreme, { formatDate }: Formatter): string {
  const date = formatDate(extreme.sinceDate, 'shortDate');
  if (extreme.direction === 'highest') {
    return extreme.isStartOfData
      ? t({ message: `Highest in our data, which begins on ${date}`, comment: 'The highest value' })
      : t({ message: `Highest since ${date}`, comment: 'The highest value' });
  }
  return extreme.isStartOfData
    ? t({ message: `Lowest in our data, which begins on ${date}`, comment: 'The lowest value' })
    : t({ message: `Lowest since ${date}`, comment: 'The lowest value' });
}

export function listMeasureQualifiers({ comparison }: DayMeasure): Qualifier[] {
  if (!comparison) return [];
  const { date, minutes, isIncomplete } = comparison.day;
  const qualifiers: Qualifier[] = isIncomplete ? ['incomplete'] : [];
  return isPartialDay(date, minutes) ? [...qualifiers, 'partial'] : qualifiers;
}

/** The price's zone, in a country that has several. */
export function getMeasureZoneName(
  { id }: DayMeasure,
  { country, zone }: DayReport,
): string | null {
  return id === 'price' && zone && country.zones.length > 1 ? getZoneName(zone.code) : null;
}

function formatMeasureNote(measure: DayMeasure, report: DayReport, formatter: Formatter): string {
  const { id, comparison, extreme } = measure;
  const time = {
    coveredMinutes: comparison?.day.minutes ?? 0,
    totalMinutes: countMinutes(getMarketDaySpan(report.date)),
  };
  return joinParts(
    getMeasureZoneName(measure, report),
    // That of the price is the card's headline.
    id !== 'price' && extreme && formatExtreme(extreme, formatter),
    ...listMeasureQualifiers(measure).map((qualifier) =>
      qualifier === 'partial' ? formatPartialNote(time, formatter) : getQualifierLabel(qualifier),
    ),
  );
}

export function arrangeDayReport(report: DayReport, formatter: Formatter): SideBySide {
  return {
    referenceTitle: t({
      message: 'Usual',
      comment: 'Column heading: the mean of the 30 days before. At most 9 characters',
    }),
    valueTitle: formatter.formatDate(report.date),
    rows: report.measures.map((measure) => {
      const { unit, value, usual } = formatMeasure(measure, report, formatter);
      return {
        id: measure.id,
        label: `${getMeasureName(measure.id)}, ${unit}`,
        reference: usual,
        value,
        note: formatMeasureNote(measure, report, formatter),
      };
    }),
  };
}
