import { plural } from '@lingui/core/macro';
import {
  listReportedDays,
  type CountryTrend,
  type TrendOverlay,
} from '../../../domain/ranking/trendOverlay';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import { getQualifierLabel } from '../Common/qualifiers';
import { groupNotes } from './rankingLabels';

const LINE_QUALIFIERS = ['incomplete', 'partial', 'estimate'] as const;

/** `date` is that of the only day, where `dayCount` is 1. */
function formatQualifiedDays(
  qualifier: (typeof LINE_QUALIFIERS)[number],
  dayCount: number,
  date: string,
): string {
  switch (qualifier) {
    case 'incomplete':
      return plural(dayCount, { 1: `incomplete on ${date}`, other: 'incomplete on # days' });
    case 'partial':
      return plural(dayCount, { 1: `partial on ${date}`, other: 'partial on # days' });
    case 'estimate':
      return plural(dayCount, { 1: `estimate on ${date}`, other: 'estimate on # days' });
  }
}

/** "incomplete" where it holds throughout, and else "partial on 3 Jan" or "estimate on 2 days". */
function listLineQualifiers(line: CountryTrend, formatter: Formatter): string[] {
  const days = listReportedDays(line);
  return LINE_QUALIFIERS.flatMap((qualifier) => {
    const qualifiedDays = days.filter((day) => day.qualifiers.includes(qualifier));
    if (qualifiedDays.length === 0) return [];
    if (qualifiedDays.length === days.length) return getQualifierLabel(qualifier);
    const date = formatter.formatDate(qualifiedDays[0]!.date);
    return formatQualifiedDays(qualifier, qualifiedDays.length, date);
  });
}

/** What qualifies the chart's values: "Netherlands: incomplete", "7 Jan: so far". */
export function listOverlayNotes({ lines }: TrendOverlay, formatter: Formatter): string[] {
  const notes = groupNotes(
    lines.flatMap((line) =>
      listLineQualifiers(line, formatter).map((note) => ({
        name: getAreaName(line.country.code),
        note,
      })),
    ),
  );
  const runningDay = lines
    .flatMap((line) => line.days)
    .find((day) => day.qualifiers.includes('running'));
  if (!runningDay) return notes;
  return [...notes, `${formatter.formatDate(runningDay.date)}: ${getQualifierLabel('running')}`];
}
