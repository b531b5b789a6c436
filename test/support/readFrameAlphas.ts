import type { TestRuntime } from './createTestRuntime';
import { applyPatch, decodePixels } from './pixels';

/** The alpha, 0 to 255, of each pixel that the host shows, row by row, with the patch applied. */
export function readFrameAlphas({ services }: TestRuntime, hostId: number) {
  const { webpBase64, patch } = services.widgetHost.getWidget(hostId).frame!.variants[0]!;
  const fullImage = decodePixels(webpBase64);
  const { width, bytes } = patch ? applyPatch(fullImage, patch) : fullImage;
  return { width, alphas: bytes.filter((_, index) => index % 4 === 3) };
}
