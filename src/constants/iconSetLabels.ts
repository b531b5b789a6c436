import type { IconMode } from '../types/layer';

export const ICON_SET_MODE_LABELS: Readonly<Record<IconMode, string>> = {
  static: 'General icons',
  weather: 'Weather',
  battery: 'Battery',
  moon: 'Moon phases',
};
