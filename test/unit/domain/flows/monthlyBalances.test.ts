import type { Flow } from '../../../../src/domain/flows/Flow';
import {
  getFirstMonthlyFlowDate,
  listMonthlyBalances,
} from '../../../../src/domain/flows/monthlyBalances';
import { countDaysBetween, listDates } from '../../../../src/domain/time/calendar';
import { getMonthDates } from '../../../../src/domain/time/months';
import { NOW } from '../../../app/support/fixtures';
import { buildGasFlow } from '../../../app/support/mapFixtures';
import { buildDailyFlows } from '../../../support/monthlyFlows';

const DECEMBER = buildDailyFlows('2026-12-01', '2026-12-31');

const listFrenchMonths = (flows: Flow[], fetchedAt = NOW) =>
  listMonthlyBalances(flows, 'FR', Date.parse(fetchedAt));

test('a month of power is the mean MW of each day times its hours', () => {
  expect(listFrenchMonths(DECEMBER)).toMatchObject([
    { month: '2026-12', imports: 0.372, exports: 1.488, net: -1.116, verdict: 'exporter' },
  ]);
});

test('October has 745 hours', () => {
  expect(listFrenchMonths(buildDailyFlows('2026-10-01', '2026-10-31')).at(-1)).toMatchObject({
    net: -1.1175,
    isPartial: false,
  });
});

test('a month of gas is the sum of its days', () => {
  const flows = listDates(getMonthDates('2026-12')).map((date) => ({
    ...buildGasFlow('NO', 'FR', 500, 'ITP-00045'),
    date,
  }));

  expect(listFrenchMonths(flows)).toMatchObject([{ net: 15.5, verdict: 'importer' }]);
});

test('a missing day is left out, and the month is partial with no verdict', () => {
  expect(listFrenchMonths(buildDailyFlows('2026-12-01', '2026-12-30'))).toMatchObject([
    { net: -1.08, reportedDayCount: 30, isPartial: true, verdict: null },
  ]);
});

test('a border that lacks 2 hours on every day makes the month partial', () => {
  const flows = DECEMBER.map((flow) => ({ ...flow, minutes: 22 * 60 }));

  expect(listFrenchMonths(flows)).toMatchObject([{ net: -1.023, isPartial: true }]);
});

test('a null row on one day makes the month partial', () => {
  expect(listFrenchMonths(DECEMBER.with(0, { ...DECEMBER[0]!, value: null }))[0]?.isPartial).toBe(
    true,
  );
});

test('a month with no rows is missing, not 0', () => {
  expect(listFrenchMonths(buildDailyFlows('2026-11-01', '2026-11-30'))[0]).toMatchObject({
    month: '2026-12',
    net: null,
    verdict: null,
  });
});

test('the running month ends on its newest day and is not partial', () => {
  expect(listFrenchMonths(buildDailyFlows('2027-01-01', '2027-01-06'))[0]).toMatchObject({
    dates: { to: '2027-01-06' },
    net: -0.216,
    isRunning: true,
    isPartial: false,
  });
});

test("the longest request stays within the server's 400 days", () => {
  const from = getFirstMonthlyFlowDate('power', Date.parse('2028-12-31T12:00:00Z'));

  expect(countDaysBetween(from, '2028-12-31')).toBeLessThan(400);
});
