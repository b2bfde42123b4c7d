import type { Page } from '@playwright/test';
import { CARD_GAP, MAX_CONTENT_WIDTH } from '../../src/presentation/components/theme/metrics';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';

const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

test.use({ locale: 'en-DE', viewport: PORTRAIT });

/** The number of columns, and the range of the gaps between consecutive cards of a column. */
function measureColumns(page: Page) {
  return page.getByTestId('list-cell').evaluateAll((cells) => {
    const bottoms = new Map<number, number>();
    const gaps = new Set<number>();
    for (const { left, top, bottom, height } of cells.map((cell) => cell.getBoundingClientRect())) {
      if (height === 0) continue;
      if (bottoms.has(left)) gaps.add(Math.round(top - bottoms.get(left)!));
      bottoms.set(left, bottom);
    }
    return { columnCount: bottoms.size, minGap: Math.min(...gaps), maxGap: Math.max(...gaps) };
  });
}

async function expectColumnCount(page: Page, columnCount: number) {
  const gap = expect.closeTo(CARD_GAP, -0.5);
  await expect.poll(() => measureColumns(page)).toEqual({ columnCount, minGap: gap, maxGap: gap });
}

async function openScreen(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByTestId('list-cell').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

for (const path of ['/', '/gas', '/settings']) {
  test(`${path} has two columns without holes, in both orientations`, async ({ page }) => {
    await openScreen(page, path);
    await expectColumnCount(page, 2);

    await page.setViewportSize(LANDSCAPE);
    await expectColumnCount(page, 2);
  });
}

test('split view gives one column in the same reading order', async ({ page }) => {
  const listCardIds = () =>
    page.getByTestId(/^card-/).evaluateAll((cards) => cards.map((card) => card.dataset.testid));
  await openScreen(page, '/');
  const expectedIds = await listCardIds();

  await page.setViewportSize({ ...PORTRAIT, width: 500 });

  await expectColumnCount(page, 1);
  await expect.poll(listCardIds).toEqual(expectedIds);
});

test('a sheet is centred, and stays open through a rotation', async ({ page }) => {
  await openScreen(page, '/fuel');
  await openSheet(page.getByRole('button', { name: 'Explain Diesel' }));

  await page.setViewportSize(LANDSCAPE);

  await expect
    .poll(() => page.getByTestId('sheet').boundingBox())
    .toMatchObject({ x: (LANDSCAPE.width - MAX_CONTENT_WIDTH) / 2, width: MAX_CONTENT_WIDTH });
});

test('the list scrolls to its last card, and its tab scrolls it back', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE);
  await openScreen(page, '/gas');
  const cells = page.getByTestId('list-cell');

  await cells.last().scrollIntoViewIfNeeded();
  await expect(cells.last()).toBeInViewport({ ratio: 1 });
  await expect(cells.first()).not.toBeInViewport({ ratio: 1 });

  await page.getByRole('tab', { name: 'Gas' }).tap();
  await expect(cells.first()).toBeInViewport({ ratio: 1 });
});
