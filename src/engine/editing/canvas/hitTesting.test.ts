import {
  createGroup,
  createRectangle,
  createSceneBuilder,
  createTemplateWith,
} from '../../../../test/support/editingFixtures';
import type { Layer } from '../../../types/layer';
import { createLayer } from '../../template/createLayer';
import type { BuildScene } from '../layers/layerPlacement';
import { findDragTarget, findTapTarget, listHitLayerIds } from './hitTesting';

let buildScene: BuildScene;
beforeAll(async () => {
  buildScene = await createSceneBuilder();
});

const listHits = (layers: Layer[], x: number, y: number, minSize = 0) =>
  listHitLayerIds(buildScene(createTemplateWith(layers)), { x, y, minSize });

test('lists overlapping layers front first', () => {
  expect(listHits([createRectangle('back'), createRectangle('front')], 5, 5)).toEqual(['front', 'back']);
});

test('follows a layer’s rotation', () => {
  const upright = createRectangle('a', { anchor: 'center', rotation: 90, props: { width: 80, height: 10 } });
  expect(listHits([upright], 100, 15)).toEqual(['a']);
  expect(listHits([upright], 65, 50)).toEqual([]);
});

test('a thin layer is hit within the minimum size', () => {
  expect(listHits([createRectangle('line', { y: 50, props: { height: 1 } })], 20, 60, 24)).toEqual(['line']);
});

test('a cropped part of a layer is not hit', () => {
  const group = createGroup('group', [createRectangle('a')], { props: { width: 10, height: 10, isClipped: true } });
  expect(listHits([group], 30, 5)).toEqual([]);
});

test('a gap between a group’s layers hits the group', () => {
  expect(listHits([createGroup('group', [createRectangle('a'), createRectangle('b', { x: 60 })])], 50, 5)).toEqual([
    'group',
  ]);
});

test('what shows through a ring precedes the ring', () => {
  const ring = createLayer('progress', 'ring', { props: { style: 'arc', width: 90, value: 50 } });
  expect(listHits([createRectangle('label', { anchor: 'center' }), ring], 100, 50)).toEqual(['label', 'ring']);
});

describe('over a background and a group', () => {
  const template = createTemplateWith([
    createRectangle('background', { props: { width: 200, height: 100 } }),
    createGroup('group', [createRectangle('child')]),
  ]);
  const onChild = { x: 5, y: 5, minSize: 0 };
  const onBackground = { x: 150, y: 80, minSize: 0 };

  test.each([
    [null, 'child'],
    ['child', 'group'],
    ['group', 'background'],
    ['background', 'child'],
  ])('a tap with %s selected selects %s', (selectedLayerId, expected) => {
    expect(findTapTarget(template, buildScene(template), onChild, selectedLayerId)).toBe(expected);
  });

  test('a tap outside every layer selects nothing', () => {
    expect(findTapTarget(template, buildScene(template), { x: -20, y: 0, minSize: 0 }, 'child')).toBeNull();
  });

  test.each([
    [null, 'group'],
    ['child', 'child'],
    ['background', 'group'],
  ])('a drag on the child with %s selected moves %s', (selectedLayerId, expected) => {
    expect(findDragTarget(template, buildScene(template), onChild, selectedLayerId)?.layerId).toBe(expected);
  });

  test('the background moves only while it is selected', () => {
    expect(findDragTarget(template, buildScene(template), onBackground, null)).toBeNull();
    expect(findDragTarget(template, buildScene(template), onBackground, 'background')?.layerId).toBe('background');
  });
});
