export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Rectangle extends Point {
  readonly width: number;
  readonly height: number;
}

export interface WidgetSize {
  readonly widthDp: number;
  readonly heightDp: number;
}

/** Affine transform `[a, b, c, d, e, f]`: `x' = a·x + c·y + e`, `y' = b·x + d·y + f`. */
export type Matrix = readonly [number, number, number, number, number, number];

/** An unrotated box from the origin to `width`, `height`, and its transform to widget dp. */
export interface Box {
  readonly width: number;
  readonly height: number;
  readonly matrix: Matrix;
}
