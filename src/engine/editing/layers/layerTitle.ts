import type { Layer } from '../../../types/layer';
import { LAYER_KIND_LABELS } from '../../template/layerProperties';

export function getLayerTitle(layer: Layer): string {
  return layer.name.trim() || LAYER_KIND_LABELS[layer.kind];
}
