import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { canBorderBeIdle } from '../../../../src/domain/places/powerBorders';
import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import type { PowerFlowBatch } from '../../datasets/flows/FlowBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { findCountryCodeByName, parseCountryCode, resolveArea } from '../shared/areas';
import { isFetched } from '../shared/response';
import { quoteText } from '../shared/text';
import { clearImpossiblePoints, hasValues } from '../shared/values';
import { listReportedNeighbours } from './borderReporters';
import { readChart, readPoints, type Chart } from './readChart';

/** After this long a zero no longer stands for a late report. */
const MAX_REPORTING_LAG_MS = 2 * DAY_MS;

/** One border's net import in GW. */
interface NetImport {
  neighbour: string;
  name: string;
  points: SeriesPoint[];
}

function readNetImports(chart: Chart, country: string, context: DecodeContext): NetImport[] {
  const netImports = new Map<string, NetImport>();
  for (const column of chart.columns) {
    const neighbour = findCountryCodeByName(column.name);
    if (neighbour && neighbour !== country) {
      const name = `the flow ${neighbour}>${country}`;
      netImports.set(neighbour, { neighbour, name, points: readPoints(chart, column, 'GW') });
    } else if (column.name !== 'sum') {
      context.logWarning(`Skipped the unknown neighbour ${quoteText(column.name)}`);
    }
  }
  return clearImpossiblePoints([...netImports.values()], () => VALUE_RANGES.netPowerFlow, context);
}

/** The index of the last interval that is older than the reporting lag, or -1. */
function findLastSettledIndex({ generatedAtMs, intervals }: Chart): number {
  if (generatedAtMs === undefined) return -1;
  return intervals.findLastIndex(({ startMs }) => generatedAtMs - startMs > MAX_REPORTING_LAG_MS);
}

function findLastFlowIndex(points: SeriesPoint[]): number {
  return points.findLastIndex(({ value }) => value !== null && value !== 0);
}

/**
 * Rows that are not reported yet arrive as exactly 0, so zeros after a border's last flow are
 * missing. For as long as any other border has reported, they are real on a border that is idle
 * throughout, and on any border once they are settled.
 */
function clearTrailingZeros(netImports: NetImport[], chart: Chart): NetImport[] {
  const lastSettledIndex = findLastSettledIndex(chart);
  if (lastSettledIndex === chart.intervals.length - 1) return netImports;

  const lastIndexOfAnyBorder = Math.max(
    ...netImports.map(({ points }) => findLastFlowIndex(points)),
  );
  return netImports.map((netImport) => {
    const lastFlowIndex = findLastFlowIndex(netImport.points);
    const lastIndex =
      lastFlowIndex === -1
        ? lastIndexOfAnyBorder
        : Math.max(lastFlowIndex, Math.min(lastSettledIndex, lastIndexOfAnyBorder));
    const points = netImport.points.map((point, index) =>
      index > lastIndex ? { ...point, value: null } : point,
    );
    return { ...netImport, points };
  });
}

/** A day of nothing but zeros is unreported, unless the border's link can be idle. */
function clearZeroDays(netImport: NetImport, country: string): NetImport {
  if (canBorderBeIdle(country, netImport.neighbour)) return netImport;
  const points = [...groupByMarketDate(netImport.points).values()].flatMap((dayPoints) =>
    findLastFlowIndex(dayPoints) === -1
      ? dayPoints.map((point) => ({ ...point, value: null }))
      : dayPoints,
  );
  return { ...netImport, points };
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
  return { dataset: 'flows', kind: 'power', fromArea, toArea, points };
}

/**
 * A saved response gives all its borders that have a value. A fetched one gives exactly the borders
 * that its country reports: the empty batches of a missing border keep its days undelivered.
 */
export function decodeFlows(response: ProviderResponse, context: DecodeContext): PowerFlowBatch[] {
  const chart = readChart(response, 'cbpf', context);
  if (!chart) return [];

  const country = resolveArea(chart.country, context.target, parseCountryCode);
  const pointsByNeighbour = new Map(
    clearTrailingZeros(readNetImports(chart, country, context), chart)
      .map((netImport) => clearZeroDays(netImport, country))
      .filter(hasValues)
      .map(({ neighbour, points }) => [neighbour, points]),
  );
  const neighbours = isFetched(response)
    ? listReportedNeighbours(country)
    : [...pointsByNeighbour.keys()];
  const batches = neighbours.flatMap((neighbour) => {
    const points = pointsByNeighbour.get(neighbour) ?? [];
    return [
      buildDirection(neighbour, country, points, 1),
      buildDirection(country, neighbour, points, -1),
    ];
  });
  return batches.some(hasValues) ? batches : [];
}
