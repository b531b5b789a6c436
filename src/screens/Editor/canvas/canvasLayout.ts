import { SIZES } from '../../../constants/theme';
import type { Rectangle, WidgetSize } from '../../../types/geometry';

const SIDE_MARGIN_DP = 16;

/** `heightFraction` is the largest share of the available height. The controls lie in the bottom margin. */
const MODES = {
  full: { topMargin: 16, bottomMargin: SIZES.touchTarget + 4, extraHeight: 40, heightFraction: 0.4 },
  compact: { topMargin: 12, bottomMargin: 12, extraHeight: 20, heightFraction: 0.32 },
  // Always its whole share, so that previewing another size does not move the sheet below it.
  fixed: { topMargin: 12, bottomMargin: 12, extraHeight: Infinity, heightFraction: 0.34 },
};
const MIN_CONTENT_HEIGHT_DP = 110;

/** Only `full` has controls. The others make room for a sheet or the keyboard. */
export type CanvasMode = keyof typeof MODES;

export interface CanvasLayout {
  readonly visibleArea: Rectangle;
  /** The part of `visibleArea` that the widget is fitted into. */
  readonly fitArea: Rectangle;
}

/** The canvas is as high as the widget needs, within its share of `availableHeight`. */
export function getCanvasLayout(
  size: WidgetSize,
  width: number,
  availableHeight: number,
  mode: CanvasMode,
): CanvasLayout {
  const { topMargin, bottomMargin, extraHeight, heightFraction } = MODES[mode];
  const fitWidth = width - 2 * SIDE_MARGIN_DP;
  const contentHeight = Math.max(size.heightDp * Math.min(1, fitWidth / size.widthDp), MIN_CONTENT_HEIGHT_DP);
  const height = Math.round(
    Math.min(contentHeight + topMargin + bottomMargin + extraHeight, availableHeight * heightFraction),
  );
  return {
    visibleArea: { x: 0, y: 0, width, height },
    fitArea: { x: SIDE_MARGIN_DP, y: topMargin, width: fitWidth, height: height - topMargin - bottomMargin },
  };
}
