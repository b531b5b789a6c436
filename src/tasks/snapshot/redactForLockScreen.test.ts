import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createDependencies } from '../../engine/variables/dependencies';
import { redactForLockScreen } from './redactForLockScreen';

async function readRedactedSnapshot() {
  const dependencies = createDependencies({ sources: ['calendar', 'calls'] });
  return redactForLockScreen(await createTestRuntime().snapshotReader.readSnapshot(dependencies));
}

test('an event keeps its times and loses its title and location', async () => {
  const { calendar } = await readRedactedSnapshot();
  expect(calendar?.[0]).toMatchObject({ title: '', location: '', startMs: Date.parse('2027-01-10T11:00:00Z') });
});

test('missed calls keep their count and lose the name', async () => {
  const { calls } = await readRedactedSnapshot();
  expect(calls).toEqual({ missedCount: 1, lastCaller: null });
});
