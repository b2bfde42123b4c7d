import { screen } from '@testing-library/react-native';
import { DEFAULT_APPLIANCES } from '../../../src/domain/planning/Appliance';
import { AsyncStoragePreferencesRepository } from '../../../src/infrastructure/repositories/AsyncStoragePreferencesRepository';
import { pressAndWait, renderScreen } from '../support/openScreen';
import {
  fillFields,
  getCheapNightPrices,
  getWindyEveningForecast,
} from '../support/plannerFixtures';
import { getCard, pressControl, renderApp, restartApp } from '../support/renderApp';

const handlers = { getPrices: getCheapNightPrices };
const forecastHandlers = { ...handlers, getForecast: getWindyEveningForecast };
const getPlan = () => screen.getByTestId('plan');

test.each([
  ['Europe/Berlin', 'Tonight 02:00–04:45'],
  ['Europe/Lisbon', 'Tonight 01:00–03:45'],
  ['Europe/Helsinki', 'Tonight 03:00–05:45'],
  ['America/New_York', 'Today 20:00–22:45'],
])("a device in %s reads the car's run as %s", async (timeZone, expectedTime) => {
  await renderScreen('Prices', { handlers, timeZone });

  expect(getPlan()).toHaveTextContent(`${expectedTime} €1.20 wholesale, €1.80 less than now`);
  expect(screen.getByTestId('planned-run')).toBeVisible();
});

test('the explanation shows the sum', async () => {
  await renderScreen('Prices', { handlers });

  await pressControl('Explain Best time');

  expect(screen.getByText('Cost: 30 kWh × 4.00 ct/kWh = €1.20')).toBeVisible();
  expect(screen.getByText('Saving: €3.00 − €1.20 = €1.80')).toBeVisible();
  expect(screen.getByTestId('quote')).toHaveTextContent(
    /^Germany: the cheapest time for “Car” \(30 kWh at 11 kW\) is 8 January 2027, 02:00–04:45 CET, at €1\.20 wholesale/,
  );
});

test('the share button sends the plan as a sentence', async () => {
  const { sharing } = await renderScreen('Prices', { handlers });

  await pressControl('Share Best time');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Germany: the cheapest time for “Car”.*02:00–04:45 CET/),
  );
});

test('the Dashboard shows the plan of the selected appliance', async () => {
  await renderScreen('Prices', { handlers });

  await pressControl('Laundry');
  await pressControl('Back');

  expect(screen.getByTestId('plan-row')).toHaveTextContent('Laundry02:00–04:00');
});

test('a plan on the prices of today alone says when more are due', async () => {
  const getPrices = () => getCheapNightPrices({ country: 'DE' }).slice(0, 24);
  await renderScreen('Prices', { handlers: { getPrices }, now: '2027-01-07T08:00:00Z' });

  expect(getPlan()).toHaveTextContent(
    /Provisional: prices end at Fri 00:00\. More are due at about 13:00\./,
  );
});

test('a plan for the following deadline says so', async () => {
  await renderScreen('Prices', { handlers, now: '2027-01-07T04:30:00Z' });

  expect(getPlan()).toHaveTextContent(
    /No run fits before 07:00 any more, so this one is ready by Fri 07:00\./,
  );
});

describe('a run that has begun', () => {
  beforeEach(async () => {
    await renderApp({ handlers });
    await restartApp({ isOffline: true, now: '2027-01-08T02:10:00Z' });
    await pressAndWait('Open Electricity price');
  });

  test('does not slide, also offline after a restart', () => {
    expect(getPlan()).toHaveTextContent('Now, until 04:45 €1.20 wholesale');
  });

  test('can be planned again', async () => {
    await pressControl('Not started? Plan again');

    expect(getPlan()).toHaveTextContent(/^Now, until 06:00/);
  });
});

