import type { Point } from '../../types/geometry';
import type { Anchor } from '../../types/layer';

/** Each anchor's position as a fraction of a box's width and height. */
export const ANCHOR_FRACTIONS: Readonly<Record<Anchor, Point>> = {
  topLeft: { x: 0, y: 0 },
  top: { x: 0.5, y: 0 },
  topRight: { x: 1, y: 0 },
  left: { x: 0, y: 0.5 },
  center: { x: 0.5, y: 0.5 },
  right: { x: 1, y: 0.5 },
  bottomLeft: { x: 0, y: 1 },
  bottom: { x: 0.5, y: 1 },
  bottomRight: { x: 1, y: 1 },
};
