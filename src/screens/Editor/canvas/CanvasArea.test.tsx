import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestRuntime, restartRuntime, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createGroup, createRectangle, createTemplateWith } from '../../../../test/support/editingFixtures';
import { openEditor, placeAndEdit, saveTemplate } from '../../../../test/support/editorScreen';
import { placeTemplate } from '../../../../test/support/placeTemplate';
import { pressButton } from '../../../../test/support/userActions';
import { toScreenPoint } from '../../../engine/editing/canvas/viewport';
import { getSampleTemplate } from '../../../storage/sampleTemplates';
import type { Point } from '../../../types/geometry';
import { SceneCanvas } from './SceneCanvas';

const template = createTemplateWith([
  createGroup('Box', [createRectangle('Card')], { x: 10, y: 10, props: { width: 60, height: 60 } }),
]);

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

const getViewport = () => screen.UNSAFE_getByType(SceneCanvas).props.viewport;

/** `points` are in widget dp. */
async function performGesture(testId: 'canvasTap' | 'canvasPan', ...points: Point[]) {
  const events = points.map(point => toScreenPoint(getViewport(), point));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

async function saveAndReadGroup() {
  await saveTemplate();
  return (await runtime.repositories.templates.read(template.id))?.layers[0];
}

const START = { x: 30, y: 20 };
const DRAG_POINTS = [START, START, { x: 40, y: 25 }, { x: 52, y: 42 }, { x: 52, y: 42 }];

test('the canvas and the published frame draw the same commands', async () => {
  const sample = getSampleTemplate('paper-month')!;
  const encodeFrameImage = jest.spyOn(runtime.renderer, 'encodeFrameImage');
  const hostId = await placeTemplate(runtime, sample);
  const publishedScene = encodeFrameImage.mock.lastCall?.[0];

  // A new process shares no cached scene with the one that published the frame.
  const editorRuntime = restartRuntime(runtime);
  const drawScene = jest.spyOn(editorRuntime.renderer, 'drawScene');
  await openEditor(editorRuntime, sample.id, hostId);
  const canvasScene = screen.UNSAFE_getByType(SceneCanvas).props.scene;

  expect(drawScene).toHaveBeenCalledWith(expect.anything(), canvasScene);
  expect(canvasScene.commands.length).toBeGreaterThan(30);
  expect(canvasScene.commands).toEqual(publishedScene?.commands);
});

test('a tap opens the properties of a layer inside a group', async () => {
  await placeAndEdit(runtime, template);
  await performGesture('canvasTap', START, START, START);
  expect(screen.getByRole('button', { name: 'Rename Card' })).toBeOnTheScreen();
});

test('a drag moves the layer under the finger', async () => {
  await placeAndEdit(runtime, template);
  await performGesture('canvasPan', ...DRAG_POINTS);
  expect(await saveAndReadGroup()).toMatchObject({ x: 32, y: 32 });
});

test('a drag is one undo step', async () => {
  await placeAndEdit(runtime, template);
  await performGesture('canvasPan', ...DRAG_POINTS);
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a nudge moves the selected layer by one dp', async () => {
  await placeAndEdit(runtime, template);
  await performGesture('canvasPan', ...DRAG_POINTS);
  await pressButton('Nudge');
  await pressButton('Nudge left');
  expect(await saveAndReadGroup()).toMatchObject({ x: 31, y: 32 });
});

test('a pinch zooms in until the zoom is reset', async () => {
  await placeAndEdit(runtime, template);
  const events = [1, 1, 2, 2].map(scale => ({ scale, focalX: 100, focalY: 60, numberOfPointers: 2 }));
  act(() => fireGestureHandler(getByGestureTestId('canvasPinch'), events));
  expect(getViewport().scale).toBe(2);
  await pressButton('Reset zoom');
  expect(getViewport().scale).toBe(1);
});
