import { t } from '@lingui/core/macro';
import type { FlowBalance, FlowRanking } from '../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../domain/flows/flowDay';
import type { Formatter } from '../../i18n/Formatter';
import { translateToEnglish } from '../../i18n/translateToEnglish';
import type { DataTable } from '../Common/Figure';
import { listEnglishBalanceNotes, listFlowQualifiers, VERDICT_LABELS } from './flowNotes';
import { formatFullFlowPeriod } from './flowPeriods';

const MEASURES = ['imports', 'exports', 'net'] as const;
const CSV_POWER_UNIT = 'MW';
const CSV_GAS_UNIT = 'GWhPerDay';

function getCsvStatus({ isPartial, verdict }: FlowBalance): string | null {
  return isPartial ? 'partial' : verdict && translateToEnglish(VERDICT_LABELS[verdict]);
}

/** A running day has one more column, `until`, for its cut-off. */
export function tabulateFlowRanking(
  day: FlowDay,
  { ranked, unranked }: FlowRanking,
  formatter: Formatter,
): DataTable {
  const unit = day.kind === 'power' ? CSV_POWER_UNIT : CSV_GAS_UNIT;
  const measureColumns = MEASURES.map((measure) => measure + unit);
  const cutOff = day.untilMs === null ? {} : { until: new Date(day.untilMs).toISOString() };
  return {
    title: day.kind === 'power' ? t`Net electricity imports` : t`Net gas imports`,
    areaName: t`Europe`,
    period: formatFullFlowPeriod(day, formatter),
    columns: [
      'rank',
      'country',
      'date',
      ...measureColumns,
      'status',
      'caveat',
      ...Object.keys(cutOff),
    ],
    rows: [...ranked, ...unranked].map((balance, index) => [
      index < ranked.length ? index + 1 : null,
      balance.area,
      day.date,
      ...MEASURES.map((measure) => balance[measure]),
      getCsvStatus(balance),
      listEnglishBalanceNotes(balance).join(' '),
      ...Object.values(cutOff),
    ]),
    qualifiers: listFlowQualifiers(day, day.isPartial),
  };
}
