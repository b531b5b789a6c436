import type { UnknownAction } from '@reduxjs/toolkit';
import { createRectangle, createTemplateWith } from '../../test/support/editingFixtures';
import { editorActions, editorReducer, MAX_UNDO_STEP_COUNT, selectHasUnsavedChanges } from './editorSlice';

const { openDraft, closeDraft, editDraft, endUndoStep, undoEdit, redoEdit, openProperties, setClipboard } =
  editorActions;

const createDraft = (name: string) => ({ template: createTemplateWith([], { name }), tapAction: null, locked: false });
const rename = (name: string, mergeKey?: string) => editDraft({ draft: createDraft(name), mergeKey });

function reduceActions(...actions: UnknownAction[]) {
  const opened = editorReducer(
    undefined,
    openDraft({ target: { templateId: null, hostId: null }, draft: createDraft('start') }),
  );
  return actions.reduce(editorReducer, opened);
}

const getName = (...actions: UnknownAction[]) => reduceActions(...actions).draft.template.name;

test('undo reverts one edit', () => {
  expect(getName(rename('a'), rename('b'), undoEdit())).toBe('a');
});

test('redo repeats the undone edit', () => {
  expect(getName(rename('a'), undoEdit(), redoEdit())).toBe('a');
});

test('an edit clears the redo stack', () => {
  expect(getName(rename('a'), undoEdit(), rename('b'), redoEdit())).toBe('b');
});

test('edits with one merge key are one step', () => {
  expect(getName(rename('a', 'name'), rename('ab', 'name'), undoEdit())).toBe('start');
});

test('ending a step separates edits with one merge key', () => {
  expect(getName(rename('a', 'name'), endUndoStep(), rename('ab', 'name'), undoEdit())).toBe('a');
});

test('undoing every edit leaves no unsaved changes', () => {
  expect(selectHasUnsavedChanges(reduceActions(rename('a')))).toBe(true);
  expect(selectHasUnsavedChanges(reduceActions(rename('a'), undoEdit()))).toBe(false);
});

test('undoing the addition of a layer closes its properties', () => {
  const state = reduceActions(
    editDraft({ draft: createDraft('a'), selectedLayerId: 'new' }),
    openProperties('new'),
    undoEdit(),
  );
  expect(state).toMatchObject({ selectedLayerId: null, isPropertiesOpen: false });
});

test('the history is bounded', () => {
  const edits = Array.from({ length: MAX_UNDO_STEP_COUNT + 5 }, (_, index) => rename(`${index}`));
  expect(reduceActions(...edits).undoStack).toHaveLength(MAX_UNDO_STEP_COUNT);
});

test('closing releases the history and keeps the clipboard', () => {
  const clipboard = { layer: createRectangle('a'), variables: [] };
  expect(reduceActions(rename('a'), setClipboard(clipboard), closeDraft())).toMatchObject({ undoStack: [], clipboard });
});
