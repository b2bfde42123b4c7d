import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { entsoePrices } from '../../../server/src/providers/entsoe/endpoints';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  createDecoder,
  listValues,
  matchError,
  parseQuery,
} from './support/decode';
import {
  SEQUENCE_FIELD,
  buildAcknowledgement,
  buildPriceDocument,
  buildSeries,
  type SeriesFixture,
} from './support/entsoeFixtures';

const { decodeAll, decodeOne } = createDecoder(entsoePrices, 'prices');

async function decodeValues(...seriesList: SeriesFixture[]) {
  return listValues(await decodeOne(buildPriceDocument('DE-LU', ...seriesList)));
}

describe('ENTSO-E prices', () => {
  it('requests a day-ahead market day in UTC, with the token in a header', () => {
    const { url, headers } = entsoePrices.buildRequest('DE-LU', AUTUMN_CLOCK_CHANGE, SETTINGS);
    assert.deepEqual(headers, { SECURITY_TOKEN: 'entsoe-secret' });
    assert.deepEqual(parseQuery(url), {
      documentType: 'A44',
      in_Domain: '10Y1001A1001A82H',
      out_Domain: '10Y1001A1001A82H',
      'contract_MarketAgreement.type': 'A01',
      periodStart: '202610242200',
      periodEnd: '202610252300',
    });
  });

  it('marks every price as restricted', async () => {
    assert.equal((await decodeOne(buildPriceDocument('FR', buildSeries({ 1: 5 })))).isOpen, false);
  });

  it('fills omitted A03 positions up to the end of the Period', async () => {
    assert.deepEqual(await decodeValues(buildSeries({ 1: 0, 3: -0.01 })), [0, 0, -0.01, -0.01]);
  });

  it('does not fill omitted A01 positions', async () => {
    assert.deepEqual(await decodeValues(buildSeries({ 1: 5, 3: 7 }, { curveType: 'A01' })), [5, 7]);
  });

  it('reads each Period with its own start and resolution, and fills nothing between', async () => {
    const periods = [
      {
        start: '2026-06-10T03:00Z',
        end: '2026-06-10T03:30Z',
        resolution: 'PT30M',
        points: { 1: 2 },
      },
      { resolution: 'PT60M', points: { 1: 1 } },
    ];
    assert.deepEqual((await decodeOne(buildPriceDocument('FR', { periods }))).points, [
      { startMs: Date.parse('2026-06-09T22:00Z'), minutes: 60, value: 1 },
      { startMs: Date.parse('2026-06-10T03:00Z'), minutes: 30, value: 2 },
    ]);
  });

  for (const [start, end, quarterCount] of [
    ['2026-03-28T23:00Z', '2026-03-29T22:00Z', 92],
    ['2026-10-24T22:00Z', '2026-10-25T23:00Z', 100],
  ] as const) {
    it(`gives ${quarterCount} quarters on a clock-change day`, async () => {
      const values = await decodeValues({ periods: [{ start, end, points: { 1: 5 } }] });
      assert.equal(values.length, quarterCount);
    });
  }

  it('keeps sequence 1 even when sequence 2 comes first', async () => {
    const values = await decodeValues(
      buildSeries({ 1: 22 }, { [SEQUENCE_FIELD]: '2' }),
      buildSeries({ 1: 11 }, { [SEQUENCE_FIELD]: '1' }),
    );
    assert.deepEqual(values, [11, 11, 11, 11]);
  });

  it('reads a day with only sequence 2 as not published', async () => {
    const series = buildSeries({ 1: 22 }, { [SEQUENCE_FIELD]: '2' });
    assert.deepEqual(await decodeAll(buildPriceDocument('AT', series)), []);
  });

  it('drops an intraday series beside the day-ahead one', async () => {
    const intraday = buildSeries({ 1: 22 }, { 'contract_MarketAgreement.type': 'A07' });
    assert.deepEqual(await decodeValues(intraday, buildSeries({ 1: 1 })), [1, 1, 1, 1]);
  });

  it('keeps a repeated value once, and makes a conflicting one missing', async () => {
    assert.deepEqual(await decodeValues(buildSeries({ 1: 1 }), buildSeries({ 1: 1, 4: 2 })), [
      1,
      1,
      1,
      null,
    ]);
  });

  for (const [date, expected] of [
    ['2025-09-01', [60]],
    ['2025-11-01', [15, 15, 15, 15]],
  ] as const) {
    it(`resolves unnumbered overlapping series to the auction's step on ${date}`, async () => {
      const interval = { start: `${date}T10:00Z`, end: `${date}T11:00Z` };
      const quarterHourly = { periods: [{ ...interval, points: { 1: 15 } }] };
      const hourly = { periods: [{ ...interval, resolution: 'PT60M', points: { 1: 60 } }] };
      assert.deepEqual(await decodeValues(quarterHourly, hourly), expected);
    });
  }

  for (const [fault, series, message] of [
    ['another currency', buildSeries({ 1: 5 }, { 'currency_Unit.name': 'PLN' }), /PLN/],
    ['another unit', buildSeries({ 1: 5 }, { 'price_Measure_Unit.name': 'KWH' }), /KWH/],
    [
      'only intraday prices',
      buildSeries({ 1: 5 }, { 'contract_MarketAgreement.type': 'A07' }),
      /intraday/,
    ],
    ['an unknown curve type', buildSeries({ 1: 5 }, { curveType: 'A04' }), /curveType/],
    ['a position past its Period', buildSeries({ 5: 5 }), /position/],
    ['a value that is no number', buildSeries({ 1: '0x10' }), /invalid value/],
    ['an impossible price', buildSeries({ 1: 1e6 }), /Impossible value/],
    ['a daily resolution', { periods: [{ resolution: 'P1D', points: { 1: 5 } }] }, /resolution/],
  ] satisfies [string, SeriesFixture, RegExp][]) {
    it(`refuses a series with ${fault}`, async () => {
      await assert.rejects(decodeValues(series), { name: 'ProviderError', message });
    });
  }

  it('refuses a response for another zone', async () => {
    const document = buildPriceDocument('DK2', buildSeries({ 1: 5 }));
    await assert.rejects(
      decodeAll(document, { target: 'dk1' }),
      matchError('transient', /DK2, not DK1/),
    );
  });

  it('refuses a fetched response that fills a page', async () => {
    const document = buildPriceDocument('FR', ...Array(100).fill(buildSeries({ 1: 5 })));
    await assert.rejects(decodeAll(document, { status: 200 }), matchError('permanent', /page/));
  });
});

describe('ENTSO-E errors', () => {
  for (const status of [200, 400, undefined]) {
    it(`reads "No matching data found" as no data with status ${status}`, async () => {
      const response = buildAcknowledgement('No matching data found for this interval.');
      assert.deepEqual(await decodeAll(response, { status }), []);
    });
  }

  it('names the cause of a rejected request', async () => {
    const response = buildAcknowledgement('Interval is larger than maximum allowed period');
    await assert.rejects(
      decodeAll(response, { status: 400 }),
      matchError('permanent', /maximum allowed period/),
    );
  });

  it('reports a refused token without repeating it', async () => {
    await assert.rejects(
      decodeAll(buildAcknowledgement('Authentication failed for entsoe-secret.')),
      matchError('permanent', 'Authentication failed: check ENTSOE_TOKEN'),
    );
  });

  it('reads a 404 as an outage, not as an empty day', async () => {
    await assert.rejects(
      decodeAll('404 page not found', { status: 404 }),
      matchError('transient', /404/),
    );
  });
});
