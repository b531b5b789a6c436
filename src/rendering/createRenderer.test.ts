import { createTestRenderer } from '../../test/support/createTestRenderer';
import { createBattery, createSnapshot, createTemplate } from '../../test/support/templates';
import { BUNDLED_FONTS } from '../constants/bundledFonts';
import type { Template } from '../types/template';

const USER_FONT = { id: 'mine', name: 'Mine', path: 'fonts/mine.ttf', origin: 'folder' } as const;
const snapshot = createSnapshot();

function createTextTemplate(font: string, text = 'Hello') {
  return createTemplate([{ id: 'text', kind: 'text', props: { text, font } }]);
}

function setUp() {
  const context = createTestRenderer();
  const loadScene = (template: Template, sceneSnapshot = snapshot) =>
    context.renderer.loadScene(template, sceneSnapshot, template);
  return {
    ...context,
    loadScene,
    encodeTemplate: async (template: Template) => context.renderer.encodeScene(await loadScene(template), 1),
    async installUserFont(assetPath: string) {
      await context.fileStore.writeBytes(USER_FONT.path, await context.assetStore.readAsset(assetPath));
      context.fonts.splice(0, 1, USER_FONT);
      context.renderer.invalidateUserAssets();
    },
  };
}

describe('loading', () => {
  test('buildScene reports unloaded assets until loadScene has run', async () => {
    const { renderer, loadScene } = setUp();
    const template = createTextTemplate('outfit');
    expect(renderer.buildScene(template, snapshot, template).hasUnloadedAssets).toBe(true);
    await loadScene(template);
    expect(renderer.buildScene(template, snapshot, template).hasUnloadedAssets).toBe(false);
  });

  test('every weight of every bundled font loads', async () => {
    const layers = BUNDLED_FONTS.flatMap(({ id, weightPaths = {} }) =>
      Object.keys(weightPaths).map(weight => ({
        id: id + weight,
        kind: 'text',
        props: { text: 'A', font: id, weight },
      })),
    );
    expect((await setUp().loadScene(createTemplate(layers))).missingAssets).toEqual([]);
  });

  test('concurrent scenes read a shared font once', async () => {
    const { assetStore, loadScene } = setUp();
    const readAsset = jest.spyOn(assetStore, 'readAsset');
    await Promise.all([loadScene(createTextTemplate('doto', 'A')), loadScene(createTextTemplate('doto', 'B'))]);
    expect(readAsset.mock.calls.flat().sort()).toEqual(['fonts/Doto-Regular.ttf', 'fonts/Inter-Regular.ttf']);
  });

  test('a read that failed is retried by the next loadScene', async () => {
    const { assetStore, loadScene } = setUp();
    const template = createTextTemplate('inter');
    jest.spyOn(assetStore, 'readAsset').mockRejectedValueOnce(new Error('I/O error'));
    expect((await loadScene(template)).missingAssets).toHaveLength(1);
    expect((await loadScene(template)).missingAssets).toEqual([]);
  });
});

