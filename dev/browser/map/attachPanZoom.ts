import { select } from 'd3-selection';
import 'd3-transition';
import { zoom, zoomIdentity, type D3ZoomEvent, type ZoomTransform } from 'd3-zoom';
import { MAX_SCALE, MIN_SCALE } from '../../../src/presentation/map/mercator';
import type { SceneMapHandle } from '../../../src/presentation/map/SceneMap';
import type { Viewport } from '../../../src/presentation/map/viewport';
import { BOTTOM_RIGHT, TOP_LEFT } from '../../../src/presentation/map/mapLimits';

interface Listeners {
  onMoveStart(): void;
  onMove(viewport: Viewport): void;
  onMoveEnd(viewport: Viewport): void;
}

type ZoomEvent = D3ZoomEvent<HTMLElement, unknown>;

/** A press that moves less than this many pixels is a click. */
const CLICK_DISTANCE = 4;

function toViewport({ x, y, k }: ZoomTransform): Viewport {
  return { left: -x / k, top: -y / k, scale: k };
}

/** Pans and zooms by drag, pinch, wheel and double click. The listeners live as long as `element`. */
export function attachPanZoom(
  element: HTMLElement,
  initialViewport: Viewport,
  { onMoveStart, onMove, onMoveEnd }: Listeners,
): SceneMapHandle {
  const selection = select(element);
  const behavior = zoom<HTMLElement, unknown>()
    .clickDistance(CLICK_DISTANCE)
    .scaleExtent([MIN_SCALE, MAX_SCALE])
    .translateExtent([
      [TOP_LEFT.x, TOP_LEFT.y],
      [BOTTOM_RIGHT.x, BOTTOM_RIGHT.y],
    ]);

  function moveTo({ left, top, scale }: Viewport, durationMs: number): void {
    const target = durationMs > 0 ? selection.transition().duration(durationMs) : selection;
    behavior.transform(target, zoomIdentity.scale(scale).translate(-left, -top));
  }
  moveTo(initialViewport, 0);

  // d3 starts a gesture at every press, but only one that changes the transform is a move.
  let isMoving = false;
  behavior
    .on('zoom', ({ transform }: ZoomEvent) => {
      if (!isMoving) onMoveStart();
      isMoving = true;
      onMove(toViewport(transform));
    })
    .on('end', ({ transform }: ZoomEvent) => {
      if (isMoving) onMoveEnd(toViewport(transform));
      isMoving = false;
    });
  selection.call(behavior);
  return { moveTo };
}
