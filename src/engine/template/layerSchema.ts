import { z } from 'zod';
import type { Layer, LayerKind } from '../../types/layer';
import type { TemplateVariable } from '../../types/templateVariable';
import { hasPaintEffects, LAYER_KINDS, LAYER_PROPERTIES } from './layerProperties';
import { IDENTIFIER_PATTERN, type PropertyDefinition, type PropertyOwner } from './propertyDefinition';

export const actionSchema = z.object({
  type: z.enum(['openApp', 'openCalendar', 'refresh', 'automationTask']),
  target: z.string().default(''),
});

export const variablesSchema: z.ZodType<readonly TemplateVariable[]> = z
  .array(
    z
      .object({
        name: z.string().regex(IDENTIFIER_PATTERN),
        label: z.string().optional(),
        type: z.enum(['color', 'number', 'text', 'font', 'boolean', 'date', 'location', 'formula']).default('formula'),
        value: z.union([z.string(), z.number(), z.boolean()]).default(''),
        min: z.number().optional(),
        max: z.number().optional(),
      })
      .transform(variable => ({ ...variable, label: variable.label ?? variable.name })),
  )
  .default([]);

function createPropertySchema(property: PropertyDefinition): z.ZodType {
  switch (property.type) {
    case 'number':
      return z.union([z.number(), z.string()]).default(property.defaultValue);
    case 'boolean':
      return z.union([z.boolean(), z.string()]).default(property.defaultValue);
    case 'enum':
      return z.enum(property.options.map(option => option.value)).default(property.defaultValue);
    case 'identifier':
      return z.string().regex(IDENTIFIER_PATTERN).default(property.defaultValue);
    case 'text':
      return z.union([z.string(), z.number().transform(String)]).default(property.defaultValue);
    default:
      return z.string().default(property.defaultValue);
  }
}

function createShape(kind: LayerKind, owner: PropertyOwner): Record<string, z.ZodType> {
  const properties = LAYER_PROPERTIES[kind].filter(property => property.owner === owner);
  return Object.fromEntries(properties.map(property => [property.key, createPropertySchema(property)]));
}

function createLayerSchema(kind: LayerKind): z.ZodObject {
  const isContainer = kind === 'group' || kind === 'series';
  return z.object({
    id: z.string().min(1),
    kind: z.literal(kind),
    name: z.string().default(''),
    order: z.number().optional(),
    isHidden: z.boolean().default(false),
    tapAction: actionSchema.nullable().default(null),
    ...createShape(kind, 'layer'),
    ...(hasPaintEffects(kind) && {
      gradient: z.object(createShape(kind, 'gradient')).nullable().default(null),
      shadow: z.object(createShape(kind, 'shadow')).nullable().default(null),
    }),
    ...(isContainer && { variables: variablesSchema }),
    props: z
      .object({
        ...createShape(kind, 'props'),
        ...(isContainer && { children: z.lazy(() => layersSchema).default([]) }),
      })
      .prefault({}),
  });
}

/** Sorts by `order`, which defaults to the array index, then renumbers from 0. */
function sortLayers(layers: readonly Record<string, unknown>[]): Layer[] {
  return layers
    .map((layer, index) => ({ layer, index, order: (layer.order as number | undefined) ?? index }))
    .sort((first, second) => first.order - second.order || first.index - second.index)
    .map(({ layer }, order) => ({ ...layer, order }) as Layer);
}

/** Recursive: check the limits first, as `templateSchema` does. */
export const layersSchema: z.ZodType<readonly Layer[]> = z
  .array(z.discriminatedUnion('kind', LAYER_KINDS.map(createLayerSchema) as [z.ZodObject, ...z.ZodObject[]]))
  .transform(sortLayers);
