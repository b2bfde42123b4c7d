import {
  eurostatCoal,
  eurostatGasConsumption,
  eurostatHouseholdPrices,
  eurostatOil,
} from './endpoints';
import { declareEurostatFeed } from './provider';

export const eurostatGasConsumptionFeed = declareEurostatFeed({
  endpoint: eurostatGasConsumption,
  datasetCodes: ['nrg_cb_gasm'],
  changeNote: 'Units converted and days of supply computed by this app.',
});

export const eurostatHouseholdPricesFeed = declareEurostatFeed({
  endpoint: eurostatHouseholdPrices,
  datasetCodes: ['nrg_pc_204'],
  changeNote: 'Units converted.',
  maxAgeMonths: 18,
});

export const eurostatCoalFeed = declareEurostatFeed({
  endpoint: eurostatCoal,
  datasetCodes: ['nrg_cb_sffm'],
  changeNote: 'Fuels added up and days of cover computed by this app.',
});

export const eurostatOilFeed = declareEurostatFeed({
  endpoint: eurostatOil,
  datasetCodes: ['nrg_stk_oilm', 'nrg_stk_oem'],
  changeNote: 'Crude oil and products added up by this app.',
});
