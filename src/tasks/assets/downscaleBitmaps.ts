import { BITMAP_DIRECTORY } from '../../constants/directories';
import { collectAssetNames, replaceAssetNames } from '../../engine/assets/assetReferences';
import { readImageHeader } from '../../engine/assets/imageHeader';
import { flattenLayers } from '../../engine/template/layerTree';
import { decodeImage, encodeScaledImage } from '../../rendering/assetDecoding';
import type { EditorTarget } from '../../types/draft';
import type { WidgetSize } from '../../types/geometry';
import type { Template } from '../../types/template';
import type { Runtime } from '../runtime';
import { getBitmapPath, storeBitmap } from './storeBitmap';

/** A smaller reduction is not worth the loss from encoding a JPEG again. */
const MAX_DOWNSCALE_FACTOR = 0.9;

/** Receives an image's size and returns the fraction of it that is needed. */
type ScaleFunction = (widthPx: number, heightPx: number) => number;

export interface DisplayTarget {
  /** The sizes at which widgets show the template. */
  readonly widgetSizes: readonly WidgetSize[];
  /** Pixels per dp. */
  readonly density: number;
}

/**
 * Returns a smaller encoding of the image, or `bytes` if it is small enough or invalid. An image with metadata is
 * always encoded again, so that an exported template cannot reveal where a photo was taken.
 */
export function downscaleImage({ services }: Runtime, bytes: Uint8Array, getScale: ScaleFunction): Uint8Array {
  const header = readImageHeader(bytes);
  const image = header && decodeImage(services.skia, bytes);
  if (!header || !image) return bytes;
  try {
    const scale = Math.min(getScale(image.width(), image.height()), 1);
    const isKept = scale > MAX_DOWNSCALE_FACTOR && !header.hasMetadata;
    return isKept ? bytes : encodeScaledImage(services.skia, image, scale, header.extension);
  } finally {
    image.dispose();
  }
}

/** Returns the size, in dp, that contains each widget and each layer that shows `file`, which may overflow it. */
function getDisplaySize(template: Template, file: string, widgetSizes: readonly WidgetSize[]): WidgetSize {
  const designScale = Math.max(
    ...[template, ...widgetSizes].map(size =>
      Math.min(size.widthDp / template.widthDp, size.heightDp / template.heightDp),
    ),
  );
  // A length that is a formula is assumed to stay within the widget.
  const toWidgetDp = (length: number | string): number => (Number(length) || 0) * designScale;
  const layerSizes = flattenLayers(template.layers).flatMap(layer =>
    layer.kind === 'bitmap' && collectAssetNames({ ...template, layers: [layer] }, 'bitmap').has(file)
      ? [{ widthDp: toWidgetDp(layer.props.width), heightDp: toWidgetDp(layer.props.height) }]
      : [],
  );
  const sizes = [template, ...widgetSizes, ...layerSizes];
  return {
    widthDp: Math.max(...sizes.map(size => size.widthDp)),
    heightDp: Math.max(...sizes.map(size => size.heightDp)),
  };
}

/**
 * Stores a copy of each of the template's bitmaps that has more pixels than it takes to cover the widget, and resolves
 * to a template that names the copies. The originals stay. Call it inside `runWithAssetLock`.
 */
export async function downscaleBitmaps(
  runtime: Runtime,
  template: Template,
  { widgetSizes, density }: DisplayTarget,
): Promise<Template> {
  const { fileStore } = runtime.services;
  const names = collectAssetNames(template, 'bitmap');
  const newFilesByOldFile = new Map<string, string>();

  for (const file of await fileStore.listFiles(BITMAP_DIRECTORY)) {
    const bytes = names.has(file) ? await fileStore.readBytes(getBitmapPath(file)) : null;
    if (!bytes) continue;
    const { widthDp, heightDp } = getDisplaySize(template, file, widgetSizes);
    const scaledBytes = downscaleImage(
      runtime,
      bytes,
      (widthPx, heightPx) => density * Math.max(widthDp / widthPx, heightDp / heightPx),
    );
    const result = scaledBytes === bytes ? null : await storeBitmap(runtime, scaledBytes);
    if (result?.type === 'accepted') newFilesByOldFile.set(file, result.bitmap.file);
  }
  return replaceAssetNames(template, 'bitmap', newFilesByOldFile);
}

/** Returns the sizes and density of the widget `hostId` and of the widgets that show `templateId`. */
export async function readDisplayTarget(
  { services, repositories }: Runtime,
  { templateId, hostId }: EditorTarget,
  screenDensity: number,
): Promise<DisplayTarget> {
  const [hostWidgets, instances] = await Promise.all([
    services.widgetHost.listWidgets(),
    repositories.instances.readAll(),
  ]);
  const assignedHostIds = instances.filter(instance => instance.templateId === templateId).map(item => item.hostId);
  const widgets = hostWidgets.filter(widget => widget.hostId === hostId || assignedHostIds.includes(widget.hostId));
  return {
    widgetSizes: widgets.flatMap(widget => widget.sizes),
    density: Math.max(screenDensity, ...hostWidgets.map(widget => widget.density)),
  };
}
