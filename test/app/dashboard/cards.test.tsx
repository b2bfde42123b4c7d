import { fireEvent, screen } from '@testing-library/react-native';
import * as fuelRules from '../../../src/domain/fuel/fuel';
import {
  buildFuelPrices,
  buildGasDays,
  buildGeneration,
  buildOverviewRow,
  buildPrices,
  CURRENT_HOUR,
} from '../support/fixtures';
import { getCard, pressControl, pullToRefresh, renderApp, startApp } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

describe('price card', () => {
  const withheldHandlers = {
    getPrices: () => ({ rows: [], sourceIds: [], isWithheld: true }),
    getOverview: () => [
      buildOverviewRow('ES', { householdPrice: { value: 0.2608, period: '2026-S1' } }),
    ],
  };

  test('shows the change against yesterday in the first unit', async () => {
    const getPrices = () => [
      ...buildPrices('DE', '2027-01-06T13:00:00Z', [96.6]),
      ...buildPrices('DE', CURRENT_HOUR, [85.4]),
    ];
    await renderApp({ handlers: { getPrices }, preferences: { priceUnitFirst: 'eur_mwh' } });

    expect(getCard('electricity-price').getByText('↓ 11.20 EUR')).toBeVisible();
  });

  test('asks for the zone until one is chosen', async () => {
    const getPrices = ({ zone }) => buildPrices('DK', CURRENT_HOUR, [zone === 'DK2' ? 120 : 90]);
    await renderApp({ regionCode: 'DK', handlers: { getPrices } });
    expect(screen.getByText(/Which is yours/)).toBeVisible();

    await pressControl('Price zone: West Denmark, Aarhus');
    await pressControl(/^East Denmark, Copenhagen/);

    expect(await screen.findByText('12.00 ct/kWh')).toBeVisible();
    expect(screen.queryByText(/Which is yours/)).toBeNull();
  });

  test('shows the household average and no Retry where the price is withheld', async () => {
    await renderApp({ regionCode: 'ES', handlers: withheldHandlers });

    const card = getCard('electricity-price');
    expect(card.getByText("We can't show Spain's hourly prices yet.")).toBeVisible();
    expect(card.getByText('26.08 ct/kWh')).toBeVisible();
    expect(card.getByText('First half of 2026')).toBeVisible();
    expect(card.queryByText('Retry')).toBeNull();
  });

  test('marks a failed refresh of a withheld price', async () => {
    const { api } = await renderApp({ regionCode: 'ES', handlers: withheldHandlers });

    api.handlers.getPrices = failRequest;
    await pullToRefresh();

    expect(await getCard('electricity-price').findByText('Source unavailable')).toBeVisible();
  });
});

describe('generation cards', () => {
  test('tapping a name in the legend selects its slice', async () => {
    await renderApp();

    fireEvent.press(getCard('generation-mix').getByText('Solar'));

    expect(screen.getByTestId('mix-pie')).toHaveTextContent('Solar10.0%1,000 MW');
  });

  test('49.96% reads 49.9% and amber', async () => {
    await renderApp({
      handlers: { getGeneration: () => buildGeneration('DE', { solar: 4996, gas: 5004 }) },
    });

    expect(getCard('renewables').getByText('49.9%')).toBeVisible();
    expect(getCard('renewables').getByText('Amber · medium')).toBeVisible();
  });

  test('an incomplete share gives no verdict', async () => {
    const getGeneration = () =>
      buildGeneration('NL', { solar: 1, gas: 3 }).map((row) => ({ ...row, incomplete: true }));
    await renderApp({ regionCode: 'NL', handlers: { getGeneration } });

    expect(getCard('renewables').getByText('Incomplete')).toBeVisible();
    expect(getCard('renewables').getByText('of reported generation')).toBeVisible();
  });

  test('generation over six hours old is marked as delayed', async () => {
    await renderApp({
      handlers: {
        getGeneration: () => buildGeneration('DE', { solar: 1 }, '2027-01-07T07:00:00Z'),
      },
    });

    expect(getCard('renewables').getByText('Delayed')).toBeVisible();
  });

  test('tapping a slice shows its name, MW and share', async () => {
    await renderApp();
    const pie = screen.getByTestId('mix-pie');

    fireEvent(pie, 'pressIn', { nativeEvent: { locationX: 60, locationY: 12 } });
    fireEvent.press(pie);

    expect(pie).toHaveTextContent('Solar10.0%1,000 MW');
  });
});

