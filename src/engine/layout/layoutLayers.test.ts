import { createSnapshot, createTemplate, LISBON_WEATHER, NOW_MS } from '../../../test/support/templates';
import type { WidgetSize } from '../../types/geometry';
import { BUNDLED_ICON_SETS } from '../icons/bundledIconSets';
import { evaluateTemplate } from '../template/evaluateTemplate';
import type { MeasureText } from './layerContent';
import { type Layout, layoutLayers } from './layoutLayers';
import { getProgressFraction } from './layoutShapes';
import { getBoxBounds, transformPoint } from './matrix';

const HOUR_MS = 3_600_000;

/** A monospaced font whose characters are half an em wide. */
const measureText: MeasureText = ({ text, lineHeight, maxWidthEm }) => {
  const widthEm = text.length / 2;
  const lineCount = maxWidthEm > 0 ? Math.ceil(widthEm / maxWidthEm) : 1;
  return { widthEm, longestWordEm: 1, heightEm: lineCount * lineHeight, baselineEm: 1, lineCount };
};

function layOut(
  layers: object[],
  { snapshot = createSnapshot(), size = undefined as WidgetSize | undefined, overrides = {} } = {},
) {
  const template = createTemplate(layers, overrides);
  return layoutLayers(evaluateTemplate(template, snapshot, size ?? template), size ?? template, {
    measureText,
    findIconSet: id => BUNDLED_ICON_SETS.find(iconSet => iconSet.id === id) ?? null,
    isSouthernHemisphere: false,
  });
}

function createShape(id: string, width: number | string, height: number, overrides = {}) {
  return { id, kind: 'shape', props: { width, height }, ...overrides };
}

function createText(id: string, text: string, props = {}) {
  return { id, kind: 'text', props: { text, size: 10, ...props } };
}

function createGroup(props: object, overrides = {}) {
  return { id: 'group', kind: 'group', anchor: 'topLeft', props, ...overrides };
}

function getBounds(layout: Layout, layerId: string) {
  return getBoxBounds(layout.boxes.find(box => box.layerId === layerId)!);
}

describe('position', () => {
  test.each([
    ['topLeft', 3, 4],
    ['top', 93, 4],
    ['right', 183, 49],
    ['center', 93, 49],
    ['bottomRight', 183, 94],
  ])('anchor %s names the same point on the layer and its parent', (anchor, x, y) => {
    expect(getBounds(layOut([createShape('a', 20, 10, { anchor, x: 3, y: 4 })]), 'a')).toMatchObject({ x, y });
  });

  test('a rotated group turns its children clockwise about its centre', () => {
    const children = [createShape('tip', 2, 2, { anchor: 'top' })];
    const { boxes } = layOut([createGroup({ width: 100, height: 100, children }, { rotation: 90 })]);
    expect(transformPoint(boxes[1]!.matrix, { x: 1, y: 0 })).toEqual({ x: expect.closeTo(100), y: expect.closeTo(50) });
  });

  test('fit scales the design uniformly and centres it', () => {
    const layout = layOut([createShape('a', '{widget.width}', 100)], { size: { widthDp: 100, heightDp: 100 } });
    expect(getBounds(layout, 'a')).toEqual({ x: 0, y: 25, width: 100, height: 50 });
  });

  test('adaptive scales the design uniformly and extends it to the placed size', () => {
    const options = { size: { widthDp: 100, heightDp: 100 }, overrides: { scaleMode: 'adaptive' } };
    const layout = layOut([createShape('a', '{widget.width}', 10, { anchor: 'bottom' })], options);
    expect(getBounds(layout, 'a')).toEqual({ x: 0, y: 95, width: 100, height: 5 });
  });

  test('responsive lays the design out at the placed size', () => {
    const options = { size: { widthDp: 300, heightDp: 40 }, overrides: { scaleMode: 'responsive' } };
    const layout = layOut([createShape('a', '{widget.width}', 10, { anchor: 'bottom' })], options);
    expect(getBounds(layout, 'a')).toEqual({ x: 0, y: 30, width: 300, height: 10 });
  });
});

