import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createMonthlyFlowQuery } from '../../../../application/queries/flows';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { listMonthlyBalances, type MonthlyBalance } from '../../../../domain/flows/monthlyBalances';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import {
  describeMonthlyBalance,
  formatMonthlyHeadline,
  listMonthlyNotes,
  listMonthlyQualifiers,
  tabulateMonthlyBalances,
} from '../../../presenters/Flows/monthlyFigures';
import { AppText } from '../../atoms/Common/AppText';
import { QualifierTags } from '../../molecules/Common/QualifierTags';
import { MonthPrint } from '../../molecules/Flows/MonthPrint';
import { MonthRows } from '../../molecules/Flows/MonthRows';
import { DataStatus } from '../../molecules/Map/DataStatus';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { ExplainButton } from '../Sheet/ExplainButton';
import { ExportButton } from '../Sheet/ExportButton';

interface Props {
  kind: FlowKind;
  area: string;
}

/** A country's net TWh by month, led by the last month that has ended. */
export function MonthlyBalances({ kind, area }: Props): ReactElement {
  const formatter = useFormatter();
  const query = useQuery(createMonthlyFlowQuery(kind, area));
  const { rows, fetchedAtMs, sourceIds } = query;
  const balances = useMemo(
    () => (fetchedAtMs === null ? [] : listMonthlyBalances(rows, area, fetchedAtMs)),
    [rows, area, fetchedAtMs],
  );
  const lastMonth = balances.find(({ isRunning }) => !isRunning);
  const subject = t({
    message: 'monthly balances',
    comment: 'Names what Retry loads and Share exports',
  });

  function renderExplainButton(balance: MonthlyBalance): ReactNode {
    if (balance.net === null) return null;
    return (
      <ExplainButton
        subject={formatter.formatMonth(balance.month)}
        sourceIds={sourceIds}
        getFigure={() => describeMonthlyBalance(balance, formatter)}
      />
    );
  }

  function renderLead(balance: MonthlyBalance): ReactElement {
    return (
      <View accessible testID="last-month" style={layout.tightStack}>
        <AppText variant="footnote">
          {joinParts(formatter.formatMonth(balance.month), formatSourceNames(sourceIds))}
        </AppText>
        <AppText variant="heading">{formatMonthlyHeadline(balance, formatter)}</AppText>
        <QualifierTags qualifiers={listMonthlyQualifiers(balance)} />
        {listMonthlyNotes(balance, formatter).map((note) => (
          <AppText key={note} variant="label" color={palette.amber}>
            {note}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <>
      <DataStatus
        loadingLabel={t`Loading monthly balances`}
        subject={subject}
        queries={[query]}
        emptyMessage={lastMonth ? null : t`No balance: no cross-border flows are reported.`}
      />
      {lastMonth && (
        <>
          <View style={layout.row}>
            <View style={layout.fill}>{renderLead(lastMonth)}</View>
            <ExportButton
              subject={subject}
              sourceIds={sourceIds}
              getTable={() => tabulateMonthlyBalances(balances, formatter)}
              renderPrint={() => (
                <MonthPrint balances={balances} highlightedMonth={lastMonth.month} />
              )}
              getPrintHeadline={() => describeMonthlyBalance(lastMonth, formatter)}
              renderImage={() => (
                <>
                  {renderLead(lastMonth)}
                  <MonthRows balances={balances} />
                </>
              )}
            />
          </View>
          <MonthRows balances={balances} renderAction={renderExplainButton} />
        </>
      )}
    </>
  );
}
