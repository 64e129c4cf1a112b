import {
  useLayoutEffect,
  useRef,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';

import type { Point, Viewport } from '@/components/geo/projection';
import type { MapViewProps } from '@/device/map';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

import { drawMap } from './drawMap';
import type { MapCamera } from './useMapCamera';
import { panViewport, unprojectPoint, zoomViewport } from './viewport';

interface MapCanvasProps extends Pick<MapViewProps, 'route' | 'shadedCountryCodes' | 'onPress'> {
  viewport: Viewport;
  onGesture: MapCamera['applyGesture'];
}

const MIN_DRAG_DISTANCE = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;
const CANVAS_STYLE = { width: '100%', height: '100%', cursor: 'grab', touchAction: 'none' };

const getPoint = ({ nativeEvent }: MouseEvent): Point => ({
  x: nativeEvent.offsetX,
  y: nativeEvent.offsetY,
});

export function MapCanvas({
  viewport,
  route,
  shadedCountryCodes,
  onPress,
  onGesture,
}: MapCanvasProps): ReactElement {
  const colors = useThemeColors();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pointer = useRef<(Point & { isDragging: boolean }) | null>(null);

  useLayoutEffect(() => {
    drawMap(canvasRef.current!, { viewport, colors, route, shadedCountryCodes });
  }, [viewport, colors, route, shadedCountryCodes]);

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointer.current = { ...getPoint(event), isDragging: false };
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!pointer.current || event.buttons === 0) return;
    const point = getPoint(event);
    const [dx, dy] = [point.x - pointer.current.x, point.y - pointer.current.y];
    if (!pointer.current.isDragging && Math.hypot(dx, dy) < MIN_DRAG_DISTANCE) return;
    pointer.current = { ...point, isDragging: true };
    onGesture((current) => panViewport(current, dx, dy));
  }

  function handlePointerUp(event: PointerEvent): void {
    if (pointer.current?.isDragging === false) onPress?.(unprojectPoint(viewport, getPoint(event)));
    pointer.current = null;
  }

  return (
    <canvas
      ref={canvasRef}
      style={CANVAS_STYLE}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={(event) => {
        const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
        onGesture((current) => zoomViewport(current, factor, getPoint(event)));
      }}
    />
  );
}
