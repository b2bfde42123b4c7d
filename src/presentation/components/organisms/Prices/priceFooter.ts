import { t } from '@lingui/core/macro';

import { joinParts } from '../../../i18n/joinParts';
import { getZonedDate } from '../../../../domain/time/DeviceTime';
import { getPricedDates, type PriceSeries } from '../../../../domain/prices/priceSeries';
import { getMarketDaySpan } from '../../../../domain/time/marketTime';
import { formatRange } from '../../../i18n/dateFormatter';
import type { Formatter } from '../../../i18n/Formatter';

/** The days that a price chart covers. They are named as Central European where that differs. */
export function formatPriceFooter(
  series: PriceSeries,
  nowMs: number,
  formatter: Formatter,
): string {
  const { from, to } = getPricedDates(series);
  const firstDay = formatter.formatRecentDate(from, nowMs);
  const dates =
    from === to ? firstDay : formatRange(firstDay, formatter.formatRecentDate(to, nowMs));
  const { startMs, endMs } = getMarketDaySpan(to);
  const isLocalDay = [startMs, endMs - 1].every(
    (instantMs) => getZonedDate(instantMs, formatter.timeZone) === to,
  );
  return joinParts(
    isLocalDay ? dates : t`${dates}, Central European days`,
    t`wholesale, before taxes`,
  );
}
