import type { ReactElement } from 'react';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { getPricedDates } from '../../../presenters/Prices/priceSeriesFigures';
import { formatPricedHours } from '../../../presenters/Prices/priceSteps';
import { formatPrice } from '../../../../domain/format/prices';
import { formatDate, formatInstant } from '../../../../domain/format/times';
import { YEAR_DAYS } from '../../../../domain/gas/daysOfSupply';
import type { MeanPrice } from '../../../../domain/prices/prices';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { countDaysBetween } from '../../../../domain/time/calendar';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { StatRow, type Stat } from '../Chart/StatRow';

interface Props {
  series: PriceSeries;
  context: PriceContext;
}

function formatSlotTime({ step, dates }: PriceSeries, startMs: number, timeZone: string): string {
  if (step !== 'day') return formatInstant(startMs, timeZone, 'ddd HH:mm');
  return formatDate(getMarketDate(startMs), dates.length < YEAR_DAYS ? 'D MMM' : 'D MMM YYYY');
}

function formatMeanPeriod(series: PriceSeries): string {
  const { from, to } = getPricedDates(series);
  const dayCount = countDaysBetween(from, to) + 1;
  const length = dayCount > 2 ? `${dayCount} days` : `${formatPricedHours(series.mean)} h`;
  return series.mean.isPartial ? `${length}, partial` : length;
}

export function PriceStats({ series, context: { unit, timeZone } }: Props): ReactElement {
  const toSlotStat = (label: string, { eurPerMWh, startMs }: MeanPrice): Stat => ({
    label,
    value: formatPrice(eurPerMWh, unit),
    detail: formatSlotTime(series, startMs, timeZone),
  });

  return (
    <StatRow
      stats={[
        toSlotStat('Lowest', series.lowest),
        {
          label: 'Average',
          value: formatPrice(series.mean.eurPerMWh, unit),
          detail: formatMeanPeriod(series),
        },
        toSlotStat('Highest', series.highest),
      ]}
    />
  );
}
