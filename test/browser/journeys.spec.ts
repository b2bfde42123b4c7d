// What a new user comes to do, each from the first screen.
import { least, mean } from 'd3-array';
import { downloadCsvRows } from './support/downloads';
import { pinCountries } from './support/pins';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';

const QUARTERS_IN_THREE_HOURS = 12;

test.describe('in Copenhagen', () => {
  const timeZone = 'Europe/Copenhagen';
  test.use({ locale: 'en-DK', timezoneId: timeZone });

  test('a user finds the cheapest three hours ahead', async ({ page, request, api }) => {
    const response = await request.get(
      `${api.url}/prices?country=DK&zone=DK2&from=2027-01-07T13:30:00Z&to=2027-01-08T23:00:00Z`,
    );
    const quarters: { start: string; eurPerMWh: number }[] = await response.json();
    const windows = quarters
      .map((_, index) => quarters.slice(index, index + QUARTERS_IN_THREE_HOURS))
      .filter(({ length }) => length === QUARTERS_IN_THREE_HOURS);
    const [firstQuarter] = least(windows, (rows) => mean(rows, (row) => row.eurPerMWh))!;
    const expectedStart = new Date(firstQuarter!.start).toLocaleTimeString('en-GB', {
      timeZone,
      timeStyle: 'short',
    });

    await page.goto('/');
    await openSheet(page.getByRole('button', { name: /^Price zone/ }));
    await page.getByRole('radio', { name: /Copenhagen/ }).tap();
    await page.getByRole('button', { name: 'Open Electricity price' }).tap();

    await expect(page.getByRole('img', { name: /\(DK2\)/ })).toBeVisible();
    await page.getByRole('radio', { name: 'Dishwasher' }).tap();
    await expect(page.getByTestId('plan')).toContainText(`${expectedStart}–`);
  });
});

test.describe('in Finland', () => {
  test.use({ locale: 'en-FI' });

  test('a withheld price gives way to the household average', async ({ page, api }) => {
    const expectedText =
      /can't show Finland's hourly prices yet.*household price.*ct\/kWh.*half of 20\d\d.*Eurostat/;
    api.url = api.withholdingUrl;

    await page.goto('/');
    await expect(page.getByTestId('card-electricity-price')).toContainText(expectedText);

    await page.getByRole('button', { name: 'Open Electricity price' }).tap();
    await expect(page.getByTestId('screen-Prices')).toContainText(expectedText);
    await expect(page.getByRole('link', { name: 'See it on Energy-Charts' })).toBeVisible();
  });
});

test('a user checks German storage for the date and shares the sentence', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');

  await page.getByRole('button', { name: 'Open Gas storage' }).tap();
  await expect(page.getByTestId('stat-mean-gap')).toBeInViewport();
  await openSheet(page.getByRole('button', { name: 'Explain Vs five-year average' }));
  await page.getByRole('button', { name: 'Share sentence' }).tap();

  await expect(page.getByText('Copied to the clipboard.')).toBeInViewport();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Sample data: Germany: gas storage was \d+\.\d% full on gas day 5 January 2027, [\d.]+ points (above|below) a year earlier\. That was [\d.]+ points (above|below) the five-year average\. Source: GIE AGSI, via Wattvane\.$/,
  );
});

test('a user pins four countries, compares them and exports the numbers', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('tab-Overview').tap();
  await page.getByRole('button', { name: 'Pin and compare' }).tap();
  await pinCountries(page, ['France', 'Italy', 'Poland', 'Norway']);

  const rows = await downloadCsvRows(page, 'Side by side');

  const priceRows = rows.filter((row) => row.measure === 'ctPerKWh');
  const prices = priceRows.map((row) => Number(row.value));
  expect(priceRows.map((row) => row.zone).sort()).toEqual(['DE-LU', 'FR', 'IT-North', 'NO1', 'PL']);
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
  for (const row of priceRows) {
    expect(row).toMatchObject({
      period: '2027-01-07',
      value: expect.stringMatching(/^\d+\.\d+$/),
      note: 'Sample data',
    });
  }
});
