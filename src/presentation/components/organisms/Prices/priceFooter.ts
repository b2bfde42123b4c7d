import { getPricedDates } from '../../../presenters/Prices/priceSeriesFigures';
import { joinParts } from '../../../i18n/joinParts';
import { formatInstant, formatRecentDate } from '../../../../domain/format/times';
import { type DeviceTime } from '../../../../domain/time/DeviceTime';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { getMarketDayStart } from '../../../../domain/time/marketTime';

/** The days that a price chart covers. They are named as Central European where that differs. */
export function formatPriceFooter(series: PriceSeries, time: DeviceTime): string {
  const { from, to } = getPricedDates(series);
  const dates = [...new Set([from, to])].map((date) => formatRecentDate(date, time)).join(' to ');
  const isLocalDay = formatInstant(getMarketDayStart(to), time.timeZone) === '00:00';
  return joinParts(
    isLocalDay ? dates : `${dates}, Central European days`,
    'wholesale, before taxes',
  );
}
