import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { MonthlyBalance } from '../../../../domain/flows/monthlyBalances';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { formatMonthlyNet, formatMonthlyNote } from '../../../presenters/Flows/monthlyFigures';
import { PrintBarList } from '../Print/PrintBarList';

interface Props {
  /** Newest first. */
  balances: readonly MonthlyBalance[];
  highlightedMonth: string;
}

/** A country's months, oldest first, for print. */
export function MonthPrint({ balances, highlightedMonth }: Props): ReactElement {
  const formatter = useFormatter();
  const unit = 'TWh';
  const bars = balances.map((balance) => ({
    name: formatter.formatMonth(balance.month),
    value: balance.net,
    valueText: formatMonthlyNet(balance.net, formatter),
    detail: formatMonthlyNote(balance, formatter),
    isHighlighted: balance.month === highlightedMonth,
  }));
  return (
    <PrintBarList unit={t`Net imports (+) and net exports (−), ${unit}`} bars={bars.reverse()} />
  );
}
