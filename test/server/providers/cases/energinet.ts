import { energinetPrices } from '../../../../server/src/providers/energinet/pricesFeed';
import { editJson, PRICES } from '../../ingest/support/feedContracts';
import { buildEnerginetResponse, buildPriceRecord } from '../support/energinetFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

const RECORDS = [
  buildPriceRecord(),
  buildPriceRecord({ PriceArea: 'DE' }),
  buildPriceRecord({ TimeUTC: '2026-11-10T10:15:00' }),
];

export const energinetCases: ProviderCases = {
  contracts: {
    'energinet prices': { ...PRICES, ...editJson('DayAheadPriceEUR', 'null', '0'), target: 'all' },
  },
  samples: [defineSample(energinetPrices, 'two zones', buildEnerginetResponse(RECORDS))],
  oversizedResponses: [
    [
      'a million invalid records',
      'energinet prices',
      () => buildEnerginetResponse(Array(1e6).fill('')),
      /records\.0/,
    ],
  ],
};
