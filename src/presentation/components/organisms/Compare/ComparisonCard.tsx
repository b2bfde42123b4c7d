import { useState, type ReactElement } from 'react';
import { tabulateComparison } from '../../../presenters/Ranking/comparisonFigures';
import { describeEntry } from '../../../presenters/Ranking/rankingFigures';
import { formatFullRankingPeriod } from '../../../presenters/Ranking/rankingLabels';
import { listMetricSources } from '../../../presenters/Ranking/rankingMetrics';
import type { ComparedCountry, MetricComparison } from '../../../../domain/ranking/comparison';
import { useComparison } from '../../../hooks/Ranking/useComparison';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { ComparisonTable, type CellAddress } from '../../molecules/Compare/ComparisonTable';
import { DataCard } from '../Card/DataCard';
import { ExplainSheet } from '../Sheet/ExplainSheet';

interface Props {
  countries: readonly ComparedCountry[];
}

export function ComparisonCard({ countries }: Props): ReactElement {
  const context = useDisplayContext();
  const ownCode = useUserCountry().country.code;
  const { queries, getComparisons } = useComparison(countries);
  const [explainedCell, setExplainedCell] = useState<CellAddress | null>(null);

  function renderExplanation(
    comparisons: readonly MetricComparison[],
    { metric, countryCode }: CellAddress,
  ): ReactElement | null {
    const comparison = comparisons.find(({ ranking }) => ranking.metric === metric);
    const entry = comparison?.entries.find(({ country }) => country.code === countryCode);
    const figure = comparison && entry && describeEntry(entry, comparison.ranking, context);
    if (!figure) return null;
    const replySourceIds = queries.flatMap((query) => query.sourceIds);
    return (
      <ExplainSheet
        figure={figure}
        sourceIds={listMetricSources(metric, [entry], replySourceIds)}
        onClose={() => setExplainedCell(null)}
      />
    );
  }

  return (
    <DataCard
      id="side-by-side"
      title="Side by side"
      queries={queries}
      emptyMessage="No figures have been reported yet. Pull down to try again."
      skeletonHeight={720}
      getResult={getComparisons}
      getFooter={() => 'Tap a figure to explain or quote it'}
      getTable={(comparisons) => tabulateComparison(comparisons, context.priceUnit)}
      renderImage={(comparisons) => (
        <ComparisonTable comparisons={comparisons} formatPeriod={formatFullRankingPeriod} />
      )}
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
