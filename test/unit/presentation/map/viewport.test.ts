import { COUNTRIES, getCountry } from '../../../../src/domain/places/countries';
import { MAX_SCALE } from '../../../../src/presentation/map/mercator';
import { toCorners, toViewport } from '../../../../src/presentation/map/phone/regions';
import {
  applyFocus,
  getOpeningViewport,
  toScreenPoint,
  type MapFocus,
} from '../../../../src/presentation/map/viewport';

const SIZE = { width: 390, height: 560 };
const OPENING_VIEWPORT = getOpeningViewport(SIZE);

function focusOn(code: string, movement: MapFocus['movement']) {
  const positions = [getCountry(code).centroid];
  return applyFocus(OPENING_VIEWPORT, SIZE, { positions, movement, coveredFraction: 0.5 });
}

test.each([
  [320, 280],
  [390, 560],
  [1024, 500],
])('a map of %i by %i opens with every country in view', (width, height) => {
  const viewport = getOpeningViewport({ width, height });
  const hiddenCountries = COUNTRIES.filter(({ centroid }) => {
    const { x, y } = toScreenPoint(centroid, viewport);
    return x < 0 || x > width || y < 0 || y > height;
  });

  expect(hiddenCountries).toEqual([]);
});

test('a pan lifts a position above the sheet and keeps the scale', () => {
  const viewport = focusOn('MT', 'pan');

  expect(toScreenPoint(getCountry('MT').centroid, viewport).y).toBeLessThan(SIZE.height / 2);
  expect(viewport.scale).toBe(OPENING_VIEWPORT.scale);
});

test('a position in clear view needs no pan', () => {
  expect(focusOn('SE', 'pan')).toBe(OPENING_VIEWPORT);
});

test('a zoom to one spot stops at the closest scale', () => {
  expect(focusOn('DE', 'zoom').scale).toBe(MAX_SCALE);
});

test("a viewport survives the round trip through the phone map's boundaries", () => {
  expect(toViewport(toCorners(OPENING_VIEWPORT, SIZE), SIZE)).toEqual({
    left: expect.closeTo(OPENING_VIEWPORT.left),
    top: expect.closeTo(OPENING_VIEWPORT.top),
    scale: expect.closeTo(OPENING_VIEWPORT.scale),
  });
});

test('empty boundaries give no viewport', () => {
  const origin = { latitude: 0, longitude: 0 };

  expect(toViewport({ northEast: origin, southWest: origin }, SIZE)).toBeNull();
});
