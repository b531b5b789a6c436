import type { WidgetSurface } from '../types/widgetInstance';

export const SURFACE_LABELS: Readonly<Record<WidgetSurface, string>> = {
  home: 'Home screen',
  lock: 'Lock screen',
  launcher: 'At a Glance',
};
