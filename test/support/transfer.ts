import { strFromU8, strToU8, zipSync } from 'fflate';
import { readDirectoryFiles } from '../../dev/tools/readDirectoryFiles';
import { compileTemplate } from '../../src/engine/template/compileTemplate';
import { installTheme, readThemeArchive } from '../../src/tasks/themes/installTheme';
import { exportTemplate } from '../../src/tasks/transfer/exportTemplate';
import { importTemplate, readTemplateFile } from '../../src/tasks/transfer/importTemplate';
import type { Template } from '../../src/types/template';
import type { TestRuntime } from './createTestRuntime';
import path from 'node:path';

export const EXAMPLE_THEME_ID = 'inlay.sunset-drive';
export const EXAMPLE_THEME_FILES = readDirectoryFiles(path.join(__dirname, '../../dev/exampleTheme'));

export const toJsonBytes = (json: unknown) => strToU8(JSON.stringify(json));
export const fromJsonBytes = (bytes: Uint8Array) => JSON.parse(strFromU8(bytes));

/** The example theme as a ZIP. A null in `changes` removes that entry. */
export function zipExampleTheme(changes: Record<string, Uint8Array | null> = {}) {
  const entries = Object.entries({ ...EXAMPLE_THEME_FILES, ...changes });
  return zipSync(Object.fromEntries(entries.filter(([, bytes]) => bytes !== null)));
}

async function pickBytes({ services }: TestRuntime, bytes: Uint8Array) {
  services.documentPicker.queueFile({ name: 'file', bytes });
  return services.documentPicker.pickDocument();
}

export async function importFile(runtime: TestRuntime, bytes: Uint8Array, mapping = new Map()) {
  const result = await readTemplateFile(await pickBytes(runtime, bytes));
  return result.type === 'read' ? importTemplate(runtime, result.file, mapping) : result;
}

export async function installFile(runtime: TestRuntime, bytes = zipExampleTheme(), mapping = new Map()) {
  const result = await readThemeArchive(await pickBytes(runtime, bytes));
  return result.type === 'read' ? installTheme(runtime, result.archive, mapping) : result;
}

export async function exportFile(runtime: TestRuntime, template: Template) {
  expect(await exportTemplate(runtime, template)).toEqual({ type: 'saved' });
  return runtime.services.documentPicker.savedFiles.at(-1).bytes;
}

export async function findTemplate({ repositories }: TestRuntime, name: string) {
  return (await repositories.templates.readAll()).find(template => template.name === name);
}

/** A copy of every stored file, for comparing before and after. */
export function copyStoredFiles({ services }: TestRuntime) {
  return new Map(
    [...services.fileStore.state.get().files].map(([filePath, bytes]) => [filePath, strFromU8(bytes, true)]),
  );
}

export async function drawTemplate({ renderer, snapshotReader }: TestRuntime, template: Template) {
  const snapshot = await snapshotReader.readSnapshot(compileTemplate(template).dependencies);
  const scene = await renderer.loadScene(template, snapshot, {
    widthDp: template.widthDp,
    heightDp: template.heightDp,
  });
  return { missingAssets: scene.missingAssets, pngBase64: renderer.encodeScene(scene, 0.5) };
}
