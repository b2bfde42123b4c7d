import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { energinetPrices } from '../../../server/src/providers/energinet/pricesFeed';
import {
  AUTUMN_CLOCK_CHANGE,
  createDecoder,
  listValues,
  matchError,
  parseQuery,
  SETTINGS,
} from './support/decode';
import { buildEnerginetResponse, buildPriceRecord } from './support/energinetFixtures';

// A time without an offset must not be read in the server's own time zone.
process.env.TZ = 'Asia/Tokyo';

const { decodeAll, decodeOne } = createDecoder(energinetPrices, 'prices');

const buildResponse = (...records: object[]) =>
  buildEnerginetResponse(records.map(buildPriceRecord));

describe('Energinet prices', () => {
  it('requests whole Central European days in UTC, without a limit', () => {
    const { url } = energinetPrices.buildRequest('all', AUTUMN_CLOCK_CHANGE, SETTINGS);
    assert.deepEqual(parseQuery(url), {
      start: '2026-10-24T22:00',
      end: '2026-10-25T23:00',
      timezone: 'UTC',
      sort: 'TimeUTC asc',
      limit: '0',
    });
  });

  it('reads TimeUTC as UTC', async () => {
    const { points } = await decodeOne(buildResponse({}));
    assert.equal(points[0]!.startMs, Date.parse('2026-11-10T10:00Z'));
  });

  it('rounds prices to cents', async () => {
    assert.deepEqual(listValues(await decodeOne(buildResponse({}))), [61.17]);
  });

  it('reads the area DE as the zone DE-LU', async () => {
    assert.equal((await decodeOne(buildResponse({ PriceArea: 'DE' }))).zone, 'DE-LU');
  });

  it('imports only the zone that --area names', async () => {
    const response = buildResponse({}, { PriceArea: 'DK2' });
    assert.equal((await decodeOne(response, { target: 'dk2' })).zone, 'DK2');
  });

  it('leaves out a zone that is not known to be open, with a warning', async () => {
    const warnings: string[] = [];
    assert.deepEqual(await decodeAll(buildResponse({ PriceArea: 'FI' }), { warnings }), []);
    assert.deepEqual(warnings, ['Skipped the unknown price areas "FI"']);
  });

  it('refuses a fetched response that fills its limit', async () => {
    const response = buildEnerginetResponse([buildPriceRecord()], 1);
    await assert.rejects(
      decodeAll(response, { status: 200 }),
      matchError('permanent', /truncated/),
    );
  });

  it('imports a saved page with a warning', async () => {
    const warnings: string[] = [];
    await decodeOne(buildEnerginetResponse([buildPriceRecord()], 1), { warnings });
    assert.match(warnings.join(), /limit of 1 records/);
  });

  for (const [description, response, message] of [
    ['another dataset', { ...buildResponse({}), dataset: 'Elspotprices' }, /not Energinet Day/],
    ['a repeated quarter', buildResponse({}, {}), /is repeated/],
    ['a time between quarters', buildResponse({ TimeUTC: '2026-11-10T10:05:00' }), /quarter hour/],
    ['an impossible price', buildResponse({ DayAheadPriceEUR: 99999 }), /Impossible value/],
  ] as const) {
    it(`refuses ${description}`, async () => {
      await assert.rejects(decodeAll(response), matchError('transient', message));
    });
  }
});
