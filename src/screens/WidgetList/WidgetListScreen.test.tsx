import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime, restartRuntime, unlockPro, waitForRefresh } from '../../../test/support/createTestRuntime';
import { placeText } from '../../../test/support/placedWidgets';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import { getDraftId } from '../../tasks/drafts/storedDrafts';
import { getSampleTemplate } from '../../storage/sampleTemplates';

async function placeBatteryRing({ locked = false } = {}) {
  const runtime = createTestRuntime();
  const hostId = await placeTemplate(runtime, getSampleTemplate('battery-ring'));
  const [instance] = await runtime.repositories.instances.readAll();
  await runtime.repositories.instances.write({ ...instance, locked });
  await runtime.widgetRefresher.refreshAfterChange();
  const readLocked = async () => (await runtime.repositories.instances.read(instance.id)).locked;
  return { runtime, hostId, readLocked };
}

test('a placed widget is listed with its template name and size', async () => {
  const { runtime } = await placeBatteryRing();
  await renderApp(runtime);
  expect(screen.getByRole('button', { name: 'Battery ring, 2 × 2 · Home screen' })).toBeOnTheScreen();
});

test('the preview follows the battery level', async () => {
  const { runtime } = await placeBatteryRing();
  await renderApp(runtime);
  await fireEventAsync(screen.getByTestId('thumbnail'), 'layout', {
    nativeEvent: { layout: { width: 170, height: 170 } },
  });
  await act(async () => runtime.device.update({ battery: { percent: 41, isCharging: false } }));
  expect(await screen.findByLabelText(/41/)).toBeOnTheScreen();
});

test('pressing a widget opens the Editor', async () => {
  const { runtime } = await placeBatteryRing();
  await renderApp(runtime);
  await pressButton(/^Battery ring,/);
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('removing the last widget returns to the empty state', async () => {
  const { runtime, hostId } = await placeBatteryRing();
  await renderApp(runtime);
  await act(async () => {
    runtime.services.widgetHost.removeWidget(hostId);
    await waitForRefresh(runtime);
  });
  expect(await screen.findByRole('button', { name: 'Browse designs' })).toBeOnTheScreen();
});

test('a widget without a template leads to the picker', async () => {
  const runtime = createTestRuntime();
  runtime.services.widgetHost.placeWidget();
  await runtime.services.widgetHost.takeLaunchRequest();
  await renderApp(runtime);
  await pressButton('Choose a design');
  expect(await screen.findByRole('button', { name: 'Blank' })).toBeOnTheScreen();
});

describe('subtitle', () => {
  test('gives the age of the latest update', async () => {
    const runtime = createTestRuntime();
    await placeText(runtime, 'Hello');
    runtime.services.clock.advanceTime(12 * 60_000);
    await renderApp(runtime);
    expect(await screen.findByText('1 placed · updated 12 min ago')).toBeOnTheScreen();
  });

  test('leads to Widget status when a widget has a problem', async () => {
    const runtime = createTestRuntime();
    await placeText(runtime, '$5/$');
    await renderApp(runtime);
    await pressButton(/1 placed · 1 widget needs attention/);
    expect(await screen.findByRole('heading', { name: 'Widget status' })).toBeOnTheScreen();
  });
});

describe('configuration lock', () => {
  test('a widget stays closed if its unlock cannot be stored', async () => {
    const { runtime } = await placeBatteryRing({ locked: true });
    await renderApp(runtime);
    await pressButton(/^Battery ring,/);
    runtime.services.fileStore.state.update({ isDiskFull: true });
    await pressButton('Unlock and edit');
    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('resuming a draft of a locked widget prompts to unlock it', async () => {
    const { runtime, hostId } = await placeBatteryRing({ locked: true });
    const target = { hostId, templateId: 'battery-ring' };
    await runtime.repositories.drafts.write({
      ...target,
      id: getDraftId(target),
      updatedAtMs: 0,
      draft: { template: getSampleTemplate('battery-ring'), tapAction: null, locked: false },
    });
    await renderApp(runtime);
    await pressButton('Continue editing');
    expect(await screen.findByText('This widget is locked')).toBeOnTheScreen();
  });

  test('pressing a locked widget prompts instead of opening the Editor', async () => {
    const { runtime } = await placeBatteryRing({ locked: true });
    await renderApp(runtime);
    await pressButton(/^Battery ring,/);
    expect(await screen.findByText('This widget is locked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('a user whose purchase has lapsed can unlock', async () => {
    const { runtime, readLocked } = await placeBatteryRing({ locked: true });
    await renderApp(runtime);
    await pressButton(/^Battery ring,/);
    await pressButton('Unlock and edit');
    await screen.findByRole('button', { name: 'Save' });
    expect(await readLocked()).toBe(false);
  });

  test('a paid user can lock', async () => {
    const { runtime } = await placeBatteryRing();
    await unlockPro(runtime);
    await renderApp(runtime);
    await pressButton('More for Battery ring');
    await pressButton(/^Lock/);
    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  test('a free user gets the paywall instead of a lock', async () => {
    const { runtime, readLocked } = await placeBatteryRing();
    await renderApp(runtime);
    await pressButton('More for Battery ring');
    await pressButton(/^Lock/);
    await screen.findByText('Inlay Pro');
    expect(await readLocked()).toBe(false);
  });
});

describe('launch requests', () => {
  test('placing a widget opens the picker', async () => {
    const runtime = createTestRuntime();
    runtime.services.widgetHost.placeWidget();
    await renderApp(runtime);
    expect(await screen.findByRole('button', { name: 'Blank' })).toBeOnTheScreen();
  });

  test('tapping an unlocked widget opens the Editor', async () => {
    const { runtime, hostId } = await placeBatteryRing();
    await renderApp(runtime);
    await act(async () => runtime.services.widgetHost.tapWidget(hostId));
    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('reconfiguring a locked widget prompts to unlock it', async () => {
    const { runtime, hostId } = await placeBatteryRing({ locked: true });
    runtime.services.widgetHost.state.update({ launchRequest: { type: 'configure', hostId } });
    await renderApp(runtime);
    expect(await screen.findByText('This widget is locked')).toBeOnTheScreen();
  });
});

describe('storage faults', () => {
  async function renderWithFile(path, text) {
    const runtime = createTestRuntime();
    await runtime.services.fileStore.writeText(path, text);
    await renderApp(restartRuntime(runtime));
  }

  test('a damaged file is reported until the user dismisses it', async () => {
    await renderWithFile('templates/a.json', '{');
    await screen.findByText('1 saved file couldn’t be opened');
    await pressButton('OK');
    await waitFor(() => expect(screen.queryByText('1 saved file couldn’t be opened')).toBeNull());
  });

  test('data from a newer version asks for an update', async () => {
    await renderWithFile('settings.json', '{"version":2,"data":{}}');
    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
  });
});
