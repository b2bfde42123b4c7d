import { plural, t } from '@lingui/core/macro';
import { max } from 'd3-array';
import { hasLargeOtherShare } from '../../../domain/generation/carbon';
import {
  listReportedPoints,
  type CountryTrend,
  type TrendOverlay,
  type TrendStep,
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

/** `month` is the only one, where `monthCount` is 1. */
function formatQualifiedMonths(
  qualifier: (typeof LINE_QUALIFIERS)[number],
  monthCount: number,
  month: string,
): string {
  const period =
    monthCount === 1 ? month : plural(monthCount, { one: '# month', other: '# months' });
  return `${getQualifierLabel(qualifier)} (${period})`;
}

function formatPointDate(date: string, step: TrendStep, formatter: Formatter): string {
  return formatter.formatDate(date, step === 'month' ? 'shortMonthYear' : 'shortDay');
}

/** "incomplete" where it holds throughout, and else "partial on 3 Jan" or "estimate on 2 days". */
function listLineQualifiers(line: CountryTrend, step: TrendStep, formatter: Formatter): string[] {
  const points = listReportedPoints(line);
  const formatQualified = step === 'month' ? formatQualifiedMonths : formatQualifiedDays;
  return LINE_QUALIFIERS.flatMap((qualifier) => {
    const qualifiedPoints = points.filter((point) => point.qualifiers.includes(qualifier));
    if (qualifiedPoints.length === 0) return [];
    if (qualifiedPoints.length === points.length) return getQualifierLabel(qualifier);
    const date = formatPointDate(qualifiedPoints[0]!.date, step, formatter);
    return formatQualified(qualifier, qualifiedPoints.length, date);
  });
}

/** Empty unless a carbon intensity on the line leaves out a large share of generation. */
function listOtherShareNotes({ points }: CountryTrend, formatter: Formatter): string[] {
  const otherPct = max(points, (point) => point.otherPct);
  if (!hasLargeOtherShare({ otherPct })) return [];
  const share = formatter.formatFixedPercent(otherPct!);
  return [
    t({
      message: `leaves out "Other", up to ${share} of generation`,
      comment: '"Other" is the name of an energy source',
    }),
  ];
}

/** What qualifies the chart's values: "Netherlands: incomplete", "7 Jan: so far". */
export function listOverlayNotes({ lines, step }: TrendOverlay, formatter: Formatter): string[] {
  const notes = groupNotes(
    lines.flatMap((line) =>
      [...listLineQualifiers(line, step, formatter), ...listOtherShareNotes(line, formatter)].map(
        (note) => ({
          name: getAreaName(line.country.code),
          note,
        }),
      ),
    ),
  );
  const runningPoint = lines
    .flatMap((line) => line.points)
    .find((point) => point.qualifiers.includes('running'));
  if (!runningPoint) return notes;
  return [
    ...notes,
    `${formatPointDate(runningPoint.date, step, formatter)}: ${getQualifierLabel('running')}`,
  ];
}
