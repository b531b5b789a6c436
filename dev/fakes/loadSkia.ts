import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import type { Skia } from '../../src/rendering/skiaTypes';
import { createSkia } from './createSkia';

/** For Node. Jest and the browser already have a CanvasKit instance, and call `createSkia`. */
export async function loadSkia(): Promise<Skia> {
  return createSkia(await initializeCanvasKit());
}
