import type { Flow } from '../../../../../src/domain/flows/Flow';
import { formatQuote } from '../../../../../src/presentation/presenters/Common/attribution';
import { describeFlowBalance } from '../../../../../src/presentation/presenters/Flows/flowFigures';
import { getFlowBalance } from '../../../../../src/domain/flows/flowBalance';
import { getFlowDay } from '../../../../../src/domain/flows/flowDay';
import { NOW } from '../../../../app/support/fixtures';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
} from '../../../../app/support/mapFixtures';
import { formatter } from '../../../../support/englishFormatter';

const getFigure = (flows: Flow[], area: string) =>
  describeFlowBalance(getFlowBalance(getFlowDay(flows, Date.parse(NOW))!, area), formatter);
const getQuote = (flows: Flow[], area: string) =>
  formatQuote(getFigure(flows, area)!, { sourceIds: [] });

test('the arithmetic adds the neighbours and subtracts the exports', () => {
  const flows = [...buildFrenchGermanFlows(), buildPowerFlow('DK', 'DE', 250)];

  expect(getFigure(flows, 'DE')?.arithmetic.slice(0, 3)).toEqual([
    'Imports: France 2,000 + Denmark 250 = 2,250 MW',
    'Exports: France 500 = 500 MW',
    'Net: 2,250 − 500 = +1,750 MW',
  ]);
});

test('the net shows the decimals without which it would not add up', () => {
  const flows = [buildGasFlow('NO', 'DE', 2735.524), buildGasFlow('DE', 'CZ', 320.444)];

  expect(getFigure(flows, 'DE')?.arithmetic[2]).toBe('Net: 2,735.5 − 320.4 = +2,415 GWh/d');
});

test('the sentence of a partial balance says so and has no verdict', () => {
  const flows = [buildGasFlow('BG', 'RO', 87), buildGasFlow('MD', 'RO', null)];

  expect(getQuote(flows, 'RO')).toBe(
    'Romania, gas day 5 January 2027: gas imports were 87 GWh/d and exports 0 GWh/d (partial). Source: Wattvane.',
  );
});

test("today's sentence reads so far", () => {
  expect(getQuote(buildFrenchGermanFlows({ date: '2027-01-07' }), 'FR')).toContain(
    'a net exporter of 1,500 MW (so far)',
  );
});

test("today's sentence names its cut-off", () => {
  const flows = buildFrenchGermanFlows({ date: '2027-01-07', until: '2027-01-07T13:00:00.000Z' });

  expect(getQuote(flows, 'FR')).toMatch(/^France, 7 January 2027, 00:00–14:00 CET: /);
});

test("Spain's power sentence leaves out Morocco", () => {
  expect(getQuote([buildPowerFlow('FR', 'ES', 900)], 'ES')).toContain('not counting Morocco');
});

test('a missing balance has no figure', () => {
  expect(getFigure([buildGasFlow('DE', 'LU', 3)], 'LU')).toBeNull();
});

test.each([
  [2735.524, '2,736'],
  [0.42, '0.4'],
  [0, '0'],
  [null, '–'],
])('the amount %p reads %s', (value, expected) => {
  expect(formatter.formatAmount(value)).toBe(expected);
});
