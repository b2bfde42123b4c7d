import { z } from 'zod';

const MAX_PLANNED_RUNS = 32;

/** A run that the user was shown. It is stored so that it does not slide once it has begun. */
export const plannedRunSchema = z.object({
  /** Identifies the zone, appliance, goal and tariff that it was planned with. */
  key: z.string(),
  startMs: z.number(),
  /** Whether it was shown as running. */
  hasBegun: z.boolean(),
});

export type PlannedRun = z.infer<typeof plannedRunSchema>;

export function removePlannedRun(runs: readonly PlannedRun[], key: string): PlannedRun[] {
  return runs.filter((run) => run.key !== key);
}

/** Replaces the run with the same key, and drops the oldest beyond the limit. */
export function upsertPlannedRun(runs: readonly PlannedRun[], run: PlannedRun): PlannedRun[] {
  return [...removePlannedRun(runs, run.key), run].slice(-MAX_PLANNED_RUNS);
}
