import { RADIANS_PER_DEGREE } from '../../constants/angles';
import type { Box, Matrix, Point, Rectangle } from '../../types/geometry';

/** Returns the transform that applies `inner`, then `outer`. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

/** Returns the transform that translates by `x`, `y`, then applies `matrix`. */
export function translateMatrix(matrix: Matrix, x: number, y: number): Matrix {
  const e = matrix[0] * x + matrix[2] * y + matrix[4];
  const f = matrix[1] * x + matrix[3] * y + matrix[5];
  return [matrix[0], matrix[1], matrix[2], matrix[3], e, f];
}

/** Returns a clockwise rotation about the point `x`, `y`. */
export function createRotationMatrix(degrees: number, x: number, y: number): Matrix {
  const radians = (degrees % 360) * RADIANS_PER_DEGREE;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return [cos, sin, -sin, cos, x - cos * x + sin * y, y - sin * x - cos * y];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  return { x: matrix[0] * x + matrix[2] * y + matrix[4], y: matrix[1] * x + matrix[3] * y + matrix[5] };
}

/** Returns the axis-aligned bounds of the transformed box, after growing the box by `margin` on each side. */
export function getBoxBounds({ width, height, matrix }: Box, margin = 0): Rectangle {
  const halfWidth = width / 2 + margin;
  const halfHeight = height / 2 + margin;
  const extentX = Math.abs(matrix[0]) * halfWidth + Math.abs(matrix[2]) * halfHeight;
  const extentY = Math.abs(matrix[1]) * halfWidth + Math.abs(matrix[3]) * halfHeight;
  const centerX = (matrix[0] * width + matrix[2] * height) / 2 + matrix[4];
  const centerY = (matrix[1] * width + matrix[3] * height) / 2 + matrix[5];
  return { x: centerX - extentX, y: centerY - extentY, width: 2 * extentX, height: 2 * extentY };
}
