import { memo, type ReactElement } from 'react';
import type { Tariff } from '../../../../domain/preferences/Preferences';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { describePriceSeries } from '../../../presenters/Prices/priceSeriesFigures';
import { formatPriceWithUnit, PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { convertPrice, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { formatRelativeDay } from '../../../../domain/format/times';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { getOwnPrice, isTariffComplete } from '../../../../domain/planning/tariff';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { joinSlots } from '../../../../domain/time/slots';
import { chartColors, palette } from '../../theme/palette';
import { BarChart } from '../Chart/BarChart';
import { annotateAxis, createDateAxis, createTimeAxis } from '../Chart/chartAxes';
import type { ChartAxis, ChartValues, ReadoutRow } from '../Chart/chartTypes';
import { toReadoutRow } from '../Chart/readoutRows';
import { PriceChartMarks } from './PriceChartMarks';
import { PriceStats } from './PriceStats';

/** What the day-ahead chart marks. */
export interface PriceMarks {
  /** The start of the running quarter hour. */
  quarterStartMs: number;
  cheapest: TimeSpan | null;
}

interface Props {
  series: PriceSeries;
  context: PriceContext;
  tariff?: Tariff;
  marks?: PriceMarks;
}

const BAR_COLORS = {
  Price: chartColors.bar,
  Past: chartColors.pastBar,
  Now: palette.highlight,
  Ahead: chartColors.bar,
  Cheapest: palette.favourable,
};

function isWithin(slot: TimeSpan, span: TimeSpan | null | undefined): boolean {
  return Boolean(span && slot.startMs >= span.startMs && slot.endMs <= span.endMs);
}

function classifySlot(slot: TimeSpan, marks: PriceMarks | undefined): keyof typeof BAR_COLORS {
  if (!marks) return 'Price';
  if (slot.endMs <= marks.quarterStartMs) return 'Past';
  if (slot.startMs <= marks.quarterStartMs) return 'Now';
  return isWithin(slot, marks.cheapest) ? 'Cheapest' : 'Ahead';
}

function createAxis({
  series: { step, dates, slots },
  context: { timeZone },
  marks,
}: Props): ChartAxis {
  if (step === 'day') return createDateAxis(dates);
  const formatMidnight =
    marks &&
    ((instantMs: number): string =>
      formatRelativeDay(instantMs, { nowMs: marks.quarterStartMs, timeZone }));
  return createTimeAxis(joinSlots(slots), step, timeZone, formatMidnight);
}

function listReadoutRows(
  prices: ChartValues,
  unit: PriceUnit,
  tariff: Tariff | undefined,
): ReadoutRow[] {
  const wholesaleRow = toReadoutRow(
    { name: 'Wholesale', color: chartColors.bar, values: prices },
    (price) => formatPriceWithUnit(price, unit),
  );
  if (!isTariffComplete(tariff)) return [wholesaleRow];

  const ownRow = toReadoutRow(
    { name: 'You pay', color: palette.textStrong, values: prices },
    (price) => formatPriceWithUnit(getOwnPrice(price, tariff)?.eurPerMWh ?? null, unit),
  );
  return [wholesaleRow, ownRow];
}

export const PriceChart = memo(function PriceChart(props: Props): ReactElement {
  const { series, context, tariff, marks } = props;
  const { slots } = series;
  const prices = slots.map((slot) => slot.price?.eurPerMWh ?? null);
  const kinds = slots.map((slot) => classifySlot(slot, marks));

  return (
    <>
      <BarChart
        summary={`${describePriceSeries(series, context).statement}.`}
        unit={PRICE_UNIT_LABELS[context.unit]}
        toAxisValue={(eurPerMWh) => convertPrice(eurPerMWh, context.unit)!}
        axis={annotateAxis(
          createAxis(props),
          (index) => slots[index]?.price?.isPartial && 'partial',
        )}
        series={Object.entries(BAR_COLORS).map(([name, color]) => ({
          name,
          color,
          values: prices.map((price, index) => (kinds[index] === name ? price : null)),
        }))}
        readoutRows={listReadoutRows(prices, context.unit, tariff)}
        renderMarks={(scales) =>
          marks && (
            <PriceChartMarks
              scales={scales}
              slots={slots}
              nowIndex={kinds.indexOf('Now')}
              cheapest={marks.cheapest}
            />
          )
        }
      />
      <PriceStats series={series} context={context} />
    </>
  );
});
