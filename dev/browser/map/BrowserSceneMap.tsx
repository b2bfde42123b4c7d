import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type MouseEvent,
  type ReactElement,
} from 'react';
import type { SceneMarker } from '../../../src/presentation/map/MapScene';
import { getMarkerSize } from '../../../src/presentation/map/markerAppearance';
import { projectPosition, unprojectPoint } from '../../../src/presentation/map/mercator';
import type { SceneMapHandle, SceneMapProps } from '../../../src/presentation/map/SceneMap';
import type { Viewport } from '../../../src/presentation/map/viewport';
import { attachPanZoom } from './attachPanZoom';
import { SceneShapes } from './SceneShapes';

/** The side of the origin element in map units, so that one percent of it is one unit at any zoom. */
const ORIGIN_SIZE = 100;

function getMarkerStyle(marker: SceneMarker): CSSProperties {
  const { x, y } = projectPosition(marker.position);
  const { width, height } = getMarkerSize(marker);
  return {
    position: 'absolute',
    left: `${x}%`,
    top: `${y}%`,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

/** Stands in for the phone's map. A move changes styles without a React render. */
export function BrowserSceneMap({
  ref,
  scene,
  MarkerSymbol,
  ...props
}: SceneMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const originRef = useRef<HTMLDivElement>(null);
  const viewportRef = useRef(props.viewport);
  const panZoomRef = useRef<SceneMapHandle>(null);
  const reportMoveStart = useEffectEvent(() => props.onMoveStart());
  const reportMoveEnd = useEffectEvent((viewport: Viewport) => props.onMoveEnd(viewport));

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const { style } = originRef.current!;

    function drawViewport(viewport: Viewport): void {
      const { left, top, scale } = viewport;
      viewportRef.current = viewport;
      style.width = style.height = `${ORIGIN_SIZE * scale}px`;
      style.transform = `translate(${-left * scale}px, ${-top * scale}px)`;
    }

    drawViewport(viewportRef.current);
    reportMoveEnd(viewportRef.current);
    panZoomRef.current = attachPanZoom(container, viewportRef.current, {
      onMoveStart: () => reportMoveStart(),
      onMove: drawViewport,
      onMoveEnd: (viewport) => reportMoveEnd(viewport),
    });
  }, []);

  useImperativeHandle(ref, () => ({
    moveTo: (viewport, durationMs) => panZoomRef.current?.moveTo(viewport, durationMs),
  }));

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { x, y } = currentTarget.getBoundingClientRect();
    const { left, top, scale } = viewportRef.current;
    props.onPress(
      unprojectPoint({ x: left + (clientX - x) / scale, y: top + (clientY - y) / scale }),
    );
  }

  return (
    <div ref={containerRef} style={styles.container} onClick={handleClick}>
      <div ref={originRef} style={styles.origin}>
        <svg viewBox={`0 0 ${ORIGIN_SIZE} ${ORIGIN_SIZE}`} style={styles.shapes}>
          <SceneShapes outlines={props.outlines} scene={scene} />
        </svg>
        {scene.markers.map((marker) => (
          <div key={marker.id} data-testid={`marker-${marker.id}`} style={getMarkerStyle(marker)}>
            <MarkerSymbol marker={marker} />
          </div>
        ))}
      </div>
    </div>
  );
}

const styles = {
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'clip',
    cursor: 'pointer',
    touchAction: 'none',
    userSelect: 'none',
  },
  origin: { position: 'absolute', willChange: 'transform' },
  shapes: { position: 'absolute', width: '100%', height: '100%', overflow: 'visible' },
} satisfies Record<string, CSSProperties>;
