import {
  ARROW_REACH,
  getArrowPose,
  listArrows,
  MAX_MOVING_ARROW_COUNT,
} from '../../../../src/presentation/map/arrows';
import type { SceneLine, SceneMarker } from '../../../../src/presentation/map/MapScene';

/** Longitude 0 on the equator is at (0, 0), and a degree is 10 points. */
const VIEWPORT = { left: 0, top: 0, scale: 10 };
const SIZE = { width: 200, height: 200 };

function buildLine(longitudes: number[], overrides: Partial<SceneLine> = {}): SceneLine {
  const path = longitudes.map((lon) => ({ lat: 0, lon }));
  return { id: 'line', path, width: 2.5, tone: 'plain', ...overrides };
}

function listLineArrows(lines: SceneLine[], markers: SceneMarker[] = []) {
  return listArrows({ selectedArea: null, lines, markers }, VIEWPORT, SIZE);
}

function getPose(longitudes: number[], progress: number | null) {
  const [arrow] = listLineArrows([buildLine(longitudes)]);
  return getArrowPose(arrow!.track, progress);
}

test('a resting arrow sits halfway and points along the flow', () => {
  expect(getPose([0, 10], null)).toMatchObject({ x: 50, angle: 0, scale: 1 });
  expect(getPose([10, 0], null)).toMatchObject({ x: 50, angle: Math.PI, scale: 1 });
});

test('an arrow advances along the flow and over a bend', () => {
  expect([0.25, 0.5, 0.75].map((progress) => getPose([0, 4, 10], progress).x)).toEqual([
    25, 50, 75,
  ]);
});

test('a segment of no length is skipped', () => {
  expect(getPose([10, 10, 0], null)).toMatchObject({ x: 50, angle: Math.PI });
});

test('a line that is off screen has no arrow', () => {
  expect(listLineArrows([buildLine([21, 30]), buildLine([-9, -1])])).toEqual([]);
});

test('a line that crosses the screen has an arrow, though both ends are outside', () => {
  expect(listLineArrows([buildLine([-5, 25])])).toHaveLength(1);
});

test('a border that is not reported has no arrow', () => {
  expect(listLineArrows([buildLine([0, 10], { tone: 'missing' })])).toEqual([]);
});

test('past the limit of moving arrows, dimmed and then narrow lines rest', () => {
  const lines = [
    ...Array.from({ length: MAX_MOVING_ARROW_COUNT }, () => buildLine([0, 10])),
    buildLine([0, 10], { id: 'narrow', width: 1 }),
    buildLine([0, 10], { id: 'dimmed', width: 7, tone: 'dimmed' }),
  ];

  const restingArrows = listLineArrows(lines).filter(({ isMoving }) => !isMoving);

  expect(restingArrows.map(({ line }) => line.id)).toEqual(['dimmed', 'narrow']);
});

describe('with a label from x = 40 to x = 60 on its line', () => {
  const label: SceneMarker = {
    id: 'DK',
    position: { lat: 0, lon: 5 },
    shape: 'area',
    radius: 7,
    width: 20,
    yieldsToLand: true,
    targetIds: [],
  };
  const { track } = listLineArrows([buildLine([0, 10])], [label])[0]!;

  test('a moving arrow never reaches into the label', () => {
    for (let progress = 0; progress < 1; progress += 0.01) {
      const { x, scale } = getArrowPose(track, progress);
      const clearance = Math.max(Math.abs(x - 50) - 10, 0);

      expect(scale * track.size * ARROW_REACH).toBeLessThan(clearance + 1e-9);
    }
  });

  test('a resting arrow sits beside the label at full size', () => {
    expect(getArrowPose(track, null)).toMatchObject({ x: 30, scale: 1 });
  });
});
