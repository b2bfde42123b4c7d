import { IMPORT_POINTS } from '../../src/domain/gas/gasRoutes';
import { findGasPoint } from '../../src/domain/places/gasPoints';
import { listDates } from '../../src/domain/time/calendar';

export const DORNUM = 'ITP-00126';
export const KIPI = 'ITP-00046';
export const LE_HAVRE = 'LNG-00071';
export const WILHELMSHAVEN = 'LNG-00083';

/** An entry of 100 GWh a day at every import point. A null in `overrides` leaves its point out. */
export function buildImportFlows(
  from: string,
  to: string,
  overrides: Record<string, number | null> = {},
) {
  return listDates({ from, to }).flatMap((gasDay) =>
    IMPORT_POINTS.filter(({ id }) => overrides[id] !== null).map(({ id }) => {
      const { areaA, areaB } = findGasPoint(id)!;
      return {
        gasDay,
        pointId: id,
        fromArea: areaB,
        toArea: areaA,
        gwhPerDay: overrides[id] ?? 100,
      };
    }),
  );
}
