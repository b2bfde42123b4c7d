import { mean, sum } from 'd3-array';

export interface LabelExtent {
  /** The vertical centre. */
  y: number;
  height: number;
}

/** Moves labels apart, keeping their order, until none overlap and all lie between `top` and `bottom`. */
export function spreadLabels<Label extends LabelExtent>(
  labels: readonly Label[],
  top: number,
  bottom: number,
): Label[] {
  const getHeight = (group: readonly Label[]): number => sum(group, (label) => label.height);
  function getTop(group: readonly Label[]): number {
    const centredTop = mean(group, (label) => label.y)! - getHeight(group) / 2;
    return Math.max(Math.min(centredTop, bottom - getHeight(group)), top);
  }

  // Labels that would overlap form a group, which is centred on their mean position.
  const groups: Label[][] = [];
  for (const label of [...labels].sort((first, second) => first.y - second.y)) {
    let group = [label];
    while (
      groups.length > 0 &&
      getTop(groups.at(-1)!) + getHeight(groups.at(-1)!) > getTop(group)
    ) {
      group = [...groups.pop()!, ...group];
    }
    groups.push(group);
  }

  return groups.flatMap((group) =>
    group.map((label, index) => ({
      ...label,
      y: getTop(group) + getHeight(group.slice(0, index)) + label.height / 2,
    })),
  );
}
