import { createTestRenderer } from '../../../test/support/createTestRenderer';
import { createBattery, createSnapshot, createTemplate, LISBON_WEATHER, NOW_MS } from '../../../test/support/templates';
import { MS_PER_HOUR } from '../../engine/time/timeUnits';
import { checkTemplate } from './checkTemplate';

const { renderer } = createTestRenderer();
const snapshot = createSnapshot({ ...LISBON_WEATHER, battery: createBattery(72) });

function createCard(color: string, props: object = {}) {
  return { id: 'card', kind: 'shape', color, props: { width: 200, height: 100, ...props } };
}

function createText(text: string, layer: object = {}, props: object = {}) {
  return { id: 'text', kind: 'text', ...layer, props: { text, ...props } };
}

/** Returns each finding as "type layerId stateId". */
async function listFindings(layers: object[], overrides: object = {}, checkedSnapshot = snapshot) {
  const findings = await checkTemplate({ renderer }, createTemplate(layers, overrides), checkedSnapshot);
  return findings?.map(({ type, layerId, state }) => `${type} ${layerId} ${state.id}`);
}

describe('clipped text', () => {
  test.each([
    ['{time.today:dddd D MMMM}', 150, 'longestDate'],
    ['{time.now}', 50, 'twelveHourTime'],
    ['{batt.pct}%', 32, 'fullBattery'],
    ['{wx.temp:0}°', 28, 'coldDay'],
    ['${wx.temp:0} ?? "No forecast"$', 50, 'noData'],
  ])('%s at a width of %d is found in the state %s', async (text, width, stateId) => {
    expect(await listFindings([createText(text, {}, { width, maxLines: 1 })])).toEqual([`clippedText text ${stateId}`]);
  });

  test('is quoted in the message', async () => {
    const template = createTemplate([createText('Good morning', {}, { width: 40, maxLines: 1 })]);
    expect(await checkTemplate({ renderer }, template, snapshot)).toMatchObject([
      { message: '“Good morning” is cut off.' },
    ]);
  });

  test('is not reported for text that shrinks to fit', async () => {
    expect(await listFindings([createText('Good morning', {}, { width: 60, overflow: 'shrink' })])).toEqual([]);
  });
});

describe('a layer outside the widget', () => {
  test('is reported for text over the edge', async () => {
    expect(await listFindings([createText('Hello', { x: 95 })])).toEqual(['outsideWidget text live']);
  });

  test('is reported for a shape that is wholly outside', async () => {
    expect(await listFindings([{ ...createCard('#FF000000'), x: 300 }])).toEqual(['outsideWidget card live']);
  });

  test('is reported for a responsive template at its smallest size', async () => {
    const layers = [createText('Hello', { anchor: 'left', x: 140 })];
    expect(await listFindings(layers, { scaleMode: 'responsive' })).toEqual(['outsideWidget text smallestSize']);
  });

  test('is not reported for a background that bleeds past the edge', async () => {
    expect(await listFindings([createCard('#FF000000', { width: 300 })])).toEqual([]);
  });

  test('is not reported for text that a clipped group crops', async () => {
    const props = { width: 100, height: 50, isClipped: true, children: [createText('Hello', { x: 95 })] };
    expect(await listFindings([{ id: 'group', kind: 'group', props }])).toEqual([]);
  });

  test('is not reported for the empty part of a text box', async () => {
    expect(await listFindings([createText('Hi', { anchor: 'topLeft', y: -3 }, { width: 400 })])).toEqual([]);
  });
});

