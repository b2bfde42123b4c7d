import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import {
  describeDayAhead,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
import { formatPrice, PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { joinParts } from '../../../i18n/joinParts';
import { formatRecentInstant, formatSpan } from '../../../../domain/format/times';
import {
  getDayAheadSeries,
  listDayAheadMeans,
  QUARTER_HOUR_MS,
} from '../../../../domain/prices/priceSeries';
import { HOUR_MS } from '../../../../domain/time/durations';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { getNoPriceMessage } from '../../../messages';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { DayMeans } from '../../molecules/Prices/DayMeans';
import { PriceChart } from '../../molecules/Prices/PriceChart';
import { PriceImage } from '../../molecules/Prices/PriceImage';
import { DataCard } from '../Card/DataCard';
import { WithheldPriceCard } from '../Summary/WithheldPriceCard';
import { formatPriceFooter } from './priceFooter';

interface Props {
  context: PriceContext;
}

const STEP_OPTIONS = [
  { value: HOUR_MS, title: 'Hourly' },
  { value: QUARTER_HOUR_MS, title: '15 minutes' },
];

export function DayAheadCard({ context }: Props): ReactElement {
  const { prices, intervals, quarterStartMs, current, cheapest, tariff } =
    useDayAheadPrices(context);
  const { unit, timeZone } = context;
  const time = useDeviceTime();
  const today = useMarketDate();
  const [chosenStepMs, setChosenStepMs] = useState(HOUR_MS);
  const hasQuarters = intervals.some(({ startMs, endMs }) => endMs - startMs < HOUR_MS);
  const stepMs = hasQuarters ? chosenStepMs : HOUR_MS;

  const getResult = useCallback(
    () => getDayAheadSeries(intervals, today, stepMs),
    [intervals, today, stepMs],
  );
  const dayMeans = useMemo(() => listDayAheadMeans(intervals, today), [intervals, today]);
  const marks = useMemo(
    () => ({ quarterStartMs, cheapest: cheapest?.price ?? null }),
    [quarterStartMs, cheapest],
  );

  if (prices.isWithheld) return <WithheldPriceCard country={context.country} />;

  return (
    <DataCard
      id="day-ahead-price"
      title="Day-ahead price"
      queries={[prices]}
      emptyMessage={getNoPriceMessage(context.country)}
      skeletonHeight={460}
      getResult={getResult}
      getFooter={(series) => formatPriceFooter(series, time)}
      getFigure={(series) => describeDayAhead(series, current, context)}
      getTable={(series) => tabulatePriceSeries(series, context)}
      renderImage={(series) => <PriceImage series={series} context={context} />}
    >
      {(series) => (
        <>
          <ChartHeadline
            value={formatPrice(current.price?.eurPerMWh ?? null, unit)}
            unit={PRICE_UNIT_LABELS[unit]}
            caption={
              current.price
                ? joinParts(
                    `now, ${formatSpan(current.hour, timeZone)}`,
                    current.price.isPartial && 'partial',
                  )
                : `No price for this hour. Known prices end at ${formatRecentInstant(series.mean.endMs, time)}.`
            }
          />
          <PriceChart series={series} context={context} tariff={tariff} marks={marks} />
          {series.dates.includes(today) && (
            // While the chart holds today alone, its own average is today's.
            <DayMeans
              means={series.dates.length > 1 ? dayMeans : dayMeans.slice(1)}
              today={today}
              unit={unit}
            />
          )}
          {hasQuarters && (
            <SegmentedControl
              label="Price step"
              options={STEP_OPTIONS}
              value={stepMs}
              onChange={setChosenStepMs}
            />
          )}
        </>
      )}
    </DataCard>
  );
}
