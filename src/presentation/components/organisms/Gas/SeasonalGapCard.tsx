import type { ReactElement } from 'react';
import { describeSeasonalGap, getMeanName } from '../../../presenters/Gas/gasHistoryFigures';
import { formatSigned } from '../../../../domain/format/numbers';
import { MISSING } from '../../../i18n/numberFormatter';
import { getSeasonalGap } from '../../../../domain/gas/gasHistory';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { StatRow, type Stat } from '../../molecules/Chart/StatRow';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

function toGapStat(name: string, points: number | null): Stat {
  return {
    label: `Vs ${name}`,
    value: points === null ? MISSING : `${formatSigned(points, 1)} points`,
  };
}

export function SeasonalGapCard({ past, history }: AreaGas): ReactElement {
  const time = useDeviceTime();

  return (
    <DataCard
      id="for-the-time-of-year"
      title="For the time of year"
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage="No level has been reported for this date in earlier years."
      skeletonHeight={69}
      getResult={() => history && getSeasonalGap(history)}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, time)}
      getFigure={describeSeasonalGap}
    >
      {(gap) => (
        <StatRow
          hasTwoColumns
          stats={[
            toGapStat('last year', gap.fill.pointsVsYearAgo),
            toGapStat(getMeanName(gap), gap.pointsVsMean),
          ]}
        />
      )}
    </DataCard>
  );
}
