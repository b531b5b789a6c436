import { findLayerBox } from '../../src/engine/editing/canvas/boxGeometry';
import { setChildren } from '../../src/engine/editing/layers/layerStructure';
import { getBoxBounds } from '../../src/engine/layout/matrix';
import type { Scene } from '../../src/engine/layout/scene';
import { createBlankTemplate } from '../../src/engine/template/createBlankTemplate';
import { createLayer, type LayerOverrides } from '../../src/engine/template/createLayer';
import { NO_DEPENDENCIES } from '../../src/engine/variables/dependencies';
import type { Layer } from '../../src/types/layer';
import type { Template } from '../../src/types/template';
import { createTestRuntime } from './createTestRuntime';

/** A user template of 200 × 100 dp. */
export function createTemplateWith(layers: Layer[], changes: Partial<Template> = {}): Template {
  return {
    ...createBlankTemplate('design', { widthDp: 200, heightDp: 100 }, 0),
    name: 'Design',
    layers: layers.map((layer, order) => ({ ...layer, order })),
    ...changes,
  };
}

/** A rectangle of 40 × 20 dp, anchored at the top left and named after its id. */
export function createRectangle(id: string, overrides: LayerOverrides<'shape'> = {}) {
  return createLayer('shape', id, {
    name: id,
    anchor: 'topLeft',
    ...overrides,
    props: { width: 40, height: 20, ...overrides.props },
  });
}

export function createGroup(id: string, children: Layer[], overrides: LayerOverrides<'group'> = {}) {
  return setChildren(createLayer('group', id, { name: id, anchor: 'topLeft', ...overrides }), children);
}

/** Resolves to a function that lays a template out at its own size. It loads no font, so measure shapes only. */
export async function createSceneBuilder() {
  const { renderer, snapshotReader } = createTestRuntime();
  const snapshot = await snapshotReader.readSnapshot(NO_DEPENDENCIES);
  return (template: Template) => renderer.buildScene(template, snapshot, template);
}

export function getLayerBox(scene: Scene, layerId: string) {
  const box = findLayerBox(scene, layerId);
  if (!box) throw new Error(`layerId must be visible in the scene, received "${layerId}"`);
  return box;
}

/** `[x, y, width, height]` in whole widget dp. */
export function getRoundedBounds(scene: Scene, layerId: string) {
  const { x, y, width, height } = getBoxBounds(getLayerBox(scene, layerId));
  return [x, y, width, height].map(value => Math.round(value) + 0);
}
