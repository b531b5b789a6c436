import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import type { CanvasKit, Surface } from 'canvaskit-wasm';
import type { Skia } from '../../src/rendering/skiaTypes';

const BYTES_PER_PIXEL = 4;

function createPremultipliedSurface(canvasKit: CanvasKit, width: number, height: number): Surface | null {
  const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
  const imageInfo = {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const surface = canvasKit.MakeRasterDirectSurface(imageInfo, pixels, width * BYTES_PER_PIXEL);
  if (surface) {
    surface.getCanvas().clear(canvasKit.TRANSPARENT);
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
  }
  return surface;
}

/** Returns the Skia API on CanvasKit. `Surface.Make` is premultiplied, as on Android; CanvasKit's own is not. */
export function createSkia(canvasKit: CanvasKit): Skia {
  const MakeSurface = (width: number, height: number): Surface | null =>
    createPremultipliedSurface(canvasKit, width, height);
  return JsiSkApi(Object.create(canvasKit, { MakeSurface: { value: MakeSurface } })) as unknown as Skia;
}
