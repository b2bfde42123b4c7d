import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getFlowDateRange } from '../../../../domain/flows/flowDay';
import { addDays } from '../../../../domain/time/calendar';
import { playSelectionHaptic } from '../../../haptics';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { Touchable } from '../../atoms/Common/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DatePickerSheet } from './DatePickerSheet';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useSheet } from '../../../hooks/App/useSheet';
import { layout } from '../../theme/layout';
import { getRelativeDay } from '../../../../domain/time/relativeDay';

interface Props {
  /** Null until the server has said which day is the latest complete one. */
  date: string | null;
  onChange(date: string): void;
}

/** In a narrower window the weekday would push the stepper onto a line of its own. */
const MIN_WIDTH_FOR_WEEKDAY = 360;
/** Of the longest title. A fixed width keeps the arrows in place as the title changes. */
const TITLE_WIDTHS = { withWeekday: 88, withoutWeekday: 52 };

/** The day that is shown, with previous, next and a calendar. */
export function DateStepper({ date, onChange }: Props): ReactElement {
  const picker = useSheet();
  const { formatDate } = useFormatter();
  const time = useDeviceTime();
  const dateRange = getFlowDateRange(time.nowMs);
  const today = getRelativeDay(dateRange.to, time) === 'today' ? dateRange.to : null;
  const { width, fontScale } = useWindowDimensions();
  const hasWeekday = width / fontScale >= MIN_WIDTH_FOR_WEEKDAY;
  const titleWidth = hasWeekday ? TITLE_WIDTHS.withWeekday : TITLE_WIDTHS.withoutWeekday;
  const baseDate = date ?? dateRange.to;

  function getTitle(): string {
    if (date === null)
      return t({ message: 'Latest', comment: 'The newest day with data; keep it short' });
    return date === today ? t`Today` : formatDate(date, hasWeekday ? 'weekdayDay' : 'shortDay');
  }

  function selectDate(selectedDate: string): void {
    playSelectionHaptic();
    // The day after an old cached one can lie before the range.
    onChange(selectedDate < dateRange.from ? dateRange.from : selectedDate);
  }

  const day = getTitle();
  return (
    <View style={[styles.stepper, { flexBasis: 2 * MIN_TOUCH_SIZE + titleWidth * fontScale }]}>
      <IconButton
        icon="chevron-back"
        label={t`Previous day`}
        isDisabled={baseDate <= dateRange.from}
        onPress={() => selectDate(addDays(baseDate, -1))}
      />
      <Touchable label={t`Day: ${day}`} style={styles.title} onPress={picker.openSheet}>
        <AppText variant="control" style={layout.centeredText}>
          {day}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t`Next day`}
        isDisabled={baseDate >= dateRange.to}
        onPress={() => selectDate(addDays(baseDate, 1))}
      />
      {picker.isOpen && (
        <DatePickerSheet
          dateRange={dateRange}
          today={today}
          value={date}
          onSelect={selectDate}
          onClose={picker.closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexGrow: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.band,
  },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
