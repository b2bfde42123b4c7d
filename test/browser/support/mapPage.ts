import type { Page } from '@playwright/test';
import { getCountry } from '../../../src/domain/places/countries';
import type { Coordinates } from '../../../src/domain/places/Country';
import { projectPosition } from '../../../src/presentation/map/mercator';
import { toScreenPoint } from '../../../src/presentation/map/viewport';

export async function getMarkerCenter(page: Page, id: string) {
  const box = (await page.getByTestId(`marker-${id}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps by position, since a neighbour's badge can overlap the marker's edge. */
export async function tapMarker(page: Page, id: string) {
  const { x, y } = await getMarkerCenter(page, id);
  await page.touchscreen.tap(x, y);
}

/** Finds the position on the Flows map from the badges of Ireland and Cyprus, which are never shifted. */
export async function tapPosition(page: Page, position: Coordinates) {
  const [west, east] = [await getMarkerCenter(page, 'IE'), await getMarkerCenter(page, 'CY')];
  const { x: left, y: top } = projectPosition(getCountry('IE').centroid);
  const scale = (east.x - west.x) / (getCountry('CY').centroid.lon - left);
  const { x, y } = toScreenPoint(position, { left, top, scale });
  await page.touchscreen.tap(west.x + x, west.y + y);
}
