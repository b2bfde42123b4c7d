import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { YEAR_DAYS } from '../../../../domain/gas/daysOfSupply';
import type { MeanPrice } from '../../../../domain/prices/prices';
import { getPricedDates, type PriceSeries } from '../../../../domain/prices/priceSeries';
import { countDaysBetween } from '../../../../domain/time/calendar';
import { getMarketDate } from '../../../../domain/time/marketTime';
import type { Formatter } from '../../../i18n/Formatter';
import { formatHourCount, formatPartialNote } from '../../../presenters/Common/coveredTime';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { getSeriesPricedTime } from '../../../presenters/Prices/priceSeriesFigures';
import { RangeStats, type StatValue } from '../Chart/RangeStats';

interface Props {
  series: PriceSeries;
  context: PriceContext;
}

function formatSlotTime(
  { step, dates }: PriceSeries,
  startMs: number,
  { formatInstant, formatDate }: Formatter,
): string {
  if (step === 'month') return formatDate(getMarketDate(startMs), 'shortMonthYear');
  if (step !== 'day') return formatInstant(startMs, 'weekdayTime');
  return formatDate(getMarketDate(startMs), dates.length < YEAR_DAYS ? 'shortDay' : 'shortDate');
}

function formatMeanPeriod(series: PriceSeries, formatter: Formatter): string {
  if (series.mean.isPartial) return formatPartialNote(getSeriesPricedTime(series), formatter);

  const { from, to } = getPricedDates(series);
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount > 2) return plural(dayCount, { one: '# day', other: '# days' });
  const hours = formatHourCount(series.mean.coveredMinutes, formatter);
  return t({ message: `${hours} h`, comment: 'A number of hours' });
}

export function PriceStats({ series, context: { formatter } }: Props): ReactElement {
  const toSlotStat = ({ eurPerMWh, startMs }: MeanPrice): StatValue => ({
    value: formatter.formatPrice(eurPerMWh),
    detail: formatSlotTime(series, startMs, formatter),
  });

  return (
    <RangeStats
      lowest={toSlotStat(series.lowest)}
      average={{
        value: formatter.formatPrice(series.mean.eurPerMWh),
        detail: formatMeanPeriod(series, formatter),
      }}
      highest={toSlotStat(series.highest)}
    />
  );
}
