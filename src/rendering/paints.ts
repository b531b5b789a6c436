import type { SkCanvas, SkColor, SkPaint, SkShader } from '@shopify/react-native-skia';
import { RADIANS_PER_DEGREE } from '../constants/angles';
import type { DrawCommand, Fill, LinearGradient } from '../engine/layout/drawCommand';
import type { AssetCache } from './assetCache';
import { type Skia, TileMode } from './skiaTypes';
import type { Typesetter } from './typesetter';

export interface DrawingResources {
  readonly skia: Skia;
  readonly assetCache: AssetCache;
  readonly typesetter: Typesetter;
}

/** What drawing one command's figures needs. The canvas is in the layer's coordinates. */
export interface FigureContext extends DrawingResources {
  readonly canvas: SkCanvas;
  readonly command: DrawCommand;
  /** Multiplies every colour's alpha. */
  readonly opacity: number;
}

/** `color` is `#AARRGGBB`. */
export function toSkiaColor(color: string, opacity = 1): SkColor {
  const argb = parseInt(color.slice(1), 16);
  const getChannel = (shift: number): number => ((argb >>> shift) & 0xff) / 0xff;
  return Float32Array.of(getChannel(16), getChannel(8), getChannel(0), getChannel(24) * opacity);
}

/** As in CSS, the gradient line passes through the box's centre, and its end colours touch opposite corners. */
function createGradientShader({ skia, command: { width, height } }: FigureContext, gradient: LinearGradient): SkShader {
  const radians = (gradient.angle % 360) * RADIANS_PER_DEGREE;
  const directionX = Math.sin(radians);
  const directionY = -Math.cos(radians);
  const halfLength = (Math.abs(width * directionX) + Math.abs(height * directionY)) / 2;
  return skia.Shader.MakeLinearGradient(
    { x: width / 2 - directionX * halfLength, y: height / 2 - directionY * halfLength },
    { x: width / 2 + directionX * halfLength, y: height / 2 + directionY * halfLength },
    [toSkiaColor(gradient.startColor), toSkiaColor(gradient.endColor)],
    null,
    TileMode.Clamp,
  );
}

/** Calls `draw` with an anti-aliased paint of `fill`, then disposes of the paint. */
export function drawWithPaint(context: FigureContext, fill: Fill, draw: (paint: SkPaint) => void): void {
  const paint = context.skia.Paint();
  paint.setAntiAlias(true);
  if (typeof fill === 'string') {
    paint.setColor(toSkiaColor(fill, context.opacity));
  } else {
    const shader = createGradientShader(context, fill);
    paint.setShader(shader);
    paint.setAlphaf(context.opacity);
    shader.dispose();
  }
  draw(paint);
  paint.dispose();
}
