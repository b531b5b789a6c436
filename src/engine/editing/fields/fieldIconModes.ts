import { DEFAULT_ICON_SET_IDS } from '../../../constants/defaultAssets';
import type { IconLayer, IconMode, IconProps, Layer } from '../../../types/layer';
import type { PropertyDefinition } from '../../template/propertyDefinition';

const MODE_DEFAULTS: Readonly<Record<IconMode, Pick<IconProps, 'binding' | 'isNight'>>> = {
  static: { binding: 'star', isNight: false },
  weather: { binding: '{wx.code}', isNight: '!({sun.isAboveHorizon} ?? true)' },
  battery: { binding: '{batt.pct}', isNight: false },
  moon: { binding: '{moon.phase}', isNight: false },
};

const BINDING_LABELS: Readonly<Record<IconMode, string>> = {
  static: 'Icon',
  weather: 'Weather code',
  battery: 'Battery level',
  moon: 'Moon phase',
};

/** Labels an icon's binding by what it means in the layer's mode. Returns any other property as it is. */
export function labelIconBinding(layer: Layer, property: PropertyDefinition): PropertyDefinition {
  const isBinding = layer.kind === 'icon' && property.path === 'props.binding';
  return isBinding ? { ...property, label: BINDING_LABELS[layer.props.mode] } : property;
}

/** A set and a binding are meaningful in one mode only, so both become the defaults of the new mode. */
export function changeIconMode(layer: IconLayer, mode: IconMode): IconLayer {
  if (mode === layer.props.mode) return layer;
  return { ...layer, props: { ...layer.props, ...MODE_DEFAULTS[mode], mode, set: DEFAULT_ICON_SET_IDS[mode] } };
}
