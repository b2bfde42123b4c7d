import type { Page } from '@playwright/test';

export async function getMarkerCenter(page: Page, id: string) {
  const box = (await page.getByTestId(`marker-${id}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps by position, since a neighbour's badge can overlap the marker's edge. */
export async function tapMarker(page: Page, id: string) {
  const { x, y } = await getMarkerCenter(page, id);
  await page.touchscreen.tap(x, y);
}
