import {
  arrangeColumns,
  MIN_COLUMN_CHANGE_GAIN,
} from '../../../src/presentation/components/organisms/Screen/arrangeColumns';

const GAP = 10;

function buildCards(heights: (number | undefined)[], fullWidthIndex?: number) {
  return heights.map((height, index) => ({
    key: String(index),
    height,
    isFullWidth: index === fullWidthIndex,
  }));
}

test('short cards fill the column beside a tall one', () => {
  const { positions } = arrangeColumns(buildCards([600, 200, 200, 300, 100]), GAP);

  expect(Object.values(positions)).toEqual([
    { column: 'left', top: 0 },
    { column: 'right', top: 0 },
    { column: 'right', top: 210 },
    { column: 'right', top: 420 },
    { column: 'left', top: 610 },
  ]);
});

test('the height is that of the longer column', () => {
  expect(arrangeColumns(buildCards([600, 200, 200]), GAP).height).toBe(600);
});

test('a full-width item stands under both columns, and the next card starts on the left', () => {
  const { positions } = arrangeColumns(buildCards([300, 200, 50, 100], 2), GAP);

  expect([positions[2], positions[3]]).toEqual([
    { column: 'both', top: 310 },
    { column: 'left', top: 370 },
  ]);
});

test('a card that renders nothing leaves no gap', () => {
  expect(arrangeColumns(buildCards([0, 200]), GAP).positions[1]).toEqual({
    column: 'left',
    top: 0,
  });
});

test('a card has no top until those before it are measured', () => {
  expect(arrangeColumns(buildCards([undefined, 200]), GAP).positions[1].top).toBeNull();
});

test('a card that was placed stays placed when a new one is inserted before it', () => {
  const cards = buildCards([300, 200]);
  const { positions } = arrangeColumns(cards, GAP);
  const newCard = { key: 'new', height: undefined, isFullWidth: false };

  expect(arrangeColumns([newCard, ...cards], GAP, positions).positions[1]).toEqual(positions[1]);
});

test.each([
  [MIN_COLUMN_CHANGE_GAIN, 'left'],
  [MIN_COLUMN_CHANGE_GAIN + 1, 'right'],
])('a card on the left that could rise by %d stands on the %s', (gain, expectedColumn) => {
  const { positions } = arrangeColumns(buildCards([280, 300, 100]), GAP);

  const arrangement = arrangeColumns(buildCards([300 + gain, 300, 100]), GAP, positions);

  expect(arrangement.positions[2].column).toBe(expectedColumn);
});
