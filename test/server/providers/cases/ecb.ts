import { ecbRates } from '../../../../server/src/providers/ecb/ratesFeed';
import { MAX_XML_ELEMENTS } from '../../../../server/src/providers/limits';
import { replaceInResponse } from '../../ingest/support/faultProxy';
import { buildEcbFile } from '../support/ecbFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

const FILE = buildEcbFile({ '2026-11-10': { DKK: 7.47, USD: 1.1 }, '2026-11-09': { PLN: 4.3 } });

export const ecbCases: ProviderCases = {
  contracts: {
    'ecb rates': {
      target: 'all',
      keyFields: ['date', 'currency'],
      measureSql: "SELECT per_euro AS value FROM exchange_rates WHERE currency = 'DKK'",
      omitMeasure: replaceInResponse(/<Cube currency="DKK"[^>]*>/g, ''),
    },
  },
  samples: [defineSample(ecbRates, 'two days', FILE)],
  oversizedResponses: [
    [
      'a million rates',
      'ecb rates',
      () => FILE.replace(/<Cube currency[^>]*>/, (rate) => rate.repeat(MAX_XML_ELEMENTS)),
      /XML elements/,
    ],
  ],
};
