import memoize from 'lodash/memoize';
import { moment } from '../../domain/time/zonedMoment';

interface DateStyleDefinition {
  /** A moment pattern. English is a house style that no English locale has, such as "Tue 5 Sep". */
  pattern: string;
  /** For every other language. */
  options: Intl.DateTimeFormatOptions;
}

const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const SHORT_DAY = { day: 'numeric', month: 'short' } as const;
const LONG_DAY = { day: 'numeric', month: 'long' } as const;
const YEAR = { year: 'numeric' } as const;
const WEEKDAY = { weekday: 'short' } as const;

const DATE_STYLES = {
  time: { pattern: 'HH:mm', options: TIME },
  weekday: { pattern: 'ddd', options: WEEKDAY },
  weekdayTime: { pattern: 'ddd HH:mm', options: { ...WEEKDAY, ...TIME } },
  shortDay: { pattern: 'D MMM', options: SHORT_DAY },
  shortDayTime: { pattern: 'D MMM HH:mm', options: { ...SHORT_DAY, ...TIME } },
  shortDate: { pattern: 'D MMM YYYY', options: { ...SHORT_DAY, ...YEAR } },
  shortDateTime: { pattern: 'D MMM YYYY HH:mm', options: { ...SHORT_DAY, ...YEAR, ...TIME } },
  weekdayDay: { pattern: 'ddd D MMM', options: { ...WEEKDAY, ...SHORT_DAY } },
  weekdayDate: { pattern: 'ddd D MMM YYYY', options: { ...WEEKDAY, ...SHORT_DAY, ...YEAR } },
  longDay: { pattern: 'D MMMM', options: LONG_DAY },
  longWeekdayDay: { pattern: 'dddd D MMMM', options: { weekday: 'long', ...LONG_DAY } },
  longDate: { pattern: 'D MMMM YYYY', options: { ...LONG_DAY, ...YEAR } },
  shortMonth: { pattern: 'MMM', options: { month: 'short' } },
  shortMonthYear: { pattern: 'MMM YYYY', options: { month: 'short', ...YEAR } },
  longMonth: { pattern: 'MMMM', options: { month: 'long' } },
  longMonthYear: { pattern: 'MMMM YYYY', options: { month: 'long', ...YEAR } },
  year: { pattern: 'YYYY', options: YEAR },
} satisfies Record<string, DateStyleDefinition>;

export type DateStyle = keyof typeof DATE_STYLES;

/**
 * Returns a function that formats a wall-clock time, given as if it were UTC. Zone offsets come from
 * moment-timezone alone, so that labels agree with the rules whatever zone data the phone has.
 */
export function createWallClockFormat(
  locale: string,
): (wallClockMs: number, style: DateStyle) => string {
  if (locale === 'en') {
    return (wallClockMs, style) => moment.utc(wallClockMs).format(DATE_STYLES[style].pattern);
  }
  const getFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style].options, timeZone: 'UTC' }),
  );
  return (wallClockMs, style) => {
    // A no-break hyphen keeps a Lithuanian date such as 01-05 on one line.
    const text = getFormat(style).format(wallClockMs).replace(/-/g, '\u2011');
    // Bulgarian and Lithuanian shorten a month to its number, which alone reads as a day.
    const isBareNumber = style === 'shortMonth' && /^\d+$/.test(text);
    return isBareNumber ? getFormat('longMonth').format(wallClockMs) : text;
  };
}
