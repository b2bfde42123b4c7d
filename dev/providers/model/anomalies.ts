// The edge cases that the sample data always holds. None of them touches Germany. Two more need
// no entry: most Dutch solar is filed as "other", and any zone's price falls below zero in a surplus.
import { HOUR_MS } from '../../../src/domain/time/durations';

/** Prices here are below zero around 02:00 UTC every night. */
export const NEGATIVE_PRICES = { zone: 'FI', utcHour: 2 };

/** This country's generation is published late. */
export const LATE_GENERATION = { country: 'SE', lagMs: 10 * HOUR_MS };

/** These series end earlier than the country's other series. */
export const LAGGING_SERIES = {
  country: 'AT',
  technologies: ['runOfRiver', 'windOnshore', 'solar'],
  extraLagMs: HOUR_MS,
};

/** This country reports no generation on Thursdays from 01:00 to 05:00 UTC. */
export const GENERATION_GAP = { country: 'HU', utcWeekday: 4, utcHours: [1, 2, 3, 4] };

/** Most of this country's zones are missing from its generation each day from 02:00 to 04:00 UTC. */
export const PARTIAL_GENERATION = { country: 'IT', utcHours: [2, 3], reportedShare: 0.25 };

/** Neither provider has this electricity border, so Croatia's balance is partial. */
export const MISSING_POWER_BORDER = ['BA', 'HR'];

/** This required point (Ungheni) has no value, so Romania's gas balance is partial. */
export const MISSING_GAS_POINT = 'ITP-00154';

/** This country's gas storage is over 100% full. */
export const OVERFULL_STORAGE_COUNTRY = 'PT';

/** Eurostat gives 0, meaning "not reported", for this country's hard coal stock. */
export const ZERO_HARD_COAL_COUNTRY = 'CZ';

/** Eurostat gives 0, meaning "not reported", for this country's newest month of emergency oil. */
export const ZERO_OIL_DAYS_COUNTRY = 'FI';
