import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getLargestNet } from '../../../../domain/flows/flowTotals';
import type { MonthlyBalance } from '../../../../domain/flows/monthlyBalances';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { formatMonthlyNet, formatMonthlyNote } from '../../../presenters/Flows/monthlyFigures';
import { AppText } from '../../atoms/Common/AppText';
import { NetBar } from '../../atoms/Flows/NetBar';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  balances: readonly MonthlyBalance[];
  /** A button for the end of each row. */
  renderAction?(balance: MonthlyBalance): ReactNode;
}

const MONTH_WIDTH = 72;
const NET_WIDTH = 88;

/** A bar and the net TWh for each month. */
export function MonthRows({ balances, renderAction }: Props): ReactElement {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const largestNet = getLargestNet(balances);

  function renderRow(balance: MonthlyBalance): ReactElement {
    const { month, dates, net } = balance;
    const note = formatMonthlyNote(balance, formatter);
    return (
      <View key={month} role="listitem" style={[styles.row, renderAction && styles.actionRow]}>
        <View accessible testID={`month-${month}`} style={layout.fill}>
          <View style={layout.spreadRow}>
            <AppText variant="label" style={{ minWidth: MONTH_WIDTH * fontScale }}>
              {formatter.formatDate(dates.from, 'shortMonthYear')}
            </AppText>
            <View style={layout.fill}>
              <NetBar net={net} largestNet={largestNet} />
            </View>
            <AppText
              variant="labelStrong"
              style={[styles.net, { minWidth: NET_WIDTH * fontScale }]}
            >
              {formatMonthlyNet(net, formatter)}
            </AppText>
          </View>
          {note !== '' && (
            <AppText variant="footnote" color={palette.amber}>
              {note}
            </AppText>
          )}
        </View>
        {renderAction && <View style={styles.action}>{renderAction(balance)}</View>}
      </View>
    );
  }

  return (
    <View style={styles.months}>
      <AppText variant="footnote">{t`Plus is net imports, minus is net exports.`}</AppText>
      <View role="list">{balances.map(renderRow)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  actionRow: { minHeight: MIN_TOUCH_SIZE },
  action: { width: MIN_TOUCH_SIZE - spacing.md },
  net: { textAlign: 'right' },
});
