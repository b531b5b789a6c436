import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Scene } from '../../src/engine/layout/scene';
import { compileTemplate } from '../../src/engine/template/compileTemplate';
import { MAX_TEMPLATE_SIDE_DP, parseTemplate } from '../../src/engine/template/templateSchema';
import { applyExampleData } from '../../src/engine/variables/exampleData';
import type { WidgetSize } from '../../src/types/geometry';
import type { Template } from '../../src/types/template';
import type { TemplateVariable } from '../../src/types/templateVariable';
import { getErrorMessage } from '../../src/utils/getErrorMessage';
import { loadSkia } from '../fakes/loadSkia';
import { createRuntimeFromState } from './createRuntimeFromState';
import { drawGallery } from './drawGallery';
import { readJsonFile } from './readJsonFile';

const DENSITY = 3;
const USAGE =
  'Usage: npm run -s render -- TEMPLATE.json... --output FRAME.png [--state STATE.json] [--size 360x180] [--examples]';

async function readTemplate(path: string): Promise<Template> {
  const result = parseTemplate(await readJsonFile(path, 'Not a template file'));
  if ('error' in result) {
    const { error } = result;
    throw new Error(`${path}: ${error.message}${error.type === 'notTemplate' ? ` (${error.detail})` : ''}`);
  }
  return result.template;
}

function parseSize(text: string): WidgetSize {
  const [widthDp = 0, heightDp = 0] = /^(\d+)\s*[x×]\s*(\d+)$/i.exec(text)?.slice(1).map(Number) ?? [];
  if (Math.min(widthDp, heightDp) < 1 || Math.max(widthDp, heightDp) > MAX_TEMPLATE_SIDE_DP) {
    throw new Error(`--size must be WIDTHxHEIGHT, each from 1 to ${MAX_TEMPLATE_SIDE_DP} dp, received "${text}"`);
  }
  return { widthDp, heightDp };
}

function printDiagnostics({ diagnostics, missingAssets }: Scene): void {
  for (const { layerId, property, error } of diagnostics) {
    const suggestion = error.suggestion === null ? '' : ` (did you mean ${error.suggestion}?)`;
    console.error(
      `${layerId ?? 'template'} ${property}, character ${error.startIndex + 1}: ${error.message}${suggestion}`,
    );
  }
  for (const { layerId, type, id } of missingAssets) {
    console.error(`${layerId}: missing ${type} "${id}"`);
  }
}

/** A variable of `overrides` replaces the template's variable of the same name. */
function overrideVariables(template: Template, overrides: readonly TemplateVariable[]): Template {
  const overriddenNames = new Set(overrides.map(({ name }) => name.toLowerCase()));
  const keptVariables = template.variables.filter(({ name }) => !overriddenNames.has(name.toLowerCase()));
  return { ...template, variables: [...overrides, ...keptVariables] };
}

async function renderTemplateFiles(): Promise<void> {
  const { values: options, positionals: templatePaths } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      state: { type: 'string' },
      size: { type: 'string' },
      examples: { type: 'boolean' },
    },
  });
  if (templatePaths.length === 0 || options.output === undefined) {
    throw new Error(USAGE);
  }

  const templates = await Promise.all(templatePaths.map(readTemplate));
  const size = options.size === undefined ? null : parseSize(options.size);
  const state = options.state === undefined ? { nowUtc: new Date().toISOString() } : await readJsonFile(options.state);
  const skia = await loadSkia();
  const { runtime, snapshot, variables } = await createRuntimeFromState(state, skia);

  const scenes = await Promise.all(
    templates.map(original => {
      const template = overrideVariables(original, variables);
      const data = options.examples ? applyExampleData(snapshot, compileTemplate(template).dependencies) : { snapshot };
      return runtime.renderer.loadScene(template, data.snapshot, size ?? template);
    }),
  );
  scenes.forEach(printDiagnostics);
  const [firstScene] = scenes;
  const pngBase64 =
    firstScene && scenes.length === 1
      ? runtime.renderer.encodeScene(firstScene, DENSITY)
      : drawGallery(skia, runtime.renderer, scenes);
  await writeFile(options.output, pngBase64, 'base64');
}

renderTemplateFiles().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
