import { DEFAULT_APPLIANCES } from '../../../../src/domain/planning/Appliance';
import { findGreenestHours } from '../../../../src/domain/planning/greenestHours';
import {
  createPlan,
  getNextPricesDueMs,
  type PlanRequest,
} from '../../../../src/domain/planning/plan';
import { HOUR_MS } from '../../../../src/domain/time/durations';

/** Hours after midnight on 7 January 2027 in Berlin. */
const toInstant = (hour: number) => Date.parse('2027-01-07T00:00+01:00') + hour * HOUR_MS;

function buildHours(hourCount: number, getValue: (hour: number) => number) {
  return Array.from({ length: hourCount }, (_, hour) => ({
    startMs: toInstant(hour),
    endMs: toInstant(hour + 1),
    eurPerMWh: getValue(hour),
    value: getValue(hour),
  }));
}

/** Cheap from 02:00 to 05:00 tomorrow, and cheaper still from 12:00 to 15:00. */
const PRICES = buildHours(48, (hour) => {
  if (hour >= 36 && hour < 39) return 10;
  return hour >= 26 && hour < 29 ? 40 : 100;
});

function planCar(hour: number, changes: Partial<PlanRequest> = {}) {
  const time = { nowMs: toInstant(hour), timeZone: 'Europe/Berlin' };
  return createPlan({
    appliance: DEFAULT_APPLIANCES[0]!,
    goal: 'cheapest',
    prices: PRICES,
    forecast: [],
    time,
    ...changes,
  });
}

test('a cheaper run after the deadline is not taken', () => {
  expect(planCar(18)).toMatchObject({
    run: { startMs: toInstant(26), cost: { euros: 1.2 } },
    immediateRun: { cost: { euros: 3 } },
    isProvisional: false,
  });
});

test('a planned run that has begun does not slide', () => {
  const plannedRun = { startMs: toInstant(26), hasBegun: false };

  expect(planCar(28.5, { plannedRun })).toMatchObject({
    run: { startMs: toInstant(26) },
    hasBegun: true,
    missedDeadlineMs: null,
  });
});

test.each([
  ['replace a run that was never shown as running', false, 26],
  ['leave a run that was shown as running', true, 21],
])('newer prices %s', (_name, hasBegun, expectedHour) => {
  const plannedRun = { startMs: toInstant(21), hasBegun };

  expect(planCar(21.5, { plannedRun })?.run.startMs).toBe(toInstant(expectedHour));
});

test('the following deadline is used once no run fits', () => {
  expect(planCar(5)).toMatchObject({
    run: { startMs: toInstant(26) },
    missedDeadlineMs: toInstant(7),
    deadlineMs: toInstant(31),
  });
});

test('a plan is provisional until 13:00 while prices stop before the deadline', () => {
  const plan = planCar(9, { prices: PRICES.slice(0, 24) })!;

  expect(plan.isProvisional).toBe(true);
  expect(getNextPricesDueMs(plan.knownUntilMs)).toBe(toInstant(13));
});

test('there is no plan where the known prices are shorter than the run', () => {
  expect(planCar(22, { prices: PRICES.slice(0, 24) })).toBeNull();
});

describe('with a forecast that ends at midnight', () => {
  const forecast = buildHours(24, (hour) => (hour >= 11 && hour < 14 ? 120 : 50));

  test('the greenest run needs no prices, and is provisional', () => {
    expect(planCar(9, { goal: 'greenest', prices: [], forecast })).toMatchObject({
      run: { startMs: toInstant(11), cost: null, renewablePctOfLoad: 120 },
      isProvisional: true,
    });
  });

  test('the greenest three hours say where the forecast ends', () => {
    expect(findGreenestHours(forecast, toInstant(9))).toEqual({
      startMs: toInstant(11),
      endMs: toInstant(14),
      renewablePctOfLoad: 120,
      forecastEndMs: toInstant(24),
    });
  });
});

test('the greenest three hours end within 24 hours', () => {
  const risingForecast = buildHours(48, (hour) => hour);

  expect(findGreenestHours(risingForecast, toInstant(9))).toMatchObject({
    endMs: toInstant(33),
    forecastEndMs: null,
  });
});
