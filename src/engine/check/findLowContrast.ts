import type { Point } from '../../types/geometry';
import { mixColors, setAlpha } from '../expression/colors';
import type { DrawCommand } from '../layout/drawCommand';
import { transformPoint } from '../layout/matrix';
import { compositeColor, getAlpha, getContrastRatio } from './contrast';
import type { SceneFinding } from './finding';
import type { TextCommand } from './textCommands';

/** Returns the `#AARRGGBB` colours that the earlier commands leave at each command's points, which are in widget dp. */
export type ReadBackdrops = (
  pointsByCommand: ReadonlyMap<DrawCommand, readonly Point[]>,
) => ReadonlyMap<DrawCommand, readonly string[]>;

// WCAG 2, level AA.
const MIN_RATIO = 4.5;
const MIN_LARGE_TEXT_RATIO = 3;
const LARGE_TEXT_SIZE = 24;
const LARGE_BOLD_TEXT_SIZE = 18.5;
const BOLD_WEIGHT = 600;

const SAMPLE_COLUMNS = [0.1, 0.3, 0.5, 0.7, 0.9];
const SAMPLE_ROWS = [0.25, 0.75];
/** The fraction of the samples that may be too faint, as where a thin line passes behind the text. */
const IGNORED_SAMPLE_FRACTION = 0.25;
/** Below this alpha a backdrop is mostly the unknown wallpaper, and a shadow does not outline its text. */
const MIN_COVERING_ALPHA = 0.5;
const EXTREME_WALLPAPERS = ['#FF000000', '#FFFFFFFF'];
/** Text of only ASCII punctuation, general punctuation, arrows, box drawing, shapes and dingbats. */
const DECORATION_PATTERN = /^[\s!-/:-@[-`{-~°·\u2010-\u2BFF]*$/;

function listSamplePoints({ inkBox: { width, height, matrix } }: TextCommand): Point[] {
  return SAMPLE_ROWS.flatMap(row =>
    SAMPLE_COLUMNS.map(column => transformPoint(matrix, { x: column * width, y: row * height })),
  );
}

function getTextColor({ command, figure: { fill } }: TextCommand): string {
  const color = typeof fill === 'string' ? fill : mixColors(fill.startColor, fill.endColor, 0.5);
  return setAlpha(color, getAlpha(color) * command.opacity);
}

function getRequiredRatio({ figure: { fontSize, block } }: TextCommand): number {
  const isLarge = fontSize >= (block.weight >= BOLD_WEIGHT ? LARGE_BOLD_TEXT_SIZE : LARGE_TEXT_SIZE);
  return isLarge ? MIN_LARGE_TEXT_RATIO : MIN_RATIO;
}

/** Assumes the wallpaper that suits the text best, and lets a strong shadow stand in for the backdrop. */
function getBestRatio(text: TextCommand, backdrop: string): number {
  if (getAlpha(backdrop) < MIN_COVERING_ALPHA) {
    return Infinity;
  }
  const { shadow } = text.command;
  const backgrounds = EXTREME_WALLPAPERS.map(wallpaper => compositeColor(backdrop, wallpaper));
  const shadows =
    shadow && getAlpha(shadow.color) >= MIN_COVERING_ALPHA
      ? backgrounds.map(background => compositeColor(shadow.color, background))
      : [];
  const color = getTextColor(text);
  return Math.max(...[...backgrounds, ...shadows].map(background => getContrastRatio(color, background)));
}

function isContentText(text: TextCommand): boolean {
  return !DECORATION_PATTERN.test(text.figure.block.text) && getAlpha(getTextColor(text)) > 0;
}

export function findLowContrast(texts: readonly TextCommand[], readBackdrops: ReadBackdrops): SceneFinding[] {
  const readableTexts = texts.filter(isContentText);
  const backdrops = readBackdrops(new Map(readableTexts.map(text => [text.command, listSamplePoints(text)])));
  return readableTexts.flatMap(text => {
    const ratios = (backdrops.get(text.command) ?? []).map(backdrop => getBestRatio(text, backdrop));
    const ratio = ratios.sort((first, second) => first - second)[Math.floor(ratios.length * IGNORED_SAMPLE_FRACTION)];
    const requiredRatio = getRequiredRatio(text);
    if (ratio === undefined || ratio >= requiredRatio) {
      return [];
    }
    const message = `Hard to read on its background: the contrast is ${Math.floor(ratio * 10) / 10}, and should be at least ${requiredRatio}.`;
    return [{ type: 'lowContrast', layerId: text.command.layerId, message }];
  });
}
