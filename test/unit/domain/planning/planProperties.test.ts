import fc from 'fast-check';
import memoize from 'lodash/memoize';
import { EURO_CONVERSION } from '../../../../src/domain/money/conversion';
import { applyTariff } from '../../../../src/domain/planning/ownPrice';
import { createPlan } from '../../../../src/domain/planning/plan';
import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';
import { findCheapestRunByBruteForce } from '../../../support/bruteForcePlan';

const QUARTER_MS = 15 * MINUTE_MS;
const COUNTRY_TIME_ZONE = 'Europe/Berlin';

/** The days before an ordinary day, a 23-hour day and a 25-hour day. */
const FIRST_INSTANTS = [
  '2027-01-08T00:00+01:00',
  '2027-03-27T00:00+01:00',
  '2026-10-24T00:00+02:00',
];

const getClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

const readClock = memoize(
  (instantMs: number, timeZone: string) => {
    const [day, hour, minute] = getClockFormat(timeZone)
      .format(instantMs)
      .split(/[ ,:]+/);
    return { minute: Number(hour) * 60 + Number(minute), isWeekend: day!.startsWith('S') };
  },
  (instantMs, timeZone) => `${instantMs} ${timeZone}`,
);

const quarterOfDay = fc.integer({ min: 0, max: 95 }).map((index) => index * 15);

const scenarios = fc.record({
  firstMs: fc.constantFrom(...FIRST_INSTANTS.map(Date.parse)),
  quartersPerStep: fc.constantFrom(1, 4),
  // Null is a gap, and the few round prices make ties.
  values: fc.array(
    fc.oneof(
      { weight: 1, arbitrary: fc.constant(null) },
      { weight: 30, arbitrary: fc.constantFrom(-20, 0, 80) },
      { weight: 20, arbitrary: fc.integer({ min: -500, max: 4000 }) },
    ),
    { minLength: 196, maxLength: 196 },
  ),
  hourCount: fc.constantFrom(24, 47, 49),
  nowMinute: fc.integer({ min: 0, max: 36 * 60 }),
  timeZone: fc.constantFrom(
    'Europe/Berlin',
    'Europe/Lisbon',
    'Asia/Kathmandu',
    'America/Los_Angeles',
  ),
  appliance: fc.record({
    id: fc.constant('car'),
    name: fc.constant(null),
    energyKWh: fc.integer({ min: 2, max: 40 }),
    draw: fc.oneof(
      fc.record({ powerKw: fc.constantFrom(7.4, 11, 22) }),
      fc.record({ durationMinutes: fc.integer({ min: 5, max: 300 }) }),
    ),
    // The hours that a clock change skips or repeats have no single reading to compare with.
    readyByMinute: fc.option(quarterOfDay.filter((minute) => minute < 60 || minute >= 180)),
  }),
  period: fc.record({
    startMinute: quarterOfDay,
    endMinute: quarterOfDay,
    days: fc.constantFrom('all', 'weekdays', 'weekends'),
    fee: fc.integer({ min: 0, max: 40 }),
  }),
});

type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;

const BASE_FEE = 18;
const VAT_PCT = 25;

function buildWholesalePrices({ firstMs, quartersPerStep, values, hourCount }: Scenario) {
  const stepMs = quartersPerStep * QUARTER_MS;
  return values.slice(0, (hourCount * HOUR_MS) / stepMs).flatMap((eurPerMWh, index) => {
    const startMs = firstMs + index * stepMs;
    return eurPerMWh === null ? [] : { startMs, endMs: startMs + stepMs, eurPerMWh };
  });
}

function buildExpectedOwnPrices(scenario: Scenario) {
  const { startMinute, endMinute, days, fee } = scenario.period;
  const periodMinutes = (endMinute - startMinute + 1440) % 1440 || 1440;
  return buildWholesalePrices(scenario).flatMap((price) =>
    Array.from({ length: scenario.quartersPerStep }, (_, index) => {
      const startMs = price.startMs + index * QUARTER_MS;
      const { minute, isWeekend } = readClock(startMs, COUNTRY_TIME_ZONE);
      const isInPeriod =
        (minute - startMinute + 1440) % 1440 < periodMinutes &&
        ['all', isWeekend ? 'weekends' : 'weekdays'].includes(days);
      const netPrice = price.eurPerMWh + 10 * (isInPeriod ? fee : BASE_FEE);
      return { startMs, endMs: startMs + QUARTER_MS, eurPerMWh: netPrice * (1 + VAT_PCT / 100) };
    }),
  );
}

function listExpectedDeadlines({ firstMs, appliance, timeZone }: Scenario, nowMs: number) {
  if (appliance.readyByMinute === null) return [firstMs + 50 * HOUR_MS];
  return Array.from({ length: 4 * 96 }, (_, index) => firstMs + index * QUARTER_MS)
    .filter(
      (instantMs) =>
        instantMs > nowMs && readClock(instantMs, timeZone).minute === appliance.readyByMinute,
    )
    .slice(0, 2);
}

test('the plan has the start and cost that brute force finds', () => {
  let planCount = 0;
  const property = fc.property(scenarios, (scenario) => {
    const { appliance, timeZone } = scenario;
    const { energyKWh, draw } = appliance;
    const nowMs = scenario.firstMs + scenario.nowMinute * MINUTE_MS;
    const seconds =
      'powerKw' in draw ? (3600 * energyKWh) / draw.powerKw : 60 * draw.durationMinutes;
    const expectedPrices = buildExpectedOwnPrices(scenario);
    const expected = listExpectedDeadlines(scenario, nowMs)
      .map((deadlineMs) =>
        findCheapestRunByBruteForce(expectedPrices, nowMs, deadlineMs, Math.round(seconds) * 1000),
      )
      .find((run) => run !== null);

    const tariff = {
      currency: 'EUR' as const,
      baseFee: BASE_FEE,
      vatPct: VAT_PCT,
      periods: [scenario.period],
    };
    const prices = applyTariff(
      buildWholesalePrices(scenario),
      tariff,
      EURO_CONVERSION,
      COUNTRY_TIME_ZONE,
    );
    const plan = createPlan({
      appliance,
      goal: 'cheapest',
      prices,
      forecast: [],
      time: { nowMs, timeZone },
    });

    expect(plan?.run.startMs).toBe(expected?.startMs);
    if (!expected) return;
    expect(plan!.run.cost!.euros).toBeCloseTo((energyKWh * expected.meanEurPerMWh) / 1000, 8);
    planCount += 1;
  });

  fc.assert(property, { seed: 17, numRuns: 250 });
  expect(planCount).toBeGreaterThan(150);
});
