import { createTestRenderer } from '../../test/support/createTestRenderer';
import { createTestRuntime } from '../../test/support/createTestRuntime';
import { createSnapshot, LISBON_WEATHER } from '../../test/support/templates';
import { exportFile, findTemplate, importFile } from '../../test/support/transfer';
import { applyPreviewState } from '../engine/check/previewState';
import { compileTemplate } from '../engine/template/compileTemplate';
import { visitFieldSources } from '../engine/template/fieldSources';
import { LAYER_KIND_LABELS } from '../engine/template/layerProperties';
import { flattenLayers } from '../engine/template/layerTree';
import { VARIABLES } from '../engine/variables/catalog';
import { applyExampleData } from '../engine/variables/exampleData';
import { checkTemplate } from '../tasks/check/checkTemplate';
import type { Snapshot } from '../types/snapshot';
import type { Template } from '../types/template';
import { formatGridSize } from '../utils/gridSize';
import { getSampleTemplate, SAMPLE_CATEGORIES, SAMPLE_IDS } from './sampleTemplates';

const { renderer } = createTestRenderer();
const samples = SAMPLE_IDS.map(id => getSampleTemplate(id)!);
const EVENING_MS = Date.parse('2027-01-10T21:41:00Z');

function createExampleSnapshot(template: Template, overrides: Partial<Snapshot> = {}) {
  return applyExampleData(createSnapshot(overrides), compileTemplate(template).dependencies).snapshot;
}

function loadSample(id: string, overrides: Partial<Snapshot> = {}) {
  const template = getSampleTemplate(id)!;
  return renderer.loadScene(template, createExampleSnapshot(template, overrides), template);
}

async function readText(id: string, overrides: Partial<Snapshot> = {}) {
  return (await loadSample(id, overrides)).description;
}

describe('the collection', () => {
  test('has 24 samples', () => {
    expect(new Set(SAMPLE_IDS).size).toBe(24);
  });

  test('has four grid sizes', () => {
    expect(new Set(samples.map(formatGridSize))).toEqual(new Set(['4 × 2', '2 × 2', '4 × 1', '2 × 1']));
  });

  test('uses exactly the listed categories', () => {
    expect(new Set(samples.map(sample => sample.category))).toEqual(new Set(SAMPLE_CATEGORIES));
  });

  test('uses every layer kind', () => {
    const kinds = samples.flatMap(sample => flattenLayers(sample.layers)).map(layer => layer.kind);
    expect(new Set(kinds)).toEqual(new Set(Object.keys(LAYER_KIND_LABELS)));
  });

  test('reads every variable group', () => {
    const sources: string[] = [];
    samples.forEach(sample => visitFieldSources(sample, source => sources.push(source)));
    const prefixes = new Set(VARIABLES.map(({ path }) => `{${path.split('.')[0]}.`));
    expect([...prefixes].filter(prefix => !sources.join().includes(prefix))).toEqual([]);
  });

  test('has no sample for an unknown id', () => {
    expect(getSampleTemplate('unknown')).toBeNull();
  });
});

describe.each(SAMPLE_IDS)('%s', id => {
  const template = getSampleTemplate(id)!;

  test.each<Partial<Snapshot>>([
    { locale: 'en-GB' },
    { locale: 'en-US', is24Hour: false, units: 'imperial' },
    { locale: 'de-DE' },
    { locale: 'ru-RU' },
  ])('passes the template check with %j', async overrides => {
    expect(await checkTemplate({ renderer }, template, createExampleSnapshot(template, overrides))).toEqual([]);
  });

  test.each([
    ['taller', 0.9, 1.2],
    ['wider', 1.1, 0.75],
  ])('passes the template check in a %s cell', async (_, widthScale, heightScale) => {
    const size = { widthDp: template.widthDp * widthScale, heightDp: template.heightDp * heightScale };
    expect(await checkTemplate({ renderer }, template, createExampleSnapshot(template), { size })).toEqual([]);
  });

  test('shows no null value when it has no data', async () => {
    const { boxes } = await renderer.loadScene(template, createSnapshot(), template);
    const textIds = flattenLayers(template.layers).flatMap(layer => (layer.kind === 'text' ? [layer.id] : []));
    expect(boxes.filter(box => textIds.includes(box.layerId) && box.summary.includes('--'))).toEqual([]);
  });

  test('shows no 24-hour time on a 12-hour phone', async () => {
    expect(await readText(id, { nowMs: EVENING_MS, is24Hour: false })).not.toMatch(/\b(1[3-9]|2[0-3]):\d\d/);
  });

  test('names every layer', () => {
    expect(flattenLayers(template.layers).filter(layer => layer.name === '')).toEqual([]);
  });

  test('has two to five Customise controls', () => {
    expect([2, 3, 4, 5]).toContain(template.variables.filter(variable => variable.type !== 'formula').length);
  });
});

describe('cost', () => {
  test.each(['paper-month', 'year-dots'])('%s takes under 15 layers', id => {
    expect(flattenLayers(getSampleTemplate(id)!.layers).length).toBeLessThan(15);
  });

  test.each(['paper-month', 'year-dots', 'week-strip', 'countdown'])('%s refreshes once a day', id => {
    expect(compileTemplate(getSampleTemplate(id)!).dependencies.triggers).toEqual(new Set(['day']));
  });

  test.each(['five-days', 'two-cities', 'mobile-data', 'unread', 'daily-goal', 'lock-screen', 'battery-pill'])(
    '%s does not refresh every minute',
    id => {
      expect(compileTemplate(getSampleTemplate(id)!).dependencies.triggers).not.toContain('minute');
    },
  );
});

