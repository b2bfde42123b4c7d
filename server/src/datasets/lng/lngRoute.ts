import { LNG_AREAS, lngDaySchema } from '../../../../src/domain/gas/LngDay';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { areaGasDayParameters, assertGasDayRange, MAX_GAS_YEAR_COUNT } from '../shared/gasDayRange';
import { readLng } from './lngStore';

export const lngRoute = defineDataRoute({
  path: '/lng',
  summary: 'LNG tanks and send-out',
  description: `Per gas day, for ${LNG_AREAS.join(', ')}. Send-out is the same gas as the LNG of /flows and /gas-imports, so never add them. At most ${MAX_GAS_YEAR_COUNT} years.`,
  parameters: areaGasDayParameters,
  rowSchema: lngDaySchema,
  createQuery({ area, from, to: requestedTo }, { database, nowMs }) {
    const to = requestedTo ?? getMarketDate(nowMs);
    if (from) assertGasDayRange({ from, to });
    if (!LNG_AREAS.includes(area)) return EMPTY_QUERY;
    return {
      topics: ['lng'],
      expiry: requestedTo ? 'never' : 'market-day',
      feed: { dataset: 'lng', area, date: to },
      read: () => readLng(database, { area, from, to }),
    };
  },
});
