import { buildDailyFlows } from '../../support/monthlyFlows';
import { buildFrenchGermanFlows, buildGasFlow, buildPowerFlow } from '../support/mapFixtures';
import { getMapSheet, openMapScreen, pressMarker } from '../support/phoneMap';
import { pressControl, waitForData } from '../support/renderApp';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const GAS_FLOWS = [
  buildGasFlow('TR', 'BG', 26, 'ITP-00041'),
  buildGasFlow('TR', 'BG', 519, 'ITP-00549'),
  buildGasFlow('LNG', 'FR', 300, 'LNG-00024'),
];

const getFlows: Handlers['getFlows'] = ({ kind, date, from }) => {
  if (from) return { rows: buildDailyFlows('2026-12-01', '2027-01-06'), sourceIds: ['entsoe'] };
  if (date) return [];
  if (kind === 'gas') return GAS_FLOWS;
  return [
    ...buildFrenchGermanFlows(),
    buildPowerFlow('FR', 'IT', 3000),
    buildPowerFlow('ES', 'FR', 2000),
  ];
};

async function openSheet(kindLabel: string, area: string) {
  const app = await openMapScreen('Flows', { handlers: { getFlows } });
  await pressControl(kindLabel);
  await waitForData();
  await pressMarker(area);
  return app;
}

test('neighbours are sorted by size in either direction', async () => {
  await openSheet('Electricity', 'FR');

  const names = getMapSheet().getAllByText(/^(Germany|Italy|Spain)$/);

  expect(names.map(({ props }) => props.children)).toEqual(['Italy', 'Spain', 'Germany']);
});

test("a neighbour's row opens into its points, and names TurkStream's gas as Russian", async () => {
  await openSheet('Gas flows', 'BG');

  await pressControl(/in 545, out 0, net \+545, 519 GWh\/d is Russian gas/);

  expect(
    getMapSheet().getByLabelText(/^Strandzha 2 .* net \+519, Russian gas, by TurkStream$/),
  ).toBeVisible();
  expect(getMapSheet().getByLabelText(/^Strandzha \(BG\).* net \+26$/)).toBeVisible();
});

test('the LNG row opens into its terminals', async () => {
  await openSheet('Gas flows', 'FR');

  await pressControl(/^LNG: in 300/);

  expect(getMapSheet().getByLabelText(/^Montoir de Bretagne: in 300/)).toBeVisible();
});

test('an empty day keeps the sheet open and says so', async () => {
  await openSheet('Electricity', 'FR');

  await pressControl('Previous day');

  expect(
    await getMapSheet().findByText('No electricity flows have been reported for 4 Jan.'),
  ).toBeVisible();
});

test('a month is shared as a sourced sentence', async () => {
  const { sharing } = await openSheet('Electricity', 'FR');
  await pressControl('By month');
  await waitForData();

  await pressControl('Explain December 2026');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'France, December 2026: net electricity exports were 1.12 TWh. Source: ENTSO-E, via Wattvane.',
  );
});

test('months that fail recover by Retry', async () => {
  const { api } = await openSheet('Electricity', 'FR');
  api.handlers.getFlows = failRequest;
  await pressControl('By month');
  await getMapSheet().findByText('Source unavailable');

  api.handlers.getFlows = getFlows;
  await pressControl('Retry monthly balances');

  expect(await getMapSheet().findByText('so far, until 6 Jan')).toBeVisible();
});
