import type { Clock } from '../../../src/domain/time/Clock';

/** A Thursday, 14:32 in Berlin, when tomorrow's prices are published. */
export const SAMPLE_TIME = '2027-01-07T13:32:00Z';

export const sampleClock: Clock = { now: () => Date.parse(SAMPLE_TIME) };
