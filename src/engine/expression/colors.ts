import { clamp } from '../../utils/clamp';
import { createMemo } from '../../utils/createMemo';

const COLOR_PATTERN = /^#([0-9A-F]{2})?([0-9A-F]{6})$/;
const CHANNEL_MAX = 255;
const CHANNEL_INDICES = [0, 1, 2, 3];

const MAX_CACHED_COLOR_COUNT = 64;
const colorMemo = createMemo<string | null>(MAX_CACHED_COLOR_COUNT);

function normalizeColor(text: string): string | null {
  const match = COLOR_PATTERN.exec(text.trim().toUpperCase());
  return match && `#${match[1] ?? 'FF'}${match[2]}`;
}

/** Converts `#RRGGBB` or `#AARRGGBB` in any letter case to upper-case `#AARRGGBB`; null for other text. */
export function parseColor(text: string): string | null {
  return colorMemo(text, normalizeColor);
}

/** Returns 0 to 255. The channels are alpha, red, green and blue, from index 0. */
export function readChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).toUpperCase().padStart(2, '0');
}

/** Converts alpha, red, green and blue, each from 0 to 255, to `#AARRGGBB`. */
export function formatChannels(channels: readonly number[]): string {
  return `#${channels.map(formatChannel).join('')}`;
}

/** `color` is `#AARRGGBB`. `opacity` is clamped to the range 0 to 1. */
export function setAlpha(color: string, opacity: number): string {
  return `#${formatChannel(clamp(opacity, 0, 1) * CHANNEL_MAX)}${color.slice(3)}`;
}

/** Interpolates each channel of two `#AARRGGBB` colours. `fraction` is clamped to the range 0 to 1. */
export function mixColors(from: string, to: string, fraction: number): string {
  const weight = clamp(fraction, 0, 1);
  return formatChannels(
    CHANNEL_INDICES.map(index => readChannel(from, index) * (1 - weight) + readChannel(to, index) * weight),
  );
}
