import { screen } from '@testing-library/react-native';
import { createLayer } from '../src/engine/template/createLayer';
import { flattenLayers } from '../src/engine/template/layerTree';
import type { Template } from '../src/types/template';
import { createTestRuntime, lapsePro, unlockPro } from './support/createTestRuntime';
import { createRectangle, createTemplateWith } from './support/editingFixtures';
import { placeAndEdit, saveTemplate } from './support/editorScreen';
import { pressButton } from './support/userActions';

const ACTION = { type: 'refresh', target: '' } as const;
const children = [{ ...createRectangle('Card'), tapAction: ACTION }];
const TEMPLATE = createTemplateWith([createLayer('group', 'panel', { name: 'Panel', props: { children } })]);

async function editAs(tier: string, template: Template) {
  const runtime = createTestRuntime();
  await unlockPro(runtime);
  if (tier === 'lapsed') await lapsePro(runtime);
  await placeAndEdit(runtime, template);
  return runtime;
}

describe.each([
  { name: 'duplicating', buttons: ['Duplicate'] },
  { name: 'pasting', buttons: ['Copy', 'Paste Panel'] },
])('$name a group that holds an action', ({ buttons }) => {
  test.each([
    ['paid', [ACTION, ACTION]],
    ['lapsed', [ACTION]],
  ])('gives a %s user the actions %j', async (tier, expectedActions) => {
    const runtime = await editAs(tier, TEMPLATE);
    for (const name of ['More for Panel', ...buttons]) await pressButton(name);
    await saveTemplate();

    const layers = flattenLayers((await runtime.repositories.templates.read(TEMPLATE.id))!.layers);
    expect(layers).toHaveLength(4);
    expect(layers.flatMap(layer => layer.tapAction ?? [])).toEqual(expectedActions);
  });
});

describe('a lapsed user with a placed theme template', () => {
  beforeEach(() => editAs('lapsed', { ...TEMPLATE, source: 'theme', themeId: 'sunset' }));

  test('is told before any edit that saving needs Pro', () => {
    expect(screen.getByRole('button', { name: 'Saving changes needs Pro' })).toBeOnTheScreen();
  });

  test.each([
    ['saving a change', ['Hide Card', 'Save']],
    ['copying a layer', ['More for Card', 'Copy']],
  ])('sees the paywall on %s', async (_, buttons) => {
    for (const name of buttons) await pressButton(name);
    expect(screen.getByRole('heading', { name: 'Inlay Pro' })).toBeOnTheScreen();
  });
});
