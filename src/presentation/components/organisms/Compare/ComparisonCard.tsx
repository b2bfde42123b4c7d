import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import {
  compareCountries,
  METRIC_GROUPS,
  selectMetricGroup,
  type MetricGroup,
} from '../../../../domain/ranking/comparison';
import { createSort, sortComparisons } from '../../../../domain/ranking/comparisonSort';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useQuery } from '../../../hooks/Query/useQuery';
import { compareAreaNames } from '../../../i18n/placeNames';
import {
  describeFirstRow,
  listComparisonSources,
  tabulateComparison,
} from '../../../presenters/Ranking/comparisonFigures';
import { describeEntry } from '../../../presenters/Ranking/rankingFigures';
import { listMetricSources } from '../../../presenters/Ranking/rankingMetrics';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { ColumnKey } from '../../molecules/Compare/ColumnKey';
import { ComparisonTable, type CellAddress } from '../../molecules/Compare/ComparisonTable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { ExplainSheet } from '../Sheet/ExplainSheet';
import { PrintComparisonTable } from '../../molecules/Compare/PrintComparisonTable';

interface Props {
  countries: readonly Country[];
}

const HEADING_AND_KEY_HEIGHT = 210;

function listGroupOptions(): ChoiceOption<MetricGroup>[] {
  return [
    {
      value: 'daily',
      title: t({ message: `Daily`, comment: 'Shows the figures that cover a day. Short' }),
    },
    {
      value: 'hourly',
      title: t({ message: `Hourly`, comment: 'Shows the figures that cover an hour. Short' }),
    },
    {
      value: 'fuels',
      title: t({
        message: `Gas and fuel`,
        comment: 'Shows days of gas supply and pump prices. Short',
      }),
    },
  ];
}

export function ComparisonCard({ countries }: Props): ReactElement {
  const formatter = useFormatter();
  const ownCode = useUserCountry().country.code;
  const [chosenZones] = usePreference('zones');
  const overview = useQuery(OVERVIEW_QUERY);
  const [explainedCell, setExplainedCell] = useState<CellAddress | null>(null);
  const [group, setGroup] = useState<MetricGroup>('daily');
  const [sort, setSort] = useState(createSort('price'));
  const comparisons = sortComparisons(
    compareCountries(overview.rows, countries, chosenZones),
    sort,
    compareAreaNames,
  );
  const shownComparisons = selectMetricGroup(comparisons, group);

  /** The table is always sorted by a column that it shows. */
  function showGroup(nextGroup: MetricGroup): void {
    setGroup(nextGroup);
    if (nextGroup !== group && sort.key !== 'name')
      setSort(createSort(METRIC_GROUPS[nextGroup][0]));
  }

  function renderExplanation({ metric, countryCode }: CellAddress): ReactElement | null {
    const comparison = comparisons.find(({ ranking }) => ranking.metric === metric);
    const entry = comparison?.entries.find(({ country }) => country.code === countryCode);
    const figure = comparison && entry && describeEntry(entry, comparison.ranking, formatter);
    if (!figure) return null;
    return (
      <ExplainSheet
        figure={figure}
        sourceIds={listMetricSources(metric, [entry], overview.sourceIds)}
        onClose={() => setExplainedCell(null)}
      />
    );
  }

  return (
    <DataCard
      id="side-by-side"
      title={t`Side by side`}
      queries={[overview]}
      usedSourceIds={listComparisonSources(shownComparisons, overview.sourceIds)}
      exportSourceIds={listComparisonSources(comparisons, overview.sourceIds)}
      emptyMessage={t`No figures have been reported yet. Pull down to try again.`}
      controls={
        <SegmentedControl
          label={t`Figures in the table`}
          options={listGroupOptions()}
          value={group}
          onChange={showGroup}
          style={styles.groups}
        />
      }
      skeletonHeight={HEADING_AND_KEY_HEIGHT + countries.length * MIN_TOUCH_SIZE}
      getResult={() => (overview.rows.length > 0 ? shownComparisons : null)}
      getFooter={() => t`Tap a heading to sort, or a figure to explain or quote it`}
      getTable={() => tabulateComparison(comparisons, formatter.priceUnit)}
      renderPrint={(columns) => <PrintComparisonTable comparisons={columns} />}
      getPrintHeadline={(columns) => describeFirstRow(columns, sort, formatter)}
      renderImage={(columns) => (
        <>
          <ComparisonTable comparisons={columns} />
          <ColumnKey comparisons={columns} hasFullPeriods />
        </>
      )}
    >
      {(columns) => (
        <>
          <ComparisonTable
            comparisons={columns}
            ownCode={ownCode}
            sortControl={{ sort, onSortChange: setSort }}
            onCellPress={setExplainedCell}
          />
          <ColumnKey comparisons={columns} />
          {explainedCell && renderExplanation(explainedCell)}
        </>
      )}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  groups: { marginTop: spacing.sm },
});
