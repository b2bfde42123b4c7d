import { t } from '@lingui/core/macro';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { addMonths } from '../../../../domain/time/calendar';
import { listMonths, YEAR_MONTH_COUNT } from '../../../../domain/time/months';
import { playSelectionHaptic } from '../../../haptics';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { formatRange } from '../../../i18n/dateFormatter';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { PeriodStepper } from '../Common/PeriodStepper';

interface Props {
  /** The newest month on offer. */
  lastMonth: string;
  value: string;
  onChange(month: string): void;
}

const YEAR_COUNT = 5;

/** Below this screen width the twelve months stand in three rows, not two. */
const TWO_ROW_WIDTH = 360;

/** Five years of months, twelve at a time, counted back from `lastMonth`. */
export function MonthPicker({ lastMonth, value, onChange }: Props): ReactElement {
  const { formatDate, formatMonth } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const pages = range(YEAR_COUNT).map((index) =>
    listMonths(addMonths(lastMonth, -index * YEAR_MONTH_COUNT), YEAR_MONTH_COUNT),
  );
  const pageIndex = Math.max(
    pages.findIndex((page) => page.includes(value)),
    0,
  );
  const months = pages[pageIndex]!;
  const columnCount = width < TWO_ROW_WIDTH * fontScale ? 4 : 6;
  const formatShortMonth = (month: string): string => formatDate(`${month}-01`, 'shortMonthYear');

  function selectMonth(month: string): void {
    playSelectionHaptic();
    onChange(month);
  }

  return (
    <View style={styles.picker}>
      <PeriodStepper
        title={formatRange(formatShortMonth(months[0]!), formatShortMonth(months.at(-1)!))}
        previous={{
          label: t`A year earlier`,
          isDisabled: pageIndex === YEAR_COUNT - 1,
          onPress: () => selectMonth(addMonths(value, -YEAR_MONTH_COUNT)),
        }}
        next={{
          label: t`A year later`,
          isDisabled: pageIndex === 0,
          onPress: () => selectMonth(addMonths(value, YEAR_MONTH_COUNT)),
        }}
      />
      <View role="radiogroup" aria-label={t`Month`} style={styles.grid}>
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            label={formatMonth(month)}
            aria-checked={month === value}
            style={[
              styles.month,
              { minWidth: `${Math.floor(100 / columnCount)}%` },
              month === value && styles.selected,
            ]}
            onPress={() => selectMonth(month)}
          >
            <AppText
              variant="control"
              color={month === value ? palette.textOnSelected : palette.textSoft}
            >
              {formatDate(`${month}-01`, 'shortMonth')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, marginBottom: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { flexGrow: 1, alignItems: 'center', borderRadius: radii.chip },
  selected: { backgroundColor: palette.selected },
});
