import type { WidgetSize } from '../types/geometry';

// A typical launcher grid. Two cells and their gap are 170 dp; four are 360 dp.
const CELL_SIZE_DP = 75;
const CELL_GAP_DP = 20;

export function convertCellsToDp(cellCount: number): number {
  return cellCount * (CELL_SIZE_DP + CELL_GAP_DP) - CELL_GAP_DP;
}

export function convertDpToCells(lengthDp: number): number {
  return Math.max(1, Math.round((lengthDp + CELL_GAP_DP) / (CELL_SIZE_DP + CELL_GAP_DP)));
}

/** Columns by rows: `4 × 2`. */
export function formatGridSize({ widthDp, heightDp }: WidgetSize): string {
  return `${convertDpToCells(widthDp)} × ${convertDpToCells(heightDp)}`;
}

const PRESET_CELL_COUNTS = [
  [1, 1],
  [2, 1],
  [2, 2],
  [3, 2],
  [4, 1],
  [4, 2],
  [4, 3],
  [4, 4],
] as const;
export const PRESET_SIZES: readonly WidgetSize[] = PRESET_CELL_COUNTS.map(([columnCount, rowCount]) => ({
  widthDp: convertCellsToDp(columnCount),
  heightDp: convertCellsToDp(rowCount),
}));
