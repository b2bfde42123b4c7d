import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import type { PriceRange } from '../../../../application/queries/prices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { ChartPeriod, PeriodActions } from '../../../hooks/History/useChartPeriod';
import { usePriceHistory } from '../../../hooks/History/usePriceHistory';
import { joinParts } from '../../../i18n/joinParts';
import { getNoPriceMessage } from '../../../messages';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { getNoDayDataMessage } from '../../../presenters/History/periodNotes';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import {
  describePriceSeries,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { PriceChart } from '../../molecules/Prices/PriceChart';
import { PriceImage } from '../../molecules/Prices/PriceImage';
import { DataCard } from '../Card/DataCard';
import { NoHourlyPriceCard } from '../Summary/NoHourlyPriceCard';
import { formatPriceFooter } from './priceFooter';

interface Props {
  /** A range of several days, or a past day. */
  period: ChartPeriod<PriceRange>;
  context: PriceContext;
  actions: PeriodActions;
  controls?: ReactNode;
}

export function PriceHistoryCard({ period, context, actions, controls }: Props): ReactElement {
  const { country, formatter } = context;
  const { prices, getSeries } = usePriceHistory(context, period);
  const { nowMs } = useDeviceTime();
  const isDay = period.date !== null;

  if (prices.isWithheld)
    return <NoHourlyPriceCard country={country} prices={prices} controls={controls} />;

  return (
    <DataCard
      id="price-history"
      title={isDay ? t`Day-ahead price` : t`Price history`}
      controls={controls}
      queries={[prices]}
      emptyMessage={isDay ? getNoDayDataMessage() : getNoPriceMessage(country)}
      skeletonHeight={372}
      getResult={getSeries}
      getFooter={(series) => formatPriceFooter(series, nowMs, formatter)}
      getFigure={(series) => describePriceSeries(series, context)}
      getTable={(series) => tabulatePriceSeries(series, context)}
      renderImage={(series) => <PriceImage series={series} context={context} />}
    >
      {(series) => (
        <>
          <ChartHeadline
            value={formatter.formatPrice(series.mean.eurPerMWh)}
            unit={formatter.getPriceUnitLabel()}
            caption={joinParts(
              t({ message: 'on average', comment: 'Beside a price' }),
              series.mean.isPartial && getQualifierLabel('partial'),
            )}
          />
          <PriceChart series={series} context={context} actions={isDay ? undefined : actions} />
        </>
      )}
    </DataCard>
  );
}
