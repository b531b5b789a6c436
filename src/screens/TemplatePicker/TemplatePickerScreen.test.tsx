import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime, waitForRefresh } from '../../../test/support/createTestRuntime';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton, pressControl, typeText } from '../../../test/support/userActions';
import { createLayer } from '../../engine/template/createLayer';
import { getSampleTemplate } from '../../storage/sampleTemplates';

const USER_TEMPLATE = { ...getSampleTemplate('battery-ring'), id: 'kitchen', name: 'Kitchen', source: 'user' };

async function openUserTemplates(runtime = createTestRuntime(), template = USER_TEMPLATE) {
  await runtime.repositories.templates.write(template);
  await renderApp(runtime, 'TemplatePicker');
  await pressControl('tab', 'Mine');
  return runtime;
}

async function searchFor(query) {
  await pressButton('Search');
  await typeText('Search designs', query);
}

test('choosing a sample assigns it to the widget and opens the Editor', async () => {
  const runtime = createTestRuntime();
  const hostId = runtime.services.widgetHost.placeWidget();
  await renderApp(runtime);
  await pressButton('Battery ring');
  await screen.findByRole('button', { name: 'Save' });
  expect(await runtime.repositories.instances.readAll()).toMatchObject([{ hostId, templateId: 'battery-ring' }]);
});

test('a saved template is listed under Mine', async () => {
  await openUserTemplates();
  expect(screen.getByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
});

test('an empty Mine tab says how to fill it', async () => {
  await renderApp(createTestRuntime(), 'TemplatePicker');
  await pressControl('tab', 'Mine');
  expect(screen.getByText('Change a sample or start from Blank, then save it.')).toBeOnTheScreen();
});

test('a category shows only its templates', async () => {
  await renderApp(createTestRuntime(), 'TemplatePicker');
  await pressControl('radio', 'Calendar');
  expect(screen.getByRole('button', { name: 'Paper month' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Battery ring' })).toBeNull();
});

test('search ignores letter case and word order', async () => {
  await renderApp(createTestRuntime(), 'TemplatePicker');
  await searchFor(' MONTH paper');
  expect(screen.getByRole('button', { name: 'Paper month' })).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await renderApp(createTestRuntime(), 'TemplatePicker');
  await searchFor('zeppelin');
  expect(screen.getByText('No designs found')).toBeOnTheScreen();
});

test('a template that needs a location asks for one', async () => {
  const layers = [createLayer('text', 'temperature', { props: { text: '{wx.temp}' } })];
  await openUserTemplates(createTestRuntime(), { ...USER_TEMPLATE, layers });
  await pressButton('Kitchen');
  expect(await screen.findByText('Which place should it show?')).toBeOnTheScreen();
});

test('the question for a location can be skipped', async () => {
  const layers = [createLayer('text', 'temperature', { props: { text: '{wx.temp}' } })];
  await openUserTemplates(createTestRuntime(), { ...USER_TEMPLATE, layers });
  await pressButton('Kitchen');
  await pressButton('Not now');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('after a launcher restore, the previous template is offered first', async () => {
  const runtime = createTestRuntime();
  const { widgetHost } = runtime.services;
  widgetHost.restoreWidgetFromLauncher(await placeTemplate(runtime, USER_TEMPLATE), 57);
  await waitForRefresh(runtime);
  widgetHost.tapWidget(57);
  await renderApp(runtime);
  await screen.findByText('Your earlier widgets');
  expect(screen.getAllByRole('button', { name: /^(Kitchen|Blank)$/ })[0]).toHaveAccessibleName('Kitchen');
});

describe('template menu', () => {
  test('"Add to home screen" asks the launcher to place the template', async () => {
    const runtime = await openUserTemplates();
    const requestPin = jest.spyOn(runtime.services.widgetHost, 'requestPin');
    await pressButton('More for Kitchen');
    await pressButton(/^Add to home screen/);
    await waitFor(() => expect(requestPin).toHaveBeenCalledWith('kitchen', expect.anything(), expect.anything()));
  });

  test('a sample cannot be renamed or deleted', async () => {
    await renderApp(createTestRuntime(), 'TemplatePicker');
    await pressButton('More for Battery ring');
    await screen.findByRole('button', { name: /^Duplicate/ });
    expect(screen.queryByRole('button', { name: /^(Rename|Delete)/ })).toBeNull();
  });

  test('duplicating a sample stores a user copy', async () => {
    const runtime = createTestRuntime();
    await renderApp(runtime, 'TemplatePicker');
    await pressButton('More for Battery ring');
    await pressButton(/^Duplicate/);
    await screen.findByText('Copied to Mine');
    expect(await runtime.repositories.templates.readAll()).toMatchObject([
      { name: 'Battery ring copy', source: 'user' },
    ]);
  });

  test('a renamed template is listed under its new name', async () => {
    await openUserTemplates();
    await pressButton('More for Kitchen');
    await pressButton(/^Rename/);
    await typeText('Name', ' Hallway ');
    await pressButton('Rename');
    expect(await screen.findByRole('button', { name: 'Hallway' })).toBeOnTheScreen();
  });

  test('an unused template is deleted after confirmation', async () => {
    await openUserTemplates();
    await pressButton('More for Kitchen');
    await pressButton(/^Delete/);
    await pressButton('Delete');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Kitchen' })).toBeNull());
  });

  test('deleting the last template of the chosen category lists the other templates', async () => {
    const runtime = createTestRuntime();
    await runtime.repositories.templates.write({ ...USER_TEMPLATE, id: 'hall', name: 'Hall', category: 'Clocks' });
    await openUserTemplates(runtime);
    await pressControl('radio', 'Clocks');
    await pressButton('More for Hall');
    await pressButton(/^Delete/);
    await pressButton('Delete');
    expect(await screen.findByRole('button', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  test('a template in use cannot be deleted', async () => {
    const runtime = createTestRuntime();
    await placeTemplate(runtime, USER_TEMPLATE);
    await placeTemplate(runtime, USER_TEMPLATE);
    await openUserTemplates(runtime);
    await pressButton('More for Kitchen');
    expect(await screen.findByRole('button', { name: /Used by 2 widgets/ })).toBeDisabled();
  });
});
