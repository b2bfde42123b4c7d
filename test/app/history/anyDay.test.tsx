import { screen } from '@testing-library/react-native';
import { createHistoryHandlers, SPIKE_DATE } from '../support/historyFixtures';
import { exportCsvLines, pressAndWait, renderScreen } from '../support/openScreen';
import { getCard } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

async function openSpikeDay(pricesByDate = {}, handlers = {}) {
  const app = await renderScreen('Power', {
    handlers: { ...createHistoryHandlers({ [SPIKE_DATE]: 214, ...pricesByDate }), ...handlers },
  });
  await pressAndWait('Previous day');
  return app;
}

const getRow = (id: string) => getCard('day-comparison').getByTestId(`row-${id}`);

test('a day is set against the 30 before', async () => {
  await openSpikeDay();

  expect(getRow('price')).toHaveTextContent('Price, ct/kWh10.0021.40');
  expect(getRow('windAndSolar')).toHaveTextContent(/^Wind and solar, GW8\.01\.0/);
  expect(getRow('demand')).toHaveTextContent('Demand, GW11.511.5');
  expect(getRow('gasAndCoal')).toHaveTextContent(/^Gas and coal, GW2\.09\.0/);
});

test('"highest since" reaches back more than a year', async () => {
  await openSpikeDay({ '2025-01-20': 231 });

  expect(await screen.findByText('Highest price since 20 Jan 2025')).toBeVisible();
});

test('without a higher day, the card says when the data begins', async () => {
  await openSpikeDay();

  expect(
    await screen.findByText('Highest price in our data, which begins on 1 Nov 2024'),
  ).toBeVisible();
});

test('an ordinary price loads only its 30 days', async () => {
  const { api } = await openSpikeDay({ '2027-01-02': 231 });

  const dailyCalls = api.calls.filter(
    ({ method, parameters }) => method === 'getPrices' && parameters.step,
  );
  expect(dailyCalls.map(({ parameters }) => parameters.from)).toEqual(['2026-12-07']);
});

test('no extreme is claimed when the earlier days fail to load', async () => {
  const { getPrices } = createHistoryHandlers({ [SPIKE_DATE]: 214 });
  await openSpikeDay(
    {},
    { getPrices: (request) => (request.from < '2026-12-07' ? failRequest() : getPrices(request)) },
  );

  expect(getRow('price')).toBeVisible();
  expect(screen.queryByText(/^Highest price/)).toBeNull();
});

test('a withheld price leaves the other rows', async () => {
  await openSpikeDay({}, { getPrices: () => ({ rows: [], sourceIds: [], isWithheld: true }) });

  expect(getRow('demand')).toBeVisible();
  expect(screen.queryByTestId('row-price')).toBeNull();
});

test('demand is given in words, and in the CSV', async () => {
  const { sharing } = await renderScreen('Power', { handlers: createHistoryHandlers() });

  expect(screen.getByText('Demand is 11.5 GW now, as of 13:00.')).toBeVisible();
  const [header, firstRow] = await exportCsvLines('Generation and demand', sharing);
  expect(header).toContain('gas_mw,qualifier,demand_mw');
  expect(firstRow).toContain('9000,,11500');
});

test('old demand is not called "now"', async () => {
  await renderScreen('Power', { handlers: createHistoryHandlers(), now: '2027-01-07T15:01:00Z' });

  expect(screen.getByText('Demand was 11.5 GW at its last report (13:00).')).toBeVisible();
});

test('failed demand leaves the generation chart', async () => {
  await renderScreen('Power', { handlers: { ...createHistoryHandlers(), getLoad: failRequest } });

  const card = getCard('generation-by-source');
  expect(card.getByTestId('chart-scrubber')).toBeVisible();
  expect(card.getByText(/^Demand could not be loaded/)).toBeVisible();
});

test('Prices steps to a past day and back', async () => {
  await renderScreen('Prices', { handlers: createHistoryHandlers({ [SPIKE_DATE]: 214 }) });

  await pressAndWait('Previous day');
  expect(getCard('price-history').getByTestId('headline')).toHaveTextContent(
    '21.40 ct/kWhon average',
  );

  await pressAndWait('Next day');
  expect(screen.getByLabelText('Day: Today')).toBeVisible();
});
