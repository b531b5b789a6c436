import type { TestRuntime } from './createTestRuntime';

function decodeAlphas(webpBase64: string) {
  const { MakeImageFromEncoded, ColorType, AlphaType, ColorSpace } = global.CanvasKit;
  const image = MakeImageFromEncoded(Buffer.from(webpBase64, 'base64'))!;
  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul, colorSpace: ColorSpace.SRGB };
  const bytes = image.readPixels(0, 0, { ...size, ...format }) as Uint8Array;
  image.delete();
  return { width: size.width, alphas: bytes.filter((_, index) => index % 4 === 3) };
}

/** The alpha, 0 to 255, of each pixel that the host shows, row by row, with the patch applied. */
export function readFrameAlphas({ services }: TestRuntime, hostId: number) {
  const { webpBase64, patch } = services.widgetHost.getWidget(hostId).frame!.variants[0]!;
  const frame = decodeAlphas(webpBase64);
  if (patch) {
    const { width, alphas } = decodeAlphas(patch.webpBase64);
    alphas.forEach((alpha, index) => {
      frame.alphas[(patch.topPx + Math.floor(index / width)) * frame.width + patch.leftPx + (index % width)] = alpha;
    });
  }
  return frame;
}
