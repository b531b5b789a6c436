import { act, screen } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../../test/support/createTestRuntime';
import { createTemplateWith } from '../../../../test/support/editingFixtures';
import { placeAndEdit } from '../../../../test/support/editorScreen';
import { pressButton, pressControl, setAppState, typeText } from '../../../../test/support/userActions';
import { createLayer } from '../../../engine/template/createLayer';
import { CHECK_DELAY_MS } from '../../../hooks/editor/useTemplateCheck';
import { SceneCanvas } from '../canvas/SceneCanvas';

const TOO_WIDE_WHEN_FULL = '$ {batt.pct} > 99 ? "Fully charged and ready for a very long day out" : "OK" $';

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

function editText(text: string) {
  const layer = createLayer('text', 'label', { name: 'Label', props: { text, size: 20 } });
  return placeAndEdit(runtime, createTemplateWith([layer]));
}

const getCanvasProps = () => screen.UNSAFE_getByType(SceneCanvas).props;

test('a sound template has no problems', async () => {
  await editText('Hello');
  await pressButton('No problems');
  expect(screen.getByText('No problems found')).toBeOnTheScreen();
});

test('a checked state can be shown on the canvas', async () => {
  await editText('{batt.pct}');
  await pressButton('No problems');
  await pressControl('radio', 'Battery at 0%');
  expect(getCanvasProps().scene.description).toBe('0');
});

describe('a finding', () => {
  beforeEach(async () => {
    await editText(TOO_WIDE_WHEN_FULL);
    await pressButton('1 problem');
  });

  test('names the layer, the fault and the state', () => {
    expect(screen.getByRole('button', { name: /^Label/ })).toHaveTextContent(
      /Label.*edge of the widget.*Battery at 100%/,
    );
  });

  test('shows its state and selects its layer', async () => {
    await pressButton(/^Label/);
    expect(getCanvasProps().scene.description).toMatch(/^Fully charged/);
    await pressButton('Done');
    expect(screen.getByRole('button', { name: /^Label/ })).toBeSelected();
  });

  test('disappears once its layer is fixed', async () => {
    await pressButton('Edit Label');
    await typeText('Text', 'OK');
    await pressButton('Done');
    expect(await screen.findByText('No problems found')).toBeOnTheScreen();
  });
});

test('a failed check can be retried', async () => {
  jest.spyOn(runtime.renderer, 'readBackdrops').mockImplementationOnce(() => {
    throw new Error('surface allocation failed');
  });
  await editText('Hello');
  await pressButton('Not checked');
  await pressButton('Try again');
  expect(await screen.findByText('No problems found')).toBeOnTheScreen();
});

describe('scheduling', () => {
  let idleCallbacks: (() => void)[];
  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  beforeEach(async () => {
    await editText('Hello');
    await screen.findByRole('button', { name: 'No problems' });
    await pressButton(/^Label/);
    idleCallbacks = [];
    jest
      .spyOn(globalThis, 'requestIdleCallback')
      .mockImplementation(callback => idleCallbacks.push(callback as () => void));
    await typeText('Text', 'a');
  });

  afterEach(() => jest.mocked(requestIdleCallback).mockRestore());

  test('a check starts only once edits pause', async () => {
    await advanceTime(CHECK_DELAY_MS - 1);
    await typeText('Text', 'ab');
    await advanceTime(CHECK_DELAY_MS - 1);
    expect(idleCallbacks).toHaveLength(0);
    await advanceTime(1);
    expect(idleCallbacks).toHaveLength(1);
  });

  test('an edit aborts the running check', async () => {
    await advanceTime(CHECK_DELAY_MS);
    await typeText('Text', 'ab');
    const loadScene = jest.spyOn(runtime.renderer, 'loadScene');
    await act(async () => idleCallbacks[0]!());
    expect(loadScene).not.toHaveBeenCalled();
  });

  test('no check starts in the background', async () => {
    await setAppState('background');
    await advanceTime(CHECK_DELAY_MS);
    expect(idleCallbacks).toHaveLength(0);
  });
});