describe('settings', () => {
  test.each([
    ['glance', '21:41', ', 9:41'],
    ['postcard', '21:41', ', 9:41'],
    ['headline', '21:41', ', 9:41'],
    ['world-clock', '21:41, Here', 'PM, 9:41, Here'],
    ['dot-matrix', '21, 41', '09, 41'],
    ['agenda', '13:00 – 14:00', '1:00 PM – 2:00 PM'],
  ])('%s follows the 12/24-hour setting', async (id, expected24HourText, expected12HourText) => {
    expect(await readText(id, { nowMs: EVENING_MS })).toContain(expected24HourText);
    expect(await readText(id, { nowMs: EVENING_MS, is24Hour: false })).toContain(expected12HourText);
  });

  test.each(['glance', 'postcard', 'headline', 'morning', 'five-days', 'two-cities', 'lock-screen'])(
    '%s shows 18 °C as 64° in imperial units',
    async id => {
      expect(await readText(id, { units: 'imperial' })).toContain('64°');
    },
  );

  test('terminal shows the battery temperature in imperial units', async () => {
    expect(await readText('terminal', { units: 'imperial' })).toContain('88°F');
  });

  test.each([
    ['paper-month', 'en-GB', [2, 7]],
    ['paper-month', 'en-US', [3, 1]],
    ['week-strip', 'en-GB', [7]],
    ['week-strip', 'en-US', [1]],
  ])('%s marks Sunday 10 January 2027 by the week of %s', async (id, locale, expectedIndexes) => {
    const { boxes } = await loadSample(id, { locale });
    expect(boxes.find(box => box.layerId === 'today-marker')?.seriesIndexes).toEqual(expectedIndexes);
  });

  test.each([
    ['en-GB', 'Sunday, 10 January'],
    ['en-US', 'Sunday, January 10'],
    ['de-DE', 'Sonntag, 10. Januar'],
    ['es-ES', 'domingo, 10 de enero'],
  ])('glance writes the date of %s as "%s"', async (locale, expectedText) => {
    expect(await readText('glance', { locale })).toContain(expectedText);
  });

  test('morning follows dark mode', async () => {
    const [light, dark] = await Promise.all([false, true].map(isDarkMode => loadSample('morning', { isDarkMode })));
    expect(dark?.commands[0]?.figures).not.toEqual(light?.commands[0]?.figures);
  });
});

describe('content', () => {
  test.each([
    ['00:01', 'twelve o’clock.'],
    ['09:15', 'quarter past nine.'],
    ['09:30', 'half past nine.'],
    ['09:41', 'twenty to ten.'],
    ['12:58', 'one o’clock.'],
  ])('word-clock reads %s as "%s"', async (time, expectedText) => {
    expect(await readText('word-clock', { nowMs: Date.parse(`2027-01-10T${time}Z`) })).toBe(`IT IS, ${expectedText}`);
  });

  test('word-clock uses no English on a German phone', async () => {
    expect(await readText('word-clock', { locale: 'de-DE' })).toBe('SONNTAG, neun einundvierzig.');
  });

  test('world-clock shows differences of half an hour', async () => {
    expect(await readText('world-clock', { timeZone: 'Asia/Kolkata' })).toMatch(/−10.5 h.*\+3.5 h/);
  });

  test.each([
    ['são paulo ', '06:41, são paulo, −3 h'],
    ['Europe/Paris', '10:41, Europe/Paris, +1 h'],
    ['Atlantis', 'Not found, Atlantis, Try a larger city'],
  ])('world-clock shows the typed city "%s" as "%s"', async (value, expectedText) => {
    const sample = getSampleTemplate('world-clock')!;
    const variables = sample.variables.map(variable =>
      variable.name === 'leftCity' ? { ...variable, value } : variable,
    );
    const scene = await renderer.loadScene({ ...sample, variables }, createSnapshot(), sample);
    expect(scene.description).toContain(expectedText);
  });

  test('year-dots has 366 dots in a leap year', async () => {
    const { boxes } = await loadSample('year-dots', { nowMs: Date.parse('2028-06-01T12:00Z') });
    expect(boxes.filter(box => box.layerId === 'day')).toHaveLength(366);
  });

  test('two-cities shows tomorrow when only one location is saved', async () => {
    const template = getSampleTemplate('two-cities')!;
    const { locations } = LISBON_WEATHER;
    const snapshot = { ...createExampleSnapshot(template, { locations }), locations };
    expect((await renderer.loadScene(template, snapshot, template)).description).toBe('Lisbon, 18°, Tomorrow, 19°');
  });

  test('daylight names the polar night', async () => {
    const tromso = { id: 'loc1', name: 'Tromsø', lat: 69.65, lon: 18.96, tz: 'Europe/Oslo', isCurrent: false };
    expect(await readText('daylight', { locations: [tromso] })).toBe('Polar night, Tromsø');
  });

  test('five-days draws the night icon after sunset', async () => {
    const template = getSampleTemplate('five-days')!;
    const snapshot = applyPreviewState(createExampleSnapshot(template), { nowMs: EVENING_MS });
    const { boxes } = await renderer.loadScene(template, snapshot, template);
    expect(boxes.find(box => box.layerId === 'icon')?.summary).toMatch(/night/i);
  });
});

test('postcard keeps its bundled bitmap after an export and an import on another phone', async () => {
  const runtime = createTestRuntime();
  await importFile(runtime, await exportFile(createTestRuntime(), getSampleTemplate('postcard')!));
  const template = await findTemplate(runtime, 'Postcard');
  const { missingAssets, assetRevisions } = await runtime.renderer.loadScene(template, createSnapshot(), template);
  expect([missingAssets, Object.keys(assetRevisions).join()]).toEqual([[], expect.stringContaining('mountains.jpg')]);
});
