import type { IconMode } from '../types/layer';

export const DEFAULT_FONT_ID = 'outfit';
/** Draws the text that neither the layer's font nor a system font can. */
export const FALLBACK_FONT_ID = 'inter';

/** The set that an icon layer uses if its own is missing, is of another mode, or lacks the key. */
export const DEFAULT_ICON_SET_IDS: Readonly<Record<IconMode, string>> = {
  static: 'symbols',
  weather: 'weather-outline',
  battery: 'battery-outline',
  moon: 'moon-outline',
};
