import { roundDecimal } from '../shared/decimal';
import { groupBy } from '../shared/groupBy';
import { countDaysInMonth, getMonth } from '../time/calendar';
import { IMPORT_DECIMALS, selectWholeDays } from './dailyImports';
import { gasRouteSchema, type GasImport } from './GasImport';

/** The reported energy over all the days, so that the routes' means add up to the mean total. */
function getMeanImport(routeDays: readonly GasImport[]): number | null {
  const values = routeDays.flatMap((day) => day.gwhPerDay ?? []);
  if (values.length === 0) return null;
  const totalGwh = values.reduce((sum, value) => sum + value, 0);
  return roundDecimal(totalGwh / routeDays.length, IMPORT_DECIMALS);
}

/** Each route's mean over a month's whole days. `dailyRows` come from `listDailyImports`. */
export function listMonthlyImports(dailyRows: readonly GasImport[]): GasImport[] {
  return [...groupBy(dailyRows, (row) => getMonth(row.date))].flatMap(([month, monthRows]) => {
    const daysByRoute = groupBy(selectWholeDays(monthRows), (row) => row.route);
    return gasRouteSchema.options.map((route) => {
      const routeDays = daysByRoute.get(route) ?? [];
      return {
        route,
        date: `${month}-01`,
        gwhPerDay: getMeanImport(routeDays),
        partial: routeDays.length < countDaysInMonth(month),
        days: routeDays.length,
      };
    });
  });
}
