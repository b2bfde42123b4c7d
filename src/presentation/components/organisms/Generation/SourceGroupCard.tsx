import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { isIncomplete } from '../../../../domain/generation/generation';
import { getLowCarbonShare, listGroupShares } from '../../../../domain/generation/sourceGroups';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { GenerationHistorySource } from '../../../hooks/Generation/useGenerationHistory';
import {
  formatMeanNote,
  getNoPeriodGenerationMessage,
} from '../../../presenters/Generation/historyPeriods';
import {
  describeSourceGroups,
  tabulateSourceGroups,
} from '../../../presenters/Generation/sourceGroupFigures';
import { AppText } from '../../atoms/Common/AppText';
import { CoverageNote } from '../../molecules/Generation/CoverageNote';
import { SourceGroupBar } from '../../molecules/Generation/SourceGroupBar';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  source: GenerationHistorySource;
}

/** The shares over the screen's period. */
export function SourceGroupCard({ country, source }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();

  return (
    <DataCard
      id="renewable-vs-fossil"
      title={t`Renewable vs fossil`}
      queries={[source.generation]}
      emptyMessage={getNoPeriodGenerationMessage()}
      skeletonHeight={99}
      getResult={source.getHistory}
      getFooter={(history) => formatMeanNote(history, nowMs, formatter)}
      hasFigure={({ mean }) => listGroupShares(mean.mix).some(({ sharePct }) => sharePct !== null)}
      getFigure={(history) => describeSourceGroups(history, country, formatter)}
      getTable={(history) => tabulateSourceGroups(history, country, formatter)}
    >
      {({ mean: interval }) => {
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
}
