import { gieAlsiLng } from '../../../../server/src/providers/gie-alsi/lngFeed';
import { gieAlsiLngTerminals } from '../../../../server/src/providers/gie-alsi/lngTerminalsFeed';
import { editJson } from '../../ingest/support/feedContracts';
import { buildLngRow, buildLngTree, ZEEBRUGGE_EIC } from '../support/gieAlsiFixtures';
import { buildReport } from '../support/gieFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

export const gieAlsiCases: ProviderCases = {
  contracts: {
    'gie-alsi lng': {
      ...editJson('sendOut', '"-"', '"0"'),
      target: 'DE',
      measureSql: 'SELECT send_out_twh AS value FROM lng_days',
      gasDaysSql: 'SELECT gas_day FROM lng_days',
    },
    'gie-alsi lng-terminals': {
      ...editJson('sendOut', '"-"', '"0"'),
      target: 'all',
      measureSql: 'SELECT send_out_twh AS value FROM lng_terminal_levels',
    },
  },
  samples: [
    defineSample(
      gieAlsiLng,
      'range',
      buildReport([buildLngRow('BE'), buildLngRow('BE', { gasDayStart: '2026-03-16' })]),
    ),
    defineSample(gieAlsiLngTerminals, 'tree', buildLngTree(buildLngRow(ZEEBRUGGE_EIC))),
  ],
  oversizedResponses: [
    [
      'three million LNG rows',
      'gie-alsi lng',
      () => `{"data":[${'{},'.repeat(3e6)}{}]}`,
      /JSON values/,
    ],
    [
      'a deeply nested LNG tree',
      'gie-alsi lng-terminals',
      () => `{"data":[${'{"children":['.repeat(1e5)}${']}'.repeat(1e5)}]}`,
      /nesting/,
    ],
  ],
};
