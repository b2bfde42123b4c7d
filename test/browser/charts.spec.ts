import type { Page } from '@playwright/test';
import { expect, test } from './support/test';
import { startTouchDrag } from './support/touchDrag';

async function openGenerationChart(page: Page) {
  await page.goto('/power');
  await expect(page.getByTestId('chart-scrubber')).toHaveCount(3);
  const chart = page.getByTestId('chart-scrubber').first();
  return { chart, getTop: async () => (await chart.boundingBox())!.y };
}

test('a sideways drag shows the read-out until the finger lifts, without scrolling', async ({
  page,
}) => {
  const { chart, getTop } = await openGenerationChart(page);
  const initialTop = await getTop();

  const liftFinger = await startTouchDrag(chart, { x: 100, y: -20 });

  await expect(page.getByTestId('chart-cursor')).toHaveText(/^Thu 7 Jan, 0[89]:\d\d.* MW$/);
  await expect(page.getByTestId('chart-readout')).toContainText(/Wind onshore[\d,]+/);
  expect(await getTop()).toBe(initialTop);

  await liftFinger();
  await expect(page.getByTestId('chart-cursor')).toBeHidden();
});

test('a vertical drag over a chart scrolls the screen, without a read-out', async ({ page }) => {
  const { chart, getTop } = await openGenerationChart(page);
  const initialTop = await getTop();

  await startTouchDrag(chart, { x: 10, y: -150 });

  await expect.poll(getTop).toBeLessThan(initialTop - 80);
  await expect(page.getByTestId('chart-cursor')).toBeHidden();
});

test('a tap pins the read-out, and a second tap removes it', async ({ page }) => {
  const { chart } = await openGenerationChart(page);

  await chart.tap();
  await expect(page.getByTestId('chart-cursor')).toBeVisible();

  await chart.tap();
  await expect(page.getByTestId('chart-cursor')).toBeHidden();
});

test('a range switch drops a pinned read-out', async ({ page }) => {
  const { chart } = await openGenerationChart(page);
  await chart.tap();
  await expect(page.getByTestId('chart-cursor')).toBeVisible();

  await page.getByRole('radio', { name: /^30d/ }).tap();

  await expect(page.getByText(/^Hourly averages/)).toBeVisible();
  await expect(page.getByTestId('chart-cursor')).toBeHidden();
});

test('a day pinned in a longer chart offers to open', async ({ page }) => {
  const { chart } = await openGenerationChart(page);
  await page.getByRole('radio', { name: /^7d/ }).tap();
  await expect(page.getByText(/^Hourly averages/)).toBeVisible();

  await chart.tap();
  await page.getByRole('button', { name: /^Open \w+ \d Jan$/ }).tap();

  await expect(chart).toHaveAccessibleName(
    /^Germany: electricity generation for [34] January 2027 averaged/,
  );
});

test('a month pinned in the five-year chart scrolls to its comparison', async ({ page }) => {
  await page.goto('/prices');
  await page.getByRole('radio', { name: /^5y/ }).tap();

  await page.getByTestId('card-price-history').getByTestId('chart-scrubber').tap();
  await page.getByRole('button', { name: /^Compare \w+ 2024$/ }).tap();

  const row = page.getByTestId('row-price');
  await expect(row).toHaveAccessibleName(/ 2024: \d.* 2023: \d/);
  await expect(row).toBeInViewport();
});
