import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createRectangle, createTemplateWith } from '../../../test/support/editingFixtures';
import { openEditor, placeAndEdit, saveTemplate } from '../../../test/support/editorScreen';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { createLayer } from '../../engine/template/createLayer';

const template = createTemplateWith([createRectangle('Card')]);

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

const waitForWidgetList = () => screen.findByRole('button', { name: 'New widget' });
const readStoredLayers = async () => (await runtime.repositories.templates.read(template.id))?.layers;

test('a sample opens on its Customise tab', async () => {
  await openEditor(runtime, 'glance');
  expect(screen.getByRole('tab', { name: 'Customise' })).toBeSelected();
});

test('Blank opens on the Layers tab with the next step', async () => {
  await openEditor(runtime, null);
  expect(screen.getByText('Add your first layer')).toBeOnTheScreen();
});

test('a template that no longer exists offers another', async () => {
  await renderApp(runtime, 'Editor', { templateId: 'deleted' });
  expect(await screen.findByRole('button', { name: 'Choose another design' })).toBeOnTheScreen();
});

test('a missing font is named in a notice', async () => {
  await placeAndEdit(runtime, createTemplateWith([createLayer('text', 'a', { props: { text: 'Hi', font: 'lost' } })]));
  await pressButton('Font missing');
  expect(screen.getByText(/“lost” is missing/)).toBeOnTheScreen();
});

test('unavailable weather is marked as example data', async () => {
  await openEditor(runtime, 'glance');
  expect(screen.getByRole('button', { name: 'Example data' })).toBeOnTheScreen();
});

test('undo and redo step through an edit', async () => {
  await placeAndEdit(runtime, template);
  await pressButton('Hide Card');
  await pressButton('Undo');
  expect(screen.getByText('2 × 1 · Saved')).toBeOnTheScreen();
  await pressButton('Redo');
  expect(screen.getByRole('button', { name: 'Show Card' })).toBeOnTheScreen();
});

describe('leaving', () => {
  test('without changes asks nothing and releases the assets', async () => {
    const releaseAssets = jest.spyOn(runtime.widgetRefresher, 'releaseUnplacedAssets');
    await placeAndEdit(runtime, template);
    await pressButton('Back');
    await waitForWidgetList();
    expect(releaseAssets).toHaveBeenCalled();
  });

  describe('with unsaved changes', () => {
    let otherHostId: number;
    beforeEach(async () => {
      otherHostId = await placeTemplate(runtime, { ...template, id: 'other', name: 'Other' });
      await placeAndEdit(runtime, template);
      await pressButton('Hide Card');
    });

    test('can be cancelled', async () => {
      await pressButton('Back');
      await pressButton('Keep editing');
      expect(screen.getByText('2 × 1 · Edited')).toBeOnTheScreen();
    });

    test('can discard them', async () => {
      await pressButton('Back');
      await pressButton('Discard changes');
      await waitForWidgetList();
      expect(await readStoredLayers()).toEqual(template.layers);
      expect(await runtime.repositories.drafts.readAll()).toEqual([]);
    });

    test('can save them', async () => {
      await pressButton('Back');
      await pressButton('Save and leave');
      await waitForWidgetList();
      expect(await readStoredLayers()).toMatchObject([{ isHidden: true }]);
    });

    test('for a tapped widget asks first, then opens that widget', async () => {
      act(() => runtime.services.widgetHost.tapWidget(otherHostId));
      await pressButton('Discard changes');
      expect(await screen.findByRole('heading', { name: 'Other' })).toBeOnTheScreen();
    });
  });
});

