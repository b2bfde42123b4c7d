import { joinParts } from '../../../i18n/joinParts';
import { formatDate, formatInstant, formatSpan } from '../../../../domain/format/times';
import { addDays, countDaysBetween, listDates } from '../../../../domain/time/calendar';
import { DAY_MS } from '../../../../domain/time/durations';
import type { TimeSpan } from '../../../../domain/time/marketTime';
import { moment } from '../../../../domain/time/zonedMoment';
import type { ChartAxis } from './chartTypes';

const MAX_TICK_COUNT = 5;

/** Keeps the last item and every n-th before it, so that at most `MAX_TICK_COUNT` remain. */
function thinTicks<Item>(items: readonly Item[]): Item[] {
  const stride = Math.ceil(items.length / MAX_TICK_COUNT);
  return items.filter((_, index) => (items.length - 1 - index) % stride === 0);
}

/** A tick can stand wherever the first `prefixLength` characters of the date change. */
function getDateTickFormat(dayCount: number): { prefixLength: number; pattern: string } {
  if (dayCount > 800) return { prefixLength: 'YYYY'.length, pattern: 'YYYY' };
  if (dayCount > 120) return { prefixLength: 'YYYY-MM'.length, pattern: 'MMM' };
  return { prefixLength: 'YYYY-MM-DD'.length, pattern: 'D MMM' };
}

/** An axis of evenly spaced `YYYY-MM-DD` labels, such as days or weeks. */
export function createDateAxis(dates: readonly string[]): ChartAxis {
  const dayCount = dates.length > 0 ? countDaysBetween(dates[0]!, dates.at(-1)!) : 0;
  const { prefixLength, pattern } = getDateTickFormat(dayCount);
  const candidates = dates.flatMap((date, index) => {
    const previousDate = dates[index - 1] ?? addDays(date, -1);
    return previousDate.startsWith(date.slice(0, prefixLength)) ? [] : { date, index };
  });

  return {
    pointCount: dates.length,
    ticks: thinTicks(candidates).map(({ date, index }) => ({
      index,
      label: formatDate(date, pattern),
    })),
    getPointLabel: (index) => formatDate(dates[index]!, 'ddd D MMM YYYY'),
  };
}

function getTimeTickFormat(durationMs: number): { hours: number[]; dayPattern: string } {
  if (durationMs > 8 * DAY_MS) return { hours: [0], dayPattern: 'D MMM' };
  if (durationMs > 3 * DAY_MS) return { hours: [0], dayPattern: 'ddd' };
  return { hours: durationMs > 1.5 * DAY_MS ? [0, 12] : [0, 6, 12, 18], dayPattern: 'ddd' };
}

/** An axis with a point at the start of each `stepMs` of `span`, labelled in `timeZone`. */
export function createTimeAxis(
  { startMs, endMs }: TimeSpan,
  stepMs: number,
  timeZone: string,
  formatMidnight?: (instantMs: number) => string,
): ChartAxis {
  const { hours, dayPattern } = getTimeTickFormat(endMs - startMs);
  const dates = listDates({
    from: formatInstant(startMs, timeZone, 'YYYY-MM-DD'),
    to: formatInstant(endMs - 1, timeZone, 'YYYY-MM-DD'),
  });
  const tickDates = dayPattern === 'ddd' ? dates : thinTicks(dates);

  const ticks = tickDates.flatMap((date) =>
    hours.flatMap((hour) => {
      const time = moment.utc(Date.parse(date)).hour(hour).tz(timeZone, true);
      const instantMs = time.valueOf();
      if (instantMs < startMs || instantMs >= endMs) return [];

      const index = (instantMs - startMs) / stepMs;
      if (hour > 0) return { index, label: time.format('HH:mm') };
      const label = formatMidnight?.(instantMs) ?? time.format(dayPattern);
      return { index, label, hasRule: index > 0 && dayPattern === 'ddd' };
    }),
  );

  return {
    pointCount: Math.ceil((endMs - startMs) / stepMs),
    ticks,
    getPointLabel(index): string {
      const point = { startMs: startMs + index * stepMs, endMs: startMs + (index + 1) * stepMs };
      return `${formatInstant(point.startMs, timeZone, 'ddd D MMM')}, ${formatSpan(point, timeZone)}`;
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
