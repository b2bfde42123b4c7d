import { t } from '@lingui/core/macro';
import {
  getRenewableShare,
  isIncomplete,
  listMixSlices,
  RENEWABLE_SOURCES,
  RENEWABLE_THRESHOLDS,
  sumSources,
  type GenerationInterval,
  type GenerationMix,
} from '../../../domain/generation/generation';
import type { Country } from '../../../domain/places/Country';
import type { Formatter } from '../../i18n/Formatter';
import type { NumberFormatter } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { computePercent, explainCalculation } from '../Common/calculation';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable, Figure } from '../Common/Figure';
import { appendCoverageNote, getCoverageNote, listIntervalQualifiers } from './coverage';
import { getInlineSourceName, getSourceName } from './sourceNames';

const QUOTED_SOURCE_COUNT = 3;

export function formatRenewableShare(
  sharePct: number | null,
  { formatPercent }: NumberFormatter,
): string {
  return formatPercent(sharePct, RENEWABLE_THRESHOLDS);
}

export function formatShareStatement(
  { area, share, period }: Record<'area' | 'share' | 'period', string>,
  isShareIncomplete: boolean,
): string {
  return isShareIncomplete
    ? t`${area}: renewables made up ${share} of reported generation on ${period}`
    : t`${area}: renewables made up ${share} of electricity generation on ${period}`;
}

export function explainRenewableShare(
  renewable: number,
  total: number,
  sharePct: number,
  formatter: NumberFormatter,
  unit: 'MW' | 'GWh' = 'MW',
): string {
  return explainCalculation(
    {
      operands: [renewable, total],
      countDecimals: () => (unit === 'GWh' ? 2 : 0),
      formatExpression: (part, whole) => t`${part} ${unit} renewable ÷ ${whole} ${unit} in all`,
      compute: computePercent,
      result: sharePct,
      formatResult: (pct) => formatRenewableShare(pct, formatter),
    },
    formatter,
  );
}

/** "1,200 ÷ 4,000 MW = 30.0%", for a source or a group. `thresholds` is as in `formatPercent`. */
export function explainMixShare(
  { mw, sharePct }: { mw: number; sharePct: number },
  mix: GenerationMix,
  formatter: NumberFormatter,
  thresholds?: readonly number[],
): string {
  return explainCalculation(
    {
      operands: [mw, sumSources(mix)!],
      countDecimals: () => 0,
      formatExpression: (part, total) => `${part} ÷ ${total} MW`,
      compute: computePercent,
      result: sharePct,
      formatResult: (pct) => formatter.formatPercent(pct, thresholds),
    },
    formatter,
  );
}

export function describeRenewableShare(
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
): Figure | null {
  const { startMs, mix, incompleteReason } = interval;
  const sharePct = getRenewableShare(mix);
  if (sharePct === null) return null;
  const area = getAreaName(country.code);
  const share = formatRenewableShare(sharePct, formatter);
  const period = formatter.formatFullInstant(startMs);
  const definition = t`The part of the electricity generated in the country that comes from solar, wind, hydro and biomass. Pumped storage, geothermal and waste are not counted as renewable, and imports do not count at all.`;
  const verdictNote = incompleteReason
    ? getCoverageNote(country, incompleteReason)
    : t`The light is green from 50%, amber from 30% and red below that.`;
  return {
    title: t`Renewable share`,
    areaName: area,
    headline: share,
    period,
    meaning: `${definition} ${verdictNote}`,
    arithmetic: [
      explainRenewableShare(
        sumSources(mix, RENEWABLE_SOURCES)!,
        sumSources(mix)!,
        sharePct,
        formatter,
      ),
    ],
    statement: formatShareStatement({ area, share, period }, isIncomplete(interval)),
    qualifiers: listIntervalQualifiers(interval),
  };
}

export function describeMix(
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
): Figure {
  const { startMs, mix, incompleteReason } = interval;
  const slices = listMixSlices(mix);
  const area = getAreaName(country.code);
  const total = formatter.formatQuantity(sumSources(mix), 'MW');
  const period = formatter.formatFullInstant(startMs);
  const shares = slices
    .filter(({ mw }) => mw > 0)
    .slice(0, QUOTED_SOURCE_COUNT)
    .map(
      ({ source, sharePct }) =>
        `${getInlineSourceName(source)} ${formatter.formatPercent(sharePct)}`,
    )
    .join(', ');
  return {
    title: t`Generation mix`,
    areaName: area,
    headline: total,
    period,
    get meaning() {
      const meaning = incompleteReason
        ? t`What each source fed into the public grid in the newest reported interval. "Other" holds pumped storage, batteries, waste and geothermal.`
        : t`What each source fed into the public grid in the newest fully reported interval. "Other" holds pumped storage, batteries, waste and geothermal.`;
      return appendCoverageNote(meaning, country, incompleteReason);
    },
    get arithmetic() {
      return slices.map(
        (slice) => `${getSourceName(slice.source)}: ${explainMixShare(slice, mix, formatter)}`,
      );
    },
    statement: incompleteReason
      ? t({
          message: `${area}: reported generation was ${total} on ${period}, led by ${shares}`,
          comment: '{shares} is a list in the nominative: "gas 60%, solar 10%"',
        })
      : t({
          message: `${area}: electricity generation was ${total} on ${period}, led by ${shares}`,
          comment: '{shares} is a list in the nominative: "gas 60%, solar 10%"',
        }),
    qualifiers: listIntervalQualifiers(interval),
  };
}

/** "10,000 MW at 14:15". */
export function formatMixFooter(
  { mix, startMs }: GenerationInterval,
  nowMs: number,
  formatter: Formatter,
): string {
  const total = formatter.formatQuantity(sumSources(mix), 'MW');
  const time = formatter.formatRecentInstant(startMs, nowMs);
  return t({ message: `${total} at ${time}`, comment: 'Like "10,000 MW at 14:15"' });
}

export function tabulateMix(
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
): DataTable {
  const { startMs, mix } = interval;
  const timestamp = new Date(startMs).toISOString();
  return {
    title: t`Generation mix`,
    areaName: getAreaName(country.code),
    period: formatter.formatFullInstant(startMs),
    columns: ['country', 'timestamp', 'source', 'mw', 'sharePct'],
    rows: listMixSlices(mix).map(({ source, mw, sharePct }) => [
      country.code,
      timestamp,
      source,
      mw,
      toCsvNumber(sharePct),
    ]),
    qualifiers: listIntervalQualifiers(interval),
  };
}
