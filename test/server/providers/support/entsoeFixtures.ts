import { getEic } from '../../../../server/src/providers/entsoe/eics';

export const SEQUENCE_FIELD = 'classificationSequence_AttributeInstanceComponent.position';

export interface PeriodFixture {
  /** Values by position. */
  points: Record<number, number | string>;
  start?: string;
  end?: string;
  resolution?: string;
}

export interface SeriesFixture {
  periods: PeriodFixture[];
  fields?: Record<string, string | undefined>;
}

function renderElements(elements: Record<string, unknown>) {
  return Object.entries(elements)
    .filter(([, content]) => content !== undefined)
    .map(([name, content]) => `<${name}>${content}</${name}>`)
    .join('\n');
}

function renderPeriod(period: PeriodFixture, valueName: string) {
  const { start = '2026-06-09T22:00Z', end = '2026-06-09T23:00Z', resolution = 'PT15M' } = period;
  const points = Object.entries(period.points).map(([position, value]) =>
    renderElements({ Point: renderElements({ position, [valueName]: value }) }),
  );
  const header = renderElements({ timeInterval: renderElements({ start, end }), resolution });
  return `<Period>${header}${points.join('')}</Period>`;
}

function renderDocument(type: string, defaults: object, seriesList: SeriesFixture[]) {
  const rootName = ['A65', 'A75'].includes(type)
    ? 'GL_MarketDocument'
    : 'Publication_MarketDocument';
  const valueName = type === 'A44' ? 'price.amount' : 'quantity';
  const series = seriesList.map(({ fields, periods }) => {
    const header = renderElements({ curveType: 'A03', ...defaults, ...fields });
    const body = periods.map((period) => renderPeriod(period, valueName)).join('');
    return `<TimeSeries>${header}${body}</TimeSeries>`;
  });
  return `<?xml version="1.0" encoding="utf-8"?>
<${rootName} xmlns="urn:example:7:3"><type>${type}</type>
<period.timeInterval><start>2020-01-01T00:00Z</start><end>2020-01-01T01:00Z</end></period.timeInterval>
${series.join('\n')}</${rootName}>`;
}

export function buildSeries(
  points: PeriodFixture['points'],
  fields?: SeriesFixture['fields'],
): SeriesFixture {
  return { periods: [{ points }], fields };
}

export function buildPriceDocument(zone: string, ...seriesList: SeriesFixture[]) {
  const defaults = {
    'in_Domain.mRID': getEic(zone),
    'out_Domain.mRID': getEic(zone),
    'contract_MarketAgreement.type': 'A01',
    'currency_Unit.name': 'EUR',
    'price_Measure_Unit.name': 'MWH',
  };
  return renderDocument('A44', defaults, seriesList);
}

export function buildPsrSeries(psrType: string, value: number, fields?: SeriesFixture['fields']) {
  return buildSeries({ 1: value }, { MktPSRType: renderElements({ psrType }), ...fields });
}

export function buildGenerationDocument(area: string, ...seriesList: SeriesFixture[]) {
  const defaults = {
    'inBiddingZone_Domain.mRID': getEic(area),
    'quantity_Measure_Unit.name': 'MAW',
  };
  return renderDocument('A75', defaults, seriesList);
}

export function buildLoadDocument(area: string, series: SeriesFixture, processType = 'A16') {
  const defaults = {
    'outBiddingZone_Domain.mRID': getEic(area),
    'quantity_Measure_Unit.name': 'MAW',
  };
  const processElement = renderElements({ 'process.processType': processType });
  return renderDocument('A65', defaults, [series]).replace('</type>', `</type>${processElement}`);
}

export function buildFlowDocument(fromArea: string, toArea: string, series: SeriesFixture) {
  const defaults = {
    'in_Domain.mRID': getEic(toArea),
    'out_Domain.mRID': getEic(fromArea),
    'quantity_Measure_Unit.name': 'MAW',
  };
  return renderDocument('A11', defaults, [series]);
}

export function buildAcknowledgement(text: string) {
  const reason = renderElements({ Reason: renderElements({ code: 999, text }) });
  return renderElements({ Acknowledgement_MarketDocument: reason });
}
