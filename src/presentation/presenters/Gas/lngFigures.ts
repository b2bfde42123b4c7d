import { t } from '@lingui/core/macro';
import type { LngDay } from '../../../domain/gas/LngDay';
import type { LngYear } from '../../../domain/gas/lngYear';
import type { Formatter } from '../../i18n/Formatter';
import { countTWhDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { computePercent, explainCalculation } from '../Common/calculation';
import type { DataTable, Figure } from '../Common/Figure';
import { formatGasDay, formatLastGasDay } from './gasLabels';
import { getLngOriginNote } from './importLabels';

export function getSendOutLabel(): string {
  return t({
    message: 'Send-out',
    comment: 'The gas that LNG terminals feed into the grid. Keep it short',
  });
}

function listLngSteps({ newest, utilisationPct }: LngYear, formatter: Formatter): string[] {
  const { inventoryTWh, capacityTWh, fullPct, sendOutTWh, sendOutCapacityTWh } = newest;
  const percentage = {
    countDecimals: countTWhDecimals,
    compute: computePercent,
    formatResult: (pct: number): string => formatter.formatPercent(pct),
  };
  const steps: string[] = [];
  if (fullPct !== null && inventoryTWh !== null && capacityTWh) {
    const fillStep = explainCalculation(
      {
        ...percentage,
        operands: [inventoryTWh, capacityTWh],
        formatExpression: (stored, total) => t`${stored} TWh in tanks ÷ ${total} TWh of capacity`,
        result: fullPct,
      },
      formatter,
    );
    steps.push(fillStep);
  }
  if (utilisationPct === null) {
    return [...steps, t`The share of capacity needs both the send-out and its capacity.`];
  }
  const utilisationStep = explainCalculation(
    {
      ...percentage,
      operands: [sendOutTWh!, sendOutCapacityTWh!],
      formatExpression: (sent, total) => t`${sent} TWh sent out ÷ ${total} TWh of daily capacity`,
      result: utilisationPct,
    },
    formatter,
  );
  return [...steps, utilisationStep];
}

export function formatLngStatement(day: LngDay, formatter: Formatter): string {
  const area = getAreaName(day.area);
  const date = formatter.formatFullDate(day.gasDay);
  const fill = formatter.formatPercent(day.fullPct);
  const sent = formatter.formatTWh(day.sendOutTWh);
  if (day.sendOutTWh === null) return t`${area}: LNG tanks were ${fill} full on gas day ${date}`;
  if (day.fullPct === null)
    return t`${area}: LNG terminals sent out ${sent} TWh on gas day ${date}`;
  return t`${area}: LNG terminals sent out ${sent} TWh on gas day ${date}, and their tanks were ${fill} full`;
}

export function describeLng(lngYear: LngYear, formatter: Formatter): Figure {
  const { newest } = lngYear;
  const fill = formatter.formatPercent(newest.fullPct);
  const sent = formatter.formatTWh(newest.sendOutTWh);
  const headlines = [
    newest.sendOutTWh !== null && t`${sent} TWh sent out`,
    newest.fullPct !== null && t`Tanks ${fill} full`,
  ];
  return {
    title: t`LNG terminals`,
    areaName: getAreaName(newest.area),
    headline: headlines.filter(Boolean).join('\n'),
    period: formatGasDay(formatter.formatFullDate(newest.gasDay)),
    meaning: [
      t`Liquefied natural gas arrives by ship, waits in tanks and is sent out into the grid. The tank level swings with each ship, so it has no target and stays out of days of supply. Send-out can exceed the stated capacity.`,
      getLngOriginNote(),
    ].join(' '),
    arithmetic: listLngSteps(lngYear, formatter),
    statement: formatLngStatement(newest, formatter),
    qualifiers: newest.estimated ? ['estimate'] : [],
  };
}

export function tabulateLng({ newest, days }: LngYear, formatter: Formatter): DataTable {
  return {
    title: t`LNG terminals`,
    areaName: getAreaName(newest.area),
    period: formatLastGasDay(formatter.formatFullDate(newest.gasDay)),
    columns: ['area', 'gasDay', 'sendOutTWh', 'sendOutCapacityTWh', 'fullPct', 'qualifier'],
    rows: days.map((day) => [
      newest.area,
      day.gasDay,
      day.sendOutTWh,
      day.sendOutCapacityTWh,
      day.fullPct,
      day.estimated ? 'estimate' : null,
    ]),
    qualifiers: [],
  };
}
