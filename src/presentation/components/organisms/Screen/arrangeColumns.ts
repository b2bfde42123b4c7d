export type CardColumn = 'left' | 'right' | 'both';

export interface MeasuredCard {
  key: string;
  isFullWidth: boolean;
  /** Undefined until the card's first layout. */
  height: number | undefined;
}

export interface CardPosition {
  column: CardColumn;
  /** Null for a new card, while one before it has no height. */
  top: number | null;
}

export interface ColumnArrangement {
  positions: Record<string, CardPosition>;
  height: number;
}

/** A card changes column only to rise by more than this, so that an opening read-out swaps none. */
export const MIN_COLUMN_CHANGE_GAIN = 160;

function chooseColumn(leftTop: number, rightTop: number, previous?: CardPosition): CardColumn {
  const shorterColumn = rightTop < leftTop ? 'right' : 'left';
  if (!previous || previous.top === null || previous.column === 'both') return shorterColumn;
  const gain = Math.abs(leftTop - rightTop);
  return gain === 0 || gain > MIN_COLUMN_CHANGE_GAIN ? shorterColumn : previous.column;
}

/** Puts each card, in order, under the shorter column, so that a tall card leaves no hole beside it. */
export function arrangeColumns(
  cards: readonly MeasuredCard[],
  gap: number,
  previousPositions: ColumnArrangement['positions'] = {},
): ColumnArrangement {
  const positions: ColumnArrangement['positions'] = {};
  const nextTops = { left: 0, right: 0 };
  let isTopKnown = true;

  for (const { key, isFullWidth, height } of cards) {
    const column = isFullWidth
      ? 'both'
      : chooseColumn(nextTops.left, nextTops.right, previousPositions[key]);
    const top = column === 'both' ? Math.max(nextTops.left, nextTops.right) : nextTops[column];
    const wasPlaced = typeof previousPositions[key]?.top === 'number';
    positions[key] = { column, top: isTopKnown || wasPlaced ? top : null };
    if (height === undefined) isTopKnown = false;
    // A card that renders nothing takes no gap either.
    if (!height) continue;
    if (column !== 'right') nextTops.left = top + height + gap;
    if (column !== 'left') nextTops.right = top + height + gap;
  }
  return { positions, height: Math.max(nextTops.left - gap, nextTops.right - gap, 0) };
}
