import { addDays, countDaysBetween, listDates } from '../../../../domain/time/calendar';
import { getZonedDate } from '../../../../domain/time/DeviceTime';
import { DAY_MS } from '../../../../domain/time/durations';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { moment } from '../../../../domain/time/zonedMoment';
import type { DateStyle } from '../../../i18n/dateStyles';
import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import type { ChartAxis } from './chartTypes';

const MAX_TICK_COUNT = 5;

/** Within `YYYY-MM-DD`. */
const DATE_PREFIX_LENGTHS = { year: 4, month: 7, day: 10 };

/** Keeps the last item and every n-th before it, so that at most `MAX_TICK_COUNT` remain. */
function thinTicks<Item>(items: readonly Item[]): Item[] {
  const stride = Math.ceil(items.length / MAX_TICK_COUNT);
  return items.filter((_, index) => (items.length - 1 - index) % stride === 0);
}

/** A tick can stand wherever the first `prefixLength` characters of the date change. */
function getDateTickFormat(dayCount: number): { prefixLength: number; style: DateStyle } {
  if (dayCount > 800) return { prefixLength: DATE_PREFIX_LENGTHS.year, style: 'year' };
  if (dayCount > 120) return { prefixLength: DATE_PREFIX_LENGTHS.month, style: 'shortMonth' };
  return { prefixLength: DATE_PREFIX_LENGTHS.day, style: 'shortDay' };
}

/** An axis of evenly spaced `YYYY-MM-DD` labels, such as days or weeks. */
export function createDateAxis(dates: readonly string[], { formatDate }: Formatter): ChartAxis {
  const dayCount = dates.length > 0 ? countDaysBetween(dates[0]!, dates.at(-1)!) : 0;
  const { prefixLength, style } = getDateTickFormat(dayCount);
  const candidates = dates.flatMap((date, index) => {
    const previousDate = dates[index - 1] ?? addDays(date, -1);
    return previousDate.startsWith(date.slice(0, prefixLength)) ? [] : { date, index };
  });

  return {
    pointCount: dates.length,
    ticks: thinTicks(candidates).map(({ date, index }) => ({
      index,
      label: formatDate(date, style),
      ...(style === 'shortMonth' && { getPrintLabel: () => formatDate(date, 'shortMonthYear') }),
    })),
    getPointLabel: (index) => formatDate(dates[index]!, 'weekdayDate'),
  };
}

/** An axis of months, each given by its first day. */
export function createMonthAxis(firstDates: readonly string[], formatter: Formatter): ChartAxis {
  return {
    ...createDateAxis(firstDates, formatter),
    getPointLabel: (index) => formatter.formatDate(firstDates[index]!, 'longMonthYear'),
  };
}

function getTimeTickFormat(durationMs: number): { hours: number[]; dayStyle: DateStyle } {
  if (durationMs > 8 * DAY_MS) return { hours: [0], dayStyle: 'shortDay' };
  if (durationMs > 3 * DAY_MS) return { hours: [0], dayStyle: 'weekday' };
  return { hours: durationMs > 1.5 * DAY_MS ? [0, 12] : [0, 6, 12, 18], dayStyle: 'weekday' };
}

/** An axis with a point at the start of each `stepMs` of `span`, in the device's time zone. */
export function createTimeAxis(
  { startMs, endMs }: TimeSpan,
  stepMs: number,
  { timeZone, formatInstant, formatSpan }: Formatter,
  formatMidnight?: (instantMs: number) => string,
): ChartAxis {
  const { hours, dayStyle } = getTimeTickFormat(endMs - startMs);
  const dates = listDates({
    from: getZonedDate(startMs, timeZone),
    to: getZonedDate(endMs - 1, timeZone),
  });
  const tickDates = dayStyle === 'weekday' ? dates : thinTicks(dates);

  const ticks = tickDates.flatMap((date) =>
    hours.flatMap((hour) => {
      const instantMs = moment.utc(Date.parse(date)).hour(hour).tz(timeZone, true).valueOf();
      if (instantMs < startMs || instantMs >= endMs) return [];

      const index = (instantMs - startMs) / stepMs;
      if (hour > 0) return { index, label: formatInstant(instantMs) };
      const label = formatMidnight?.(instantMs) ?? formatInstant(instantMs, dayStyle);
      const getPrintLabel = (): string => formatInstant(instantMs, 'weekdayDay');
      return { index, label, getPrintLabel, hasRule: index > 0 && dayStyle === 'weekday' };
    }),
  );

  return {
    pointCount: Math.ceil((endMs - startMs) / stepMs),
    ticks,
    getPointLabel(index): string {
      const point = { startMs: startMs + index * stepMs, endMs: startMs + (index + 1) * stepMs };
      return `${formatInstant(point.startMs, 'weekdayDay')}, ${formatSpan(point)}`;
    },
  };
}

/** Appends a note, such as a qualifier, to the read-out's title. */
export function annotateAxis(
  axis: ChartAxis,
  getNote: (index: number) => string | false | null | undefined,
): ChartAxis {
  return {
    ...axis,
    getPointLabel: (index) => joinParts(axis.getPointLabel(index), getNote(index)),
  };
}
