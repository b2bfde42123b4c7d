import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { OVERVIEW_QUERY } from '../../../../application/queries/ranking';
import type { Country } from '../../../../domain/places/Country';
import { compareCountries, type MetricComparison } from '../../../../domain/ranking/comparison';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useQuery } from '../../../hooks/Query/useQuery';
import { tabulateComparison } from '../../../presenters/Ranking/comparisonFigures';
import { describeEntry } from '../../../presenters/Ranking/rankingFigures';
import { listMetricSources } from '../../../presenters/Ranking/rankingMetrics';
import { ComparisonTable, type CellAddress } from '../../molecules/Compare/ComparisonTable';
import { DataCard } from '../Card/DataCard';
import { ExplainSheet } from '../Sheet/ExplainSheet';

interface Props {
  countries: readonly Country[];
}

export function ComparisonCard({ countries }: Props): ReactElement {
  const formatter = useFormatter();
  const ownCode = useUserCountry().country.code;
  const [chosenZones] = usePreference('zones');
  const overview = useQuery(OVERVIEW_QUERY);
  const [explainedCell, setExplainedCell] = useState<CellAddress | null>(null);

  function renderExplanation(
    comparisons: readonly MetricComparison[],
    { metric, countryCode }: CellAddress,
  ): ReactElement | null {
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
      emptyMessage={t`No figures have been reported yet. Pull down to try again.`}
      skeletonHeight={720}
      getResult={() =>
        overview.rows.length > 0 ? compareCountries(overview.rows, countries, chosenZones) : null
      }
      getFooter={() => t`Tap a figure to explain or quote it`}
      getTable={(comparisons) => tabulateComparison(comparisons, formatter.priceUnit)}
      renderImage={(comparisons) => <ComparisonTable comparisons={comparisons} hasFullPeriods />}
    >
      {(comparisons) => (
        <>
          <ComparisonTable
            comparisons={comparisons}
            ownCode={ownCode}
            onCellPress={setExplainedCell}
          />
          {explainedCell && renderExplanation(comparisons, explainedCell)}
        </>
      )}
    </DataCard>
  );
}
