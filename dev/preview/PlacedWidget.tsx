import { useEffect, useRef, type MouseEvent, type ReactElement } from 'react';
import type { Point } from '../../src/types/geometry';
import type { FakeWidget } from '../fakes/createFakeWidgetHost';
import type { DisplayedFrame } from '../fakes/displayedFrame';

async function decodeWebp(webpBase64: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/webp;base64,${webpBase64}`;
  await image.decode();
  return image;
}

/** Composites as Kotlin does: the patch replaces its rectangle of the last full image. */
async function drawVariant(
  canvas: HTMLCanvasElement,
  { webpBase64, patch }: DisplayedFrame['variants'][number],
  signal: AbortSignal,
): Promise<void> {
  const [fullImage, patchImage] = await Promise.all([decodeWebp(webpBase64), patch && decodeWebp(patch.webpBase64)]);
  if (signal.aborted) return;
  const context = Object.assign(canvas, { width: fullImage.width, height: fullImage.height }).getContext('2d')!;
  context.drawImage(fullImage, 0, 0);
  if (patch && patchImage) {
    context.clearRect(patch.leftPx, patch.topPx, patchImage.width, patchImage.height);
    context.drawImage(patchImage, patch.leftPx, patch.topPx);
  }
}

interface PlacedWidgetProps {
  widget: FakeWidget;
  onTap: (point: Point) => void;
}

export function PlacedWidget({ widget: { frame, sizes }, onTap }: PlacedWidgetProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const variant = frame?.variants[0];

  useEffect(() => {
    const controller = new AbortController();
    if (canvasRef.current && variant) drawVariant(canvasRef.current, variant, controller.signal);
    return () => controller.abort();
  }, [variant]);

  const handleClick = ({ nativeEvent }: MouseEvent): void => onTap({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

  return (
    <button
      aria-label={frame?.description}
      className={frame ? 'widget' : 'widget placeholder'}
      style={{ width: sizes[0]?.widthDp, height: sizes[0]?.heightDp }}
      onClick={handleClick}
    >
      {frame ? <canvas ref={canvasRef} /> : 'Tap to choose a design'}
    </button>
  );
}
