import { useCallback, type ReactElement } from 'react';
import { createGenerationQuery } from '../../../../application/queries/generation';
import type { Country } from '../../../../domain/places/Country';
import { formatRenewableShare } from '../../../presenters/Generation/mixFigures';
import {
  describeRenewableTrend,
  tabulateRenewableTrend,
} from '../../../presenters/Generation/renewableTrendFigures';
import { formatDayPhrase } from '../../../../domain/format/periods';
import { joinParts } from '../../../i18n/joinParts';
import { formatRecentDate } from '../../../../domain/format/times';
import { getRenewableTrend } from '../../../../domain/generation/renewableTrend';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoGenerationMessage } from '../../../messages';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { RenewableTrendChart } from '../../molecules/Generation/RenewableTrendChart';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  range: '30d' | '1y';
}

export function RenewableTrendCard({ country, range }: Props): ReactElement {
  const generation = useQuery(createGenerationQuery(country.code, range));
  const time = useDeviceTime();
  const today = useMarketDate();
  const { rows } = generation;
  const getResult = useCallback(() => getRenewableTrend(rows, range, today), [rows, range, today]);

  return (
    <DataCard
      id="renewables-per-day"
      title="Renewables per day"
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={328}
      getResult={getResult}
      getFooter={({ days }) => {
        const { date, qualifier } = days.at(-1)!;
        return date === today
          ? 'To today so far'
          : joinParts(`To ${formatRecentDate(date, time)}`, qualifier);
      }}
      getFigure={(trend) => describeRenewableTrend(trend, country)}
      getTable={(trend) => tabulateRenewableTrend(trend, country)}
      renderImage={(trend) => <RenewableTrendChart trend={trend} />}
    >
      {(trend) => (
        <>
          <ChartHeadline
            value={formatRenewableShare(trend.headlineDay.sharePct)}
            caption={joinParts(
              formatDayPhrase(trend.headlineDay.date, today),
              trend.headlineDay.qualifier,
              country.unreportedSource && 'of reported generation',
            )}
          />
          <RenewableTrendChart trend={trend} />
          <CoverageNote country={country} />
        </>
      )}
    </DataCard>
  );
}
