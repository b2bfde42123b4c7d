import { t } from '@lingui/core/macro';
import {
  burnsOilShale,
  CARBON_CITATIONS,
  CARBON_SOURCES,
  getCarbonFactor,
  getCarbonIntensity,
  hasLargeOtherShare,
  roundCarbonIntensity,
  type CarbonFactor,
  type CarbonSource,
} from '../../../domain/generation/carbon';
import {
  isIncomplete,
  type GenerationInterval,
  type GenerationMix,
} from '../../../domain/generation/generation';
import type { Country } from '../../../domain/places/Country';
import { groupBy } from '../../../domain/shared/groupBy';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit, type NumberFormatter } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { appendCoverageNote } from './coverage';
import { getInlineSourceName, getSourceName } from './sourceNames';

export const CARBON_UNIT = 'g CO₂/kWh' as const;

/** "410", to the nearest 10 g and without its unit. */
export function formatCarbonValue(gPerKWh: number | null, formatter: NumberFormatter): string {
  return formatter.formatNumber(gPerKWh === null ? null : roundCarbonIntensity(gPerKWh));
}

/** "410 g CO₂/kWh". */
export function formatCarbonIntensity(gPerKWh: number | null, formatter: NumberFormatter): string {
  return appendUnit(formatCarbonValue(gPerKWh, formatter), CARBON_UNIT);
}

export function getCarbonTitle(): string {
  return t({ message: 'Carbon intensity', comment: 'Emissions per kWh of electricity' });
}

export function getCarbonMeaning(): string {
  return t`An estimate of the greenhouse gases, as CO₂, from the power generated in the country, over the life cycle of its plants and fuels. Each source's factor is weighted by its output, and the result is rounded to 10 g. Imports are not counted, nor is "Other", which no one factor fits.`;
}

/** Null unless a large share of generation is left out. */
export function formatOtherShareNote(
  carbon: { otherPct?: number },
  formatter: NumberFormatter,
): string | null {
  if (!hasLargeOtherShare(carbon)) return null;
  const share = formatter.formatFixedPercent(carbon.otherPct!);
  return t({
    message: `Leaves out "Other", ${share} of generation.`,
    comment: 'Under a carbon intensity. "Other" is the name of an energy source',
  });
}

export function listCarbonQualifiers(isCarbonIncomplete: boolean): Qualifier[] {
  return isCarbonIncomplete ? ['estimate', 'incomplete'] : ['estimate'];
}

/** `intensity` is from `formatCarbonIntensity`. */
export function formatCarbonStatement(
  { area, intensity, period }: Record<'area' | 'intensity' | 'period', string>,
  isCarbonIncomplete: boolean,
): string {
  return isCarbonIncomplete
    ? t`${area}: reported generation had life-cycle emissions of about ${intensity} on ${period}`
    : t`${area}: electricity generation had life-cycle emissions of about ${intensity} on ${period}`;
}

/** One line for each publication, with the factors that come from it. */
export function listCarbonFactorSteps(countryCode: string, formatter: NumberFormatter): string[] {
  const getFactor = (source: CarbonSource): CarbonFactor => getCarbonFactor(source, countryCode);
  const sourcesByReference = groupBy(CARBON_SOURCES, (source) => getFactor(source).reference);
  const steps = [...sourcesByReference].map(([reference, sources]) => {
    const citation = CARBON_CITATIONS[reference];
    const factors = sources
      .map(
        (source) =>
          `${getInlineSourceName(source)} ${formatter.formatNumber(getFactor(source).gPerKWh)}`,
      )
      .join('; ');
    return t({
      message: `${citation}, in g/kWh: ${factors}`,
      comment: 'A publication, and a list of its emission factors: "solar 48; gas 490"',
    });
  });
  return burnsOilShale(countryCode)
    ? [...steps, t`Oil in this country is oil shale, so it has the factor of coal.`]
    : steps;
}

/** Each source's output times its factor, their mean, and where the factors come from. */
function listCarbonSteps(
  mix: GenerationMix,
  countryCode: string,
  formatter: NumberFormatter,
): string[] {
  const carbon = getCarbonIntensity(mix, countryCode);
  if (!carbon) return [];
  const { formatQuantity } = formatter;
  const sourceSteps = CARBON_SOURCES.flatMap((source) => {
    const mw = mix[source];
    if (!mw) return [];
    const { gPerKWh } = getCarbonFactor(source, countryCode);
    return `${getSourceName(source)}: ${formatQuantity(mw, 'MW')} × ${formatQuantity(gPerKWh, 'g/kWh')}`;
  });
  const total = formatQuantity(carbon.countedMw, 'MW');
  const intensity = formatCarbonIntensity(carbon.gPerKWh, formatter);
  return [
    ...sourceSteps,
    t`The sum of these ÷ ${total} ≈ ${intensity}`,
    ...listCarbonFactorSteps(countryCode, formatter),
  ];
}

/** `interval` can also be a mean, such as a day's, which `period` then names. */
export function describeCarbonIntensity(
  interval: GenerationInterval,
  country: Country,
  formatter: Formatter,
  period = formatter.formatFullInstant(interval.startMs),
): Figure | null {
  const carbon = getCarbonIntensity(interval.mix, country.code);
  if (!carbon) return null;
  const area = getAreaName(country.code);
  const intensity = formatCarbonIntensity(carbon.gPerKWh, formatter);
  return {
    title: getCarbonTitle(),
    areaName: area,
    headline: intensity,
    period,
    get meaning() {
      const sentences = [getCarbonMeaning(), formatOtherShareNote(carbon, formatter)];
      return appendCoverageNote(
        sentences.filter(Boolean).join(' '),
        country,
        interval.incompleteReason,
      );
    },
    get arithmetic() {
      return listCarbonSteps(interval.mix, country.code, formatter);
    },
    statement: formatCarbonStatement({ area, intensity, period }, isIncomplete(interval)),
    qualifiers: listCarbonQualifiers(isIncomplete(interval)),
  };
}
