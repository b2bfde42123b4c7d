// ENTSO-E market documents. Each builder gives null when nothing is published for the span.
import type { Country } from '../../../src/domain/places/Country';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { getEic } from '../../../server/src/providers/entsoe/eics';
import { getSampleGeneration } from '../model/generation';
import { getSampleNetFlow, listReportedNeighbours } from '../model/powerFlows';
import { getNewestPriceDate, getSamplePrices, listMarketDates } from '../model/prices';
import type { SampleContext } from '../model/SampleContext';
import type { SampleSeries } from '../model/SampleSeries';
import type { Technology } from '../model/technologies';
import {
  buildDocument,
  buildEicElement,
  buildIntervalElement,
  buildPeriodElements,
  type XmlElement,
} from './entsoeXml';

const PUBLICATION_LAG_MS = 30 * MINUTE_MS;
const PRICE_PAGE_SIZE = 100;

/** These zones also have the earlier EXAA auction, as sequence 2. It comes first in a response. */
const TWO_AUCTION_ZONES = new Set(['AT', 'DE-LU']);
const EXAA_PUBLICATION_HOUR = 11;

const PSR_TYPES: Record<Technology, string> = {
  biomass: 'B01',
  lignite: 'B02',
  gas: 'B04',
  hardCoal: 'B05',
  oil: 'B06',
  pumpedStorage: 'B10',
  runOfRiver: 'B11',
  reservoir: 'B12',
  nuclear: 'B14',
  solar: 'B16',
  waste: 'B17',
  windOffshore: 'B18',
  windOnshore: 'B19',
  other: 'B20',
};

export interface PriceQuery {
  zone: string;
  span: TimeSpan;
  /** Keeps only the series that carry this sequence number. */
  sequence?: number;
  offset?: number;
}

interface Auction {
  date: string;
  sequence?: number;
}

interface TimeSeriesElement extends XmlElement {
  Period: XmlElement[];
}

function buildMarketDocument(
  type: 'A11' | 'A44' | 'A65' | 'A75',
  span: TimeSpan,
  seriesElements: TimeSeriesElement[],
  nowMs: number,
): string | null {
  const reportedElements = seriesElements.filter((element) => element.Period.length > 0);
  if (reportedElements.length === 0) return null;
  const isGenerationOrLoad = type === 'A65' || type === 'A75';
  return buildDocument(
    isGenerationOrLoad ? 'GL_MarketDocument' : 'Publication_MarketDocument',
    nowMs,
    {
      revisionNumber: 1,
      type,
      ...(isGenerationOrLoad
        ? { 'process.processType': 'A16', 'time_Period.timeInterval': buildIntervalElement(span) }
        : { 'period.timeInterval': buildIntervalElement(span) }),
      TimeSeries: reportedElements.map((element, index) => ({ mRID: index + 1, ...element })),
    },
  );
}

function listPublishedAuctions({ zone, span }: PriceQuery, nowMs: number): Auction[] {
  const coupledDates = listMarketDates(span, getNewestPriceDate(nowMs));
  if (!TWO_AUCTION_ZONES.has(zone)) return coupledDates.map((date) => ({ date }));
  return listMarketDates(span, getNewestPriceDate(nowMs, EXAA_PUBLICATION_HOUR)).flatMap((date) =>
    (coupledDates.includes(date) ? [2, 1] : [2]).map((sequence) => ({ date, sequence })),
  );
}

/** A44: whole market days, also beyond the span. */
export function buildPriceDocument(
  query: PriceQuery,
  { seed, nowMs }: SampleContext,
): string | null {
  const { zone, span, offset = 0 } = query;
  const seriesElements = listPublishedAuctions(query, nowMs)
    .filter(({ sequence }) => query.sequence === undefined || sequence === query.sequence)
    .slice(offset, offset + PRICE_PAGE_SIZE)
    .map(({ date, sequence }) => {
      const auctionSeed = sequence === 2 ? seed + 1 : seed;
      return {
        'auction.type': 'A01',
        businessType: 'A62',
        'in_Domain.mRID': buildEicElement(getEic(zone)),
        'out_Domain.mRID': buildEicElement(getEic(zone)),
        'contract_MarketAgreement.type': 'A01',
        'currency_Unit.name': 'EUR',
        'price_Measure_Unit.name': 'MWH',
        'classificationSequence_AttributeInstanceComponent.position': sequence,
        curveType: 'A03',
        Period: buildPeriodElements(getSamplePrices(zone, date, auctionSeed), 'price.amount'),
      };
    });
  return buildMarketDocument('A44', span, seriesElements, nowMs);
}

/** A75, with the pumps' consumption as a series of its own. */
export function buildGenerationDocument(
  country: Country,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const buildSeriesElement = (
    domainName: string,
    technology: Technology,
    series: SampleSeries,
  ): TimeSeriesElement => ({
    businessType: 'A01',
    objectAggregation: 'A08',
    [domainName]: buildEicElement(getEic(country.code)),
    'quantity_Measure_Unit.name': 'MAW',
    curveType: 'A03',
    MktPSRType: { psrType: PSR_TYPES[technology] },
    Period: buildPeriodElements(series, 'quantity'),
  });
  const { outputs, pumping } = getSampleGeneration(country, span, PUBLICATION_LAG_MS, context);
  const seriesElements = [...outputs].map(([technology, series]) =>
    buildSeriesElement('inBiddingZone_Domain.mRID', technology, series),
  );
  if (pumping) {
    seriesElements.push(buildSeriesElement('outBiddingZone_Domain.mRID', 'pumpedStorage', pumping));
  }
  return buildMarketDocument('A75', span, seriesElements, context.nowMs);
}

/** A65: the actual total load. */
export function buildLoadDocument(
  country: Country,
  span: TimeSpan,
  context: SampleContext,
): string | null {
  const { load } = getSampleGeneration(country, span, PUBLICATION_LAG_MS, context);
  const seriesElement = {
    businessType: 'A04',
    objectAggregation: 'A01',
    'outBiddingZone_Domain.mRID': buildEicElement(getEic(country.code)),
    'quantity_Measure_Unit.name': 'MAW',
    curveType: 'A03',
    Period: buildPeriodElements(load, 'quantity'),
  };
  return buildMarketDocument('A65', span, [seriesElement], context.nowMs);
}

/** A11: one direction of a border. */
export function buildFlowDocument(
  direction: { fromArea: string; toArea: string },
  span: TimeSpan,
  context: SampleContext,
): string | null {
  if (!listReportedNeighbours(direction.fromArea).includes(direction.toArea)) return null;
  const netFlow = getSampleNetFlow(direction, span, PUBLICATION_LAG_MS, context);
  const values = netFlow.values.map((netMw) => netMw && Math.max(0, netMw));
  const seriesElement = {
    businessType: 'A66',
    'in_Domain.mRID': buildEicElement(getEic(direction.toArea)),
    'out_Domain.mRID': buildEicElement(getEic(direction.fromArea)),
    'quantity_Measure_Unit.name': 'MAW',
    curveType: 'A03',
    Period: buildPeriodElements({ ...netFlow, values }, 'quantity'),
  };
  return buildMarketDocument('A11', span, [seriesElement], context.nowMs);
}
