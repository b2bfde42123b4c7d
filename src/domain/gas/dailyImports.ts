import { sum } from 'd3-array';
import { findGasPoint } from '../places/gasPoints';
import { roundDecimal } from '../shared/decimal';
import { groupBy } from '../shared/groupBy';
import { gasRouteSchema, type GasImport } from './GasImport';
import { findImportPoint, IMPORT_POINTS, type ImportPoint } from './gasRoutes';

/** A point is major if it gave over this share of all imports on its last reported days. */
const MAJOR_POINT_SHARE = 0.01;
export const MAJOR_POINT_WINDOW_DAYS = 30;

/** Whole MWh. */
export const IMPORT_DECIMALS = 3;

/** One direction of one point on one gas day. */
export interface PointFlow {
  gasDay: string;
  pointId: string;
  toArea: string;
  gwhPerDay: number;
}

/** What a point carried on a day that it reported, beside all imports of that day. */
interface Contribution {
  pointGwh: number;
  totalGwh: number;
}

const POINTS_BY_ROUTE = groupBy(IMPORT_POINTS, (point) => point.route);

function isEntry(flow: PointFlow, point: ImportPoint): boolean {
  return flow.toArea === findGasPoint(point.id)?.areaA;
}

/** Whether a route counts the flow. */
export function isImportFlow(flow: PointFlow): boolean {
  const point = findImportPoint(flow.pointId);
  return point !== undefined && (point.isNet || isEntry(flow, point));
}

/** The import of each point that has a value among one day's flows. */
function sumByPoint(dayFlows: readonly PointFlow[]): Map<ImportPoint, number> {
  const gwhByPoint = new Map<ImportPoint, number>();
  for (const [point, flows] of groupBy(dayFlows, (flow) => findImportPoint(flow.pointId)!)) {
    const presentFlows = flows.filter((flow) => flow.pointId === point.id);
    const countedFlows = presentFlows.length > 0 ? presentFlows : flows;
    const values = countedFlows.map((flow) => (isEntry(flow, point) ? 1 : -1) * flow.gwhPerDay);
    gwhByPoint.set(point, sum(values));
  }
  return gwhByPoint;
}

/** `contributions` run oldest first. A point that has never reported is not major. */
function isMajorPoint(contributions: readonly Contribution[]): boolean {
  const recent = contributions.slice(-MAJOR_POINT_WINDOW_DAYS);
  const totalGwh = sum(recent.map((day) => day.totalGwh));
  return sum(recent.map((day) => day.pointGwh)) > MAJOR_POINT_SHARE * totalGwh;
}

/**
 * A row for every route on each gas day of `flows`, oldest first. A missing point that is not closed
 * makes its route partial if it is major, or if its whole group is missing. To judge that, `flows`
 * must include each point's last `MAJOR_POINT_WINDOW_DAYS` reported days, with all their flows.
 */
export function listDailyImports(flows: readonly PointFlow[]): GasImport[] {
  const flowsByDay = groupBy(flows.filter(isImportFlow), (flow) => flow.gasDay);
  const contributions = new Map(IMPORT_POINTS.map((point) => [point, [] as Contribution[]]));
  const rows: GasImport[] = [];

  for (const date of [...flowsByDay.keys()].sort()) {
    const gwhByPoint = sumByPoint(flowsByDay.get(date)!);
    const reportedGroups = new Set([...gwhByPoint.keys()].map((point) => point.group));
    const isGap = (point: ImportPoint): boolean =>
      !gwhByPoint.has(point) &&
      !point.isClosed &&
      (!reportedGroups.has(point.group) || isMajorPoint(contributions.get(point)!));

    const dayRows = gasRouteSchema.options.map((route) => {
      const points = POINTS_BY_ROUTE.get(route)!;
      const values = points.flatMap((point) => gwhByPoint.get(point) ?? []);
      const gwhPerDay = values.length > 0 ? roundDecimal(sum(values), IMPORT_DECIMALS) : null;
      return { route, date, gwhPerDay, partial: points.some(isGap) };
    });
    rows.push(...dayRows);

    const totalGwh = sum(dayRows.map((row) => Math.max(0, row.gwhPerDay ?? 0)));
    for (const [point, gwh] of gwhByPoint) {
      contributions.get(point)!.push({ pointGwh: Math.abs(gwh), totalGwh });
    }
  }
  return rows;
}

/** The rows of the days on which no route is partial. */
export function selectWholeDays(dailyRows: readonly GasImport[]): GasImport[] {
  const partialDates = new Set(dailyRows.filter((row) => row.partial).map((row) => row.date));
  return dailyRows.filter((row) => !partialDates.has(row.date));
}
