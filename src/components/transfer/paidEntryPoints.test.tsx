import { screen } from '@testing-library/react-native';
import { createTestRuntime, lapsePro, unlockPro } from '../../../test/support/createTestRuntime';
import { renderApp } from '../../../test/support/renderApp';
import { createTemplate } from '../../../test/support/templates';
import { EXAMPLE_THEME_ID, installFile, toJsonBytes, zipExampleTheme } from '../../../test/support/transfer';
import { pressButton } from '../../../test/support/userActions';

const PAYWALL_TEXT = 'Pay once. Keep it for good.';
const TEMPLATE = createTemplate([], { name: 'Kitchen' });
const TEMPLATE_FILE = toJsonBytes({ ...TEMPLATE, name: 'Received' });
const USER_TAB = ['TemplatePicker', { source: 'user' }];
const THEME_TAB = ['TemplatePicker', { source: 'theme' }];
const THEME_DETAIL = ['ThemeDetail', { themeId: EXAMPLE_THEME_ID }];

/** `paidText` is shown once the command has run. */
const ENTRY_POINTS = [
  {
    name: 'importing in Settings',
    route: ['Settings'],
    labels: [/^Import a design/],
    file: TEMPLATE_FILE,
    paidText: 'Received',
  },
  { name: 'exporting in Settings', route: ['Settings'], labels: [/^Export a design/], paidText: 'Kitchen' },
  {
    name: 'opening Themes with none installed',
    route: ['Settings'],
    labels: [/^Theme packages/],
    paidText: 'No themes yet',
  },
  {
    name: 'importing in the picker',
    route: USER_TAB,
    labels: ['Import a design'],
    file: TEMPLATE_FILE,
    paidText: 'Received',
  },
  {
    name: 'exporting in the picker',
    route: USER_TAB,
    labels: ['More for Kitchen', /^Export/],
    paidText: 'Exported “Kitchen”',
  },
  {
    name: 'installing a theme',
    route: ['ThemeBrowser'],
    labels: ['Install from a file'],
    file: zipExampleTheme(),
    paidText: 'Install',
  },
  { name: 'creating a theme', route: ['ThemeBrowser'], labels: [/^Create a theme/], paidText: 'Designs to include' },
  {
    name: 'updating a theme',
    route: THEME_DETAIL,
    labels: ['Theme options', /^Update from/],
    file: zipExampleTheme(),
    paidText: 'Update',
  },
  { name: 'applying a theme', route: THEME_DETAIL, labels: ['Apply theme'], paidText: 'Choose a design' },
  { name: 'opening a theme template', route: THEME_TAB, labels: ['Low sun'], paidText: 'Save' },
  {
    name: 'duplicating a theme template',
    route: THEME_TAB,
    labels: ['More for Low sun', /^Duplicate/],
    paidText: 'Copied to Mine',
  },
  {
    name: 'pinning a theme template',
    route: THEME_TAB,
    labels: ['More for Low sun', /^Add to home/],
    paidText: 'Add it from your home screen',
  },
];

async function openEntryPoint({ route, labels, file }, user) {
  const runtime = createTestRuntime();
  if (user !== 'free') await unlockPro(runtime);
  await runtime.repositories.templates.write(TEMPLATE);
  if (route === THEME_TAB || route === THEME_DETAIL) await installFile(runtime);
  if (user === 'lapsed') await lapsePro(runtime);
  if (file) runtime.services.documentPicker.queueFile({ name: 'file', bytes: file });
  jest.spyOn(runtime.services.widgetHost, 'requestPin').mockResolvedValue(false);
  await renderApp(runtime, ...route);
  for (const label of labels) await pressButton(label);
}

describe.each(ENTRY_POINTS)('$name', entryPoint => {
  test('works for a paid user', async () => {
    await openEntryPoint(entryPoint, 'paid');
    expect(await screen.findByText(entryPoint.paidText)).toBeOnTheScreen();
  });

  test.each(['free', 'lapsed'])('shows a %s user the paywall instead', async user => {
    await openEntryPoint(entryPoint, user);
    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(entryPoint.paidText)).toBeNull();
  });
});
