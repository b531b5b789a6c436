import type { IconName } from '../../../components/Icon';
import type { LayerKind } from '../../../types/layer';

export const LAYER_KIND_ICONS: Readonly<Record<LayerKind, IconName>> = {
  text: 'format-text',
  shape: 'shape-outline',
  bitmap: 'image-outline',
  icon: 'star-outline',
  progress: 'progress-helper',
  group: 'folder-outline',
  series: 'dots-grid',
};
