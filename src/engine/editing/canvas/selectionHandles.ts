import type { Box, Point, Rectangle } from '../../../types/geometry';
import { addPoints, CENTER, getBoxPoint, getDistance, toWidgetVector } from './boxGeometry';
import { isBoxHit } from './hitTesting';
import { toScreenPoint, toWidgetPoint, type Viewport } from './viewport';

/** Clockwise from the top left, as fractions of a box. */
export const CORNERS: readonly Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The sides that can carry the rotation handle, by preference. */
const SIDE_MIDPOINTS: readonly Point[] = [
  { x: 0.5, y: 0 },
  { x: 0.5, y: 1 },
  { x: 1, y: 0.5 },
  { x: 0, y: 0.5 },
];

const TOUCH_RADIUS_DP = 24;
const ROTATION_HANDLE_DISTANCE_DP = 26;
const ROTATION_HANDLE_MARGIN_DP = 12;

/** `position` and `stemStart` are in screen dp. */
export type Handle =
  | { readonly type: 'resize'; readonly position: Point; readonly corner: Point }
  | { readonly type: 'rotate'; readonly position: Point; readonly stemStart: Point };

function createRotationHandle(box: Box, viewport: Viewport, midpoint: Point): Handle {
  const stemStart = toScreenPoint(viewport, getBoxPoint(box, midpoint));
  const normal = toWidgetVector(box, { x: midpoint.x - CENTER.x, y: midpoint.y - CENTER.y });
  const factor = ROTATION_HANDLE_DISTANCE_DP / Math.hypot(normal.x, normal.y);
  return { type: 'rotate', stemStart, position: addPoints(stemStart, { x: normal.x * factor, y: normal.y * factor }) };
}

function isReachable({ x, y }: Point, area: Rectangle): boolean {
  const edgeDistances = [x - area.x, y - area.y, area.x + area.width - x, area.y + area.height - y];
  return Math.min(...edgeDistances) >= ROTATION_HANDLE_MARGIN_DP;
}

/** A handle at each corner, and a rotation handle on the first side where it lies inside `visibleArea`. */
export function listHandles(box: Box, viewport: Viewport, visibleArea: Rectangle): Handle[] {
  const rotationHandles = SIDE_MIDPOINTS.map(midpoint => createRotationHandle(box, viewport, midpoint));
  return [
    ...CORNERS.map((corner): Handle => ({
      type: 'resize',
      corner,
      position: toScreenPoint(viewport, getBoxPoint(box, corner)),
    })),
    ...rotationHandles.filter(handle => isReachable(handle.position, visibleArea)).slice(0, 1),
  ];
}

/** Returns the nearest handle in reach. Near a small box's centre none is, so that the box can still be moved. */
export function findHandle(
  handles: readonly Handle[],
  box: Box,
  viewport: Viewport,
  screenPoint: Point,
): Handle | null {
  const isInsideBox = isBoxHit(box, { ...toWidgetPoint(viewport, screenPoint), minSize: 0 });
  const centerDistance = getDistance(screenPoint, toScreenPoint(viewport, getBoxPoint(box, CENTER)));
  const reach = Math.min(TOUCH_RADIUS_DP, isInsideBox ? centerDistance / 2 : centerDistance);
  const getHandleDistance = (handle: Handle): number => getDistance(handle.position, screenPoint);
  const [nearest] = [...handles].sort((first, second) => getHandleDistance(first) - getHandleDistance(second));
  return nearest && getHandleDistance(nearest) <= reach ? nearest : null;
}
