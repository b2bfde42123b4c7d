import { omiePrices } from '../../../../server/src/providers/omie/pricesFeed';
import { replaceInResponse, respondWith } from '../../ingest/support/faultProxy';
import { PRICES } from '../../ingest/support/feedContracts';
import { buildOmieFile } from '../support/omieFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

export const omieCases: ProviderCases = {
  contracts: {
    'omie prices': {
      ...PRICES,
      target: 'all',
      // A file has every price, or does not exist.
      omitMeasure: respondWith(404, '<html>Not found</html>'),
      zeroMeasure: replaceInResponse(/;[-\d.]+;[-\d.]+;\r/g, ';0;0;\r'),
    },
  },
  samples: [
    { ...defineSample(omiePrices, 'quarters', buildOmieFile()), format: 'csv' },
    { ...defineSample(omiePrices, 'hours', buildOmieFile('2024-05-01', 24)), format: 'csv' },
  ],
  oversizedResponses: [
    ['a million periods', 'omie prices', () => buildOmieFile('2026-11-10', 1e6), /65536 bytes/],
  ],
};
