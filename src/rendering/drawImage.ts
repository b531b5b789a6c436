import type { SkImage } from '@shopify/react-native-skia';
import type { ImageFigure } from '../engine/layout/drawCommand';
import { intersectRectangles } from '../engine/layout/rectangles';
import { type Asset, type AssetCache, getAssetKey } from './assetCache';
import { drawWithPaint, type FigureContext } from './paints';
import { ClipOp, FilterMode, MipmapMode } from './skiaTypes';

const OPAQUE_COLOR = '#FF000000';
// Mid grey is visible on both light and dark backgrounds.
const PLACEHOLDER_BACKGROUND_COLOR = '#40808080';
const PLACEHOLDER_SYMBOL_COLOR = '#FF909090';
const PLACEHOLDER_MAX_SYMBOL_SIZE = 40;
/** Two hills, in a unit square centred on the origin. */
const PLACEHOLDER_HILLS = [
  { x: -0.5, y: 0.36 },
  { x: -0.16, y: -0.18 },
  { x: 0.08, y: 0.18 },
  { x: 0.22, y: 0 },
  { x: 0.5, y: 0.36 },
];

function drawPlaceholder(context: FigureContext, cornerRadius: number): void {
  const { canvas, skia } = context;
  const { width, height } = context.command;
  const rect = { x: 0, y: 0, width, height };
  drawWithPaint(context, PLACEHOLDER_BACKGROUND_COLOR, paint =>
    canvas.drawRRect({ rect, rx: cornerRadius, ry: cornerRadius }, paint),
  );

  const symbolSize = Math.min(width * 0.6, height * 0.6, PLACEHOLDER_MAX_SYMBOL_SIZE);
  canvas.translate(width / 2, height / 2);
  canvas.scale(symbolSize, symbolSize);
  drawWithPaint(context, PLACEHOLDER_SYMBOL_COLOR, paint => {
    const hills = skia.Path.Polygon(PLACEHOLDER_HILLS, true);
    canvas.drawPath(hills, paint);
    canvas.drawCircle(0.26, -0.28, 0.11, paint);
    hills.dispose();
  });
}

function drawFittedImage(context: FigureContext, image: SkImage, { fit, cornerRadius }: ImageFigure): void {
  const { canvas } = context;
  const { width, height } = context.command;
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const scale = (fit === 'cover' ? Math.max : Math.min)(width / source.width, height / source.height);
  const destination = {
    x: (width - source.width * scale) / 2,
    y: (height - source.height * scale) / 2,
    width: source.width * scale,
    height: source.height * scale,
  };
  const rect = intersectRectangles(destination, { x: 0, y: 0, width, height }) ?? destination;
  canvas.clipRRect({ rect, rx: cornerRadius, ry: cornerRadius }, ClipOp.Intersect, true);
  drawWithPaint(context, OPAQUE_COLOR, paint =>
    canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint),
  );
}

/** Returns null if the figure names no file, or its file is not loaded. */
export function findImageAsset(assetCache: AssetCache, { image }: ImageFigure): Asset | null {
  return image && assetCache.findAsset(getAssetKey({ type: 'image', ...image }));
}

/** Draws nothing while the image is not loaded. */
export function drawImage(context: FigureContext, figure: ImageFigure): void {
  const asset = findImageAsset(context.assetCache, figure);
  context.canvas.save();
  if (asset?.image) {
    drawFittedImage(context, asset.image, figure);
  } else if (asset || figure.image === null) {
    drawPlaceholder(context, figure.cornerRadius);
  }
  context.canvas.restore();
}
