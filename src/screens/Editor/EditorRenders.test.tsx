import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { FlatList } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { createTemplateWith } from '../../../test/support/editingFixtures';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { recordRenders } from '../../../test/support/recordRenders';
import { renderInProviders } from '../../../test/support/renderComponent';
import { pressButton, pressControl } from '../../../test/support/userActions';
import { Chip } from '../../components/Chip';
import { toScreenPoint } from '../../engine/editing/canvas/viewport';
import { createLayer } from '../../engine/template/createLayer';
import { RootStack } from '../RootStack';
import { SceneCanvas } from './canvas/SceneCanvas';
import { VariableControl } from './customise/VariableControl';
import { FieldFrame } from './fields/FieldFrame';

const LAYER_COUNT = 200;
/** The edit, then the deferred layer list. */
const MAX_COMMIT_COUNT = 2;
/** Includes primitives such as `View`. A single layer row has about 40. */
const MAX_COMPONENT_COUNT = 90;

// The weather has no location, so the canvas also applies example data.
const template = createTemplateWith(
  Array.from({ length: LAYER_COUNT }, (_, index) =>
    createLayer('text', `text${index}`, {
      name: `Text ${index}`,
      props: { text: ['{wx.temp}', '{batt.pct}', '{time.now:HH:mm}'][index % 3] },
    }),
  ),
  { variables: [{ name: 'accent', label: 'Accent', type: 'color', value: '#FF112233' }] },
);
const FRONT_LAYER_NAME = /^Text 199/;

const onCommit = jest.fn();

beforeEach(async () => {
  const runtime = createTestRuntime();
  const params = { templateId: template.id, hostId: await placeTemplate(runtime, template) };
  await renderInProviders(
    runtime,
    <NavigationContainer initialState={{ routes: [{ name: 'Editor', params }] }}>
      <Profiler id="editor" onRender={onCommit}>
        <RootStack />
      </Profiler>
    </NavigationContainer>,
  );
  await pressControl('tab', 'Layers');
  await screen.findByRole('button', { name: /problem/ });
});

/** Performs `step` twice and records the second, because the first edit also enables Undo. */
async function measureStep(step: (stepIndex: number) => void) {
  await act(async () => step(1));
  onCommit.mockClear();
  const components = await recordRenders(() => step(2));
  return {
    commitCount: onCommit.mock.calls.length,
    componentCount: components.length,
    countRenders: (type: unknown) => components.filter(component => component.type === type).length,
    fieldLabels: components.filter(component => component.type === FieldFrame).map(({ props }) => props.label),
  };
}

async function measureKeystroke() {
  await pressButton(FRONT_LAYER_NAME);
  const input = screen.getByLabelText('Text');
  await act(async () => fireEvent(input, 'focus'));
  return measureStep(stepIndex => fireEvent.changeText(input, `{batt.pct} ${'a'.repeat(stepIndex)}`));
}

async function measureDragStep() {
  const getHandlers = () => getByGestureTestId('canvasPan').handlers;
  const getEvent = (offsetDp: number) =>
    toScreenPoint(screen.UNSAFE_getByType(SceneCanvas).props.viewport, { x: 100 + offsetDp, y: 50 }) as never;
  await act(async () => {
    getHandlers().onBegin?.(getEvent(0));
    getHandlers().onStart?.(getEvent(0));
  });
  return measureStep(stepIndex => getHandlers().onUpdate?.(getEvent(30 * stepIndex)));
}

test('a keystroke renders the edited field and the canvas, but not the covered list', async () => {
  const { countRenders, fieldLabels } = await measureKeystroke();
  expect(fieldLabels).toEqual(['Text']);
  expect([countRenders(SceneCanvas), countRenders(FlatList)]).toEqual([1, 0]);
});

test('a keystroke stays within the render budget', async () => {
  const { commitCount, componentCount } = await measureKeystroke();
  expect(commitCount).toBeLessThanOrEqual(MAX_COMMIT_COUNT);
  expect(componentCount).toBeLessThanOrEqual(MAX_COMPONENT_COUNT);
});

test('a drag step renders the canvas, but neither the list nor the chips', async () => {
  const { countRenders } = await measureDragStep();
  expect([countRenders(SceneCanvas), countRenders(FlatList), countRenders(Chip)]).toEqual([1, 0, 0]);
});

test('a drag step renders only the position field that it changes', async () => {
  await pressButton(FRONT_LAYER_NAME);
  await pressControl('tab', 'Position');
  expect((await measureDragStep()).fieldLabels).toEqual(['X']);
});

test('a preview step renders its own control and the canvas, but not the covered tab', async () => {
  await pressControl('tab', 'Customise');
  await pressButton('Preview');
  const slider = screen.getByLabelText('Battery');
  const { countRenders, fieldLabels } = await measureStep(percent => fireEvent(slider, 'valueChange', percent));
  expect(fieldLabels).toEqual(['Battery']);
  expect([countRenders(SceneCanvas), countRenders(VariableControl)]).toEqual([1, 0]);
});
