import {
  createGroup,
  createRectangle,
  createSceneBuilder,
  createTemplateWith,
  getLayerBox,
  getRoundedBounds,
} from '../../../../test/support/editingFixtures';
import type { Point } from '../../../types/geometry';
import type { Anchor, Layer } from '../../../types/layer';
import { findLayer } from '../../template/layerTree';
import type { BuildScene } from '../layers/layerPlacement';
import { updateLayer } from '../layers/layerStructure';
import { getBoxPoint, getDistance } from './boxGeometry';
import {
  dragToMove,
  dragToResize,
  dragToRotate,
  listSnapTargets,
  nudgeLayer,
  type DragOrigin,
  type DragStep,
} from './layerTransforms';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

let buildScene: BuildScene;
beforeAll(async () => {
  buildScene = await createSceneBuilder();
});

/** Drags the layer with the id `a`, from the pointer position `start`. */
function drag(
  layers: Layer[],
  getStep: (origin: DragOrigin) => DragStep,
  start: Point = { x: 0, y: 0 },
  snapThreshold = 0,
) {
  const template = createTemplateWith(layers);
  const box = getLayerBox(buildScene(template), 'a');
  const snapTargets = listSnapTargets(template, buildScene(template), box);
  const step = getStep({ layer: findLayer(template.layers, 'a')!, box, pointer: start, snapTargets, snapThreshold });
  const scene = buildScene(updateLayer(template, 'a', () => step.layer));
  return { ...step, scene, previousBox: box, bounds: getRoundedBounds(scene, 'a') };
}

describe('moving', () => {
  test('follows the pointer inside a rotated group', () => {
    const group = createGroup('group', [createRectangle('a', { anchor: 'center' })], {
      rotation: 90,
      props: { width: 100, height: 100 },
    });
    expect(drag([group], origin => dragToMove(origin, { x: 13, y: 0 })).bounds).toEqual([53, 30, 20, 40]);
  });

  test('keeps a position formula', () => {
    const { layer } = drag([createRectangle('a', { x: '{widget.width} / 4' })], origin =>
      dragToMove(origin, { x: 7.3, y: 9 }),
    );
    expect(layer).toMatchObject({ x: '{widget.width} / 4 + 7', y: 9 });
  });

  test('snaps to a sibling and reports the guide', () => {
    const layers = [createRectangle('b', { x: 33, y: 70, props: { width: 9 } }), createRectangle('a')];
    const { layer, guides } = drag(layers, origin => dragToMove(origin, { x: 31, y: 12 }), TOP_LEFT, 3);
    expect(layer.x).toBe(33);
    expect(guides).toMatchObject([{ axis: 'x', position: 33 }]);
  });

  test('a nudge moves one dp in the screen’s direction inside a rotated group', () => {
    const template = createTemplateWith([createGroup('group', [createRectangle('a')], { rotation: 90 })]);
    const nudged = nudgeLayer(findLayer(template.layers, 'a')!, getLayerBox(buildScene(template), 'a'), { x: 1, y: 0 });
    expect(nudged).toMatchObject({ x: 0, y: -1 });
  });
});

describe('resizing', () => {
  test.each<[Anchor, number]>([
    ['topLeft', 0],
    ['center', 0],
    ['bottomRight', 0],
    ['right', 30],
  ])('keeps the opposite corner fixed with anchor %s and rotation %d', (anchor, rotation) => {
    const { scene, previousBox } = drag([createRectangle('a', { anchor, rotation })], origin =>
      dragToResize(origin, TOP_LEFT, { x: -14, y: -22 }),
    );
    expect(getLayerBox(scene, 'a').width).toBeGreaterThan(50);
    expect(
      getDistance(getBoxPoint(getLayerBox(scene, 'a'), BOTTOM_RIGHT), getBoxPoint(previousBox, BOTTOM_RIGHT)),
    ).toBeLessThan(0.2);
  });

  test('keeps a size formula', () => {
    const { layer } = drag([createRectangle('a', { props: { width: '{widget.width}' } })], origin =>
      dragToResize(origin, BOTTOM_RIGHT, { x: -30, y: 0 }),
    );
    expect(layer.props).toMatchObject({ width: '{widget.width} - 30', height: 20 });
  });

  test('stops at a minimum size instead of flipping', () => {
    expect(
      drag([createRectangle('a')], origin => dragToResize(origin, BOTTOM_RIGHT, { x: -90, y: -90 })).bounds,
    ).toEqual([0, 0, 2, 2]);
  });

  test('scales a group with its content', () => {
    const group = createGroup('a', [createRectangle('child', { x: 10 })], { x: 5 });
    const { scene } = drag([group], origin => dragToResize(origin, BOTTOM_RIGHT, { x: 50, y: 20 }));
    expect(getRoundedBounds(scene, 'child')).toEqual([25, 0, 80, 40]);
  });
});

describe('rotating', () => {
  const aboveCenter = { x: 20, y: -30 };
  const nearlyRightOfCenter = { x: 60, y: 9 };

  test('snaps to a right angle', () => {
    expect(
      drag([createRectangle('a')], origin => dragToRotate(origin, nearlyRightOfCenter), aboveCenter).layer.rotation,
    ).toBe(90);
  });

  test('keeps a rotation formula', () => {
    const { layer } = drag(
      [createRectangle('a', { rotation: '{widget.height} + 80' })],
      origin => dragToRotate(origin, nearlyRightOfCenter),
      aboveCenter,
    );
    expect(layer.rotation).toBe('{widget.height} + 170');
  });
});
