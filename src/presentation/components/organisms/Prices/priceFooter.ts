import { t } from '@lingui/core/macro';
import { getPricedDates, type PriceSeries } from '../../../../domain/prices/priceSeries';
import { getZonedDate } from '../../../../domain/time/DeviceTime';
import { getMarketDaySpan } from '../../../../domain/time/marketTime';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { formatRecentDates } from '../../../presenters/History/periodNotes';

/** The days that a price chart covers. They are named as Central European where that differs. */
export function formatPriceFooter(
  series: PriceSeries,
  nowMs: number,
  formatter: Formatter,
  basis: 'wholesale' | 'own' = 'wholesale',
): string {
  const { from, to } = getPricedDates(series);
  const dates = formatRecentDates({ from, to }, nowMs, formatter);
  const { startMs, endMs } = getMarketDaySpan(to);
  const isLocalDay = [startMs, endMs - 1].every(
    (instantMs) => getZonedDate(instantMs, formatter.timeZone) === to,
  );
  return joinParts(
    isLocalDay ? dates : t`${dates}, Central European days`,
    basis === 'own' ? t`with your fees and VAT` : t`wholesale, before taxes`,
  );
}
