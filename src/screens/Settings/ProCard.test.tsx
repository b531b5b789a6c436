import { screen } from '@testing-library/react-native';
import { createTestRuntime, unlockPro } from '../../../test/support/createTestRuntime';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton, setAppState } from '../../../test/support/userActions';

async function openSettings(storeChanges = {}, runtime = createTestRuntime()) {
  runtime.services.billing.state.update(storeChanges);
  await renderApp(runtime, 'Settings');
  return runtime;
}

test('buying from the card shows Pro as active', async () => {
  await openSettings();
  await pressButton(/Tap actions, themes and no ads/);
  await pressButton(/^Unlock for/);
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('the card shows a pending payment', async () => {
  await openSettings({ ownership: 'pending' });
  expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
});

test('a reinstalled app finds the purchase at start', async () => {
  await openSettings({ ownership: 'paid' });
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a refund made while the app was in the background is found on resume', async () => {
  const runtime = await openSettings({ ownership: 'paid' });
  await setAppState('background');
  runtime.services.billing.state.update({ ownership: 'notOwned' });
  expect(screen.getByText('Active')).toBeOnTheScreen();
  await setAppState('active');
  expect(screen.queryByText('Active')).toBeNull();
});

test('restoring unlocks once the store is reachable', async () => {
  const runtime = await openSettings({ ownership: 'paid', isReachable: false });
  runtime.services.billing.state.update({ isReachable: true });
  await pressButton(/Restore purchase/);
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test.each([
  [{}, 'No purchase found'],
  [{ isReachable: false }, 'Google Play isn’t answering'],
])('restoring with the store state %j says "%s"', async (storeChanges, expectedTitle) => {
  await openSettings(storeChanges);
  await pressButton(/Restore purchase/);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('ad privacy options', () => {
  function createRuntimeWithConsent() {
    const runtime = createTestRuntime();
    runtime.services.adSlot.state.update({ isPrivacyOptionsRequired: true });
    return runtime;
  }

  test('open the consent form', async () => {
    const runtime = await openSettings({}, createRuntimeWithConsent());
    await pressButton(/Ad privacy options/);
    expect(runtime.services.adSlot.state.get().privacyFormCount).toBe(1);
  });

  test('are hidden where consent is not required', async () => {
    await openSettings();
    expect(screen.queryByText('Ad privacy options')).toBeNull();
  });

  test('are hidden from a paid user', async () => {
    const runtime = createRuntimeWithConsent();
    await unlockPro(runtime);
    await openSettings({}, runtime);
    expect(screen.queryByText('Ad privacy options')).toBeNull();
  });
});