describe('gas cards', () => {
  test('a country without storage shows "No storage" beside the EU level', async () => {
    await renderApp({ regionCode: 'FI' });

    expect(getCard('gas-storage').getByText('No storage')).toBeVisible();
    expect(getCard('gas-storage').getByText('64.3%')).toBeVisible();
  });

  test('a failed request does not read as "No storage"', async () => {
    await renderApp({ handlers: { getGas: failRequest } });

    expect(screen.queryByText('No storage')).toBeNull();
    expect(getCard('gas-storage').getByText('Source unavailable')).toBeVisible();
  });

  test('days of supply say that imports continue', async () => {
    await renderApp();

    expect(getCard('gas-supply').getByText(/Imports continue/)).toBeVisible();
  });

  test('days of supply are hidden when the divisor is 0', async () => {
    await renderApp({
      handlers: {
        getGas: ({ area }) => buildGasDays(area, { consumptionTWhPerDay: null, withdrawalTWh: 0 }),
      },
    });

    expect(screen.queryByTestId('card-gas-supply')).toBeNull();
  });
});

describe('card frame', () => {
  test('a missing value shows a dash', async () => {
    const getFuel = () => [{ ...buildFuelPrices('DE')[1], dieselEurPerL: null }];
    await renderApp({ handlers: { getFuel } });

    expect(getCard('fuel').getByText('–')).toBeVisible();
  });

  test('a slow source delays only its own card', async () => {
    await startApp({ handlers: { getFuel: () => new Promise(() => {}) } });

    expect(await screen.findByText('8.54 ct/kWh')).toBeVisible();
    expect(await screen.findByLabelText('Loading Fuel')).toBeVisible();
  });

  test('Retry fills a failed card and requests nothing else', async () => {
    const { api } = await renderApp({ handlers: { getFuel: failRequest } });
    expect(screen.getAllByText('Source unavailable')).toHaveLength(1);

    api.handlers.getFuel = () => buildFuelPrices('DE');
    await pressControl('Retry Fuel');

    expect(await screen.findByText('1.742 EUR/L')).toBeVisible();
    expect(api.countCalls('getPrices')).toBe(1);
  });

  test('a card that throws while rendering does not affect the others', async () => {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(fuelRules, 'getNewestBulletin').mockImplementation(failRequest),
    ];
    await renderApp();
    spies.forEach((spy) => spy.mockRestore());

    expect(getCard('fuel').getByText('This card could not be shown')).toBeVisible();
    expect(screen.getByText('8.54 ct/kWh')).toBeVisible();
  });

  test("the explanation shows the card's own arithmetic", async () => {
    await renderApp();

    await pressControl(/^Explain Gas supply/);

    expect(await screen.findByText('100.0 TWh ÷ 2.00 TWh a day = 50 days')).toBeVisible();
  });

  test('two taps share a sentence with place, period, qualifier, source and notice', async () => {
    const getGas = ({ area }) => ({
      rows: buildGasDays(area, { estimated: true, fullPctYearAgo: 88.4 }),
      sourceIds: ['gie', 'eurostat'],
    });
    const { sharing } = await renderApp({ handlers: { getGas }, notice: 'Sample data' });

    await pressControl(/^Explain Gas storage/);
    await pressControl('Share sentence');

    expect(sharing.shareText).toHaveBeenCalledWith(
      'Sample data: Germany: gas storage was 84.2% full on gas day 5 January 2027, 4.2 points below a year earlier (estimate). Source: GIE AGSI, via Wattvane.',
    );
  });
});
