import { mean } from 'd3-array';
import type { Coordinates } from '../../domain/places/Country';
import { getDistance, projectPosition, type Point } from './mercator';

export interface Cluster<Item> {
  items: Item[];
  /** In map units. */
  center: Point;
  /** In screen points. */
  radius: number;
}

/** Merges items until no two markers overlap at `scale`. A marker's radius depends on its items. */
export function clusterItems<Item extends { position: Coordinates }>(
  items: readonly Item[],
  scale: number,
  getRadius: (items: readonly Item[]) => number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];

  function insertCluster(members: Item[]): void {
    const points = members.map((member) => projectPosition(member.position));
    const center = { x: mean(points, ({ x }) => x)!, y: mean(points, ({ y }) => y)! };
    const radius = getRadius(members);
    const overlapIndex = clusters.findIndex(
      (other) => getDistance(center, other.center) * scale < radius + other.radius,
    );
    if (overlapIndex === -1) {
      clusters.push({ items: members, center, radius });
    } else {
      const [overlapped] = clusters.splice(overlapIndex, 1);
      insertCluster([...overlapped!.items, ...members]);
    }
  }

  items.forEach((item) => insertCluster([item]));
  return clusters;
}
