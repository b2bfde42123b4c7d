import type { CoalStock } from '../../../domain/reserves/CoalStock';
import type { Facility } from '../../../domain/reserves/Facility';
import type { MonthlyValue } from '../../../domain/reserves/Reserve';
import { formatDays, formatTonnage, formatVolume } from '../../../domain/format/amounts';
import { capitalize } from '../../../domain/format/text';
import { formatFullDate, formatMonth } from '../../../domain/format/times';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import { COVER_WINDOW_MONTHS } from '../../../domain/reserves/coalStocks';
import { formatFill } from '../../../domain/gas/gasFill';
import { formatEmergencyDays } from '../../../domain/reserves/oilStocks';
import { getFacilityFill } from '../../../domain/reserves/reserves';
import type { Figure } from '../Common/Figure';
import { explainFill } from '../Gas/gasFigures';

export const POOLED_STORAGE_NOTE = 'This entry stands for several sites, with one level for all.';

/** "hard coal" or "brown coal" where only that one is reported. */
export function findSoleCoalFuel({ fuels }: CoalStock): string | null {
  return fuels?.length === 1 ? `${fuels[0]} coal` : null;
}

export function describeStorageLevel(facility: Facility): Figure | null {
  const { name, country, level, levelDate, capacityUnit, pooled } = facility;
  if (level === null || levelDate === null) return null;
  const fillPct = getFacilityFill([facility]);
  const stored = formatVolume(level, capacityUnit);
  const capacity = formatVolume(facility.capacity, capacityUnit);
  const fill = formatFill(fillPct);
  const period = `gas day ${formatFullDate(levelDate)}`;
  const holding = `The gas storage ${pooled ? 'pool' : 'site'} ${name} in ${getAreaPhrase(country)} held ${stored} on ${period}`;
  const meaning =
    'The gas in this storage at the end of the gas day, against the most that it can hold for use.';
  return {
    title: 'Storage level',
    areaName: `${name}, ${getAreaName(country)}`,
    headline: fillPct === null ? stored : `${fill} full`,
    period: capitalize(period),
    meaning: pooled ? `${meaning} ${POOLED_STORAGE_NOTE}` : meaning,
    arithmetic: [
      fillPct === null
        ? `${stored} stored, as reported`
        : explainFill(level, facility.capacity, fillPct, capacityUnit),
    ],
    statement: fillPct === null ? holding : `${holding}, ${fill} of its ${capacity} capacity`,
    qualifiers: facility.estimated ? ['estimate'] : [],
  };
}

/** The fields of a figure that says what a country held at the end of a month. */
function describeHolding(
  country: string,
  month: string,
  holding: string,
  isEstimated = false,
): Pick<Figure, 'areaName' | 'period' | 'statement' | 'qualifiers'> {
  return {
    areaName: getAreaName(country),
    period: formatMonth(month),
    statement: `At the end of ${formatMonth(month)}, ${getAreaPhrase(country)} held ${holding}`,
    qualifiers: isEstimated ? ['estimate'] : [],
  };
}

export function describeOilStock(
  country: string,
  { value, period, estimated }: MonthlyValue,
): Figure {
  const headline = formatTonnage(value);
  return {
    ...describeHolding(country, period, `${headline} of oil`, estimated),
    title: 'National oil stock',
    headline,
    meaning:
      'The oil held anywhere in the country at the end of the month. No official source gives the stock of a single terminal, so the total is never split among them.',
    arithmetic: [`Closing stocks of crude oil + oil products = ${headline}`],
  };
}

export function describeOilCover(
  country: string,
  { value, period, estimated }: MonthlyValue,
): Figure {
  const headline = formatEmergencyDays(value);
  return {
    ...describeHolding(country, period, `emergency oil stocks for ${headline}`, estimated),
    title: 'National emergency cover',
    headline,
    meaning:
      'How long the country’s emergency oil stocks would last. EU law asks for 90 days of net imports or 61 days of consumption, depending on the state, so a figure under 90 need not be a shortfall.',
    arithmetic: [
      `Emergency stocks ÷ daily net imports or consumption = ${headline}, as published by Eurostat`,
    ],
  };
}

export function describeCoalStock(coal: CoalStock): Figure | null {
  if (coal.thousandTonnes === null) return null;
  const headline = formatTonnage(coal.thousandTonnes);
  const soleFuel = findSoleCoalFuel(coal);
  const meaning = 'The coal held anywhere in the country at the end of the month.';
  const holding = `${headline} of ${soleFuel ?? 'coal'}`;
  return {
    ...describeHolding(coal.country, coal.period, holding, coal.stockEstimated),
    title: 'Coal stock',
    headline,
    meaning: soleFuel ? `${meaning} Only ${soleFuel} is reported.` : meaning,
    arithmetic: [`Closing stocks of ${soleFuel ?? 'hard coal + brown coal'} = ${headline}`],
  };
}

export function describeCoalCover(coal: CoalStock): Figure | null {
  if (coal.daysCover === null) return null;
  const headline = formatDays(coal.daysCover);
  const holding = `${findSoleCoalFuel(coal) ?? 'coal'} for ${headline} of average use`;
  return {
    ...describeHolding(coal.country, coal.period, holding, coal.coverEstimated),
    title: 'Days of cover',
    headline,
    meaning:
      'How long the coal in stock would last at its average use, with no mining or imports. A kind of coal counts only if both its stock and its deliveries are reported.',
    arithmetic: [
      `In stock: ${formatTonnage(coal.thousandTonnes)}`,
      `Counted stock ÷ mean daily deliveries over ${COVER_WINDOW_MONTHS} months = ${headline}`,
    ],
  };
}
