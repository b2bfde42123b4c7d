import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { OVERVIEW_QUERY } from '../../../application/queries/ranking';
import { listMetricSources } from '../../presenters/Ranking/rankingMetrics';
import { rankCountries, type RankingMetric } from '../../../domain/ranking/ranking';
import { QueryFailure } from '../../components/molecules/Card/QueryFailure';
import { EmptyState } from '../../components/molecules/Common/EmptyState';
import {
  MetricTopicPicker,
  MetricVariantPicker,
} from '../../components/molecules/Overview/MetricPicker';
import { RankingSkeleton } from '../../components/molecules/Overview/RankingSkeleton';
import { RankingHeader } from '../../components/organisms/Overview/RankingHeader';
import { RankingList } from '../../components/organisms/Overview/RankingList';
import { RankingShortcuts } from '../../components/organisms/Overview/RankingShortcuts';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { spacing } from '../../components/theme/metrics';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { useQuery } from '../../hooks/Query/useQuery';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';

/** A row that is scrolled to stays this far from the top, so that those above it show too. */
const SCROLL_MARGIN = 120;

export function OverviewScreen(): ReactElement {
  const overview = useQuery(OVERVIEW_QUERY);
  const [metric, setMetric] = useState<RankingMetric>('gasFill');
  const [countryCode] = useBrowsedArea();
  const isOwnCountry = countryCode === useUserCountry().country.code;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const countryRowRef = useRef<View>(null);
  const hasRows = overview.rows.length > 0;
  const ranking = rankCountries(overview.rows, metric);

  function scrollToCountry(): void {
    if (!contentRef.current) return;
    countryRowRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) }),
    );
  }

  const scrollToLinkedCountry = useEffectEvent(scrollToCountry);
  useEffect(() => {
    if (hasRows && !isOwnCountry) scrollToLinkedCountry();
  }, [hasRows, isOwnCountry, countryCode]);

  function changeMetric(newMetric: RankingMetric): void {
    setMetric(newMetric);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScreenFrame
      title="Overview"
      controls={<MetricTopicPicker value={metric} onChange={changeMetric} />}
    >
      <ScreenCardList ref={scrollViewRef}>
        <QueryFailure subject="ranking" queries={[overview]} />
        {overview.isLoading && <RankingSkeleton />}
        {overview.hasResponse && !hasRows && (
          <EmptyState
            icon="podium-outline"
            title="Nothing to rank yet"
            detail="No member state has reported. Pull down to try again."
          />
        )}
        {hasRows && (
          <View ref={contentRef} style={styles.content}>
            <MetricVariantPicker rows={overview.rows} value={metric} onChange={setMetric} />
            <View>
              <RankingHeader
                ranking={ranking}
                sourceIds={listMetricSources(metric, ranking.entries, overview.sourceIds)}
                countryCode={countryCode}
              />
              <RankingShortcuts
                ranking={ranking}
                countryCode={countryCode}
                onShowCountry={scrollToCountry}
              />
              <RankingList
                ranking={ranking}
                countryCode={countryCode}
                countryRowRef={countryRowRef}
              />
            </View>
          </View>
        )}
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, marginTop: -spacing.sm },
});
