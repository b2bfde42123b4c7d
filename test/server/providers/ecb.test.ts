import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ecbRates, ecbRatesFeed } from '../../../server/src/providers/ecb/ratesFeed';
import { createDecoder, matchError } from './support/decode';
import { buildEcbFile } from './support/ecbFixtures';

const { decodeAll, decodeOne } = createDecoder(ecbRates, 'rates');

describe('ECB rates', () => {
  it('gives the stored currencies, oldest first', async () => {
    const file = buildEcbFile({
      '2026-11-10': { DKK: '7.4750', BGN: 1.9558 },
      '2026-11-09': { HUF: 365, RUB: 'N/A' },
    });
    assert.deepEqual((await decodeOne(file)).rows, [
      { date: '2026-11-09', currency: 'HUF', perEuro: 365 },
      { date: '2026-11-10', currency: 'DKK', perEuro: 7.475 },
    ]);
  });

  for (const rate of [0, '', 74.75, 0.1338]) {
    it(`refuses "${rate}" Danish kroner per euro`, async () => {
      const file = buildEcbFile({ '2026-11-10': { DKK: rate } });
      await assert.rejects(decodeAll(file), matchError('transient', /Impossible rate.*DKK/));
    });
  }

  it('refuses a day that does not exist', async () => {
    await assert.rejects(decodeAll(buildEcbFile({ '2026-02-30': {} })), /Expected a date/);
  });

  it('refuses another XML document', async () => {
    await assert.rejects(decodeAll('<rss></rss>'), /not an ECB eurofxref file/);
  });

  for (const [now, expected] of [
    ['2026-11-10T08:00Z', '2026-11-10T16:00Z'],
    ['2026-11-10T16:00Z', '2026-11-11T04:00Z'],
  ] as const) {
    it(`is next due at ${expected} after a call at ${now}`, () => {
      const dueMs = ecbRatesFeed.cadence({ target: 'all', batches: [], nowMs: Date.parse(now) });
      assert.equal(dueMs, Date.parse(expected));
    });
  }
});
