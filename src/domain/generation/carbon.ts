import { removeBinaryError } from '../shared/precision';
import { ENERGY_SOURCES, type EnergySource } from './GenerationSample';
import type { GenerationMix } from './generation';

/** `other` mixes pumped storage with unknown plants, so no factor fits it. */
export type CarbonSource = Exclude<EnergySource, 'other'>;

/** The publication that a factor comes from. */
export type CarbonReference = 'ipcc-2014' | 'unece-2021' | 'uk-post-2006';

export interface CarbonFactor {
  /** Life-cycle emissions in g CO2-eq per kWh. */
  gPerKWh: number;
  reference: CarbonReference;
}

/** An estimate for the power generated in a country. Imports are not traced. */
export interface CarbonIntensity {
  gPerKWh: number;
  /** The generation that `gPerKWh` is the mean of, which is all but `other`. */
  countedMw: number;
  /** The share of all generation that is left out as `other`. */
  otherPct: number;
}

/** Citations, which are never translated. */
export const CARBON_CITATIONS: Record<CarbonReference, string> = {
  'ipcc-2014': 'IPCC AR5 (2014), WG III, Annex III',
  'unece-2021': 'UNECE (2021)',
  'uk-post-2006': 'UK POST (2006)',
};

/** For Europe's fleet. The IPCC's 820 g describes a new plant. */
const COAL_FACTOR: CarbonFactor = { gPerKWh: 1000, reference: 'unece-2021' };

const CARBON_FACTORS: Record<CarbonSource, CarbonFactor> = {
  solar: { gPerKWh: 48, reference: 'ipcc-2014' },
  wind_onshore: { gPerKWh: 11, reference: 'ipcc-2014' },
  wind_offshore: { gPerKWh: 12, reference: 'ipcc-2014' },
  hydro: { gPerKWh: 24, reference: 'ipcc-2014' },
  biomass: { gPerKWh: 230, reference: 'ipcc-2014' },
  nuclear: { gPerKWh: 12, reference: 'ipcc-2014' },
  gas: { gPerKWh: 490, reference: 'ipcc-2014' },
  coal: COAL_FACTOR,
  // A lower bound, because neither the IPCC nor the UNECE gives lignite a factor.
  lignite: COAL_FACTOR,
  oil: { gPerKWh: 650, reference: 'uk-post-2006' },
};

const OIL_SHALE_COUNTRY_CODE = 'EE';
const DISPLAY_STEP_G_PER_KWH = 10;
const MAX_UNMENTIONED_OTHER_PCT = 10;

export const CARBON_SOURCES: readonly CarbonSource[] = ENERGY_SOURCES.filter(
  (source) => source !== 'other',
);

/** Whether the country's `oil` is oil shale, which has the factor of coal. */
export function burnsOilShale(countryCode: string): boolean {
  return countryCode === OIL_SHALE_COUNTRY_CODE;
}

export function getCarbonFactor(source: CarbonSource, countryCode: string): CarbonFactor {
  return source === 'oil' && burnsOilShale(countryCode) ? COAL_FACTOR : CARBON_FACTORS[source];
}

/** The factors weighted by generation. Null if no source with a factor generated anything. */
export function getCarbonIntensity(
  mix: GenerationMix,
  countryCode: string,
): CarbonIntensity | null {
  let countedMw = 0;
  let kgPerHour = 0;
  for (const source of CARBON_SOURCES) {
    const mw = mix[source];
    if (!mw) continue;
    countedMw += mw;
    kgPerHour += mw * getCarbonFactor(source, countryCode).gPerKWh;
  }
  if (countedMw <= 0) return null;
  const otherMw = mix.other ?? 0;
  const totalMw = countedMw + otherMw;
  return {
    gPerKWh: removeBinaryError(kgPerHour / countedMw),
    countedMw: removeBinaryError(countedMw),
    otherPct: totalMw > 0 ? removeBinaryError((otherMw * 100) / totalMw) : 0,
  };
}

/** The value to display. The factors do not support a finer one. */
export function roundCarbonIntensity(gPerKWh: number): number {
  return Math.round(gPerKWh / DISPLAY_STEP_G_PER_KWH) * DISPLAY_STEP_G_PER_KWH;
}

/** Whether the figure must say how much generation it leaves out. */
export function hasLargeOtherShare({ otherPct = 0 }: { otherPct?: number }): boolean {
  return otherPct > MAX_UNMENTIONED_OTHER_PCT;
}
