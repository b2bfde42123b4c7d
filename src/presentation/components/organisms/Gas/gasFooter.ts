import { joinParts } from '../../../i18n/joinParts';
import { formatRecentDate } from '../../../../domain/format/times';
import { type DeviceTime } from '../../../../domain/time/DeviceTime';

/** A gas reply also credits Eurostat, for the consumption that these cards do not use. */
export const STORAGE_SOURCE_IDS = ['gie'] as const;

export function formatGasFooter(
  gasDay: string,
  isEstimate: boolean | undefined,
  time: DeviceTime,
): string {
  return joinParts(`Gas day ${formatRecentDate(gasDay, time)}`, isEstimate && 'estimate');
}
