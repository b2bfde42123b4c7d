import { entsogFlows } from '../../../../server/src/providers/entsog/endpoints';
import { MAX_RESPONSE_BYTES } from '../../../../server/src/providers/limits';
import { editJson } from '../../ingest/support/feedContracts';
import { buildFlowResponse, buildFlowRow } from '../support/entsogFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

export const entsogCases: ProviderCases = {
  contracts: {
    'entsog flows': {
      ...editJson('value', '""', '0'),
      target: 'all',
      measureSql: 'SELECT gwh_per_day AS value FROM gas_flow_days',
      gasDaysSql: 'SELECT DISTINCT gas_day FROM gas_flow_days',
    },
  },
  samples: [
    defineSample(
      entsogFlows,
      'day',
      buildFlowResponse(buildFlowRow(), buildFlowRow({ directionKey: 'exit' })),
    ),
  ],
  oversizedResponses: [
    [
      'a body past the size limit',
      'entsog flows',
      () => Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' '),
      /bytes/,
    ],
  ],
};
