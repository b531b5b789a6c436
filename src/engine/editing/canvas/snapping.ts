import type { Point, Rectangle } from '../../../types/geometry';

/** A line segment parallel to one axis: a guide on the `x` axis is vertical. */
export interface Guide {
  readonly axis: 'x' | 'y';
  readonly position: number;
  readonly start: number;
  readonly end: number;
}

export interface Snap {
  readonly correction: Point;
  readonly guides: readonly Guide[];
}

const ALIGNMENT_TOLERANCE = 0.01;
const ANGLE_STEP_DEGREES = 45;
const ANGLE_THRESHOLD_DEGREES = 4;

/** The leading edge, the centre and the trailing edge. */
function getSnapPositions(rectangle: Rectangle, axis: Guide['axis']): number[] {
  const length = axis === 'x' ? rectangle.width : rectangle.height;
  return [0.5, 0, 1].map(fraction => rectangle[axis] + length * fraction);
}

function findCorrection(
  bounds: Rectangle,
  targets: readonly Rectangle[],
  axis: Guide['axis'],
  threshold: number,
): number {
  const positions = getSnapPositions(bounds, axis);
  let correction = Infinity;
  for (const targetPosition of targets.flatMap(target => getSnapPositions(target, axis))) {
    for (const position of positions) {
      if (Math.abs(targetPosition - position) < Math.abs(correction)) correction = targetPosition - position;
    }
  }
  return Math.abs(correction) <= threshold ? correction : 0;
}

/** One guide per position of `bounds` that is aligned, spanning `bounds` and every target aligned with it. */
function findGuides(bounds: Rectangle, targets: readonly Rectangle[], axis: Guide['axis']): Guide[] {
  return [...new Set(getSnapPositions(bounds, axis))].flatMap(position => {
    const alignedTargets = targets.filter(target =>
      getSnapPositions(target, axis).some(candidate => Math.abs(candidate - position) < ALIGNMENT_TOLERANCE),
    );
    if (alignedTargets.length === 0) return [];
    const extents = [bounds, ...alignedTargets].flatMap(box => getSnapPositions(box, axis === 'x' ? 'y' : 'x'));
    return [{ axis, position, start: Math.min(...extents), end: Math.max(...extents) }];
  });
}

/** Aligns an edge or the centre of `bounds` with the nearest one of `targets` within `threshold`, on each axis. */
export function snapBounds(bounds: Rectangle, targets: readonly Rectangle[], threshold: number): Snap {
  const correction = {
    x: findCorrection(bounds, targets, 'x', threshold),
    y: findCorrection(bounds, targets, 'y', threshold),
  };
  const snappedBounds = { ...bounds, x: bounds.x + correction.x, y: bounds.y + correction.y };
  return {
    correction,
    guides: [...findGuides(snappedBounds, targets, 'x'), ...findGuides(snappedBounds, targets, 'y')],
  };
}

/** Rounds to a whole degree, or to a nearby multiple of 45. */
export function snapAngle(degrees: number): number {
  const nearestStep = Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES;
  return Math.abs(nearestStep - degrees) <= ANGLE_THRESHOLD_DEGREES ? nearestStep : Math.round(degrees);
}
