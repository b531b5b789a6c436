import type { Box, Matrix, Point } from '../../../types/geometry';
import { invertMatrix, transformPoint } from '../../layout/matrix';
import type { LayerBox, Scene } from '../../layout/scene';

export const CENTER: Point = { x: 0.5, y: 0.5 };

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** `fraction` runs from 0, 0 at the box's top left to 1, 1 at its bottom right. The result is in widget dp. */
export function getBoxPoint(box: Box, fraction: Point): Point {
  return transformPoint(box.matrix, { x: box.width * fraction.x, y: box.height * fraction.y });
}

/** Converts a displacement from `box`'s coordinates to widget dp. */
export function toWidgetVector(box: Box, vector: Point): Point {
  return transformPoint(removeTranslation(box.matrix), vector);
}

/** Converts a displacement from widget dp to `box`'s coordinates. */
export function toBoxVector(box: Box, vector: Point): Point {
  return transformPoint(invertMatrix(removeTranslation(box.matrix)), vector);
}

function removeTranslation([a, b, c, d]: Matrix): Matrix {
  return [a, b, c, d, 0, 0];
}

/** Degrees clockwise from the positive x axis. */
export function getVectorAngle({ x, y }: Point): number {
  return (Math.atan2(y, x) * 180) / Math.PI;
}

/** Includes the rotation of the ancestors. */
export function getBoxAngle(box: Box): number {
  return getVectorAngle(toWidgetVector(box, { x: 1, y: 0 }));
}

/** Returns the equivalent angle above -180 and up to 180. */
export function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** The layer's first visible repetition; null if it is not visible. */
export function findLayerBox(scene: Scene, layerId: string | null): LayerBox | null {
  return scene.boxes.find(box => box.layerId === layerId) ?? null;
}
