import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../application/queries/ranking';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import { QueryFailure } from '../../components/molecules/Card/QueryFailure';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import {
  MetricTopicPicker,
  MetricVariantPicker,
} from '../../components/molecules/Overview/MetricPicker';
import { RankingSkeleton } from '../../components/molecules/Overview/RankingSkeleton';
import { RankingHeader } from '../../components/organisms/Overview/RankingHeader';
import { RankingList } from '../../components/organisms/Overview/RankingList';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useQuery } from '../../hooks/Query/useQuery';
import { useRanking } from '../../hooks/Ranking/useRanking';
import { listMetricSources } from '../../presenters/Ranking/rankingMetrics';

export function OverviewScreen(): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const [metric, setMetric] = useState<RankingMetric>('gasFill');
  const [countryCode] = useBrowsedArea();
  const ranking = useRanking(overview.rows, metric);
  const failure = <QueryFailure subject={t`ranking`} queries={[overview]} />;

  return (
    <ScreenFrame
      title={t`Overview`}
      controls={<MetricTopicPicker value={metric} onChange={setMetric} />}
    >
      {overview.rows.length > 0 ? (
        <RankingList ranking={ranking} countryCode={countryCode}>
          {failure}
          <MetricVariantPicker rows={overview.rows} value={metric} onChange={setMetric} />
          <RankingHeader
            ranking={ranking}
            sourceIds={listMetricSources(metric, ranking.entries, overview.sourceIds)}
            countryCode={countryCode}
          />
        </RankingList>
      ) : (
        <ScreenCardList>
          {overview.hasFailed && failure}
          {overview.isLoading && <RankingSkeleton />}
          {overview.hasResponse && (
            <EmptyState
              icon="podium-outline"
              title={t`Nothing to rank yet`}
              detail={t`No member state has reported. Pull down to try again.`}
            />
          )}
        </ScreenCardList>
      )}
    </ScreenFrame>
  );
}
