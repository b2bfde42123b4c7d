import type { Country } from '../../../src/domain/places/Country';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { clamp } from './math';
import { createNoise } from './noise';

const YEAR_MS = 365.2425 * DAY_MS;
const RADIANS_PER_DEGREE = Math.PI / 180;
const AXIAL_TILT = 23.44 * RADIANS_PER_DEGREE;

/** Demand relative to the daily mean, for each hour from midnight to midnight. */
const HOURLY_DEMAND = [
  0.85, 0.81, 0.79, 0.79, 0.8, 0.85, 0.96, 1.06, 1.11, 1.12, 1.12, 1.12, 1.11, 1.09, 1.07, 1.06,
  1.07, 1.11, 1.14, 1.12, 1.06, 1.01, 0.96, 0.9, 0.85,
];

/** Factors whose yearly mean is about 1. */
export interface Weather {
  sun: number;
  wind: number;
  water: number;
  demand: number;
}

/** 1 on `peakDayOfYear`, and -1 half a year later. */
function getSeasonalWave(instantMs: number, peakDayOfYear: number): number {
  return Math.cos((2 * Math.PI * (instantMs - peakDayOfYear * DAY_MS)) / YEAR_MS);
}

/** 1 in mid-January, and -1 in mid-July. */
export function getWinterIndex(instantMs: number): number {
  return getSeasonalWave(instantMs, 15);
}

/** The sine of the sun's elevation, or 0 at night. */
function getSunHeight(solarTimeMs: number, latitudeDegrees: number): number {
  const latitude = latitudeDegrees * RADIANS_PER_DEGREE;
  const declination = AXIAL_TILT * getSeasonalWave(solarTimeMs, 171);
  const hourAngle = 2 * Math.PI * ((solarTimeMs % DAY_MS) / DAY_MS - 0.5);
  return Math.max(
    0,
    Math.sin(latitude) * Math.sin(declination) +
      Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle),
  );
}

function getDemandFactor(solarTimeMs: number): number {
  const hour = (solarTimeMs % DAY_MS) / HOUR_MS;
  const [before = 1, after = 1] = HOURLY_DEMAND.slice(Math.floor(hour), Math.floor(hour) + 2);
  // A smooth dip centred on Sunday 03:00. The epoch fell on a Thursday.
  const daysFromWeekendCentre = ((solarTimeMs / DAY_MS) % 7) - 3.125;
  const weekFactor = 1.04 - 0.15 * Math.exp(-(daysFromWeekendCentre ** 4));
  const seasonFactor = 1 + 0.1 * getWinterIndex(solarTimeMs);
  return (before + (after - before) * (hour % 1)) * weekFactor * seasonFactor;
}

export function createWeatherModel(
  seed: number,
  { code, centroid }: Country,
): (instantMs: number) => Weather {
  const getFront = createNoise(seed, 'front', 2.3 * DAY_MS);
  const getLocalWind = createNoise(seed, `wind/${code}`, 19 * HOUR_MS);
  const getGust = createNoise(seed, `gust/${code}`, 2.5 * HOUR_MS);
  const getClearness = createNoise(seed, `clearness/${code}`, 29 * HOUR_MS);
  const getRainfall = createNoise(seed, `rainfall/${code}`, 17 * DAY_MS);
  // The yearly mean of the sun's height falls almost linearly across Europe's latitudes.
  const meanSunHeight = 0.382 - 0.0042 * centroid.lat;

  return (instantMs) => {
    const solarTimeMs = instantMs + (centroid.lon / 15) * HOUR_MS;
    const winterIndex = getWinterIndex(instantMs);
    // Fronts cross the continent from west to east.
    const front = getFront(instantMs - centroid.lon * 1.5 * HOUR_MS);
    const windSpeed = 1 + 0.55 * front + 0.25 * getLocalWind(instantMs) + 0.04 * getGust(instantMs);
    const clearness = 1 + 0.35 * getClearness(instantMs);
    return {
      sun: (getSunHeight(solarTimeMs, centroid.lat) ** 1.2 / meanSunHeight) * clearness,
      wind: clamp(0.93 * windSpeed ** 2 * (1 + 0.33 * winterIndex), 0.05, 3),
      water: 1 + 0.22 * getSeasonalWave(instantMs, 150) + 0.15 * getRainfall(instantMs),
      demand: getDemandFactor(solarTimeMs),
    };
  };
}
