// Draws the bundled picture of the Postcard sample: npx tsx dev/tools/drawMountains.ts
import { writeFile } from 'node:fs/promises';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { ImageFormat, type Skia, TileMode } from '../../src/rendering/skiaTypes';
import type { Point } from '../../src/types/geometry';
import { loadSkia } from '../fakes/loadSkia';

const OUTPUT_PATH = 'src/assets/pictures/mountains.jpg';
const WIDTH_PX = 1080;
const HEIGHT_PX = 640;
const JPEG_QUALITY = 92;
const SKY_COLORS = ['#4A3A86', '#B65C8F', '#F98F7E', '#FFD3A0'];
const SUN = { x: 770, y: 235, radius: 66 };
const OCTAVE_COUNT = 6;

interface Ridge {
  readonly leftY: number;
  readonly rightY: number;
  readonly amplitude: number;
  readonly crestColor: string;
  readonly mistColor: string;
}

/** From far to near. The ridges rise to the left, where the sample's text needs a dark background. */
const RIDGES: readonly Ridge[] = [
  { leftY: 215, rightY: 305, amplitude: 105, crestColor: '#BC6590', mistColor: '#F59C8C' },
  { leftY: 240, rightY: 385, amplitude: 90, crestColor: '#7C4684', mistColor: '#C9708C' },
  { leftY: 270, rightY: 470, amplitude: 70, crestColor: '#47306C', mistColor: '#7A467E' },
  { leftY: 470, rightY: 505, amplitude: 50, crestColor: '#2A2050', mistColor: '#33245A' },
];

/** Returns a repeatable pseudo-random number from -1 to 1. */
function hashToNoise(index: number, seed: number): number {
  const value = Math.sin(index * 127.1 + seed * 311.7) * 43758.5453;
  return (value - Math.floor(value)) * 2 - 1;
}

/** Sums octaves of linearly interpolated noise, which gives sharp peaks. */
function getRidgeOffset(fraction: number, seed: number): number {
  let offset = 0;
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const position = fraction * 5 * 2 ** octave + seed * 0.37;
    const index = Math.floor(position);
    const from = hashToNoise(index, seed + octave);
    const to = hashToNoise(index + 1, seed + octave);
    offset += (from + (to - from) * (position - index)) * 0.5 * 0.46 ** octave;
  }
  return offset;
}

function createVerticalGradient(skia: Skia, top: number, bottom: number, colors: readonly string[]): SkPaint {
  const paint = skia.Paint();
  const skiaColors = colors.map(color => skia.Color(color));
  paint.setShader(
    skia.Shader.MakeLinearGradient({ x: 0, y: top }, { x: 0, y: bottom }, skiaColors, null, TileMode.Clamp),
  );
  return paint;
}

function drawSky(skia: Skia, canvas: SkCanvas): void {
  canvas.drawPaint(createVerticalGradient(skia, 0, 340, SKY_COLORS));
  const glowPaint = skia.Paint();
  const glowColors = [skia.Color('#FFDDB0B0'), skia.Color('#FFB09040'), skia.Color('#FFB09000')];
  glowPaint.setShader(skia.Shader.MakeRadialGradient(SUN, SUN.radius * 5, glowColors, null, TileMode.Clamp));
  canvas.drawPaint(glowPaint);
  const sunPaint = createVerticalGradient(skia, SUN.y - SUN.radius, SUN.y + SUN.radius, ['#FFF8E2', '#FFE0AC']);
  canvas.drawCircle(SUN.x, SUN.y, SUN.radius, sunPaint);
}

function drawRidge(skia: Skia, canvas: SkCanvas, ridge: Ridge, seed: number): void {
  const crest = Array.from({ length: WIDTH_PX + 1 }, (_, x): Point => {
    const fraction = x / WIDTH_PX;
    const baseY = ridge.leftY + (ridge.rightY - ridge.leftY) * fraction;
    return { x, y: baseY + getRidgeOffset(fraction, seed) * ridge.amplitude };
  });
  const outline = skia.Path.Polygon([...crest, { x: WIDTH_PX, y: HEIGHT_PX }, { x: 0, y: HEIGHT_PX }], true);
  const colors = [ridge.crestColor, ridge.mistColor];
  canvas.drawPath(outline, createVerticalGradient(skia, ridge.leftY, ridge.rightY + 130, colors));
}

void loadSkia().then(async skia => {
  const surface = skia.Surface.Make(WIDTH_PX, HEIGHT_PX)!;
  drawSky(skia, surface.getCanvas());
  RIDGES.forEach((ridge, index) => drawRidge(skia, surface.getCanvas(), ridge, 3 + index * 7));
  await writeFile(OUTPUT_PATH, surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
});
