import type { OverviewRow } from '../../src/domain/ranking/OverviewRow';
import { downloadCsvRows, downloadExport } from './support/downloads';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';
import { pinCountries } from './support/pins';
import type { PricePoint } from '../../src/domain/prices/PricePoint';

const PNG_HEIGHT_OFFSET = 20;

test("the gas ranking follows the API's fills, with the unranked states last", async ({
  page,
  request,
  api,
}) => {
  const rows: OverviewRow[] = await (await request.get(`${api.url}/overview`)).json();
  const expectedIds = rows
    .filter((row) => row.gasFill.reason === null)
    .sort((a, b) => b.gasFill.value! - a.gasFill.value!)
    .map((row) => `ranking-row-${row.country}`);

  await page.goto('/overview');

  await expect(page.getByText('18 of 27 ranked')).toBeVisible();
  const rankingRows = page.getByTestId(/^ranking-row-/);
  await expect(rankingRows).toHaveCount(27);
  const rowIds = await rankingRows.evaluateAll((elements) =>
    elements.map((element) => element.dataset.testid),
  );
  expect(rowIds.slice(0, 18)).toEqual(expectedIds);
});

test("one tap scrolls to the user's country", async ({ page }) => {
  await page.goto('/overview');
  await page.getByRole('radio', { name: 'Fuel' }).tap();
  await expect(page.getByText('Petrol price')).toBeVisible();
  await expect(page.getByTestId('ranking-row-DE')).not.toBeInViewport();

  await page.getByRole('button', { name: /^Germany: .* Show in the list/ }).tap();

  await expect(page.getByTestId('ranking-row-DE')).toBeInViewport({ ratio: 1 });
});

test('a link scrolls to the country that it names', async ({ page }) => {
  await page.goto('/overview/si');

  await expect(page.getByTestId('ranking-row-SI')).toBeInViewport();
});

test('a withheld price is neither ranked nor exported', async ({ page, api }) => {
  api.url = api.withholdingUrl;
  await page.goto('/overview');
  await page.getByRole('radio', { name: 'Price' }).tap();

  await expect(page.getByTestId('ranking-row-FI')).toContainText('Not licensed for publication');
  expect(await downloadCsvRows(page, 'ranking')).toContainEqual(
    expect.objectContaining({ country: 'FI', ctPerKWh: '', unrankedReason: 'withheld' }),
  );
});

test('three taps copy a ranked, sourced sentence', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');

  await page.getByTestId('tab-Overview').tap();
  await openSheet(page.getByRole('button', { name: 'Explain ranking' }));
  await page.getByRole('button', { name: 'Share sentence' }).tap();

  await expect(page.getByText('Copied to the clipboard.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Sample data: Germany: gas storage was \d+\.\d% full on gas day 5 January 2027\. That is the \d+\w\w highest of 18 ranked EU states\. Source: GIE AGSI, via Wattvane\.$/,
  );
});

test('a ranking downloads as a PNG of its whole preview', async ({ page }) => {
  await page.goto('/overview');
  await page.getByRole('radio', { name: 'Fuel' }).tap();

  const { fileName, content } = await downloadExport(page, 'ranking', 'image');

  await page.getByRole('button', { name: 'Share ranking' }).tap();
  const preview = page.getByTestId('export-image');
  await expect(preview).toContainText(/Sample data.*Petrol price.*Source: EU Oil Bulletin/);
  const previewHeight = (await preview.boundingBox())!.height;
  expect(fileName).toBe(
    'wattvane-sample-data-petrol-price-eu-member-states-week-of-4-january-2027.png',
  );
  expect(content.readUInt32BE(PNG_HEIGHT_OFFSET) / previewHeight).toBeCloseTo(3, 1);
});

test('every metric chip is fully visible at 320 wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/overview');

  const chips = page.getByRole('radiogroup', { name: 'Rank by' }).getByRole('radio');
  await expect(chips).toHaveCount(6);
  for (const chip of await chips.all()) await expect(chip).toBeInViewport({ ratio: 1 });
});

test('a tap on the map opens even the smallest countries', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await page.goto('/overview');
  await page.getByRole('button', { name: 'Map', exact: true }).tap();

  for (const [code, name] of [
    ['LU', 'Luxembourg'],
    ['MT', 'Malta'],
  ]) {
    const box = (await page.getByTestId(`map-country-${code}`).boundingBox())!;
    await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
    await expect(page.getByLabel(`Pin ${name}`)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(page.getByTestId('overview-map')).toBeVisible();
  }
});

test("five taps give the spread of the API's German and French prices", async ({
  page,
  request,
  api,
}) => {
  async function fetchMeanPrice(country: string) {
    const url = `${api.url}/prices?country=${country}&from=2026-12-09&to=2027-01-07`;
    const rows: PricePoint[] = await (await request.get(url)).json();
    return rows.reduce((total, row) => total + row.eurPerMWh!, 0) / rows.length;
  }
  const expectedCents = ((await fetchMeanPrice('DE')) - (await fetchMeanPrice('FR'))) / 10;
  await page.goto('/');

  await page.getByTestId('tab-Overview').tap();
  await page.getByRole('button', { name: 'Pin and compare' }).tap();
  await pinCountries(page, ['France']);

  await expect(page.getByTestId('card-spread').getByTestId('headline')).toContainText(
    `+${expectedCents.toFixed(2)} ct/kWh`,
  );
});
