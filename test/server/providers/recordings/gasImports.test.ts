import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { entsogGasImports } from '../../../../server/src/providers/entsog/gasImportsFeed';
import { listDailyImports } from '../../../../src/domain/gas/dailyImports';
import { createDecoder } from '../support/decode';

const DIRECTORY = process.env.RECORDINGS_DIR;

/**
 * Independent sums in GWh. The pipelines and the UK's gross figure are within 1 GWh of Bruegel's
 * "European natural gas imports". The UK's is less Twynholm, and LNG's plus Wilhelmshaven's former key.
 */
const EXPECTED_IMPORTS = {
  '2023-10-05': {
    lng: 2919.847 + 151.646,
    norway: 2618.094,
    algeria: 944.279,
    libya: 55.185,
    uk: 333.567 - 40.103,
    'russia-turkstream': 429.693,
    'russia-other': 0,
    azerbaijan: 350.141,
    'turkiye-mixed': 36.767,
  },
  '2023-12-05': {
    lng: 4361.546 + 152.526,
    norway: 2584.917,
    algeria: 999.518,
    libya: 76.625,
    uk: 403.359 - 66.788,
    'russia-turkstream': 519.134,
    'russia-other': 0,
    azerbaijan: 366.88,
    'turkiye-mixed': 25.973,
  },
};

describe(
  'imports by route on recorded days',
  { skip: !DIRECTORY && 'RECORDINGS_DIR is not set' },
  () => {
    for (const [gasDay, expected] of Object.entries(EXPECTED_IMPORTS)) {
      it(gasDay, async () => {
        const body = readFileSync(
          path.join(DIRECTORY!, 'entsog', `flows-all-points-${gasDay}.json`),
        );
        const { rows } = await createDecoder(entsogGasImports, 'gas-imports').decodeOne(body);

        assert.deepEqual(
          listDailyImports(rows).map((row) => [row.route, row.gwhPerDay?.toFixed(3), row.partial]),
          Object.entries(expected).map(([route, gwh]) => [route, gwh.toFixed(3), false]),
        );
      });
    }
  },
);
