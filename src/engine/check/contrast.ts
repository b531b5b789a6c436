import { mixColors, readChannel, setAlpha } from '../expression/colors';

// Colours are `#AARRGGBB`. The formulas are those of WCAG 2.

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns 0 to 1. */
export function getAlpha(color: string): number {
  return readChannel(color, 0) / 255;
}

function getLuminance(color: string): number {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const value = readChannel(color, index + 1) / 255;
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Returns the opaque colour of `color` drawn over the opaque `background`. */
export function compositeColor(color: string, background: string): string {
  return mixColors(background, setAlpha(color, 1), getAlpha(color));
}

/** Returns 1 to 21 for `color` drawn over the opaque `background`. */
export function getContrastRatio(color: string, background: string): number {
  const luminances = [getLuminance(compositeColor(color, background)), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
