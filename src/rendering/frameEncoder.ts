import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import { intersectRectangles } from '../engine/layout/rectangles';
import type { Scene } from '../engine/layout/scene';
import type { FrameImage } from '../types/frame';
import type { Rectangle } from '../types/geometry';
import { isDeepEqual } from '../utils/isDeepEqual';
import { createSurface } from './createSurface';
import { drawCommand } from './drawCommand';
import { findChangedBounds } from './findChangedBounds';
import { findCommandClip } from './findCommandClip';
import type { DrawingResources } from './paints';
import { BYTES_PER_PIXEL, toPixelBounds } from './pixels';
import type { Renderer } from './Renderer';
import { ClipOp, ImageFormat, type Skia } from './skiaTypes';

export interface FrameEncoder extends Pick<Renderer, 'encodeScene' | 'encodeFrameImage' | 'getRetainedBytes'> {
  releaseSurface(): void;
}

/** Above this fraction of the frame's area, a full image is sent, which also renews the base of later patches. */
const MAX_PATCH_AREA_FRACTION = 0.5;
/** A larger surface is released after use. This admits a 4 × 2 widget at 3 pixels per dp. */
const MAX_RETAINED_SURFACE_BYTES = 2.4e6;
/** A patch cannot be empty. */
const SINGLE_PIXEL: Rectangle = { x: 0, y: 0, width: 1, height: 1 };
/** Makes WebP lossless, which Skia encodes faster than PNG. PNG ignores it. */
const LOSSLESS_QUALITY = 100;
const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

function getFrameBounds({ size }: Scene, density: number): Rectangle {
  const width = Math.max(Math.round(size.widthDp * density), 1);
  const height = Math.max(Math.round(size.heightDp * density), 1);
  return { x: 0, y: 0, width, height };
}

export function createFrameEncoder(skia: Skia, getResources: () => DrawingResources): FrameEncoder {
  let target: { readonly surface: SkSurface; readonly canvas: SkCanvas } | null = null;

  function releaseSurface(): void {
    target?.surface.dispose();
    target = null;
  }

  function getRetainedBytes(): number {
    return target ? target.surface.width() * target.surface.height() * BYTES_PER_PIXEL : 0;
  }

  function releaseLargeSurface(): void {
    if (getRetainedBytes() > MAX_RETAINED_SURFACE_BYTES) {
      releaseSurface();
    }
  }

  /** The one surface grows, so that widgets of different sizes share it. */
  function getTarget(frame: Rectangle): NonNullable<typeof target> {
    const currentWidth = target?.surface.width() ?? 0;
    const currentHeight = target?.surface.height() ?? 0;
    if (target && currentWidth >= frame.width && currentHeight >= frame.height) {
      return target;
    }
    releaseSurface();
    const surface = createSurface(skia, Math.max(currentWidth, frame.width), Math.max(currentHeight, frame.height));
    target = { surface, canvas: surface.getCanvas() };
    return target;
  }

  /** Leaves in `region` exactly the pixels of a full frame. The rest of the surface is undefined. */
  function drawRegion(scene: Scene, density: number, region: Rectangle): void {
    const frame = getFrameBounds(scene, density);
    const { canvas } = getTarget(frame);
    const resources = getResources();
    const isPartial = !isDeepEqual(region, frame);
    const saveCount = canvas.save();
    try {
      canvas.clipRect(region, ClipOp.Intersect, false);
      canvas.clear(TRANSPARENT);
      for (const command of scene.commands) {
        if (intersectRectangles(toPixelBounds(command.bounds, density), region)) {
          canvas.restoreToCount(saveCount);
          canvas.save();
          canvas.clipRect(frame, ClipOp.Intersect, false);
          const clip = isPartial && findCommandClip(resources, command, region, density);
          if (clip) {
            canvas.clipRect(clip, ClipOp.Intersect, false);
          }
          canvas.scale(density, density);
          drawCommand(resources, canvas, command);
        }
      }
    } finally {
      canvas.restoreToCount(saveCount);
    }
  }

  function encodeRegion(frame: Rectangle, region: Rectangle, format: ImageFormat): string {
    const image = getTarget(frame).surface.makeImageSnapshot(region);
    const imageBase64 = image.encodeToBase64(format, LOSSLESS_QUALITY);
    image.dispose();
    return imageBase64;
  }

  function encodeFullImage(scene: Scene, density: number, format: ImageFormat): string {
    const frame = getFrameBounds(scene, density);
    drawRegion(scene, density, frame);
    const imageBase64 = encodeRegion(frame, frame, format);
    releaseLargeSurface();
    return imageBase64;
  }

  /** A changed font or image changes the pixels, and the glyphs, of commands that are equal. */
  function areAssetsCurrent(scene: Scene): boolean {
    const { assetCache } = getResources();
    return Object.entries(scene.assetRevisions).every(
      ([key, revision]) => assetCache.findAsset(key)?.revision === revision,
    );
  }

  function encodePatch(scene: Scene, baseScene: Scene, density: number): FrameImage | null {
    const frame = getFrameBounds(scene, density);
    const changedBounds = findChangedBounds(getResources().typesetter, baseScene, scene);
    const region = (changedBounds && intersectRectangles(toPixelBounds(changedBounds, density), frame)) ?? SINGLE_PIXEL;
    if (region.width * region.height > frame.width * frame.height * MAX_PATCH_AREA_FRACTION) {
      return null;
    }
    drawRegion(scene, density, region);
    return {
      type: 'patch',
      webpBase64: encodeRegion(frame, region, ImageFormat.WEBP),
      leftPx: region.x,
      topPx: region.y,
    };
  }

  return {
    encodeScene: (scene, density) => encodeFullImage(scene, density, ImageFormat.PNG),
    encodeFrameImage(scene, baseScene, density) {
      const canPatch = baseScene !== null && isDeepEqual(baseScene.size, scene.size) && areAssetsCurrent(baseScene);
      const patch = canPatch ? encodePatch(scene, baseScene, density) : null;
      releaseLargeSurface();
      return patch ?? { type: 'full', webpBase64: encodeFullImage(scene, density, ImageFormat.WEBP) };
    },
    releaseSurface,
    getRetainedBytes,
  };
}
