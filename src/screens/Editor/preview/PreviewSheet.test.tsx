import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createTemplateWith } from '../../../../test/support/editingFixtures';
import { placeAndEdit, saveTemplate } from '../../../../test/support/editorScreen';
import { getShownText } from '../../../../test/support/placedWidgets';
import { pressButton, pressControl, typeText } from '../../../../test/support/userActions';
import { createLayer } from '../../../engine/template/createLayer';
import { SceneCanvas } from '../canvas/SceneCanvas';
import { PreviewSlider } from './PreviewSlider';

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

async function openPreview(text: string) {
  const template = createTemplateWith([createLayer('text', 'label', { name: 'Label', props: { text } })]);
  const hostId = await placeAndEdit(runtime, template);
  await pressButton('Preview');
  return hostId;
}

const getScene = () => screen.UNSAFE_getByType(SceneCanvas).props.scene;

async function moveSlider(label: string, value: number) {
  const { min } = screen.UNSAFE_getAllByType(PreviewSlider).find(slider => slider.props.label === label)!.props;
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value - min));
}

async function previewLowBattery() {
  const hostId = await openPreview('{batt.pct}%');
  await moveSlider('Battery', 5);
  await pressButton('Done');
  return hostId;
}

test('the date and the time of day change independently', async () => {
  await openPreview('{time.now:D MMM HH:mm}');
  await moveSlider('Time of day', 23 * 60 + 59);
  await moveSlider('Date', 181);
  expect(getScene().description).toBe('10 Jul 23:59');
});

test('a step button moves its slider by one', async () => {
  await openPreview('{time.now:D MMM}');
  await pressButton('Date: one step down');
  expect(getScene().description).toBe('9 Jan');
});

test('the canvas follows the weather controls', async () => {
  await openPreview('{wx.temp} {wx.condition}');
  await moveSlider('Temperature', -12);
  await pressControl('radio', 'Snow');
  expect(getScene().description).toMatch(/^[-−]12 Snow$/);
});

test('the canvas takes the chosen size', async () => {
  await openPreview('Hello');
  await pressControl('radio', '4 × 4');
  expect(getScene().size).toEqual({ widthDp: 360, heightDp: 360 });
});

test('the controls that the template reads come first', async () => {
  await openPreview('{batt.pct}');
  expect(screen.UNSAFE_getAllByType(PreviewSlider)[0]?.props.label).toBe('Battery');
});

test('switching back to the live value ends the preview', async () => {
  await openPreview('Hello');
  await pressControl('switch', 'Dark mode');
  expect(screen.getByRole('button', { name: /Back to live/ })).toBeOnTheScreen();
  await pressControl('switch', 'Dark mode');
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('one tap on the canvas returns to the live values', async () => {
  await previewLowBattery();
  await pressButton('Preview: 5%. Back to live');
  expect(getScene().description).toBe('72%');
});

test('the layer list shows the previewed value', async () => {
  await previewLowBattery();
  expect(screen.getByRole('button', { name: /^Label/ })).toHaveTextContent(/5%/);
});

test('an edited field shows its result in the previewed state', async () => {
  await previewLowBattery();
  await pressButton(/^Label/);
  await typeText('Text', '{batt.pct} left');
  expect(screen.getByText('Shows 5 left')).toBeOnTheScreen();
});

test('a preview is not an edit', async () => {
  await previewLowBattery();
  expect(screen.getByText(/· Saved$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('undo keeps the preview', async () => {
  await previewLowBattery();
  await pressButton('Hide Label');
  await pressButton('Undo');
  expect(getScene().description).toBe('5%');
});

test('a template saved during a preview shows live values on the widget', async () => {
  const hostId = await previewLowBattery();
  await pressButton(/^Label/);
  await typeText('Text', '{batt.pct} left');
  await saveTemplate();
  await act(() => runtime.widgetRefresher.waitUntilIdle());
  expect(getShownText(runtime, hostId)).toBe('72 left');
});
