import { screen } from '@testing-library/react-native';
import { buildGasDays } from '../support/fixtures';
import { exportCsvLines, pressAndWait, renderScreen } from '../support/openScreen';
import { getCard, pressControl, startApp } from '../support/renderApp';
import { buildFills, FIVE_WINTERS } from '../support/seriesFixtures';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const getFiveWinters: Handlers['getGas'] = ({ area, from }) =>
  buildFills(FIVE_WINTERS, area).slice(from ? 0 : -1);

test('a fill over 100% keeps its number', async () => {
  await renderScreen('Gas', {
    handlers: { getGas: ({ area }) => buildGasDays(area, { fullPct: 104.3 }) },
  });

  expect(getCard('storage-level').getByText('104.3%')).toBeVisible();
  expect(getCard('storage-level').getByText('Met 90%')).toBeVisible();
});

test('says whether storage is low for the date, in a sentence to share', async () => {
  const { sharing } = await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });
  expect(screen.getByTestId('storage-verdict')).toHaveTextContent('Below normal for January');
  expect(screen.getByTestId('stat-year-gap')).toHaveTextContent(/−4\.2 points/);
  expect(screen.getByTestId('stat-mean-gap')).toHaveTextContent(/−10\.2 points/);

  await pressControl(/^Explain Vs five-year average/);
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Germany: gas storage was 61.8% full on gas day 5 January 2027, 4.2 points below a year earlier. That was 10.2 points below the five-year average.',
    ),
  );
});

test('shows the outlook as replayed history', async () => {
  await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });

  expect(getCard('storage-level').getByText('21.8% to 41.8%')).toBeVisible();
  expect(getCard('storage-level').getByText(/not a forecast/)).toBeVisible();
});

test('the year-over-year chart switches to gas years, and exports them', async () => {
  const { sharing } = await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });

  await pressControl('Oct–Sep');
  const lines = await exportCsvLines('Year over year', sharing);

  expect(lines[0]).toContain('fullPct 2026/27,fullPct 2025/26,fullPct 2024/25');
  expect(lines).toContainEqual(expect.stringContaining('DE,2027-01-05,61.8,66,70,50,90,5,'));
});

test.each([
  [/^Explain Vs last year/, 'Against last year: 61.80 − 66.00 = −4.2 points'],
  [/^Explain 31 March/, 'As in 2022: 61.80 − 20.00 = 41.8%'],
  [/^Explain Storage alone covers/, '100.0 TWh ÷ 2.00 TWh a day = 50 days'],
  [/^Explain Year over year/, 'Past years on this date: 50.0% to 90.0%'],
])('%s shows its own arithmetic', async (label, expectedStep) => {
  await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });

  await pressControl(label);

  expect(screen.getByText(expectedStep)).toBeVisible();
});

test('the switch to gas years outlives a restart', async () => {
  await renderScreen('Gas');
  await pressControl('Oct–Sep');

  screen.unmount();
  await renderScreen('Gas');

  expect(screen.getByRole('radio', { name: 'Oct–Sep' })).toBeChecked();
});

test('a row opens the Reserves map', async () => {
  await renderScreen('Gas');

  await pressAndWait(/^Reserves map/);

  expect(screen.getByTestId('screen-Reserves')).toBeVisible();
});

test('Finland is told that it has no storage, and is offered the EU', async () => {
  await renderScreen('Gas', { regionCode: 'FI' });
  expect(screen.getByText('Finland: no underground gas storage.')).toBeVisible();

  await pressAndWait('Show the EU as a whole');

  expect(getCard('storage-level').getByText('64.3%')).toBeVisible();
});

test('the gauge is still shown when the history request fails', async () => {
  await renderScreen('Gas', {
    handlers: { getGas: ({ area, from }) => (from ? failRequest() : buildGasDays(area)) },
  });

  expect(getCard('year-over-year').getByText('Source unavailable')).toBeVisible();
  expect(getCard('storage-level').getByText('84.2%')).toBeVisible();
});

test('the gas day keeps its label in Los Angeles', async () => {
  await renderScreen('Gas', { timeZone: 'America/Los_Angeles' });

  expect(getCard('storage-level').getByText(/^Gas day 5 Jan/)).toBeVisible();
});

test("a loading row of the Dashboard's card shows a placeholder, not a dash", async () => {
  await startApp({
    handlers: {
      getGas: ({ area }) => (area === 'EU' ? buildGasDays(area) : new Promise(() => {})),
    },
  });
  await screen.findByText('84.2%');

  expect(getCard('gas-storage').getByLabelText('Loading')).toBeVisible();
  expect(getCard('gas-storage').queryByText('–')).toBeNull();
});
