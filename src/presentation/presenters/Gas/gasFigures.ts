import { t } from '@lingui/core/macro';
import type { GasFill } from '../../../domain/gas/gasFill';
import type { Formatter } from '../../i18n/Formatter';
import { countTWhDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { computePercent, explainCalculation } from '../Common/calculation';
import { selectGapMessage } from './fillGaps';
import { formatFill, formatGasDay, formatPoints } from './gasLabels';

/** The source gives a fill with this many decimals. */
export const REPORTED_FILL_DECIMALS = 2;

interface FillInputs {
  level: number | null;
  capacity: number | null;
  fullPct: number;
  /** Defaults to TWh. */
  unit?: string;
}

export function explainFill(
  { level, capacity, fullPct, unit = 'TWh' }: FillInputs,
  formatter: Formatter,
): string {
  if (level === null || !capacity) {
    const fill = formatFill(fullPct, formatter);
    return t`${fill} full, as reported`;
  }
  return explainCalculation(
    {
      operands: [level, capacity],
      countDecimals: countTWhDecimals,
      formatExpression: (stored, total) =>
        t`${stored} ${unit} stored ÷ ${total} ${unit} of capacity`,
      compute: computePercent,
      result: fullPct,
      formatResult: (resultPct) => formatFill(resultPct, formatter),
    },
    formatter,
  );
}

export function explainFillGap(
  fullPct: number,
  referencePct: number,
  gapPoints: number,
  formatter: Formatter,
): string {
  return explainCalculation(
    {
      operands: [fullPct, referencePct],
      countDecimals: () => REPORTED_FILL_DECIMALS,
      formatExpression: (fill, reference) => `${fill} − ${reference}`,
      compute: (fill, reference) => fill - reference,
      result: gapPoints,
      formatResult: (points) => formatPoints(points, formatter),
    },
    formatter,
  );
}

/** Empty where last year's fill is unknown. */
export function listYearGapSteps(
  { fullPct, fullPctYearAgo, pointsVsYearAgo }: GasFill,
  formatter: Formatter,
): string[] {
  if (pointsVsYearAgo === null) return [];
  const calculation = explainFillGap(fullPct, fullPctYearAgo!, pointsVsYearAgo, formatter);
  return [t`Against last year: ${calculation}`];
}

export function formatFillStatement(
  day: Pick<GasFill, 'area' | 'gasDay' | 'fullPct' | 'pointsVsYearAgo'>,
  formatter: Formatter,
): string {
  const area = getAreaName(day.area);
  const fill = formatFill(day.fullPct, formatter);
  const date = formatter.formatFullDate(day.gasDay);
  if (day.pointsVsYearAgo === null)
    return t`${area}: gas storage was ${fill} full on gas day ${date}`;
  return selectGapMessage(
    day.pointsVsYearAgo,
    {
      above: (points) =>
        t`${area}: gas storage was ${fill} full on gas day ${date}, ${points} points above a year earlier`,
      below: (points) =>
        t`${area}: gas storage was ${fill} full on gas day ${date}, ${points} points below a year earlier`,
      level: t`${area}: gas storage was ${fill} full on gas day ${date}, level with a year earlier`,
    },
    formatter,
  );
}

export function describeGasFill(fill: GasFill, formatter: Formatter): Figure {
  const { fullPct, gasInStorageTWh: level, workingGasVolumeTWh: capacity } = fill;
  return {
    title: t`Gas storage`,
    areaName: getAreaName(fill.area),
    headline: formatFill(fullPct, formatter),
    period: formatGasDay(formatter.formatFullDate(fill.gasDay)),
    meaning: t`How full underground gas storage was at the end of the gas day, which runs from 06:00 to 06:00 Central European time. The EU target is 90% at some time between 1 October and 1 December.`,
    arithmetic: [
      explainFill({ level, capacity, fullPct }, formatter),
      ...listYearGapSteps(fill, formatter),
    ],
    statement: formatFillStatement(fill, formatter),
    qualifiers: fill.estimated ? ['estimate'] : [],
  };
}
