import { screen } from '@testing-library/react-native';
import { createTestRuntime, lapsePro, unlockPro } from '../../../test/support/createTestRuntime';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { renderApp } from '../../../test/support/renderApp';
import { createTemplate } from '../../../test/support/templates';
import { EXAMPLE_THEME_ID, findTemplate, installFile, zipExampleTheme } from '../../../test/support/transfer';
import { pressButton, pressControl, typeText } from '../../../test/support/userActions';

async function createPaidRuntime({ hasTheme = false } = {}) {
  const runtime = createTestRuntime();
  await unlockPro(runtime);
  if (hasTheme) await installFile(runtime);
  return runtime;
}

async function choosePackage(runtime, bytes = zipExampleTheme()) {
  runtime.services.documentPicker.queueFile({ name: 'Sunset.ZIP', bytes });
  await renderApp(runtime, 'ThemeBrowser');
  await pressButton('Install from a file');
  return runtime;
}

async function openExampleTheme(runtime) {
  await renderApp(runtime, 'ThemeDetail', { themeId: EXAMPLE_THEME_ID });
  return runtime;
}

test('an installed package is listed with its content', async () => {
  await choosePackage(await createPaidRuntime());
  await pressButton('Install');
  expect(screen.getByRole('button', { name: 'Sunset Drive' })).toHaveTextContent(/3 designs · 1 font · 1 icon set/);
});

test.each(['Install', 'Cancel'])('the picked file is released after %s', async label => {
  const runtime = await choosePackage(await createPaidRuntime());
  await pressButton(label);
  expect(runtime.services.documentPicker.getOpenDocumentCount()).toBe(0);
});

test('the review of an update names the package that it replaces', async () => {
  await choosePackage(await createPaidRuntime({ hasTheme: true }));
  expect(screen.getByText('Replaces “Sunset Drive” by Inlay')).toBeOnTheScreen();
});

test('a refused package shows the cause', async () => {
  await choosePackage(await createPaidRuntime(), zipExampleTheme({ 'theme.json': null }));
  expect(screen.getByText('Not a theme package')).toBeOnTheScreen();
});

test('applying a theme opens its templates in the Template picker', async () => {
  await openExampleTheme(await createPaidRuntime({ hasTheme: true }));
  await pressButton('Apply theme');
  expect(screen.getByRole('tab', { name: 'Themes' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Horizon' })).toBeOnTheScreen();
});

describe('after a lapse', () => {
  test('a placed theme template is still drawn', async () => {
    const runtime = await createPaidRuntime({ hasTheme: true });
    const hostId = await placeTemplate(runtime, await findTemplate(runtime, 'Low sun'));
    await lapsePro(runtime);
    runtime.device.update({ battery: { ...runtime.device.get().battery, percent: 13 } });
    await renderApp(runtime, 'ThemeBrowser');
    await runtime.widgetRefresher.waitUntilIdle();
    expect(runtime.services.widgetHost.getWidget(hostId).frame.description).toContain('13%');
  });

  test('a package can still be removed', async () => {
    const runtime = await createPaidRuntime({ hasTheme: true });
    await lapsePro(runtime);
    await openExampleTheme(runtime);
    await pressButton('Theme options');
    await pressButton(/^Remove/);
    await pressButton('Remove theme');
    expect(await runtime.repositories.themePackages.readAll()).toEqual([]);
  });
});

describe('creating a theme', () => {
  async function saveTheme(name) {
    const runtime = await createPaidRuntime();
    await runtime.repositories.templates.write(createTemplate([], { id: 'kitchen', name: 'Kitchen' }));
    await runtime.repositories.templates.write(createTemplate([], { id: 'hall', name: 'Hall' }));
    await renderApp(runtime, 'ThemeBrowser');
    await pressButton(/^Create a theme/);
    await typeText('Theme name', name);
    await pressControl('switch', 'Include Kitchen');
    await pressButton('Save with 1 design');
    return runtime.services.documentPicker.savedFiles;
  }

  test('saves a package of the chosen templates', async () => {
    const [{ bytes }] = await saveTheme('Home');
    const runtime = createTestRuntime();
    await installFile(runtime, bytes);
    expect(await runtime.repositories.templates.readAll()).toMatchObject([{ name: 'Kitchen' }]);
  });

  test('needs a name', async () => {
    expect(await saveTheme(' ')).toEqual([]);
    expect(screen.getByText('Give the theme a name.')).toBeOnTheScreen();
  });
});
