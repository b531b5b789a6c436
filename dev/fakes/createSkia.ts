import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import type { CanvasKit, Paragraph, Surface } from 'canvaskit-wasm';
import type { Skia } from '../../src/rendering/skiaTypes';
import { visitGlyphRuns } from './visitGlyphRuns';

const BYTES_PER_PIXEL = 4;
const MIN_EMBOLDENED_WEIGHT = 600;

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

function addGlyphVisitor(skia: Skia, canvasKit: CanvasKit): void {
  const createBuilder = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
  skia.ParagraphBuilder.Make = (style, provider) => {
    const builder = createBuilder(style, provider);
    const isBold = (style?.textStyle?.fontStyle?.weight ?? 0) >= MIN_EMBOLDENED_WEIGHT;
    const buildParagraph = builder.build.bind(builder);
    builder.build = () => {
      const paragraph = buildParagraph();
      const { ref } = paragraph as unknown as { ref: Paragraph };
      paragraph.extendedVisit = visitor => visitGlyphRuns(canvasKit, ref, isBold, visitor);
      return paragraph;
    };
    return builder;
  };
}

/** Returns the Skia API on CanvasKit. `Surface.Make` is premultiplied, as on Android; CanvasKit's own is not. */
export function createSkia(canvasKit: CanvasKit): Skia {
  const MakeSurface = (width: number, height: number): Surface | null =>
    createPremultipliedSurface(canvasKit, width, height);
  const skia = JsiSkApi(Object.create(canvasKit, { MakeSurface: { value: MakeSurface } })) as unknown as Skia;
  addGlyphVisitor(skia, canvasKit);
  return skia;
}
