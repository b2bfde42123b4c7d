import type { SeriesPoint } from '../../../../src/domain/entities/Series';
import { shiftDecimal } from '../../../../src/domain/format/numbers';
import { DAY_MS } from '../../../../src/domain/time/durations';
import type { PowerFlowBatch } from '../../store/batch';
import type { DecodeContext, ProviderReply } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { findCountryCodeByName, parseCountryCode, resolveArea } from '../shared/areas';
import { isFetched } from '../shared/reply';
import { quoteText } from '../shared/text';
import { assertPossiblePoints, hasValues } from '../shared/values';
import { listReportedNeighbours } from './borderReporters';
import { readChart, readPoints, type Chart } from './readChart';

/** After this long every border has reported, so a zero is a real zero. */
const MAX_REPORTING_LAG_MS = 2 * DAY_MS;

/** Net import in GW, by neighbour code. */
type NetImports = Map<string, SeriesPoint[]>;

function readNetImports(chart: Chart, country: string, context: DecodeContext): NetImports {
  const netImports: NetImports = new Map();
  for (const column of chart.columns) {
    const neighbour = findCountryCodeByName(column.name);
    if (neighbour && neighbour !== country) {
      netImports.set(neighbour, readPoints(chart, column, 'GW'));
    } else if (column.name !== 'sum') {
      context.logWarning(`Skipped the unknown neighbour ${quoteText(column.name)}`);
    }
  }
  return netImports;
}

function isFullyReported({ generatedAtMs, intervals }: Chart): boolean {
  if (generatedAtMs === undefined) return false;
  return intervals.every(({ startMs }) => generatedAtMs - startMs > MAX_REPORTING_LAG_MS);
}

function findLastFlowIndex(points: SeriesPoint[]): number {
  return points.findLastIndex(({ value }) => value !== null && value !== 0);
}

/**
 * Rows that are not reported yet arrive as exactly 0, so zeros after a border's last flow are
 * missing. A border that is idle throughout counts as reported for as long as any other is.
 */
function clearTrailingZeros(netImports: NetImports): NetImports {
  const lastIndexOfAnyBorder = Math.max(...[...netImports.values()].map(findLastFlowIndex));
  return new Map(
    [...netImports].map(([neighbour, points]) => {
      const lastFlowIndex = findLastFlowIndex(points);
      const lastIndex = lastFlowIndex === -1 ? lastIndexOfAnyBorder : lastFlowIndex;
      return [
        neighbour,
        points.map((point, index) => (index > lastIndex ? { ...point, value: null } : point)),
      ];
    }),
  );
}

/** `sign` is 1 for the imports and -1 for the exports. */
function buildDirection(
  fromArea: string,
  toArea: string,
  netImportsGw: SeriesPoint[],
  sign: 1 | -1,
): PowerFlowBatch {
  const points = netImportsGw.map(({ startMs, minutes, value }) => ({
    startMs,
    minutes,
    value: value === null ? null : shiftDecimal(Math.max(0, sign * value), 3),
  }));
  assertPossiblePoints(points, VALUE_RANGES.powerFlow, `the flow ${fromArea}>${toArea}`);
  return { kind: 'power-flows', fromArea, toArea, points };
}

/** A fetched reply gives the borders that its country reports. A saved one gives all. */
export function decodeFlows(reply: ProviderReply, context: DecodeContext): PowerFlowBatch[] {
  const chart = readChart(reply, 'cbpf', context);
  if (!chart) return [];

  const country = resolveArea(chart.country, context.target, parseCountryCode);
  const reportedNeighbours = listReportedNeighbours(country);
  const netImports = readNetImports(chart, country, context);
  return [...(isFullyReported(chart) ? netImports : clearTrailingZeros(netImports))]
    .filter(([neighbour]) => !isFetched(reply) || reportedNeighbours.includes(neighbour))
    .flatMap(([neighbour, points]) => [
      buildDirection(neighbour, country, points, 1),
      buildDirection(country, neighbour, points, -1),
    ])
    .filter(hasValues);
}
