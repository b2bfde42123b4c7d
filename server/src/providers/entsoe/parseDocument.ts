import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { MAX_SERIES, MAX_SERIES_POINTS } from '../limits';
import { createLimitError } from '../shared/response';
import { createXmlReader } from '../shared/xml';
import { expandPeriod, type Period, type Point } from './expandPeriod';

const SERIES_FIELDS = [
  'classificationSequence_AttributeInstanceComponent.position',
  'contract_MarketAgreement.type',
  'currency_Unit.name',
  'curveType',
  'in_Domain.mRID',
  'inBiddingZone_Domain.mRID',
  'out_Domain.mRID',
  'outBiddingZone_Domain.mRID',
  'price_Measure_Unit.name',
  'psrType',
  'quantity_Measure_Unit.name',
] as const;

export type SeriesField = (typeof SERIES_FIELDS)[number];

export interface TimeSeries {
  fields: Partial<Record<SeriesField, string>>;
  /** The intervals of every Period, in document order, with omitted values filled in. */
  points: SeriesPoint[];
}

export interface MarketDocument {
  rootName: string;
  type?: string;
  processType?: string;
  /** `Reason/text` of an acknowledgement. */
  reason?: string;
  series: TimeSeries[];
}

function isSeriesField(name: string): name is SeriesField {
  return SERIES_FIELDS.some((field) => field === name);
}

export function parseDocument(body: Buffer): MarketDocument {
  const document: MarketDocument = { rootName: '', series: [] };
  let fields: TimeSeries['fields'] = {};
  let periods: Period[] = [];
  let period: Period = { points: [] };
  let point: Point = {};
  let pointCount = 0;

  function closeSeries(): void {
    const points = periods.flatMap((seriesPeriod) => {
      const periodPoints = expandPeriod(seriesPeriod, fields.curveType);
      pointCount += periodPoints.length;
      if (pointCount > MAX_SERIES_POINTS) throw createLimitError(MAX_SERIES_POINTS, 'points');
      return periodPoints;
    });
    document.series.push({ fields, points });
    if (document.series.length > MAX_SERIES) throw createLimitError(MAX_SERIES, 'series');
    fields = {};
    periods = [];
  }

  const reader = createXmlReader({
    onOpen(name, _attributes, depth) {
      if (depth === 1) document.rootName = name;
      else if (name === 'Point') point = {};
      else if (name === 'Period') period = { points: [] };
    },
    onClose(name, text, depth) {
      if (name === 'position') point.position = text;
      else if (name === 'quantity' || name === 'price.amount') point.value = text;
      else if (name === 'Point') period.points.push(point);
      else if (name === 'start' || name === 'end' || name === 'resolution') period[name] ??= text;
      else if (name === 'Period') periods.push(period);
      else if (name === 'TimeSeries') closeSeries();
      else if (name === 'type' && depth === 2) document.type = text;
      else if (name === 'process.processType') document.processType = text;
      else if (name === 'text') document.reason ??= text;
      else if (isSeriesField(name)) fields[name] = text;
    },
  });
  reader.write(body);
  reader.close();
  return document;
}
