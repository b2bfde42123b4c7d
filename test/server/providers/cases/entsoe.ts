import {
  entsoeFlows,
  entsoeGeneration,
  entsoePrices,
} from '../../../../server/src/providers/entsoe/endpoints';
import { entsoeLoad } from '../../../../server/src/providers/entsoe/loadFeed';
import { MAX_XML_ELEMENTS } from '../../../../server/src/providers/limits';
import { replaceInResponse } from '../../ingest/support/faultProxy';
import { GENERATION, LOAD, POWER_FLOWS, PRICES } from '../../ingest/support/feedContracts';
import {
  buildFlowDocument,
  buildGenerationDocument,
  buildLoadDocument,
  buildPriceDocument,
  buildPsrSeries,
  buildSeries,
} from '../support/entsoeFixtures';
import { defineSample } from '../support/sampleResponses';
import type { ProviderCases } from './ProviderCases';

const ENTSOE_EDITS = {
  omitMeasure: replaceInResponse(/<Point>.*?<\/Point>/gs, ''),
  zeroMeasure: replaceInResponse(/<(quantity|price\.amount)>[^<]+/g, '<$1>0'),
};

const SERIES = buildSeries({ 1: 10, 3: 0 });

function buildPeriodBomb(end: string, periodCount: number): string {
  const period = { start: '2026-01-01T00:00Z', end, points: { 1: 5 } };
  return buildPriceDocument('FR', { periods: Array(periodCount).fill(period) });
}

export const entsoeCases: ProviderCases = {
  contracts: {
    'entsoe prices': { ...PRICES, ...ENTSOE_EDITS },
    'entsoe generation': {
      ...GENERATION,
      ...ENTSOE_EDITS,
      // Oil (B06) alone, since an interval whose total is 0 is dropped.
      zeroMeasure: ({ response, body }) =>
        response.end(
          body
            .toString()
            .replace(/<psrType>B06<.*?<\/TimeSeries>/gs, (series) =>
              series.replace(/<quantity>[^<]+/g, '<quantity>0'),
            ),
        ),
    },
    'entsoe load': { ...LOAD, omitMeasure: ENTSOE_EDITS.omitMeasure },
    'entsoe flows': { ...POWER_FLOWS, ...ENTSOE_EDITS, target: 'DE>FR' },
  },
  samples: [
    defineSample(entsoePrices, 'A44', buildPriceDocument('FR', SERIES, SERIES)),
    defineSample(
      entsoeGeneration,
      'A75',
      buildGenerationDocument('FR', buildPsrSeries('B14', 9), buildPsrSeries('B10', 1)),
    ),
    defineSample(entsoeFlows, 'A11', buildFlowDocument('FR', 'DE', SERIES)),
    defineSample(entsoeLoad, 'A65', buildLoadDocument('FR', SERIES)),
  ],
  oversizedResponses: [
    [
      'decades of load',
      'entsoe load',
      () => buildLoadDocument('FR', { periods: [{ end: '2099-01-01T00:00Z', points: { 1: 5 } }] }),
      /days in a Period/,
    ],
    ['deeply nested XML', 'entsoe prices', () => '<a>'.repeat(1e6), /nesting/],
    [
      'too many XML elements',
      'entsoe prices',
      () => `<a>${'<Point/>'.repeat(MAX_XML_ELEMENTS * 3)}</a>`,
      /XML elements/,
    ],
    [
      'too many empty series',
      'entsoe prices',
      () => `<a>${'<TimeSeries/>'.repeat(MAX_XML_ELEMENTS)}</a>`,
      /series/,
    ],
    ['an endless XML text', 'entsoe prices', () => `<a>${'&lt;'.repeat(1e7)}</a>`, /start tags/],
    [
      'an XML entity declaration',
      'entsoe prices',
      () => '<!DOCTYPE a [<!ENTITY b "c"><!ENTITY d "&b;&b;">]><a>&d;</a>',
      /DOCTYPE/,
    ],
    [
      'a Period of decades',
      'entsoe prices',
      () => buildPeriodBomb('2099-01-01T00:00Z', 1),
      /days in a Period/,
    ],
    [
      'many Periods of a year',
      'entsoe prices',
      () => buildPeriodBomb('2027-01-01T00:00Z', 10_000),
      /points/,
    ],
  ],
};
