import fc from 'fast-check';
import { createTestRenderer } from '../../test/support/createTestRenderer';
import { applyPatch, decodePixels, type Pixels } from '../../test/support/pixels';
import { createBattery, createSnapshot, createTemplate, NOW_MS } from '../../test/support/templates';
import { getSampleTemplate } from '../storage/sampleTemplates';
import type { FrameImage } from '../types/frame';
import type { Template } from '../types/template';

const { renderer } = createTestRenderer();

function applyImage(base: Pixels, image: FrameImage) {
  if (image.type === 'patch') return applyPatch(base, image).bytes;
  return image.type === 'full' ? decodePixels(image.webpBase64).bytes : base.bytes;
}

/** `isExact` is true if the image, applied to the first frame, gives every byte of the second. */
async function encodeChange(template: Template, basePercent: number, percent: number, density: number) {
  const loadScene = (batteryPercent: number) =>
    renderer.loadScene(template, createSnapshot({ battery: createBattery(batteryPercent) }), template);
  const baseScene = await loadScene(basePercent);
  const scene = await loadScene(percent);
  const base = decodePixels(renderer.encodeScene(baseScene, density));
  const image = renderer.encodeFrameImage(scene, baseScene, density);
  const expected = decodePixels(renderer.encodeScene(scene, density));
  return { image, isExact: Buffer.compare(applyImage(base, image), expected.bytes) === 0 };
}

function createCard(color: string) {
  return { id: 'card', kind: 'shape', color, props: { width: 200, height: 100, cornerRadius: 20 } };
}

const LEVEL = '{batt.pct}';
const colorArbitrary = fc.constantFrom(
  '#FFFF0000',
  '#80336699',
  '#E6101010',
  '$mixColors("#FF0000", "#0000FF", {batt.pct} / 100)$',
);
const leafArbitrary = fc.constantFrom<object[]>(
  { kind: 'text', props: { text: `${LEVEL}%`, size: 22 } },
  { kind: 'text', props: { text: `Åjf ${LEVEL}`, font: 'pacifico', lineHeight: 0.7 } },
  { kind: 'text', props: { text: 'Constant' } },
  { kind: 'shape', props: { type: 'ellipse', width: 50, height: 30, strokeWidth: 3 } },
  { kind: 'shape', props: { type: 'triangle', width: 20, height: `${LEVEL} / 3` } },
  { kind: 'shape', props: { width: 150.5, height: 70.3, cornerRadius: 25 } },
  { kind: 'progress', props: { value: LEVEL, width: 60 } },
  { kind: 'progress', props: { style: 'arc', value: LEVEL, width: 40 } },
  { kind: 'icon', props: { set: 'battery-colour', mode: 'battery', binding: LEVEL } },
  { kind: 'bitmap', props: { width: 30, height: 30 } },
);
const placementArbitrary = fc.record(
  {
    x: fc.constantFrom(-95, -40.3, 0, 33.7, `${LEVEL} / 7`),
    y: fc.constantFrom(-45, -12.5, 0, 30.1),
    rotation: fc.constantFrom(0, 0, 17, LEVEL),
    opacity: fc.constantFrom(1, 0.6),
    color: colorArbitrary,
    visibleExpr: fc.constantFrom('', `${LEVEL} > 50`, `${LEVEL} <= 50`),
    gradient: fc.constantFrom(null, { angle: 120 }),
    shadow: fc.constantFrom(null, null, { blur: 3, x: 4 }, { blur: 14, y: -6 }),
  },
  { requiredKeys: ['x', 'y'], noNullPrototype: true },
);
const layersArbitrary = fc
  .array(fc.tuple(leafArbitrary, placementArbitrary, fc.boolean()), { minLength: 1, maxLength: 5 })
  .map(specifications =>
    specifications.map(([leaf, placement, isClipped], index) => {
      const children = [{ id: `leaf${index}`, ...leaf, ...placement }];
      return { id: `group${index}`, kind: 'group', props: { width: 120.5, height: 70.5, isClipped, children } };
    }),
  );

test('a full frame plus its patch equals a full redraw', async () => {
  const percentArbitrary = fc.integer({ min: 0, max: 100 });
  let patchCount = 0;
  const property = fc.asyncProperty(
    fc.record({
      layers: layersArbitrary,
      cardColor: fc.constantFrom('#FF202020', '#B3336699', '#00000000'),
      percents: fc.tuple(percentArbitrary, percentArbitrary),
      density: fc.constantFrom(1, 1.75, 2.625),
    }),
    async ({ layers, cardColor, percents, density }) => {
      const template = createTemplate([createCard(cardColor), ...layers]);
      const { image, isExact } = await encodeChange(template, ...percents, density);
      patchCount += Number(image.type === 'patch');
      return isExact;
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 80 });
  expect(patchCount).toBeGreaterThan(50);
});

