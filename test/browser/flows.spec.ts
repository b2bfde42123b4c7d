import type { Page } from '@playwright/test';
import { sum } from 'd3-array';
import type { Flow } from '../../src/domain/flows/Flow';
import { buildFrenchGermanFlows, PLACES_NEAR_SMALL_COUNTRIES } from '../app/support/mapFixtures';
import { downloadCsvRows } from './support/downloads';
import { getMarkerCenter, tapMarker, tapPosition } from './support/mapPage';
import { APP_API_URL, expect, test } from './support/test';
import { startTouchDrag } from './support/touchDrag';
import { openSheet } from './support/sheet';

const getArrowTransform = (page: Page) =>
  page
    .getByTestId('flow-arrow')
    .last()
    .evaluate(({ style }) => style.transform);

test('9. Flow balance', async ({ page }) => {
  await page.route(`${APP_API_URL}/flows?*`, (route) =>
    route.fulfill({ json: buildFrenchGermanFlows() }),
  );
  await page.goto('/');
  await page.getByTestId('tab-Flows').tap();

  await tapMarker(page, 'DE');

  await expect(page.getByTestId('total-imports')).toHaveText('Imports2,000 MW');
  await expect(page.getByTestId('total-exports')).toHaveText('Exports500 MW');
  await expect(page.getByTestId('total-net')).toHaveText('Net+1,500 MW');
  await expect(page.getByText('net importer')).toBeInViewport();
});

for (const [code, name] of [
  ['MT', 'Malta'],
  ['LU', 'Luxembourg'],
] as const) {
  test(`${name} can be tapped, and stays lit above its sheet`, async ({ page }) => {
    await page.goto('/flows');

    await tapMarker(page, code);

    await expect(page.getByRole('heading', { name })).toBeInViewport();
    await expect(page.locator(`[data-selected-area=${code}]`)).toBeInViewport();
    // A trial waits until nothing covers the marker.
    await page.getByTestId(`marker-${code}`).tap({ trial: true });
  });
}

for (const { name, area, position } of PLACES_NEAR_SMALL_COUNTRIES) {
  test(`a tap on ${name} opens ${area}`, async ({ page }) => {
    await page.goto('/flows');

    await tapPosition(page, position);

    await expect(page.getByTestId('map-sheet')).toBeVisible();
    await expect(page.locator(`[data-selected-area=${area}]`)).toBeVisible();
  });
}

test("France's net exports last month take three taps and one request", async ({ page, api }) => {
  const response = await page.request.get(
    `${api.url}/flows?kind=power&country=FR&from=2026-12-01&to=2026-12-31`,
  );
  const flows: Flow[] = await response.json();
  const netMWh = sum(
    flows,
    ({ fromArea, value, minutes }) => ((fromArea === 'FR' ? 1 : -1) * value! * minutes!) / 60,
  );
  const countryRequests: string[] = [];
  page.on('request', (request) => {
    if (/\/flows\?.*country=/.test(request.url())) countryRequests.push(request.url());
  });
  await page.goto('/');

  await page.getByTestId('tab-Flows').tap();
  await tapMarker(page, 'FR');
  await page.getByRole('radio', { name: 'By month' }).tap();

  await expect(page.getByTestId('last-month')).toContainText('December 2026');
  await expect(
    page.getByText(`Net exports of ${(netMWh / 1e6).toPrecision(3)} TWh`),
  ).toBeInViewport();
  expect(countryRequests).toHaveLength(1);
});

test('dragging the sheet up reveals the last neighbour', async ({ page }) => {
  await page.goto('/flows/de');
  const lastNeighbour = page.getByTestId('map-sheet').getByRole('listitem').last();
  await expect(page.getByTestId('total-net')).toBeInViewport();
  await page.getByTestId('total-net').tap({ trial: true });

  const liftFinger = await startTouchDrag(page.getByTestId('total-net'), { x: 0, y: -220 });
  await liftFinger();

  await expect(lastNeighbour).toBeInViewport({ ratio: 1 });
});

test('the map zooms, pans and returns to all of Europe', async ({ page }) => {
  async function measureSpan() {
    return (await getMarkerCenter(page, 'PL')).x - (await getMarkerCenter(page, 'FR')).x;
  }
  await page.goto('/flows');
  const openingSpan = await measureSpan();

  await page.mouse.move(200, 450);
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    expect(await measureSpan()).toBeGreaterThan(1.5 * openingSpan);
  }).toPass();

  const zoomedCenter = await getMarkerCenter(page, 'DE');
  await page.mouse.down();
  await page.mouse.move(260, 450, { steps: 4 });
  await page.mouse.up();
  expect((await getMarkerCenter(page, 'DE')).x).toBeCloseTo(zoomedCenter.x + 60, -1);
  await expect(page.getByTestId('map-sheet')).toBeHidden();

  await page.getByLabel('Show all of Europe').tap();
  await expect.poll(measureSpan).toBeCloseTo(openingSpan, 0);
});

test('the arrows move', async ({ page }) => {
  await page.goto('/flows');
  const firstTransform = await getArrowTransform(page);

  await expect.poll(() => getArrowTransform(page)).not.toBe(firstTransform);
});

test('the arrows are drawn still when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/flows');
  const firstTransform = await getArrowTransform(page);

  await page.clock.runFor(1000);

  expect(firstTransform).toMatch(/rotate.+scale\(1\)$/);
  expect(await getArrowTransform(page)).toBe(firstTransform);
});

test("a country's net gas balance is the same on the map, in the list and in the CSV", async ({
  page,
}) => {
  await page.goto('/flows/de');
  await page.getByRole('radio', { name: 'Gas flows' }).tap();
  const mapText = await page.getByTestId('total-net').filter({ hasText: 'GWh/d' }).textContent();
  const net = mapText!.match(/[\d,]+/)![0];

  await page.getByLabel('Close Germany').tap();
  await page.getByLabel('Show list').tap();
  await expect(page.getByLabel(`Germany, +${net} GWh/d`)).toBeVisible();

  const row = (await downloadCsvRows(page, 'list')).find(({ country }) => country === 'DE');
  expect(Math.round(Number(row?.netGWhPerDay)).toLocaleString('en')).toBe(net);
});

test('the printed ranking explains each starred balance', async ({ page }) => {
  await page.goto('/flows');
  await page.getByLabel('Show list').tap();

  await openSheet(page.getByLabel('Share list'));
  await page.getByRole('radio', { name: 'For print' }).tap();

  await expect(page.getByTestId('print-drawing')).toContainText(/Croatia[+−][\d,]+\*/);
  await expect(page.getByTestId('print-image')).toContainText('Croatia: partial');
});
