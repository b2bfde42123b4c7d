import type { Reserve } from '../../../domain/reserves/Reserve';
import { formatAmount, formatDays, formatVolume } from '../../../domain/format/amounts';
import { appendUnit } from '../../i18n/numberFormatter';
import { MISSING } from '../../i18n/numberFormatter';
import { capitalize } from '../../../domain/format/text';
import { joinParts } from '../../i18n/joinParts';
import { formatDate } from '../../../domain/format/times';
import { getAreaPhrase } from '../../../domain/places/areas';
import { formatFill } from '../../../domain/gas/gasFill';
import { formatEmergencyDays } from '../../../domain/reserves/oilStocks';
import { findReservePeriod, getFacilityFill } from '../../../domain/reserves/reserves';
import { findSoleCoalFuel } from './reserveFigures';

/** A reserve in one list row. `detail` carries the period and whatever qualifies `value`. */
export interface ReserveSummary {
  value: string;
  detail: string;
}

function formatShortMonth(month: string): string {
  return formatDate(`${month}-01`, 'MMM YYYY');
}

/** A row with two measures marks each one on its own. */
function markEstimate(text: string, isEstimated = false): string {
  return isEstimated ? `${text} (estimate)` : text;
}

export function summarizeReserve(reserve: Reserve): ReserveSummary {
  switch (reserve.kind) {
    case 'gas_storage': {
      const { capacity, capacityUnit, levelDate, pooled, estimated } = reserve.facility;
      return {
        value: appendUnit(formatFill(getFacilityFill([reserve.facility])), 'full'),
        detail: joinParts(
          `Capacity ${formatVolume(capacity, capacityUnit)}`,
          levelDate && formatDate(levelDate, 'D MMM YYYY'),
          pooled && 'several sites',
          estimated && 'estimate',
        ),
      };
    }
    case 'oil_terminal':
      return { value: MISSING, detail: `Oil terminal in ${getAreaPhrase(reserve.country)}` };
    case 'oil_stock': {
      const { thousandTonnes: stock, emergencyDays: cover } = reserve.oil;
      return {
        value: appendUnit(formatAmount(stock?.value ?? null), 'kt'),
        detail: joinParts(
          stock && markEstimate(formatShortMonth(stock.period), stock.estimated),
          cover &&
            markEstimate(
              `${formatEmergencyDays(cover.value)} of cover, ${formatShortMonth(cover.period)}`,
              cover.estimated,
            ),
        ),
      };
    }
    case 'coal_stock': {
      const { thousandTonnes, period, daysCover, stockEstimated, coverEstimated } = reserve.coal;
      const soleFuel = findSoleCoalFuel(reserve.coal);
      return {
        value: appendUnit(formatAmount(thousandTonnes), 'kt'),
        detail: joinParts(
          markEstimate(formatShortMonth(period), stockEstimated),
          daysCover !== null && markEstimate(`${formatDays(daysCover)} of cover`, coverEstimated),
          soleFuel && `${soleFuel} only`,
        ),
      };
    }
  }
}

/** "Gas day 6 Jan 2027", or "Up to Oct 2026" where the reserves' periods differ. */
export function formatReservePeriod(reserves: readonly Reserve[]): string {
  const periods = [
    ...new Set(reserves.flatMap((reserve) => findReservePeriod(reserve) ?? [])),
  ].sort();
  const newest = periods.at(-1);
  if (newest === undefined) return '';
  const isGas = reserves[0]?.kind === 'gas_storage';
  const label = isGas ? `gas day ${formatDate(newest, 'D MMM YYYY')}` : formatShortMonth(newest);
  return periods.length > 1 ? `Up to ${label}` : capitalize(label);
}
