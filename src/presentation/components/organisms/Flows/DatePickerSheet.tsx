import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../../domain/format/times';
import { addDays, countDaysBetween, type DateRange } from '../../../../domain/time/calendar';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  /** It ends today. */
  dateRange: DateRange;
  value: string | null;
  onSelect(date: string): void;
  onClose(): void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Seven columns leave no room for larger captions. The day numbers scale fully. */
const MAX_CAPTION_SCALE = 1.2;

function listWeeks({ from, to }: DateRange): string[][] {
  const firstMonday = addDays(from, -WEEKDAYS.indexOf(formatDate(from, 'ddd')));
  return range(0, countDaysBetween(firstMonday, to) + 1, WEEKDAYS.length).map((weekOffset) =>
    WEEKDAYS.map((_, dayOffset) => addDays(firstMonday, weekOffset + dayOffset)),
  );
}

/** A calendar of the days that can be chosen. */
export function DatePickerSheet({ dateRange, value, onSelect, onClose }: Props): ReactElement {
  function renderDay(date: string): ReactElement {
    if (date < dateRange.from || date > dateRange.to)
      return <View key={date} style={styles.column} />;
    const isSelected = date === value;
    const startsMonth = date === dateRange.from || date.endsWith('-01');
    const color = isSelected ? palette.textOnSelected : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatDate(date, 'dddd D MMMM')}
        aria-checked={isSelected}
        style={[
          styles.column,
          styles.day,
          date === dateRange.to && styles.today,
          isSelected && styles.selected,
        ]}
        onPress={() => onSelect(date)}
      >
        <AppText variant="bodyStrong" color={color}>
          {formatDate(date, 'D')}
        </AppText>
        {startsMonth && (
          <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
            {formatDate(date, 'MMM')}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <View role="radiogroup" aria-label="Day" style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <AppText
              key={weekday}
              variant="footnote"
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              style={[styles.column, layout.centeredText]}
            >
              {weekday.slice(0, 2)}
            </AppText>
          ))}
        </View>
        {listWeeks(dateRange).map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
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
