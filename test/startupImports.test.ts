import { existsSync, readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '..');
const STATIC_IMPORT_PATTERN = /^import (?!type )(?:[^';]* from )?'([^']+)';/gm;
const UI_MODULE_PATTERN = /^src\/(App|screens\/|components\/|hooks\/|store\/)/;
const UI_PACKAGE_PATTERN =
  /navigation|react-native-screens|react-redux|bottom-sheet|google-mobile-ads|react-native-iap/;

/** Adds the files and packages that evaluating `path` evaluates. A dynamic import is not followed. */
function collectImports(path: string, modules: Set<string>) {
  modules.add(relative(ROOT_DIRECTORY, path));
  for (const [, specifier] of readFileSync(path, 'utf8').matchAll(STATIC_IMPORT_PATTERN)) {
    if (!specifier.startsWith('.')) {
      modules.add(specifier);
      continue;
    }
    const importedPath = ['.ts', '.tsx']
      .map(extension => resolve(dirname(path), specifier + extension))
      .find(existsSync);
    if (importedPath && !modules.has(relative(ROOT_DIRECTORY, importedPath))) collectImports(importedPath, modules);
  }
  return modules;
}

const startupModules = [...collectImports(resolve(ROOT_DIRECTORY, 'index.js'), new Set())];

test('the entry point imports the refresh task', () => {
  expect(startupModules).toContain('src/tasks/refresh/createWidgetRefresher.ts');
});

test('the entry point imports no screen, navigation, ads or billing module', () => {
  expect(startupModules.filter(name => UI_MODULE_PATTERN.test(name) || UI_PACKAGE_PATTERN.test(name))).toEqual([]);
});
