import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createLayer } from '../src/engine/template/createLayer';
import { createTestRuntime, type TestRuntime } from './support/createTestRuntime';
import { createRectangle, createTemplateWith } from './support/editingFixtures';
import { placeTemplate } from './support/placeTemplate';
import { renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

// The missing font makes the title's properties offer the Fonts screen.
const TEMPLATE = createTemplateWith([
  createRectangle('Card'),
  createLayer('text', 'title', { name: 'Title', props: { text: 'Hi', font: 'lost' } }),
]);

let runtime: TestRuntime;
let hostId: number;
let otherHostId: number;
let backListeners: (() => boolean)[];

beforeEach(async () => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners = [listener, ...backListeners];
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
  runtime = createTestRuntime();
  otherHostId = await placeTemplate(runtime, { ...TEMPLATE, id: 'other', name: 'Other' });
  hostId = await placeTemplate(runtime, TEMPLATE);
  await renderApp(runtime);
  await tapWidget(hostId);
  await pressButton('Hide Card');
});

/** As on Android, the newest listener runs first, and one that returns true ends the event. */
const pressHardwareBack = () => act(async () => void backListeners.some(listener => listener()));
const tapWidget = (id: number) => act(async () => runtime.services.widgetHost.tapWidget(id));
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

async function openFontsFromProperties() {
  await pressButton(/^Title, /);
  await pressButton('Open Fonts');
  await screen.findByRole('heading', { name: 'Fonts' });
}

describe('Back', () => {
  test('closes the properties without leaving the Editor', async () => {
    await pressButton(/^Title, /);
    await pressHardwareBack();
    expect(screen.getByRole('tab', { name: 'Layers' })).toBeOnTheScreen();
    expect(queryHeading('Discard your changes?')).toBeNull();
  });

  test('asks before it discards changes', async () => {
    await pressHardwareBack();
    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaves a screen that covers the properties, which stay open', async () => {
    await openFontsFromProperties();
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Rename Title' })).toBeOnTheScreen();
  });
});

describe('a widget tap over unsaved changes', () => {
  test('keeps them without asking if it is the edited widget', async () => {
    await tapWidget(hostId);
    expect(queryHeading('Discard your changes?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show Card' })).toBeOnTheScreen();
  });

  test('can be declined, which leaves an open sheet as it was', async () => {
    await pressButton('More for Card');
    await tapWidget(otherHostId);
    await pressButton('Keep editing');
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  test('can save them, and opens the tapped widget without the sheet that was open', async () => {
    await pressButton('More for Card');
    await tapWidget(otherHostId);
    await pressButton('Save and leave');
    await screen.findByRole('heading', { name: 'Other' });
    expect(screen.queryByRole('button', { name: 'Duplicate' })).toBeNull();
    expect((await runtime.repositories.templates.read(TEMPLATE.id))?.layers[0].isHidden).toBe(true);
  });

  test('asks while another screen covers the Editor', async () => {
    await openFontsFromProperties();
    await tapWidget(otherHostId);
    // The prompt has a window of its own on Android, but is a child of the covered screen here.
    expect(screen.getByText('Discard your changes?', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

test('after a render error in the Editor, the Widget list offers the unsaved changes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const buildScene = jest.spyOn(runtime.renderer, 'buildScene').mockImplementation(() => {
    throw new Error('layout failed');
  });
  await pressButton('Hide Title');
  buildScene.mockRestore();

  await pressButton('Back to your widgets');
  await pressButton('Continue editing');

  expect(await screen.findByRole('button', { name: 'Show Title' })).toBeOnTheScreen();
});
