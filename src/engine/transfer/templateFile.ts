import { Base64 } from 'js-base64';
import { z } from 'zod';
import { DEFAULT_TEMPLATE_NAME } from '../../constants/defaultTemplateName';
import { MAX_TEMPLATE_FILE_BYTES } from '../../constants/limits';
import type { Template } from '../../types/template';
import type { BundleFile, Refusal, TemplateFile } from '../../types/transfer';
import { parseTemplate } from '../template/templateSchema';
import { decodeJson, encodeJson, validateJson } from './jsonFiles';
import { RefusalError, REFUSALS } from './refusals';

const MAX_EMBEDDED_ASSET_COUNT = 2000;

const idSchema = z.string().min(1).max(255);

export const bundleIconSetSchema = z.object({
  id: idSchema,
  name: idSchema,
  type: z.enum(['ttf', 'png']),
  mode: z.enum(['static', 'weather', 'battery', 'moon']),
  fontId: idSchema.nullable().default(null),
  map: z.record(z.string(), z.string()),
});

const createListSchema = <Item>(itemSchema: z.ZodType<Item>): z.ZodDefault<z.ZodArray<z.ZodType<Item>>> =>
  z.array(itemSchema).max(MAX_EMBEDDED_ASSET_COUNT).default([]);

const embeddedAssetsSchema = z.object({
  assets: z
    .object({
      fonts: createListSchema(z.object({ id: idSchema, name: idSchema, data: z.string() })),
      bitmaps: createListSchema(z.object({ file: idSchema, data: z.string() })),
      iconSets: createListSchema(bundleIconSetSchema),
    })
    .prefault({}),
});

function createEmbeddedFile(id: string, base64: string): BundleFile {
  return {
    id,
    async readBytes() {
      try {
        return Base64.toUint8Array(base64);
      } catch {
        throw new RefusalError(REFUSALS.invalidAsset, `${id}: data must be base64`);
      }
    },
  };
}

function validateTemplate(json: unknown, refusal: Refusal): Template {
  const result = parseTemplate(json);
  if ('template' in result) return result.template;
  const { error } = result;
  if (error.type === 'newerVersion') throw new RefusalError(REFUSALS.newerVersion);
  if (error.type === 'limit') throw new RefusalError({ title: 'This design is too big', message: `${error.message}.` });
  throw new RefusalError(refusal, error.detail);
}

export function checkTemplateFileSize(byteCount: number): void {
  if (byteCount > MAX_TEMPLATE_FILE_BYTES) throw new RefusalError(REFUSALS.templateFileSize);
}

function validateTemplateFile(json: unknown, refusal: Refusal): TemplateFile {
  const template = validateTemplate(json, refusal);
  const { fonts, bitmaps, iconSets } = validateJson(json, embeddedAssetsSchema, refusal).assets;
  return {
    template: template.name.trim() === '' ? { ...template, name: DEFAULT_TEMPLATE_NAME } : template,
    assets: {
      fonts: fonts.map(({ id, name, data }) => ({ ...createEmbeddedFile(id, data), name })),
      bitmaps: bitmaps.map(({ file, data }) => createEmbeddedFile(file, data)),
      iconSets,
    },
  };
}

/** Throws a `RefusalError`: `refusal` if the content is not a template. */
export function decodeTemplateFile(bytes: Uint8Array, refusal: Refusal = REFUSALS.notTemplate): TemplateFile {
  return validateTemplateFile(decodeJson(bytes, refusal), refusal);
}

/** Throws a `RefusalError` rather than return a file that `decodeTemplateFile` or the size limit would refuse. */
export async function encodeTemplateFile({ template, assets }: TemplateFile): Promise<Uint8Array> {
  let embeddedLength = 0;
  async function readBase64(file: BundleFile): Promise<string> {
    const base64 = Base64.fromUint8Array(await file.readBytes());
    embeddedLength += base64.length;
    checkTemplateFileSize(embeddedLength);
    return base64;
  }

  const fonts = [];
  for (const font of assets.fonts) fonts.push({ id: font.id, name: font.name, data: await readBase64(font) });
  const bitmaps = [];
  for (const bitmap of assets.bitmaps) bitmaps.push({ file: bitmap.id, data: await readBase64(bitmap) });

  const json = { ...template, source: 'user', themeId: null, assets: { fonts, bitmaps, iconSets: assets.iconSets } };
  validateTemplateFile(json, { title: 'This design can’t be exported', message: 'Part of it isn’t valid.' });
  const bytes = encodeJson(json);
  checkTemplateFileSize(bytes.length);
  return bytes;
}
