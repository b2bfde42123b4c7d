import { fireEvent, screen } from '@testing-library/react-native';
import { Polygon } from 'react-native-maps';
import { COAL_SHADES } from '../../../src/presentation/components/theme/mapPalette';
import {
  buildCoalStock,
  buildOilStocks,
  buildOilTerminal,
  buildStorageSite,
} from '../support/mapFixtures';
import {
  getMapSheet,
  openListScreen,
  openMapScreen,
  pressCountry,
  pressMarker,
} from '../support/phoneMap';
import { pressControl, waitForData } from '../support/renderApp';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const HAIDACH = { country: 'AT', lat: 47.99, lon: 13.23, capacity: 10 };
const SITES = [
  buildStorageSite(),
  buildStorageSite({ ...HAIDACH, id: 'north', name: 'Haidach North', operator: 'RAG', level: 4 }),
  buildStorageSite({
    ...HAIDACH,
    id: 'south',
    name: 'Haidach South',
    operator: 'Uniper',
    level: null,
  }),
];

const handlers: Partial<Handlers> = {
  getFacilities: ({ kind }) =>
    kind === 'gas_storage' ? SITES : { rows: [buildOilTerminal()], sourceIds: ['nga-wpi'] },
  getOil: () => ({
    rows: [...buildOilStocks('DE', 33_700), ...buildOilStocks('AT', 3100)],
    sourceIds: ['eurostat'],
  }),
  getCoal: () => [
    buildCoalStock({ country: 'ES', period: '2026-03' }),
    buildCoalStock({ fuels: ['hard'] }),
  ],
};

async function openLayer(title: string, overrides: Partial<Handlers> = {}) {
  const app = await openMapScreen('Reserves', { handlers: { ...handlers, ...overrides } });
  await pressControl(title);
  await waitForData();
  return app;
}

test('sites on the very same spot can each be reached', async () => {
  await openMapScreen('Reserves', { handlers });

  await pressMarker('north');
  await pressControl(/^Haidach North/);
  expect(getMapSheet().getByText('40.0% full')).toBeVisible();

  await pressControl('All 2 storage sites');
  await pressControl(/^Haidach South/);
  expect(getMapSheet().getByTestId('fact-level')).toHaveTextContent('Current level–');
});

test('an oil terminal folds its empty fields, and labels the stock and cover as national', async () => {
  await openLayer('Oil terminals');

  await pressMarker('hamburg');

  expect(getMapSheet().getAllByTestId(/^fact-/)).toHaveLength(2);
  expect(getMapSheet().getByText('Not given: operator, capacity, level, date')).toBeVisible();
  expect(getMapSheet().getByTestId('figure-stock')).toHaveTextContent(
    /October 2026.*33,700 thousand tonnes/,
  );
  expect(getMapSheet().getByTestId('figure-cover')).toHaveTextContent(/September 2026.*98 days/);
});

test("a landlocked state's stock is shared from its own marker, credited to Eurostat alone", async () => {
  const { sharing } = await openLayer('Oil terminals');

  await pressMarker('AT');
  await pressControl('Explain National oil stock');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Austria, October 2026: the country held 3,100 thousand tonnes of oil at the end of the month. Source: Eurostat, via Wattvane.',
  );
});

test('terminals stay on the map when the national stocks fail', async () => {
  await openLayer('Oil terminals', { getOil: failRequest });

  expect(screen.getByText('Source unavailable')).toBeVisible();
  expect(screen.getByTestId('marker-hamburg')).toBeVisible();
});

test("a country's coal has its month, its cover and the fuel that is counted", async () => {
  await openLayer('Coal');

  await pressMarker('PL');

  expect(getMapSheet().getByTestId('figure-stock')).toHaveTextContent(
    /October 2026.*11,697 thousand tonnes/,
  );
  expect(getMapSheet().getByText('41 days')).toBeVisible();
  expect(getMapSheet().getByText('Only hard coal is reported.')).toBeVisible();
  expect(getMapSheet().queryByText('Delayed')).toBeNull();
});

test('a country over six months behind is delayed, though others are not', async () => {
  await openLayer('Coal');

  await pressMarker('ES');

  expect(getMapSheet().getByText('Delayed')).toBeVisible();
});

test('a country with a coal stock is shaded on the native map', async () => {
  await openLayer('Coal');

  expect(screen.UNSAFE_getAllByType(Polygon).at(-1)?.props.fillColor).toBe(COAL_SHADES[3]);
});

test('a press on a country with no coal stock says so', async () => {
  await openLayer('Coal');

  await pressCountry('FR');

  expect(getMapSheet().getByRole('heading', { name: 'France' })).toBeVisible();
  expect(getMapSheet().getByText('No coal stock is reported for this country.')).toBeVisible();
});

test('while the stocks fail, no country is said to have none', async () => {
  await openLayer('Oil terminals', { getOil: failRequest });

  await pressCountry('FR');

  expect(screen.queryByTestId('map-sheet')).toBeNull();
});

test('an empty layer says so', async () => {
  await openLayer('Coal', { getCoal: () => [] });

  expect(screen.getByText(/^No coal stocks have been reported/)).toBeVisible();
});

test('the map works from the cache after an offline start', async () => {
  await openListScreen('Reserves', { handlers });
  screen.unmount();

  await openMapScreen('Reserves', { isOffline: true, now: '2027-01-08T09:00:00Z' });

  expect(screen.getByText(/^Offline – data from/)).toBeVisible();
  expect(screen.getByTestId('marker-rehden')).toBeVisible();
});

test.each([
  ['name', 'rehden', ['UGS Rehden']],
  ['operator', 'uniper', ['Haidach South']],
  ['country', 'austria', ['Haidach North', 'Haidach South']],
])('the list is searched by %s', async (_, search, expectedNames) => {
  await openListScreen('Reserves', { handlers });

  fireEvent.changeText(screen.getByLabelText('Search reserves'), search);

  expect(screen.getAllByText(/^(UGS|Haidach)/).map(({ props }) => props.children)).toEqual(
    expectedNames,
  );
});
