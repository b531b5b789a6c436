import { useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { getViewport, moveCamera, toWidgetPoint, type Camera } from '../../../engine/editing/canvas/viewport';
import type { LayerDrag } from '../../../hooks/editor/useLayerDrag';
import type { Point, Rectangle, WidgetSize } from '../../../types/geometry';

/** A touch that moves less than this is a tap. */
const TOUCH_SLOP_DP = 6;

interface CanvasGestureOptions {
  size: WidgetSize;
  fitArea: Rectangle;
  camera: Camera;
  layerDrag: LayerDrag;
  onCameraChange: (camera: Camera) => void;
}

/**
 * A tap selects. One finger drags a layer or a handle, and otherwise pans. Two fingers zoom and pan.
 * The callbacks run on the JavaScript thread, because each step lays the template out.
 */
export function useCanvasGesture({
  size,
  fitArea,
  camera,
  layerDrag,
  onCameraChange,
}: CanvasGestureOptions): ComposedGesture {
  const touchStartRef = useRef<Point>({ x: 0, y: 0 });
  /** The point of the widget that follows the fingers, and the zoom when they took hold of it. */
  const cameraOriginRef = useRef<{ widgetPoint: Point; zoom: number } | null>(null);

  function startCameraMove(screenPoint: Point): void {
    const widgetPoint = toWidgetPoint(getViewport(size, fitArea, camera), screenPoint);
    cameraOriginRef.current = { widgetPoint, zoom: camera.zoom };
  }

  function updateCamera(screenPoint: Point, scale: number): void {
    const origin = cameraOriginRef.current;
    if (origin) onCameraChange(moveCamera(size, fitArea, origin.zoom * scale, origin.widgetPoint, screenPoint));
  }

  /* eslint-disable react-hooks/refs -- The builders store these callbacks; none runs during a render. */
  const tap = Gesture.Tap()
    .withTestId('canvasTap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_DP)
    .onStart(({ x, y }) => layerDrag.selectAt({ x, y }));

  const pan = Gesture.Pan()
    .withTestId('canvasPan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TOUCH_SLOP_DP)
    .onBegin(({ x, y }) => {
      touchStartRef.current = { x, y };
    })
    .onStart(() => {
      cameraOriginRef.current = null;
      if (!layerDrag.startDrag(touchStartRef.current)) startCameraMove(touchStartRef.current);
    })
    .onUpdate(({ x, y }) => (cameraOriginRef.current ? updateCamera({ x, y }, 1) : layerDrag.updateDrag({ x, y })))
    .onEnd(() => layerDrag.endDrag());

  const pinch = Gesture.Pinch()
    .withTestId('canvasPinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => startCameraMove({ x: focalX, y: focalY }))
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2) updateCamera({ x: focalX, y: focalY }, scale);
    });
  /* eslint-enable react-hooks/refs */

  return Gesture.Race(pinch, pan, tap);
}
