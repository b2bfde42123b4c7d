import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  getOriginImports,
  sortOriginsByShare,
  type ImportComparison,
  type ImportPeriod,
} from '../../../../domain/gas/importShares';
import { useFormatter } from '../../../hooks/App/useFormatter';
import {
  formatOriginShare,
  getOriginName,
  listImportCoverageNotes,
} from '../../../presenters/Gas/importLabels';
import { AppText } from '../../atoms/Common/AppText';
import { PrintBarList } from '../Print/PrintBarList';
import { MonthlyImportsChart } from './MonthlyImportsChart';

interface Props {
  comparison: ImportComparison;
  months: readonly ImportPeriod[];
}

/** The monthly chart, since the headline gives the shares. Without months, it draws the shares. */
export function ImportsPrint({ comparison, months }: Props): ReactElement {
  const formatter = useFormatter();
  const { recent, yearAgo } = comparison;
  const date = formatter.formatFullDate(recent.to);
  const heading = t`Share of imports in the 30 days to ${date}`;
  const shares = sortOriginsByShare(recent).map((imports) => {
    const share = formatOriginShare(getOriginImports(yearAgo, imports.origin), formatter);
    return {
      name: getOriginName(imports.origin),
      value: imports.sharePct,
      valueText: formatOriginShare(imports, formatter),
      detail: t`A year ago: ${share}`,
    };
  });

  const notes = listImportCoverageNotes(comparison);

  return (
    <>
      {months.length > 1 ? (
        <MonthlyImportsChart months={months} />
      ) : (
        <PrintBarList unit={heading} bars={shares} />
      )}
      {notes.length > 0 && <AppText variant="footnote">{notes.join(' ')}</AppText>}
    </>
  );
}
