import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import type { LngDay } from '../../../domain/gas/LngDay';
import type { CoalFuel, CoalStock } from '../../../domain/reserves/CoalStock';
import { findSoleCoalFuel } from '../../../domain/reserves/coalStocks';
import type { Facility } from '../../../domain/reserves/Facility';
import { roundEmergencyDays } from '../../../domain/reserves/oilStocks';
import type { MonthlyValue, NationalOil, Reserve } from '../../../domain/reserves/Reserve';
import {
  getFacilityFill,
  isDailyReserve,
  listReservePeriods,
} from '../../../domain/reserves/reserves';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { appendUnit, MISSING } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { getQualifierLabel } from '../Common/qualifiers';
import { formatFill, formatGasDay } from '../Gas/gasLabels';
import { formatVolume } from './storageFigures';

/** A reserve in one list row. `detail` carries the period and whatever qualifies `value`. */
export interface ReserveSummary {
  value: string;
  detail: string;
}

export const SOLE_FUEL_LABELS: Record<CoalFuel, MessageDescriptor> = {
  hard: msg`hard coal only`,
  brown: msg`brown coal only`,
};

function formatShortMonth(month: string, formatter: Formatter): string {
  return formatter.formatDate(`${month}-01`, 'shortMonthYear');
}

function formatCover(dayCount: number): string {
  return plural(dayCount, { one: '# day of cover', other: '# days of cover' });
}

/** A row with two measures marks each one on its own. */
function markEstimate(text: string, isEstimated = false): string {
  return isEstimated ? `${text} (${getQualifierLabel('estimate')})` : text;
}

function summarizeStorage(facility: Facility, formatter: Formatter): ReserveSummary {
  const { level, levelDate, pooled, estimated } = facility;
  const fillPct = getFacilityFill([facility]);
  const fill = formatFill(fillPct, formatter);
  const capacity = formatVolume(facility.capacity, facility.capacityUnit, formatter);
  return {
    value: fillPct === null ? MISSING : t`${fill} full`,
    detail: joinParts(
      facility.capacity !== null && t`Capacity ${capacity}`,
      levelDate && formatter.formatDate(levelDate, 'shortDate'),
      level === null && t`level not reported`,
      pooled && t`several sites`,
      estimated && getQualifierLabel('estimate'),
    ),
  };
}

function summarizeLng(
  { fullPct, sendOutTWh, gasDay, estimated }: LngDay,
  formatter: Formatter,
): ReserveSummary {
  const fill = formatter.formatPercent(fullPct);
  const sent = formatter.formatTWh(sendOutTWh);
  return {
    value: fullPct === null ? MISSING : t`${fill} full`,
    detail: joinParts(
      sendOutTWh !== null && t`${sent} TWh sent out`,
      formatter.formatDate(gasDay, 'shortDate'),
      estimated && getQualifierLabel('estimate'),
    ),
  };
}

function formatOilCover({ value, period }: MonthlyValue, formatter: Formatter): string {
  return `${formatCover(roundEmergencyDays(value))}, ${formatShortMonth(period, formatter)}`;
}

function summarizeOil(oil: NationalOil, formatter: Formatter): ReserveSummary {
  const { thousandTonnes: stock, emergencyDays: cover } = oil;
  return {
    value: appendUnit(formatter.formatAmount(stock?.value ?? null), 'kt'),
    detail: joinParts(
      stock && markEstimate(formatShortMonth(stock.period, formatter), stock.estimated),
      cover && markEstimate(formatOilCover(cover, formatter), cover.estimated),
    ),
  };
}

function summarizeCoal(coal: CoalStock, formatter: Formatter): ReserveSummary {
  const { thousandTonnes, period, daysCover, stockEstimated, coverEstimated } = coal;
  const soleFuel = findSoleCoalFuel(coal);
  return {
    value: appendUnit(formatter.formatAmount(thousandTonnes), 'kt'),
    detail: joinParts(
      markEstimate(formatShortMonth(period, formatter), stockEstimated),
      daysCover !== null && markEstimate(formatCover(roundDecimal(daysCover, 0)), coverEstimated),
      soleFuel && translate(SOLE_FUEL_LABELS[soleFuel]),
    ),
  };
}

export function summarizeReserve(reserve: Reserve, formatter: Formatter): ReserveSummary {
  switch (reserve.kind) {
    case 'lng_stock':
      return summarizeLng(reserve.lng.newest, formatter);
    case 'gas_storage':
    case 'lng_terminal':
      return summarizeStorage(reserve.facility, formatter);
    case 'oil_terminal':
      return { value: MISSING, detail: joinParts(t`Oil terminal`, getAreaName(reserve.country)) };
    case 'oil_stock':
      return summarizeOil(reserve.oil, formatter);
    case 'coal_stock':
      return summarizeCoal(reserve.coal, formatter);
  }
}

/** "Gas day 6 Jan 2027", or "Up to Oct 2026" where the reserves' periods differ. */
export function formatReservePeriod(reserves: readonly Reserve[], formatter: Formatter): string {
  const periods = listReservePeriods(reserves);
  const newest = periods.at(-1);
  if (newest === undefined) return '';
  if (reserves.some(isDailyReserve)) {
    const date = formatter.formatDate(newest, 'shortDate');
    return periods.length > 1 ? t`Up to gas day ${date}` : formatGasDay(date);
  }
  const month = formatShortMonth(newest, formatter);
  if (periods.length === 1) return month;
  return t({
    message: `Up to ${month}`,
    comment: 'The newest of several months, as in "Oct 2026"',
  });
}
