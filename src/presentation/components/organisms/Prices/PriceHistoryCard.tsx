import { useCallback, type ReactElement } from 'react';
import { createPriceQuery, type PriceRange } from '../../../../application/queries/prices';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import {
  describePriceSeries,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
import { formatPrice, PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { joinParts } from '../../../i18n/joinParts';
import { getPriceHistory } from '../../../../domain/prices/priceSeries';
import { RANGE_DAY_COUNTS } from '../../../../domain/time/ranges';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoPriceMessage } from '../../../messages';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { PriceChart } from '../../molecules/Prices/PriceChart';
import { PriceImage } from '../../molecules/Prices/PriceImage';
import { DataCard } from '../Card/DataCard';
import { WithheldPriceCard } from '../Summary/WithheldPriceCard';
import { formatPriceFooter } from './priceFooter';

interface Props {
  range: Exclude<PriceRange, 'current'>;
  context: PriceContext;
}

export function PriceHistoryCard({ range, context }: Props): ReactElement {
  const { country, zone, unit } = context;
  const prices = useQuery(createPriceQuery(country.code, zone, range));
  const time = useDeviceTime();
  const today = useMarketDate();
  const { rows } = prices;
  const getResult = useCallback(
    () => getPriceHistory(rows, today, RANGE_DAY_COUNTS[range]),
    [rows, today, range],
  );

  if (prices.isWithheld) return <WithheldPriceCard country={country} />;

  return (
    <DataCard
      id="price-history"
      title="Price history"
      queries={[prices]}
      emptyMessage={getNoPriceMessage(country)}
      skeletonHeight={372}
      getResult={getResult}
      getFooter={(series) => formatPriceFooter(series, time)}
      getFigure={(series) => describePriceSeries(series, context)}
      getTable={(series) => tabulatePriceSeries(series, context)}
      renderImage={(series) => <PriceImage series={series} context={context} />}
    >
      {(series) => (
        <>
          <ChartHeadline
            value={formatPrice(series.mean.eurPerMWh, unit)}
            unit={PRICE_UNIT_LABELS[unit]}
            caption={joinParts('on average', series.mean.isPartial && 'partial')}
          />
          <PriceChart series={series} context={context} />
        </>
      )}
    </DataCard>
  );
}
