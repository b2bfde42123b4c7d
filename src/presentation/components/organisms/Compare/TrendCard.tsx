import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import {
  findNewestWholeIndex,
  getTrendStep,
  MAX_OVERLAID_COUNTRIES,
  overlayTrends,
  type TrendMetric,
  type TrendOverlay,
} from '../../../../domain/ranking/trendOverlay';
import type { TrendRange } from '../../../../domain/ranking/trendPoints';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { getCarbonChoice } from '../../../presenters/Ranking/carbonMetric';
import {
  describeOverlay,
  formatOverlayPeriod,
  tabulateOverlay,
} from '../../../presenters/Ranking/overlayFigures';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { TrendChart } from '../../molecules/Compare/TrendChart';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { listHistoryRangeOptions } from '../Chart/rangeOptions';
import { TrendSelectionControls } from './TrendSelectionControls';
import { TREND_SOURCES } from './trendSources';
import { useTrendSelection } from './useTrendSelection';

interface Props {
  countries: readonly ComparedCountry[];
  metric: TrendMetric;
  range: TrendRange;
  onMetricChange(metric: TrendMetric): void;
  onRangeChange(range: TrendRange): void;
}

function listMetricOptions(): ChoiceOption<TrendMetric>[] {
  return [
    { value: 'price', title: t`Price` },
    { value: 'renewableShareYesterday', title: t`Renewables` },
    { value: 'carbonYesterday', ...getCarbonChoice() },
    {
      value: 'gasFill',
      title: t({ message: `Gas fill`, comment: 'How full gas storage is. Short' }),
    },
  ];
}

function formatLimitHint(limit: number): string {
  return plural(limit, { one: 'Choose up to # country', other: 'Choose up to # countries' });
}

export function TrendCard({
  countries,
  metric,
  range,
  onMetricChange,
  onRangeChange,
}: Props): ReactElement {
  const formatter = useFormatter();
  const today = useMarketDate();
  const source = TREND_SOURCES[metric];
  const selection = useTrendSelection(source, countries, range, MAX_OVERLAID_COUNTRIES);
  const { selectedCountries, queries } = selection;

  function getOverlay(): TrendOverlay | null {
    const trends = selectedCountries.map(({ country, zone }, index) => ({
      country,
      zone: metric === 'price' ? zone : null,
      points: source.listPoints(queries[index]!.rows, { range, today }),
      sourceIds: queries[index]!.sourceIds,
    }));
    return overlayTrends(metric, range, trends);
  }

  return (
    <DataCard
      id="day-by-day"
      title={getTrendStep(metric, range) === 'month' ? t`Month by month` : t`Day by day`}
      queries={queries}
      usedSourceIds={metric === 'gasFill' ? METRIC_DEFINITIONS.gasFill.sourceIds : undefined}
      controls={
        <>
          <SegmentedControl
            label={t`Figure on the chart`}
            options={listMetricOptions()}
            value={metric}
            onChange={onMetricChange}
            style={styles.metrics}
          />
          <SegmentedControl
            label={t`Period`}
            options={listHistoryRangeOptions()}
            value={range}
            onChange={onRangeChange}
          />
          <TrendSelectionControls
            selection={selection}
            label={t`Countries on the chart`}
            hint={formatLimitHint(MAX_OVERLAID_COUNTRIES)}
          />
        </>
      }
      emptyMessage={t`There is nothing to draw. Choose another figure or country.`}
      skeletonHeight={260}
      getResult={getOverlay}
      getFooter={(overlay) => formatOverlayPeriod(overlay, formatter)}
      getFigure={(overlay) => describeOverlay(overlay, formatter)}
      hasFigure={(overlay) => findNewestWholeIndex(overlay) !== -1}
      getTable={(overlay) => tabulateOverlay(overlay, formatter)}
    >
      {(overlay) => <TrendChart overlay={overlay} />}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's buttons, whose touch targets reach below the title.
  metrics: { marginTop: spacing.sm },
});
