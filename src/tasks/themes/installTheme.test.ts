import { strToU8 } from 'fflate';
import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { failFileStore } from '../../../test/support/failFileStore';
import { placeTemplate } from '../../../test/support/placeTemplate';
import {
  copyStoredFiles,
  drawTemplate,
  EXAMPLE_THEME_FILES,
  EXAMPLE_THEME_ID,
  exportFile,
  findTemplate,
  fromJsonBytes,
  installFile,
  toJsonBytes,
  zipExampleTheme,
} from '../../../test/support/transfer';
import { duplicateTemplate } from '../templates/templateLibrary';
import { exportTheme } from './exportTheme';
import { reconcileThemeContent } from './reconcileThemeContent';
import { removeTheme } from './removeTheme';

const LOW_SUN_PATH = 'templates/2-low-sun.json';
const changeJson = (path, changes) => ({
  [path]: toJsonBytes({ ...fromJsonBytes(EXAMPLE_THEME_FILES[path]), ...changes }),
});
/** Renames a template and changes the icon that it shows. */
const UPDATE_CHANGES = {
  ...changeJson(LOW_SUN_PATH, { name: 'Lower sun' }),
  ...changeJson('icon-sets/suns.json', { map: { 0: '0.png', 100: '0.png' } }),
};

async function createThemeRuntime() {
  const runtime = createTestRuntime();
  await installFile(runtime);
  return runtime;
}

async function readPlacedTemplate({ repositories }) {
  const [instance] = await repositories.instances.readAll();
  return repositories.templates.read(instance.templateId);
}

async function readThemeTemplates({ repositories }) {
  const theme = await repositories.themePackages.read(EXAMPLE_THEME_ID);
  return Promise.all(theme.templates.map(({ id }) => repositories.templates.read(id)));
}

describe('installation', () => {
  test('every template draws with all of its assets after a restart', async () => {
    const runtime = restartRuntime(await createThemeRuntime());
    const drawings = await Promise.all(
      (await readThemeTemplates(runtime)).map(template => drawTemplate(runtime, template)),
    );
    expect(drawings.map(({ missingAssets }) => missingAssets)).toEqual([[], [], []]);
  });

  test('fonts and icon sets are marked as the theme’s', async () => {
    const { fonts, iconSets } = (await createThemeRuntime()).repositories;
    expect([...(await fonts.readAll()), ...(await iconSets.readAll())].map(({ origin }) => origin)).toEqual([
      'theme',
      'theme',
    ]);
  });

  test('a template cannot take the id of a sample', async () => {
    const runtime = createTestRuntime();
    await installFile(runtime, zipExampleTheme(changeJson(LOW_SUN_PATH, { id: 'battery-ring' })));
    expect((await findTemplate(runtime, 'Low sun')).id).not.toBe('battery-ring');
  });

  test('an icon set cannot take the id of a bundled one', async () => {
    const { theme } = await installFile(
      createTestRuntime(),
      zipExampleTheme(changeJson('icon-sets/suns.json', { id: 'symbols' })),
    );
    expect(theme.iconSetIds).toEqual([expect.not.stringMatching(/^symbols$/)]);
  });

  test('a second theme with the same file names leaves the first as it was', async () => {
    const runtime = await createThemeRuntime();
    const template = await findTemplate(runtime, 'Low sun');
    const drawing = await drawTemplate(runtime, template);
    await installFile(runtime, zipExampleTheme({ ...UPDATE_CHANGES, ...changeJson('theme.json', { id: 'other' }) }));
    expect(await drawTemplate(restartRuntime(runtime), await runtime.repositories.templates.read(template.id))).toEqual(
      drawing,
    );
  });

  test('an exported template file in the package brings its embedded assets', async () => {
    const author = await createThemeRuntime();
    const bytes = await exportFile(author, await findTemplate(author, 'Horizon'));
    const runtime = createTestRuntime();
    await installFile(
      runtime,
      zipExampleTheme({ 'templates/1-horizon.json': bytes, 'bitmaps/sunset.jpg': null, 'fonts/Righteous.ttf': null }),
    );
    expect((await drawTemplate(runtime, await findTemplate(runtime, 'Horizon'))).missingAssets).toEqual([]);
  });
});

