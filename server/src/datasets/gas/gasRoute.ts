import { gasStorageDaySchema } from '../../../../src/domain/gas/GasStorageDay';
import { hasGasStorage } from '../../../../src/domain/places/areas';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { readGasStorage, readRecentGasStorage } from './readGasStorage';
import { defineDataRoute, EMPTY_QUERY } from '../../api/DataRoute';
import { areaGasDayParameters, assertGasDayRange, MAX_GAS_YEAR_COUNT } from '../shared/gasDayRange';

export const gasRoute = defineDataRoute({
  path: '/gas',
  summary: 'Gas storage',
  description: `Underground storage per gas day, which runs from 06:00 Central European time. At most ${MAX_GAS_YEAR_COUNT} years.`,
  parameters: areaGasDayParameters,
  rowSchema: gasStorageDaySchema,
  createQuery({ area, from, to: requestedTo }, { database, nowMs }) {
    const to = requestedTo ?? getMarketDate(nowMs);
    if (from) assertGasDayRange({ from, to });
    if (!hasGasStorage(area)) return EMPTY_QUERY;
    return {
      topics: ['gas', 'gas-consumption'],
      expiry: requestedTo ? 'never' : 'market-day',
      feed: { dataset: 'gas', area, date: to },
      read: () =>
        from
          ? readGasStorage(database, { area, from, to })
          : readRecentGasStorage(database, { area, to }),
    };
  },
});
