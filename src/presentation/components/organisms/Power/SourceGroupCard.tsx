import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/entities/Country';
import {
  describeSourceGroups,
  tabulateSourceGroups,
} from '../../../../domain/figures/sourceGroupFigures';
import { formatPercent } from '../../../../domain/format/numbers';
import { formatRecentInstant } from '../../../../domain/format/times';
import { getLowCarbonShare, listGroupShares } from '../../../../domain/rules/sourceGroups';
import { useCurrentGeneration } from '../../../hooks/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { CoverageNote } from '../../molecules/Power/CoverageNote';
import { SourceGroupBar } from '../../molecules/Power/SourceGroupBar';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
}

export function SourceGroupCard({ country }: Props): ReactElement {
  const { generation, getNewestInterval } = useCurrentGeneration(country);
  const time = useDeviceTime();

  return (
    <DataCard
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
