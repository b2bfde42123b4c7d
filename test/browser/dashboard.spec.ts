import { openSheet } from './support/sheet';
import { APP_API_URL, expect, test } from './support/test';

test("the price card shows the mean of the API's quarters for the current hour", async ({
  page,
  request,
  api,
}) => {
  const response = await request.get(
    `${api.url}/prices?country=DE&from=2027-01-07T13:00:00Z&to=2027-01-07T14:00:00Z`,
  );
  const quarters: { eurPerMWh: number }[] = await response.json();
  const totalCents = quarters.reduce(
    (total, quarter) => total + Math.round(quarter.eurPerMWh * 100),
    0,
  );

  await page.goto('/');

  expect(quarters).toHaveLength(4);
  await expect(page.getByTestId('card-electricity-price')).toContainText(
    `${(Math.round(totalCents / 4) / 100).toFixed(2)} EUR/MWh`,
  );
});

test('every card shows a figure and its source, under the sample label', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Sample data')).toBeVisible();
  await expect(page.getByTestId('card-renewables')).toContainText(/\d\.\d%.*ENTSO-E/);
  await expect(page.getByTestId('card-gas-supply')).toContainText(/\d+ days.*GIE AGSI, Eurostat/);
  await expect(page.getByTestId('card-gas-storage')).toContainText(
    /Germany.*\d%.*EU.*\d%.*GIE AGSI/,
  );
  await expect(page.getByTestId('card-generation-mix')).toContainText(/\d MW at .*ENTSO-E/);
  await expect(page.getByTestId('card-fuel')).toContainText(/\d\.\d{3} EUR\/L.*EU Oil Bulletin/);
});

test('days of supply average 30 gas days', async ({ page }) => {
  await page.goto('/');

  await page.getByLabel('Explain Gas supply').tap();

  await expect(page.getByTestId('sheet')).toContainText('on 30 of the last 30 days');
});

test("a tap inside a card's sheet does not open the card's screen", async ({ page }) => {
  await page.goto('/');
  await openSheet(page.getByLabel('Explain Electricity price'));

  await page.getByTestId('quote').tap();
  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByTestId('screen-Dashboard')).toBeVisible();
  await expect(page.getByTestId('screen-Prices')).toHaveCount(0);
});

test('tapping a slice selects it without leaving the Dashboard', async ({ page }) => {
  await page.goto('/');
  const pie = page.getByTestId('mix-pie');
  const largestSliceText = await pie.textContent();

  await pie.tap({ position: { x: 14, y: 60 } });

  await expect(pie).not.toHaveText(largestSliceText!);
  await expect(pie).toHaveText(/^[A-Z][a-z ]+\d+\.\d%[\d,]+ MW$/);
  await expect(page.getByTestId('tab-Dashboard')).toHaveAttribute('aria-selected', 'true');
});

test('a country found by search is still shown after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Country: Germany').tap();
  await page.getByLabel('Search countries').fill('fra');
  await page.getByRole('radio', { name: 'France' }).tap();

  await page.reload();

  await expect(page.getByLabel('Country: France')).toBeVisible();
});

test('the price moves on to the next hour while the screen stays open', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('card-electricity-price')).toContainText('14:00–15:00');

  await page.clock.fastForward('30:00');

  await expect(page.getByTestId('card-electricity-price')).toContainText('15:00–16:00');
  await expect(page.getByText(/^Last updated 15:0/)).toBeVisible();
});

test('a full local storage neither stops the app nor loses a preference', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('mix-pie')).toBeVisible();
  await page.evaluate(() => {
    for (let length = 2 ** 22; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {}
    }
  });

  await page.getByLabel('Country: Germany').tap();
  await page.getByRole('radio', { name: 'Austria' }).tap();
  await expect(page.getByTestId('card-fuel')).toContainText('EUR/L');
  await page.reload();

  await expect(page.getByLabel('Country: Austria')).toBeVisible();
});

test.describe('when requests fail', () => {
  test.use({ expectedConsoleErrors: /Failed to load resource/ });

  test('an offline refresh keeps the cached figures', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByTestId('mix-pie')).toBeVisible();
    await page.route(`${APP_API_URL}/**`, (route) => route.abort());

    await page.getByLabel(/^Last updated/).tap();

    await expect(page.getByRole('alert')).toContainText('Refresh failed');
    await expect(page.getByText(/^Offline – data from 14:3/)).toBeVisible();
    await expect(page.getByTestId('card-electricity-price')).toContainText('EUR/MWh');
  });

  test('opening offline a week later shows dated figures and no current price', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.getByTestId('mix-pie')).toBeVisible();
    await page.route(`${APP_API_URL}/**`, (route) => route.abort());
    await page.clock.setSystemTime('2027-01-14T13:32:00Z');

    await page.reload();

    await expect(page.getByText(/^Offline – data from 7 Jan/)).toBeVisible();
    await expect(page.getByTestId('card-renewables')).toContainText(/Delayed.*7 Jan/);
    await expect(page.getByTestId('card-electricity-price')).toContainText(
      'No price for this hour',
    );
  });

  test('a request that hangs times out on its own card', async ({ page }) => {
    await page.route(`${APP_API_URL}/fuel*`, () => {});

    await page.goto('/');

    await expect(page.getByTestId('card-fuel')).toContainText('Source unavailable');
    await expect(page.getByTestId('card-electricity-price')).toContainText('EUR/MWh');
    await expect(page.getByText(/^Offline/)).toBeHidden();
  });
});
