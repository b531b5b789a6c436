import type { WidgetSize } from '../../../types/geometry';
import type { Layer } from '../../../types/layer';
import { createLayer } from '../../template/createLayer';

export const NEW_LAYER_ACCENT_COLOR = '#FF2ED373';

export interface BitmapSource {
  readonly file: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

function getShortSideFraction({ widthDp, heightDp }: WidgetSize, fraction: number): number {
  return Math.max(1, Math.round(Math.min(widthDp, heightDp) * fraction));
}

// `insertLayer` replaces the ids of the layers that this module creates.
const LAYER_FACTORIES = {
  text: (size: WidgetSize): Layer =>
    createLayer('text', '', { props: { text: 'Your text', size: Math.max(14, getShortSideFraction(size, 0.17)) } }),

  shape: (size: WidgetSize): Layer => {
    const side = getShortSideFraction(size, 0.45);
    return createLayer('shape', '', {
      color: NEW_LAYER_ACCENT_COLOR,
      props: { width: side, height: side, cornerRadius: Math.round(side / 5) },
    });
  },

  icon: (size: WidgetSize): Layer => createLayer('icon', '', { props: { size: getShortSideFraction(size, 0.35) } }),

  // The width also fits as a ring's diameter, so changing the style needs no resize.
  progress: (size: WidgetSize): Layer =>
    createLayer('progress', '', {
      color: NEW_LAYER_ACCENT_COLOR,
      props: {
        value: '{batt.pct}',
        width: getShortSideFraction(size, 0.8),
        thickness: getShortSideFraction(size, 0.07),
      },
    }),
};

export type SimpleLayerKind = keyof typeof LAYER_FACTORIES;

/** Returns a centred layer that is visible at once and in proportion to `size`. */
export function createDefaultLayer(kind: SimpleLayerKind, size: WidgetSize): Layer {
  return LAYER_FACTORIES[kind](size);
}

/** Keeps the image's aspect ratio, within 80% of `size`. */
export function createBitmapLayer({ file, widthPx, heightPx }: BitmapSource, size: WidgetSize): Layer {
  const scale = 0.8 * Math.min(size.widthDp / widthPx, size.heightDp / heightPx);
  const [width, height] = [widthPx, heightPx].map(lengthPx => Math.max(1, Math.round(lengthPx * scale)));
  return createLayer('bitmap', '', { props: { file, width, height } });
}
