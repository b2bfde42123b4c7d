import type { Formatter } from '../../../i18n/Formatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatGasDay } from '../../../presenters/Gas/gasLabels';

/** A gas response also credits Eurostat, for the consumption that these cards do not use. */
export const STORAGE_SOURCE_IDS: readonly string[] = ['gie'];

export function formatGasFooter(
  gasDay: string,
  isEstimate: boolean | undefined,
  nowMs: number,
  formatter: Formatter,
): string {
  return joinParts(
    formatGasDay(formatter.formatRecentDate(gasDay, nowMs)),
    isEstimate && getQualifierLabel('estimate'),
  );
}
