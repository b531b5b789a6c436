import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Scene } from '../../src/engine/layout/scene';
import { MAX_TEMPLATE_SIDE_DP, parseTemplate } from '../../src/engine/template/templateSchema';
import type { WidgetSize } from '../../src/types/geometry';
import type { Template } from '../../src/types/template';
import { getErrorMessage } from '../../src/utils/getErrorMessage';
import { loadSkia } from '../fakes/loadSkia';
import { createRuntimeFromState } from './createRuntimeFromState';
import { readJsonFile } from './readJsonFile';

const DENSITY = 3;
const USAGE = 'Usage: npm run -s render -- TEMPLATE.json --output FRAME.png [--state STATE.json] [--size 360x180]';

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

async function renderTemplateFile(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' }, state: { type: 'string' }, size: { type: 'string' } },
  });
  const [templatePath] = positionals;
  if (templatePath === undefined || positionals.length > 1 || options.output === undefined) {
    throw new Error(USAGE);
  }

  const template = await readTemplate(templatePath);
  const size = options.size === undefined ? template : parseSize(options.size);
  const state = options.state === undefined ? { nowUtc: new Date().toISOString() } : await readJsonFile(options.state);
  const { runtime, snapshot, variables } = await createRuntimeFromState(state, await loadSkia());

  // A variable of the state replaces the template's variable of the same name.
  const findOverride = (name: string): (typeof variables)[number] | undefined =>
    variables.find(variable => variable.name.toLowerCase() === name.toLowerCase());
  const allVariables = [...variables, ...template.variables.filter(({ name }) => !findOverride(name))];

  const scene = await runtime.renderer.loadScene({ ...template, variables: allVariables }, snapshot, size);
  printDiagnostics(scene);
  await writeFile(options.output, runtime.renderer.encodeScene(scene, DENSITY), 'base64');
}

renderTemplateFile().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
