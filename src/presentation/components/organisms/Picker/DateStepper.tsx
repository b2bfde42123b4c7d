import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { addDays, type DateRange } from '../../../../domain/time/calendar';
import { getRelativeDay } from '../../../../domain/time/relativeDay';
import { playSelectionHaptic } from '../../../haptics';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useSheet } from '../../../hooks/App/useSheet';
import { isYearNeeded } from '../../../i18n/dateFormatter';
import { getLatestTitle } from '../../../presenters/History/periodNotes';
import { PeriodStepper } from '../../molecules/Common/PeriodStepper';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DatePickerSheet } from './DatePickerSheet';

interface Props {
  /** The days on offer. The last one is today. */
  dateRange: DateRange;
  /** Null until the server has said which day is the latest complete one. */
  date: string | null;
  /** Replaces the name of `date`. */
  title?: string;
  /** Fills a card's width. Otherwise it is a pill in a wrapping row. */
  isInCard?: boolean;
  onChange(date: string): void;
}

/** In a narrower window the weekday would push the stepper onto a line of its own. */
const MIN_WIDTH_FOR_WEEKDAY = 360;
/** Of the longest title. A fixed width keeps the arrows in place as the title changes. */
const TITLE_WIDTHS = { withWeekday: 88, withoutWeekday: 52 };

/** The day that is shown, with previous, next and a calendar. */
export function DateStepper({ dateRange, date, title, isInCard, onChange }: Props): ReactElement {
  const picker = useSheet();
  const { formatDate } = useFormatter();
  const time = useDeviceTime();
  const today = getRelativeDay(dateRange.to, time) === 'today' ? dateRange.to : null;
  const { width, fontScale } = useWindowDimensions();
  const hasWeekday = isInCard || width / fontScale >= MIN_WIDTH_FOR_WEEKDAY;
  const titleWidth = hasWeekday ? TITLE_WIDTHS.withWeekday : TITLE_WIDTHS.withoutWeekday;
  const baseDate = date ?? dateRange.to;

  function getTitle(): string {
    if (date === null) return getLatestTitle();
    if (isYearNeeded(Date.parse(date), time.nowMs))
      return formatDate(date, isInCard ? 'weekdayDate' : 'shortDate');
    return date === today ? t`Today` : formatDate(date, hasWeekday ? 'weekdayDay' : 'shortDay');
  }

  function selectDate(selectedDate: string): void {
    playSelectionHaptic();
    // The day after an old cached one can lie before the range.
    onChange(selectedDate < dateRange.from ? dateRange.from : selectedDate);
  }

  const day = title ?? getTitle();
  return (
    <>
      <PeriodStepper
        title={day}
        titleAction={{ label: t`Day: ${day}`, onPress: picker.openSheet }}
        previous={{
          label: t`Previous day`,
          isDisabled: baseDate <= dateRange.from,
          onPress: () => selectDate(addDays(baseDate, -1)),
        }}
        next={{
          label: t`Next day`,
          isDisabled: baseDate >= dateRange.to,
          onPress: () => selectDate(addDays(baseDate, 1)),
        }}
        style={
          isInCard
            ? styles.inCard
            : [styles.pill, { flexBasis: 2 * MIN_TOUCH_SIZE + titleWidth * fontScale }]
        }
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
    </>
  );
}

const styles = StyleSheet.create({
  inCard: { marginBottom: spacing.xs },
  pill: { flexGrow: 1, borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: palette.band },
});
