import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { PreviewState } from '../engine/check/previewState';
import { createBlankTemplate } from '../engine/template/createBlankTemplate';
import type { Draft, EditorTarget, LayerClipboard } from '../types/draft';

/** Steps share every unchanged layer, so each retains only the edited path. */
export const MAX_UNDO_STEP_COUNT = 200;

interface Revision {
  readonly draft: Draft;
  readonly selectedLayerId: string | null;
}

export interface EditorState extends Revision {
  readonly target: EditorTarget;
  /** The draft has unsaved changes unless it is this object. */
  readonly savedDraft: Draft;
  readonly undoStack: readonly Revision[];
  readonly redoStack: readonly Revision[];
  /** The next edit joins the latest undo step if it has this key. */
  readonly mergeKey: string | null;
  readonly isPropertiesOpen: boolean;
  /** Overrides the values that the canvas shows. It is no part of the draft or of an undo step. */
  readonly previewState: PreviewState;
  /** Outlives the editing session, so that a layer can be pasted into another template. */
  readonly clipboard: LayerClipboard | null;
}

export interface DraftEdit {
  readonly draft: Draft;
  readonly mergeKey?: string;
  /** Omit to keep the selection. */
  readonly selectedLayerId?: string | null;
}

function createEditorState(target: EditorTarget, draft: Draft, clipboard: LayerClipboard | null): EditorState {
  return {
    target,
    draft,
    savedDraft: draft,
    selectedLayerId: null,
    undoStack: [],
    redoStack: [],
    mergeKey: null,
    isPropertiesOpen: false,
    previewState: {},
    clipboard,
  };
}

const CLOSED_STATE = createEditorState(
  { templateId: null, hostId: null },
  { template: createBlankTemplate('closed', { widthDp: 1, heightDp: 1 }, 0), tapAction: null, locked: false },
  null,
);

function getRevision({ draft, selectedLayerId }: Revision): Revision {
  return { draft, selectedLayerId };
}

function applyRevision(state: EditorState, revision: Revision): EditorState {
  const isPropertiesOpen = state.isPropertiesOpen && revision.selectedLayerId !== null;
  return { ...state, ...revision, isPropertiesOpen, mergeKey: null };
}

const editorSlice = createSlice({
  name: 'editor',
  initialState: CLOSED_STATE,
  reducers: {
    openDraft: (state, { payload }: PayloadAction<{ target: EditorTarget; draft: Draft }>): EditorState =>
      createEditorState(payload.target, payload.draft, state.clipboard),

    closeDraft: (state): EditorState => ({ ...CLOSED_STATE, clipboard: state.clipboard }),

    editDraft: (state, { payload }: PayloadAction<DraftEdit>): EditorState => {
      const { draft, mergeKey = null, selectedLayerId = state.selectedLayerId } = payload;
      const isMerged = mergeKey !== null && mergeKey === state.mergeKey;
      // Reading the stack through `state` would create a proxy for each step.
      const { undoStack } = original(state) ?? state;
      return {
        ...applyRevision(state, { draft, selectedLayerId }),
        undoStack: isMerged ? undoStack : [...undoStack, getRevision(state)].slice(-MAX_UNDO_STEP_COUNT),
        redoStack: [],
        mergeKey,
      };
    },

    endUndoStep: state => {
      state.mergeKey = null;
    },

    undoEdit: (state): EditorState => {
      const revision = state.undoStack.at(-1);
      if (!revision) return state;
      return {
        ...applyRevision(state, revision),
        undoStack: state.undoStack.slice(0, -1),
        redoStack: [...state.redoStack, getRevision(state)],
      };
    },

    redoEdit: (state): EditorState => {
      const revision = state.redoStack.at(-1);
      if (!revision) return state;
      return {
        ...applyRevision(state, revision),
        undoStack: [...state.undoStack, getRevision(state)],
        redoStack: state.redoStack.slice(0, -1),
      };
    },

    discardChanges: (state): EditorState => applyRevision(state, { draft: state.savedDraft, selectedLayerId: null }),

    markSaved: (
      state,
      { payload }: PayloadAction<Pick<EditorState, 'target' | 'draft' | 'savedDraft'>>,
    ): EditorState => ({
      ...state,
      ...payload,
      mergeKey: null,
    }),

    selectLayer: (state, { payload: selectedLayerId }: PayloadAction<string | null>): EditorState =>
      applyRevision(state, { draft: state.draft, selectedLayerId }),

    openProperties: (state, { payload: layerId }: PayloadAction<string>) => {
      state.selectedLayerId = layerId;
      state.isPropertiesOpen = true;
    },

    closeProperties: state => {
      state.isPropertiesOpen = false;
    },

    setPreviewState: (state, { payload: previewState }: PayloadAction<PreviewState>): EditorState => ({
      ...state,
      previewState,
    }),

    setClipboard: (state, { payload: clipboard }: PayloadAction<LayerClipboard>): EditorState => ({
      ...state,
      clipboard,
    }),
  },
});

export const editorActions = editorSlice.actions;
export const editorReducer = editorSlice.reducer;

export function selectHasUnsavedChanges(state: EditorState): boolean {
  return state.draft !== state.savedDraft;
}

export function selectIsEditorOpen(state: EditorState): boolean {
  return state.savedDraft !== CLOSED_STATE.savedDraft;
}
