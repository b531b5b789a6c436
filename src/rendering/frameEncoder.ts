import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { DrawCommand } from '../engine/layout/drawCommand';
import { getBoxBounds } from '../engine/layout/matrix';
import { intersectRectangles } from '../engine/layout/rectangles';
import type { Scene } from '../engine/layout/scene';
import type { FrameImage } from '../types/frame';
import type { Rectangle } from '../types/geometry';
import { isDeepEqual } from '../utils/isDeepEqual';
import { findChangedBounds } from './compareScenes';
import { createSurface } from './createSurface';
import { drawCommand } from './drawCommand';
import type { DrawingResources } from './paints';
import { BYTES_PER_PIXEL, findDifferingBounds, toPixelBounds } from './pixels';
import type { Renderer } from './Renderer';
import { AlphaType, ClipOp, ColorType, ImageFormat, type Skia } from './skiaTypes';

export interface FrameEncoder extends Pick<Renderer, 'encodeScene' | 'encodeFrameImage' | 'getRetainedBytes'> {
  releaseSurface(): void;
}

/** Above this fraction of the frame's area, a full image is sent, which also renews the base of later patches. */
const MAX_PATCH_AREA_FRACTION = 0.4;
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

/** Whether the command is an upright rectangle, such as a card, none of whose edges or corners reach `region`. */
function isRegionInsideRectangle(command: DrawCommand, region: Rectangle, density: number): boolean {
  const [figure] = command.figures;
  if (figure?.type !== 'rectangle' || figure.stroke || command.shadow || command.clips.length > 0) {
    return false;
  }
  const { x, y, width, height } = getBoxBounds(command);
  const left = (region.x - 1) / density - x;
  const top = (region.y - 1) / density - y;
  const marginX = Math.min(left, width - left - (region.width + 2) / density);
  const marginY = Math.min(top, height - top - (region.height + 2) / density);
  const radius = figure.cornerRadius * Math.abs(command.matrix[0]);
  const isPastCorners = Math.hypot(Math.max(radius - marginX, 0), Math.max(radius - marginY, 0)) <= radius;
  return command.matrix[1] === 0 && marginX > 0 && marginY > 0 && isPastCorners;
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
  function drawRegion(scene: Scene, density: number, region: Rectangle): SkCanvas {
    const frame = getFrameBounds(scene, density);
    const { canvas } = getTarget(frame);
    const resources = getResources();
    const saveCount = canvas.save();
    try {
      canvas.clipRect(region, ClipOp.Intersect, false);
      canvas.clear(TRANSPARENT);
      for (const command of scene.commands) {
        if (intersectRectangles(toPixelBounds(command.bounds, density), region)) {
          canvas.restoreToCount(saveCount);
          canvas.save();
          // Skia anti-aliases a curve slightly differently when a clip cuts it, so only a flat interior is clipped.
          canvas.clipRect(isRegionInsideRectangle(command, region, density) ? region : frame, ClipOp.Intersect, false);
          canvas.scale(density, density);
          drawCommand(resources, canvas, command);
        }
      }
    } finally {
      canvas.restoreToCount(saveCount);
    }
    return canvas;
  }

  function readRegion(scene: Scene, density: number, region: Rectangle): Int32Array {
    const { x, y, width, height } = region;
    const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const bytes = drawRegion(scene, density, region).readPixels(x, y, imageInfo);
    if (!bytes) {
      throw new Error(`readPixels failed for ${width} × ${height} px at ${x}, ${y}`);
    }
    return new Int32Array(bytes.buffer, bytes.byteOffset, width * height);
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

  function canRedraw(scene: Scene): boolean {
    const { assetCache } = getResources();
    return Object.entries(scene.assetRevisions).every(
      ([key, revision]) => assetCache.findAsset(key)?.revision === revision,
    );
  }

  /** Encoding costs far more than drawing, so both scenes are drawn to find the pixels that really differ. */
  function encodePatch(scene: Scene, baseScene: Scene, density: number): FrameImage | null {
    const frame = getFrameBounds(scene, density);
    const changedBounds = findChangedBounds(baseScene, scene);
    const region = (changedBounds && intersectRectangles(toPixelBounds(changedBounds, density), frame)) ?? SINGLE_PIXEL;
    const basePixels = readRegion(baseScene, density, region);
    const difference =
      findDifferingBounds(basePixels, readRegion(scene, density, region), region.width) ?? SINGLE_PIXEL;
    if (difference.width * difference.height > frame.width * frame.height * MAX_PATCH_AREA_FRACTION) {
      return null;
    }
    const patch = { ...difference, x: region.x + difference.x, y: region.y + difference.y };
    return { type: 'patch', webpBase64: encodeRegion(frame, patch, ImageFormat.WEBP), leftPx: patch.x, topPx: patch.y };
  }

  return {
    encodeScene: (scene, density) => encodeFullImage(scene, density, ImageFormat.PNG),
    encodeFrameImage(scene, baseScene, density) {
      const canPatch = baseScene !== null && isDeepEqual(baseScene.size, scene.size) && canRedraw(baseScene);
      const patch = canPatch ? encodePatch(scene, baseScene, density) : null;
      releaseLargeSurface();
      return patch ?? { type: 'full', webpBase64: encodeFullImage(scene, density, ImageFormat.WEBP) };
    },
    releaseSurface,
    getRetainedBytes,
  };
}
