import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEditorSelector, useEditorStore, type EditorStore } from '../../src/hooks/editor/useEditorState';
import { EditorPreviewProvider } from '../../src/screens/Editor/EditorPreviewProvider';
import { editorActions } from '../../src/store/editorSlice';
import type { Draft } from '../../src/types/draft';
import { createTestRuntime, waitForRefresh } from './createTestRuntime';
import { renderComponent } from './renderComponent';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../src/assets');

/** Renders one panel of the Editor over a placed widget's draft, without the canvas. */
export async function renderEditorPanel(
  panel: ReactElement,
  draftChanges: Pick<Draft, 'template'> & Partial<Draft>,
  runtime = createTestRuntime(),
) {
  const draft = { tapAction: null, locked: false, ...draftChanges };
  // A synchronous read lets every font and icon load within the `act` of the event that asks for it.
  runtime.services.assetStore.readAsset = async assetPath =>
    new Uint8Array(readFileSync(path.join(ASSET_DIRECTORY, assetPath)));
  const stores: EditorStore[] = [];

  function EditorSession() {
    const store = useEditorStore();
    const isOpen = useEditorSelector(state => state.target.hostId !== null);
    useEffect(() => {
      stores.push(store);
      store.dispatch(editorActions.openDraft({ target: { templateId: draft.template.id, hostId: 1 }, draft }));
    }, [store]);
    return (
      isOpen && (
        <EditorPreviewProvider widgetSize={null}>
          <View testID="panel">{panel}</View>
        </EditorPreviewProvider>
      )
    );
  }

  await renderComponent(runtime, <EditorSession />);
  await screen.findByTestId('panel');
  await act(() => waitForRefresh(runtime));
  const store = stores[0]!;
  return {
    getDraft: () => store.getState().editor.draft,
    getTemplate: () => store.getState().editor.draft.template,
    undoEdit: () => act(async () => void store.dispatch(editorActions.undoEdit())),
  };
}

/** Presses a control, and waits for the values and images that the change loads. */
export async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
