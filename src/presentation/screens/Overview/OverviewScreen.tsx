import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../application/queries/ranking';
import { QueryFailure } from '../../components/molecules/Card/QueryFailure';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import {
  MetricTopicPicker,
  MetricVariantPicker,
} from '../../components/molecules/Overview/MetricPicker';
import { RankingSkeleton } from '../../components/molecules/Overview/RankingSkeleton';
import { RankingHeader } from '../../components/organisms/Overview/RankingHeader';
import { RankingList } from '../../components/organisms/Overview/RankingList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { usePreference } from '../../hooks/Preferences/usePreference';
import { useQuery } from '../../hooks/Query/useQuery';
import { useRanking } from '../../hooks/Ranking/useRanking';
import { listMetricSources } from '../../presenters/Ranking/rankingMetrics';

export function OverviewScreen(): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const [metric, setMetric] = usePreference('overviewMetric');
  const [view, setView] = usePreference('overviewView');
  const [countryCode] = useBrowsedArea();
  const ranking = useRanking(overview.rows, metric, { includesNonMembers: view === 'map' });
  const hasRows = overview.rows.length > 0;

  return (
    <ScreenFrame title={t`Overview`}>
      <RankingList ranking={ranking} countryCode={countryCode} view={hasRows ? view : null}>
        <MetricTopicPicker value={metric} onChange={setMetric} />
        <QueryFailure subject={t`ranking`} queries={[overview]} />
        {overview.isLoading && <RankingSkeleton />}
        {overview.hasResponse && !hasRows && (
          <EmptyState
            icon="podium-outline"
            title={t`Nothing to rank yet`}
            detail={t`No member state has reported. Pull down to try again.`}
          />
        )}
        {hasRows && (
          <>
            <MetricVariantPicker rows={overview.rows} value={metric} onChange={setMetric} />
            <RankingHeader
              ranking={ranking}
              sourceIds={listMetricSources(metric, ranking.entries, overview.sourceIds)}
              countryCode={countryCode}
              view={view}
              onViewChange={setView}
            />
          </>
        )}
      </RankingList>
    </ScreenFrame>
  );
}
