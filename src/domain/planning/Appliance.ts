import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { minuteOfDaySchema } from './timeOfDay';

export const MAX_APPLIANCES = 8;

export const applianceSchema = z.object({
  id: z.string(),
  /** Null while a built-in appliance has its own name, which follows the language. */
  name: z.string().nullable(),
  energyKWh: z.number().positive(),
  draw: z.union([
    z.object({ powerKw: z.number().positive() }),
    z.object({ durationMinutes: z.number().positive() }),
  ]),
  /** On the device's clock. */
  readyByMinute: minuteOfDaySchema.nullable(),
});

export type Appliance = z.infer<typeof applianceSchema>;

export const DEFAULT_APPLIANCES: Appliance[] = [
  { id: 'car', name: null, energyKWh: 30, draw: { powerKw: 11 }, readyByMinute: 7 * 60 },
  {
    id: 'dishwasher',
    name: null,
    energyKWh: 1,
    draw: { durationMinutes: 180 },
    readyByMinute: null,
  },
  { id: 'laundry', name: null, energyKWh: 1, draw: { durationMinutes: 120 }, readyByMinute: null },
];

/** To the second. */
export function getRunDurationMs({
  energyKWh,
  draw,
}: Pick<Appliance, 'energyKWh' | 'draw'>): number {
  const durationMs =
    'powerKw' in draw ? (energyKWh / draw.powerKw) * HOUR_MS : draw.durationMinutes * MINUTE_MS;
  return Math.round(durationMs / SECOND_MS) * SECOND_MS;
}

/** Replaces the appliance with the same id, or appends it while there is room. */
export function upsertAppliance(
  appliances: readonly Appliance[],
  appliance: Appliance,
): Appliance[] {
  return appliances.some(({ id }) => id === appliance.id)
    ? appliances.map((other) => (other.id === appliance.id ? appliance : other))
    : [...appliances, appliance].slice(0, MAX_APPLIANCES);
}

export function createApplianceId(appliances: readonly Appliance[]): string {
  return String(Math.max(0, ...appliances.map(({ id }) => Number(id) || 0)) + 1);
}
