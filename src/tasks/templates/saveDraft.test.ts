import { addBitmap, createImageFile, readBitmapPixels } from '../../../test/support/assetFiles';
import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { createRectangle, createTemplateWith } from '../../../test/support/editingFixtures';
import { placeTemplate } from '../../../test/support/placeTemplate';
import { createTemplate } from '../../../test/support/templates';
import { getSampleTemplate } from '../../storage/sampleTemplates';
import type { BitmapLayer } from '../../types/layer';
import type { Template } from '../../types/template';
import { saveDraft, type SaveRequest } from './saveDraft';

const sample = getSampleTemplate('glance')!;
const userTemplate = createTemplateWith([createRectangle('a')]);

let runtime: TestRuntime;
beforeEach(() => {
  runtime = createTestRuntime();
});

function saveWithoutLayers(template: Template, hostId: number | null, changes: Partial<SaveRequest> = {}) {
  const draft = { template: { ...template, layers: [] }, tapAction: null, locked: false };
  return saveDraft(runtime, {
    target: { templateId: template.id, hostId },
    draft,
    copyId: 'copy',
    screenDensity: 3,
    ...changes,
  });
}

async function listAssignedTemplateIds() {
  const instances = await runtime.repositories.instances.readAll();
  return instances.sort((first, second) => first.hostId - second.hostId).map(instance => instance.templateId);
}

test('an unchanged sample is not copied', async () => {
  await saveWithoutLayers(sample, null, { draft: { template: sample, tapAction: null, locked: false } });
  expect(await runtime.repositories.templates.readAll()).toEqual([]);
});

test('a changed theme template becomes a user copy', async () => {
  const themeTemplate = { ...userTemplate, source: 'theme', themeId: 'night' } as const;
  await saveWithoutLayers(themeTemplate, await placeTemplate(runtime, themeTemplate));
  expect(await runtime.repositories.templates.readAll()).toMatchObject([
    themeTemplate,
    { id: 'copy', source: 'user', themeId: null },
  ]);
});

test('a user template that no other widget uses is overwritten', async () => {
  await saveWithoutLayers(userTemplate, await placeTemplate(runtime, userTemplate));
  expect(await runtime.repositories.templates.readAll()).toMatchObject([{ id: userTemplate.id, layers: [] }]);
});

test('the widget’s action and lock are stored on its instance', async () => {
  const settings = { tapAction: { type: 'openCalendar', target: '' }, locked: true } as const;
  await saveWithoutLayers(sample, await placeTemplate(runtime, sample), { draft: { template: sample, ...settings } });
  expect(await runtime.repositories.instances.readAll()).toMatchObject([settings]);
});

test('a repeated request makes no second copy', async () => {
  await saveWithoutLayers(sample, null);
  await saveWithoutLayers(sample, null);
  expect(await runtime.repositories.templates.readAll()).toMatchObject([{ name: sample.name }]);
});

describe('a user template that two widgets use', () => {
  let hostId: number;
  beforeEach(async () => {
    await placeTemplate(runtime, userTemplate);
    hostId = await placeTemplate(runtime, userTemplate);
  });

  test('is not written without a scope', async () => {
    expect(await saveWithoutLayers(userTemplate, hostId)).toEqual({ type: 'scopeRequired', otherWidgetCount: 1 });
    expect(await runtime.repositories.templates.readAll()).toEqual([userTemplate]);
  });

  test('is copied under a distinct name for one widget', async () => {
    await saveWithoutLayers(userTemplate, hostId, { scope: 'copy' });
    expect(await runtime.repositories.templates.readAll()).toMatchObject([userTemplate, { name: 'Design 2' }]);
    expect(await listAssignedTemplateIds()).toEqual([userTemplate.id, 'copy']);
  });

  test('is overwritten for all widgets', async () => {
    await saveWithoutLayers(userTemplate, hostId, { scope: 'allWidgets' });
    expect(await runtime.repositories.templates.readAll()).toMatchObject([{ layers: [] }]);
    expect(await listAssignedTemplateIds()).toEqual([userTemplate.id, userTemplate.id]);
  });
});

test("a bitmap is downscaled to the widget's size at the screen's density", async () => {
  const hostId = runtime.services.widgetHost.placeWidget([{ widthDp: 300, heightDp: 150 }]);
  const file = await addBitmap(runtime, createImageFile('JPEG', 1800, 1200));
  const template = createTemplate([{ id: 'picture', kind: 'bitmap', props: { file } }]);
  await saveWithoutLayers(template, hostId, { draft: { template, tapAction: null, locked: false } });
  const layer = (await runtime.repositories.templates.read('copy'))!.layers[0] as BitmapLayer;
  expect(await readBitmapPixels(runtime, layer.props.file)).toMatchObject({ width: 900, height: 600 });
});
