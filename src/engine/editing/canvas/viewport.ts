import type { Point, Rectangle, WidgetSize } from '../../../types/geometry';
import { clamp } from '../../../utils/clamp';

export const MAX_ZOOM = 8;

/** The user's pinch and pan, independent of the area's size. */
export interface Camera {
  /** 1 fits the widget. */
  readonly zoom: number;
  /** The point of the widget at the centre of the area, as fractions of its size. */
  readonly focus: Point;
}

export const FITTED_CAMERA: Camera = { zoom: 1, focus: { x: 0.5, y: 0.5 } };

/** Maps widget dp to screen dp: `screen = origin + widget × scale`. */
export interface Viewport {
  readonly scale: number;
  readonly origin: Point;
}

/** At zoom 1 the widget has its real size, or is scaled down to fit `area`. */
export function getViewport({ widthDp, heightDp }: WidgetSize, area: Rectangle, { zoom, focus }: Camera): Viewport {
  const scale = zoom * Math.max(Math.min(1, area.width / widthDp, area.height / heightDp), 0.01);
  return {
    scale,
    origin: {
      x: area.x + area.width / 2 - focus.x * widthDp * scale,
      y: area.y + area.height / 2 - focus.y * heightDp * scale,
    },
  };
}

export function toScreenPoint({ scale, origin }: Viewport, point: Point): Point {
  return { x: origin.x + point.x * scale, y: origin.y + point.y * scale };
}

export function toWidgetPoint({ scale, origin }: Viewport, point: Point): Point {
  return { x: (point.x - origin.x) / scale, y: (point.y - origin.y) / scale };
}

/** Returns the camera that shows `widgetPoint` at `screenPoint`, as far as the widget's edges allow. */
export function moveCamera(
  size: WidgetSize,
  area: Rectangle,
  requestedZoom: number,
  widgetPoint: Point,
  screenPoint: Point,
): Camera {
  const zoom = clamp(requestedZoom, 1, MAX_ZOOM);
  const centered = toWidgetPoint(getViewport(size, area, { ...FITTED_CAMERA, zoom }), screenPoint);
  const maxShift = 0.5 - 0.5 / zoom ** 2;
  const getFocus = (shift: number): number => 0.5 + clamp(shift, -maxShift, maxShift);
  return {
    zoom,
    focus: {
      x: getFocus((widgetPoint.x - centered.x) / size.widthDp),
      y: getFocus((widgetPoint.y - centered.y) / size.heightDp),
    },
  };
}
