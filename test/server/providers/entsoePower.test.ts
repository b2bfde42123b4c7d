import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { entsoeFlows, entsoeGeneration } from '../../../server/src/providers/entsoe/endpoints';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  createDecoder,
  createFlowDecoder,
  listValues,
  matchError,
  parseQuery,
} from './support/decode';
import {
  buildFlowDocument,
  buildGenerationDocument,
  buildPsrSeries,
  buildSeries,
} from './support/entsoeFixtures';

const GERMANY_EIC = '10Y1001A1001A83F';

describe('ENTSO-E generation', () => {
  const { decodeAll, decodeOne } = createDecoder(entsoeGeneration, 'generation');

  it('requests Germany by its country EIC, not by its price zone', () => {
    const query = parseQuery(
      entsoeGeneration.buildRequest('DE', AUTUMN_CLOCK_CHANGE, SETTINGS).url,
    );
    assert.deepEqual(
      [query.documentType, query.processType, query.in_Domain],
      ['A75', 'A16', GERMANY_EIC],
    );
  });

  it('drops a consumption series instead of adding or subtracting it', async () => {
    const consumption = buildPsrSeries('B10', 900, {
      'inBiddingZone_Domain.mRID': undefined,
      'outBiddingZone_Domain.mRID': GERMANY_EIC,
    });
    const document = buildGenerationDocument('DE', buildPsrSeries('B10', 7), consumption);
    assert.deepEqual((await decodeOne(document)).series.map(listValues), [[7, 7, 7, 7]]);
  });

  it('joins the TimeSeries of one type and leaves the gap between them', async () => {
    const periods = [{ start: '2026-06-10T05:00Z', end: '2026-06-10T05:15Z', points: { 1: 2 } }];
    const series = buildPsrSeries('B04', 1);
    const batch = await decodeOne(buildGenerationDocument('DE', { ...series, periods }, series));
    assert.deepEqual(batch.series.map(listValues), [[1, 1, 1, 1, 2]]);
  });

  for (const [psrType, source, isStorage] of [
    ['B03', 'coal', false],
    ['B07', 'oil', false],
    ['B08', 'lignite', false],
    ['B10', 'other', true],
    ['B18', 'wind_offshore', false],
    ['B25', 'other', true],
  ] as const) {
    it(`maps ${psrType} to ${source}`, async () => {
      const document = buildGenerationDocument('DE', buildPsrSeries(psrType, 1));
      const [series] = (await decodeOne(document)).series;
      assert.deepEqual([series?.source, series?.isStorage], [source, isStorage]);
    });
  }

  it('warns about an unknown type instead of counting it', async () => {
    const warnings: string[] = [];
    const document = buildGenerationDocument('DE', buildPsrSeries('B99', 1));
    assert.equal((await decodeOne(document, { warnings })).series[0]?.source, null);
    assert.match(warnings.join(), /B99/);
  });

  it('reads the zone DE-LU as Germany, with a warning', async () => {
    const warnings: string[] = [];
    const document = buildGenerationDocument('DE-LU', buildPsrSeries('B16', 1));
    assert.equal((await decodeOne(document, { warnings })).country, 'DE');
    assert.match(warnings.join(), /Luxembourg/);
  });

  it('refuses a zone that is only part of a country', async () => {
    const document = buildGenerationDocument('DK1', buildPsrSeries('B16', 1));
    await assert.rejects(decodeAll(document, { target: 'DK' }), matchError('permanent', /DK1/));
  });

  it('refuses a forecast', async () => {
    const document = buildGenerationDocument('NL', buildPsrSeries('B16', 1)).replace('A75', 'A69');
    await assert.rejects(decodeAll(document), matchError('permanent', /A69/));
  });

  it('refuses another unit', async () => {
    const document = buildGenerationDocument('NL', buildPsrSeries('B16', 1)).replace('MAW', 'KWT');
    await assert.rejects(decodeAll(document), matchError('permanent', /KWT/));
  });
});

describe('ENTSO-E flows', () => {
  const { decodeOne } = createFlowDecoder(entsoeFlows, 'power');

  async function decodeDirection(fromArea: string, toArea: string, target?: string) {
    const batch = await decodeOne(buildFlowDocument(fromArea, toArea, buildSeries({ 1: 5 })), {
      target,
    });
    return `${batch.fromArea}>${batch.toArea}`;
  }

  it('requests the sender as out_Domain and the receiver as in_Domain', () => {
    const query = parseQuery(entsoeFlows.buildRequest('DE>FR', AUTUMN_CLOCK_CHANGE, SETTINGS).url);
    assert.deepEqual([query.out_Domain, query.in_Domain], [GERMANY_EIC, '10YFR-RTE------C']);
  });

  it("falls back on Sicily for Malta's cable", () => {
    const request = entsoeFlows.buildFallbackRequests?.('IT>MT', AUTUMN_CLOCK_CHANGE, SETTINGS)[0];
    assert.equal(parseQuery(request!.url).out_Domain, '10Y1001A1001A75E');
  });

  it('has no fallback for a border of several zone pairs', () => {
    assert.deepEqual(
      entsoeFlows.buildFallbackRequests?.('DE>DK', AUTUMN_CLOCK_CHANGE, SETTINGS),
      [],
    );
  });

  for (const [fromArea, toArea, expected] of [
    ['DE', 'DK', 'DE>DK'],
    ['NO2', 'DE-LU', 'NO>DE'],
    ['GB', 'DK1', 'GB>DK'],
    ['IT-Sicily', 'MT', 'IT>MT'],
  ] as const) {
    it(`reads ${fromArea}>${toArea} as the whole of ${expected}`, async () => {
      assert.equal(await decodeDirection(fromArea, toArea), expected);
    });
  }

  for (const [fromArea, toArea] of [
    ['DK1', 'DE-LU'],
    ['SE3', 'FI'],
    ['NO1', 'SE3'],
    ['DK1', 'DK2'],
  ] as const) {
    it(`refuses ${fromArea}>${toArea}, which is not a whole border`, async () => {
      await assert.rejects(
        decodeDirection(fromArea, toArea),
        matchError('permanent', /whole border/),
      );
    });
  }

  it("accepts either end as an import's area", async () => {
    assert.equal(await decodeDirection('DE-LU', 'NL', 'nl'), 'DE>NL');
    assert.equal(await decodeDirection('DE-LU', 'NL', 'de-lu'), 'DE>NL');
  });

  it('refuses the opposite direction to the one requested', async () => {
    await assert.rejects(
      decodeDirection('FR', 'DE', 'DE>FR'),
      matchError('transient', /for FR>DE/),
    );
  });

  it('refuses a negative flow', async () => {
    const document = buildFlowDocument('FR', 'DE', buildSeries({ 1: -5 }));
    await assert.rejects(decodeOne(document), matchError('transient', /Impossible value/));
  });
});
