import {
  getArrowPose,
  listArrows,
  MAX_MOVING_ARROW_COUNT,
} from '../../../../src/presentation/map/arrows';
import type { SceneLine } from '../../../../src/presentation/map/MapScene';

/** Longitude 0 on the equator is at (0, 0), and a degree is 10 points. */
const VIEWPORT = { left: 0, top: 0, scale: 10 };
const SIZE = { width: 200, height: 200 };

function buildLine(longitudes: number[], overrides: Partial<SceneLine> = {}): SceneLine {
  const path = longitudes.map((lon) => ({ lat: 0, lon }));
  return { id: 'line', path, width: 2.5, tone: 'plain', ...overrides };
}

function getPose(longitudes: number[], progress: number | null) {
  const [arrow] = listArrows([buildLine(longitudes)], VIEWPORT, SIZE);
  return getArrowPose(arrow!.track, progress);
}

test('a resting arrow sits halfway and points along the flow', () => {
  expect(getPose([0, 10], null)).toMatchObject({ x: 50, angle: 0, scale: 1 });
  expect(getPose([10, 0], null)).toMatchObject({ x: 50, angle: Math.PI, scale: 1 });
});

test('an arrow advances along the flow and over a bend', () => {
  expect([0.25, 0.5, 0.75].map((progress) => getPose([0, 4, 10], progress).x)).toEqual([
    31, 50, 69,
  ]);
});

test('a segment of no length is skipped', () => {
  expect(getPose([10, 10, 0], null)).toMatchObject({ x: 50, angle: Math.PI });
});

test('a line that is off screen has no arrow', () => {
  expect(listArrows([buildLine([21, 30]), buildLine([-9, -1])], VIEWPORT, SIZE)).toEqual([]);
});

test('a line that crosses the screen has an arrow, though both ends are outside', () => {
  expect(listArrows([buildLine([-5, 25])], VIEWPORT, SIZE)).toHaveLength(1);
});

test('a border that is not reported has no arrow', () => {
  expect(listArrows([buildLine([0, 10], { tone: 'missing' })], VIEWPORT, SIZE)).toEqual([]);
});

test('past the limit of moving arrows, dimmed and then narrow lines rest', () => {
  const lines = [
    ...Array.from({ length: MAX_MOVING_ARROW_COUNT }, () => buildLine([0, 10])),
    buildLine([0, 10], { id: 'narrow', width: 1 }),
    buildLine([0, 10], { id: 'dimmed', width: 7, tone: 'dimmed' }),
  ];

  const restingArrows = listArrows(lines, VIEWPORT, SIZE).filter(({ isMoving }) => !isMoving);

  expect(restingArrows.map(({ line }) => line.id)).toEqual(['dimmed', 'narrow']);
});
