import fc from 'fast-check';
import type { Flow } from '../../../../src/domain/flows/Flow';
import { getFlowBalance, rankFlowBalances } from '../../../../src/domain/flows/flowBalance';
import { getFlowDay } from '../../../../src/domain/flows/flowDay';
import { listBorders, sumBorders } from '../../../../src/domain/flows/flowTotals';
import { NOW } from '../../../app/support/fixtures';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
} from '../../../app/support/mapFixtures';

const getDay = (flows: Flow[]) => getFlowDay(flows, Date.parse(NOW))!;
const getBalance = (flows: Flow[], area: string) => getFlowBalance(getDay(flows), area);
const sumValues = (values: (number | null)[]) =>
  values.reduce((sum: number, value) => sum + (value ?? NaN), 0);

describe('for any reported flows', () => {
  const OPTIONS = { seed: 20270107, numRuns: 200 };
  const COUNTRY_CODES = ['AT', 'CH', 'DE', 'FR', 'LU', 'MT', 'NO'];

  function createFlowsArbitrary(
    areas: string[],
    buildFlow: typeof buildGasFlow | typeof buildPowerFlow,
  ) {
    const flow = fc
      .tuple(fc.shuffledSubarray(areas, { minLength: 2, maxLength: 2 }), fc.nat(9_000_000))
      .map(([[fromArea, toArea], thousandths]) =>
        buildFlow(fromArea!, toArea!, thousandths / 1000),
      );
    return fc.array(flow, { minLength: 1, maxLength: 60, size: 'max' });
  }
  const listAreas = (flows: Flow[]) => [
    ...new Set(flows.flatMap((flow) => [flow.fromArea, flow.toArea])),
  ];

  test('net power balances sum to zero over all areas', () => {
    fc.assert(
      fc.property(createFlowsArbitrary(COUNTRY_CODES, buildPowerFlow), (flows) => {
        const nets = listAreas(flows).map((area) => getBalance(flows, area).net);
        expect(sumValues(nets)).toBeCloseTo(0, 6);
      }),
      OPTIONS,
    );
  });

  test('net gas balances sum to zero over all areas, with LNG and the neighbours', () => {
    fc.assert(
      fc.property(createFlowsArbitrary([...COUNTRY_CODES, 'LNG', 'DZ'], buildGasFlow), (flows) => {
        const nets = listAreas(flows).map((area) => sumBorders(listBorders(flows, area)).net);
        expect(sumValues(nets)).toBeCloseTo(0, 6);
      }),
      OPTIONS,
    );
  });

  test.each(['imports', 'exports', 'net'] as const)(
    'the neighbours add up to the %s',
    (measure) => {
      fc.assert(
        fc.property(createFlowsArbitrary(COUNTRY_CODES, buildPowerFlow), (flows) => {
          const balance = getBalance(flows, flows[0]!.toArea);
          const total = sumValues(balance.borders.map((border) => border[measure]));
          expect(total).toBeCloseTo(balance[measure]!, 6);
        }),
        OPTIONS,
      );
    },
  );
});

test.each([
  ['DE', { imports: 2000, exports: 500, net: 1500, verdict: 'importer' }],
  ['FR', { imports: 500, exports: 2000, net: -1500, verdict: 'exporter' }],
])('absent borders leave the gross totals of %s complete', (area, expected) => {
  expect(getBalance(buildFrenchGermanFlows(), area)).toMatchObject({
    ...expected,
    isPartial: false,
  });
});

test('binary rounding error does not make a zero net balance non-zero', () => {
  const flows = [
    buildPowerFlow('FR', 'DE', 0.1),
    buildPowerFlow('PL', 'DE', 0.2),
    buildPowerFlow('DE', 'AT', 0.3),
  ];

  expect(getBalance(flows, 'DE')).toMatchObject({ net: 0, verdict: 'balanced' });
});

test.each([
  [100.049, 'balanced'],
  [99.951, 'balanced'],
  [100.05, 'importer'],
  [99.95, 'exporter'],
])('imports of %p MW against exports of 100 MW have the verdict %p', (imports, verdict) => {
  const flows = [buildPowerFlow('FR', 'DE', imports), buildPowerFlow('DE', 'FR', 100)];

  expect(getBalance(flows, 'DE').verdict).toBe(verdict);
});

test('a day that was fetched while it ran is still running, not partial, days later', () => {
  const flows = buildFrenchGermanFlows({ minutes: 600 });
  const day = getFlowDay(flows, Date.parse(NOW), Date.parse('2027-01-05T10:00:00Z'))!;

  expect(getFlowBalance(day, 'DE')).toMatchObject({ isPartial: false, day: { isRunning: true } });
});

describe('a null row', () => {
  const flows = [
    ...buildFrenchGermanFlows(),
    buildPowerFlow('PL', 'DE', null),
    buildPowerFlow('DE', 'PL', 300),
  ];

  test('makes the balance partial, with no verdict', () => {
    expect(getBalance(flows, 'DE')).toMatchObject({
      imports: 2000,
      exports: 800,
      isPartial: true,
      verdict: null,
    });
  });

  test('leaves its direction and the net of its border missing', () => {
    expect(getBalance(flows, 'DE').borders.at(-1)).toMatchObject({
      neighbour: 'PL',
      imports: null,
      exports: 300,
      net: null,
    });
  });

  test('leaves a total missing where nothing else is reported', () => {
    expect(getBalance(flows, 'PL')).toMatchObject({ imports: 300, exports: null, net: null });
  });

  test('keeps both countries out of the ranking', () => {
    expect(rankFlowBalances(getDay(flows)).ranked.map(({ area }) => area)).toEqual(['FR']);
  });
});

test.each([
  [1295, null],
  [1296, 'importer'],
])('an ended day with %i minutes reported has the verdict %p', (minutes, verdict) => {
  expect(getBalance(buildFrenchGermanFlows({ minutes }), 'DE').verdict).toBe(verdict);
});

test('a running day is not partial for being short', () => {
  const flows = buildFrenchGermanFlows({ date: '2027-01-07', minutes: 600 });

  expect(getBalance(flows, 'DE')).toMatchObject({ isPartial: false, day: { isRunning: true } });
});

test.each([
  [14, false],
  [15, true],
])(
  'with %i of the 144 required power flows null, isPartial of the day is %p',
  (length, expected) => {
    const flows = Array.from({ length }, () => buildPowerFlow('FR', 'DE', null));

    expect(getDay(flows).isPartial).toBe(expected);
  },
);

test('LNG counts as an import', () => {
  const flows = [buildGasFlow('LNG', 'ES', 600), buildGasFlow('DZ', 'ES', 300)];

  expect(getBalance(flows, 'ES')).toMatchObject({ imports: 900, exports: 0 });
});

test.each(['EE', 'LV', 'LU', 'SE', 'NO', 'CH', 'GB'])('%s has no gas balance', (area) => {
  expect(getBalance([buildGasFlow('DE', area, 10)], area)).toMatchObject({
    imports: null,
    exports: null,
    net: null,
    verdict: null,
  });
});

test('a country with no rows has missing totals, not zeros', () => {
  expect(getBalance(buildFrenchGermanFlows(), 'CY')).toMatchObject({
    net: null,
    noBalanceReason: 'no-flows',
  });
});

test('the ranking runs from the largest net importer to the largest net exporter', () => {
  const day = getDay([...buildFrenchGermanFlows(), buildPowerFlow('FR', 'IT', 3000)]);

  expect(rankFlowBalances(day).ranked.map(({ area }) => area)).toEqual(['IT', 'DE', 'FR']);
});
