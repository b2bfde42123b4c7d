import { plural, t } from '@lingui/core/macro';
import {
  isPartialImportPeriod,
  type ImportComparison,
  type ImportOrigin,
  type ImportPeriod,
  type OriginImports,
} from '../../../domain/gas/importShares';
import { LNG_AREA } from '../../../domain/places/areas';
import type { NumberFormatter } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';

const NORWAY_CODE = 'NO' as const;
const UK_CODE = 'GB' as const;

export function getOriginName(origin: ImportOrigin): string {
  switch (origin) {
    case 'lng':
      return getAreaName(LNG_AREA);
    case 'norway':
      return getAreaName(NORWAY_CODE);
    case 'north-africa':
      return t({ message: 'North Africa', comment: 'Algeria and Libya' });
    case 'uk':
      return getAreaName(UK_CODE);
    case 'russia-pipeline':
      return t`Russia, by pipeline`;
    case 'azerbaijan':
      return t`Azerbaijan`;
    case 'turkiye-mixed':
      return t({
        message: 'Via Turkey',
        comment: 'Gas from the Turkish grid, whose producer is unknown',
      });
  }
}

export function getLngOriginNote(): string {
  return t`LNG's origin is not published, and some is Russian.`;
}

/** "31.0%", "–", or "net export" for a route that stays outside the shares. */
export function formatOriginShare(
  { gwhPerDay, sharePct }: OriginImports,
  formatter: NumberFormatter,
): string {
  return gwhPerDay !== null && gwhPerDay < 0
    ? t({ message: 'net export', comment: 'In place of a share of imports. Very short' })
    : formatter.formatPercent(sharePct);
}

/** "27 of 30 days". */
export function formatImportCoverage({ wholeDayCount, dayCount }: ImportPeriod): string {
  return t({
    message: plural(dayCount, {
      one: `${wholeDayCount} of # day`,
      other: `${wholeDayCount} of # days`,
    }),
    comment: 'The days of a period that have data. Keep it short',
  });
}

/** One sentence for each of the two periods that lacks some of its days. */
export function listImportCoverageNotes({ recent, yearAgo }: ImportComparison): string[] {
  const notes: string[] = [];
  if (isPartialImportPeriod(recent)) {
    const { wholeDayCount } = recent;
    notes.push(t`Fully reported: ${wholeDayCount} of the 30 days.`);
  }
  if (isPartialImportPeriod(yearAgo)) {
    const { wholeDayCount } = yearAgo;
    notes.push(t`Fully reported a year ago: ${wholeDayCount} of the 30 days.`);
  }
  return notes;
}