describe('saving', () => {
  test('a template that two widgets use asks where it should change', async () => {
    await placeTemplate(runtime, template);
    await placeAndEdit(runtime, template);
    await pressButton('Hide Card');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'All 2 widgets' })).toBeOnTheScreen();
    await pressButton('Only this widget');
    expect(await screen.findByRole('heading', { name: 'Design 2' })).toBeOnTheScreen();
    expect(await readStoredLayers()).toEqual(template.layers);
  });

  test('a new template twice stores one copy', async () => {
    await openEditor(runtime, null);
    await saveTemplate();
    await pressButton('Hide Background');
    await saveTemplate();
    expect(await runtime.repositories.templates.readAll()).toMatchObject([{ layers: [{ isHidden: true }] }]);
  });

  test('on a full disk says why, and keeps the draft for a retry', async () => {
    await placeAndEdit(runtime, template);
    await pressButton('Hide Card');
    runtime.services.fileStore.state.update({ isDiskFull: true });
    await pressButton('Save');
    expect(await screen.findByText(/^Your phone is out of space/)).toBeOnTheScreen();
    runtime.services.fileStore.state.update({ isDiskFull: false });
    await pressButton('Try again');
    await screen.findByText('2 × 1 · Saved');
    expect(await readStoredLayers()).toMatchObject([{ isHidden: true }]);
  });

  test('without a widget offers to add the saved template to the home screen', async () => {
    const requestPin = jest.spyOn(runtime.services.widgetHost, 'requestPin');
    await openEditor(runtime, null);
    await saveTemplate();
    await pressButton('Add to home screen');
    const [savedTemplate] = await runtime.repositories.templates.readAll();
    await waitFor(() => expect(requestPin.mock.calls[0]?.[0]).toBe(savedTemplate?.id));
  });

  test('explains manual placement if the launcher refuses the request', async () => {
    jest.spyOn(runtime.services.widgetHost, 'requestPin').mockResolvedValue(false);
    await openEditor(runtime, null);
    await saveTemplate();
    await pressButton('Add to home screen');
    expect(await screen.findByText('Add it from your home screen')).toBeOnTheScreen();
  });

  test('explains manual placement after the Editor has closed', async () => {
    jest.spyOn(runtime.services.widgetHost, 'requestPin').mockResolvedValue(false);
    await openEditor(runtime, null);
    await saveTemplate();
    await pressButton('Back');
    await waitForWidgetList();
    await pressButton('Add to home screen');
    expect(await screen.findByText('Add it from your home screen')).toBeOnTheScreen();
  });

  test('closes the manual steps when the user places a widget', async () => {
    jest.spyOn(runtime.services.widgetHost, 'requestPin').mockResolvedValue(false);
    await openEditor(runtime, null);
    await saveTemplate();
    await pressButton('Add to home screen');
    await screen.findByText('Add it from your home screen');
    await act(async () => runtime.services.widgetHost.placeWidget());
    expect(screen.queryByText('Add it from your home screen')).toBeNull();
  });
});

describe('after the process is killed in the background with unsaved changes', () => {
  let hostId: number;
  let restartedRuntime: TestRuntime;

  beforeEach(async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    hostId = await placeAndEdit(runtime, template);
    await pressButton('Hide Card');
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));
    await act(() => runtime.repositories.drafts.readAll());
    // Unmounting stores the draft too, which a killed process cannot.
    const filesAtKill = new Map(runtime.services.fileStore.state.get().files);
    await screen.unmountAsync();
    await runtime.repositories.drafts.readAll();
    runtime.services.fileStore.state.update({ files: filesAtKill });
    restartedRuntime = restartRuntime(runtime);
  });

  test('the Editor offers to restore them', async () => {
    await openEditor(restartedRuntime, template.id, hostId);
    await pressButton('Restore my changes');
    expect(screen.getByRole('button', { name: 'Show Card' })).toBeOnTheScreen();
  });

  test('the Editor can discard them', async () => {
    await openEditor(restartedRuntime, template.id, hostId);
    await pressButton('Discard them');
    expect(await act(() => restartedRuntime.repositories.drafts.readAll())).toEqual([]);
  });

  test('the Widget list resumes them', async () => {
    await renderApp(restartedRuntime);
    await pressButton('Continue editing');
    expect(await screen.findByRole('button', { name: 'Show Card' })).toBeOnTheScreen();
  });
});
