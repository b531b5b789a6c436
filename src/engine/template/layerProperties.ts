import type { Anchor, Gradient, Layer, LayerKind, Shadow } from '../../types/layer';
import { PROPS_BY_KIND } from './kindProperties';
import { declareAngle, declareBoundedNumber, declareEnum, declareLength, declareOffset } from './propertyBuilders';
import type { PropertyDeclaration, PropertyDefinition, PropertyOwner, PropertyValue } from './propertyDefinition';

export const LAYER_KIND_LABELS: Readonly<Record<LayerKind, string>> = {
  text: 'Text',
  shape: 'Shape',
  bitmap: 'Bitmap',
  icon: 'Icon',
  progress: 'Progress',
  group: 'Group',
  series: 'Series',
};

export const LAYER_KINDS = Object.keys(LAYER_KIND_LABELS) as readonly LayerKind[];

export const DEFAULT_GRADIENT = { startColor: '#FF2ED373', endColor: '#FF3A7BDE', angle: 135 } satisfies Gradient;
export const DEFAULT_SHADOW = { color: '#80000000', blur: 6, x: 0, y: 2 } satisfies Shadow;

/** Whether layers of this kind have `gradient` and `shadow`. */
export function hasPaintEffects(kind: LayerKind): boolean {
  return kind === 'text' || kind === 'shape' || kind === 'progress';
}

function usesColor(layer: Layer): boolean {
  return 'gradient' in layer ? layer.gradient === null : layer.kind === 'icon';
}

const COMMON_PROPERTIES: readonly PropertyDeclaration[] = [
  { type: 'color', key: 'color', label: 'Colour', section: 'style', defaultValue: '#FFFFFFFF', appliesTo: usesColor },
  { ...declareBoundedNumber('opacity', 'Opacity', 'style', 1, { min: 0, max: 1, step: 0.01 }), unit: 'fraction' },
  declareEnum<Anchor>('anchor', 'Anchor', 'position', 'center', {
    topLeft: 'Top left',
    top: 'Top',
    topRight: 'Top right',
    left: 'Left',
    center: 'Centre',
    right: 'Right',
    bottomLeft: 'Bottom left',
    bottom: 'Bottom',
    bottomRight: 'Bottom right',
  }),
  declareOffset('x', 'X', 'position', 0, 400),
  declareOffset('y', 'Y', 'position', 0, 400),
  declareAngle('rotation', 'Rotation', 'position', 0, -180),
];

const VISIBILITY_PROPERTY: PropertyDeclaration = {
  type: 'condition',
  key: 'visibleExpr',
  label: 'Show when',
  section: 'content',
  defaultValue: '',
};

const GRADIENT_PROPERTIES: readonly PropertyDeclaration[] = [
  { type: 'color', key: 'startColor', label: 'From', section: 'style', defaultValue: DEFAULT_GRADIENT.startColor },
  { type: 'color', key: 'endColor', label: 'To', section: 'style', defaultValue: DEFAULT_GRADIENT.endColor },
  declareAngle('angle', 'Direction', 'style', DEFAULT_GRADIENT.angle, 0),
];

const SHADOW_PROPERTIES: readonly PropertyDeclaration[] = [
  { type: 'color', key: 'color', label: 'Shadow colour', section: 'style', defaultValue: DEFAULT_SHADOW.color },
  { ...declareLength('blur', 'Blur', 'style', DEFAULT_SHADOW.blur, 40), bounds: [0, 100] },
  { ...declareOffset('x', 'Shadow X', 'style', DEFAULT_SHADOW.x, 40), bounds: [-200, 200] },
  { ...declareOffset('y', 'Shadow Y', 'style', DEFAULT_SHADOW.y, 40), bounds: [-200, 200] },
];

function assignOwner(owner: PropertyOwner, declarations: readonly PropertyDeclaration[]): PropertyDefinition[] {
  return declarations.map(declaration => ({
    ...declaration,
    owner,
    path: owner === 'layer' ? declaration.key : `${owner}.${declaration.key}`,
  }));
}

function listProperties(kind: LayerKind): PropertyDefinition[] {
  return [
    ...assignOwner('layer', COMMON_PROPERTIES),
    ...assignOwner('props', PROPS_BY_KIND[kind]),
    ...assignOwner('gradient', hasPaintEffects(kind) ? GRADIENT_PROPERTIES : []),
    ...assignOwner('shadow', hasPaintEffects(kind) ? SHADOW_PROPERTIES : []),
    ...assignOwner('layer', [VISIBILITY_PROPERTY]),
  ];
}

/** Every property of each kind, in display order. The schema, the compiler and the Editor's controls derive from it. */
export const LAYER_PROPERTIES: Readonly<Record<LayerKind, readonly PropertyDefinition[]>> = {
  text: listProperties('text'),
  shape: listProperties('shape'),
  bitmap: listProperties('bitmap'),
  icon: listProperties('icon'),
  progress: listProperties('progress'),
  group: listProperties('group'),
  series: listProperties('series'),
};

type PropertyRecord = Readonly<Record<string, PropertyValue>>;

/** Null for a gradient or shadow that the layer does not have. */
function getOwnerRecord(layer: Layer, owner: PropertyOwner): PropertyRecord | null {
  const record: unknown = owner === 'layer' ? layer : (layer as Partial<Record<PropertyOwner, unknown>>)[owner];
  return (record ?? null) as PropertyRecord | null;
}

const PROPERTIES_WITHOUT_EFFECTS = new Map(
  LAYER_KINDS.map(kind => [kind, LAYER_PROPERTIES[kind].filter(({ owner }) => owner === 'layer' || owner === 'props')]),
);

/** Leaves out the gradient's and the shadow's properties if the layer has neither, as most layers do. */
export function listLayerProperties(layer: Layer): readonly PropertyDefinition[] {
  const hasEffect = 'shadow' in layer && (layer.shadow !== null || layer.gradient !== null);
  return hasEffect ? LAYER_PROPERTIES[layer.kind] : (PROPERTIES_WITHOUT_EFFECTS.get(layer.kind) ?? []);
}

export function findProperty(kind: LayerKind, path: string): PropertyDefinition | null {
  return LAYER_PROPERTIES[kind].find(property => property.path === path) ?? null;
}

export function isPropertyApplicable(layer: Layer, property: PropertyDefinition): boolean {
  return getOwnerRecord(layer, property.owner) !== null && (property.appliesTo?.(layer) ?? true);
}

export function getApplicableProperties(layer: Layer): PropertyDefinition[] {
  return LAYER_PROPERTIES[layer.kind].filter(property => isPropertyApplicable(layer, property));
}

export function getPropertyValue(layer: Layer, property: PropertyDefinition): PropertyValue {
  return getOwnerRecord(layer, property.owner)?.[property.key] ?? property.defaultValue;
}

const EFFECT_DEFAULTS: Partial<Record<PropertyOwner, object>> = { gradient: DEFAULT_GRADIENT, shadow: DEFAULT_SHADOW };

/** Returns a copy of `layer`, or `layer` itself if it already has the value. */
export function setPropertyValue<Type extends Layer>(
  layer: Type,
  property: PropertyDefinition,
  value: PropertyValue,
): Type {
  const { owner, key } = property;
  const record = getOwnerRecord(layer, owner);
  if (record?.[key] === value) {
    return layer;
  }
  return owner === 'layer'
    ? { ...layer, [key]: value }
    : { ...layer, [owner]: { ...(record ?? EFFECT_DEFAULTS[owner]), [key]: value } };
}
