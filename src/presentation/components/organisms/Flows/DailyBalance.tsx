import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import { describeFlowBalance } from '../../../presenters/Flows/flowFigures';
import { listBalanceNotes } from '../../../presenters/Flows/flowNotes';
import { formatFlowPeriod } from '../../../presenters/Flows/flowPeriods';
import { AppText } from '../../atoms/Common/AppText';
import { BalanceTotals } from '../../molecules/Flows/BalanceTotals';
import { BorderTable } from '../../molecules/Flows/BorderTable';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { ExplainButton } from '../Sheet/ExplainButton';

interface Props {
  balance: FlowBalance;
  sourceIds: readonly string[];
}

/** One day's imports, exports and net balance, in total and by neighbour. */
export function DailyBalance({ balance, sourceIds }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const figure = describeFlowBalance(balance, formatter);
  return (
    <>
      <BalanceTotals balance={balance} />
      <View style={layout.row}>
        <AppText variant="footnote" style={layout.fill}>
          {joinParts(formatFlowPeriod(balance.day, nowMs, formatter), formatSourceNames(sourceIds))}
        </AppText>
        {figure && (
          <ExplainButton subject={figure.title} getFigure={() => figure} sourceIds={sourceIds} />
        )}
      </View>
      {listBalanceNotes(balance).map((note) => (
        <AppText key={note} variant="label" color={palette.amber}>
          {note}
        </AppText>
      ))}
      {balance.borders.length > 0 && <BorderTable balance={balance} />}
    </>
  );
}
