import type { Action } from './action';
import type { Rectangle, WidgetSize } from './geometry';

export interface TapRegion {
  readonly layerId: string;
  /** In widget dp, after scaling. */
  readonly bounds: Rectangle;
  readonly action: Action;
}

/** Images are lossless WebP. */
export type FrameImage =
  | { readonly type: 'full'; readonly webpBase64: string }
  /** Replaces the pixels at `leftPx`, `topPx` of the last full image of this size. Patches do not accumulate. */
  | { readonly type: 'patch'; readonly webpBase64: string; readonly leftPx: number; readonly topPx: number }
  /** The image that the host last displayed for this size. */
  | { readonly type: 'unchanged' };

/** The frame at one of the widget's sizes. */
export interface FrameVariant extends WidgetSize {
  readonly image: FrameImage;
  /** Later regions are on top. */
  readonly tapRegions: readonly TapRegion[];
}

export interface Frame {
  /** In the order of `HostWidget.sizes`. */
  readonly variants: readonly FrameVariant[];
  /** The visible text, for TalkBack. */
  readonly description: string;
  /** What a tap outside every region does: open the Editor, run an action, or nothing. */
  readonly backgroundTap: 'openEditor' | Action | null;
}
