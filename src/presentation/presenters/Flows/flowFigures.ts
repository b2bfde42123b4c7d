import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { FlowKind } from '../../../domain/flows/Flow';
import type { FlowBalance } from '../../../domain/flows/flowBalance';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit, countAmountDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';
import { listBalanceNotes, listFlowQualifiers } from './flowNotes';
import { formatFullFlowPeriod } from './flowPeriods';
import { findKnownGap } from './knownGaps';

const MEANINGS: Record<FlowKind, MessageDescriptor> = {
  power: msg`The electricity that physically crossed the borders, as the average over the reported part of the Central European day. It includes power in transit, so it differs from what was traded. Energy-Charts nets each border per interval, so its imports and exports are lower than ENTSO-E’s.`,
  gas: msg`The gas that physically crossed the borders during the gas day, from 06:00 to 06:00 Central European time. LNG counts as an import, and a neighbour is the last border crossed, not the producer. Values are provisional, an operator can report a false 0, and a new border point is not counted at once.`,
};

/** "+1,500 MW". */
export function formatNetBalance({ net, day }: FlowBalance, formatter: Formatter): string {
  return appendUnit(formatter.formatSignedAmount(net), day.unit);
}

function explainSum(
  balance: FlowBalance,
  direction: 'imports' | 'exports',
  { formatAmount }: Formatter,
): string {
  const total = appendUnit(formatAmount(balance[direction]), balance.day.unit);
  const terms = balance.borders
    .filter((border) => border[direction] !== null && border[direction] !== 0)
    .map((border) => `${getAreaName(border.neighbour)} ${formatAmount(border[direction])}`);
  const calculation = terms.length > 0 ? `${terms.join(' + ')} = ${total}` : total;
  return direction === 'imports' ? t`Imports: ${calculation}` : t`Exports: ${calculation}`;
}

function explainNet(balance: FlowBalance, formatter: Formatter): string {
  const calculation = explainCalculation(
    {
      operands: [balance.imports!, balance.exports!],
      countDecimals: countAmountDecimals,
      formatExpression: (imported, exported) => `${imported} − ${exported}`,
      compute: (imported, exported) => imported - exported,
      result: balance.net!,
      formatResult: (net) => formatNetBalance({ ...balance, net }, formatter),
    },
    formatter,
  );
  return t({ message: `Net: ${calculation}`, comment: 'Imports minus exports' });
}

function formatStatement(balance: FlowBalance, formatter: Formatter): string {
  const { day, verdict } = balance;
  const formatFlow = (value: number | null): string =>
    appendUnit(formatter.formatAmount(value), day.unit);
  const imported = formatFlow(balance.imports);
  const exported = formatFlow(balance.exports);
  const net = formatFlow(Math.abs(balance.net!));
  const gapLabel = findKnownGap(balance)?.label;
  const area = getAreaName(balance.area) + (gapLabel ? ` (${translate(gapLabel)})` : '');

  if (day.kind === 'gas') {
    const date = formatter.formatFullDate(day.date);
    switch (verdict) {
      case 'importer':
        return t`${area}, gas day ${date}: gas imports were ${imported} and exports ${exported}, making the country a net importer of ${net}`;
      case 'exporter':
        return t`${area}, gas day ${date}: gas imports were ${imported} and exports ${exported}, making the country a net exporter of ${net}`;
      default:
        return t`${area}, gas day ${date}: gas imports were ${imported} and exports ${exported}`;
    }
  }
  const period = formatFullFlowPeriod(day, formatter);
  switch (verdict) {
    case 'importer':
      return t`${area}, ${period}: electricity imports averaged ${imported} and exports ${exported}, making the country a net importer of ${net}`;
    case 'exporter':
      return t`${area}, ${period}: electricity imports averaged ${imported} and exports ${exported}, making the country a net exporter of ${net}`;
    default:
      return t`${area}, ${period}: electricity imports averaged ${imported} and exports ${exported}`;
  }
}

export function describeFlowBalance(balance: FlowBalance, formatter: Formatter): Figure | null {
  const { area, day, net } = balance;
  if (net === null) return null;
  return {
    title: day.kind === 'power' ? t`Electricity balance` : t`Gas balance`,
    areaName: getAreaName(area),
    headline: formatNetBalance(balance, formatter),
    period: formatFullFlowPeriod(day, formatter),
    meaning: [translate(MEANINGS[day.kind]), ...listBalanceNotes(balance)].join(' '),
    arithmetic: [
      explainSum(balance, 'imports', formatter),
      explainSum(balance, 'exports', formatter),
      explainNet(balance, formatter),
      t`Each sum is worked out before rounding.`,
    ],
    statement: formatStatement(balance, formatter),
    qualifiers: listFlowQualifiers(day, balance.isPartial),
  };
}
