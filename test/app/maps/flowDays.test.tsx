import { screen } from '@testing-library/react-native';
import {
  buildFrenchGermanFlows,
  buildGasFlow,
  buildPowerFlow,
  LATEST_FLOW_DATE,
} from '../support/mapFixtures';
import { openListScreen } from '../support/phoneMap';
import { pressControl, waitForData } from '../support/renderApp';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const GERMAN_POWER_ROW = /^Germany, \+1,500 MW, net importer/;

const getFlows: Handlers['getFlows'] = ({ kind, date = LATEST_FLOW_DATE }) => {
  const until = date === '2027-01-07' ? '2027-01-07T13:00:00.000Z' : undefined;
  const rows = buildFrenchGermanFlows({ date, until });
  if (kind === 'power') return { rows, sourceIds: ['entsoe'] };
  return date === LATEST_FLOW_DATE ? [buildGasFlow('NO', 'DE', 1221)] : [];
};

const openFlows = () => openListScreen('Flows', { handlers: { getFlows } });

async function pickDay(label: string) {
  await pressControl(/^Day: /);
  await pressControl(label);
  await waitForData();
}

test('a build with no map shows the ranking, and no way to a map', async () => {
  await openFlows();

  expect(screen.getByText('Ranked by net imports · 2 of 29')).toBeVisible();
  expect(screen.getByLabelText(GERMAN_POWER_ROW)).toBeVisible();
  expect(screen.queryByLabelText('Show map')).toBeNull();
});

test('a row opens the balance', async () => {
  await openFlows();

  await pressControl(/^France/);

  expect(screen.getByTestId('total-net')).toHaveTextContent('Net−1,500 MW');
});

test('the CSV has the ranking, with empty cells for what is missing', async () => {
  const { sharing } = await openFlows();

  await pressControl('Share list');
  await pressControl('Share CSV');

  expect(sharing.shareCsv.mock.lastCall[1].split('\r\n').slice(0, 4)).toEqual([
    'rank,country,date,importsMW,exportsMW,netMW,status,caveat,dataSource,note',
    '1,DE,2027-01-05,2000,500,1500,net importer,,"ENTSO-E, via Wattvane",',
    '2,FR,2027-01-05,500,2000,-1500,net exporter,,"ENTSO-E, via Wattvane",',
    expect.stringMatching(/^,AT,2027-01-05,,,,,No balance/),
  ]);
});

test('today names its cut-off and is the last day', async () => {
  await openFlows();

  await pickDay('Thursday 7 January');

  expect(screen.getByText('Average until 14:00, Thu 7 Jan · ENTSO-E')).toBeVisible();
  expect(screen.getByLabelText('Day: Today')).toBeVisible();
  expect(screen.getByLabelText('Next day')).toBeDisabled();
});

test('in Helsinki at 00:31, the running Central European day is named by its date', async () => {
  await openListScreen('Flows', {
    handlers: { getFlows },
    now: '2027-01-07T22:31:00Z',
    timeZone: 'Europe/Helsinki',
  });

  await pickDay('Thursday 7 January');

  expect(screen.getByLabelText('Day: Thu 7 Jan')).toBeVisible();
});

test('30 days back is the first day', async () => {
  const { api } = await openFlows();

  await pressControl(/^Day: /);
  await pressControl('Previous month');
  await pressControl('Tuesday 8 December');
  await waitForData();

  expect(api.calls.at(-1)?.parameters).toEqual({ kind: 'power', date: '2026-12-08' });
  expect(screen.getByLabelText('Previous day')).toBeDisabled();
});

test('a running gas day is not reported yet, and offers the latest one', async () => {
  await openFlows();
  await pressControl('Gas flows');

  await pickDay('Thursday 7 January');
  expect(screen.getByText(/^Gas day 7 Jan is not reported yet/)).toBeVisible();

  await pressControl('Show latest day');
  expect(screen.getByLabelText(/^Germany, \+1,221 GWh\/d/)).toBeVisible();
});

test("a loading day never shows the previous day's numbers", async () => {
  const { api } = await openFlows();
  api.handlers.getFlows = () => new Promise(() => {});

  await pressControl('Previous day');

  expect(screen.getByLabelText('Loading flows')).toBeVisible();
  expect(screen.queryByLabelText(GERMAN_POWER_ROW)).toBeNull();
});

test('a failed source recovers by Retry', async () => {
  const { api } = await openListScreen('Flows', { handlers: { getFlows: failRequest } });
  expect(screen.getByText('Source unavailable')).toBeVisible();

  api.handlers.getFlows = getFlows;
  await pressControl('Retry flows');

  expect(await screen.findByLabelText(GERMAN_POWER_ROW)).toBeVisible();
});

describe('offline', () => {
  test.each([
    ['day', 'Previous day', 'Next day'],
    ['kind', 'Gas flows', 'Electricity'],
  ])('the user can return from an uncached %s', async (_, leaveLabel, returnLabel) => {
    const { api } = await openFlows();
    api.isOffline = true;

    await pressControl(leaveLabel);
    expect(await screen.findByText('No data yet, connect to load')).toBeVisible();

    await pressControl(returnLabel);
    expect(await screen.findByLabelText(GERMAN_POWER_ROW)).toBeVisible();
  });

  test('a gap in cached flows opened days later is attributed to the cache', async () => {
    const flows = [...buildFrenchGermanFlows(), buildPowerFlow('PL', 'DE', null)];
    await openListScreen('Flows', { handlers: { getFlows: () => flows } });
    screen.unmount();
    await openListScreen('Flows', { isOffline: true, now: '2027-01-12T09:00:00Z' });

    await pressControl(/^Germany, \+1,500 MW/);

    expect(screen.getByText('Missing from the data saved on this phone: Poland.')).toBeVisible();
  });

  test('cached flows opened days later show their own date', async () => {
    await openFlows();
    screen.unmount();

    await openListScreen('Flows', { isOffline: true, now: '2027-01-12T09:00:00Z' });

    expect(screen.getByLabelText('Day: Tue 5 Jan')).toBeVisible();
    expect(screen.getByText('Daily average, Tue 5 Jan · ENTSO-E')).toBeVisible();
  });
});
