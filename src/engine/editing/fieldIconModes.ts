import { DEFAULT_ICON_SET_IDS } from '../../constants/defaultAssets';
import type { IconLayer, IconMode, IconProps } from '../../types/layer';

const MODE_DEFAULTS: Readonly<Record<IconMode, Pick<IconProps, 'binding' | 'isNight'>>> = {
  static: { binding: 'star', isNight: false },
  weather: { binding: '{wx.code}', isNight: '!({sun.isAboveHorizon} ?? true)' },
  battery: { binding: '{batt.pct}', isNight: false },
  moon: { binding: '{moon.phase}', isNight: false },
};

/** A set and a binding are meaningful in one mode only, so both become the defaults of the new mode. */
export function changeIconMode(layer: IconLayer, mode: IconMode): IconLayer {
  if (mode === layer.props.mode) return layer;
  return { ...layer, props: { ...layer.props, ...MODE_DEFAULTS[mode], mode, set: DEFAULT_ICON_SET_IDS[mode] } };
}