describe('Greenest', () => {
  test('follows the forecast, and still gives the cost', async () => {
    await renderScreen('Prices', { handlers: forecastHandlers });

    await pressControl('Greenest');

    expect(getPlan()).toHaveTextContent(
      'Today 19:00–21:45 Forecast: renewables cover 110% of demand€3.00 wholesale, the same as now',
    );
  });

  test('answers alone where prices are withheld', async () => {
    const getPrices = () => ({ rows: [], sourceIds: [], isWithheld: true });
    await renderScreen('Prices', {
      regionCode: 'FI',
      handlers: { ...forecastHandlers, getPrices },
    });

    expect(getPlan()).toHaveTextContent(
      'Today 19:00–21:45 Forecast: renewables cover 110% of demand',
    );
    expect(screen.queryByLabelText('Cheapest')).toBeNull();
  });

  test('is absent once the forecast is a day old', async () => {
    await renderScreen('Prices', {
      handlers: forecastHandlers,
      now: '2027-01-08T08:00:00Z',
      preferences: { planGoal: 'greenest' },
    });

    expect(getPlan()).not.toHaveTextContent(/Forecast/);
    expect(screen.queryByLabelText('Greenest')).toBeNull();
  });
});

describe('appliances', () => {
  test('a new one is selected and planned', async () => {
    await renderScreen('Prices', { handlers });

    await pressControl('Add an appliance');
    fillFields({ Name: 'Boiler', 'Energy for one run in kWh': '5', 'Running time in h': '1,5' });
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Boiler' })).toBeChecked();
    expect(getPlan()).toHaveTextContent(/^Tonight 02:00–03:30 €0\.20/);
  });

  test('an edited built-in one keeps its translatable name', async () => {
    await renderScreen('Prices', { handlers });

    await pressControl('Ready by, 07:00');
    fillFields({ 'Ready by': '4' });
    await pressControl('Save');

    const { appliances } = await new AsyncStoragePreferencesRepository().readPreferences();
    expect(appliances[0]).toMatchObject({ name: null, readyByMinute: 240 });
    expect(getPlan()).toHaveTextContent(/^Tonight 01:15–04:00/);
  });

  test('one can be renamed', async () => {
    await renderScreen('Prices', { handlers });

    await pressControl(/^Needs/);
    fillFields({ Name: 'Van' });
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Van' })).toBeChecked();
  });

  test('deleting takes a second press, and selects the first that is left', async () => {
    await renderScreen('Prices', { handlers });

    await pressControl(/^Needs/);
    await pressControl('Delete this appliance');
    await pressControl('Tap again to delete');

    expect(screen.queryByRole('radio', { name: 'Car' })).toBeNull();
    expect(screen.getByRole('radio', { name: 'Dishwasher' })).toBeChecked();
  });

  test('no ninth can be added', async () => {
    const appliances = [...'12345678'].map((id) => ({ ...DEFAULT_APPLIANCES[1]!, id, name: id }));
    await renderScreen('Prices', { handlers, preferences: { appliances } });

    expect(getCard('planner').getAllByRole('radio')).toHaveLength(8);
    expect(screen.queryByLabelText('Add an appliance')).toBeNull();
  });
});

describe('Add to calendar', () => {
  test('offers the run as it is shown', async () => {
    const { calendar } = await renderScreen('Prices', { handlers });

    await pressControl('Add to calendar');

    expect(calendar.addEvent).toHaveBeenCalledWith({
      title: 'Car: cheapest time',
      notes: '30 kWh at 11 kW\n€1.20 wholesale',
      startMs: Date.parse('2027-01-08T01:00Z'),
      endMs: Date.parse('2027-01-08T03:45Z'),
    });
  });

  test('reports a failure', async () => {
    const { calendar } = await renderScreen('Prices', { handlers });
    calendar.addEvent.mockRejectedValue(new Error('No activity found'));

    await pressControl('Add to calendar');

    expect(await screen.findByText(/calendar could not be opened/)).toBeVisible();
  });
});
