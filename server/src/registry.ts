// The only list of the server's datasets and providers. An id without an entry is a type error.
import type { DatasetId, ProviderId } from '../../src/domain/sources/Provider';
import type { Dataset } from './datasets/Dataset';
import { coalDataset } from './datasets/coal/coalDataset';
import { facilitiesDataset } from './datasets/facilities/facilitiesDataset';
import { flowsDataset } from './datasets/flows/flowsDataset';
import { forecastDataset } from './datasets/forecast/forecastDataset';
import { fuelDataset } from './datasets/fuel/fuelDataset';
import { gasDataset } from './datasets/gas/gasDataset';
import { gasConsumptionDataset } from './datasets/gas-consumption/gasConsumptionDataset';
import { gasImportsDataset } from './datasets/gas-imports/gasImportsDataset';
import { generationDataset } from './datasets/generation/generationDataset';
import { householdPricesDataset } from './datasets/household-prices/householdPricesDataset';
import { lngDataset } from './datasets/lng/lngDataset';
import { lngTerminalsDataset } from './datasets/lng-terminals/lngTerminalsDataset';
import { loadDataset } from './datasets/load/loadDataset';
import { oilDataset } from './datasets/oil/oilDataset';
import { pricesDataset } from './datasets/prices/pricesDataset';
import { ratesDataset } from './datasets/rates/ratesDataset';
import type { Feed } from './ingest/Feed';
import {
  energyChartsFlowsFeed,
  energyChartsGenerationFeed,
  energyChartsPricesFeed,
} from './providers/energy-charts/feeds';
import { energyChartsForecastFeed } from './providers/energy-charts/forecastFeed';
import { ENERGY_CHARTS_ADDRESSES } from './providers/energy-charts/provider';
import { entsoeFlowsFeed, entsoeGenerationFeed, entsoePricesFeed } from './providers/entsoe/feeds';
import { entsoeLoadFeed } from './providers/entsoe/loadFeed';
import { ENTSOE_ADDRESSES } from './providers/entsoe/provider';
import { entsogFlowsFeed } from './providers/entsog/feeds';
import { entsogGasImportsFeed } from './providers/entsog/gasImportsFeed';
import { ENTSOG_ADDRESSES } from './providers/entsog/provider';
import {
  eurostatCoalFeed,
  eurostatGasConsumptionFeed,
  eurostatHouseholdPricesFeed,
  eurostatOilFeed,
} from './providers/eurostat/feeds';
import { EUROSTAT_ADDRESSES } from './providers/eurostat/provider';
import { gieFacilitiesFeed, gieGasFeed } from './providers/gie/feeds';
import { GIE_ADDRESSES } from './providers/gie/provider';
import { gieAlsiLngFeed } from './providers/gie-alsi/lngFeed';
import { gieAlsiLngTerminalsFeed } from './providers/gie-alsi/lngTerminalsFeed';
import { GIE_ALSI_ADDRESSES } from './providers/gie-alsi/provider';
import { oilBulletinFuelFeed } from './providers/oil-bulletin/feeds';
import { OIL_BULLETIN_ADDRESSES } from './providers/oil-bulletin/provider';
import { ECB_ADDRESSES } from './providers/ecb/provider';
import { ecbRatesFeed } from './providers/ecb/ratesFeed';
import { energinetPricesFeed } from './providers/energinet/pricesFeed';
import { ENERGINET_ADDRESSES } from './providers/energinet/provider';
import { omiePricesFeed } from './providers/omie/pricesFeed';
import { OMIE_ADDRESSES } from './providers/omie/provider';

interface Provider {
  /** The name and default of each address setting. */
  addresses: Record<`${string}_URL`, string>;
  feeds: readonly Feed[];
}

/** /docs lists the routes in this order. */
export const DATASETS = {
  prices: pricesDataset,
  generation: generationDataset,
  load: loadDataset,
  forecast: forecastDataset,
  gas: gasDataset,
  'gas-imports': gasImportsDataset,
  lng: lngDataset,
  'lng-terminals': lngTerminalsDataset,
  flows: flowsDataset,
  facilities: facilitiesDataset,
  'gas-consumption': gasConsumptionDataset,
  coal: coalDataset,
  oil: oilDataset,
  'household-prices': householdPricesDataset,
  fuel: fuelDataset,
  rates: ratesDataset,
} satisfies { [Id in DatasetId]: Dataset<{ dataset: Id }> };

export const PROVIDERS = {
  'energy-charts': {
    addresses: ENERGY_CHARTS_ADDRESSES,
    feeds: [
      energyChartsPricesFeed,
      energyChartsGenerationFeed,
      energyChartsFlowsFeed,
      energyChartsForecastFeed,
    ],
  },
  entsoe: {
    addresses: ENTSOE_ADDRESSES,
    feeds: [entsoePricesFeed, entsoeGenerationFeed, entsoeLoadFeed, entsoeFlowsFeed],
  },
  gie: { addresses: GIE_ADDRESSES, feeds: [gieGasFeed, gieFacilitiesFeed] },
  'gie-alsi': { addresses: GIE_ALSI_ADDRESSES, feeds: [gieAlsiLngFeed, gieAlsiLngTerminalsFeed] },
  entsog: { addresses: ENTSOG_ADDRESSES, feeds: [entsogFlowsFeed, entsogGasImportsFeed] },
  eurostat: {
    addresses: EUROSTAT_ADDRESSES,
    feeds: [
      eurostatGasConsumptionFeed,
      eurostatHouseholdPricesFeed,
      eurostatCoalFeed,
      eurostatOilFeed,
    ],
  },
  'oil-bulletin': { addresses: OIL_BULLETIN_ADDRESSES, feeds: [oilBulletinFuelFeed] },
  omie: { addresses: OMIE_ADDRESSES, feeds: [omiePricesFeed] },
  energinet: { addresses: ENERGINET_ADDRESSES, feeds: [energinetPricesFeed] },
  ecb: { addresses: ECB_ADDRESSES, feeds: [ecbRatesFeed] },
} satisfies Record<ProviderId, Provider>;

/** The names of the address settings of the providers `Id`. */
export type AddressSetting<Id extends ProviderId = ProviderId> = {
  [Each in ProviderId]: keyof (typeof PROVIDERS)[Each]['addresses'];
}[Id];

/** Where two feeds of a bucket are equally due, the one listed first is called first. */
export const FEEDS: readonly Feed[] = Object.values(PROVIDERS).flatMap(({ feeds }) => feeds);
