import { createTestRuntime } from '../../../../test/support/createTestRuntime';
import { createTemplateWith, getRoundedBounds } from '../../../../test/support/editingFixtures';
import type { WidgetSize } from '../../../types/geometry';
import type { Layer, SeriesLayer } from '../../../types/layer';
import { compileTemplate } from '../../template/compileTemplate';
import { parseTemplate } from '../../template/templateSchema';
import { applyExampleData } from '../../variables/exampleData';
import { insertLayer } from './layerStructure';
import { createBitmapLayer, createDefaultLayer } from './newLayers';
import { createSeriesLayer } from './seriesPresets';

const WIDE = { widthDp: 360, heightDp: 170 };
const SIZES = [WIDE, { widthDp: 170, heightDp: 170 }, { widthDp: 360, heightDp: 75 }];

async function layOutAlone(layer: Layer, size: WidgetSize) {
  const { renderer, snapshotReader } = createTestRuntime({
    nowUtc: '2027-01-13T09:41:00Z',
    timeZone: 'UTC',
    locale: 'en-GB',
  });
  const { template, selectedLayerId } = insertLayer(createTemplateWith([], size), layer, { parentId: null, index: 0 });
  const { dependencies } = compileTemplate(template);
  const { snapshot } = applyExampleData(await snapshotReader.readSnapshot(dependencies), dependencies);
  const scene = await renderer.loadScene(template, snapshot, size);
  return { template, scene, bounds: getRoundedBounds(scene, selectedLayerId!) };
}

const FACTORIES = [
  ...(['text', 'shape', 'icon', 'progress'] as const).map(
    kind => [kind, (size: WidgetSize) => createDefaultLayer(kind, size)] as const,
  ),
  ...(['week', 'months', 'forecast', 'monthGrid', 'plain'] as const).map(
    preset => [preset, (size: WidgetSize) => createSeriesLayer(preset, size)] as const,
  ),
];

describe.each(FACTORIES)('a new %s layer', (_, createNewLayer) => {
  test('draws without an error or a missing asset', async () => {
    const { scene } = await layOutAlone(createNewLayer(WIDE), WIDE);
    expect(scene).toMatchObject({ diagnostics: [], missingAssets: [] });
    expect(scene.commands.length).toBeGreaterThan(0);
  });

  test('reads back from storage unchanged', async () => {
    const { template } = await layOutAlone(createNewLayer(WIDE), WIDE);
    expect(parseTemplate(JSON.parse(JSON.stringify(template)))).toEqual({ template });
  });

  test.each(SIZES)('fits a widget of $widthDp × $heightDp', async size => {
    const [x, y] = (await layOutAlone(createNewLayer(size), size)).bounds;
    expect(Math.min(x!, y!)).toBeGreaterThan(0);
  });
});

async function listDayNumbers(preset: 'week' | 'monthGrid') {
  const { scene } = await layOutAlone(createSeriesLayer(preset, WIDE), WIDE);
  return scene.boxes.map(box => Number(box.summary)).filter(Number.isInteger);
}

test('the week runs from the region’s first day', async () => {
  expect(await listDayNumbers('week')).toEqual([11, 12, 13, 14, 15, 16, 17]);
});

test('the month grid shows six whole weeks around the month', async () => {
  const days = await listDayNumbers('monthGrid');
  expect([days.length, days[0], days[4], days.at(-1)]).toEqual([42, 28, 1, 7]);
});

test('the month grid names the weekdays from the region’s first day', async () => {
  const { scene } = await layOutAlone(createSeriesLayer('monthGrid', WIDE), WIDE);
  const names = scene.boxes.map(box => box.summary).filter(summary => /^[A-Z][a-z]$/.test(summary));
  expect(names).toEqual(['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su']);
});

test('the forecast depends only on the location in its variable', () => {
  const forecast = createSeriesLayer('forecast', WIDE) as SeriesLayer;
  const variables = [{ ...forecast.variables[0]!, value: 'loc2' }];
  const { dependencies } = compileTemplate(createTemplateWith([{ ...forecast, variables }], WIDE));
  expect([...dependencies.weatherLocationReferences]).toEqual(['loc2']);
});

test('a bitmap keeps its aspect ratio inside the widget', () => {
  expect(createBitmapLayer({ file: 'a.png', widthPx: 1000, heightPx: 2000 }, WIDE).props).toMatchObject({
    width: 68,
    height: 136,
  });
});
