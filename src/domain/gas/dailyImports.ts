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
  const formerKeyGwhByPoint = new Map<ImportPoint, number>();
  for (const flow of dayFlows) {
    const point = findImportPoint(flow.pointId)!;
    const sums = flow.pointId === point.id ? gwhByPoint : formerKeyGwhByPoint;
    sums.set(point, (sums.get(point) ?? 0) + (isEntry(flow, point) ? 1 : -1) * flow.gwhPerDay);
  }
  // A former key counts only where the present one has no value.
  for (const [point, gwh] of formerKeyGwhByPoint) {
    if (!gwhByPoint.has(point)) gwhByPoint.set(point, gwh);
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
    const reportedPoints = [...gwhByPoint.keys()];
    const isGap = (point: ImportPoint): boolean =>
      !gwhByPoint.has(point) &&
      !point.isClosed &&
      (!reportedPoints.some(({ group }) => group === point.group) ||
        isMajorPoint(contributions.get(point)!));

    const dayRows = gasRouteSchema.options.map((route) => {
      const points = POINTS_BY_ROUTE.get(route)!;
      const values = points
        .map((point) => gwhByPoint.get(point))
        .filter((gwh) => gwh !== undefined);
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
