import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { FlowKind } from '../../../domain/flows/Flow';
import type { FlowBalance } from '../../../domain/flows/flowBalance';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit, countAmountDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { listBalanceSteps } from './balanceSteps';
import { listBalanceNotes, listFlowQualifiers } from './flowNotes';
import { formatFullFlowPeriod } from './flowPeriods';
import { findKnownGap, formatQualifiedArea } from './knownGaps';

const MEANINGS: Record<FlowKind, MessageDescriptor> = {
  power: msg`The electricity that physically crossed the borders, as the average over the reported part of the Central European day. It includes power in transit, so it differs from what was traded. Energy-Charts nets each border per interval, so its imports and exports are lower than ENTSO-E’s.`,
  gas: msg`The gas that physically crossed the borders during the gas day, from 06:00 to 06:00 Central European time. LNG counts as an import, and a neighbour is the last border crossed, not the producer. Values are provisional, an operator can report a false 0, and a new border point is not counted at once.`,
};

/** "+1,500 MW". */
export function formatNetBalance({ net, day }: FlowBalance, formatter: Formatter): string {
  return appendUnit(formatter.formatSignedAmount(net), day.unit);
}

function formatStatement(balance: FlowBalance, formatter: Formatter): string {
  const { day, verdict } = balance;
  const formatFlow = (value: number | null): string =>
    appendUnit(formatter.formatAmount(value), day.unit);
  const imported = formatFlow(balance.imports);
  const exported = formatFlow(balance.exports);
  const net = formatFlow(Math.abs(balance.net!));
  const area = formatQualifiedArea(balance.area, findKnownGap(balance));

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
    get meaning() {
      return [translate(MEANINGS[day.kind]), ...listBalanceNotes(balance)].join(' ');
    },
    get arithmetic() {
      return listBalanceSteps(
        balance,
        { unit: day.unit, countDecimals: countAmountDecimals },
        formatter,
      );
    },
    statement: formatStatement(balance, formatter),
    qualifiers: listFlowQualifiers(day, balance.isPartial),
  };
}
