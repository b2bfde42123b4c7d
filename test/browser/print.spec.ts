import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';

test.use({ locale: 'en-DE', deviceScaleFactor: 2 });

async function openPrintImage(shareButton: Locator) {
  const page = shareButton.page();
  await openSheet(shareButton);
  await page.getByRole('radio', { name: 'For print' }).tap();
  return page.getByTestId('print-image');
}

/** Downloads the previewed image, and decodes it in the browser. */
async function measureImage(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).tap();
  const content = await readFile(await (await downloadEvent).path(), 'base64');

  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const readPixel = (x: number, y: number) => [...context.getImageData(x, y, 1, 1).data];
    return {
      width,
      height,
      cornerPixels: [readPixel(0, 0), readPixel(width - 2, height - 2)],
      plotPixel: readPixel(width / 3, height * 0.7),
    };
  }, content);
}

/** The texts of the drawing that leave it, or overlap another. A halo repeats its text in place. */
function listMisplacedLabels(image: Locator) {
  return image.getByTestId('print-drawing').evaluate((drawing) => {
    const bounds = drawing.getBoundingClientRect();
    const labels = [...drawing.querySelectorAll('text')]
      .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
      .filter(({ text }) => text);
    return labels
      .filter(
        ({ text, box }) =>
          box.left < bounds.left - 1 ||
          box.right > bounds.right + 1 ||
          labels.some(
            (other) =>
              other.text !== text &&
              other.box.left < box.right &&
              box.left < other.box.right &&
              Math.abs(other.box.top - box.top) < box.height / 2,
          ),
      )
      .map(({ text }) => text);
  });
}

test('a print image is white, landscape and 2,400 pixels wide, and holds its chart', async ({
  page,
}) => {
  const white = [255, 255, 255, 255];
  await page.goto('/power');
  await openPrintImage(page.getByRole('button', { name: 'Share Generation and demand' }));

  const { width, height, cornerPixels, plotPixel } = await measureImage(page);

  expect(width).toBe(2400);
  expect(width / height).toBeGreaterThan(1.3);
  expect(cornerPixels).toEqual([white, white]);
  expect(plotPixel).not.toEqual(white);
});

test('a print image has its headline, unit, period and source, and names each line', async ({
  page,
}) => {
  await page.goto('/fuel');

  const image = await openPrintImage(page.getByRole('button', { name: 'Share Petrol' }));

  await expect(image.getByTestId('print-headline')).toHaveText(/^\d\.\d{3} EUR\/L$/);
  await expect(image).toContainText('Germany · 5 January 2026 to 4 January 2027');
  await expect(image.getByTestId('series-label')).toHaveText([
    /^Germany.*EUR\/L$/,
    /^EU average.*EUR\/L$/,
  ]);
  await expect(image).toContainText('The EU average is preliminary.');
  await expect(image).toContainText('Source: EU Oil Bulletin, via Wattvane');
});

for (const path of ['/power', '/gas', '/overview']) {
  test(`every chart of ${path} prints with a headline, and no label is cut or covered`, async ({
    page,
  }) => {
    // A tablet mounts all its cards at once.
    await page.setViewportSize({ width: 820, height: 1180 });
    await page.goto(path);
    const shareButtons = page.getByRole('button', { name: /^Share / });
    await expect(shareButtons.first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    for (const shareButton of await shareButtons.all()) {
      const image = await openPrintImage(shareButton);
      await expect(image.getByTestId('print-headline')).toHaveText(/\d/);
      expect(await listMisplacedLabels(image)).toEqual([]);
      await page.getByRole('button', { name: 'Close' }).tap();
      await expect(image).toBeHidden();
    }
  });
}
