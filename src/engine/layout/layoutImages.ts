import { BUNDLED_BITMAP_PATHS } from '../../constants/bundledBitmaps';
import { DEFAULT_ICON_SET_IDS, FALLBACK_FONT_ID } from '../../constants/defaultAssets';
import { BITMAP_DIRECTORY } from '../../constants/directories';
import type { IconSet } from '../../types/assets';
import { isBundledIconImage } from '../icons/bundledIconSets';
import { findIconKey, getIconLabel, isImageFileName } from '../icons/iconKeys';
import type { BitmapValues, IconValues } from '../template/resolvedLayer';
import type { Figure, ImageReference, TextBlock } from './drawCommand';
import type { LayerContent, LayoutEnvironment } from './layerContent';
import { WRAP_TOLERANCE_EM } from './layoutText';

const GLYPH_OVERHANG_EM = 0.3;
const PLACEHOLDER_FIGURE: Figure = { type: 'image', image: null, fit: 'contain', cornerRadius: 0 };

/** Returns null unless `fileName` names a file directly in the bitmap directory: it may be computed from any text. */
function getBitmapReference(fileName: string): ImageReference | null {
  return /^[^./\\][^/\\]*$/.test(fileName) ? { origin: 'user', path: `${BITMAP_DIRECTORY}/${fileName}` } : null;
}

export function layoutBitmap({ file, width, height, fit, cornerRadius }: BitmapValues): LayerContent {
  const image: ImageReference | null = BUNDLED_BITMAP_PATHS.includes(file)
    ? { origin: 'bundled', path: file }
    : getBitmapReference(file);
  return {
    width,
    height,
    figures: [{ type: 'image', image, fit, cornerRadius }],
    summary: file === '' ? 'No picture' : 'Picture',
    missingAsset: image === null && file !== '' ? { type: 'bitmap', id: file } : undefined,
  };
}

function createIconFigure(iconSet: IconSet, key: string, values: IconValues, environment: LayoutEnvironment): Figure {
  const entry = iconSet.map[key] ?? '';
  if (isImageFileName(entry)) {
    const image: ImageReference | null = isBundledIconImage(entry)
      ? { origin: 'bundled', path: entry }
      : getBitmapReference(entry);
    return { type: 'image', image, fit: 'contain', cornerRadius: 0 };
  }

  const block: TextBlock = {
    text: entry,
    fontId: iconSet.fontId ?? FALLBACK_FONT_ID,
    weight: 400,
    letterSpacingEm: 0,
    lineHeight: 1,
    maxLines: 1,
    maxWidthEm: 0,
  };
  const appearance = { fill: values.color, alignment: 'center' } as const;
  const { widthEm, heightEm } = environment.measureText(block, appearance);
  const fontSize = values.size / Math.max(widthEm, 1);
  const paragraphWidthEm = widthEm + WRAP_TOLERANCE_EM;
  const left = (values.size - paragraphWidthEm * fontSize) / 2;
  const top = (values.size - heightEm * fontSize) / 2;
  return { type: 'text', block, fontSize, left, top, paragraphWidthEm, ...appearance };
}

export function layoutIcon(values: IconValues, environment: LayoutEnvironment): LayerContent {
  const { mode, binding, isNight, size } = values;
  const chosenSet = environment.findIconSet(values.set);
  const missingSet = chosenSet ? undefined : ({ type: 'iconSet', id: values.set } as const);
  for (const iconSet of [chosenSet, environment.findIconSet(DEFAULT_ICON_SET_IDS[mode])]) {
    const key = iconSet?.mode === mode ? findIconKey(iconSet, binding, isNight) : null;
    if (iconSet && key !== null) {
      return {
        width: size,
        height: size,
        figures: [createIconFigure(iconSet, key, values, environment)],
        summary: getIconLabel(mode, key),
        overhang: size * GLYPH_OVERHANG_EM,
        isMirrored: mode === 'moon' && environment.isSouthernHemisphere,
        missingAsset: missingSet,
      };
    }
  }
  const missingAsset = missingSet ?? { type: 'icon', id: binding };
  return { width: size, height: size, figures: [PLACEHOLDER_FIGURE], summary: binding, missingAsset };
}
