import { act, screen } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEditorSelector, useEditorStore, type EditorStore } from '../../src/hooks/editor/useEditorState';
import { EditorPreviewProvider } from '../../src/screens/Editor/EditorPreviewProvider';
import { editorActions } from '../../src/store/editorSlice';
import type { Draft } from '../../src/types/draft';
import { createTestRuntime, waitForRefresh } from './createTestRuntime';
import { renderComponent } from './renderComponent';

/** Renders one panel of the Editor over a placed widget's draft, without the canvas. */
export async function renderEditorPanel(
  panel: ReactElement,
  draftChanges: Pick<Draft, 'template'> & Partial<Draft>,
  runtime = createTestRuntime(),
) {
  const draft = { tapAction: null, locked: false, ...draftChanges };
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
