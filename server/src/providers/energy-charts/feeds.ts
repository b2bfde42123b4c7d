import { POWER_FLOW_SCHEDULE } from '../../datasets/flows/powerFlowSchedule';
import { GENERATION_SCHEDULE } from '../../datasets/generation/generationSchedule';
import { PRICE_SCHEDULE } from '../../datasets/prices/priceSchedule';
import type { Feed } from '../../ingest/Feed';
import { energyChartsFlows, energyChartsGeneration, energyChartsPrices } from './endpoints';
import {
  ENERGY_CHARTS_PRICE_TERMS,
  ENERGY_CHARTS_TERMS,
  createEnergyChartsBucket,
} from './provider';

export const energyChartsPricesFeed: Feed = {
  ...PRICE_SCHEDULE,
  ...ENERGY_CHARTS_PRICE_TERMS,
  endpoint: energyChartsPrices,
  bucket: createEnergyChartsBucket(energyChartsPrices),
};

export const energyChartsGenerationFeed: Feed = {
  ...GENERATION_SCHEDULE,
  ...ENERGY_CHARTS_TERMS,
  endpoint: energyChartsGeneration,
  bucket: createEnergyChartsBucket(energyChartsGeneration),
};

export const energyChartsFlowsFeed: Feed = {
  ...POWER_FLOW_SCHEDULE,
  ...ENERGY_CHARTS_TERMS,
  endpoint: energyChartsFlows,
  bucket: createEnergyChartsBucket(energyChartsFlows),
};