describe('containers', () => {
  const children = [createShape('a', 10, 10), createShape('b', 20, 30)];

  test('a row fits its children, gaps and padding', () => {
    const layout = layOut([createGroup({ layout: 'row', gap: 5, padding: 2, children })]);
    expect(getBounds(layout, 'group')).toMatchObject({ width: 39, height: 34 });
  });

  test.each([
    ['start', 0],
    ['center', 5],
    ['end', 10],
  ])('a column aligns its children at %s', (alignment, x) => {
    expect(getBounds(layOut([createGroup({ layout: 'column', alignment, children })]), 'a').x).toBe(x);
  });

  test('a row aligns texts of different sizes on their baseline', () => {
    const texts = [createText('large', '7', { size: 40 }), createText('small', '%', { size: 20 })];
    const layout = layOut([createGroup({ layout: 'row', alignment: 'baseline', children: texts })]);
    expect(getBounds(layout, 'small').y).toBeCloseTo(19);
  });

  test('an invisible child takes no space in a row', () => {
    const invisible = createShape('invisible', 50, 10, { visibleExpr: 'false' });
    expect(getBounds(layOut([createGroup({ layout: 'row', gap: 5, children: [invisible, ...children] })]), 'a').x).toBe(
      0,
    );
  });

  test('an overlay without a size contains its offset children', () => {
    const layout = layOut([
      createGroup({ children: [createShape('a', 10, 10, { anchor: 'topRight', x: -30, y: 5 })] }),
    ]);
    expect(getBounds(layout, 'group')).toMatchObject({ width: 40, height: 15 });
  });

  test('nested series repeat their children with both indexes', () => {
    const columns = { id: 'columns', kind: 'series', props: { count: 2, children: [createText('cell', '{row}.{i}')] } };
    const { boxes } = layOut([
      { id: 'rows', kind: 'series', props: { count: 2, indexName: 'row', children: [columns] } },
    ]);
    expect(boxes.filter(box => box.layerId === 'cell').map(box => [box.summary, box.seriesIndexes])).toEqual([
      ['1.1', [1, 1]],
      ['1.2', [1, 2]],
      ['2.1', [2, 1]],
      ['2.2', [2, 2]],
    ]);
  });

  test("a group's opacity multiplies its children's", () => {
    const layout = layOut([createGroup({ children: [createShape('a', 5, 5, { opacity: 0.5 })] }, { opacity: 0.5 })]);
    expect(layout.commands[0]?.opacity).toBe(0.25);
  });
});

describe('text', () => {
  test('text that exceeds maxLines is reported as clipped', () => {
    const [box] = layOut([createText('a', 'x'.repeat(30), { width: 50, maxLines: 2 })]).boxes;
    expect(box).toMatchObject({ height: 24, isTextClipped: true });
  });

  test('shrink reduces the size until one line fits', () => {
    const { commands } = layOut([createText('a', 'x'.repeat(20), { width: 50, overflow: 'shrink' })]);
    expect(commands[0]?.figures).toMatchObject([{ fontSize: 5 }]);
  });

  test.each([
    ['one\ntwo\nthree', 'one\ntwo…'],
    ['one\ntwo\n', 'one\ntwo\n'],
  ])('two lines of %j are drawn as %j', (text, expectedText) => {
    const { commands } = layOut([createText('a', text, { maxLines: 2 })]);
    expect(commands[0]?.figures).toMatchObject([{ block: { text: expectedText } }]);
  });

  test('shrink uses the lines that maxLines allows', () => {
    const { commands } = layOut([createText('a', 'x'.repeat(25), { width: 50, maxLines: 2, overflow: 'shrink' })]);
    expect(commands[0]?.figures).toMatchObject([{ fontSize: expect.closeTo(8, 0) }]);
  });

  test('shrink stops at 40% and clips the rest', () => {
    const { commands, boxes } = layOut([createText('a', 'x'.repeat(99), { width: 50, overflow: 'shrink' })]);
    expect([commands[0]?.figures[0], boxes[0]]).toMatchObject([{ fontSize: 4 }, { isTextClipped: true }]);
  });

  test.each([
    ['upper', 'ÉTÉ D’OR'],
    ['lower', 'été d’or'],
    ['title', 'Été D’or'],
  ])('textCase %s', (textCase, expectedText) => {
    expect(layOut([createText('a', 'éTé d’or', { textCase })]).description).toBe(expectedText);
  });
});

