import { createTestRenderer } from '../../test/support/createTestRenderer';
import { createBattery, createSnapshot, LISBON_WEATHER } from '../../test/support/templates';
import { flattenLayers } from '../engine/template/layerTree';
import { getSampleTemplate, SAMPLE_IDS } from './sampleTemplates';

const { renderer } = createTestRenderer();

describe.each(SAMPLE_IDS)('%s', id => {
  const template = getSampleTemplate(id)!;

  test.each([
    ['with data', createSnapshot({ ...LISBON_WEATHER, battery: createBattery(72) })],
    ['without data', createSnapshot()],
  ])('has no errors or missing assets %s', async (_, snapshot) => {
    expect(await renderer.loadScene(template, snapshot, template)).toMatchObject({
      diagnostics: [],
      missingAssets: [],
    });
  });

  test('names every layer', () => {
    expect(flattenLayers(template.layers).filter(layer => layer.name === '')).toEqual([]);
  });

  test('has two to five Customise controls', () => {
    expect([2, 3, 4, 5]).toContain(template.variables.filter(variable => variable.type !== 'formula').length);
  });
});

describe('paper-month', () => {
  const template = getSampleTemplate('paper-month')!;

  test('takes under 15 layers', () => {
    expect(flattenLayers(template.layers).length).toBeLessThan(15);
  });

  test.each([
    ['en-GB', [2, 7]],
    ['en-US', [3, 1]],
  ])('marks Sunday 10 January 2027 in the week and column of %s', async (locale, expectedIndexes) => {
    const { boxes } = await renderer.loadScene(template, createSnapshot({ locale }), template);
    expect(boxes.find(box => box.layerId === 'today-marker')?.seriesIndexes).toEqual(expectedIndexes);
  });
});

test('an unknown id is not a sample', () => {
  expect(getSampleTemplate('unknown')).toBeNull();
});
