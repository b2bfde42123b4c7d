// Real provider responses, through the production worker, PostgreSQL and the API to the screen.
import path from 'node:path';
import { importResponse } from '../../server/src/commands/importResponse';
import type { PricePoint } from '../../src/domain/prices/PricePoint';
import { getMarketDate } from '../../src/domain/time/marketTime';
import { storeChosenZone } from './support/chosenZone';
import { test } from './support/recordedApi';
import { expect } from './support/test';

test.skip(!process.env.RECORDINGS_DIR, 'RECORDINGS_DIR is not set');

// Each test has one recording, so the API answers 503 for the other cards.
test.use({ expectedConsoleErrors: /status of 503/ });

test.describe('German generation on 2026-03-20', () => {
  test.use({ startTime: '2026-03-20T14:25:00Z', timezoneId: 'UTC' });

  test('shows the last complete interval, not the unfinished tail', async ({
    page,
    serveRecording,
  }) => {
    await serveRecording({
      file: 'energy-charts/v1-public-power-de-7d-trailing-nulls-2026-03-20.json',
      requestPattern: /\/public_power\?.*country=de/,
      readyPath: '/generation?country=DE&range=24h',
    });
    await page.goto('/');
    await expect(page.getByTestId('card-renewables')).toContainText('65.1%');
    await expect(page.getByTestId('card-renewables')).toContainText('09:15');
  });
});

test.describe('French prices at 00:30 UTC on 2026-10-09', () => {
  test.use({ startTime: '2026-10-09T00:30:00Z', locale: 'en-FR' });

  test("shows the mean of the hour's quarters in both units", async ({ page, serveRecording }) => {
    await serveRecording({
      file: 'energy-charts/v1-price-fr-15min-2026-10-09.json',
      requestPattern: /\/price\?.*bzn=FR/,
      readyPath: '/prices?country=FR&from=2026-10-09&to=2026-10-09',
    });
    await page.goto('/');
    await expect(page.getByTestId('card-electricity-price')).toContainText('7.03 ct/kWh');
    await expect(page.getByTestId('card-electricity-price')).toContainText('70.29 EUR/MWh');
  });
});

test.describe("OMIE's prices at 07:30 UTC on 2025-10-01", () => {
  const date = '2025-10-01';
  const recording = {
    file: 'omie/marginalpdbc_20251001.1',
    requestPattern: /marginalpdbc_20251001\.1/,
    readyPath: `/prices?country=ES&from=${date}&to=${date}`,
  };
  test.use({ startTime: `${date}T07:30:00Z` });

  // The hour's quarters cost 125.5, 105.01 and 92.24, then 60 in Spain and 60.87 in Portugal.
  for (const [country, expectedPrice] of Object.entries({ ES: '95.69', PT: '95.91' })) {
    test(`shows the hour's mean for ${country}`, async ({ page, serveRecording }) => {
      await serveRecording(recording);
      await storeChosenZone(page, country, country);
      await page.goto('/');
      const card = page.getByTestId('card-electricity-price');
      await expect(card).toContainText(`${expectedPrice} EUR/MWh`);
      await expect(card).toContainText('OMIE (omie.es)');
    });
  }

  test("equal ENTSO-E's in every quarter", async ({ api, request, serveRecording, startTime }) => {
    const entsoeFile = path.resolve(
      process.env.RECORDINGS_DIR!,
      'entsoe/a44-es-60min-to-15min-switch-2025-10-01.xml',
    );
    const { output } = await importResponse(
      ['entsoe', 'prices', entsoeFile, '--dry-run'],
      Date.parse(startTime),
    );
    const entsoeRows: PricePoint[] = JSON.parse(output);
    const expectedRows = entsoeRows.filter(
      ({ start }) => getMarketDate(Date.parse(start)) === date,
    );

    await serveRecording(recording);

    expect(expectedRows).toHaveLength(96);
    expect(await (await request.get(api.url + recording.readyPath)).json()).toEqual(expectedRows);
  });
});

test.describe("Austria's gas day 2022-02-15", () => {
  test.use({ startTime: '2022-02-16T19:00:00Z', locale: 'en-AT' });

  test('shows the fill level', async ({ page, serveRecording }) => {
    await serveRecording({
      file: 'gie/agsi-at-15-days-2022-02-15.json',
      requestPattern: /^\/gie\?.*country=AT/,
      readyPath: '/gas?area=AT&from=2022-02-15&to=2022-02-15',
    });
    await page.goto('/');
    await expect(page.getByTestId('card-gas-storage')).toContainText('18.5%');
  });
});

test.describe('the Oil Bulletin of 2026-08-03', () => {
  test.use({ startTime: '2026-08-06T12:00:00Z' });

  test('shows German petrol per litre', async ({ page, serveRecording }) => {
    await serveRecording({
      file: 'oil-bulletin/latest-with-taxes-2026-08-03.xlsx',
      requestPattern: /^\/oil-bulletin\/latest/,
      readyPath: '/fuel?country=DE',
    });
    await page.goto('/');
    await expect(page.getByTestId('card-fuel')).toContainText('2.184 EUR/L');
  });
});

test.describe('gas flows on 2023-12-05', () => {
  test.use({ startTime: '2023-12-07T12:00:00Z' });

  test.beforeEach(async ({ serveRecording }) => {
    await serveRecording({
      file: 'entsog/flows-all-points-2023-12-05.json',
      requestPattern: /^\/entsog\//,
      readyPath: '/flows?kind=gas',
    });
  });

  test("shows Germany's partial balance with each flow counted once", async ({ page }) => {
    await page.goto('/flows/de');
    await page.getByRole('radio', { name: 'Gas flows' }).tap();
    await expect(page.getByTestId('total-imports')).toContainText('2,736 GWh/d');
    await expect(page.getByTestId('total-exports')).toContainText('320 GWh/d');
    await expect(page.getByTestId('map-sheet')).toContainText(/partial/i);
  });

  test('draws Turkey to Greece as a partial flow of 367 GWh/d', async ({ page }) => {
    await page.goto('/flows/gr');
    await page.getByRole('radio', { name: 'Gas flows' }).tap();
    await expect(page.getByLabel(/: in 367, out 0, net \+367, partial$/)).toBeVisible();
    await expect(page.getByTestId(/^line-GR-TR/)).toHaveAttribute('data-tone', 'import');
    await expect(page.getByTestId(/^line-GR-TR/)).toHaveAttribute('stroke-dasharray', '5,3');
  });
});
