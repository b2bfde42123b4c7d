import { sum } from 'd3-array';
import type { Country } from '../../../src/domain/places/Country';
import { DAY_MS, floorInstant } from '../../../src/domain/time/durations';
import { clamp } from './math';
import { createNoise } from './noise';
import { getMeanOutput, type Technology } from './technologies';
import { createWeatherModel, getWinterIndex } from './weather';

export interface Dispatch {
  outputMw: Record<Technology, number>;
  pumpingMw: number;
  loadMw: number;
  /** Demand left for flexible plants, less its yearly mean, as a share of mean generation. */
  scarcity: number;
}

/** Weather drives the renewables, and flexible plants cover most of the remaining demand. */
export function createDispatchModel(
  seed: number,
  country: Country,
): (instantMs: number) => Dispatch {
  const mean = getMeanOutput(country.code);
  const meanTotalMw = sum(Object.values(mean));
  const meanFlexibleMw = mean.reservoir + mean.gas + mean.hardCoal + mean.lignite + mean.oil;
  const getWeather = createWeatherModel(seed, country);
  const getOutages = createNoise(seed, `outages/${country.code}`, 9 * DAY_MS);

  return (instantMs) => {
    const { sun, wind, water, demand } = getWeather(instantMs);
    const offshoreWind = 2.1 * Math.tanh(wind / 1.75);
    // Constant within a day, which gives ENTSO-E's compressed curves something to omit.
    const dayStartMs = floorInstant(instantMs, DAY_MS);
    const baseload = 1 + 0.12 * getWinterIndex(dayStartMs) - 0.04 * getOutages(dayStartMs);
    const shortfallMw =
      meanTotalMw * (demand - 1) -
      mean.solar * (sun - 1) -
      mean.windOnshore * (wind - 1) -
      mean.windOffshore * (offshoreWind - 1) -
      mean.runOfRiver * (water - 1) -
      (mean.nuclear + mean.biomass) * (baseload - 1);
    const scarcity = shortfallMw / meanTotalMw;
    const flexibility = Math.tanh((0.75 * shortfallMw) / meanFlexibleMw);
    return {
      outputMw: {
        solar: mean.solar * sun,
        windOnshore: mean.windOnshore * wind,
        windOffshore: mean.windOffshore * offshoreWind,
        runOfRiver: mean.runOfRiver * water,
        reservoir: mean.reservoir * (1 + 0.85 * flexibility),
        pumpedStorage: mean.pumpedStorage * clamp(8 * scarcity, 0, 5),
        biomass: mean.biomass * baseload,
        nuclear: mean.nuclear * baseload,
        gas: mean.gas * (1 + 0.85 * flexibility),
        hardCoal: mean.hardCoal * (1 + 0.9 * flexibility),
        lignite: mean.lignite * (1 + 0.7 * flexibility),
        oil: mean.oil * (1 + 0.7 * flexibility),
        waste: mean.waste,
        other: mean.other,
      },
      pumpingMw: mean.pumpedStorage * clamp(-9 * scarcity, 0, 5),
      loadMw: meanTotalMw * demand,
      scarcity,
    };
  };
}