describe("the user's assets", () => {
  test("a user's font draws like the same bundled file", async () => {
    const { installUserFont, encodeTemplate } = setUp();
    await installUserFont('fonts/Pacifico-Regular.ttf');
    expect(await encodeTemplate(createTextTemplate('mine'))).toBe(await encodeTemplate(createTextTemplate('pacifico')));
  });

  test('an unknown font falls back to the default', async () => {
    const { encodeTemplate } = setUp();
    expect(await encodeTemplate(createTextTemplate('unknown'))).toBe(await encodeTemplate(createTextTemplate('inter')));
  });

  test('an invalid font file is reported as missing', async () => {
    const { installUserFont, loadScene } = setUp();
    await installUserFont('icons/moon/0.png');
    expect((await loadScene(createTextTemplate('mine'))).missingAssets).toEqual([
      { type: 'font', id: 'mine', layerId: 'text' },
    ]);
  });

  test('a font file that is replaced makes the scene differ', async () => {
    const { renderer, installUserFont, loadScene } = setUp();
    const template = createTextTemplate('mine');
    await installUserFont('fonts/JetBrainsMono-Regular.ttf');
    const regularScene = await loadScene(template);
    await installUserFont('fonts/JetBrainsMono-Bold.ttf');
    expect(renderer.areScenesEqual(regularScene, await loadScene(template))).toBe(false);
  });

  test("a user's icon set draws its image from the bitmap directory", async () => {
    const { assetStore, fileStore, iconSets, encodeTemplate } = setUp();
    await fileStore.writeBytes('bitmaps/sun.png', await assetStore.readAsset('icons/weather/01d.png'));
    iconSets.push({
      id: 'mine',
      name: 'Mine',
      type: 'png',
      mode: 'weather',
      origin: 'user',
      fontId: null,
      map: { 800: 'sun.png' },
    });
    const encodeIcon = (set: string) =>
      encodeTemplate(createTemplate([{ id: 'icon', kind: 'icon', props: { set, mode: 'weather', binding: '800' } }]));
    expect(await encodeIcon('mine')).toBe(await encodeIcon('weather-colour'));
  });

  test("a missing icon set is reported, and the mode's default set is drawn", async () => {
    const template = createTemplate([
      { id: 'icon', kind: 'icon', props: { set: 'gone', mode: 'weather', binding: '800' } },
    ]);
    expect(await setUp().loadScene(template)).toMatchObject({
      boxes: [{ summary: 'Clear' }],
      missingAssets: [{ type: 'iconSet', id: 'gone' }],
    });
  });
});

describe('unchanged scenes', () => {
  const template = createTextTemplate('outfit', '{batt.pct}');

  test('an equal snapshot gives the same scene object', async () => {
    const { loadScene } = setUp();
    const scene = await loadScene(template, createSnapshot({ battery: createBattery(40) }));
    expect(await loadScene(template, createSnapshot({ battery: createBattery(40), nowMs: 0 }))).toBe(scene);
  });

  test('another value gives an unequal scene', async () => {
    const { renderer, loadScene } = setUp();
    const scene = await loadScene(template, createSnapshot({ battery: createBattery(40) }));
    expect(
      renderer.areScenesEqual(scene, await loadScene(template, createSnapshot({ battery: createBattery(41) }))),
    ).toBe(false);
  });

  test('a scene that is rebuilt after a release is equal', async () => {
    const { renderer, loadScene } = setUp();
    const scene = await loadScene(template);
    renderer.releaseAssets([]);
    expect(renderer.areScenesEqual(scene, await loadScene(template))).toBe(true);
  });
});

test('the surface of a large frame is not retained', async () => {
  const { renderer, loadScene } = setUp();
  renderer.encodeScene(await loadScene(createTemplate([], { widthDp: 400, heightDp: 400 })), 3);
  expect(renderer.getRetainedBytes()).toBe(0);
});

describe('releaseAssets', () => {
  test('without scenes, nothing is retained', async () => {
    const { renderer, encodeTemplate } = setUp();
    await encodeTemplate(createTextTemplate('pacifico'));
    expect(renderer.getRetainedBytes()).toBeGreaterThan(0);
    renderer.releaseAssets([]);
    expect(renderer.getRetainedBytes()).toBe(0);
  });

  test('a kept scene draws as before', async () => {
    const { renderer, loadScene } = setUp();
    const keptScene = await loadScene(createTextTemplate('doto'));
    const png = renderer.encodeScene(keptScene, 1);
    await loadScene(createTextTemplate('pacifico'));
    renderer.releaseAssets([keptScene]);
    expect(renderer.encodeScene(keptScene, 1)).toBe(png);
  });
});

test('drawScene on a canvas gives the pixels of the published frame', async () => {
  const { renderer, skia, loadScene } = setUp();
  const scene = await loadScene(createTextTemplate('outfit'));
  const surface = skia.Surface.Make(400, 200)!;
  surface.getCanvas().scale(2, 2);
  renderer.drawScene(surface.getCanvas(), scene);
  expect(surface.makeImageSnapshot().encodeToBase64()).toBe(renderer.encodeScene(scene, 2));
});
