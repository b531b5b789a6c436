import type { IconName } from '../../../components/Icon';
import type { IconMode, Layer, LayerKind } from '../../../types/layer';

export const LAYER_KIND_ICONS: Readonly<Record<LayerKind, IconName>> = {
  text: 'format-text',
  shape: 'shape-outline',
  bitmap: 'image-outline',
  icon: 'star-outline',
  progress: 'progress-helper',
  group: 'folder-outline',
  series: 'dots-grid',
};

const ICON_MODE_ICONS: Readonly<Record<IconMode, IconName>> = {
  static: LAYER_KIND_ICONS.icon,
  weather: 'weather-partly-cloudy',
  battery: 'battery-70',
  moon: 'weather-night',
};

export function getLayerIcon(layer: Layer): IconName {
  return layer.kind === 'icon' ? ICON_MODE_ICONS[layer.props.mode] : LAYER_KIND_ICONS[layer.kind];
}
