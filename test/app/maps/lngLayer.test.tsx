import { buildLngDay } from '../support/gasSupplyFixtures';
import { buildLngTerminal } from '../support/mapFixtures';
import { getMapSheet, openMapScreen, pressCountry, pressMarker } from '../support/phoneMap';
import { pressControl, waitForData } from '../support/renderApp';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const NO_LEVELS = { capacity: null, level: null, levelDate: null, sendOutTWh: null };
const PORTUGAL = buildLngDay('PT', {
  gasDay: '2027-01-05',
  inventoryTWh: 2,
  capacityTWh: 4,
  fullPct: 50,
  sendOutTWh: 0.2,
});

const handlers: Partial<Handlers> = {
  getFacilities: ({ kind }) =>
    kind === 'lng_terminal' ? { rows: [buildLngTerminal()], sourceIds: ['gie-alsi'] } : [],
  getLng: ({ area }) => (area === 'PT' ? [PORTUGAL] : []),
};

async function openLngLayer(overrides: Partial<Handlers> = {}) {
  const app = await openMapScreen('Reserves', { handlers: { ...handlers, ...overrides } });
  await pressControl('LNG');
  await waitForData();
  return app;
}

test("a terminal's sheet has its tank level, send-out and facts", async () => {
  await openLngLayer();

  await pressMarker('sines');

  expect(getMapSheet().getByTestId('figure-level')).toHaveTextContent(/60\.0% full/);
  expect(getMapSheet().getByTestId('figure-send-out')).toHaveTextContent(/0\.125 TWh/);
  expect(getMapSheet().getByTestId('fact-operator')).toHaveTextContent(/REN Atlântico/);
});

test('with no levels, a terminal keeps its position and shows the national figures', async () => {
  await openLngLayer({ getFacilities: () => [buildLngTerminal(NO_LEVELS)] });

  await pressMarker('sines');

  expect(getMapSheet().getByText('No level is reported for this site.')).toBeVisible();
  expect(getMapSheet().getByTestId('figure-national')).toHaveTextContent(/50\.0% full/);
});

test("the national figures stay when the terminals' request fails", async () => {
  await openLngLayer({ getFacilities: failRequest });

  await pressCountry('PT');

  expect(getMapSheet().getByTestId('figure-national')).toHaveTextContent(/50\.0% full/);
});

test("the CSV keeps national totals out of the terminals' columns", async () => {
  const { sharing } = await openLngLayer();
  await pressControl('Show list');

  await pressControl('Share list');
  await pressControl('Share CSV');

  expect(sharing.shareCsv.mock.lastCall[1].split('\r\n').slice(1, 3)).toEqual([
    expect.stringContaining('Portugal,PT,National LNG total,,2027-01-05,50,,,,4,2,0.2,'),
    expect.stringContaining('LNG terminal,REN Atlântico,2027-01-05,60,2.5,1.5,0.125,,,,'),
  ]);
});
