import type { ProgressLayer, ShapeLayer, TextLayer } from '../../../types/layer';
import { DEFAULT_GRADIENT, DEFAULT_SHADOW } from '../../template/layerProperties';

type PaintedLayer = TextLayer | ShapeLayer | ProgressLayer;

/** A new gradient starts from the layer's colour, which is kept for when the gradient is removed. */
export function setGradientEnabled(layer: PaintedLayer, isEnabled: boolean): PaintedLayer {
  if (isEnabled === (layer.gradient !== null)) return layer;
  return { ...layer, gradient: isEnabled ? { ...DEFAULT_GRADIENT, startColor: layer.color } : null };
}

export function setShadowEnabled(layer: PaintedLayer, isEnabled: boolean): PaintedLayer {
  return { ...layer, shadow: isEnabled ? (layer.shadow ?? DEFAULT_SHADOW) : null };
}
