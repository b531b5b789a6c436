import { z } from 'zod';
import type { Template } from '../../types/template';
import { TEMPLATE_FORMAT_VERSION } from './createBlankTemplate';
import { layersSchema, variablesSchema } from './layerSchema';
import { flattenLayers } from './layerTree';
import { checkTemplateLimits, type TemplateLimitError } from './templateLimits';

export const MAX_TEMPLATE_SIDE_DP = 2000;

export type TemplateError =
  | TemplateLimitError
  /** `message` is shown to the user; `detail` names the invalid property. */
  | { readonly type: 'notTemplate'; readonly message: string; readonly detail: string }
  | { readonly type: 'newerVersion'; readonly message: string };

export type TemplateParseResult = { readonly template: Template } | { readonly error: TemplateError };

const sideSchema = z.number().min(1).max(MAX_TEMPLATE_SIDE_DP);

const structureSchema = z
  .object({
    id: z.string().min(1),
    name: z.string(),
    source: z.enum(['sample', 'user', 'theme']).default('user'),
    themeId: z.string().nullable().default(null),
    category: z.string().default(''),
    widthDp: sideSchema,
    heightDp: sideSchema,
    scaleMode: z.enum(['fit', 'adaptive', 'responsive']).default('fit'),
    variables: variablesSchema,
    layers: layersSchema,
    version: z.literal(TEMPLATE_FORMAT_VERSION).default(TEMPLATE_FORMAT_VERSION),
    updatedAt: z.string().default('1970-01-01T00:00:00.000Z'),
  })
  .transform((template, context) => {
    const layerIds = new Set<string>();
    for (const { id } of flattenLayers(template.layers)) {
      if (layerIds.has(id)) {
        context.addIssue({
          code: 'custom',
          path: ['layers'],
          message: `layer id must be unique, received "${id}" twice`,
        });
      }
      layerIds.add(id);
    }
    return template;
  });

/** Checks the limits, then validates the structure, applies defaults and sorts layers by `order`. */
export const templateSchema: z.ZodType<Template> = z
  .unknown()
  .superRefine((json, context) => {
    const error = checkTemplateLimits(json);
    if (error) {
      context.addIssue({ code: 'custom', message: error.message });
    }
  })
  .pipe(structureSchema);

const newerTemplateSchema = z.object({ version: z.number().gt(TEMPLATE_FORMAT_VERSION), layers: z.array(z.unknown()) });

export function parseTemplate(json: unknown): TemplateParseResult {
  if (newerTemplateSchema.safeParse(json).success) {
    return { error: { type: 'newerVersion', message: 'Update the app' } };
  }
  const limitError = checkTemplateLimits(json);
  if (limitError) {
    return { error: limitError };
  }
  const result = structureSchema.safeParse(json);
  if (result.success) {
    return { template: result.data };
  }
  const [issue] = result.error.issues;
  const detail = `${issue?.path.join('.') || 'template'}: ${issue?.message}`;
  return { error: { type: 'notTemplate', message: 'Not a template file', detail } };
}
