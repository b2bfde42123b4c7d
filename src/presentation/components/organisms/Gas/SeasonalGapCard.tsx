import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getSeasonalGap } from '../../../../domain/gas/gasHistory';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { getMeanGapLabel } from '../../../presenters/Gas/fillGaps';
import { describeSeasonalGap } from '../../../presenters/Gas/gasHistoryFigures';
import { formatPoints } from '../../../presenters/Gas/gasLabels';
import { StatRow } from '../../molecules/Chart/StatRow';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

export function SeasonalGapCard({ past, history }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();

  return (
    <DataCard
      id="for-the-time-of-year"
      title={t`For the time of year`}
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={t`No level has been reported for this date in earlier years.`}
      skeletonHeight={69}
      getResult={() => history && getSeasonalGap(history)}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, nowMs, formatter)}
      getFigure={(gap) => describeSeasonalGap(gap, formatter)}
    >
      {(gap) => (
        <StatRow
          hasTwoColumns
          stats={[
            {
              id: 'year-gap',
              label: t`Vs last year`,
              value: formatPoints(gap.fill.pointsVsYearAgo, formatter),
            },
            {
              id: 'mean-gap',
              label: getMeanGapLabel(gap),
              value: formatPoints(gap.pointsVsMean, formatter),
            },
          ]}
        />
      )}
    </DataCard>
  );
}
