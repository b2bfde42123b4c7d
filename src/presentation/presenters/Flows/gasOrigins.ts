import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { PointFlows } from '../../../domain/flows/flowTotals';
import type { GasRoute } from '../../../domain/gas/GasImport';
import { findGasRoute } from '../../../domain/gas/gasRoutes';
import type { Formatter } from '../../i18n/Formatter';
import { translate } from '../../i18n/translate';

/** For the routes whose producer is known and is not the neighbour. */
const ORIGIN_LABELS: Partial<Record<GasRoute, MessageDescriptor>> = {
  'russia-turkstream': msg`Russian gas, by TurkStream`,
  azerbaijan: msg({ message: 'Azerbaijani gas, by TAP', comment: 'The Trans Adriatic Pipeline' }),
};

export function findGasOriginLabel(pointId: string): string | undefined {
  const route = findGasRoute(pointId);
  const label = route && ORIGIN_LABELS[route];
  return label && translate(label);
}

/** Says how much of a border's flow is Russian, where TurkStream crosses it. */
export function findTurkStreamNote(
  points: readonly PointFlows[],
  formatter: Formatter,
): string | undefined {
  const net = points.find(({ pointId }) => findGasRoute(pointId) === 'russia-turkstream')?.net;
  if (!net) return undefined;
  const amount = formatter.formatAmount(Math.abs(net));
  return t`${amount} GWh/d is Russian gas, by TurkStream`;
}
