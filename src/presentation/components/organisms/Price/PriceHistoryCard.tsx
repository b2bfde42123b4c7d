import { useCallback, type ReactElement } from 'react';
import { createPriceQuery, type PriceRange } from '../../../../application/queries/energyQueries';
import type { PriceContext } from '../../../../domain/figures/priceFigures';
import {
  describePriceSeries,
  tabulatePriceSeries,
} from '../../../../domain/figures/priceSeriesFigures';
import { formatPrice, PRICE_UNIT_LABELS } from '../../../../domain/format/prices';
import { joinParts } from '../../../../domain/format/text';
import { getPriceHistory } from '../../../../domain/rules/priceSeries';
import { RANGE_DAY_COUNTS } from '../../../../domain/time/ranges';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { useMarketDate } from '../../../hooks/useMarketDate';
import { useQuery } from '../../../hooks/useQuery';
import { getNoPriceMessage } from '../../../messages';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { PriceChart } from '../../molecules/Price/PriceChart';
import { PriceImage } from '../../molecules/Price/PriceImage';
import { DataCard } from '../Card/DataCard';
import { WithheldPriceCard } from '../Summary/WithheldPriceCard';
import { formatPriceFooter } from './priceFooter';

interface Props {
  range: Exclude<PriceRange, 'current'>;
  context: PriceContext;
}

export function PriceHistoryCard({ range, context }: Props): ReactElement {
  const { country, zone, unit } = context;
  const prices = useQuery(createPriceQuery(country.code, zone.code, range));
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
