import { msg, t } from '@lingui/core/macro';
import { range } from 'd3-array';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, addMonths, getMonth, type DateRange } from '../../../../domain/time/calendar';
import { getMonthDates } from '../../../../domain/time/months';
import { moment } from '../../../../domain/time/zonedMoment';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { PeriodStepper } from '../../molecules/Common/PeriodStepper';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  dateRange: DateRange;
  /** The date to mark as today, if any. */
  today: string | null;
  value: string | null;
  onSelect(date: string): void;
  onClose(): void;
}

const WEEKDAYS = [
  msg({ message: 'Mo', context: 'weekday', comment: 'Monday, in 1 to 3 letters' }),
  msg({ message: 'Tu', context: 'weekday', comment: 'Tuesday, in 1 to 3 letters' }),
  msg({ message: 'We', context: 'weekday', comment: 'Wednesday, in 1 to 3 letters' }),
  msg({ message: 'Th', context: 'weekday', comment: 'Thursday, in 1 to 3 letters' }),
  msg({ message: 'Fr', context: 'weekday', comment: 'Friday, in 1 to 3 letters' }),
  msg({ message: 'Sa', context: 'weekday', comment: 'Saturday, in 1 to 3 letters' }),
  msg({ message: 'Su', context: 'weekday', comment: 'Sunday, in 1 to 3 letters' }),
];

/** Seven columns leave no room for larger captions. The day numbers scale fully. */
const MAX_CAPTION_SCALE = 1.2;

/** Every month gets as many as the longest needs, so that the sheet keeps its height. */
const WEEK_COUNT = 6;

function listWeeks(month: string): string[][] {
  const { from } = getMonthDates(month);
  const firstMonday = addDays(from, 1 - moment.utc(from).isoWeekday());
  return range(0, WEEK_COUNT * WEEKDAYS.length, WEEKDAYS.length).map((weekOffset) =>
    WEEKDAYS.map((_, dayOffset) => addDays(firstMonday, weekOffset + dayOffset)),
  );
}

/** A calendar of the days that can be chosen, a month at a time. */
export function DatePickerSheet({
  dateRange,
  today,
  value,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { formatDate, formatMonth, formatNumber } = useFormatter();
  const [month, setMonth] = useState(getMonth(value ?? dateRange.to));

  function renderDay(date: string, slideAway: () => void): ReactElement {
    if (getMonth(date) !== month) return <View key={date} style={styles.column} />;
    const isSelected = date === value;
    const color = isSelected ? palette.textOnSelected : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatDate(date, 'longWeekdayDay')}
        aria-checked={isSelected}
        disabled={date < dateRange.from || date > dateRange.to}
        style={[
          styles.column,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
        onPress={() => {
          onSelect(date);
          slideAway();
        }}
      >
        <AppText variant="bodyStrong" color={color}>
          {formatNumber(moment.utc(date).date())}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t`Choose a day`} onClose={onClose}>
      {(slideAway) => (
        <>
          <PeriodStepper
            title={formatMonth(month)}
            previous={{
              label: t`Previous month`,
              isDisabled: month <= getMonth(dateRange.from),
              onPress: () => setMonth(addMonths(month, -1)),
            }}
            next={{
              label: t`Next month`,
              isDisabled: month >= getMonth(dateRange.to),
              onPress: () => setMonth(addMonths(month, 1)),
            }}
          />
          <View role="radiogroup" aria-label={t`Day`} style={styles.calendar}>
            <View aria-hidden style={styles.week}>
              {WEEKDAYS.map((weekday) => (
                <AppText
                  key={weekday.id}
                  variant="footnote"
                  maxFontSizeMultiplier={MAX_CAPTION_SCALE}
                  style={[styles.column, layout.centeredText]}
                >
                  {translate(weekday)}
                </AppText>
              ))}
            </View>
            {listWeeks(month).map((week) => (
              <View key={week[0]} style={[styles.week, styles.days]}>
                {week.map((date) => renderDay(date, slideAway))}
              </View>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the sheet's content width on a 320-point screen.
  calendar: { gap: spacing.xs, marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  column: { width: `${100 / WEEKDAYS.length}%` },
  days: { minHeight: MIN_TOUCH_SIZE },
  day: { alignItems: 'center', borderRadius: radii.row },
  today: { borderWidth: 1, borderColor: palette.highlight },
  selected: { backgroundColor: palette.selected },
});
