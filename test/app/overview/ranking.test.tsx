import { screen, within } from '@testing-library/react-native';
import { buildGasDays } from '../support/fixtures';
import { addZonePrice, buildOverview, getOverview } from '../support/overviewFixtures';
import { getRow, listRowCodes, openOverview, renderOverview } from '../support/overviewScreen';
import { getCard, pressControl, restartApp, waitForData } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

test('every metric ranks all 27 states from one request', async () => {
  const { api } = await renderOverview();

  for (const topic of ['Renewables', 'Reserves in days', 'Price', 'Fuel'])
    await pressControl(topic);

  expect(listRowCodes()).toHaveLength(27);
  expect(api.countCalls('getOverview')).toBe(1);
});

test('the heading counts the ranked states and names period, EU fill and source', async () => {
  await renderOverview();

  expect(screen.getByText('4 of 27 ranked')).toBeVisible();
  expect(screen.getByText('Gas day 5 Jan · EU 64.3% · GIE AGSI')).toBeVisible();
});

test("the heading leaves out an EU fill that is not for the ranking's gas day", async () => {
  await renderOverview({
    handlers: { getGas: ({ area }) => buildGasDays(area, { gasDay: '2027-01-04' }) },
  });

  expect(screen.getByText('Gas day 5 Jan · GIE AGSI')).toBeVisible();
});

test('reserves say that they are days of gas supply', async () => {
  await renderOverview();

  await pressControl('Reserves in days');

  expect(screen.getByText('Days of gas supply')).toBeVisible();
  expect(screen.getByLabelText('Austria, 1st, over a year')).toBeVisible();
  expect(screen.getByLabelText('Germany, 3rd, 39 days, estimate, your country')).toBeVisible();
});

test('renewables rank on all of yesterday at a tap', async () => {
  await renderOverview();

  await pressControl('Renewables');
  await pressControl('Yesterday');

  expect(listRowCodes().slice(0, 4)).toEqual(['DE', 'AT', 'PL', 'FR']);
  expect(screen.getByText('All of 6 Jan · ENTSO-E')).toBeVisible();
});

test('diesel ranks cheapest first', async () => {
  await renderOverview();

  await pressControl('Fuel');
  await pressControl('Diesel');

  expect(listRowCodes().slice(0, 4)).toEqual(['PL', 'DE', 'FR', 'AT']);
});

test('prices use the unit that the user put first', async () => {
  await renderOverview({ preferences: { priceUnitFirst: 'eur_mwh' } });

  await pressControl('Price');

  expect(screen.getByLabelText('France, 1st, 59.20 EUR/MWh')).toBeVisible();
});

test('a withheld price shows a dash and the reason', async () => {
  await renderOverview();

  await pressControl('Price');

  expect(getRow('PL').getByText('–')).toBeVisible();
  expect(getRow('PL').getByText('Not licensed for publication')).toBeVisible();
});

test('a ranking cached days ago shows its own date, never today or yesterday', async () => {
  await renderOverview();
  await restartApp({ isOffline: true, now: '2027-01-10T09:00:00Z' });
  await openOverview();

  await pressControl('Renewables');

  expect(screen.getByText('Thu 7 Jan 12:00–13:00 · ENTSO-E')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'All of 6 Jan' })).toBeVisible();
  expect(screen.getByText('Delayed')).toBeVisible();
  expect(screen.queryByText(/today|yesterday/i)).toBeNull();
});

test('a failed request is retried', async () => {
  const { api } = await renderOverview({ handlers: { getOverview: failRequest } });
  expect(screen.getByText('Source unavailable')).toBeVisible();

  api.handlers.getOverview = getOverview;
  await pressControl('Retry ranking');

  expect(await screen.findByText('4 of 27 ranked')).toBeVisible();
});

test('a user outside the EU is told why no row is theirs', async () => {
  await renderOverview({ regionCode: 'CH' });

  expect(screen.getByText('Switzerland: not in the EU')).toBeVisible();
  expect(screen.queryByText('Your country')).toBeNull();
});

test("the shared sentence gives the user's country, its rank and the metric's source", async () => {
  const { sharing } = await renderOverview();

  await pressControl('Explain ranking');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Germany: gas storage was 61.8% full on gas day 5 January 2027. That is the 3rd highest of 4 ranked EU states. Source: GIE AGSI, via Wattvane.',
  );
});

test("the shared sentence credits only the provider of that country's figure", async () => {
  const rows = buildOverview({
    renewableShare: {
      DE: { value: 60, sources: ['entsoe'] },
      FR: { value: 30, sources: ['energy-charts'] },
    },
  });
  const { sharing } = await renderOverview({
    handlers: { getOverview: () => ({ rows, sourceIds: ['energy-charts', 'entsoe'] }) },
  });

  await pressControl('Renewables');
  await pressControl('Explain ranking');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Source: ENTSO-E, via Wattvane.'),
  );
});

test("a row opens the Dashboard's cards for its country", async () => {
  await renderOverview({
    handlers: { getGas: ({ area }) => buildGasDays(area, { fullPct: area === 'FR' ? 55.7 : 70 }) },
  });

  await pressControl(/^France, /);
  await screen.findByTestId('screen-CountryDetail');
  await waitForData();

  expect(getCard('gas-storage').getByText('55.7%')).toBeVisible();
});

test('a pin from Country Detail is still starred after a restart', async () => {
  await renderOverview();
  await pressControl(/^France, /);
  await pressControl('Pin France');

  await restartApp({ handlers: { getOverview } });
  await openOverview();

  expect(screen.getByLabelText('France, 4th, 55.7%, pinned')).toBeVisible();
});

test('unpinning in Country Detail removes the star', async () => {
  await renderOverview({ preferences: { pinned: ['FR'] } });
  await pressControl('France, 4th, 55.7%, pinned');

  await pressControl('Unpin France');
  await pressControl('Back');

  expect(screen.getByLabelText('France, 4th, 55.7%')).toBeVisible();
});

test("the user's row has the price of their chosen zone", async () => {
  const rows = addZonePrice(buildOverview({ price: { DK: 60, DE: 80 } }), 'DK', 'DK2', {
    value: 120,
  });
  await renderOverview({
    regionCode: 'DK',
    preferences: { zones: { DK: 'DK2' } },
    handlers: { getOverview: () => rows },
  });

  await pressControl('Price');

  expect(
    screen.getByLabelText('Denmark, 2nd, 12.00 ct/kWh, East Denmark, Copenhagen, your country'),
  ).toBeVisible();
});

test('in Helsinki at 00:31, the last whole day goes by its date', async () => {
  await renderOverview({ now: '2027-01-07T22:31:00Z', timeZone: 'Europe/Helsinki' });

  await pressControl('Renewables');

  expect(screen.getByRole('radio', { name: 'All of 6 Jan' })).toBeVisible();
});

test("the image keeps an unranked state's value and its reason", async () => {
  const rows = buildOverview({
    renewableShare: { DE: 60, NL: { value: 44.6, reason: 'incomplete' } },
  });
  await renderOverview({ handlers: { getOverview: () => rows } });

  await pressControl('Renewables');
  await pressControl('Share ranking');

  const image = within(screen.getByTestId('export-image'));
  expect(image.getByText('44.6%')).toBeVisible();
  expect(image.getByText('Netherlands: Incomplete, of reported generation')).toBeVisible();
});