describe('update', () => {
  test('a placed widget follows its template to the new version', async () => {
    const runtime = await createThemeRuntime();
    await placeTemplate(runtime, await findTemplate(runtime, 'Low sun'));
    await installFile(runtime, zipExampleTheme(UPDATE_CHANGES));
    expect(await readPlacedTemplate(runtime)).toMatchObject({ name: 'Lower sun', source: 'theme' });
  });

  test('a placed template that the new version lacks becomes the user’s', async () => {
    const runtime = await createThemeRuntime();
    await placeTemplate(runtime, await findTemplate(runtime, 'Low sun'));
    await installFile(runtime, zipExampleTheme({ [LOW_SUN_PATH]: null }));
    expect(await readPlacedTemplate(runtime)).toMatchObject({ name: 'Low sun', source: 'user', themeId: null });
  });

  test('the previous version leaves no files behind', async () => {
    const runtime = await createThemeRuntime();
    const freshRuntime = createTestRuntime();
    await installFile(runtime, zipExampleTheme(UPDATE_CHANGES));
    await installFile(freshRuntime, zipExampleTheme(UPDATE_CHANGES));
    expect(copyStoredFiles(runtime).size).toBe(copyStoredFiles(freshRuntime).size);
  });

  test('a damaged asset changes nothing', async () => {
    const runtime = await createThemeRuntime();
    const files = copyStoredFiles(runtime);
    const result = await installFile(
      runtime,
      zipExampleTheme({ ...UPDATE_CHANGES, 'icon-sets/suns/75.png': strToU8('x') }),
    );
    expect(result.type).toBe('refused');
    expect(copyStoredFiles(runtime)).toEqual(files);
  });

  test('a full disk changes nothing', async () => {
    const runtime = await createThemeRuntime();
    const files = copyStoredFiles(runtime);
    runtime.services.fileStore.state.update({ isDiskFull: true });
    await expect(installFile(runtime, zipExampleTheme(UPDATE_CHANGES))).rejects.toThrow('ENOSPC');
    expect(copyStoredFiles(runtime)).toEqual(files);
  });

  test('an interruption at any step leaves one whole version and a working widget', async () => {
    const installed = await createThemeRuntime();
    await placeTemplate(installed, await findTemplate(installed, 'Low sun'));
    const { state } = installed.services.fileStore;
    const installedFiles = new Map(state.get().files);
    const update = zipExampleTheme(UPDATE_CHANGES);
    const outcomes = new Set();

    for (let step = 0, wasInterrupted = true; wasInterrupted; step++) {
      state.update({ files: new Map(installedFiles) });
      const interruption = failFileStore(installed.services.fileStore, 'processDeath', step);
      await installFile(restartRuntime(installed), update).catch(() => {});
      interruption.restore();
      wasInterrupted = interruption.hasFailed();

      const runtime = restartRuntime(installed);
      await reconcileThemeContent(runtime);
      const templates = await readThemeTemplates(runtime);
      outcomes.add(templates.map(({ name }) => name).join());
      for (const template of [templates[1], await readPlacedTemplate(runtime)]) {
        expect((await drawTemplate(runtime, template)).missingAssets).toEqual([]);
      }
      runtime.renderer.releaseAssets([]);
    }
    expect([...outcomes]).toEqual(['Horizon,Low sun,Warm evening', 'Horizon,Lower sun,Warm evening']);
  }, 60_000);
});

describe.each([
  ['an update', runtime => installFile(runtime, zipExampleTheme(UPDATE_CHANGES))],
  ['a removal', runtime => removeTheme(runtime, EXAMPLE_THEME_ID)],
])('%s', (_, changeTheme) => {
  test('leaves the pixels of a user copy unchanged', async () => {
    const runtime = await createThemeRuntime();
    await duplicateTemplate(runtime, await findTemplate(runtime, 'Low sun'));
    const copy = await findTemplate(runtime, 'Low sun copy');
    const drawing = await drawTemplate(runtime, copy);
    await changeTheme(runtime);
    expect(await drawTemplate(restartRuntime(runtime), copy)).toEqual(drawing);
  });
});

describe('removal', () => {
  test('an unused theme leaves no files', async () => {
    const runtime = await createThemeRuntime();
    await removeTheme(runtime, EXAMPLE_THEME_ID);
    expect([...copyStoredFiles(runtime).keys()]).toEqual([]);
  });

  test('a placed widget keeps its pixels', async () => {
    const runtime = await createThemeRuntime();
    await placeTemplate(runtime, await findTemplate(runtime, 'Low sun'));
    const drawing = await drawTemplate(runtime, await readPlacedTemplate(runtime));
    await removeTheme(runtime, EXAMPLE_THEME_ID);
    const restarted = restartRuntime(runtime);
    expect(await drawTemplate(restarted, await readPlacedTemplate(restarted))).toEqual(drawing);
  });

  test('nothing is removed while the package’s record is unreadable', async () => {
    const runtime = await createThemeRuntime();
    await runtime.services.fileStore.writeText(`themes/${EXAMPLE_THEME_ID}.json`, '{');
    const files = copyStoredFiles(runtime);
    await reconcileThemeContent(restartRuntime(runtime));
    expect(copyStoredFiles(runtime)).toEqual(files);
  });
});

describe('a package created in the app', () => {
  async function createPackage(author, templates, name = 'Evenings') {
    await exportTheme(author, { name, author: 'Åsa', templates });
    return author.services.documentPicker.savedFiles.at(-1).bytes;
  }

  test.each(['Horizon', 'Low sun'])('draws %s identically on a fresh install', async name => {
    const author = await createThemeRuntime();
    const runtime = createTestRuntime();
    await installFile(runtime, await createPackage(author, await readThemeTemplates(author)));
    expect(await drawTemplate(runtime, await findTemplate(runtime, name))).toEqual(
      await drawTemplate(author, await findTemplate(author, name)),
    );
  });

  test('updates an earlier one of the same name and author', async () => {
    const author = await createThemeRuntime();
    const templates = await readThemeTemplates(author);
    const runtime = createTestRuntime();
    await installFile(runtime, await createPackage(author, templates));
    await installFile(runtime, await createPackage(author, templates.slice(0, 1), 'evenings '));
    expect(await runtime.repositories.themePackages.readAll()).toMatchObject([{ author: 'Åsa', templates: [{}] }]);
  });
});
