import { act, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { renderComponent } from '../../test/support/renderComponent';
import { pressButton } from '../../test/support/userActions';
import { usePaidGate } from '../hooks/billing/usePaidGate';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { Button } from './Button';

function PaidFeature({ command }) {
  useAppLifecycle();
  const { runIfPaid } = usePaidGate();
  return <Button label="Paid feature" onPress={() => runIfPaid(command)} />;
}

async function openPaywall(storeChanges = {}, runtime = createTestRuntime()) {
  const command = jest.fn();
  const store = runtime.services.billing.state;
  store.update(storeChanges);
  await renderComponent(runtime, <PaidFeature command={command} />);
  await pressButton('Paid feature');
  return { command, store, runtime };
}

test('the button shows the store’s price', async () => {
  await openPaywall({ price: '¥600' });
  expect(screen.getByRole('button', { name: 'Unlock for ¥600' })).toBeEnabled();
});

test('the button is disabled while the price loads', async () => {
  const runtime = createTestRuntime();
  runtime.services.billing.readPrice = () => new Promise(() => {});
  await openPaywall({}, runtime);
  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

test('a purchase closes the sheet and resumes the command once', async () => {
  const { command } = await openPaywall();
  await pressButton(/^Unlock for/);
  await screen.findByText('Inlay Pro is unlocked. Thank you.');
  expect(screen.queryByText('Inlay Pro')).toBeNull();
  expect(command).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase shows no error and can be repeated', async () => {
  const { command } = await openPaywall({ dialogOutcome: 'cancelled' });
  await pressButton(/^Unlock for/);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: /^Unlock for/ })).toBeEnabled();
  expect(command).not.toHaveBeenCalled();
});

test('a failed purchase is reported', async () => {
  await openPaywall({ dialogOutcome: 'failed' });
  await pressButton(/^Unlock for/);
  expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
});

test('a pending payment cannot be started twice', async () => {
  await openPaywall({ ownership: 'pending' });
  expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unlock for/ })).toBeNull();
});

test('a payment that completes while the sheet is open resumes the command', async () => {
  const { command, store } = await openPaywall({ dialogOutcome: 'pending' });
  await pressButton(/^Unlock for/);
  await act(async () => store.update({ ownership: 'paid' }));
  expect(command).toHaveBeenCalledTimes(1);
});

test('a payment that completes after the sheet was closed unlocks without running the command', async () => {
  const { command, store, runtime } = await openPaywall({ ownership: 'pending' });
  await pressButton('OK');
  await act(async () => store.update({ ownership: 'paid' }));
  expect((await runtime.repositories.entitlement.read()).paid).toBe(true);
  expect(command).not.toHaveBeenCalled();
});

test('placing a widget closes the sheet', async () => {
  const { runtime } = await openPaywall();
  await act(async () => runtime.services.widgetHost.placeWidget());
  expect(screen.queryByText('Inlay Pro')).toBeNull();
});

test('an unreachable store can be asked again', async () => {
  const { store } = await openPaywall({ isReachable: false });
  expect(screen.getByText('Google Play isn’t answering')).toBeOnTheScreen();
  store.update({ isReachable: true });
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /^Unlock for/ })).toBeEnabled();
});

test('restoring without a purchase says so', async () => {
  await openPaywall();
  await pressButton('Restore purchase');
  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
});

test('a purchase that a full disk could not store is restored later', async () => {
  const { command, runtime } = await openPaywall();
  runtime.services.fileStore.state.update({ isDiskFull: true });
  await pressButton(/^Unlock for/);
  await screen.findByText('Your purchase is safe, but couldn’t be saved');
  runtime.services.fileStore.state.update({ isDiskFull: false });
  await pressButton('Restore purchase');
  expect(command).toHaveBeenCalledTimes(1);
});
