import type { Flow } from '../../../../../src/domain/flows/Flow';
import { listMonthlyBalances } from '../../../../../src/domain/flows/monthlyBalances';
import {
  describeMonthlyBalance,
  tabulateMonthlyBalances,
} from '../../../../../src/presentation/presenters/Flows/monthlyFigures';
import { NOW } from '../../../../app/support/fixtures';
import { buildPowerFlow } from '../../../../app/support/mapFixtures';
import { formatter } from '../../../../support/englishFormatter';
import { buildDailyFlows } from '../../../../support/monthlyFlows';

const listFrenchMonths = (flows: Flow[]) => listMonthlyBalances(flows, 'FR', Date.parse(NOW));
const describeNewestMonth = (flows: Flow[]) =>
  describeMonthlyBalance(listFrenchMonths(flows)[0]!, formatter)!;

test('a whole month is quoted with its direction and explained by border', () => {
  expect(describeNewestMonth(buildDailyFlows('2026-12-01', '2026-12-31'))).toMatchObject({
    statement: 'France, December 2026: net electricity exports were 1.12 TWh',
    arithmetic: [
      'Imports: Germany 0.372 = 0.372 TWh',
      'Exports: Germany 1.49 = 1.49 TWh',
      'Net: 0.372 − 1.49 = −1.12 TWh',
      'Each sum is worked out before rounding.',
    ],
    qualifiers: [],
  });
});

test('the running month names its days', () => {
  expect(describeNewestMonth(buildDailyFlows('2027-01-01', '2027-01-06'))).toMatchObject({
    period: '1 January to 6 January 2027',
    qualifiers: ['running'],
  });
});

test('a partial month names its missing days and borders', () => {
  const flows = [
    ...buildDailyFlows('2026-12-02', '2026-12-31'),
    buildPowerFlow('FR', 'ES', null, { date: '2026-12-31' }),
  ];

  expect(describeNewestMonth(flows).meaning).toContain(
    'Days with data: 30 of 31. Fully reported for only part of the time: Spain (93.5%).',
  );
});

test('the table leaves a missing month empty and marks the others', () => {
  const flows = [
    ...buildDailyFlows('2026-11-21', '2026-11-30'),
    ...buildDailyFlows('2027-01-01', '2027-01-06'),
  ];

  expect(tabulateMonthlyBalances(listFrenchMonths(flows), formatter).rows).toEqual([
    ['FR', '2026-11', '2026-11-30', 0.12, 0.48, -0.36, 10, 'partial', 'Days with data: 10 of 30.'],
    ['FR', '2026-12', '2026-12-31', null, null, null, 0, '', 'Days with data: 0 of 31.'],
    ['FR', '2027-01', '2027-01-06', 0.072, 0.288, -0.216, 6, 'so far', ''],
  ]);
});
