import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import {
  describeSourceGroups,
  tabulateSourceGroups,
} from '../../../presenters/Generation/sourceGroupFigures';
import { getLowCarbonShare, listGroupShares } from '../../../../domain/generation/sourceGroups';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { SourceGroupBar } from '../../molecules/Generation/SourceGroupBar';
import { DataCard } from '../Card/DataCard';
import { isIncomplete } from '../../../../domain/generation/generation';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  country: Country;
}

export const SourceGroupCard = memo(function SourceGroupCard({ country }: Props): ReactElement {
  const { generation, getCurrentInterval } = useCurrentGeneration(country);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();

  return (
    <DataCard
      id="renewable-vs-fossil"
      title={t`Renewable vs fossil`}
      queries={[generation]}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={99}
      getResult={getCurrentInterval}
      getFooter={({ startMs }) => {
        const time = formatter.formatRecentInstant(startMs, nowMs);
        return t({ message: `At ${time}`, comment: 'When a figure was measured' });
      }}
      hasFigure={({ mix }) => listGroupShares(mix).some(({ sharePct }) => sharePct !== null)}
      getFigure={(interval) => describeSourceGroups(interval, country, formatter)}
      getTable={(interval) => tabulateSourceGroups(interval, country, formatter)}
    >
      {(interval) => {
        const lowCarbonPct = getLowCarbonShare(interval.mix);
        const share = formatter.formatPercent(lowCarbonPct);
        return (
          <>
            <SourceGroupBar
              groups={listGroupShares(interval.mix)}
              isIncomplete={isIncomplete(interval)}
            />
            {lowCarbonPct !== null && (
              <AppText variant="subtitle">
                <AppText variant="control">{t`${share} low-carbon`}</AppText>:{' '}
                {t({
                  message: 'renewable plus nuclear',
                  comment: 'Defines "low-carbon", after a colon',
                })}
              </AppText>
            )}
            <CoverageNote country={country} interval={interval} />
          </>
        );
      }}
    </DataCard>
  );
});
