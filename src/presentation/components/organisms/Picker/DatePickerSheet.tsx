import { msg, t } from '@lingui/core/macro';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, countDaysBetween, type DateRange } from '../../../../domain/time/calendar';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { translate } from '../../../i18n/translate';
import { moment } from '../../../../domain/time/zonedMoment';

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

function listWeeks({ from, to }: DateRange): string[][] {
  const firstMonday = addDays(from, 1 - moment.utc(from).isoWeekday());
  return range(0, countDaysBetween(firstMonday, to) + 1, WEEKDAYS.length).map((weekOffset) =>
    WEEKDAYS.map((_, dayOffset) => addDays(firstMonday, weekOffset + dayOffset)),
  );
}

/** A calendar of the days that can be chosen. */
export function DatePickerSheet({
  dateRange,
  today,
  value,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { formatDate, formatNumber } = useFormatter();

  function renderDay(date: string, slideAway: () => void): ReactElement {
    if (date < dateRange.from || date > dateRange.to)
      return <View key={date} style={styles.column} />;
    const isSelected = date === value;
    const startsMonth = date === dateRange.from || date.endsWith('-01');
    const color = isSelected ? palette.textOnSelected : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatDate(date, 'longWeekdayDay')}
        aria-checked={isSelected}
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
        {startsMonth && (
          <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {formatDate(date, 'shortMonth')}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet title={t`Choose a day`} onClose={onClose}>
      {(slideAway) => (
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
          {listWeeks(dateRange).map((week) => (
            <View key={week[0]} style={styles.week}>
              {week.map((date) => renderDay(date, slideAway))}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the sheet's content width on a 320-point screen.
  calendar: { gap: spacing.xs, marginHorizontal: -14 },
  week: { flexDirection: 'row' },
  column: { width: `${100 / WEEKDAYS.length}%` },
  day: { alignItems: 'center', minHeight: 48, borderRadius: radii.row },
  today: { borderWidth: 1, borderColor: palette.highlight },
  selected: { backgroundColor: palette.selected },
});
