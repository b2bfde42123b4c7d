import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Appliance } from '../../../domain/planning/Appliance';
import { createPlan, type Plan, type PlanGoal } from '../../../domain/planning/plan';
import {
  removePlannedRun,
  upsertPlannedRun,
  type PlannedRun,
} from '../../../domain/planning/PlannedRun';
import { useDeviceTime } from '../App/useDeviceTime';
import { usePreference } from '../Preferences/usePreference';
import type { DayAheadPrices } from '../Prices/useDayAheadPrices';
import type { QueryResult } from '../Query/useQuery';
import { useAppliances } from './useAppliances';
import { useForecast } from './useForecast';

export interface Planner {
  appliance: Appliance;
  /** The user's choice, or else the goal that has data for the hours ahead. Null if neither has. */
  goal: PlanGoal | null;
  canChooseGoal: boolean;
  plan: Plan | null;
  forecast: QueryResult;
  chooseGoal(goal: PlanGoal): void;
  /** Gives up a run that has begun, so that planning starts again from now. */
  resetPlan(): void;
}

/** The selected appliance's plan. */
export function usePlan({ country, zone, prices, intervals, ownPrices }: DayAheadPrices): Planner {
  const time = useDeviceTime();
  const { selectedAppliance: appliance } = useAppliances();
  const { forecast, intervals: forecastIntervals } = useForecast(country.code);
  const [chosenGoal, chooseGoal] = usePreference('planGoal');
  const [plannedRuns, setPlannedRuns] = usePreference('plannedRuns');

  const hasPrices = intervals.some(({ endMs }) => endMs > time.nowMs);
  const hasForecast = forecastIntervals.some(({ endMs }) => endMs > time.nowMs);
  const goalWithPrices = hasForecast ? chosenGoal : 'cheapest';
  const goalWithoutPrices = hasForecast && !prices.isLoading ? 'greenest' : null;
  const goal = hasPrices ? goalWithPrices : goalWithoutPrices;

  const settings = [country.code, zone, goal, { ...appliance, name: null }, ownPrices?.tariff];
  const key = JSON.stringify(settings);
  const plannedRun = plannedRuns.find((run) => run.key === key);
  const planPrices = ownPrices?.intervals ?? intervals;
  const plan = useMemo(
    () =>
      goal &&
      createPlan({
        appliance,
        goal,
        prices: planPrices,
        forecast: forecastIntervals,
        time,
        plannedRun,
      }),
    [appliance, goal, planPrices, forecastIntervals, time, plannedRun],
  );

  const storeRun = useEffectEvent((run: PlannedRun) => {
    if (run.startMs === plannedRun?.startMs && run.hasBegun === plannedRun.hasBegun) return;
    setPlannedRuns((runs) => upsertPlannedRun(runs, run));
  });
  const startMs = plan?.run.startMs;
  const hasBegun = plan?.hasBegun ?? false;
  useEffect(() => {
    if (startMs !== undefined) storeRun({ key, startMs, hasBegun });
  }, [key, startMs, hasBegun]);

  return {
    appliance,
    goal,
    canChooseGoal: hasPrices && hasForecast,
    plan,
    forecast,
    chooseGoal,
    resetPlan: () => setPlannedRuns((runs) => removePlannedRun(runs, key)),
  };
}
