// Under production's defaults, which withhold restricted prices.
import BigNumber from 'bignumber.js';
import { storeChosenZone } from './support/chosenZone';
import { expect, test } from './support/test';

const RUNNING_HOUR = 'from=2027-01-07T13:00Z&to=2027-01-07T14:00Z';

const CREDITS_BY_ZONE = {
  ES: 'OMIE (omie.es)',
  PT: 'OMIE (omie.es)',
  SE3: 'Energinet (www.energidataservice.dk)',
  PL: 'Energy-Charts',
  DK1: 'Energy-Charts',
  DK2: 'Energy-Charts',
  SE4: 'Energy-Charts',
  NO2: 'Energy-Charts',
  'IT-North': 'Energy-Charts',
};

for (const [zone, credit] of Object.entries(CREDITS_BY_ZONE)) {
  test(`the Dashboard shows the running hour's price for ${zone}`, async ({
    page,
    request,
    api,
  }) => {
    const country = zone.slice(0, 2);
    api.url = api.withholdingUrl;
    const response = await request.get(
      `${api.url}/prices?country=${country}&zone=${zone}&${RUNNING_HOUR}`,
    );
    const quarters: { eurPerMWh: number }[] = await response.json();
    expect(quarters).toHaveLength(4);
    const expectedPrice = BigNumber.sum(...quarters.map((row) => row.eurPerMWh)).div(4);

    await storeChosenZone(page, country, zone);
    await page.goto('/');

    const card = page.getByTestId('card-electricity-price');
    await expect(card).toContainText(`${expectedPrice.toFixed(2)} EUR/MWh`);
    await expect(card).toContainText(credit);
  });
}
