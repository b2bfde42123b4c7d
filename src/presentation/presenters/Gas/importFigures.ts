import { t } from '@lingui/core/macro';
import {
  isPartialImportPeriod,
  sortOriginsByShare,
  type ImportComparison,
  type ImportPeriod,
  type OriginImports,
} from '../../../domain/gas/importShares';
import { EU_AREA } from '../../../domain/places/areas';
import type { CsvCell } from '../../../domain/shared/csv';
import type { Formatter } from '../../i18n/Formatter';
import { countAmountDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { computePercent, explainCalculation } from '../Common/calculation';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { formatLastGasDay } from './gasLabels';
import {
  formatOriginShare,
  getLngOriginNote,
  getOriginName,
  listImportCoverageNotes,
} from './importLabels';

function explainOriginShare(
  { gwhPerDay, sharePct }: OriginImports,
  totalGwhPerDay: number,
  formatter: Formatter,
): string {
  if (gwhPerDay === null) return t`Not reported`;
  if (sharePct === null) {
    const amount = formatter.formatAmount(-gwhPerDay);
    return t`a net export of ${amount} GWh/d from the EU, left out of the shares`;
  }
  return explainCalculation(
    {
      operands: [gwhPerDay, totalGwhPerDay],
      countDecimals: countAmountDecimals,
      formatExpression: (part, total) => `${part} ÷ ${total} GWh/d`,
      compute: computePercent,
      result: sharePct,
      formatResult: (pct) => formatter.formatPercent(pct),
    },
    formatter,
  );
}

export function formatImportStatement(recent: ImportPeriod, formatter: Formatter): string {
  const period = formatter.formatDateRange(recent);
  const shares = sortOriginsByShare(recent)
    .filter(({ sharePct }) => sharePct !== null)
    .map(({ origin, sharePct }) => `${getOriginName(origin)} ${formatter.formatPercent(sharePct)}`)
    .join('; ');
  return t({
    message: `EU gas imports by route, ${period}: ${shares}. LNG's origin is not published, and some is Russian`,
    comment: '{shares} is a list in the nominative: "LNG 44.0%; Norway 31.0%"',
  });
}

export function describeImportShares(comparison: ImportComparison, formatter: Formatter): Figure {
  const { recent } = comparison;
  const origins = sortOriginsByShare(recent);
  const largest = origins[0]!;
  return {
    title: t`Gas imports by route`,
    areaName: getAreaName(EU_AREA),
    headline: `${getOriginName(largest.origin)} ${formatOriginShare(largest, formatter)}`,
    period: formatter.formatDateRange(recent),
    meaning: [
      t`Each route's part of the gas that entered the EU, as energy, over the days on which every major entry point reported. The EU's own production is not counted.`,
      getLngOriginNote(),
      t`North Africa is Algeria and Libya. The United Kingdom is imports minus exports. The producer of gas via Turkey is unknown.`,
      ...listImportCoverageNotes(comparison),
    ].join(' '),
    arithmetic: origins.map(
      (imports) =>
        `${getOriginName(imports.origin)}: ${explainOriginShare(imports, recent.totalGwhPerDay!, formatter)}`,
    ),
    statement: formatImportStatement(recent, formatter),
    qualifiers: isPartialImportPeriod(recent) ? ['partial'] : [],
  };
}

function listPeriodRows(periodName: string, period: ImportPeriod): CsvCell[][] {
  return period.origins.map(({ origin, gwhPerDay, sharePct }) => [
    periodName,
    period.from,
    period.to,
    origin,
    toCsvNumber(gwhPerDay),
    toCsvNumber(sharePct),
    period.wholeDayCount,
    isPartialImportPeriod(period) ? 'partial' : null,
  ]);
}

export function tabulateImports(
  { recent, yearAgo }: ImportComparison,
  months: readonly ImportPeriod[],
  formatter: Formatter,
): DataTable {
  return {
    title: t`Gas imports by route`,
    areaName: getAreaName(EU_AREA),
    period: formatLastGasDay(formatter.formatFullDate(recent.to)),
    columns: ['period', 'from', 'to', 'route', 'gwhPerDay', 'sharePct', 'days', 'qualifier'],
    rows: [
      ...listPeriodRows('recent', recent),
      ...listPeriodRows('year-ago', yearAgo),
      ...months.flatMap((month) => listPeriodRows('month', month)),
    ],
    qualifiers: [],
  };
}
