// Draws the images of the bundled colour battery and moon icon sets: npx tsx dev/tools/drawIconImages.ts
import { writeFile } from 'node:fs/promises';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { BUNDLED_ICON_SETS } from '../../src/engine/icons/bundledIconSets';
import { ClipOp, PaintStyle, type Skia } from '../../src/rendering/skiaTypes';
import { loadSkia } from '../fakes/loadSkia';

/** Icons are drawn in a square of this side. */
const VIEW_SIZE = 100;
const MOON_RADIUS = 48;
const MOON_CRATERS = [
  [34, 32, 8],
  [66, 28, 5],
  [70, 60, 10],
  [40, 70, 6],
  [20, 54, 4],
] as const;

type DrawIcon = (skia: Skia, canvas: SkCanvas, level: number) => void;

function createPaint(skia: Skia, color: string): SkPaint {
  const paint = skia.Paint();
  paint.setColor(skia.Color(color));
  return paint;
}

function getBatteryColor(percent: number): string {
  if (percent <= 10) {
    return '#FF453A';
  }
  return percent <= 30 ? '#FFB340' : '#2ED373';
}

/** `percent` is NaN for an unknown level. */
const drawBattery: DrawIcon = (skia, canvas, percent) => {
  const casePaint = createPaint(skia, '#9AA3A0');
  canvas.drawRRect({ rect: skia.XYWHRect(91, 42, 6, 16), rx: 3, ry: 3 }, casePaint);
  if (Number.isNaN(percent)) {
    canvas.drawRRect({ rect: skia.XYWHRect(33, 47, 24, 6), rx: 3, ry: 3 }, casePaint);
  } else {
    const rect = skia.XYWHRect(11, 34, Math.max(percent * 0.68, 3), 32);
    canvas.drawRRect({ rect, rx: 6, ry: 6 }, createPaint(skia, getBatteryColor(percent)));
  }
  casePaint.setStyle(PaintStyle.Stroke);
  casePaint.setStrokeWidth(4);
  canvas.drawRRect({ rect: skia.XYWHRect(5, 28, 80, 44), rx: 12, ry: 12 }, casePaint);
};

/** The lit part is bounded by the limb and by the terminator, half an ellipse. */
const drawMoon: DrawIcon = (skia, canvas, phase) => {
  canvas.drawCircle(50, 50, MOON_RADIUS, createPaint(skia, '#1D2138'));
  const side = phase <= 0.5 ? 1 : -1;
  const angles = Array.from({ length: 181 }, (_, degrees) => (degrees * Math.PI) / 180);
  const traceEdge = (widthFraction: number): { x: number; y: number }[] =>
    angles.map(angle => ({
      x: 50 + side * widthFraction * MOON_RADIUS * Math.sin(angle),
      y: 50 - MOON_RADIUS * Math.cos(angle),
    }));
  const litPart = skia.Path.Polygon([...traceEdge(1), ...traceEdge(Math.cos(2 * Math.PI * phase)).reverse()], true);
  canvas.clipPath(litPart, ClipOp.Intersect, true);
  canvas.drawColor(skia.Color('#EDE7D3'));
  MOON_CRATERS.forEach(([x, y, radius]) => canvas.drawCircle(x, y, radius, createPaint(skia, '#E0D9C1')));
};

async function writeIconSet(skia: Skia, iconSetId: string, sizePx: number, drawIcon: DrawIcon): Promise<void> {
  const iconSet = BUNDLED_ICON_SETS.find(candidate => candidate.id === iconSetId);
  for (const [key, path] of Object.entries(iconSet?.map ?? {})) {
    const surface = skia.Surface.Make(sizePx, sizePx)!;
    surface.getCanvas().scale(sizePx / VIEW_SIZE, sizePx / VIEW_SIZE);
    drawIcon(skia, surface.getCanvas(), Number(key));
    await writeFile(`src/assets/${path}`, surface.makeImageSnapshot().encodeToBytes());
  }
}

void loadSkia().then(async skia => {
  await writeIconSet(skia, 'battery-colour', 200, drawBattery);
  await writeIconSet(skia, 'moon-colour', 288, drawMoon);
});
