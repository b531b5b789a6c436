import { createTestRuntime, lapsePro, restartRuntime, unlockPro } from '../../../test/support/createTestRuntime';
import { createWidgetRuntime, findInstance, placeText, updateInstance } from '../../../test/support/placedWidgets';
import { purchasePro, restorePro, verifyEntitlement } from './entitlement';

const readPaid = async runtime => (await runtime.repositories.entitlement.read()).paid;

test('a purchase survives a restart', async () => {
  const runtime = createTestRuntime();
  await purchasePro(runtime);
  expect(await restartRuntime(runtime).repositories.entitlement.read()).toEqual({
    paid: true,
    verifiedAt: new Date(runtime.services.clock.getNowMs()).toISOString(),
  });
});

test.each(['pending', 'cancelled', 'failed'])('a %s purchase grants nothing', async dialogOutcome => {
  const runtime = createTestRuntime();
  runtime.services.billing.state.update({ dialogOutcome });
  expect(await purchasePro(runtime)).toBe(dialogOutcome);
  expect(await readPaid(runtime)).toBe(false);
});

test('restoring grants an earlier purchase', async () => {
  const runtime = createTestRuntime();
  runtime.services.billing.state.update({ ownership: 'paid' });
  await restorePro(runtime);
  expect(await readPaid(runtime)).toBe(true);
});

test('an unreachable store keeps the entitlement', async () => {
  const runtime = createTestRuntime();
  await unlockPro(runtime);
  runtime.services.billing.state.update({ ownership: 'notOwned', isReachable: false });
  await verifyEntitlement(runtime);
  expect(await readPaid(runtime)).toBe(true);
});

test('a refund revokes the entitlement', async () => {
  const runtime = createTestRuntime();
  await unlockPro(runtime);
  await lapsePro(runtime);
  expect(await readPaid(runtime)).toBe(false);
});

test.each([false, true])('a stale answer does not revoke a newer purchase (paid before: %s)', async wasPaid => {
  const runtime = createTestRuntime();
  if (wasPaid) await unlockPro(runtime);
  runtime.services.billing.isPaid = async () => {
    await purchasePro(runtime);
    return false;
  };
  await verifyEntitlement(runtime);
  expect(await readPaid(runtime)).toBe(true);
});

test('after a lapse, a locked widget still runs its action', async () => {
  const runtime = createWidgetRuntime();
  const tapAction = { type: 'openCalendar', target: '' };
  await unlockPro(runtime);
  const hostId = await placeText(runtime, 'Hello');
  await updateInstance(runtime, hostId, { locked: true, tapAction });
  await lapsePro(runtime);
  await runtime.widgetRefresher.refreshAfterChange();
  runtime.services.widgetHost.tapWidget(hostId);
  expect(runtime.services.widgetHost.state.get().executedActions).toEqual([tapAction]);
  expect(await findInstance(runtime, hostId)).toMatchObject({ locked: true, tapAction });
});
