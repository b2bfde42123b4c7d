import { msg, t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { joinSlots } from '../../../../domain/time/slots';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import { translate } from '../../../i18n/translate';
import { getWholesaleLabel, type PriceContext } from '../../../presenters/Prices/priceFigures';
import { describePriceSeries, formatSlotNote } from '../../../presenters/Prices/priceSeriesFigures';
import { chartColors, palette } from '../../theme/palette';
import { BarChart } from '../Chart/BarChart';
import { annotateAxis, createDateAxis, createMonthAxis, createTimeAxis } from '../Chart/chartAxes';
import type { ChartAxis, ChartValues, PinAction, ReadoutRow } from '../Chart/chartTypes';
import { toReadoutRow } from '../Chart/readoutRows';
import { createPeriodPinAction } from '../History/periodPinAction';
import { PriceChartMarks } from './PriceChartMarks';
import { PriceStats } from './PriceStats';

/** What the day-ahead chart marks. */
export interface PriceMarks {
  /** The start of the running quarter hour. */
  quarterStartMs: number;
  plannedRun: TimeSpan | null;
}

/** The same slots without and with the user's tariff. */
export type PriceBases = Record<'wholesale' | 'own', PriceSeries>;

interface Props {
  series: PriceSeries;
  context: PriceContext;
  /** `series` is one of these. The readout gives both. */
  bases?: PriceBases;
  marks?: PriceMarks;
  /** Lets a pinned day or month be opened. */
  actions?: PeriodActions;
}

const BAR_KINDS = {
  price: { label: msg`Price`, color: chartColors.bar },
  past: {
    label: msg({ message: 'Past', comment: 'Chart legend: hours that are over' }),
    color: chartColors.pastBar,
  },
  now: { label: msg`Now`, color: palette.highlight },
  ahead: {
    label: msg({ message: 'Ahead', comment: 'Chart legend: the coming hours' }),
    color: chartColors.bar,
  },
  planned: {
    label: msg({ message: 'Best time', comment: 'Card title: when to run an appliance' }),
    color: palette.favourable,
  },
};

function doesOverlap(slot: TimeSpan, span: TimeSpan | null): boolean {
  return span !== null && slot.startMs < span.endMs && slot.endMs > span.startMs;
}

function classifySlot(slot: TimeSpan, marks: PriceMarks | undefined): keyof typeof BAR_KINDS {
  if (!marks) return 'price';
  if (slot.endMs <= marks.quarterStartMs) return 'past';
  if (slot.startMs <= marks.quarterStartMs) return 'now';
  return doesOverlap(slot, marks.plannedRun) ? 'planned' : 'ahead';
}

function createAxis({
  series: { step, dates, slots },
  context: { formatter },
  marks,
}: Props): ChartAxis {
  if (step === 'month') return createMonthAxis(dates, formatter);
  if (step === 'day') return createDateAxis(dates, formatter);
  const formatMidnight =
    marks &&
    ((instantMs: number): string => formatter.formatRelativeDay(instantMs, marks.quarterStartMs));
  return createTimeAxis(joinSlots(slots), step, formatter, formatMidnight);
}

function listSlotPrices({ slots }: PriceSeries): ChartValues {
  return slots.map((slot) => slot.price?.eurPerMWh ?? null);
}

function listReadoutRows({ series, bases, context }: Props): ReadoutRow[] {
  const createRow = (name: string, color: string, rowSeries: PriceSeries): ReadoutRow =>
    toReadoutRow({ name, color, values: listSlotPrices(rowSeries) }, (price) =>
      context.formatter.formatPriceWithUnit(price),
    );
  const wholesaleRow = createRow(getWholesaleLabel(), chartColors.bar, bases?.wholesale ?? series);
  if (!bases) return [wholesaleRow];
  const ownLabel = t({ message: 'You pay', comment: 'Labels the price with fees and VAT' });
  return [wholesaleRow, createRow(ownLabel, palette.textStrong, bases.own)];
}

function formatSummary({ series, bases, context }: Props): string {
  if (series !== bases?.own) return `${describePriceSeries(series, context).statement}.`;
  const lowestPrice = context.formatter.formatPrice(series.lowest.eurPerMWh);
  const highestPrice = context.formatter.formatPriceWithUnit(series.highest.eurPerMWh);
  return t`With your fees and VAT, prices run from ${lowestPrice} to ${highestPrice}.`;
}

export const PriceChart = memo(function PriceChart(props: Props): ReactElement {
  const { series, context, marks, actions } = props;
  const { slots } = series;
  const { formatter } = context;
  // The bars are in the displayed unit, so that the axis has round ticks in every currency.
  const prices = listSlotPrices(series).map((price) =>
    price === null ? null : formatter.priceScale.convert(price),
  );
  const kinds = slots.map((slot) => classifySlot(slot, marks));

  return (
    <>
      <BarChart
        summary={formatSummary(props)}
        unit={formatter.getPriceUnitLabel()}
        axis={annotateAxis(createAxis(props), (index) => formatSlotNote(series, index, formatter))}
        series={Object.entries(BAR_KINDS).map(([id, { label, color }]) => ({
          id,
          name: translate(label),
          color,
          values: prices.map((price, index) => (kinds[index] === id ? price : null)),
        }))}
        readoutRows={listReadoutRows(props)}
        getPinAction={
          actions &&
          ((index): PinAction =>
            createPeriodPinAction(slots[index]!, series.step === 'month', actions, formatter))
        }
        renderMarks={(scales) =>
          marks && (
            <PriceChartMarks
              scales={scales}
              slots={slots}
              prices={prices}
              nowIndex={kinds.indexOf('now')}
              plannedRun={marks.plannedRun}
            />
          )
        }
      />
      <PriceStats series={series} context={context} />
    </>
  );
});
