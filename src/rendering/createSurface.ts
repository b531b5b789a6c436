import type { SkSurface } from '@shopify/react-native-skia';
import type { Skia } from './skiaTypes';

/** A surface in main memory. The caller disposes of it. */
export function createSurface(skia: Skia, widthPx: number, heightPx: number): SkSurface {
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Surface.Make failed for widthPx ${widthPx} and heightPx ${heightPx}`);
  return surface;
}
