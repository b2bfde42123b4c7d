import type { ImportOrigin } from '../../../domain/gas/importShares';
import { sourceColors } from './palette';

export const importColors: Record<ImportOrigin, string> = {
  lng: sourceColors.hydro,
  norway: sourceColors.wind_onshore,
  'north-africa': sourceColors.solar,
  uk: sourceColors.nuclear,
  'russia-pipeline': sourceColors.gas,
  azerbaijan: sourceColors.biomass,
  'turkiye-mixed': sourceColors.coal,
};
