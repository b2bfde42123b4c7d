import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import {
  describeSourceGroups,
  tabulateSourceGroups,
} from '../../../presenters/Generation/sourceGroupFigures';
import { formatPercent } from '../../../../domain/format/numbers';
import { formatRecentInstant } from '../../../../domain/format/times';
import { getLowCarbonShare, listGroupShares } from '../../../../domain/generation/sourceGroups';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { SourceGroupBar } from '../../molecules/Generation/SourceGroupBar';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
}

export function SourceGroupCard({ country }: Props): ReactElement {
  const { generation, getNewestInterval } = useCurrentGeneration(country);
  const time = useDeviceTime();

  return (
    <DataCard
      id="renewable-vs-fossil"
      title="Renewable vs fossil"
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={99}
      getResult={getNewestInterval}
      getFooter={({ startMs }) => `At ${formatRecentInstant(startMs, time)}`}
      getFigure={(interval) => describeSourceGroups(interval, country, time.timeZone)}
      getTable={(interval) => tabulateSourceGroups(interval, country, time.timeZone)}
    >
      {({ mix }) => {
        const lowCarbonPct = getLowCarbonShare(mix);
        return (
          <>
            <SourceGroupBar groups={listGroupShares(mix)} />
            {lowCarbonPct !== null && (
              <AppText variant="subtitle">
                <AppText variant="control">{formatPercent(lowCarbonPct)} low-carbon</AppText>:
                renewable plus nuclear
              </AppText>
            )}
            <CoverageNote country={country} />
          </>
        );
      }}
    </DataCard>
  );
}
