import { t } from '@lingui/core/macro';
import { useCallback, useMemo, type ReactElement } from 'react';
import { MONTHLY_GAS_IMPORTS_QUERY } from '../../../../application/queries/gas';
import type { GasImport } from '../../../../domain/gas/GasImport';
import { getImportComparison, listImportMonths } from '../../../../domain/gas/importShares';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery, type QueryResult } from '../../../hooks/Query/useQuery';
import { formatLastGasDay } from '../../../presenters/Gas/gasLabels';
import { describeImportShares, tabulateImports } from '../../../presenters/Gas/importFigures';
import { getLngOriginNote, listImportCoverageNotes } from '../../../presenters/Gas/importLabels';
import { AppText } from '../../atoms/Common/AppText';
import { Skeleton } from '../../atoms/Common/Skeleton';
import { ImportShareTable } from '../../molecules/Gas/ImportShareTable';
import { ImportsPrint } from '../../molecules/Gas/ImportsPrint';
import { MonthlyImportsChart } from '../../molecules/Gas/MonthlyImportsChart';
import { DataCard } from '../Card/DataCard';

interface Props {
  recentImports: QueryResult<GasImport>;
}

export function ImportsCard({ recentImports }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const monthlyImports = useQuery(MONTHLY_GAS_IMPORTS_QUERY);
  const months = useMemo(() => listImportMonths(monthlyImports.rows), [monthlyImports.rows]);
  const { rows } = recentImports;
  const getResult = useCallback(() => getImportComparison(rows), [rows]);

  return (
    <DataCard
      id="gas-imports"
      title={t`Where EU imports come from`}
      queries={[recentImports, monthlyImports]}
      emptyMessage={t`No recent day has been fully reported.`}
      skeletonHeight={570}
      getResult={getResult}
      getFooter={({ recent }) => formatLastGasDay(formatter.formatRecentDate(recent.to, nowMs))}
      getFigure={(comparison) => describeImportShares(comparison, formatter)}
      renderPrint={(comparison) => <ImportsPrint comparison={comparison} months={months} />}
      getTable={(comparison) => tabulateImports(comparison, months, formatter)}
    >
      {(comparison) => (
        <>
          <ImportShareTable comparison={comparison} />
          <AppText variant="footnote">
            {[getLngOriginNote(), ...listImportCoverageNotes(comparison)].join(' ')}
          </AppText>
          {monthlyImports.isLoading && <Skeleton label={t`Loading`} height={260} />}
          {months.length > 1 && <MonthlyImportsChart months={months} />}
        </>
      )}
    </DataCard>
  );
}
