import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { arrangeColumns, type ColumnArrangement } from './arrangeColumns';
import { FullWidthItem } from './FullWidthItem';

export interface MeasuredArrangement extends ColumnArrangement {
  setCardHeight(key: string, height: number): void;
}

/** Arranges `items` in two columns, by the heights that their cells report. */
export function useColumnArrangement(
  items: readonly ReactElement[],
  gap: number,
): MeasuredArrangement {
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [previousPositions, setPreviousPositions] = useState<ColumnArrangement['positions']>({});
  const cards = items.map(({ key, type }) => ({
    key: key!,
    isFullWidth: type === FullWidthItem,
    height: heights[key!],
  }));
  const arrangement = arrangeColumns(cards, gap, previousPositions);
  if (!isEqual(arrangement.positions, previousPositions))
    setPreviousPositions(arrangement.positions);

  return {
    ...arrangement,
    setCardHeight(key, height): void {
      // A moved cell's height is rounded to pixels anew, which must not move it again.
      setHeights((current) =>
        Math.abs((current[key] ?? Infinity) - height) <= 1
          ? current
          : { ...current, [key]: height },
      );
    },
  };
}
