import { t } from '@lingui/core/macro';
import { memo, useCallback, type ReactElement } from 'react';
import { createGenerationQuery } from '../../../../application/queries/generation';
import { isSlotIncomplete } from '../../../../domain/generation/generationHistory';
import {
  getRenewableTrend,
  type RenewableTrend,
} from '../../../../domain/generation/renewableTrend';
import type { Country } from '../../../../domain/places/Country';
import type { DeviceTime } from '../../../../domain/time/DeviceTime';
import { getRelativeDay } from '../../../../domain/time/relativeDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import { useQuery } from '../../../hooks/Query/useQuery';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { getNoGenerationMessage } from '../../../messages';
import { formatSlotCoverage } from '../../../presenters/Generation/coverage';
import { formatRenewableShare } from '../../../presenters/Generation/mixFigures';
import {
  describeRenewableTrend,
  tabulateRenewableTrend,
} from '../../../presenters/Generation/renewableTrendFigures';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { RenewableTrendChart } from '../../molecules/Generation/RenewableTrendChart';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  range: '30d' | '1y';
  actions: PeriodActions;
}

/** "yesterday" or "on Tue 5 Jan", with the day's marks. */
function formatCaption(
  { headlineDay, cutOffMs }: RenewableTrend,
  time: DeviceTime,
  formatter: Formatter,
): string {
  const relativeDay = getRelativeDay(headlineDay.date, time);
  const relativeNames = { yesterday: t`yesterday`, today: t`today`, tomorrow: t`tomorrow` };
  const day = formatter.formatDate(headlineDay.date, 'weekdayDay');
  return joinParts(
    relativeDay
      ? relativeNames[relativeDay]
      : t({ message: `on ${day}`, comment: 'Beside a figure. {day} is like Tue 5 Jan' }),
    formatSlotCoverage(headlineDay, cutOffMs, formatter),
    isSlotIncomplete(headlineDay) && t`of reported generation`,
  );
}

function formatFooter(
  { days, cutOffMs }: RenewableTrend,
  time: DeviceTime,
  formatter: Formatter,
): string {
  const lastDay = days.at(-1)!;
  const date = formatter.formatRecentDate(lastDay.date, time.nowMs);
  return joinParts(
    getRelativeDay(lastDay.date, time) === 'today'
      ? t({ message: 'To today', comment: 'Where a chart ends' })
      : t({ message: `To ${date}`, comment: 'Where a chart ends' }),
    formatSlotCoverage(lastDay, cutOffMs, formatter),
  );
}

export const RenewableTrendCard = memo(function RenewableTrendCard({
  country,
  range,
  actions,
}: Props): ReactElement {
  const generation = useQuery(createGenerationQuery(country.code, range));
  const time = useDeviceTime();
  const formatter = useFormatter();
  const today = useMarketDate();
  const { rows } = generation;
  const getResult = useCallback(() => getRenewableTrend(rows, range, today), [rows, range, today]);

  const renderChart = (trend: RenewableTrend): ReactElement => (
    <>
      <RenewableTrendChart trend={trend} actions={actions} />
      <CoverageNote country={country} interval={trend.mean} slots={trend.days} />
    </>
  );

  return (
    <DataCard
      id="renewables-per-day"
      title={t`Renewables per day`}
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={328}
      getResult={getResult}
      getFooter={(trend) => formatFooter(trend, time, formatter)}
      getFigure={(trend) => describeRenewableTrend(trend, country, formatter)}
      getTable={(trend) => tabulateRenewableTrend(trend, country, formatter)}
      renderImage={renderChart}
    >
      {(trend) => (
        <>
          <ChartHeadline
            value={formatRenewableShare(trend.headlineDay.sharePct, formatter)}
            caption={formatCaption(trend, time, formatter)}
          />
          {renderChart(trend)}
        </>
      )}
    </DataCard>
  );
});
