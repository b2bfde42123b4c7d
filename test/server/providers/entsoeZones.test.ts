import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decodeZoneGeneration } from '../../../server/src/providers/entsoe/decodeGeneration';
import { findAreaByEic } from '../../../server/src/providers/entsoe/eics';
import { entsoeGeneration } from '../../../server/src/providers/entsoe/endpoints';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  listValues,
  matchError,
  parseQuery,
} from './support/decode';
import {
  buildAcknowledgement,
  buildGenerationDocument,
  buildPsrSeries,
} from './support/entsoeFixtures';

const WEST = buildGenerationDocument(
  'DK1',
  buildPsrSeries('B19', 2000),
  buildPsrSeries('B04', 500),
);

function listFallbackZones(country: string) {
  return entsoeGeneration
    .buildFallbackRequests?.(country, AUTUMN_CLOCK_CHANGE, SETTINGS)
    .map(({ url }) => findAreaByEic(parseQuery(url).in_Domain!));
}

function decodeDenmark(...documents: string[]) {
  const responses = documents.map((document) => ({ status: 200, body: Buffer.from(document) }));
  const batches = decodeZoneGeneration(responses, { target: 'DK', logWarning: assert.fail });
  const seriesList = batches.flatMap((batch) => batch.series);
  return Object.fromEntries(seriesList.map((series) => [series.source, listValues(series)]));
}

describe('ENTSO-E generation by zone', () => {
  it('requests every zone of a country that has several', () => {
    assert.deepEqual(listFallbackZones('DK'), ['DK1', 'DK2']);
  });

  it('requests no zone that is larger than its country', () => {
    assert.deepEqual(['DE', 'LU', 'IE'].flatMap(listFallbackZones), []);
  });

  it('adds up the zones', () => {
    const east = buildGenerationDocument(
      'DK2',
      buildPsrSeries('B19', 400),
      buildPsrSeries('B04', 300),
    );
    assert.deepEqual(decodeDenmark(WEST, east), {
      wind_onshore: Array(4).fill(2400),
      gas: Array(4).fill(800),
    });
  });

  it('gives nothing while one zone has no data', () => {
    assert.deepEqual(decodeDenmark(WEST, buildAcknowledgement('No matching data found')), {});
  });

  it('gives nothing while one zone has only placeholders', () => {
    assert.deepEqual(
      decodeDenmark(WEST, buildGenerationDocument('DK2', buildPsrSeries('B19', 0))),
      {},
    );
  });

  it('leaves out the intervals in which one zone lacks a major series', () => {
    const lateWind = {
      ...buildPsrSeries('B19', 400),
      periods: [{ end: '2026-06-09T22:15Z', points: { 1: 400 } }],
    };
    const east = buildGenerationDocument('DK2', lateWind, buildPsrSeries('B04', 300));
    assert.deepEqual(decodeDenmark(WEST, east), { wind_onshore: [2400], gas: [800] });
  });

  it('refuses the same zone twice', () => {
    assert.throws(() => decodeDenmark(WEST, WEST), matchError('transient', /DK1, not DK2/));
  });
});
