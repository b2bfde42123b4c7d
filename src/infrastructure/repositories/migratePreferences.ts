import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { DEFAULT_APPLIANCES, type Appliance } from '../../domain/planning/Appliance';

type StoredValues = Record<string, unknown>;

/** The preferences that only format version 1 wrote. */
export const VERSION_1_NAMES = ['chargeHours'];

const version1TariffSchema = z
  .object({ feesCtPerKWh: z.number().nullable(), vatPct: z.unknown() })
  .transform(({ feesCtPerKWh, vatPct }) => ({
    currency: 'EUR',
    baseFee: feesCtPerKWh,
    vatPct,
    periods: [],
  }));

const chargeHoursSchema = z.int().min(1).max(8);

function migrateTariffs(storedTariffs: unknown): unknown {
  const tariffs = z.record(z.string(), z.unknown()).safeParse(storedTariffs).data;
  return mapValues(tariffs, (tariff) => version1TariffSchema.safeParse(tariff).data ?? tariff);
}

/** The length of the cheapest window becomes the selected appliance, until the user changes either. */
function migrateChargeHours(values: StoredValues): StoredValues {
  const chargeHours = chargeHoursSchema.safeParse(values.chargeHours).data;
  if (chargeHours === undefined) return {};

  const appliance: Appliance = {
    id: 'charging',
    name: null,
    energyKWh: 1,
    draw: { durationMinutes: chargeHours * 60 },
    readyByMinute: null,
  };
  return {
    appliances: values.appliances ?? [...DEFAULT_APPLIANCES, appliance],
    selectedApplianceId: values.selectedApplianceId ?? appliance.id,
  };
}

/**
 * Brings stored values to the current format. A save rewrites only the preferences that changed, so
 * each value is recognised by its own shape and not by `formatVersion`.
 */
export function migratePreferences(values: StoredValues): StoredValues {
  return { ...values, tariffs: migrateTariffs(values.tariffs), ...migrateChargeHours(values) };
}
