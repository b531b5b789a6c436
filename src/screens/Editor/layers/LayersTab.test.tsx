import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestRuntime, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createGroup, createRectangle, createTemplateWith } from '../../../../test/support/editingFixtures';
import { listRowTitles, placeAndEdit } from '../../../../test/support/editorScreen';
import { placeTemplate } from '../../../../test/support/placeTemplate';
import { pressButton } from '../../../../test/support/userActions';
import * as iconTileModule from '../../../components/IconTile';
import { setChildren } from '../../../engine/editing/layers/layerStructure';
import { createLayer } from '../../../engine/template/createLayer';

const template = createTemplateWith([
  createRectangle('Back'),
  createGroup('Box', [createRectangle('Inner')]),
  createRectangle('Front'),
]);

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

async function chooseFromMenu(title: string, ...labels: (string | RegExp)[]) {
  await pressButton(`More for ${title}`);
  for (const label of labels) await pressButton(label);
}

test.each([
  ['Front', ['Move down'], ['Box', 'Inner', 'Front', 'Back']],
  ['Back', ['Move up'], ['Front', 'Back', 'Box', 'Inner']],
  ['Back', ['Duplicate'], ['Front', 'Box', 'Inner', 'Back copy', 'Back']],
  ['Box', ['Delete'], ['Front', 'Back']],
  ['Front', ['Put in a new group'], ['Group', 'Front', 'Box', 'Inner', 'Back']],
  ['Box', ['Ungroup'], ['Front', 'Inner', 'Back']],
  ['Inner', ['Move out of Box'], ['Front', 'Inner', 'Box', 'Back']],
  ['Back', ['Move into a group', 'Box'], ['Front', 'Box', 'Back', 'Inner']],
])('the menu of %s can %j', async (title, labels, expected) => {
  await placeAndEdit(runtime, template);
  await chooseFromMenu(title, ...labels);
  expect(listRowTitles()).toEqual(expected);
});

test('a layer can be renamed', async () => {
  await placeAndEdit(runtime, template);
  await chooseFromMenu('Front', 'Rename');
  await fireEventAsync.changeText(screen.getByDisplayValue('Front'), 'Badge');
  await pressButton('Rename');
  expect(listRowTitles()[0]).toBe('Badge');
});

test('a group can be collapsed', async () => {
  await placeAndEdit(runtime, template);
  await pressButton('Collapse Box');
  expect(listRowTitles()).toEqual(['Front', 'Box', 'Back']);
});

test('dragging a row past the end of the list sends its layer to the back', async () => {
  await placeAndEdit(runtime, template);
  const translations = [0, 1000].map(translationY => ({ translationX: 0, translationY }));
  act(() => fireGestureHandler(getByGestureTestId('reorder:Front'), translations));
  expect(listRowTitles()).toEqual(['Box', 'Inner', 'Back', 'Front']);
});

test('a copied layer can be pasted into another template', async () => {
  const otherHostId = await placeTemplate(runtime, createTemplateWith([], { id: 'other', name: 'Other' }));
  await placeAndEdit(runtime, template);
  await chooseFromMenu('Box', 'Copy');
  act(() => runtime.services.widgetHost.tapWidget(otherHostId));
  await screen.findByRole('heading', { name: 'Other' });
  await pressButton('Paste Box');
  expect(listRowTitles()).toEqual(['Box', 'Inner']);
});

test('a move that would change what a computed reference selects is refused with the reason', async () => {
  const createDayGroup = (id: string, value: string, children: Parameters<typeof setChildren>[1]) =>
    setChildren(
      createLayer('group', id, { name: id, variables: [{ name: 'day1', label: '', type: 'formula', value }] }),
      children,
    );
  const day = createLayer('text', 'day', { name: 'Day', props: { text: '{var.day{var.offset}}' } });
  const variables = [{ name: 'offset', label: '', type: 'formula', value: '1' } as const];
  const layers = [createDayGroup('French', 'lundi', []), createDayGroup('English', 'Monday', [day])];
  await placeAndEdit(runtime, createTemplateWith(layers, { variables }));
  await chooseFromMenu('Day', 'Move into a group', 'French');
  expect(screen.getByText(/already a different variable called day1/)).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['English', 'Day', 'French']);
});

test('a double tap on "Add bitmap" opens one picker', async () => {
  const pickImage = jest.spyOn(runtime.services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => {}));
  await placeAndEdit(runtime, template);
  await pressButton('Add bitmap');
  await pressButton('Add bitmap');
  expect(pickImage).toHaveBeenCalledTimes(1);
});

test('an edit past a limit is refused with the limit’s name', async () => {
  const createSeries = (id: string, children: Parameters<typeof setChildren>[1]) =>
    setChildren(createLayer('series', id, { name: id, props: { count: 31 } }), children);
  await placeAndEdit(runtime, createTemplateWith([createSeries('Rows', [createSeries('Columns', [])])]));
  await chooseFromMenu('Columns', 'Add a layer inside', 'Series', /^Plain repeat/);
  expect(screen.getByText(/at most 4096 layers/)).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['Rows', 'Columns']);
});

test('an edit in a template of 200 layers renders one row again once the list is uncovered', async () => {
  const shapes = Array.from({ length: 199 }, (_, index) => createRectangle(`Shape ${index}`));
  await placeAndEdit(runtime, createTemplateWith([...shapes, createLayer('text', 'label', { props: { text: 'Hi' } })]));
  await pressButton('Text, Hi');
  // Each row renders one tile.
  const renderTile = jest.spyOn(iconTileModule, 'IconTile');
  await fireEventAsync.changeText(screen.getByDisplayValue('Hi'), 'Hi!');
  await pressButton('Done');
  expect(renderTile).toHaveBeenCalledTimes(1);
  renderTile.mockRestore();
});
