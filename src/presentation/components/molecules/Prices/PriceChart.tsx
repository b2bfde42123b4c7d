import { msg, t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { getOwnPrice, isTariffComplete } from '../../../../domain/planning/tariff';
import type { Tariff } from '../../../../domain/preferences/Preferences';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { convertPrice } from '../../../../domain/prices/priceUnit';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { joinSlots } from '../../../../domain/time/slots';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import type { Formatter } from '../../../i18n/Formatter';
import { translate } from '../../../i18n/translate';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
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
  cheapest: TimeSpan | null;
}

interface Props {
  series: PriceSeries;
  context: PriceContext;
  tariff?: Tariff;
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
  cheapest: {
    label: msg({ message: 'Cheapest', context: 'hours', comment: 'Chart legend' }),
    color: palette.favourable,
  },
};

function isWithin(slot: TimeSpan, span: TimeSpan | null | undefined): boolean {
  return Boolean(span && slot.startMs >= span.startMs && slot.endMs <= span.endMs);
}

function classifySlot(slot: TimeSpan, marks: PriceMarks | undefined): keyof typeof BAR_KINDS {
  if (!marks) return 'price';
  if (slot.endMs <= marks.quarterStartMs) return 'past';
  if (slot.startMs <= marks.quarterStartMs) return 'now';
  return isWithin(slot, marks.cheapest) ? 'cheapest' : 'ahead';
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

function listReadoutRows(
  prices: ChartValues,
  tariff: Tariff | undefined,
  { formatPriceWithUnit }: Formatter,
): ReadoutRow[] {
  const wholesaleRow = toReadoutRow(
    {
      name: t({ message: 'Wholesale', comment: 'The exchange price, before fees and taxes' }),
      color: chartColors.bar,
      values: prices,
    },
    (price) => formatPriceWithUnit(price),
  );
  if (!isTariffComplete(tariff)) return [wholesaleRow];

  const ownRow = toReadoutRow(
    {
      name: t({ message: 'You pay', comment: 'Labels the price with fees and VAT' }),
      color: palette.textStrong,
      values: prices,
    },
    (price) => formatPriceWithUnit(getOwnPrice(price, tariff)?.eurPerMWh ?? null),
  );
  return [wholesaleRow, ownRow];
}

export const PriceChart = memo(function PriceChart(props: Props): ReactElement {
  const { series, context, tariff, marks, actions } = props;
  const { slots } = series;
  const { formatter } = context;
  const prices = slots.map((slot) => slot.price?.eurPerMWh ?? null);
  const kinds = slots.map((slot) => classifySlot(slot, marks));

  return (
    <>
      <BarChart
        summary={`${describePriceSeries(series, context).statement}.`}
        unit={formatter.getPriceUnitLabel()}
        toAxisValue={(eurPerMWh) => convertPrice(eurPerMWh, formatter.priceUnit)!}
        axis={annotateAxis(createAxis(props), (index) => formatSlotNote(series, index, formatter))}
        series={Object.entries(BAR_KINDS).map(([id, { label, color }]) => ({
          id,
          name: translate(label),
          color,
          values: prices.map((price, index) => (kinds[index] === id ? price : null)),
        }))}
        readoutRows={listReadoutRows(prices, tariff, formatter)}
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
              nowIndex={kinds.indexOf('now')}
              cheapest={marks.cheapest}
            />
          )
        }
      />
      <PriceStats series={series} context={context} />
    </>
  );
});
