import { fireEvent, screen, within } from '@testing-library/react-native';
import { exportCsvLines, pressAndWait, renderScreen } from '../support/openScreen';
import { getCard, pressControl } from '../support/renderApp';
import { buildMixSeries } from '../support/seriesFixtures';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const MIX = { hydro: 2000, nuclear: 7000, gas: 900, other: 100 };

/** All of yesterday, and today until 14:00 in Berlin. */
const getGeneration: Handlers['getGeneration'] = ({ country }) =>
  buildMixSeries('2027-01-05T23:00:00Z', Array(38).fill(MIX), 60, country);

test('sets nuclear apart and gives the low-carbon share', async () => {
  await renderScreen('Power', { handlers: { getGeneration } });

  expect(
    screen.getByLabelText('Generation is 20.0% renewable, 70.0% nuclear, 9.0% fossil, 1.0% other.'),
  ).toBeVisible();
  expect(screen.getByText('90.0% low-carbon')).toBeVisible();
});

test('the trend covers 30 days under the 24h range, with today so far', async () => {
  const { sharing } = await renderScreen('Power', { handlers: { getGeneration } });
  expect(screen.getByTestId('headline')).toHaveTextContent('20.0%yesterday');

  const [, ...rows] = await exportCsvLines('Renewables per day', sharing);

  expect(rows).toHaveLength(30);
  expect(rows.at(-3)).toContain('DE,2027-01-05,,,,,');
  expect(rows.at(-2)).toContain('DE,2027-01-06,48,240,20,,');
  expect(rows.at(-1)).toContain('DE,2027-01-07,28,140,20,so far,');
});

test('the chart has a summary for screen readers', async () => {
  await renderScreen('Power', { handlers: { getGeneration } });

  expect(
    getCard('generation-by-source').getByRole('img', {
      name: /averaged 10,000 MW, led by nuclear with 70\.0%/,
    }),
  ).toBeVisible();
});

test('the picker leaves out Malta, which is told why', async () => {
  await renderScreen('Power', { regionCode: 'MT' });
  expect(screen.getByText(/^Malta: no official source reports generation/)).toBeVisible();

  await pressControl('Country: Malta');

  expect(screen.getByRole('radio', { name: 'France' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Malta' })).toBeNull();
});

test('the running day names its cut-off', async () => {
  await renderScreen('Power', { handlers: { getGeneration } });

  expect(getCard('renewables-per-day').getByText('To today · so far, until 14:00')).toBeVisible();
});

test('after midnight in Helsinki, the daily shares give their dates', async () => {
  await renderScreen('Power', {
    handlers: { getGeneration },
    timeZone: 'Europe/Helsinki',
    now: '2027-01-07T22:31:00Z',
  });

  expect(screen.getByTestId('headline')).toHaveTextContent('20.0%on Wed 6 Jan');
  expect(getCard('renewables-per-day').getByText('To 7 Jan · so far, until 15:00')).toBeVisible();
});

test("the pie's image keeps the chosen slice", async () => {
  await renderScreen('Power', { handlers: { getGeneration } });
  fireEvent.press(getCard('current-mix').getByText('Hydro'));

  await pressControl('Share Current mix');

  expect(within(screen.getByTestId('export-image')).getByTestId('mix-pie')).toHaveTextContent(
    'Hydro20.0%2,000 MW',
  );
});

test('generation cached days ago shows its dates', async () => {
  const { api, resumeAt } = await renderScreen('Power', { handlers: { getGeneration } });

  api.isOffline = true;
  await resumeAt('2027-01-12T09:00:00Z');

  expect(screen.getByTestId('headline')).toHaveTextContent('20.0%on Wed 6 Jan');
  expect(getCard('renewables-per-day').getByText(/^To 7 Jan · partial/)).toBeVisible();
  expect(getCard('generation-by-source').getByText(/^To 7 Jan 13:00/)).toBeVisible();
});

test('offline, an uncached country leaves the way back open', async () => {
  const { api } = await renderScreen('Power', { handlers: { getGeneration } });
  api.isOffline = true;

  await pressControl('Country: Germany');
  await pressControl('France');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();

  await pressControl('Country: France');
  await pressAndWait('Germany');
  expect(screen.getByText('90.0% low-carbon')).toBeVisible();
});

test('a failed range recovers with Retry', async () => {
  const { api } = await renderScreen('Power', { handlers: { getGeneration } });
  api.handlers.getGeneration = failRequest;
  await pressAndWait(/^7d/);
  expect(getCard('generation-by-source').getByText('Source unavailable')).toBeVisible();

  api.handlers.getGeneration = getGeneration;
  await pressAndWait('Retry Generation by source');

  expect(await screen.findByText(/^Hourly averages to 14:00/)).toBeVisible();
});
