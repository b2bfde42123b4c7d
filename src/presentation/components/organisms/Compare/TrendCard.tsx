import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeOverlay, tabulateOverlay } from '../../../presenters/Ranking/comparisonFigures';
import { groupNotes, REASON_LABELS } from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { formatRecentDate } from '../../../../domain/format/times';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import {
  MAX_OVERLAID_COUNTRIES,
  OVERLAY_DAY_COUNT,
  overlayTrends,
  type TrendMetric,
  type TrendOverlay,
} from '../../../../domain/ranking/trendOverlay';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { useLimitedSelection } from '../../../hooks/Ranking/useLimitedSelection';
import { useQueries } from '../../../hooks/Query/useQuery';
import { AppText } from '../../atoms/Common/AppText';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { CountryChips } from '../../molecules/Compare/CountryChips';
import { TrendChart } from '../../molecules/Compare/TrendChart';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { TREND_SOURCES } from './trendSources';

interface Props {
  countries: readonly ComparedCountry[];
}

const METRIC_OPTIONS: ChoiceOption<TrendMetric>[] = [
  { value: 'price', title: 'Price' },
  { value: 'renewableShareYesterday', title: 'Renewables' },
  { value: 'gasFill', title: 'Gas fill' },
];

export function TrendCard({ countries }: Props): ReactElement {
  const context = useDisplayContext();
  const [metric, setMetric] = useState<TrendMetric>('price');
  const { createQuery, absentReason, listDays } = TREND_SOURCES[metric];
  const candidates = countries.filter(createQuery).map(({ country }) => country);
  const { selectedCodes, isLimitReached, toggleCode } = useLimitedSelection(
    candidates.map((country) => country.code),
    MAX_OVERLAID_COUNTRIES,
  );
  const queries = useQueries(
    countries.map((compared) =>
      selectedCodes.includes(compared.country.code) ? createQuery(compared) : null,
    ),
  );

  const missingLineNotes = countries.flatMap(({ country }, index) => {
    const { hasResponse, rows, isWithheld } = queries[index]!;
    const { name } = country;
    if (!candidates.includes(country)) return { name, note: REASON_LABELS[absentReason].long };
    if (!hasResponse || rows.length > 0) return [];
    return { name, note: REASON_LABELS[isWithheld ? 'withheld' : 'no-data'].long };
  });

  function getOverlay(): TrendOverlay | null {
    const today = getMarketDate(context.time.nowMs);
    const trends = countries.map(({ country, zone }, index) => ({
      country,
      zone: metric === 'price' ? zone : null,
      days: listDays(queries[index]!.rows, today, country),
      sourceIds: queries[index]!.sourceIds,
    }));
    return overlayTrends(metric, trends);
  }

  return (
    <DataCard
      id="day-by-day"
      title="Day by day"
      queries={queries}
      usedSourceIds={METRIC_DEFINITIONS[metric].sourceIds}
      controls={
        <>
          <SegmentedControl
            label="Figure on the chart"
            options={METRIC_OPTIONS}
            value={metric}
            onChange={setMetric}
            style={styles.metrics}
          />
          {candidates.length > MAX_OVERLAID_COUNTRIES && (
            <>
              <AppText variant="footnote">Choose up to {MAX_OVERLAID_COUNTRIES} countries</AppText>
              <CountryChips
                isCompact
                label="Countries on the chart"
                countries={candidates}
                selectedCodes={selectedCodes}
                isLimitReached={isLimitReached}
                onToggle={toggleCode}
              />
            </>
          )}
          {groupNotes(missingLineNotes).map((note) => (
            <AppText key={note} variant="footnote">
              {note}
            </AppText>
          ))}
        </>
      }
      emptyMessage="There is nothing to draw. Choose another figure or country."
      skeletonHeight={260}
      getResult={getOverlay}
      getFooter={({ dates }) =>
        `${OVERLAY_DAY_COUNT} days to ${formatRecentDate(dates.at(-1)!, context.time)}`
      }
      getFigure={(overlay) => describeOverlay(overlay, context)}
      getTable={(overlay) => tabulateOverlay(overlay, context.priceUnit)}
    >
      {(overlay) => <TrendChart overlay={overlay} />}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's buttons, whose touch targets reach below the title.
  metrics: { marginTop: spacing.sm },
});
