import { z } from 'zod';
import { EU_AREA } from '../places/areas';
import { dateSchema, measureSchema } from '../shared/fields';

/** The EU and the states that report to ALSI. Malta and Sweden have small terminals outside it. */
// prettier-ignore
export const LNG_AREAS: readonly string[] = [
  EU_AREA, 'BE', 'DE', 'ES', 'FI', 'FR', 'GR', 'HR', 'IT', 'LT', 'NL', 'PL', 'PT',
];

/** An area's LNG terminals on one gas day. */
export const lngDaySchema = z.object({
  area: z.string(),
  gasDay: dateSchema,
  /** In the tanks at the end of the gas day. */
  inventoryTWh: measureSchema,
  /** The size of the tanks. */
  capacityTWh: measureSchema,
  fullPct: measureSchema,
  /** Sent into the grid during the gas day. It can exceed `sendOutCapacityTWh`. */
  sendOutTWh: measureSchema,
  sendOutCapacityTWh: measureSchema,
  /** An estimate can be a copy of the day before, so it gives no daily change. */
  estimated: z.boolean(),
});

export type LngDay = z.infer<typeof lngDaySchema>;
