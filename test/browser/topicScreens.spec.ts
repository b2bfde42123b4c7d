import type { OverviewRow } from '../../src/domain/ranking/OverviewRow';
import { expect, test, type Api } from './support/test';
import { RENEWABLE_THRESHOLDS } from '../../src/domain/generation/generation';
import { convertPrice } from '../../src/domain/prices/priceUnit';
import { createNumberFormatter } from '../../src/presentation/i18n/numberFormatter';

const { formatPercent, formatQuantity } = createNumberFormatter('en');

async function fetchOverviewRow(api: Api, country: string) {
  const rows: OverviewRow[] = await (await fetch(`${api.url}/overview`)).json();
  return rows.find((row) => row.country === country)!;
}

test.describe('Power', () => {
  test('draws every range', async ({ page }) => {
    await page.goto('/power/fr');
    const chart = page.getByTestId('card-generation-by-source').getByRole('img').first();

    for (const [range, firstDate] of [
      ['24h', '6 January 2027'],
      ['7d', '31 December 2026'],
      ['30d', '8 December 2026'],
      ['1y', '8 January 2026'],
    ]) {
      await page.getByRole('radio', { name: new RegExp(`^${range}`) }).tap();
      await expect(chart).toHaveAccessibleName(
        new RegExp(`^France: electricity generation for ${firstDate}.* led by nuclear`),
      );
    }
  });

  test('gives the same share for yesterday as the overview', async ({ page, api }) => {
    const { renewableShareYesterday } = await fetchOverviewRow(api, 'DE');

    await page.goto('/power');

    await expect(page.getByTestId('headline')).toHaveText(
      `${formatPercent(renewableShareYesterday.value, RENEWABLE_THRESHOLDS)}yesterday`,
    );
  });

  test('opens Prices for the browsed country', async ({ page }) => {
    await page.goto('/power/fr');

    await page.getByRole('button', { name: /^Electricity prices/ }).tap();

    await expect(page.getByRole('img', { name: /^France: day-ahead electricity/ })).toBeVisible();
  });
});

test.describe('Prices', () => {
  test('gives the same mean for today as the overview', async ({ page, api }) => {
    const { price } = await fetchOverviewRow(api, 'DE');

    await page.goto('/prices');

    await expect(page.getByTestId('mean-today')).toHaveText(
      `Average today${formatQuantity(convertPrice(price.value, 'ct'), 'ct/kWh', 2)}`,
    );
  });

  test('adds a typed tariff to the plan of the chosen zone', async ({ page }) => {
    await page.goto('/prices/dk');
    await page.getByRole('button', { name: /^Price zone/ }).tap();
    await page.getByRole('radio', { name: /Copenhagen/ }).tap();
    await expect(page.getByRole('img', { name: /\(DK2\)/ })).toBeVisible();

    await page.getByRole('button', { name: /^Your tariff/ }).tap();
    await page.getByLabel('Fees and levies in ct/kWh').fill('17,2');
    await page.getByLabel('VAT in %').fill('25');
    await page.getByRole('button', { name: 'Save', exact: true }).tap();

    await expect(page.getByTestId('plan')).toHaveText(
      /\d\d:\d\d–\d\d:\d\d €[\d.]+ with your tariff/,
    );
    await expect(page.getByRole('img', { name: /^With your fees and VAT/ })).toBeVisible();
  });

  test('saves the plan as a calendar file', async ({ page }) => {
    await page.goto('/prices');

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Add to calendar' }).tap();

    expect((await download).suggestedFilename()).toBe('wattvane-plan.ics');
  });

  test('switches to quarters and to each history range', async ({ page }) => {
    await page.goto('/prices');
    await page.getByRole('radio', { name: '15 minutes' }).tap();
    await expect(page.getByRole('img', { name: /cheapest quarter hour/ })).toBeVisible();

    for (const [range, period] of [
      ['7d', '7 days'],
      ['30d', '30 days'],
      ['1y', '365 days'],
    ] as const) {
      await page.getByRole('radio', { name: new RegExp(`^${range}`) }).tap();
      await expect(page.getByTestId('stat-average')).toContainText(period);
    }
  });
});

test.describe('Gas', () => {
  test('a row of the list shows that country at the top', async ({ page }) => {
    await page.goto('/gas/eu');

    await page.getByRole('button', { name: 'Show all' }).tap();
    await page.getByTestId('storage-row-FR').tap();

    await expect(page.getByRole('button', { name: 'Country: France' })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Storage is \d/ })).toBeInViewport();
    await expect(page.getByRole('img', { name: /^Storage level in .* France/ })).toBeAttached();
  });

  test("exports the overview's fill in the year-over-year CSV", async ({ page, api }) => {
    const { gasFill } = await fetchOverviewRow(api, 'DE');
    await page.goto('/gas');
    await expect(page.getByTestId('stat-outlook')).toContainText(/^31 March.*% to .*%/);

    await page.getByRole('button', { name: 'Share Year over year' }).tap();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share CSV' }).tap();

    const chunks = await (await (await download).createReadStream()).toArray();
    expect(chunks.join('')).toContain(`DE,${gasFill.period},${gasFill.value},`);
  });
});

test("Fuel opens from the Dashboard with the overview's price, and draws five years", async ({
  page,
  api,
}) => {
  const { petrol } = await fetchOverviewRow(api, 'DE');
  await page.goto('/');

  await page.getByRole('button', { name: 'Open Fuel' }).tap();
  await page.getByRole('radio', { name: /^5y/ }).tap();

  const card = page.getByTestId('card-petrol');
  await expect(card.getByTestId('headline')).toHaveText(formatQuantity(petrol.value, 'EUR/L', 3));
  await expect(
    card.getByRole('img', { name: /^Weekly prices since 10 January 2022/ }),
  ).toBeVisible();
});
