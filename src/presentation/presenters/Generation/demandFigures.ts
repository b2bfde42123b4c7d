import { t } from '@lingui/core/macro';
import { isDemandCurrent, type DemandInterval } from '../../../domain/generation/demand';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { choosePowerUnit, formatPower } from './powerUnit';

export function getDemandName(): string {
  return t({ message: 'Demand', comment: 'The electricity that a country uses' });
}

/** "Demand is 58.2 GW now, as of 14:15." */
export function formatDemandSentence(
  interval: DemandInterval,
  nowMs: number,
  formatter: Formatter,
): string {
  const unit = choosePowerUnit(interval.mw);
  const demand = appendUnit(formatPower(interval.mw, unit, formatter), unit);
  const time = formatter.formatRecentInstant(interval.startMs, nowMs);
  return isDemandCurrent(interval, nowMs)
    ? t`Demand is ${demand} now, as of ${time}.`
    : t`Demand was ${demand} at its last report (${time}).`;
}
