import type { Layer, LayerKind } from '../../types/layer';
import { hasPaintEffects, LAYER_PROPERTIES } from './layerProperties';
import type { PropertyOwner, PropertyValue } from './propertyDefinition';

export type LayerOfKind<Kind extends LayerKind> = Extract<Layer, { kind: Kind }>;

export type LayerOverrides<Kind extends LayerKind> = Partial<Omit<LayerOfKind<Kind>, 'id' | 'kind' | 'props'>> & {
  readonly props?: Partial<LayerOfKind<Kind>['props']>;
};

function getDefaults(kind: LayerKind, owner: PropertyOwner): Record<string, PropertyValue> {
  const properties = LAYER_PROPERTIES[kind].filter(property => property.owner === owner);
  return Object.fromEntries(properties.map(property => [property.key, property.defaultValue]));
}

/** Returns a layer in which every property that `overrides` omits has its default. */
export function createLayer<Kind extends LayerKind>(
  kind: Kind,
  id: string,
  overrides: LayerOverrides<Kind> = {},
): LayerOfKind<Kind> {
  const isContainer = kind === 'group' || kind === 'series';
  return {
    id,
    kind,
    name: '',
    order: 0,
    isHidden: false,
    tapAction: null,
    ...getDefaults(kind, 'layer'),
    ...(hasPaintEffects(kind) && { gradient: null, shadow: null }),
    ...(isContainer && { variables: [] }),
    ...overrides,
    props: { ...getDefaults(kind, 'props'), ...(isContainer && { children: [] }), ...overrides.props },
  } as unknown as LayerOfKind<Kind>;
}
