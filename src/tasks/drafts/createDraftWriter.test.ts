import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplateWith } from '../../../test/support/editingFixtures';
import { createDraftWriter, DRAFT_WRITE_DELAY_MS, type DraftWriter } from './createDraftWriter';
import { openDraft } from './openDraft';

const TARGET = { templateId: 'glance', hostId: null };
const createDraft = (name: string) => ({ template: createTemplateWith([], { name }), tapAction: null, locked: false });

let runtime: TestRuntime;
let writer: DraftWriter;
const onError = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
  writer = createDraftWriter(runtime, onError);
});
afterEach(() => jest.useRealTimers());

const listStoredNames = async () =>
  (await runtime.repositories.drafts.readAll()).map(({ draft }) => draft.template.name);

test('continuous editing stores the latest draft once the delay has passed', async () => {
  writer.scheduleWrite(TARGET, createDraft('first'));
  jest.advanceTimersByTime(DRAFT_WRITE_DELAY_MS - 1);
  writer.scheduleWrite(TARGET, createDraft('second'));
  expect(await listStoredNames()).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(await listStoredNames()).toEqual(['second']);
});

test('a flushed draft is recovered by the next process', async () => {
  writer.scheduleWrite(TARGET, createDraft('edited'));
  writer.flushWrite();
  await listStoredNames();
  expect((await openDraft(restartRuntime(runtime), TARGET))?.recoveredDraft).toEqual(createDraft('edited'));
});

test('the draft is removed once it is saved under another target', async () => {
  writer.scheduleWrite(TARGET, createDraft('edited'));
  writer.flushWrite();
  writer.scheduleWrite({ templateId: 'copy', hostId: null }, null);
  expect(await listStoredNames()).toEqual([]);
});

test('editing another template keeps an earlier draft', async () => {
  writer.scheduleWrite(TARGET, createDraft('earlier'));
  writer.flushWrite();
  const laterWriter = createDraftWriter(runtime, onError);
  laterWriter.scheduleWrite({ templateId: null, hostId: null }, createDraft('later'));
  laterWriter.flushWrite();
  expect(await listStoredNames()).toEqual(['earlier', 'later']);
});

test('consecutive failures are reported once', async () => {
  runtime.services.fileStore.state.update({ isDiskFull: true });
  for (const name of ['first', 'second']) {
    writer.scheduleWrite(TARGET, createDraft(name));
    await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS);
  }
  expect(onError).toHaveBeenCalledTimes(1);
});
