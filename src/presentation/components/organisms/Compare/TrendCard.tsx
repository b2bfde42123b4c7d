import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import {
  findNewestWholeDayIndex,
  MAX_OVERLAID_COUNTRIES,
  overlayTrends,
  type TrendMetric,
  type TrendOverlay,
} from '../../../../domain/ranking/trendOverlay';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQueries } from '../../../hooks/Query/useQuery';
import { useLimitedSelection } from '../../../hooks/Ranking/useLimitedSelection';
import { getAreaName } from '../../../i18n/placeNames';
import { describeOverlay, tabulateOverlay } from '../../../presenters/Ranking/overlayFigures';
import { getReasonLabel, groupNotes } from '../../../presenters/Ranking/rankingLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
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

function listMetricOptions(): ChoiceOption<TrendMetric>[] {
  return [
    { value: 'price', title: t`Price` },
    { value: 'renewableShareYesterday', title: t`Renewables` },
    {
      value: 'gasFill',
      title: t({ message: `Gas fill`, comment: 'How full gas storage is. Short' }),
    },
  ];
}

function formatLimitHint(limit: number): string {
  return plural(limit, { one: 'Choose up to # country', other: 'Choose up to # countries' });
}

function formatTrendFooter(dayCount: number, date: string): string {
  return plural(dayCount, { one: `# day to ${date}`, other: `# days to ${date}` });
}

export function TrendCard({ countries }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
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
    const name = getAreaName(country.code);
    if (!candidates.includes(country)) return { name, note: getReasonLabel(absentReason) };
    if (!hasResponse || rows.length > 0) return [];
    return { name, note: getReasonLabel(isWithheld ? 'withheld' : 'no-data') };
  });

  function getOverlay(): TrendOverlay | null {
    const today = getMarketDate(nowMs);
    const trends = countries.map(({ country, zone }, index) => ({
      country,
      zone: metric === 'price' ? zone : null,
      days: listDays(queries[index]!.rows, today),
      sourceIds: queries[index]!.sourceIds,
    }));
    return overlayTrends(metric, trends);
  }

  return (
    <DataCard
      id="day-by-day"
      title={t`Day by day`}
      queries={queries}
      usedSourceIds={METRIC_DEFINITIONS[metric].sourceIds}
      controls={
        <>
          <SegmentedControl
            label={t`Figure on the chart`}
            options={listMetricOptions()}
            value={metric}
            onChange={setMetric}
            style={styles.metrics}
          />
          {candidates.length > MAX_OVERLAID_COUNTRIES && (
            <>
              <AppText variant="footnote">{formatLimitHint(MAX_OVERLAID_COUNTRIES)}</AppText>
              <CountryChips
                isCompact
                label={t`Countries on the chart`}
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
      emptyMessage={t`There is nothing to draw. Choose another figure or country.`}
      skeletonHeight={260}
      getResult={getOverlay}
      getFooter={({ dates }) =>
        formatTrendFooter(dates.length, formatter.formatRecentDate(dates.at(-1)!, nowMs))
      }
      getFigure={(overlay) => describeOverlay(overlay, formatter)}
      hasFigure={(overlay) => findNewestWholeDayIndex(overlay) !== -1}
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
