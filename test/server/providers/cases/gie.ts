import { gieFacilities, gieGas } from '../../../../server/src/providers/gie/endpoints';
import { editJson } from '../../ingest/support/feedContracts';
import {
  buildFacilityRow,
  buildReport,
  buildRow,
  buildTree,
  LOENHOUT_EIC,
} from '../support/gieFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

export const gieCases: ProviderCases = {
  contracts: {
    'gie gas': {
      ...editJson('injection', '"-"', '"0"'),
      target: 'DE',
      measureSql: 'SELECT injection_twh AS value FROM gas_storage_days',
      gasDaysSql: 'SELECT gas_day FROM gas_storage_days',
    },
    'gie facilities': {
      ...editJson('gasInStorage|full', '"-"', '"0"'),
      target: 'all',
      measureSql: 'SELECT level AS value FROM gas_storage_facilities',
    },
  },
  samples: [
    defineSample(
      gieGas,
      'range',
      buildReport([buildRow('BE'), buildRow('BE', { gasDayStart: '2026-09-13' })]),
    ),
    defineSample(gieFacilities, 'tree', buildTree(buildFacilityRow(LOENHOUT_EIC))),
  ],
  oversizedResponses: [
    ['deeply nested JSON', 'gie gas', () => '['.repeat(1e6) + ']'.repeat(1e6), /nesting/],
  ],
};
