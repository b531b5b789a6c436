import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplateWith } from '../../../test/support/editingFixtures';
import { openDraft } from './openDraft';
import { getDraftId } from './storedDrafts';

test('Blank takes the size of its widget', async () => {
  const runtime = createTestRuntime();
  const size = { widthDp: 150, heightDp: 310 };
  const hostId = runtime.services.widgetHost.placeWidget([size]);
  expect((await openDraft(runtime, { templateId: null, hostId }))?.draft.template).toMatchObject(size);
});

test('the draft of a removed widget opens without a widget', async () => {
  const runtime = createTestRuntime();
  const target = { templateId: 'glance', hostId: 99 };
  const draft = { template: createTemplateWith([]), tapAction: null, locked: false };
  await runtime.repositories.drafts.write({ id: getDraftId(target), ...target, draft, updatedAtMs: 0 });
  expect(await openDraft(runtime, target)).toMatchObject({ target: { hostId: null }, recoveredDraft: draft });
  expect(await runtime.repositories.drafts.readAll()).toMatchObject([{ hostId: null }]);
});
