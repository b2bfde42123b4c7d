import { z } from 'zod';
import { GAS_POINTS, type GasPoint } from '../../../src/domain/places/gasPoints';
import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
} from '../../../src/domain/time/calendar';
import { getGasDayStart, MARKET_TIME_ZONE } from '../../../src/domain/time/marketTime';
import { moment } from '../../../src/domain/time/zonedMoment';
import { MOFFAT_ID, TWYNHOLM } from '../../../server/src/providers/entsog/irishTransit';
import { createGasFlowModel, type SampleGasFlow } from '../model/gasFlows';
import type { SampleContext } from '../model/SampleContext';
import {
  createJsonResponse,
  createResponse,
  InvalidRequestError,
  type StandInProvider,
} from './StandInProvider';

const MAX_DAY_COUNT = 31;
/** The longest list that a consumer is known to send. */
const MAX_POINT_DIRECTIONS = 10;
const KWH_PER_GWH = 1_000_000;

/** Gas for Northern Ireland, which passes the meters of both Moffat and Twynholm. */
const IRISH_TRANSIT_GWH = 50;

const NO_RESULT_RESPONSE = createJsonResponse(404, { message: 'No result found' });

const querySchema = z.object({
  indicator: z.literal('Physical Flow'),
  periodType: z.literal('day'),
  from: z.iso.date(),
  to: z.iso.date(),
  pointDirection: z
    .string()
    .refine((list) => list.split(',').length <= MAX_POINT_DIRECTIONS)
    .optional(),
  limit: z.coerce.number().int().default(100),
});

/** A second operator on the same side that reports the same gas, by point. */
const CO_OWNERS: Record<string, string> = {
  'ITP-00126': 'DE-TSO-0005',
  'LNG-00079': 'DE-TSO-0018',
};

const OPERATORS_BY_AREA = new Map(GAS_POINTS.map((point) => [point.areaA, point.reporter]));

interface Report {
  pointKey?: string;
  operatorKey: string;
  directionKey: 'entry' | 'exit';
  flowGWh: number | null;
}

/** The counted operator's report, and the copies from a co-owner and from across the border. */
function listReports(point: GasPoint, { entryGWh, exitGWh }: SampleGasFlow): Report[] {
  const reporters = [
    { operatorKey: point.reporter, entryGWh, exitGWh },
    { operatorKey: CO_OWNERS[point.id], entryGWh, exitGWh },
    { operatorKey: OPERATORS_BY_AREA.get(point.areaB), entryGWh: exitGWh, exitGWh: entryGWh },
  ];
  return reporters.flatMap(({ operatorKey, ...flow }): Report[] =>
    operatorKey
      ? [
          { operatorKey, directionKey: 'entry', flowGWh: flow.entryGWh },
          { operatorKey, directionKey: 'exit', flowGWh: flow.exitGWh },
        ]
      : [],
  );
}

function listMoffatReports(moffat: GasPoint, { entryGWh, exitGWh }: SampleGasFlow): Report[] {
  const grossEntryGWh = entryGWh === null ? null : entryGWh + IRISH_TRANSIT_GWH;
  return [
    ...listReports(moffat, { entryGWh: grossEntryGWh, exitGWh }),
    {
      pointKey: TWYNHOLM.id,
      operatorKey: TWYNHOLM.reporter,
      directionKey: 'entry',
      flowGWh: IRISH_TRANSIT_GWH,
    },
  ];
}

/** `pointDirection` is the request's filter: a comma-separated list of operator, point and direction. */
export function buildGasFlowRows(
  range: DateRange,
  context: SampleContext,
  pointDirection?: string,
): object[] {
  const days = listDates(range).map((gasDay) => {
    const span = { startMs: getGasDayStart(gasDay), endMs: getGasDayStart(addDays(gasDay, 1)) };
    return {
      span,
      periodFrom: moment.tz(span.startMs, MARKET_TIME_ZONE).format(),
      periodTo: moment.tz(span.endMs, MARKET_TIME_ZONE).format(),
    };
  });
  const isRequested = (key: string): boolean => pointDirection?.includes(key) ?? true;
  const rows = GAS_POINTS.filter(({ id }) => isRequested(id)).flatMap((point) => {
    const getFlow = createGasFlowModel(point, context);
    return days.flatMap(({ span, periodFrom, periodTo }) => {
      const flow = getFlow(span);
      if (!flow) return [];
      const reports =
        point.id === MOFFAT_ID ? listMoffatReports(point, flow) : listReports(point, flow);
      return reports.map(({ pointKey = point.id, operatorKey, directionKey, flowGWh }) => ({
        indicator: 'Physical Flow',
        periodType: 'day',
        periodFrom,
        periodTo,
        operatorKey,
        pointKey,
        pointLabel: pointKey === TWYNHOLM.id ? 'Twynholm' : point.name,
        directionKey,
        unit: 'kWh/d',
        value: flowGWh === null ? '' : Math.round(flowGWh * KWH_PER_GWH),
        flowStatus: flowGWh === null ? '' : 'Provisional',
      }));
    });
  });
  return rows.filter((row) => isRequested(row.operatorKey + row.pointKey + row.directionKey));
}

export const entsogStandIn: StandInProvider<'entsog'> = {
  buildSettings: (baseUrl) => ({ ENTSOG_URL: baseUrl }),

  // ENTSOG publishes no rate limit.
  createRateLimiter: () => () => null,

  handleRequest({ path, query }, context) {
    const { data: parameters } = querySchema.safeParse(Object.fromEntries(query));
    if (!parameters || !['/operationaldatas', '/operationalData'].includes(path)) {
      throw new InvalidRequestError(NO_RESULT_RESPONSE);
    }
    const { from, to, limit, pointDirection } = parameters;
    if (countDaysBetween(from, to) >= MAX_DAY_COUNT) {
      throw new InvalidRequestError(
        createResponse(504, 'text/html', '<h1>504 Gateway Time-out</h1>'),
      );
    }
    const rows = buildGasFlowRows({ from, to }, context, pointDirection).slice(
      0,
      limit < 0 ? undefined : limit,
    );
    if (rows.length === 0) return NO_RESULT_RESPONSE;
    const meta = { limit, offset: 0, count: rows.length, query: parameters, timezone: 'CET' };
    return createJsonResponse(200, { meta, [path.slice(1)]: rows });
  },
};