describe('low contrast', () => {
  test('is reported against the topmost layer behind the text', async () => {
    const badge = { ...createCard('#FFEEEEEE', { width: 60, height: 30 }), id: 'badge' };
    expect(await listFindings([createCard('#FF000000'), badge, createText('Hello')])).toEqual([
      'lowContrast text live',
    ]);
  });

  test('is reported against a bitmap', async () => {
    const picture = { id: 'picture', kind: 'bitmap', props: { file: 'pictures/mountains.jpg', width: 200 } };
    expect(await listFindings([picture, createText('Hello', { y: 40, color: '#FF202020' })])).toEqual([
      'lowContrast text live',
    ]);
  });

  test('includes the opacity of the text', async () => {
    expect(await listFindings([createCard('#FF000000'), createText('Hello', { opacity: 0.3 })])).toEqual([
      'lowContrast text live',
    ]);
  });

  test('is found in the other appearance', async () => {
    expect(await listFindings([createCard('{palette.surface}'), createText('Hello', { color: '#FF000000' })])).toEqual([
      'lowContrast text darkMode',
    ]);
  });

  test.each([
    [16, ['lowContrast text live']],
    [24, []],
  ])('at a ratio of 3.5 depends on the size %d', async (size, expectedFindings) => {
    expect(await listFindings([createCard('#FF888888'), createText('Hello', {}, { size })])).toEqual(expectedFindings);
  });

  test.each([
    ['text on a transparent widget', [createText('Hello')]],
    ['a shape drawn after the text', [createText('Hello'), createCard('#FFFFFFFF')]],
    ['dimmed dots', [createCard('#FF000000'), createText('• • •', { opacity: 0.1 })]],
    ['a dimmed icon', [createCard('#FF000000'), { id: 'icon', kind: 'icon', opacity: 0.1 }]],
    ['text with a dark shadow', [createCard('#FFFFFFFF'), createText('Hello', { shadow: { color: '#FF000000' } })]],
  ])('is not reported for %s', async (_, layers) => {
    expect(await listFindings(layers)).toEqual([]);
  });

  test('is not reported for an old forecast, which is dimmed on purpose', async () => {
    const layers = [createCard('#FF555555'), createText('{wx.temp:0}')];
    expect(await listFindings(layers, {}, { ...snapshot, nowMs: NOW_MS + 5 * MS_PER_HOUR })).toEqual([]);
  });
});

describe('an error', () => {
  test('is the only finding of its layer', async () => {
    expect(await listFindings([createCard('#FFFFFFFF'), createText('{batt.pcnt}')])).toEqual(['error text live']);
  });

  test('of a template variable has no layer', async () => {
    const variables = [{ name: 'total', type: 'formula', value: '$1 +$' }];
    expect(await listFindings([], { variables })).toEqual(['error null live']);
  });

  test('is reported for a missing bitmap', async () => {
    expect(await listFindings([{ id: 'photo', kind: 'bitmap', props: { file: 'gone.png' } }])).toEqual([
      'error photo live',
    ]);
  });
});

describe('the task', () => {
  const clock = createTemplate([createText('{time.now}')]);

  test('reports a fault once for all states and repetitions', async () => {
    const children = [createText('{time.today:dddd} {i}', {}, { width: 20, maxLines: 1 })];
    expect(await listFindings([{ id: 'days', kind: 'series', props: { children } }])).toEqual([
      'clippedText text live',
    ]);
  });

  test('lists errors first', async () => {
    const layers = [createCard('#FFFFFFFF'), createText('Hello'), createText('${batt.pct} +$', { id: 'broken' })];
    expect(await listFindings(layers)).toEqual(['error broken live', 'lowContrast text live']);
  });

  test('waits for idle time before each state', async () => {
    const waitUntilIdle = jest.fn(async () => {});
    await checkTemplate({ renderer }, clock, snapshot, { waitUntilIdle });
    expect(waitUntilIdle).toHaveBeenCalledTimes(5);
  });

  test('stops at the next state once it is aborted', async () => {
    const controller = new AbortController();
    const waitUntilIdle = jest.fn(async () => controller.abort());
    const result = await checkTemplate({ renderer }, clock, snapshot, { signal: controller.signal, waitUntilIdle });
    expect([result, waitUntilIdle.mock.calls.length]).toEqual([null, 1]);
  });

  test('leaves the cached scene of the template in place', async () => {
    const scene = await renderer.loadScene(clock, snapshot, clock);
    await checkTemplate({ renderer }, clock, snapshot);
    expect(renderer.buildScene(clock, snapshot, clock)).toBe(scene);
  });
});
