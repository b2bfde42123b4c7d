import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { createPriceQuery, type PriceRange } from '../../../../application/queries/prices';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import {
  describePriceSeries,
  tabulatePriceSeries,
} from '../../../presenters/Prices/priceSeriesFigures';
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
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';

interface Props {
  range: Exclude<PriceRange, 'current'>;
  context: PriceContext;
}

export function PriceHistoryCard({ range, context }: Props): ReactElement {
  const { country, zone, formatter } = context;
  const prices = useQuery(createPriceQuery(country.code, zone, range));
  const { nowMs } = useDeviceTime();
  const today = useMarketDate();
  const { rows } = prices;
  const getResult = useCallback(
    () => getPriceHistory(rows, today, RANGE_DAY_COUNTS[range]),
    [rows, today, range],
  );

  if (prices.isWithheld) return <WithheldPriceCard country={country} prices={prices} />;

  return (
    <DataCard
      id="price-history"
      title={t`Price history`}
      queries={[prices]}
      emptyMessage={getNoPriceMessage(country)}
      skeletonHeight={372}
      getResult={getResult}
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
          <PriceChart series={series} context={context} />
        </>
      )}
    </DataCard>
  );
}
