import { t } from '@lingui/core/macro';
import { getOutlookEndDate } from '../../../domain/gas/gasOutlook';
import type { StorageSummary } from '../../../domain/gas/storageSummary';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { MISSING } from '../../i18n/numberFormatter';
import { formatSourceNames } from '../Common/attribution';
import type { Figure } from '../Common/Figure';
import { getQualifierLabel } from '../Common/qualifiers';
import { getMeanGapLabel } from './fillGaps';
import { describeSeasonalGap, describeYearGap } from './gasHistoryFigures';
import { formatDaysOfSupply, formatFillRange, formatPoints } from './gasLabels';
import { describeGasOutlook } from './outlookFigures';
import { describeDaysOfSupply, getImportsContinueNote } from './supplyFigures';

/** One line under the storage gauge. */
export interface StorageSummaryRow {
  id: 'mean-gap' | 'year-gap' | 'outlook' | 'days-of-supply';
  label: string;
  value: string;
  note?: string;
  /** Null where the value is missing. */
  getFigure: (() => Figure) | null;
}

function buildMeanGapRow({ gap }: StorageSummary, formatter: Formatter): StorageSummaryRow {
  return {
    id: 'mean-gap',
    label: getMeanGapLabel(gap),
    value: formatPoints(gap?.pointsVsMean ?? null, formatter),
    getFigure:
      gap && gap.pointsVsMean !== null ? (): Figure => describeSeasonalGap(gap, formatter) : null,
  };
}

function buildYearGapRow({ fill }: StorageSummary, formatter: Formatter): StorageSummaryRow {
  return {
    id: 'year-gap',
    label: t`Vs last year`,
    value: formatPoints(fill.pointsVsYearAgo, formatter),
    getFigure:
      fill.pointsVsYearAgo === null ? null : (): Figure => describeYearGap(fill, formatter),
  };
}

function buildOutlookRow(
  { fill, outlook }: StorageSummary,
  formatter: Formatter,
): StorageSummaryRow {
  const date = formatter.formatDate(getOutlookEndDate(fill.gasDay), 'longDay');
  return {
    id: 'outlook',
    label: t({
      message: `${date}, if past years repeat`,
      comment: 'Before the range of storage levels on that date',
    }),
    value: outlook ? formatFillRange(outlook, formatter) : MISSING,
    note: outlook ? t`History replayed, not a forecast` : undefined,
    getFigure: outlook && ((): Figure => describeGasOutlook(outlook, formatter)),
  };
}

function buildSupplyRow(
  { fill, supply }: StorageSummary,
  sourceIds: readonly string[],
  formatter: Formatter,
): StorageSummaryRow {
  return {
    id: 'days-of-supply',
    label: t({ message: 'Storage alone covers', comment: 'Before a number of days' }),
    value: formatDaysOfSupply(supply?.days ?? null),
    note: supply
      ? joinParts(
          getImportsContinueNote(),
          supply.isEstimate && getQualifierLabel('estimate'),
          formatSourceNames(sourceIds),
        )
      : undefined,
    getFigure: supply && ((): Figure => describeDaysOfSupply(supply, fill.area, formatter)),
  };
}

/**
 * Days of supply are left out where their divisor is 0. Their row credits `consumptionSourceIds`,
 * which no other figure of the card uses.
 */
export function listStorageSummaryRows(
  summary: StorageSummary,
  consumptionSourceIds: readonly string[],
  formatter: Formatter,
): StorageSummaryRow[] {
  const rows = [
    buildMeanGapRow(summary, formatter),
    buildYearGapRow(summary, formatter),
    buildOutlookRow(summary, formatter),
  ];
  return summary.supply?.days === null
    ? rows
    : [...rows, buildSupplyRow(summary, consumptionSourceIds, formatter)];
}
