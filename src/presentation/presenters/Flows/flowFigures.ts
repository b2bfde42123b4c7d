import type { FlowKind } from '../../../domain/flows/Flow';
import { formatAmount, formatSignedAmount } from '../../../domain/format/amounts';
import { appendUnit } from '../../i18n/numberFormatter';
import { capitalize } from '../../../domain/format/text';
import { formatDate, formatFullDate, formatRecentDate } from '../../../domain/format/times';
import { type DeviceTime } from '../../../domain/time/DeviceTime';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import type { FlowBalance, FlowRanking } from '../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../domain/flows/flowDay';
import { explainCalculation } from '../Common/calculation';
import type { DataTable, Figure } from '../Common/Figure';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { findOmittedNeighbour, listBalanceNotes } from './flowNotes';

export const FLOW_KIND_NAMES: Record<FlowKind, string> = { power: 'electricity', gas: 'gas' };

const MEANINGS: Record<FlowKind, string> = {
  power:
    'The electricity that physically crossed the borders, as the average over the reported part of the Central European day. It includes power in transit, so it differs from what was traded.',
  gas: 'The gas that physically crossed the borders during the gas day, from 06:00 to 06:00 Central European time. LNG counts as an import, and a neighbour is the last border crossed, not the producer.',
};

/** `isPartial` is the whole day's, or one balance's. */
export function listFlowQualifiers(day: FlowDay, isPartial: boolean): Qualifier[] {
  const qualifiers: Qualifier[] = day.isRunning ? ['running'] : [];
  return isPartial ? [...qualifiers, 'partial'] : qualifiers;
}

/** "Daily average, Wed 6 Jan", "Average so far, Thu 7 Jan" or "Gas day Tue 5 Jan". */
export function formatFlowPeriod({ kind, date, isRunning }: FlowDay, time: DeviceTime): string {
  const label = `${formatDate(date, 'ddd')} ${formatRecentDate(date, time)}`;
  if (kind === 'gas') return `Gas day ${label}${isRunning ? ' so far' : ''}`;
  return `${isRunning ? 'Average so far' : 'Daily average'}, ${label}`;
}

function formatFullPeriod({ kind, date }: FlowDay): string {
  return `${kind === 'gas' ? 'gas day ' : ''}${formatFullDate(date)}`;
}

function formatSum(balance: FlowBalance, direction: 'imports' | 'exports'): string {
  const total = appendUnit(formatAmount(balance[direction]), balance.day.unit);
  const terms = balance.borders
    .filter((border) => border[direction] !== null && border[direction] !== 0)
    .map((border) => `${getAreaName(border.neighbour)} ${formatAmount(border[direction])}`);
  return `${capitalize(direction)}: ${terms.length > 0 ? `${terms.join(' + ')} = ` : ''}${total}`;
}

function explainNet(balance: FlowBalance, net: number): string {
  return explainCalculation({
    operands: [balance.imports!, balance.exports!],
    formatOperand: formatAmount,
    formatExpression: (imported, exported) => `${imported} − ${exported}`,
    compute: (imported, exported) => imported - exported,
    result: net,
    formatResult: (value) => `${formatSignedAmount(value)} ${balance.day.unit}`,
  });
}

function formatStatement(balance: FlowBalance, net: number): string {
  const { area, day, verdict } = balance;
  const formatFlow = (value: number | null): string => appendUnit(formatAmount(value), day.unit);
  const average = day.kind === 'power' ? 'an average of ' : '';
  const omittedNeighbour = findOmittedNeighbour(balance);
  return [
    `On ${formatFullPeriod(day)}`,
    `${getAreaPhrase(area)} imported ${average}${formatFlow(balance.imports)} of ${FLOW_KIND_NAMES[day.kind]} and exported ${formatFlow(balance.exports)}`,
    verdict && verdict !== 'balanced' && `making it a ${verdict} of ${formatFlow(Math.abs(net))}`,
    omittedNeighbour && `not counting ${omittedNeighbour}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeFlowBalance(balance: FlowBalance): Figure | null {
  const { area, day, net } = balance;
  if (net === null) return null;
  const headline = `${formatSignedAmount(net)} ${day.unit}`;
  return {
    title: `${capitalize(FLOW_KIND_NAMES[day.kind])} balance`,
    areaName: getAreaName(area),
    headline,
    period: capitalize(formatFullPeriod(day)),
    meaning: [MEANINGS[day.kind], ...listBalanceNotes(balance)].join(' '),
    arithmetic: [
      formatSum(balance, 'imports'),
      formatSum(balance, 'exports'),
      `Net: ${explainNet(balance, net)}`,
      'Each sum is worked out before rounding.',
    ],
    statement: formatStatement(balance, net),
    qualifiers: listFlowQualifiers(day, balance.isPartial),
  };
}

export function tabulateFlowRanking(day: FlowDay, { ranked, unranked }: FlowRanking): DataTable {
  const unit = day.kind === 'power' ? 'MW' : 'GWhPerDay';
  const measures = ['imports', 'exports', 'net'] as const;
  const measureColumns = measures.map((measure) => measure + unit);
  return {
    title: `Net ${FLOW_KIND_NAMES[day.kind]} imports`,
    areaName: 'Europe',
    period: capitalize(formatFullPeriod(day)),
    columns: ['rank', 'country', 'date', ...measureColumns, 'status', 'caveat'],
    rows: [...ranked, ...unranked].map((balance, index) => [
      index < ranked.length ? index + 1 : null,
      balance.area,
      day.date,
      ...measures.map((measure) => balance[measure]),
      balance.isPartial ? 'partial' : balance.verdict,
      listBalanceNotes(balance).join(' '),
    ]),
    qualifiers: listFlowQualifiers(day, false),
  };
}
