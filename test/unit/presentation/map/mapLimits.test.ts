import { constrainViewport } from '../../../../src/presentation/map/mapLimits';
import { MAP_EXTENT, MAX_SCALE, MIN_SCALE } from '../../../../src/presentation/map/mercator';
import { areViewportsClose, getOpeningViewport } from '../../../../src/presentation/map/viewport';

const SIZE = { width: 390, height: 560 };

test.each([SIZE, { width: 320, height: 170 }, { width: 1180, height: 600 }])(
  'the opening viewport at %p is within the limits',
  (size) => {
    const viewport = getOpeningViewport(size);

    expect(areViewportsClose(constrainViewport(viewport, size), viewport)).toBe(true);
  },
);

test.each([
  [1, MIN_SCALE],
  [900, MAX_SCALE],
])('scale %i is limited to %i', (scale, expected) => {
  expect(constrainViewport({ left: 0, top: -60, scale }, SIZE).scale).toBe(expected);
});

test('a viewport east of the outlines moves to their edge', () => {
  expect(constrainViewport({ left: 120, top: -60, scale: 10 }, SIZE)).toEqual({
    left: MAP_EXTENT.east - 39,
    top: -60,
    scale: 10,
  });
});
