import { t } from '@lingui/core/macro';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  formatMissingHourNote,
  formatPartialPriceNote,
  type PriceContext,
} from '../../../presenters/Prices/priceFigures';
import {
  describeDayAhead,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
import { joinParts } from '../../../i18n/joinParts';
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
  controls?: ReactNode;
}

export function DayAheadCard({ context, controls }: Props): ReactElement {
  const { prices, intervals, quarterStartMs, current, cheapest, tariff } =
    useDayAheadPrices(context);
  const { formatter } = context;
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

  if (prices.isWithheld) return <WithheldPriceCard country={context.country} prices={prices} />;
  const hour = formatter.formatSpan(current.hour);

  return (
    <DataCard
      id="day-ahead-price"
      title={t`Day-ahead price`}
      queries={[prices]}
      controls={controls}
      emptyMessage={getNoPriceMessage(context.country)}
      skeletonHeight={460}
      getResult={getResult}
      getFooter={(series) => formatPriceFooter(series, time.nowMs, formatter)}
      getFigure={(series) => describeDayAhead(series, current, context)}
      getTable={(series) => tabulatePriceSeries(series, context)}
      renderImage={(series) => <PriceImage series={series} context={context} />}
    >
      {(series) => (
        <>
          <ChartHeadline
            value={formatter.formatPrice(current.price?.eurPerMWh ?? null)}
            unit={formatter.getPriceUnitLabel()}
            caption={
              current.price
                ? joinParts(
                    t({
                      message: `now, ${hour}`,
                      comment: 'Beside a price. {hour} is like 14:00–15:00',
                    }),
                    formatPartialPriceNote(current.price, formatter),
                  )
                : formatMissingHourNote(series.mean.endMs, time.nowMs, formatter)
            }
          />
          <PriceChart series={series} context={context} tariff={tariff} marks={marks} />
          {series.dates.includes(today) && (
            // While the chart holds today alone, its own average is today's.
            <DayMeans means={series.dates.length > 1 ? dayMeans : dayMeans.slice(1)} time={time} />
          )}
          {hasQuarters && (
            <SegmentedControl
              label={t({
                message: 'Price step',
                comment: 'The time that each bar of the chart covers',
              })}
              options={[
                { value: HOUR_MS, title: t`Hourly` },
                { value: QUARTER_HOUR_MS, title: t`15 minutes` },
              ]}
              value={stepMs}
              onChange={setChosenStepMs}
            />
          )}
        </>
      )}
    </DataCard>
  );
}