test.each([
  [0, 100, 40, 0.4],
  [0, 100, 140, 1],
  [100, 0, 25, 0.75],
  [5, 5, 5, 0],
  [-10, 10, null, 0],
])('progress from %s to %s at %s is filled to %s', (min, max, value, expectedFraction) => {
  expect(getProgressFraction({ min, max, value })).toBe(expectedFraction);
});

describe('errors', () => {
  test("an error in the text shows ERR in the layer's own style", () => {
    const { commands } = layOut([createText('a', 'Level $5/$', { size: 30 })]);
    expect(commands[0]?.figures).toMatchObject([{ block: { text: 'ERR' }, fontSize: 30 }]);
  });

  test('an error in another field draws ERR and leaves the other layers alone', () => {
    const { commands } = layOut([createShape('broken', '{batt.pc}', 10), createShape('intact', 10, 10)]);
    expect(commands.map(command => command.figures[0])).toMatchObject([
      { block: { text: 'ERR' } },
      { type: 'rectangle' },
    ]);
  });

  test('an error in a series is reported once', () => {
    const { diagnostics } = layOut([
      { id: 'series', kind: 'series', props: { children: [createText('a', '{nope}')] } },
    ]);
    expect(diagnostics).toMatchObject([{ layerId: 'a', property: 'props.text' }]);
  });

  test('a bitmap name cannot leave the bitmap directory', () => {
    const { commands } = layOut([{ id: 'a', kind: 'bitmap', props: { file: '../settings.png' } }]);
    expect(commands[0]?.figures).toMatchObject([{ image: null }]);
  });
});

describe('stale weather', () => {
  function listOpacities(layers: object[], ageMs: number) {
    const snapshot = createSnapshot({ ...LISBON_WEATHER, nowMs: NOW_MS + ageMs });
    return layOut(layers, { snapshot }).commands.map(command => command.opacity);
  }

  test('is opaque for 3 hours', () => {
    expect(listOpacities([createText('a', '{wx.temp}')], 3 * HOUR_MS)).toEqual([1]);
  });

  test('dims only the layers that read weather', () => {
    expect(listOpacities([createText('a', '{wx.temp}'), createText('b', '{time.now}')], 4 * HOUR_MS)).toEqual([0.5, 1]);
  });

  test('dims once when a group and its child both read weather', () => {
    const group = createGroup({ children: [createText('a', '{wx.temp}')] }, { visibleExpr: '{wx.code}' });
    expect(listOpacities([group], 4 * HOUR_MS)).toEqual([0.5]);
  });
});

test('a tap region is scaled and cut to the widget', () => {
  const tapAction = { type: 'refresh', target: '' };
  const layout = layOut([createShape('a', 40, 20, { anchor: 'topLeft', x: -20, tapAction })], {
    size: { widthDp: 400, heightDp: 200 },
  });
  expect(layout.tapRegions).toEqual([
    { layerId: 'a', action: tapAction, bounds: { x: 0, y: 0, width: 40, height: 40 } },
  ]);
});

test('the description leaves out a grid of dates', () => {
  const grid = { id: 'grid', kind: 'series', props: { count: 31, children: [createText('date', '{i}')] } };
  expect(layOut([createText('day', 'Sunday'), grid, createText('month', 'January')]).description).toBe(
    'Sunday, January',
  );
});
