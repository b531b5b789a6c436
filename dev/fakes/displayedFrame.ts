import type { Frame, FrameImage, FrameVariant, TapRegion } from '../../src/types/frame';
import type { Point, WidgetSize } from '../../src/types/geometry';

export interface DisplayedVariant extends WidgetSize {
  /** The last full image. */
  readonly webpBase64: string;
  /** Replaces, and does not blend with, its rectangle of the full image. */
  readonly patch: Extract<FrameImage, { type: 'patch' }> | null;
  readonly tapRegions: readonly TapRegion[];
}

/** What the fake host shows for one widget. */
export interface DisplayedFrame extends Omit<Frame, 'variants'> {
  readonly variants: readonly DisplayedVariant[];
}

function applyVariant(previousFrame: DisplayedFrame | null, variant: FrameVariant): DisplayedVariant | null {
  const { widthDp, heightDp, image, tapRegions } = variant;
  if (image.type === 'full') {
    return { widthDp, heightDp, webpBase64: image.webpBase64, patch: null, tapRegions };
  }
  const previousVariant = previousFrame?.variants.find(size => size.widthDp === widthDp && size.heightDp === heightDp);
  if (!previousVariant) {
    return null;
  }
  return { ...previousVariant, patch: image.type === 'patch' ? image : previousVariant.patch, tapRegions };
}

/** Returns null if a variant of `frame` refers to a full image that `previousFrame` lacks. */
export function applyFrame(previousFrame: DisplayedFrame | null, frame: Frame): DisplayedFrame | null {
  const variants = frame.variants.map(variant => applyVariant(previousFrame, variant));
  return variants.every(variant => variant !== null) ? { ...frame, variants } : null;
}

/** `point` is in widget dp of the first variant. */
export function resolveTap(frame: DisplayedFrame, point: Point | undefined): Frame['backgroundTap'] {
  const tappedRegions = (frame.variants[0]?.tapRegions ?? []).filter(
    ({ bounds }) =>
      point !== undefined &&
      point.x >= bounds.x &&
      point.x < bounds.x + bounds.width &&
      point.y >= bounds.y &&
      point.y < bounds.y + bounds.height,
  );
  return tappedRegions[tappedRegions.length - 1]?.action ?? frame.backgroundTap;
}
