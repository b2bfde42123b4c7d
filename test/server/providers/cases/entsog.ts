import { entsogFlows } from '../../../../server/src/providers/entsog/endpoints';
import { entsogGasImports } from '../../../../server/src/providers/entsog/gasImportsFeed';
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
    'entsog gas-imports': {
      ...editJson('value', '""', '0'),
      target: 'uk',
      measureSql: 'SELECT gwh_per_day AS value FROM gas_import_flows',
      gasDaysSql: 'SELECT DISTINCT gas_day FROM gas_import_flows',
    },
  },
  samples: [
    defineSample(
      entsogFlows,
      'day',
      buildFlowResponse(buildFlowRow(), buildFlowRow({ directionKey: 'exit' })),
    ),
    defineSample(
      entsogGasImports,
      'day',
      buildFlowResponse(
        buildFlowRow({ pointKey: 'ITP-00126' }),
        buildFlowRow({ pointKey: 'LNG-00066' }),
      ),
    ),
  ],
  oversizedResponses: [
    [
      'three million import rows',
      'entsog gas-imports',
      () => `{"operationaldatas":[${'{},'.repeat(3e6)}{}]}`,
      /JSON values/,
    ],
    [
      'a body past the size limit',
      'entsog flows',
      () => Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' '),
      /bytes/,
    ],
  ],
};
