import { buildArrowTracks, drawArrows } from '../../../../src/presentation/map/arrows';

/** Longitude 0 on the equator is at (0, 0), and a degree is 10 points. */
const VIEWPORT = { left: 0, top: 0, scale: 10 };

/** The x of the arrowhead's tip and of a rear corner, on a line through `longitudes`. */
function locateArrow(longitudes: number[], progress: number | null) {
  const path = longitudes.map((lon) => ({ lat: 0, lon }));
  const tracks = buildArrowTracks([{ id: 'line', path, width: 2.5, tone: 'plain' }], VIEWPORT);
  const [tipX, rearX] = drawArrows(tracks, progress).slice(1).split('L').map(parseFloat);
  return { tipX, rearX };
}

test('a resting arrow sits halfway and points along the flow', () => {
  expect(locateArrow([0, 10], null)).toEqual({ tipX: 55, rearX: 45 });
  expect(locateArrow([10, 0], null)).toEqual({ tipX: 45, rearX: 55 });
});

test('an arrow advances along the flow and over a bend', () => {
  const tips = [0.25, 0.5, 0.75].map((progress) => locateArrow([0, 4, 10], progress).tipX);

  expect(tips).toEqual([36, 55, 74]);
});

test('a segment of no length is skipped', () => {
  expect(locateArrow([0, 0, 10], null)).toEqual({ tipX: 55, rearX: 45 });
});