describe.each([
  ['a swash', { font: 'pacifico', text: `fj${LEVEL}f` }],
  ['synthetic bold', { font: 'bebas-neue', weight: 900 }],
  ['glyphs that are drawn as paths', { size: 100, lineHeight: 0.8, text: `${LEVEL}` }],
  ['right-aligned text', { width: 90, alignment: 'right' }],
  ['wrapped text', { width: 50, maxLines: 0, text: `Up to ${LEVEL} left` }],
  ['an ellipsis', { width: 50, maxLines: 1, text: `${LEVEL} and more` }],
  ['a combining accent', { text: `$${LEVEL} > 10 ? "W\u0301" : "W\u0323"$` }],
])('a text patch equals a full redraw with %s', (_name, props) => {
  test.each([
    ['a plain colour', {}],
    ['a shadow', { shadow: { blur: 4, x: 3 } }],
    ['a gradient', { gradient: { angle: 90 } }],
  ])('and %s', async (_effectName, effect) => {
    const text = {
      id: 'text',
      kind: 'text',
      anchor: 'left',
      x: 24,
      props: { text: `7.${LEVEL}`, ...props },
      ...effect,
    };
    const template = { ...createTemplate([createCard('#B3336699'), text]), widthDp: 300, heightDp: 150 };
    const { image, isExact } = await encodeChange(template, 10, 11, 2.625);
    expect({ type: image.type, isExact }).toEqual({ type: 'patch', isExact: true });
  });
});

test('a patch shows a full bar that has the colour of its track', async () => {
  const bar = { id: 'bar', kind: 'progress', color: '#33FFFFFF', props: { value: LEVEL, trackColor: '#33FFFFFF' } };
  expect((await encodeChange(createTemplate([bar]), 0, 100, 1)).isExact).toBe(true);
});

test("a patch over a bitmap's placeholder equals a full redraw", async () => {
  const bitmap = { id: 'bitmap', kind: 'bitmap', props: { width: 200, height: 120 } };
  const text = { id: 'text', kind: 'text', x: 4.379, y: -2.71, props: { text: LEVEL, size: 12 } };
  expect((await encodeChange(createTemplate([bitmap, text]), 17, 18, 2.625)).isExact).toBe(true);
});

test('a patch of gradient text at the edge of the frame equals a full redraw', async () => {
  const props = { text: `T.${LEVEL}.y`, size: 40, font: 'dm-serif-display' };
  const text = { id: 'text', kind: 'text', y: -45, opacity: 0.6, gradient: { angle: 120 }, props };
  expect((await encodeChange(createTemplate([text]), 84, 85, 1.75)).isExact).toBe(true);
});

test("the patch of a gauge covers its sweep, and not the gauge's box", async () => {
  const gauge = { id: 'gauge', kind: 'progress', props: { style: 'arc', value: LEVEL, width: 100, thickness: 4 } };
  const { image } = await encodeChange(createTemplate([gauge]), 20, 21, 1);
  const { width, height } = decodePixels(image.type === 'patch' ? image.webpBase64 : '');
  expect(Math.max(width, height)).toBeLessThan(70);
});

test("a clock's next minute is a patch of under 5% of the frame", async () => {
  const template = getSampleTemplate('glance')!;
  const baseScene = await renderer.loadScene(template, createSnapshot({ nowMs: NOW_MS + 60_000 }), template);
  const scene = await renderer.loadScene(template, createSnapshot({ nowMs: NOW_MS + 120_000 }), template);
  const image = renderer.encodeFrameImage(scene, baseScene, 1);
  const { width, height } = decodePixels(image.type === 'patch' ? image.webpBase64 : '');
  expect(width * height).toBeLessThan(0.05 * 360 * 170);
});

describe('a full image is sent', () => {
  const template = createTemplate([createCard('#FF202020'), { id: 'text', kind: 'text', props: { text: 'A' } }]);
  const loadScene = (sceneTemplate = template, widthDp = 200) =>
    renderer.loadScene(sceneTemplate, createSnapshot(), { widthDp, heightDp: 100 });

  test('without a base', async () => {
    expect(renderer.encodeFrameImage(await loadScene(), null, 1).type).toBe('full');
  });

  test('when most pixels change', async () => {
    const baseScene = await loadScene(createTemplate([createCard('#FFFF0000')]));
    expect(renderer.encodeFrameImage(await loadScene(), baseScene, 1).type).toBe('full');
  });

  test('when the size changes', async () => {
    const baseScene = await loadScene(template, 201);
    expect(renderer.encodeFrameImage(await loadScene(), baseScene, 1).type).toBe('full');
  });

  test("when the base's font has been released", async () => {
    const baseScene = await loadScene();
    renderer.releaseAssets([]);
    const scene = await loadScene(createTemplate([createCard('#FF202020')]));
    expect(renderer.encodeFrameImage(scene, baseScene, 1).type).toBe('full');
  });
});
