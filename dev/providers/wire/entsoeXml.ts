import XMLBuilder from 'fast-xml-builder';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import type { SampleSeries } from '../model/SampleSeries';

const ENTSOE_EIC = '10X1001A1001A450';

const NAMESPACES = {
  Publication_MarketDocument: 'urn:iec62325.351:tc57wg16:451-3:publicationdocument:7:3',
  GL_MarketDocument: 'urn:iec62325.351:tc57wg16:451-6:generationloaddocument:3:0',
  Acknowledgement_MarketDocument: 'urn:iec62325.351:tc57wg16:451-1:acknowledgementdocument:7:0',
};

export type XmlElement = Record<string, unknown>;

interface ReportedRun {
  startMs: number;
  values: number[];
}

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false });

export function buildEicElement(eic: string): XmlElement {
  return { '@_codingScheme': 'A01', '#text': eic };
}

export function buildIntervalElement({ startMs, endMs }: TimeSpan): XmlElement {
  const formatMinute = (instantMs: number): string =>
    `${new Date(instantMs).toISOString().slice(0, 16)}Z`;
  return { start: formatMinute(startMs), end: formatMinute(endMs) };
}

function splitAtGaps({ startsMs, values }: SampleSeries): ReportedRun[] {
  const runs: ReportedRun[] = [];
  startsMs.forEach((startMs, index) => {
    const value = values[index];
    if (typeof value !== 'number') return;
    if (typeof values[index - 1] !== 'number') runs.push({ startMs, values: [] });
    runs.at(-1)?.values.push(value);
  });
  return runs;
}

/** Curve A03: a Period per unbroken run, and a Point only where the value changes. */
export function buildPeriodElements(series: SampleSeries, valueName: string): XmlElement[] {
  return splitAtGaps(series).map(({ startMs, values }) => ({
    timeInterval: buildIntervalElement({ startMs, endMs: startMs + values.length * series.stepMs }),
    resolution: `PT${series.stepMs / MINUTE_MS}M`,
    Point: values
      .map((value, index) => ({ position: index + 1, [valueName]: value }))
      .filter((_, index) => values[index] !== values[index - 1]),
  }));
}

export function buildDocument(
  rootName: keyof typeof NAMESPACES,
  nowMs: number,
  content: XmlElement,
): string {
  return xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'utf-8' },
    [rootName]: {
      '@_xmlns': NAMESPACES[rootName],
      mRID: nowMs.toString(16),
      'sender_MarketParticipant.mRID': buildEicElement(ENTSOE_EIC),
      createdDateTime: `${new Date(nowMs).toISOString().slice(0, 19)}Z`,
      ...content,
    },
  });
}

/** Every cause, "no data" included, has the reason code 999. */
export function buildAcknowledgement(text: string, nowMs: number): string {
  return buildDocument('Acknowledgement_MarketDocument', nowMs, { Reason: { code: 999, text } });
}
