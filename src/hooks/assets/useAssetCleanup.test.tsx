import { act } from '@testing-library/react-native';
import { addBitmap, listBitmapFiles } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { renderComponent } from '../../../test/support/renderComponent';
import { createTemplate } from '../../../test/support/templates';
import type { AppStore } from '../../store/createAppStore';
import { editorActions } from '../../store/editorSlice';
import { removeUnusedAssets } from '../../tasks/assets/removeUnusedAssets';
import { useEditorStore } from '../editor/useEditorState';
import { ASSET_CLEANUP_DELAY_MS, useAssetCleanup } from './useAssetCleanup';

let runtime: TestRuntime;
let store: AppStore;
let file: string;

function Subject({ onStore }: { onStore: (store: AppStore) => void }) {
  useAssetCleanup();
  onStore(useEditorStore());
  return null;
}

beforeEach(async () => {
  runtime = createTestRuntime();
  await renderComponent(runtime, <Subject onStore={appStore => (store = appStore)} />);
  const draft = { template: createTemplate([]), tapAction: null, locked: false };
  act(() => void store.dispatch(editorActions.openDraft({ target: { templateId: null, hostId: null }, draft })));
  file = await addBitmap(runtime);
});

async function closeEditor() {
  act(() => void store.dispatch(editorActions.closeDraft()));
  await act(() => jest.advanceTimersByTimeAsync(ASSET_CLEANUP_DELAY_MS));
}

test('nothing is removed while the Editor is open', async () => {
  await removeUnusedAssets(runtime);
  expect(await listBitmapFiles(runtime)).toEqual([file]);
});

test('an unused bitmap is removed after the Editor closes', async () => {
  await closeEditor();
  expect(await listBitmapFiles(runtime)).toEqual([]);
});

test("the copied layer's bitmap outlives the Editor", async () => {
  const layer = createTemplate([{ id: 'picture', kind: 'bitmap', props: { file } }]).layers[0]!;
  act(() => void store.dispatch(editorActions.setClipboard({ layer, variables: [] })));
  await closeEditor();
  expect(await listBitmapFiles(runtime)).toEqual([file]);
});
