import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  formatMissingHourNote,
  formatPartialPriceNote,
  getWholesaleLabel,
  type PriceContext,
} from '../../../presenters/Prices/priceFigures';
import {
  describeDayAhead,
  describePriceSeries,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
import { joinParts } from '../../../i18n/joinParts';
import { HOUR_MS } from '../../../../domain/time/durations';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoPriceMessage } from '../../../messages';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { DayMeans } from '../../molecules/Prices/DayMeans';
import { PriceChart } from '../../molecules/Prices/PriceChart';
import { PriceImage } from '../../molecules/Prices/PriceImage';
import { DataCard } from '../Card/DataCard';
import { formatPriceFooter } from './priceFooter';
import { QUARTER_HOUR_MS } from '../../../../domain/prices/priceSeries';
import { useDayAheadChart } from '../../../hooks/Prices/useDayAheadChart';
import { describeOwnPrice, getOwnPriceTitle } from '../../../presenters/Prices/ownPriceFigures';

interface Props {
  /** In euros, as the exports are. */
  context: PriceContext;
  controls?: ReactNode;
}

/** Today's and tomorrow's prices. */
export function DayAheadCard({ context: euroContext, controls }: Props): ReactElement {
  const dayAhead = useDayAheadPrices(euroContext.country);
  const { prices, formatter, current, ownPrices } = dayAhead;
  const chart = useDayAheadChart(dayAhead);
  const context = useMemo(() => ({ ...euroContext, formatter }), [euroContext, formatter]);
  const time = useDeviceTime();
  const hour = formatter.formatSpan(current.hour);

  return (
    <DataCard
      id="day-ahead-price"
      title={t`Day-ahead price`}
      queries={[prices, ...dayAhead.rateQueries]}
      controls={controls}
      emptyMessage={getNoPriceMessage(context.country)}
      skeletonHeight={460}
      getResult={() => chart.wholesaleSeries}
      getFooter={(series) => formatPriceFooter(series, time.nowMs, formatter, chart.basis)}
      getFigure={(series) =>
        chart.basis === 'own' && ownPrices && current.price
          ? describeOwnPrice(ownPrices, current.price, context)
          : describeDayAhead(series, current, context)
      }
      getTable={(series) => tabulatePriceSeries(series, euroContext)}
      exportSourceIds={prices.sourceIds}
      getPrintHeadline={(series) => describePriceSeries(series, euroContext)}
      renderImage={(series) => <PriceImage series={series} context={euroContext} />}
    >
      {(series) => (
        <>
          <ChartHeadline
            value={formatter.formatPrice(chart.hourPrice?.eurPerMWh ?? null)}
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
          <PriceChart
            series={chart.bases?.[chart.basis] ?? series}
            context={context}
            bases={chart.bases}
            marks={chart.marks}
          />
          {chart.dayMeans.length > 0 && (
            <DayMeans means={chart.dayMeans} time={time} formatter={formatter} />
          )}
          {chart.bases && (
            <SegmentedControl
              label={t`Price shown`}
              options={[
                { value: 'own', title: getOwnPriceTitle() },
                { value: 'wholesale', title: getWholesaleLabel() },
              ]}
              value={chart.basis}
              onChange={chart.chooseBasis}
            />
          )}
          {chart.hasQuarters && (
            <SegmentedControl
              label={t({
                message: 'Price step',
                comment: 'The time that each bar of the chart covers',
              })}
              options={[
                { value: HOUR_MS, title: t`Hourly` },
                { value: QUARTER_HOUR_MS, title: t`15 minutes` },
              ]}
              value={chart.stepMs}
              onChange={chart.chooseStep}
            />
          )}
        </>
      )}
    </DataCard>
  );
}
